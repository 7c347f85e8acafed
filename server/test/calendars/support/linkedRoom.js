import { MINUTE } from '@sidelight/rules';
import { startCalendar } from '../../../../dev/calendar/index.js';
import { createMovableClock } from '../../../../dev/clock.js';
import { eventually } from '../../support/eventually.js';
import { at } from '../../support/office.js';
import { startServer } from '../../support/server.js';

const { format } = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Europe/Berlin',
});
const span = ({ start, end }) =>
  `${format(new Date(start))}-${format(new Date(end))}`;

/** A server and a stand-in calendar for a file's tests, which begin at 09:00. */
export const setUpCalendars = () => {
  const clock = createMovableClock();
  const world = {
    clock,
    moveTo: time => clock.freeze(at(time)),
    /** A release waits for the next sweep while a sync holds the room's lock. */
    releaseAt: time =>
      eventually(async () => {
        world.moveTo(time);
        await world.server.sweep();
        const due = await world.server.ownerSql`
          select from bookings
          where status = 'scheduled' and release_at <= ${new Date(
            clock.now(),
          )}`;
        expect(due).toHaveLength(0);
      }),
  };
  beforeAll(async () => {
    world.moveTo('09:00');
    world.calendar = await startCalendar();
    world.server = await startServer({
      clock,
      calendarEndpoints: world.calendar.endpoints,
    });
  });
  afterEach(async () => {
    await world.server.ownerSql`delete from calendar_rooms`;
    world.calendar.conditions.recover();
    world.moveTo('09:00');
  });
  afterAll(async () => {
    await world.server.close();
    await world.calendar.close();
  });
  return world;
};

/** A new tenant's room, linked to an empty calendar, with a kiosk at its door. */
export const linkRoom = async (world, { provider, ...fields } = {}) => {
  const { server, calendar, clock } = world;
  const tenant = await server.addTenant({ timezone: 'Europe/Berlin' });
  const api = tenant.api.ok;
  const account = calendar.account(provider);
  const connection = await api.post('/calendar-connections', account);
  const resourceId = calendar.addRoom({ name: 'Atlas' });
  const room = await tenant.addRoom({
    calendarConnectionId: connection.id,
    calendarResourceId: resourceId,
    ...fields,
  });
  const kiosk = await tenant.pair(room);

  const sync = () => api.post(`/rooms/${room.id}/calendar-sync`);
  const bookings = async (query = '') =>
    (await api.get(`/rooms/${room.id}/bookings${query}`)).items;
  const heartbeat = (queueSize = 0, { id, api: own } = kiosk) =>
    own.ok.post(`/kiosks/${id}/heartbeat`, { appVersion: '1', queueSize });
  await sync();

  return {
    ...{ tenant, api, connection, resourceId, room, kiosk },
    ...{ sync, bookings, heartbeat },

    add: (start, end, rest) =>
      calendar.addEvent(resourceId, {
        start: at(start),
        end: at(end),
        ...rest,
      }),
    change: (id, changes) => calendar.changeEvent(resourceId, id, changes),
    fail: fault => calendar.conditions.fail({ resourceId, ...fault }),
    events: () => calendar.eventsOf(resourceId),

    book: (start, end, rest) =>
      kiosk.api.ok.post('/bookings', {
        roomId: room.id,
        start: at(start),
        end: at(end),
        ...rest,
      }),
    /** Taps on the day's first booking. */
    async tap(action, body) {
      const [{ id }] = await bookings();
      return kiosk.api.ok.post(`/bookings/${id}/${action}`, body);
    },

    /** Moves the clock on, with the kiosk online all the while. */
    async stayOnlineUntil(time) {
      while (clock.now() < Date.parse(at(time))) {
        clock.advance(Math.min(3 * MINUTE, Date.parse(at(time)) - clock.now()));
        await heartbeat();
      }
      await world.releaseAt(time);
    },

    /** Syncs, then says what each side has. */
    async sides() {
      await sync();
      return {
        door: (await bookings()).map(each => `${span(each)} ${each.status}`),
        calendar: calendar.eventsOf(resourceId).map(span),
      };
    },
  };
};
