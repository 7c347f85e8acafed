import { createMovableClock } from '../../../dev/clock.js';
import { startServer } from './server.js';

/** A wall-clock time on the tests' Wednesday in Berlin, as an ISO time. */
export const at = time => new Date(`2027-03-10T${time}+01:00`).toISOString();

export const refusal = ({ status, body }) => `${status} ${body.code}`;

/** Before each test: a new tenant with a room and its kiosk, at 10:20:40. */
export const setUpOffice = roomFields => {
  const office = {
    moveTo: time => office.server.clock.freeze(at(time)),
    book: (start, end, rest) =>
      office.tenant.book(office.room, at(start), at(end), rest),
    read: ({ id }) => office.tenant.api.ok.get(`/bookings/${id}`),
    tap: ({ id }, action, ...rest) =>
      office.kiosk.api.post(`/bookings/${id}/${action}`, ...rest),
    heartbeat: (report, { id, api } = office.kiosk) =>
      api.ok.post(`/kiosks/${id}/heartbeat`, {
        batteryPct: 80,
        appVersion: '1.0.0',
        queueSize: 0,
        ...report,
      }),
  };
  beforeAll(async () => {
    const clock = createMovableClock();
    clock.freeze(at('00:00'));
    office.server = await startServer({ clock });
  });
  afterAll(() => office.server.close());
  beforeEach(async () => {
    office.moveTo('10:20:40');
    office.tenant = await office.server.addTenant({
      timezone: 'Europe/Berlin',
    });
    office.room = await office.tenant.addRoom(roomFields);
    office.kiosk = await office.tenant.pair(office.room);
  });
  return office;
};
