import { tenantUrl } from '../../server/src/platform/settings.js';
import { setSignOn } from '../../server/src/sign-in/operator.js';
import { createTenant } from '../../server/src/tenants/createTenant.js';
import { openTenant } from '../../server/test/support/tenant.js';
import { meetingsAround } from './meetings.js';
import { ORGANISATIONS } from './organisations.js';

const DESKS = ['A1', 'A2', 'A3', 'B1', 'B2', 'B3'];

// The stand-in calendar starts empty, so each start links the rooms anew.
const furnish = async ({ calendar, clock }, api, { rooms, timezone }) => {
  const list = async path => (await api.get(path)).items;
  const [connected] = await list('/calendar-connections');
  const connection =
    connected ?? (await api.post('/calendar-connections', calendar.account()));
  const existing = await list('/rooms');

  for (const [index, fields] of rooms.entries()) {
    const calendarResourceId = calendar.addRoom({ ...fields, timezone });
    for (const meeting of meetingsAround(clock.now(), index)) {
      calendar.addEvent(calendarResourceId, meeting);
    }
    const { id } =
      existing.find(room => room.name === fields.name) ??
      (await api.post('/rooms', fields));
    await api.patch(`/rooms/${id}`, {
      calendarConnectionId: connection.id,
      calendarResourceId,
    });
    await api.post(`/rooms/${id}/calendar-sync`);
  }
  if ((await list('/desks')).length === 0) {
    for (const name of DESKS) {
      await api.post('/desks', { name, floor: 2, zone: rooms[0].zone });
    }
  }
};

/** Makes whatever of the demo tenants is missing, and a day around now. */
export const seed = async stack => {
  const { platform } = stack.app;
  const { acrossTenants, context } = platform;
  for (const organisation of ORGANISATIONS) {
    const tenant =
      (await acrossTenants.findTenant(organisation.slug)) ??
      (await createTenant(acrossTenants.sql, organisation));
    const serverUrl = tenantUrl(context.settings, tenant.slug);
    await setSignOn(context, tenant, stack.identity.oidcSettings(serverUrl));
    const { api, db } = await openTenant(platform, tenant);
    await furnish(stack, api.ok, organisation);
    await db.transact(
      tx => tx`delete from credentials where id = ${api.credential.id}`,
    );
  }
};
