import { invalid } from '../platform/problems.js';
import { tenantUrl } from '../platform/settings.js';
import { beginAttempt } from './attempts.js';
import { CLIENTS } from './clients.js';
import { recordRefusal } from './recordRefusal.js';
import { failed, onRefusal } from './refusal.js';
import { deadEnd, withParams } from './returnAddress.js';
import { requireLiveSettings } from './settings/settingsStore.js';

const appFields = ({ link }, { client, state, code_challenge, kiosk_id }) => {
  if (!state || !code_challenge) {
    throw invalid(`The ${client} client needs state and code_challenge.`);
  }
  return {
    returnUrl: withParams(link, { state }),
    verifierHash: code_challenge,
    kioskId: client === 'kiosk' ? kiosk_id : null,
  };
};

const pageFields = ({ page }, query, serverUrl) => {
  const returnUrl = URL.parse(query.return_to || page, `${serverUrl}/`)?.href;
  return returnUrl?.startsWith(`${serverUrl}/`) && { returnUrl };
};

const checkTablet = async (db, settings, kioskId) => {
  if (settings.phoneOnly) {
    throw failed('With this provider a tablet is signed in only from a phone.');
  }
  const isGone =
    kioskId &&
    (await db.read(sql => sql`select from kiosks where id = ${kioskId}`))
      .length === 0;
  if (isGone) {
    throw failed('The tablet that asked is not paired.');
  }
};

/** Where the browser goes first: to the provider, or back with an error. */
export const startSignIn = async (context, request, reply) => {
  const { query, db, tenant } = request;
  const { client } = query;
  const read = CLIENTS[client].link ? appFields : pageFields;
  const fields = read(
    CLIENTS[client],
    query,
    tenantUrl(context.settings, tenant.slug),
  );
  if (!fields) {
    return deadEnd(
      context,
      request,
      failed('The return address is not one of this organisation’s pages.'),
    );
  }
  const begin = async () => {
    const settings = await requireLiveSettings(db);
    if (client === 'kiosk') {
      await checkTablet(db, settings, fields.kioskId);
    }
    return beginAttempt(context, reply, settings, { client, ...fields });
  };
  return begin().catch(
    onRefusal(async refusal => {
      await recordRefusal(request, refusal, { client });
      return withParams(fields.returnUrl, { error: refusal.code });
    }),
  );
};
