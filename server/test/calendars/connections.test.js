import { at, refusal } from '../support/office.js';
import { linkRoom, setUpCalendars } from './support/linkedRoom.js';

const PATH = '/calendar-connections';
const world = setUpCalendars();

test('a secret is neither returned nor stored in the clear', async () => {
  const { api, connection } = await linkRoom(world);
  const { clientSecret, ...visible } = world.calendar.account();
  const list = await api.get(PATH);
  expect(list.items).toMatchObject([{ ...visible, roomCount: 1 }]);
  const rows = await world.server.ownerSql`
    select * from calendar_connections, audit_events`;
  expect(JSON.stringify([connection, list, rows])).not.toContain(clientSecret);
});

test('an account that fails its test is not saved', async () => {
  const { api } = await world.server.addTenant();
  for (const [provider, wrong, detail] of [
    ['microsoft', { clientSecret: 'x' }, /Invalid client secret/],
    ['google', { privateKey: 'x' }, /private key is not/],
  ]) {
    const account = { ...world.calendar.account(provider), ...wrong };
    const answer = await api.post(`${PATH}?test=true`, account);
    expect(refusal(answer)).toBe('424 calendar_failed');
    expect(answer.body.detail).toMatch(detail);
  }
  expect((await api.ok.get(PATH)).items).toEqual([]);
});

test('incomplete accounts and private addresses are refused', async () => {
  const { api } = await world.server.addTenant();
  const login = { provider: 'caldav', username: 'rooms', password: 'secret' };
  expect((await api.post(PATH, login)).body.detail).toMatch(/url, username/);
  const url = world.calendar.url.replace('127.0.0.1', '[::1]');
  const { body } = await api.post(PATH, { ...login, url });
  expect(body.detail).toMatch(/OUTBOUND_ALLOW/);
});

test('new credentials take effect at once', async () => {
  const { api, connection, sync } = await linkRoom(world);
  const account = world.calendar.account();
  const path = `${PATH}/${connection.id}`;
  await api.patch(path, { ...account, clientSecret: 'expired' });
  expect((await sync()).readError).toMatch(/Signing in failed/);
  expect((await api.get('/calendar-rooms?only=attention')).items).toHaveLength(
    1,
  );
  await api.patch(path, account);
  await sync();
  expect((await api.get('/calendar-rooms?only=attention')).items).toEqual([]);
});

test('rooms are imported or linked, all or none', async () => {
  const { api, tenant, connection, resourceId } = await linkRoom(world);
  const existing = await tenant.addRoom({ name: 'Ours' });
  world.calendar.addRoom({ name: 'Birch', floor: 4, capacity: 0 });
  world.calendar.addRoom({ name: 'Cedar' });
  const path = `${PATH}/${connection.id}/rooms`;
  const [birch, cedar] = (await api.get(path)).items.slice(-2);

  const twice = await tenant.api.post(path, {
    rooms: [birch, { ...cedar, resourceId }],
  });
  expect(twice.body.detail).toMatch(/^Cedar: .*already linked/);

  const rooms = [birch, { ...cedar, roomId: existing.id }];
  expect((await api.post(path, { rooms })).items).toMatchObject([
    { name: 'Birch', floor: 4, capacity: 1 },
    { name: 'Ours', calendarResourceId: cedar.resourceId },
  ]);
});

test('disconnecting leaves the calendar, and reconnecting doubles nothing', async () => {
  const door = await linkRoom(world);
  const { api, room } = door;
  door.add('10:00', '11:00');
  await door.book('09:00', '09:30');
  const before = await door.sides();

  await api.delete(`${PATH}/${door.connection.id}`);
  expect(await door.bookings()).toMatchObject([{ source: 'kiosk' }]);
  await door.tenant.book(room, at('12:00'), at('13:00'));

  const { id } = await api.post(PATH, world.calendar.account());
  await api.patch(`/rooms/${room.id}`, {
    calendarConnectionId: id,
    calendarResourceId: door.resourceId,
  });
  expect(await door.sides()).toEqual({
    door: [...before.door, '12:00-13:00 scheduled'],
    calendar: [...before.calendar, '12:00-13:00'],
  });
});

test('a booking cancelled under another calendar stays so on the way back', async () => {
  const door = await linkRoom(world);
  const { api, room, resourceId } = door;
  const relink = async calendarResourceId => {
    await api.patch(`/rooms/${room.id}`, { calendarResourceId });
    await door.sync();
  };
  const { id } = await door.tenant.book(room, at('12:00'), at('13:00'));
  await door.sync();
  const other = world.calendar.addRoom({ name: 'Annexe' });
  await relink(other);
  expect(world.calendar.eventsOf(other)).toHaveLength(1);

  await api.delete(`/bookings/${id}`);
  await door.sync();
  world.moveTo('09:01');
  await relink(resourceId);
  expect(await door.sides()).toEqual({ door: [], calendar: [] });
  expect(world.calendar.eventsOf(other)).toEqual([]);
});

test('deleting a room leaves its calendar', async () => {
  const { api, room, book, sync, events } = await linkRoom(world);
  await book('09:00', '09:30');
  await sync();
  await api.delete(`/rooms/${room.id}?force=true`);
  await world.server.sweep();
  expect(events()).toHaveLength(1);
});
