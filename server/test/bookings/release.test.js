import { listenAs } from '../support/liveSocket.js';
import { at, refusal, setUpOffice } from '../support/office.js';

const office = setUpOffice({ checkInRequired: true });
const { book, moveTo, read, tap } = office;

const sweepAt = time => {
  moveTo(time);
  return office.server.sweep();
};
const changeRoom = changes =>
  office.tenant.api.ok.patch(`/rooms/${office.room.id}`, changes);

test('the server releases a meeting by itself, at its time and no sooner', async () => {
  const meeting = await book('11:00', '12:00');
  expect(meeting.releaseAt).toBe(at('11:10'));
  await sweepAt('11:09:59');
  expect((await read(meeting)).status).toBe('scheduled');
  const live = await listenAs(office.kiosk.api);
  moveTo('11:10');
  expect((await live.next('booking.released')).data.id).toBe(meeting.id);
});

test('a checked-in meeting stays', async () => {
  const meeting = await book('10:25', '12:00');
  await tap(meeting, 'checkin');
  await sweepAt('11:00');
  expect(await read(meeting)).toMatchObject({
    status: 'checkedIn',
    releaseAt: null,
  });
});

test('a booking that arrives late gets its full minutes', async () => {
  expect((await book('10:00', '11:00')).releaseAt).toBe(at('10:30:40'));
});

test('stricter settings count from the change', async () => {
  const meeting = await book('10:30', '12:00');
  await changeRoom({ checkInRequired: false });
  expect((await read(meeting)).releaseAt).toBeNull();
  moveTo('11:00');
  await changeRoom({ checkInRequired: true });
  expect((await read(meeting)).releaseAt).toBe(at('11:10'));
  moveTo('11:08');
  await changeRoom({ autoReleaseMinutes: 5 });
  expect((await read(meeting)).releaseAt).toBe(at('11:13'));
});

test('the slot can be booked at the very instant of its release', async () => {
  const meeting = await book('11:00', '12:00');
  moveTo('11:10');
  await book('11:10', '11:40');
  expect((await read(meeting)).status).toBe('released');
});

test('a check-in tapped in time restores the meeting, unless the slot is taken', async () => {
  const meeting = await book('11:00', '12:00');
  await sweepAt('11:20');
  const replay = () => tap(meeting, 'checkin', { at: at('11:08') });
  const other = await book('11:30', '11:45');
  expect(refusal(await replay())).toBe('409 conflict');
  await office.tenant.api.ok.delete(`/bookings/${other.id}`);
  expect((await replay()).body).toMatchObject({
    status: 'checkedIn',
    checkedInAt: at('11:08'),
  });
});
