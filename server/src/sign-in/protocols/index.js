import * as oidc from './oidc.js';
import * as saml from './saml.js';

/**
 * Each protocol has these, which fail with a Refusal:
 *
 * inspect(outbound, input)             checks an admin's entries; gives `provider`
 * refresh(connection)                  optional: `provider` as it is now
 * begin(connection, { state, fresh })  gives { url, checks }
 * finish(connection, answer, checks)   gives the verified identity
 *
 * A connection is { outbound, offThread, serverUrl, provider, adminClaim,
 * clientSecret, signingKey() }. An identity is { issuer, subject, name, email,
 * emailVerified, authenticatedAt, claims, withheldClaims }.
 */
export const protocols = { oidc, saml };
