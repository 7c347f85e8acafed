/** What a provider must be told about a tenant. Each tenant has its own entity ID. */
export const ourAddresses = serverUrl => ({
  redirectUri: `${serverUrl}/auth/oidc/callback`,
  acsUrl: `${serverUrl}/auth/saml/acs`,
  entityId: `${serverUrl}/auth/saml/metadata`,
  metadataUrl: `${serverUrl}/auth/saml/metadata`,
  certificateUrl: `${serverUrl}/auth/saml/certificate`,
});

export const isGoogle = issuer =>
  URL.parse(issuer)?.hostname === 'accounts.google.com';

/** Whether a browser may be sent there to type a password. */
export const isSafePage = address => {
  const { protocol, hostname } = URL.parse(address) ?? {};
  return (
    protocol === 'https:' ||
    (protocol === 'http:' &&
      ['localhost', '127.0.0.1', '[::1]'].includes(hostname))
  );
};
