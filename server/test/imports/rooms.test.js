import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { IMPORT_LIMITS } from '@sidelight/rules';
import { lockRoom } from '../../src/rooms/roomQueries.js';
import { startServer } from '../support/server.js';

let server;
let tenant;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  tenant = await server.addTenant();
});
afterAll(() => server.close());

const send = async (path, body, type = 'text/csv') => {
  const response = await fetch(`${tenant.serverUrl}/rooms/import${path}`, {
    method: 'POST',
    body,
    headers: {
      authorization: `Bearer ${tenant.api.token}`,
      'content-type': type,
    },
  });
  return { ...(await response.json()), status: response.status };
};
const roomsOf = async ({ api }) => (await api.ok.get('/rooms')).items;

const FILE = 'Name,Floor,Capacity\nHarbour,3,8\nOrchard,3,6\n';

test('a preview changes nothing, and says what would change', async () => {
  const room = await tenant.addRoom({ name: 'Harbour', floor: 3, capacity: 4 });

  expect(await send('/preview', `${FILE}Summit,top,14`)).toMatchObject({
    counts: { create: 1, update: 1, unchanged: 0, invalid: 1 },
    rows: [
      { row: 2, changes: [{ column: 'Capacity', from: '4', to: '8' }] },
      { row: 3, outcome: 'create' },
      { row: 4, name: 'Summit', outcome: 'invalid' },
    ],
  });
  expect(await roomsOf(tenant)).toMatchObject([{ id: room.id, capacity: 4 }]);
});

test('importing again, even at the same moment, adds nothing twice', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => send('', FILE)));

  expect(answers.map(({ counts }) => counts.create).sort()).toEqual([0, 0, 2]);
  expect(await roomsOf(tenant)).toHaveLength(2);
});

test('an update keeps what the file leaves out, and reaches the kiosk', async () => {
  const kept = {
    zone: 'east wing',
    checkInRequired: true,
    autoReleaseMinutes: 5,
  };
  const room = await tenant.addRoom({ name: 'harbour', ...kept });
  const kiosk = await tenant.pair(room);

  await send('', 'Name,Floor,Capacity,Zone\nHarbour,4,10,');

  expect(await kiosk.api.ok.get(`/kiosks/${kiosk.id}`)).toMatchObject({
    configVersion: kiosk.configVersion + 1,
    room: { id: room.id, name: 'Harbour', floor: 4, capacity: 10, ...kept },
  });
  expect((await tenant.api.ok.get('/rooms')).items).toHaveLength(1);
});

test('an import does not wait for a room that it leaves unchanged', async () => {
  const room = await tenant.addRoom({ name: 'Harbour', floor: 3, capacity: 8 });

  const { counts } = await tenant.db.transact(async tx => {
    await lockRoom(tx, room.id);
    return send('', FILE);
  });

  expect(counts).toMatchObject({ create: 1, unchanged: 1 });
});

test('a bad row stops the import unless it is to be skipped', async () => {
  const file = `${FILE}Summit,top,14`;

  expect(await send('', file)).toMatchObject({
    status: 400,
    detail: expect.stringContaining('Row 4: Floor "top"'),
  });
  expect(await roomsOf(tenant)).toEqual([]);

  await send('?skipInvalid=true', file);
  expect(await roomsOf(tenant)).toHaveLength(2);
  const admin = await tenant.as('consoleAdmin');
  expect((await admin.ok.get('/audit-events')).items[0]).toMatchObject({
    action: 'room.imported',
    target: '2 rooms',
  });
});

test('with several sites each row names its own', async () => {
  const [first] = (await tenant.api.ok.get('/sites')).items;
  await tenant.api.ok.post('/sites', {
    name: 'Paris',
    timezone: 'Europe/Paris',
  });

  const { rows } = await send(
    '/preview',
    `Name,Floor,Capacity,Site\nA,1,2,PARIS\nA,1,2,${first.name}\nB,1,2,`,
  );

  expect(rows).toMatchObject([
    { outcome: 'create', site: 'Paris' },
    { outcome: 'create', site: first.name },
    { outcome: 'invalid', problems: [expect.stringContaining('"Site"')] },
  ]);
});

test("another tenant's rooms and sites are neither matched nor changed", async () => {
  const other = await server.addTenant();
  await other.addRoom({ name: 'Harbour', capacity: 2 });
  await other.api.ok.post('/sites', { name: 'Annex', timezone: 'UTC' });

  const { counts } = await send(
    '?skipInvalid=true',
    'Name,Floor,Capacity,Site\nHarbour,3,8,\nLoft,1,2,Annex',
  );

  expect(counts).toMatchObject({ create: 1, update: 0, invalid: 1 });
  expect(await roomsOf(other)).toMatchObject([{ capacity: 2 }]);
});

test.each([
  ['too large', 'x'.repeat(IMPORT_LIMITS.bytes + 1), 'text/csv', 413],
  ['empty', '', 'text/csv', 400],
  ['not UTF-8', Buffer.from(`${FILE}Zürich,1,2`, 'latin1'), 'text/csv', 400],
  ['not CSV', '{}', 'application/json', 415],
])('a body that is %s is refused', async (_, body, type, status) => {
  expect(await send('', body, type)).toMatchObject({ status });
  expect(await roomsOf(tenant)).toEqual([]);
});

test('the example in docs/console.md works as written', async () => {
  const page = await readFile(
    new URL('../../../docs/console.md', import.meta.url),
    'utf8',
  );
  const block = language => page.split('```' + language)[1].split('```')[0];
  const cwd = await mkdtemp(join(tmpdir(), 'sidelight-'));
  await writeFile(join(cwd, 'rooms.csv'), block('csv'));

  const { stdout } = await promisify(execFile)('sh', ['-ec', block('sh')], {
    cwd,
    env: {
      PATH: process.env.PATH,
      SERVER: tenant.serverUrl,
      KEY: tenant.api.token,
    },
  }).finally(() => rm(cwd, { recursive: true }));

  expect(stdout.match(/"create":2/g)).toHaveLength(2);
  expect(await roomsOf(tenant)).toMatchObject([
    { name: 'Harbour', checkInRequired: true },
    { name: 'Orchard, large', floor: -1 },
  ]);
});
