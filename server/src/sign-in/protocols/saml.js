import { randomBytes } from 'node:crypto';
import { generateServiceProviderMetadata, SAML } from '@node-saml/node-saml';
import { expired, failed } from '../refusal.js';
import { ourAddresses } from './addresses.js';
import { readAssertion } from './samlAssertion.js';
import { CLOCK_TOLERANCE_MS } from './times.js';
import { parseXml, select, selectText } from './xml.js';

export { inspect, refresh } from './samlMetadata.js';

// node-saml's messages can quote the response, so each is replaced by one of ours.
const REASONS = [
  [
    /signature/i,
    failed,
    'The response is not signed by a certificate in the provider’s metadata.',
  ],
  [/InResponseTo/, failed, 'The response does not answer this sign-in.'],
  [/issuer/i, failed, 'The response comes from another issuer.'],
  [
    /audience/i,
    failed,
    'The assertion’s audience is not this organisation’s entity ID.',
  ],
  [
    /expired|not yet valid|subject confirmation/,
    expired,
    'The assertion has expired or is not valid yet. Check the clocks.',
  ],
];

const refuseSaml = error => {
  const [
    ,
    refusal = failed,
    reason = 'The response holds no usable assertion.',
  ] = REASONS.find(([sign]) => sign.test(error.message)) ?? [];
  throw refusal(reason);
};

const ourSide = serverUrl => ({
  issuer: ourAddresses(serverUrl).entityId,
  callbackUrl: ourAddresses(serverUrl).acsUrl,
  identifierFormat: null,
  signatureAlgorithm: 'sha256',
  digestAlgorithm: 'sha256',
  // One of the two signatures is still required; vendors differ in which they send.
  wantAssertionsSigned: false,
  wantAuthnResponseSigned: false,
});

// The attempt in the database is single-use and the signed assertion must name its
// request, which already rules out a replay. So the cache knows that one request only.
const onlyRequest = requestId => {
  const find = async id => (id === requestId ? new Date().toISOString() : null);
  return {
    saveAsync: find,
    getAsync: find,
    consumeAsync: find,
    removeAsync: find,
  };
};

const serviceProvider = ({ serverUrl, provider }, requestId, options) =>
  new SAML({
    ...ourSide(serverUrl),
    entryPoint: provider.signInUrl,
    idpIssuer: provider.issuer,
    idpCert: provider.certificates.map(({ pem }) => pem),
    acceptedClockSkewMs: CLOCK_TOLERANCE_MS,
    disableRequestedAuthnContext: true,
    generateUniqueId: () => requestId,
    validateInResponseTo: 'always',
    cacheProvider: onlyRequest(requestId),
    rejectReplayedAssertions: false,
    ...options,
  });

export const ourMetadata = (serverUrl, { privateKey, certificate }) =>
  generateServiceProviderMetadata({
    ...ourSide(serverUrl),
    privateKey,
    publicCerts: certificate,
  });

export const begin = async (connection, { state, fresh }) => {
  const requestId = `_${randomBytes(20).toString('hex')}`;
  const url = await serviceProvider(connection, requestId, {
    privateKey: (await connection.signingKey()).privateKey,
    forceAuthn: fresh,
  }).getAuthorizeUrlAsync(state, {});
  return { url, checks: { requestId } };
};

// The envelope may be unsigned, so it is read only for reasons to refuse.
const checkEnvelope = (xml, acsUrl) => {
  const response = parseXml(xml, 'The response').documentElement;
  const destination = response.getAttribute('Destination');
  if (destination && destination !== acsUrl) {
    throw failed(`The response's destination is not ${acsUrl}.`);
  }
  if (
    !selectText('samlp:Status/samlp:StatusCode/@Value', response).endsWith(
      ':Success',
    )
  ) {
    throw failed(
      'The provider did not sign the person in. Check that the account is assigned to Sidelight.',
    );
  }
  if (select('saml:EncryptedAssertion', response).length > 0) {
    throw failed(
      'The assertion is encrypted. Switch assertion encryption off at the provider.',
    );
  }
};

export const verifyResponse = async (connection, SAMLResponse, requestId) => {
  const { acsUrl } = ourAddresses(connection.serverUrl);
  checkEnvelope(Buffer.from(SAMLResponse, 'base64').toString(), acsUrl);
  const assertion = await serviceProvider(connection, requestId)
    .validatePostResponseAsync({ SAMLResponse })
    .then(({ profile }) => profile.getAssertionXml())
    .catch(refuseSaml);
  return readAssertion(assertion, { acsUrl, requestId });
};

export const finish = ({ offThread, serverUrl, provider }, answer, checks) =>
  offThread(
    'verifyResponse',
    { serverUrl, provider },
    answer.SAMLResponse,
    checks.requestId,
  );
