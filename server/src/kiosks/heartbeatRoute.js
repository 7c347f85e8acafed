import {
  MAX_DIAGNOSTICS_PER_HEARTBEAT,
  MAX_LENGTH,
  toMs,
} from '@sidelight/rules';
import { isCalendarStale } from '../calendars/staleness.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { offlineTime } from './health.js';
import { writeKiosks } from './kiosks.js';
import { onlyOwnKiosk } from './ownKiosk.js';
import { diagnosticSchema } from './schemas.js';

const KEPT_DIAGNOSTICS = 1000;
const count = { ...is.integer, minimum: 0, maximum: 2 ** 31 - 1 };

const storeDiagnostics = (tx, kioskId, events) =>
  tx.batch([
    tx`insert into diagnostic_events ${tx(events)} on conflict do nothing`,
    tx`
      delete from diagnostic_events where kiosk_id = ${kioskId} and id in (
        select id from diagnostic_events where kiosk_id = ${kioskId}
        order by at desc offset ${KEPT_DIAGNOSTICS})`,
  ]);

const recordHeartbeat = async (tx, kioskId, report, now) => {
  const { batteryPct, appVersion, queueSize, configVersion, events } = report;
  const lastDiagnosticAt = events
    .map(event => event.at)
    .sort((a, b) => b - a)[0];
  const at = new Date(now);
  const isDrained = queueSize === 0;
  const kiosks = await writeKiosks(
    tx,
    tx`
      update kiosks set
        last_heartbeat_at = ${at}, online = true,
        offline_at = ${offlineTime(now)},
        online_since = case when online and offline_at > ${at} then online_since else ${at} end,
        battery_pct = ${batteryPct}, app_version = ${appVersion}, queue_size = ${queueSize},
        last_diagnostic_at = greatest(last_diagnostic_at, ${lastDiagnosticAt}),
        queue_empty_at = case when ${isDrained} then ${at} else queue_empty_at end,
        former_room_ids = case when ${isDrained} and config_version = ${configVersion}
          then '{}' else former_room_ids end
      where id = ${kioskId}`,
  );
  return found(kiosks, 'tablet');
};

export const addHeartbeatRoute = (app, { clock }) => {
  app.post('/kiosks/:id/heartbeat', {
    config: { access: ['kiosk'] },
    schema: {
      tags: ['Kiosks'],
      summary: "Report a kiosk's health",
      params: is.idParams,
      body: is.object(
        { appVersion: is.text(MAX_LENGTH.appVersion), queueSize: count },
        {
          batteryPct: is.orNull({ ...count, maximum: 100 }),
          configVersion: count,
          diagnostics: {
            type: 'array',
            items: diagnosticSchema,
            maxItems: MAX_DIAGNOSTICS_PER_HEARTBEAT,
          },
        },
      ),
      response: {
        200: is.object({
          configVersion: is.integer,
          serverTime: is.time,
          calendarStale: is.boolean,
        }),
      },
    },
    preHandler: onlyOwnKiosk,
    handler: ({ db, body, caller: { kioskId } }) =>
      db.transact(async tx => {
        const now = clock.now();
        const events = (body.diagnostics ?? []).map(event => ({
          ...event,
          kioskId,
          at: new Date(Math.min(toMs(event.at), now)),
        }));
        if (events.length > 0) {
          await storeDiagnostics(tx, kioskId, events);
        }
        const [kiosk, calendarStale] = await Promise.all([
          recordHeartbeat(tx, kioskId, { ...body, events }, now),
          isCalendarStale(tx, kioskId, now),
        ]);
        return {
          configVersion: kiosk.configVersion,
          serverTime: new Date(clock.now()),
          calendarStale,
        };
      }),
  });
};
