import * as oidc from './oidc.js';
import * as saml from './saml.js';

/**
 * Each protocol has:
 * - `inspect(outbound, input)`: checks an admin's entries against the provider and returns what to store
 * - `begin(connection, { state, fresh })`: `{ url, checks }`, where to send the browser and what to expect back
 * - `refresh(outbound, provider)`, if what is stored can go out of date
 * - `finish(connection, answer, checks)`: the verified identity
 *
 * A connection is `{ outbound, serverUrl, provider, adminClaim, clientSecret, signingKey() }`.
 * An identity is `{ issuer, subject, name, email, emailVerified, authenticatedAt, claims, withheldClaims }`.
 * Each fails with a Refusal.
 */
export const protocols = { oidc, saml };
