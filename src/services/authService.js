import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromUint8Array } from 'js-base64';
import { ApiError } from './apiError';

const RETURN_LINK = 'app.sidelight.kiosk://signed-in?';

const base64Url = bytes => fromUint8Array(bytes, true);
const hasText =
  (...names) =>
  body =>
    names.every(name => typeof body?.[name] === 'string');

/** The secrets of one sign-in (RFC 7636). The verifier never leaves memory until it is redeemed. */
export const createAttempt = () => {
  const codeVerifier = base64Url(randomBytes(32));
  return {
    codeVerifier,
    codeChallenge: base64Url(sha256(utf8ToBytes(codeVerifier))),
    state: base64Url(randomBytes(24)),
  };
};

export const getTenant = async (api, serverUrl) => {
  const accepts = body =>
    hasText('id', 'name', 'signInUrl')(body) &&
    body.product === 'sidelight' &&
    body.serverUrl === serverUrl &&
    body.signInUrl.startsWith(`${serverUrl}/`);
  try {
    return await api.get('/tenant', { accepts });
  } catch (error) {
    // A proxy's 5xx means that the server behind it is down.
    const isSomethingElse =
      error.code === 'not_found' ||
      (error.code === 'foreign_answer' && error.status < 500);
    throw isSomethingElse ? new ApiError({ code: 'not_a_tenant' }) : error;
  }
};

export const browserSignInUrl = (tenant, { state, codeChallenge }, kioskId) => {
  const url = new URL(tenant.signInUrl);
  url.search = new URLSearchParams({
    client: 'kiosk',
    state,
    code_challenge: codeChallenge,
    ...(kioskId && { kiosk_id: kioskId }),
  }).toString();
  return url.href;
};

/** The `state` and the `code` or `error` of a sign-in's deep link; null for any other link. */
export const readReturnLink = link =>
  link.startsWith(RETURN_LINK)
    ? Object.fromEntries(new URL(link).searchParams)
    : null;

export const redeemCode = (api, code, { codeVerifier }) =>
  api.post(
    '/auth/token',
    { code, codeVerifier },
    { accepts: hasText('token') },
  );

export const startPhoneSignIn = (api, { codeChallenge }) =>
  api.post(
    '/auth/phone',
    { codeChallenge },
    { accepts: hasText('id', 'url', 'userCode') },
  );

/** The session once the admin has approved; null until then. */
export const redeemApproval = async (api, id, { codeVerifier }) => {
  const answer = await api.post('/auth/phone/token', { id, codeVerifier });
  return hasText('token')(answer) ? answer : null;
};

export const getSession = (api, signal) => api.get('/auth/session', { signal });

// If this cannot get through, the token is forgotten anyway and expires within minutes.
export const revokeSession = api => api.delete('/auth/session').catch(() => {});
