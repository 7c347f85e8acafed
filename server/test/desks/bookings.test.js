import { DAY } from '@sidelight/rules';
import { TODAY, TOMORROW, officeOf, verdict } from '../support/desks.js';
import { startServer } from '../support/server.js';

let server;
let tenant;
let office;

const book = (employee, desk, date = TODAY, headers) =>
  employee.post('/desk-bookings', { deskId: desk.id, date }, headers);
const listed = async (client, path, field) =>
  (await client.ok.get(path)).items.map(item => item[field]);
const several = make => Promise.all(Array.from({ length: 8 }, () => make()));

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.freeze(`${TODAY}T10:20+01:00`);
  tenant = await server.addTenant({ timezone: 'Europe/Berlin' });
  office = officeOf(tenant);
});

describe('admins', () => {
  test('add, change and search desks, and see which are booked today', async () => {
    const desk = await office.addDesk({ name: ' Window ', zone: 'east wing' });
    await office.bookDesk({ name: 'Aisle' });
    await office.bookDesk({ name: 'Corner', date: TOMORROW });
    await tenant.api.ok.patch(`/desks/${desk.id}`, { floor: -1 });

    expect(await tenant.api.ok.get(`/desks/${desk.id}`)).toMatchObject({
      name: 'Window',
      floor: -1,
      zone: 'east wing',
    });
    expect(await listed(tenant.api, '/desks', 'today')).toEqual([
      'booked',
      'free',
      'free',
    ]);
    expect(await listed(tenant.api, '/desks?search=EAST+main', 'name')).toEqual(
      ['Window'],
    );
    expect(
      verdict(await tenant.api.post('/desks', { name: 'window', floor: 1 })),
    ).toBe('409 name_taken');
  });

  test('get the first answer when they repeat a write', async () => {
    const twice = async (key, method, path, body) => {
      const send = () =>
        tenant.api[method](path, body, { 'idempotency-key': key });
      const [first, second] = await Promise.all([send(), send()]);
      expect(second.body).toEqual(first.body);
      return second;
    };
    const desk = { name: 'Window', floor: 3 };
    const { id } = (await twice('add', 'post', '/desks', desk)).body;
    expect(verdict(await twice('again', 'post', '/desks', desk))).toBe(
      '409 name_taken',
    );
    expect((await twice('remove', 'delete', `/desks/${id}`)).status).toBe(204);
  });

  test('delete a booked desk only by force', async () => {
    const { desk, employee } = await office.bookDesk();
    const refused = await tenant.api.delete(`/desks/${desk.id}`);
    expect(refused.body).toMatchObject({
      code: 'in_use',
      detail: 'Desk 1 has 1 booking from today on.',
    });

    await tenant.api.ok.delete(`/desks/${desk.id}?force=true`);
    expect(await listed(employee, '/desk-bookings', 'id')).toEqual([]);
  });
});

describe('employees', () => {
  const oneWinner = loss => ['201 booked', ...Array(7).fill(loss)];

  test('racing for a desk, one gets it', async () => {
    const desk = await office.addDesk();
    const people = await several(office.signIn);
    const answers = await Promise.all(people.map(person => book(person, desk)));
    expect(answers.map(verdict).sort()).toEqual(oneWinner('409 conflict'));
  });

  test('get one desk a day, however many sessions they race', async () => {
    const desks = await several(office.addDesk);
    const sessions = await several(() => office.signIn('the same person'));
    const answers = await Promise.all(
      desks.map((desk, index) => book(sessions[index], desk)),
    );
    expect(answers.map(verdict).sort()).toEqual(
      oneWinner('409 already_booked'),
    );
    expect(verdict(await book(sessions[0], desks[0], TOMORROW))).toBe(
      '201 booked',
    );
  });

  test('get the first answer when they repeat a request', async () => {
    const [employee, desk] = [await office.signIn(), await office.addDesk()];
    const answers = await several(() =>
      book(employee, desk, TODAY, { 'idempotency-key': 'once' }),
    );
    expect(answers.map(verdict)).toEqual(Array(8).fill('201 booked'));
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  });

  test('cancel, which releases the desk and lets them book again', async () => {
    const { employee, desk, booking } = await office.bookDesk();
    const free = () => listed(employee, `/free-desks?date=${TODAY}`, 'id');
    expect(await free()).toEqual([]);

    expect(verdict(await employee.delete(`/desk-bookings/${booking.id}`))).toBe(
      '200 released',
    );
    expect(await free()).toEqual([desk.id]);
    expect(
      verdict(await employee.get(`/desk-bookings/${booking.id}/code`)),
    ).toBe('409 desk_released');
    expect(verdict(await book(employee, desk))).toBe('201 booked');
  });

  test('book from the site’s today to 90 days on', async () => {
    server.clock.freeze(`${TODAY}T20:00+01:00`);
    const site = await tenant.api.ok.post('/sites', {
      name: 'Auckland',
      timezone: 'Pacific/Auckland',
    });
    const desk = await office.addDesk({ siteId: site.id });
    const employee = await office.signIn();

    const answers = [];
    for (const date of [
      TODAY,
      TOMORROW,
      '2027-06-09',
      '2027-06-10',
      '2027-04-31',
    ]) {
      answers.push((await book(employee, desk, date)).status);
    }
    expect(answers).toEqual([400, 201, 201, 400, 400]);
    expect((await employee.ok.get('/desk-sites')).items).toMatchObject([
      { name: 'Auckland', today: TOMORROW, isUsual: true },
    ]);
  });

  test('page through their bookings, and past ones drop out', async () => {
    const { employee, desk } = await office.bookDesk({ date: TOMORROW });
    await book(employee, desk);
    const { items, nextCursor } = await employee.ok.get(
      '/desk-bookings?limit=1',
    );
    expect(items).toMatchObject([{ date: TODAY, isToday: true }]);
    expect(
      await listed(employee, `/desk-bookings?cursor=${nextCursor}`, 'isToday'),
    ).toEqual([false]);

    server.clock.freeze(`${TOMORROW}T00:00+01:00`);
    expect(await listed(employee, '/desk-bookings', 'date')).toEqual([
      TOMORROW,
    ]);
  });

  test('cannot see, cancel or get the code of a colleague’s booking', async () => {
    const { booking } = await office.bookDesk();
    const colleague = await office.signIn();
    expect(await listed(colleague, '/desk-bookings', 'id')).toEqual([]);
    expect(
      verdict(await colleague.get(`/desk-bookings/${booking.id}/code`)),
    ).toBe('404 not_found');
    expect(
      verdict(await colleague.delete(`/desk-bookings/${booking.id}`)),
    ).toBe('404 not_found');
  });

  test('have no admin rights', async () => {
    const { employee, desk } = await office.bookDesk();
    const answers = await Promise.all([
      employee.get('/desks'),
      employee.post('/desks', { name: 'Mine', floor: 1 }),
      employee.delete(`/desks/${desk.id}?force=true`),
      employee.get('/rooms'),
      employee.get('/kiosks'),
      employee.post('/api-keys', { name: 'Mine' }),
    ]);
    expect(answers.map(verdict)).toEqual(Array(6).fill('403 forbidden'));
  });
});

test('a booking is deleted 30 days after its date', async () => {
  await office.bookDesk();
  const keptAfter = async days => {
    server.clock.advance(days * DAY);
    await server.sweep();
    return tenant.db.read(sql => sql`select from desk_bookings`);
  };
  expect(await keptAfter(29)).toHaveLength(1);
  expect(await keptAfter(2)).toHaveLength(0);
});
