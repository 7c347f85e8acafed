import { DAY, HOUR, MINUTE, readDeskCode, toIso } from '@sidelight/rules';
import { TODAY, TOMORROW, officeOf, verdict } from '../support/desks.js';
import { startServer } from '../support/server.js';

let server;
let tenant;
let office;
let kiosk;

const confirm = (code, headers) =>
  kiosk.api.post('/desk-bookings/confirm', code, headers);
const scan = async (...args) => verdict(await confirm(...args));

beforeAll(async () => {
  server = await startServer();
  tenant = await server.addTenant({ timezone: 'Europe/Berlin' });
  office = officeOf(tenant);
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.freeze(`${TODAY}T10:20+01:00`);
  kiosk = await tenant.pair(await tenant.addRoom());
});

test('a code confirms its booking once, however many scans race', async () => {
  const { employee, freshCode } = await office.bookDesk();
  const code = readDeskCode(JSON.stringify(await freshCode()));

  const answers = await Promise.all([scan(code), scan(code), scan(code)]);
  expect(answers.sort()).toEqual([
    '200 confirmed',
    '409 already_confirmed',
    '409 already_confirmed',
  ]);
  expect((await employee.ok.get('/desk-bookings')).items).toMatchObject([
    { status: 'confirmed', confirmedAt: toIso(server.clock.now()) },
  ]);
});

test('a scan repeated after a lost reply gets the first answer', async () => {
  const code = await (await office.bookDesk({ name: 'Window' })).freshCode();
  const headers = { 'idempotency-key': 'one scan' };
  const first = await confirm(code, headers);
  server.clock.advance(HOUR);

  expect(first.body).toMatchObject({
    status: 'confirmed',
    deskName: 'Window',
    floor: 3,
  });
  expect(first.body).not.toHaveProperty('qrNonce');
  expect((await confirm(code, headers)).body).toEqual(first.body);
});

test('a code lasts 60 seconds', async () => {
  const code = await (await office.bookDesk()).freshCode();
  server.clock.advance(MINUTE);
  expect(await scan(code)).toBe('409 code_expired');
  server.clock.advance(-1);
  expect(await scan(code)).toBe('200 confirmed');
});

test('a queued scan is judged at its own time, which only a kiosk may give', async () => {
  const code = await (await office.bookDesk()).freshCode();
  const queued = { ...code, at: toIso(server.clock.now()) };
  server.clock.advance(8 * DAY);
  expect(await scan(queued)).toBe('400 invalid');

  server.clock.advance(-6 * DAY);
  expect(verdict(await tenant.api.post('/desk-bookings/confirm', queued))).toBe(
    '409 code_expired',
  );
  expect((await confirm(queued)).body).toMatchObject({
    status: 'confirmed',
    confirmedAt: queued.at,
  });
});

test('an edited code fails, and confirms nothing', async () => {
  const code = await (await office.bookDesk()).freshCode();
  const other = await (await office.bookDesk()).freshCode();
  const edits = [
    { expiry: toIso(Date.parse(code.expiry) + 1) },
    { deskBookingId: other.deskBookingId },
    { nonce: other.nonce },
    { nonce: code.nonce.slice(0, -1) },
  ];
  for (const edit of edits) {
    expect(await scan({ ...code, ...edit })).toBe('409 code_invalid');
  }
  expect(await scan({ ...code, nonce: `é${code.nonce.slice(1)}` })).toBe(
    '400 invalid',
  );
  expect([await scan(code), await scan(other)]).toEqual([
    '200 confirmed',
    '200 confirmed',
  ]);
});

test('another tenant’s code is not for this office, even with our id put in', async () => {
  const elsewhere = officeOf(await server.addTenant());
  const code = await (await elsewhere.bookDesk()).freshCode();
  expect(await scan(code)).toBe('409 wrong_office');
  expect(await scan({ ...code, tenantId: tenant.id })).toBe('404 not_found');
});

test('a desk is confirmed at its own site, or by what a kiosk queued there', async () => {
  const { id: siteId } = await tenant.api.ok.post('/sites', {
    name: 'Lisbon',
    timezone: 'Europe/Lisbon',
  });
  const inLisbon = await (await office.bookDesk({ siteId })).freshCode();
  const inBerlin = await (await office.bookDesk()).freshCode();
  expect(await scan(inLisbon)).toBe('409 wrong_office');

  const room = await tenant.addRoom({ siteId });
  await tenant.api.ok.patch(`/kiosks/${kiosk.id}`, { roomId: room.id });
  expect(await scan(inLisbon)).toBe('200 confirmed');
  expect(await scan(inBerlin)).toBe('200 confirmed');
});

test('tomorrow’s booking can be confirmed from the site’s midnight', async () => {
  const { freshCode } = await office.bookDesk({ date: TOMORROW });
  server.clock.freeze(`${TODAY}T23:59:59+01:00`);
  const code = await freshCode();
  expect(await scan(code)).toBe('409 not_today');
  server.clock.advance(1000);
  expect(await scan(code)).toBe('200 confirmed');
});

test('a code dies with its booking', async () => {
  const { employee, booking, freshCode } = await office.bookDesk();
  const code = await freshCode();
  await employee.ok.delete(`/desk-bookings/${booking.id}`);
  expect(await scan(code)).toBe('409 desk_released');
});

test('an employee cannot confirm from home', async () => {
  const { employee, freshCode } = await office.bookDesk();
  const answer = await employee.post(
    '/desk-bookings/confirm',
    await freshCode(),
  );
  expect(verdict(answer)).toBe('403 forbidden');
});
