import { jest } from '@jest/globals';
import { HOUR, MINUTE } from '@sidelight/rules';
import { openDatabase } from '../../src/platform/database.js';
import { enqueueEvent } from '../../src/webhooks/enqueue.js';
import { eventually } from '../support/eventually.js';
import { startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';
import { ACCOUNTS } from './accounts.js';

describe.each(ACCOUNTS)('as %s', (_, account) => {
  const opened = [];
  let server, noisy, prompt, silent;

  beforeAll(async () => {
    server = await startServer({
      ...account,
      env: { DATABASE_POOL_SIZE: '12' },
    });
  });
  afterAll(() => server.close());

  beforeEach(async () => {
    noisy = await server.addTenant();
    [prompt, silent] = await Promise.all([
      startReceiver(),
      startReceiver(null),
    ]);
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all(opened.splice(0).map(sql => sql.end({ timeout: 0 })));
    await noisy.db.transact(tx => tx`delete from webhooks`);
    prompt.close();
    silent.close();
  });

  const bookUnattended = async tenant => {
    const room = await tenant.addRoom({ checkInRequired: true });
    const now = server.clock.now();
    return tenant.book(room, now, now + HOUR);
  };

  const expectAnotherTenantsRelease = async () => {
    const quiet = await server.addTenant();
    await prompt.subscribe(quiet, ['booking.released']);
    const { id } = await bookUnattended(quiet);
    server.clock.advance(10 * MINUTE);
    const [{ event }] = await prompt.received(1);
    expect(event.data).toMatchObject({ id, status: 'released' });
  };

  test("a flood of jobs for silent receivers delays no other tenant's release", async () => {
    for (let count = 0; count < 20; count += 1) {
      await silent.subscribe(noisy);
    }
    const event = { type: 'booking.created', data: {} };
    await noisy.db.transact(tx =>
      tx.batch(
        Array.from({ length: 100 }, () =>
          enqueueEvent(tx, tx`true`, event, Date.now()),
        ),
      ),
    );
    await silent.received(4);

    await expectAnotherTenantsRelease();
    const [jobs] = await server.ownerSql`
    select count(*)::int as waiting, count(locked_at)::int as running
    from graphile_worker.jobs where starts_with(queue_name, ${noisy.id})`;
    expect(jobs.waiting).toBeGreaterThanOrEqual(2000);
    expect(jobs.running).toBeLessThanOrEqual(4);
  });

  test("requests stuck behind one tenant's lock delay no other's release", async () => {
    const { id } = await bookUnattended(noisy);
    let stuck;
    // As during a long import, with more requests than the pool has connections.
    await server.ownerSql.begin(async tx => {
      await tx`select from rooms where tenant_id = ${noisy.id} for update`;
      stuck = Array.from({ length: 30 }, () =>
        noisy.api.delete(`/bookings/${id}`),
      );
      await eventually(async () =>
        expect(
          await server.ownerSql`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`,
        ).not.toHaveLength(0),
      );
      await expectAnotherTenantsRelease();
    });
    const statuses = (await Promise.all(stuck)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test.each([2, 100])(
    "%i stuck reads hold up no other tenant's",
    async count => {
      const quiet = await server.addTenant();
      const room = await quiet.addRoom();
      // Connections of their own: a read that has only just begun cannot be told
      // from the quick ones of the server's jobs.
      const { asTenant, pools } = openDatabase(server.context.settings, []);
      opened.push(...pools);
      let stuck;
      await server.ownerSql.begin(async tx => {
        await tx`select pg_advisory_xact_lock(1)`;
        stuck = Array.from({ length: count }, () =>
          asTenant(noisy.id).read(
            sql => sql`select pg_advisory_xact_lock_shared(1)`,
          ),
        );
        const lists = await Promise.all(
          Array.from({ length: 30 }, () =>
            asTenant(quiet.id).read(sql => sql`select id from rooms`),
          ),
        );
        expect(lists).toEqual(Array(30).fill([{ id: room.id }]));
      });
      expect(await Promise.all(stuck)).toHaveLength(count);
    },
  );

  test("a suspended tenant's requests share one look-up", async () => {
    await server.ownerSql`update tenants set suspended_at = now() where id = ${noisy.id}`;
    const { acrossTenants } = server.app.platform;
    const findTenant = jest.spyOn(acrossTenants, 'findTenant');
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => server.context.identify(noisy.slug)),
    );
    await server.ownerSql`update tenants set suspended_at = null where id = ${noisy.id}`;
    expect(answers).toMatchObject(
      Array(50).fill({ refusal: { code: 'tenant_suspended' } }),
    );
    expect(findTenant.mock.calls).toEqual([[noisy.slug]]);
    expect((await noisy.api.get('/rooms')).status).toBe(200);
  });

  test.each([
    ["another tenant's address", () => noisy.slug],
    ['made-up slugs', (__, index) => `made-up-${index}`],
  ])('a request overtakes a flood at %s', async (__, slugOf) => {
    const quiet = await server.addTenant();
    let answered = 0;
    // With its token known, this is refused without the database and its timing.
    const ask = async (slug, { api }) => {
      await server.app.inject({
        url: `/t/${slug}/bookings/malformed`,
        headers: { authorization: `Bearer ${api.token}` },
      });
      answered += 1;
    };
    await Promise.all([ask(noisy.slug, noisy), ask(quiet.slug, quiet)]);
    const lookUps = jest.spyOn(server.app.platform.acrossTenants, 'findTenant');
    const flood = Array.from({ length: 200 }, slugOf).map(slug =>
      ask(slug, noisy),
    );
    await ask(quiet.slug, quiet);
    const doneFirst = answered + lookUps.mock.calls.length;
    await Promise.all(flood);
    expect(doneFirst).toBeLessThan(100);
  });
});
