import { at } from '../support/office.js';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const world = setUpCalendars();

const KEPT = { door: ['09:10-10:00 released'], calendar: ['09:10-10:00'] };
const DECLINED = { ...KEPT, calendar: [] };

// Check-in opens at 09:00, and the room is released at 09:20.
const withMeeting = async provider => {
  const door = await linkRoom(world, { provider, checkInRequired: true });
  const id = door.add('09:10', '10:00');
  await door.sync();
  return { ...door, id };
};

test.each(['microsoft', 'google'])(
  '%s: a no-show is declined once',
  async name => {
    const { stayOnlineUntil, sides, change, id } = await withMeeting(name);
    await stayOnlineUntil('09:20');
    expect(await sides()).toEqual(DECLINED);

    const event = change(id, { state: 'busy' });
    expect(event.comment).toMatch(/nobody checked in/);
    expect(await sides()).toEqual(KEPT);
  },
);

test('a dead tablet declines nothing, even after it wakes', async () => {
  const { heartbeat, sides } = await withMeeting();
  await world.releaseAt('09:25');
  expect(await sides()).toEqual(KEPT);
  await heartbeat();
  expect(await sides()).toEqual(KEPT);
});

test('a check-in queued at the last moment is waited for', async () => {
  const { stayOnlineUntil, heartbeat, tap, sides } = await withMeeting();
  await stayOnlineUntil('09:19');
  await world.releaseAt('09:21');
  await heartbeat(1);
  expect(await sides()).toEqual(KEPT);

  await tap('checkin', { at: at('09:19:30') });
  await heartbeat();
  expect(await sides()).toEqual({ ...KEPT, door: ['09:10-10:00 checkedIn'] });
});

test('a check-in that arrives in the middle of a turn is not declined', async () => {
  const door = await withMeeting();
  const { conditions } = world.calendar;
  door.add('08:00', '09:00');
  await door.sync();
  const [earlier, { id }] = await door.bookings();
  await door.stayOnlineUntil('09:19');
  await world.releaseAt('09:21');

  conditions.onRequest = async method => {
    if (method === 'POST') {
      conditions.onRequest = () => {};
      await door.kiosk.api.post(`/bookings/${id}/checkin`, { at: at('09:19') });
      await door.heartbeat();
    }
  };
  await door.api.delete(`/bookings/${earlier.id}`);
  await door.sync();
  expect(door.events()).toMatchObject([{ id: door.id }]);
});

test("the room's other tablet must report an empty queue too", async () => {
  const door = await withMeeting();
  const other = await door.tenant.pair(door.room);
  await door.stayOnlineUntil('09:21');
  expect(await door.sides()).toEqual(KEPT);
  await door.heartbeat(0, other);
  expect(await door.sides()).toEqual(DECLINED);
});

test('a tablet that stood at another door is no witness', async () => {
  const { tenant, api, kiosk, room, stayOnlineUntil, sides } =
    await withMeeting();
  const moveTo = ({ id }) => api.patch(`/kiosks/${kiosk.id}`, { roomId: id });
  await moveTo(await tenant.addRoom());
  await stayOnlineUntil('09:19');
  await moveTo(room);
  await stayOnlineUntil('09:21');
  expect(await sides()).toEqual(KEPT);
});

test('booking the released slot declines the meeting', async () => {
  const { book, sides } = await withMeeting();
  await world.releaseAt('09:25');
  await book('09:25', '09:55');
  expect((await sides()).calendar).toEqual(['09:25-09:55']);
});

test('a clash in the calendar does not count as booking the slot', async () => {
  const { add, sides } = await withMeeting();
  await world.releaseAt('09:25');
  add('09:30', '10:30');
  await sides();
  expect((await sides()).calendar).toEqual(['09:10-10:00', '09:30-10:30']);
});

test('a meeting restored after its decline holds the calendar again', async () => {
  const { tenant, room, api, tap, fail, sides } = await withMeeting();
  await world.releaseAt('09:25');
  const other = await tenant.book(room, at('09:30'), at('09:45'));
  await sides();
  await api.delete(`/bookings/${other.id}`);
  await sides();
  fail({ on: 'write', loseReply: true });
  await tap('checkin', { at: at('09:12') });
  await sides();
  expect(await sides()).toEqual({ ...KEPT, door: ['09:10-10:00 checkedIn'] });
});

test('a restored database declines no meeting it may have lost a check-in for', async () => {
  const { stayOnlineUntil, sides, book, add } = await withMeeting();
  await stayOnlineUntil('09:15');
  await world.server.ownerSql`update calendar_rooms set database_run = 'old'`;
  await stayOnlineUntil('09:21');
  expect(await sides()).toEqual(KEPT);

  await book('09:21', '09:36');
  add('10:00', '11:00');
  await sides();
  await stayOnlineUntil('10:10');
  expect((await sides()).calendar).toEqual(['09:10-10:00', '09:21-09:36']);
});

test.each([
  ['made longer', { end: at('11:00') }, '09:10-11:00'],
  ['moved a little', { start: at('09:15'), end: at('10:05') }, '09:15-10:05'],
])('a late check-in does not shorten a meeting %s', async (_, edit, times) => {
  const { change, id, tap, sides } = await withMeeting();
  await world.releaseAt('09:25');
  change(id, edit);
  await sides();
  await tap('checkin', { at: at('09:16') });
  expect(await sides()).toEqual({
    door: [`${times} checkedIn`],
    calendar: [times],
  });
});

test('a meeting whose change voids a queued check-in is not declined', async () => {
  const { stayOnlineUntil, heartbeat, change, id, sides } = await withMeeting();
  await stayOnlineUntil('09:19');
  await world.releaseAt('09:21');
  change(id, { end: at('11:00') });
  await sides();
  await heartbeat();
  expect((await sides()).calendar).toEqual(['09:10-11:00']);
});
