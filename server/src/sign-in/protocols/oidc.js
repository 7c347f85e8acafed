import * as client from 'openid-client';
import { claimValues } from '../admission.js';
import { onRefusal } from '../refusal.js';
import { isGoogle, ourAddresses } from './addresses.js';
import { discover } from './oidcDiscovery.js';
import { refuseOidc } from './oidcErrors.js';
import { ATTEMPT_LIFETIME_MS } from './times.js';

export { inspect } from './oidcDiscovery.js';

// Entra's tokens expire max_age after the password, so with 0 a slow second factor fails.
const freshnessDemand = ({ msgraph_host: isEntra }) => ({
  prompt: 'login',
  max_age: String(isEntra ? ATTEMPT_LIFETIME_MS / 1000 : 0),
});

export const begin = async (connection, { state, fresh }) => {
  const configuration = await discover(connection);
  const checks = {
    state,
    nonce: client.randomNonce(),
    verifier: client.randomPKCECodeVerifier(),
  };
  // Okta sends groups only under a scope of that name; others refuse a scope they do not list.
  const { adminClaim } = connection;
  const metadata = configuration.serverMetadata();
  const scopes = new Set(['openid', 'profile', 'email']);
  if (metadata.scopes_supported?.includes(adminClaim)) {
    scopes.add(adminClaim);
  }
  const url = client.buildAuthorizationUrl(configuration, {
    redirect_uri: ourAddresses(connection.serverUrl).redirectUri,
    scope: [...scopes].join(' '),
    state,
    nonce: checks.nonce,
    code_challenge: await client.calculatePKCECodeChallenge(checks.verifier),
    code_challenge_method: 'S256',
    ...(isGoogle(connection.provider.issuer) && { prompt: 'select_account' }),
    ...(fresh && freshnessDemand(metadata)),
  });
  return { url: url.href, checks };
};

const text = value => (typeof value === 'string' && value ? value : null);

// Entra has no email_verified; xms_edov is its word that the domain's owner vouches.
const vouchesForAddress = claims =>
  Boolean(text(claims.email)) &&
  ['true', '1'].includes(String(claims.email_verified ?? claims.xms_edov));

const readUserinfo = async (configuration, tokens, adminClaim) => {
  const signed = tokens.claims();
  const lacksRole = adminClaim && claimValues(signed, adminClaim).length === 0;
  const complete = !lacksRole && signed.name && vouchesForAddress(signed);
  if (complete || !configuration.serverMetadata().userinfo_endpoint) {
    return {};
  }
  return client
    .fetchUserInfo(configuration, tokens.access_token, signed.sub)
    .catch(refuseOidc)
    .catch(
      // A refused userinfo only leaves claims missing, which grants nothing.
      onRefusal(refusal => {
        if (
          refusal.code === 'provider_unavailable' &&
          (lacksRole || !signed.email)
        ) {
          throw refusal;
        }
        return {};
      }),
    );
};

export const finish = async (connection, answer, checks) => {
  const configuration = await discover(connection);
  const callback = new URL(ourAddresses(connection.serverUrl).redirectUri);
  callback.search = new URLSearchParams(answer);
  const tokens = await client
    .authorizationCodeGrant(configuration, callback, {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.verifier,
    })
    .catch(refuseOidc);

  const signed = tokens.claims();
  const extra = await readUserinfo(
    configuration,
    tokens,
    connection.adminClaim,
  );
  const { nonce, at_hash, c_hash, sid, ...claims } = { ...extra, ...signed };
  // An address and the word that it is verified must come from the same source.
  const voucher = [signed, extra].find(vouchesForAddress);
  claims.email = voucher?.email ?? claims.email;
  return {
    issuer: signed.iss,
    subject: signed.sub,
    name: text(claims.name) ?? text(claims.preferred_username),
    email: text(claims.email),
    emailVerified: Boolean(voucher) && signed.email_verified !== false,
    authenticatedAt: signed.auth_time * 1000,
    claims,
    withheldClaims: [
      ...Object.keys(claims._claim_names ?? {}),
      ...(claims.hasgroups ? ['groups'] : []),
    ],
  };
};
