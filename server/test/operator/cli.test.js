import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { snapshot } from '../isolation/snapshot.js';
import { secretsOf } from '../isolation/furnish.js';
import { twoTenants } from '../isolation/world.js';
import { apiClient } from '../support/apiClient.js';
import { listenAs } from '../support/liveSocket.js';

const CLI = fileURLToPath(
  new URL('../../src/operator/cli.js', import.meta.url),
);
const world = twoTenants({ plainOwner: true });
let folder;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'sidelight-'));
});
afterAll(() => rm(folder, { recursive: true }));

const run = (line, env = world.server.env) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [CLI, ...line.split(' ')],
      { env, cwd: folder },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

const json = async (line, env) => {
  const { stdout, ...ending } = await run(`${line} --json`, env);
  expect(ending).toEqual({ code: 0, stderr: '' });
  return JSON.parse(stdout);
};

test('a new tenant gets a set-up link, a key and sign-on', async () => {
  const { id, serverUrl, setupUrl } = await json(
    'tenant create acme --name Acme --timezone Europe/Berlin',
  );
  const follow = async link => {
    const code = new URL(link).hash.slice(1);
    return (await apiClient(serverUrl).post('/auth/setup', { code })).status;
  };
  expect(await follow(setupUrl)).toBe(200);

  const [recovery, { key }, { items }] = await Promise.all([
    json('tenant setup-link acme'),
    json('api-key create acme --name Reports --read-only'),
    json('tenant list'),
  ]);
  const api = apiClient(serverUrl, key);
  expect(await follow(recovery.setupUrl)).toBe(200);
  expect((await api.get('/rooms')).status).toBe(200);
  expect((await api.post('/rooms')).status).toBe(403);
  expect(items[0]).toMatchObject({ id, slug: 'acme', suspendedAt: null });

  const settings = world.identity.oidcSettings(serverUrl);
  const { clientSecret, ...shown } = settings;
  await writeFile(join(folder, 'sso.json'), JSON.stringify(settings));
  const stored = await json('sso set acme --file sso.json');
  expect(stored).toMatchObject(shown);
  expect(JSON.stringify(stored)).not.toContain(clientSecret);
});

test('calendar preview needs no settings', async () => {
  const event = 'UID:1\nDTSTART:20270310T100000\nDURATION:PT1H\nSUMMARY:Review';
  await writeFile(
    join(folder, 'room.ics'),
    `BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR\n`,
  );
  const { items } = await json(
    'calendar preview room.ics --timezone Europe/Berlin --from 2027-03-10T00:00:00Z --to 2027-03-11T00:00:00Z',
    {},
  );
  expect(items).toMatchObject([
    { start: '2027-03-10T09:00:00.000Z', title: 'Review' },
  ]);
});

test.each([
  ['tenant export nobody', 'There is no tenant "nobody".'],
  ['sso set acme --file broken.json', 'broken.json is not valid JSON.'],
])('%s fails in one line', async (line, message) => {
  await writeFile(join(folder, 'broken.json'), '{ "clientSecret": hush }');
  expect(await run(line)).toEqual({
    code: 1,
    stdout: '',
    stderr: `${message}\n`,
  });
});

test('suspend and resume take effect at once, and are audited', async () => {
  const { slug, api, audited } = world.ours;
  expect((await run(`tenant suspend ${slug}`)).stdout).toBe(
    `${slug} is suspended.\n`,
  );
  expect((await api.get('/rooms')).body.code).toBe('tenant_suspended');
  await json(`tenant resume ${slug}`);
  expect((await api.get('/rooms')).status).toBe(200);
  expect([...(await audited('tenant.suspended'))]).toMatchObject([
    { actorKind: 'operator' },
  ]);
});

test("an export holds all of one tenant's rows and no secret", async () => {
  const { server, ours, theirs } = world;
  const exported = await json(`tenant export ${ours.slug}`);
  const { tenants, idempotency_keys, ...stored } = await snapshot(
    server.ownerSql,
    ours,
  );
  const counts = tables =>
    Object.fromEntries(
      Object.entries(tables).map(([name, rows]) => [name, rows.length]),
    );
  expect(exported.tenant.slug).toBe(ours.slug);
  expect(counts(exported.tables)).toEqual(counts(stored));
  expect(exported.tables.bookings).toContainEqual(
    expect.objectContaining({
      roomId: ours.room.id,
      title: ours.booking.title,
    }),
  );

  const text = JSON.stringify(exported);
  const hidden = [
    theirs.id,
    stored.desk_bookings[0].qr_nonce,
    ...secretsOf(ours),
  ];
  expect(hidden.filter(secret => text.includes(secret))).toEqual([]);
  // Whatever its column is called: the shape of a hash, and of a sealed value.
  expect(text).not.toMatch(/"[\w-]{43}"|"[\w-]{16}\.[\w-]{22}\./);
});

test('delete leaves no row and no job, and touches no other tenant', async () => {
  const { server, ours, theirs } = world;
  const sql = server.ownerSql;
  const tablesNaming = async ({ id }) => {
    const rows = await sql`
      select tablename from pg_tables
      where case when schemaname in ('public', 'graphile_worker') then
        query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text ~ ${id} end`;
    return rows.map(row => row.tablename);
  };
  for (const { api, webhook } of [ours, theirs]) {
    await api.ok.post(`/webhooks/${webhook.id}/test`);
  }
  const live = await listenAs(ours.kiosk.api);
  const before = await snapshot(sql, theirs);
  expect(await tablesNaming(ours)).toContain('_private_jobs');

  await json(`tenant delete ${ours.slug}`);
  expect(await tablesNaming(ours)).toEqual([]);
  expect((await live.closed).reason).toBe('tenant_suspended');
  expect((await ours.api.get('/rooms')).status).toBe(401);
  expect(await snapshot(sql, theirs)).toEqual(before);
  expect(await tablesNaming(theirs)).toContain('_private_jobs');
});
