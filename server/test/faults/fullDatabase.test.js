import { eventually } from '../support/eventually.js';
import { startServer } from '../support/server.js';

let server, tenant;

beforeAll(async () => {
  // A connection limit does not bind a superuser.
  server = await startServer({
    plainOwner: true,
    env: { DATABASE_POOL_SIZE: '12' },
  });
  tenant = await server.addTenant();
});
afterAll(() => server.close());

const connectionOfRead = async () => {
  const [{ pid }] = await tenant.db.read(
    sql => sql`select pg_backend_pid() as pid`,
  );
  return pid;
};

test('reads go on while a lost connection cannot be opened again', async () => {
  const owner = await server.ownerSql.reserve();
  const limitConnections = limit =>
    owner.unsafe(
      `alter database ${server.database.name} connection limit ${limit}`,
    );
  try {
    await limitConnections(1);
    const lost = await connectionOfRead();
    // This returns once the connection's process has gone.
    await owner`select pg_terminate_backend(${lost}, 10000)`;
    // A read sent before the loss is noticed fails with the connection.
    await eventually(connectionOfRead);
    const pids = await Promise.all(
      Array.from({ length: 20 }, connectionOfRead),
    );
    // Of the two that are left, one stays free for other tenants.
    expect(new Set(pids).size).toBe(1);
  } finally {
    await limitConnections(-1);
    owner.release();
  }
  await eventually(async () => {
    const pids = await Promise.all([connectionOfRead(), connectionOfRead()]);
    expect(new Set(pids).size).toBe(2);
  });
});
