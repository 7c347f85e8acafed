import { isDeepStrictEqual } from 'node:util';
import { DAY } from '@sidelight/rules';
import { audit } from '../../platform/audit.js';
import { revokeCredentials } from '../../platform/credentials.js';
import { protocols } from '../protocols/index.js';
import { Refusal } from '../refusal.js';
import { SESSION_KINDS } from '../sessions.js';

export const SECRET_PURPOSE = 'sign-on client secret';
const WARNING_PERIOD = 30 * DAY;

/** For the tenant's descriptor: whether its tablets may open a browser. */
export const selectBrowserSignIn = sql => sql`
  select not exists (
    select from sign_on_settings where tester_id is null and phone_only
  ) as browser_sign_in`;

export const requireLiveSettings = async db => {
  const [live] = await db.read(
    sql => sql`select * from sign_on_settings where tester_id is null`,
  );
  if (!live) {
    throw new Refusal(
      'sign_in_not_configured',
      'Single sign-on has not been set up.',
    );
  }
  return live;
};

/** The live settings and those that this session is testing. */
export const readOwnSettings = async ({ db, caller }) => {
  const rows = await db.read(
    sql => sql`
      select * from sign_on_settings where tester_id is null or tester_id = ${caller.id}`,
  );
  return {
    live: rows.find(row => !row.testerId),
    test: rows.find(row => row.testerId),
  };
};

/** Replaces a tester's settings, or with a null `testerId` the live ones. */
export const replaceSettings = async (tx, testerId, settings) => {
  const { protocol, sealedSecret, adminClaim, phoneOnly } = settings;
  await tx`delete from sign_on_settings where tester_id is not distinct from ${testerId}`;
  const [stored] = await tx`
    insert into sign_on_settings ${tx({
      testerId,
      protocol,
      sealedSecret,
      adminClaim,
      phoneOnly,
      provider: tx.json(settings.provider),
      adminValues: tx.json(settings.adminValues),
      adminEmails: tx.json(settings.adminEmails),
    })} returning *`;
  return stored;
};

export const describeSettings = ({
  provider: { signInUrl, answersServer, certificates, ...entered },
  ...settings
}) => ({
  protocol: settings.protocol,
  ...entered,
  ...(certificates && {
    certificates: certificates.map(({ pem, ...shown }) => shown),
  }),
  adminClaim: settings.adminClaim,
  adminValues: settings.adminValues,
  adminEmails: settings.adminEmails,
  phoneOnly: settings.phoneOnly,
});

/** Puts `settings` in force, and ends every session but the caller's and any set-up link. */
export const goLive = async (tx, by, settings) => {
  await replaceSettings(tx, null, settings);
  await tx`delete from sign_on_settings where tester_id is not null`;
  await tx`delete from setup_links`;
  await revokeCredentials(
    tx,
    tx`kind in ${tx(SESSION_KINDS)} and id is distinct from ${by.caller.id}`,
  );
  const { issuer, metadataXml, certificates, ...detail } =
    describeSettings(settings);
  await audit(tx, by, 'signOn.changed', issuer, detail);
};

/** The provider as it is now, stored for whichever process takes the answer. */
export const refreshProvider = async (db, settings, connection) => {
  const { refresh } = protocols[settings.protocol];
  const provider = (await refresh?.(connection)) ?? settings.provider;
  if (!isDeepStrictEqual(provider, settings.provider)) {
    await db.transact(
      tx => tx`
        update sign_on_settings set provider = ${tx.json(provider)}
        where id = ${settings.id}`,
    );
  }
  return provider;
};

/** The expiry to warn about, if any. One that has passed matters only with no successor. */
export const certificateWarning = (certificates, now) => {
  const expiries = certificates.map(({ expiresAt }) => expiresAt).sort();
  const next =
    expiries.find(expiry => Date.parse(expiry) > now) ?? expiries.at(-1);
  return Date.parse(next) - now <= WARNING_PERIOD ? next : null;
};
