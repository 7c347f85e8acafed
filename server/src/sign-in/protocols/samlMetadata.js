import { X509Certificate } from 'node:crypto';
import { failed, onRefusal, unavailable } from '../refusal.js';
import { isSafePage } from './addresses.js';
import { providerFetch } from './providerFetch.js';
import { parseXml, select, selectText } from './xml.js';

const REDIRECT = 'urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect';
const MAX_CERTIFICATES = 10;

const readCertificate = ({ textContent }) => {
  try {
    const certificate = new X509Certificate(Buffer.from(textContent, 'base64'));
    return {
      pem: certificate.toString(),
      fingerprint: certificate.fingerprint256,
      expiresAt: new Date(certificate.validTo).toISOString(),
    };
  } catch {
    throw failed('The metadata holds a certificate that cannot be read.');
  }
};

export const parseMetadata = xml => {
  const providers = select(
    '(. | md:EntitiesDescriptor)/md:EntityDescriptor[@entityID!=""]/md:IDPSSODescriptor',
    parseXml(xml, 'The metadata'),
  );
  if (providers.length !== 1) {
    throw failed('The metadata must describe exactly one identity provider.');
  }
  const [provider] = providers;
  const signInUrl = selectText(
    `md:SingleSignOnService[@Binding="${REDIRECT}"]/@Location`,
    provider,
  );
  if (!isSafePage(signInUrl)) {
    throw failed(
      'The metadata has no https sign-in address with the HTTP-Redirect binding.',
    );
  }
  const certificates = select(
    'md:KeyDescriptor[not(@use) or @use="signing"]/ds:KeyInfo/ds:X509Data/ds:X509Certificate',
    provider,
  );
  if (certificates.length === 0 || certificates.length > MAX_CERTIFICATES) {
    throw failed(
      `The metadata must list 1 to ${MAX_CERTIFICATES} signing certificates.`,
    );
  }
  return {
    issuer: selectText('../@entityID', provider),
    signInUrl,
    certificates: certificates.map(readCertificate),
  };
};

const fetchMetadata = async (outbound, metadataUrl, parse) => {
  const response = await providerFetch(outbound)(metadataUrl);
  if (!response.ok) {
    throw unavailable(`The metadata address answered ${response.status}.`);
  }
  return { ...(await parse(await response.text())), metadataUrl };
};

const knock = (outbound, { signInUrl }) =>
  providerFetch(outbound)(signInUrl, { redirect: 'manual', discardBody: true });

export const inspect = async (outbound, { metadataUrl, metadataXml }) => {
  const provider = metadataUrl
    ? await fetchMetadata(outbound, metadataUrl, parseMetadata)
    : { ...parseMetadata(metadataXml), metadataXml };
  // A provider that only browsers can reach must not look as if it were down.
  const answersServer = await knock(outbound, provider).then(
    () => true,
    onRefusal(() => false),
  );
  return { ...provider, answersServer };
};

/**
 * The provider as it is now, with any certificate it has rolled over to. Unreadable
 * metadata leaves the last good copy in force, unless the sign-in page is down too.
 */
export const refresh = async ({ outbound, offThread, provider }) => {
  const parse = xml => offThread('parseMetadata', xml);
  const latest =
    provider.metadataUrl &&
    (await fetchMetadata(outbound, provider.metadataUrl, parse).catch(
      onRefusal(() => null),
    ));
  if (latest?.issuer === provider.issuer) {
    return { ...provider, ...latest };
  }
  if (provider.answersServer) {
    await knock(outbound, provider);
  }
  return provider;
};
