import { randomToken, sha256 } from './secrets.js';

export const COOKIE_NAMES = {
  consoleAdmin: 'sidelight_console',
  employee: 'sidelight_employee',
};

/** The path keeps one browser's sessions at two tenants apart. */
export const cookieOptions = tenant => ({
  httpOnly: true,
  secure: true,
  sameSite: 'lax',
  path: `/t/${tenant.slug}`,
});

/** `fields` are columns of `credentials`. The token is in the answer only. */
export const issueCredential = async (tx, fields) => {
  const token = `sl_${randomToken()}`;
  const [{ tokenHash, ...credential }] = await tx`
    insert into credentials ${tx({ ...fields, tokenHash: sha256(token) })}
    returning *`;
  return { ...credential, token };
};

/** Revokes the credentials that match the SQL fragment, and returns them. */
export const revokeCredentials = (tx, condition) => tx`
  update credentials set revoked_at = now()
  where revoked_at is null and (${condition})
  returning id, kind, name, email`;

/** Finds a token's credential, live or not. Use restarts a session's idle time. */
export const findCredential = async (db, tokenHash, { isUse }) => {
  const [credential] = await db.read(
    sql => sql`
      with used as (
        update credentials c set last_used_at = now()
        where ${isUse} and token_hash = ${tokenHash} and is_live(c)
          and kind <> 'kiosk' and last_used_at < now() - interval '10 seconds')
      select id, kind, name, email, issuer, subject, kiosk_id, pairing_only,
        expires_at, is_live(c)
      from credentials c where token_hash = ${tokenHash}`,
  );
  return credential;
};
