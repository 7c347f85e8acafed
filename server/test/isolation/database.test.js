import { randomUUID } from 'node:crypto';
import { HOUR } from '@sidelight/rules';
import { Problem } from '../../src/platform/problems.js';
import { SECRET_PURPOSE } from '../../src/webhooks/deliver.js';
import { startServer } from '../support/server.js';
import { ACCOUNTS } from './accounts.js';

const START = Date.now() + 24 * HOUR;

describe.each(ACCOUNTS)('as %s', (_, account) => {
  let server, tenants, ours, theirs;

  beforeAll(async () => {
    server = await startServer({
      ...account,
      env: { DATABASE_POOL_SIZE: '2' },
    });
    tenants = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const tenant = await server.addTenant();
        return { ...tenant, room: await tenant.addRoom({ name: 'Atrium' }) };
      }),
    );
    [ours, theirs] = tenants;
  });
  afterAll(() => server.close());

  test("a write with no WHERE clause reaches only the caller's rows", async () => {
    const changed = await ours.db.transact(
      tx => tx`update rooms set zone = 'all' returning id`,
    );
    expect([...changed]).toEqual([{ id: ours.room.id }]);
  });

  test.each([
    [
      'be written for',
      '42501',
      tx => tx`
        insert into sites (tenant_id, name, timezone)
        values (${theirs.id}, 'Annex', 'UTC')`,
    ],
    ['move to', '42501', tx => tx`update rooms set tenant_id = ${theirs.id}`],
    [
      'point at',
      '23503',
      tx => tx`update rooms set site_id = ${theirs.room.siteId}`,
    ],
  ])('no row can %s another tenant', (__, code, write) =>
    expect(ours.db.transact(write)).rejects.toMatchObject({ code }),
  );

  test('chosen ids and idempotency keys are per tenant', async () => {
    const id = randomUUID();
    const times = { start: new Date(START), end: new Date(START + HOUR) };
    for (const tenant of [ours, theirs]) {
      const booking = await tenant.api.ok.post(
        '/bookings',
        { id, roomId: tenant.room.id, ...times },
        { 'idempotency-key': 'the same' },
      );
      expect(booking).toMatchObject({ id, tenantId: tenant.id });
    }
  });

  test('a job belongs to the tenant that queued it, whatever it claims', async () => {
    const enqueue = sql => sql`
      select enqueue_job('claim', ${sql.json({ tenantId: theirs.id })})`;
    await ours.db.transact(enqueue);
    await enqueue(server.app.platform.pool);
    const jobs = await server.ownerSql`
      select payload from graphile_worker._private_jobs
      where id in (select id from graphile_worker.jobs where task_identifier = 'claim')`;
    expect([...jobs]).toEqual([{ payload: { tenantId: ours.id } }]);
  });

  test('a stored secret opens only for its own tenant and purpose', async () => {
    const { secret } = await ours.api.ok.post('/webhooks', {
      url: `${server.url}/unused`,
      events: ['kiosk.offline'],
    });
    const [{ sealedSecret }] = await server.ownerSql`select * from webhooks`;
    const open = (tenant, purpose) => () =>
      server.context.secrets.open(tenant.id, purpose, sealedSecret);
    expect(open(ours, SECRET_PURPOSE)()).toBe(secret);
    expect(open(theirs, SECRET_PURPOSE)).toThrow('unable to authenticate');
    expect(open(ours, 'another')).toThrow('unable to authenticate');
  });

  test('2,000 interleaved requests over two connections never cross', async () => {
    const ask = async ({ slug, api }, method, path, body) => {
      const headers = { authorization: `Bearer ${api.token}` };
      const url = `/t/${slug}${path}`;
      return (await server.app.inject({ method, url, headers, body })).json();
    };
    const owners = rows => rows.map(row => row.tenantId);
    const failMidway = async (tenant, fail) => {
      let seen;
      const work = tenant.db.transact(async tx => {
        seen = await tx`update rooms set name = 'Lost' returning tenant_id`;
        await fail(tx);
      });
      await expect(work).rejects.toThrow();
      expect(owners(seen)).toEqual([tenant.id]);
    };
    const kinds = [
      async tenant => {
        const { items } = await ask(tenant, 'GET', '/rooms');
        expect(owners(items)).toEqual([tenant.id]);
      },
      async (tenant, index) => {
        const name = `${tenant.id} ${index}`;
        const site = { name, timezone: 'UTC' };
        const created = await ask(tenant, 'POST', '/sites', site);
        expect(created).toMatchObject({ name, tenantId: tenant.id });
      },
      async tenant => {
        const twin = { name: 'Atrium', floor: 1, capacity: 2 };
        const refusal = await ask(tenant, 'POST', '/rooms', twin);
        expect(refusal.code).toBe('name_taken');
      },
      async tenant =>
        expect((await ask(tenant, 'GET', '/tenant')).id).toBe(tenant.id),
    ];
    const disturbances = [
      tenant => failMidway(tenant, tx => tx`select 1 / 0`),
      tenant => failMidway(tenant, () => Promise.reject(new Problem(409))),
      async () => {
        for (const sql of server.app.platform.pools) {
          expect(await sql`table rooms`).toHaveLength(0);
        }
      },
    ];

    let next = 0;
    const client = async () => {
      while (next < 2000) {
        const index = next++;
        const round = Math.floor(index / tenants.length);
        const pick = (list, step = index + round) => list[step % list.length];
        await Promise.all([
          pick(kinds)(pick(tenants, index), index),
          index % 5 === 0 && pick(disturbances)(pick(tenants)),
        ]);
      }
    };
    await Promise.all(Array.from({ length: 50 }, client));

    const [stored] = await server.ownerSql`
      select
        (select count(*)::int from sites where starts_with(name, tenant_id::text)) as own,
        (select count(*)::int from rooms where name = 'Lost') as lost`;
    expect(stored).toEqual({ own: 500, lost: 0 });
  });
});
