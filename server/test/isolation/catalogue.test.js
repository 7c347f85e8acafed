import { createDatabase } from '../../../dev/database.js';
import { openPlatform } from '../../src/platform/openPlatform.js';
import { readSettings } from '../../src/platform/settings.js';
import { serverEnv } from '../support/server.js';
import { ACCOUNTS } from './accounts.js';
import { findFaults } from './catalogue.js';

const EXEMPT = {
  tenants: 'Its own id is the tenant, and slugs are unique across the server.',
  migrations: 'Holds no tenant data, and the restricted role cannot read it.',
  secret_key_check: 'Likewise.',
  'kiosks.former_room_ids': 'Copied from room_id, which has a reference.',
  'webhook_deliveries.event_id': 'Events are not stored.',
  'desk_bookings.user_id': 'A hash of the tenant and the person.',
  'desk_bookings.qr_nonce': 'A random value that names no row.',
  'calendar_rooms.lease': 'A random value that names no row.',
};

describe.each(ACCOUNTS)('as %s', (_, account) => {
  let database, platform, sql;

  const open = async env =>
    openPlatform({ settings: readSettings(await serverEnv(database, env)) });

  const faults = async () =>
    (await findFaults(sql))
      .filter(({ name }) => !(name in EXEMPT))
      .map(({ name, fault }) => `${name}: ${fault}`)
      .sort();

  beforeAll(async () => {
    database = await createDatabase(account);
    platform = await open();
    sql = platform.acrossTenants.sql;
  });
  afterEach(() => sql`drop table if exists later cascade`);
  afterAll(async () => {
    await platform.close();
    await database.drop();
  });

  test('every table is isolated, or listed with a reason', async () => {
    expect(await faults()).toEqual([]);
    const named = new Set((await findFaults(sql)).map(({ name }) => name));
    expect(named).toEqual(new Set(Object.keys(EXEMPT)));
  });

  test('a careless table would be caught', async () => {
    await sql`
      create table later (
        id uuid primary key, room_id uuid, slug text references tenants (slug))`;
    expect(await faults()).toEqual([
      'later.room_id: an id without a reference',
      'later: a key across tenants',
      'later: a reference across tenants',
      'later: no forced policy',
      'later: no tenant_id',
      'later: outlives its tenant',
    ]);
  });

  test('the restricted role has no way around the policies', async () => {
    const ways = await platform.pool`
      select proname::text as name from pg_proc
      where prosecdef and has_function_privilege(oid, 'execute')
        and has_schema_privilege(pronamespace, 'usage')
      union all
      select nspname from pg_namespace
      where has_schema_privilege(oid, 'create')
        or (nspname = 'graphile_worker' and has_schema_privilege(oid, 'usage'))
      union all
      select relname from pg_class
      where relkind = 'r' and (has_table_privilege(oid, 'truncate')
        or (relname = 'audit_events' and has_table_privilege(oid, 'update, delete')))`;
    expect(ways.map(({ name }) => name)).toEqual(['enqueue_job']);
  });

  test.each([
    'alter table later disable row level security',
    'alter table later no force row level security',
    'alter policy own_tenant on later using (true)',
    'alter policy own_tenant on later with check (true)',
    'create policy wide on later using (true)',
    'create view later_view as table later; grant select on later_view to public',
  ])('the server refuses to start after: %s', async statement => {
    await sql.unsafe(`
      create table later (tenant_id uuid); call isolate('later'); ${statement}`);
    await expect(open()).rejects.toThrow(
      /^Tenant isolation is not in force: later\w* is not limited to one tenant\.$/,
    );
  });

  test('the server refuses to start with another SECRET_KEY', () =>
    expect(open({ SECRET_KEY: 'x'.repeat(32) })).rejects.toThrow(
      /^SECRET_KEY is not the key that this database was set up with/,
    ));
});
