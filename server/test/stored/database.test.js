// Each fixture is a dump of a released format, with what the API answered then.
// Later releases must keep passing on them unedited.
import { readFileSync } from 'node:fs';
import { startCalendar } from '../../../dev/calendar/index.js';
import { createMovableClock } from '../../../dev/clock.js';
import { createDatabase } from '../../../dev/database.js';
import { connect } from '../../src/platform/database.js';
import { joinTenantRole, migrate } from '../../src/platform/migrate.js';
import { apiClient } from '../support/apiClient.js';
import { countRows } from '../support/countRows.js';
import { isSignedBy, startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';

const fixture = name =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

describe.each([1])('a database of version %d', version => {
  const recorded = JSON.parse(fixture(`database-${version}.json`));
  const first = path => `${path}/${recorded.answers[path][0].id}`;
  const as = token => apiClient(`${server.url}/t/${recorded.slug}`, token).ok;
  let database;
  let rowCounts;
  let calendar;
  let receiver;
  let server;

  beforeAll(async () => {
    database = await createDatabase();
    const sql = connect(database.url, { max: 1 });
    await joinTenantRole(sql);
    await sql.unsafe(fixture(`database-${version}.sql`));
    await migrate(sql, database.url);
    await sql.end();
    rowCounts = await countRows(database);

    const clock = createMovableClock();
    clock.freeze(recorded.now);
    [calendar, receiver] = await Promise.all([
      startCalendar(),
      startReceiver(),
    ]);
    server = await startServer({
      database,
      clock,
      env: { SECRET_KEY: recorded.secretKey },
      calendarEndpoints: calendar.endpoints,
    });
  });

  afterAll(async () => {
    await server.close();
    await Promise.all([calendar.close(), receiver.close(), database.drop()]);
  });

  test('migrates with every row', () => {
    expect(rowCounts).toMatchObject(recorded.rowCounts);
  });

  test('answers as it did', async () => {
    for (const [path, items] of Object.entries(recorded.answers)) {
      expect(await as(recorded.adminToken).get(path)).toMatchObject({ items });
    }
  });

  test('still knows its tablet', async () => {
    expect(await as(recorded.deviceToken).get(first('/kiosks'))).toMatchObject(
      recorded.answers['/kiosks'][0],
    );
  });

  test('still opens its secrets', async () => {
    const admin = as(recorded.adminToken);
    await admin.patch(first('/webhooks'), { url: receiver.url });
    await admin.post(`${first('/webhooks')}/test`);
    const [request] = await receiver.received(1);
    expect(isSignedBy(recorded.webhookSecret, request)).toBe(true);
  });
});
