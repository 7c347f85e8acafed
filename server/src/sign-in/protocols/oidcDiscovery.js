import * as client from 'openid-client';
import { failed, unavailable } from '../refusal.js';
import { isSafePage } from './addresses.js';
import { refuseOidc } from './oidcErrors.js';
import { providerFetch } from './providerFetch.js';
import { CLOCK_TOLERANCE_MS } from './times.js';

const DISCOVERY_PATH = '/.well-known/openid-configuration';

// Admins paste the issuer with or without a slash, or its discovery address.
const bare = issuer => issuer.replace(DISCOVERY_PATH, '').replace(/\/$/, '');

const sendSecret =
  secret =>
  (server, ...request) => {
    const methods = server.token_endpoint_auth_methods_supported ?? [];
    const method = methods.includes('client_secret_post')
      ? client.ClientSecretPost
      : client.ClientSecretBasic;
    return method(secret)(server, ...request);
  };

const checkProvider = (found, issuer) => {
  if (found.issuer.includes('{tenantid}')) {
    throw failed(
      'This issuer accepts every Microsoft organisation. Use the one with your own directory ID in it.',
    );
  }
  if (bare(found.issuer) !== bare(issuer)) {
    throw failed(
      `The provider says that its issuer is ${found.issuer.slice(0, 200)}.`,
    );
  }
  if (!isSafePage(found.authorization_endpoint)) {
    throw failed('The provider has no sign-in page on https.');
  }
};

/**
 * Nothing is cached: a rotated key works at once, a withdrawn one stops at once,
 * and an outage is noticed before the browser is sent away.
 */
export const discover = async ({ outbound, provider, clientSecret }) => {
  const address = URL.parse(bare(provider.issuer) + DISCOVERY_PATH);
  if (!address) {
    throw failed('The issuer must be a full URL that starts with https://.');
  }
  const configuration = await client
    .discovery(
      address,
      provider.clientId,
      { [client.clockTolerance]: CLOCK_TOLERANCE_MS / 1000 },
      sendSecret(clientSecret),
      {
        [client.customFetch]: providerFetch(outbound),
        // The outbound client decides where plain http is allowed.
        execute: [
          client.allowInsecureRequests,
          client.enableNonRepudiationChecks,
        ],
      },
    )
    .catch(refuseOidc)
    .catch(({ message }) => {
      throw unavailable(
        `The issuer's discovery document could not be read. ${message}`,
      );
    });
  checkProvider(configuration.serverMetadata(), provider.issuer);
  return configuration;
};

export const inspect = async (outbound, { issuer, clientId }) => {
  const configuration = await discover({
    outbound,
    provider: { issuer, clientId },
  });
  return { issuer: configuration.serverMetadata().issuer, clientId };
};
