import { OutboundError } from '../../platform/outbound.js';
import { unavailable } from '../refusal.js';

const LIMITS = { timeoutMs: 8000, maxBytes: 256 * 1024 };

/** A fetch that turns a provider that is down into a refusal saying so. */
export const providerFetch = outbound => async (url, init) => {
  let response;
  try {
    response = await outbound.fetch(url, { ...init, ...LIMITS });
  } catch (error) {
    throw error instanceof OutboundError ? unavailable(error.message) : error;
  }
  if (response.status >= 500) {
    throw unavailable(`${new URL(url).host} answered ${response.status}.`);
  }
  return response;
};
