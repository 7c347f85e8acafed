import { tenantUrl } from '../platform/settings.js';
import { recordRefusal } from './recordRefusal.js';

export const withParams = (address, params) => {
  const url = new URL(address);
  Object.entries(params).forEach(param => url.searchParams.set(...param));
  return url.href;
};

// For a refusal that has no trusted address to go back to.
export const deadEnd = async (context, request, refusal) => {
  await recordRefusal(request, refusal);
  const serverUrl = tenantUrl(context.settings, request.tenant.slug);
  return withParams(`${serverUrl}/console/sign-in-problem`, {
    error: refusal.code,
  });
};
