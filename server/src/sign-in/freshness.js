import { CLOCK_TOLERANCE_MS } from './protocols/times.js';
import { stale } from './refusal.js';

// OIDC rounds auth_time down to the second, and no two clocks agree exactly.
const SKEW_MS = 5000;

/**
 * The demand for a fresh sign-in passes through the browser, where it can be
 * removed, so only the provider's signed time proves that it asked again.
 */
export const freshnessRefusal = (
  { authenticatedAt },
  startedAt,
  now = Date.now(),
) => {
  if (!Number.isFinite(authenticatedAt)) {
    return stale('The provider did not say when the person signed in.');
  }
  if (authenticatedAt > now + CLOCK_TOLERANCE_MS) {
    return stale('The provider’s sign-in time is ahead of the server’s clock.');
  }
  return authenticatedAt < startedAt - SKEW_MS
    ? stale('The provider reused an earlier sign-in and did not ask again.')
    : null;
};

/**
 * Refuses unless the person signed in for this very attempt. Any attempt begun
 * before an admin signs in at a tablet looks fresh on their cookie, so a sign-in
 * time serves only attempts that began and ended together. The subject is not
 * compared, because a changed SAML request can ask for another form of it.
 */
export const requireFreshSignIn = async (db, attempt, identity) => {
  const { startedAt, stateHash } = attempt;
  const refusal = freshnessRefusal(identity, startedAt);
  if (refusal) {
    throw refusal;
  }
  const at = new Date(identity.authenticatedAt);
  const others = await db.transact(
    tx => tx`
      with noted as (
        update sign_in_attempts set authenticated_at = ${at}, answered_at = now()
        where state_hash = ${stateHash})
      select from sign_in_attempts
      where authenticated_at = ${at}
        and (started_at > ${new Date(+startedAt + SKEW_MS)}
          or answered_at < now() - interval '10 seconds')`,
  );
  if (others.length > 0) {
    throw stale('The provider reused the sign-in of another attempt.');
  }
};
