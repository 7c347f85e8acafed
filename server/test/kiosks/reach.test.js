import { at, refusal, setUpOffice } from '../support/office.js';

const office = setUpOffice();

const bookAtKiosk = room =>
  office.kiosk.api.post('/bookings', {
    roomId: room.id,
    start: at('10:20'),
    end: at('10:50'),
  });
const addFarRoom = async () => {
  const site = await office.tenant.api.ok.post('/sites', {
    name: 'Lisbon',
    timezone: 'Europe/Lisbon',
  });
  return office.tenant.addRoom({ siteId: site.id });
};

test('a kiosk books across its site, but reads and acts only in its room', async () => {
  const { api } = office.kiosk;
  const other = await office.tenant.addRoom();
  const { status, body: booking } = await bookAtKiosk(other);
  expect(status).toBe(201);
  const answers = await Promise.all([
    api.get(`/rooms/${other.id}`),
    api.get(`/rooms/${other.id}/bookings`),
    api.get(`/bookings/${booking.id}`),
    office.tap(booking, 'end'),
    bookAtKiosk(await addFarRoom()),
  ]);
  expect(answers.map(refusal)).toEqual(Array(5).fill('403 forbidden'));
});

test('its former room stays in reach until it reports the change and an empty queue', async () => {
  const { kiosk, tenant, heartbeat, tap } = office;
  const { configVersion } = await tenant.api.ok.patch(`/kiosks/${kiosk.id}`, {
    roomId: (await addFarRoom()).id,
  });
  await heartbeat({ configVersion: kiosk.configVersion });
  await heartbeat({ configVersion, queueSize: 2 });
  const { body: booking } = await bookAtKiosk(office.room);
  expect((await tap(booking, 'extend', { minutes: 15 })).status).toBe(200);
  await heartbeat({ configVersion });
  expect(refusal(await tap(booking, 'end'))).toBe('403 forbidden');
});

test("a tablet's admin session pairs once, however many requests race", async () => {
  const session = await office.tenant.as('tabletAdmin');
  const answers = await Promise.all(
    [1, 2, 3].map(() => session.post('/kiosks', { roomId: office.room.id })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
  expect(refusal(await session.get('/rooms'))).toBe('401 unauthorized');
});

test("a paired tablet's admin session changes that kiosk alone", async () => {
  const { tenant, kiosk, room } = office;
  const other = await tenant.pair(room);
  const session = await tenant.as('tabletAdmin', { kioskId: kiosk.id });
  const change = ({ id }) => session.patch(`/kiosks/${id}`, { language: 'de' });
  expect((await change(kiosk)).body).toMatchObject({
    language: 'de',
    configVersion: 2,
  });
  expect(refusal(await change(other))).toBe('404 not_found');
  expect(refusal(await session.post('/kiosks', { roomId: room.id }))).toBe(
    '403 forbidden',
  );
});

test('an unpaired kiosk is told that it was revoked, every time', async () => {
  const path = `/kiosks/${office.kiosk.id}`;
  await office.kiosk.api.ok.get(path);
  await office.tenant.api.ok.delete(path);
  expect(refusal(await office.kiosk.api.get(path))).toBe('401 device_revoked');
  expect(refusal(await office.kiosk.api.get(path))).toBe('401 device_revoked');
});
