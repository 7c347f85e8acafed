import { startServer } from '../support/server.js';

// Nothing is ever sent: these tenants have no rooms or kiosks.
const fields = {
  url: 'https://hooks.example/T0/key',
  events: ['kiosk.offline'],
};
let server;

beforeAll(async () => {
  server = await startServer({ env: { OUTBOUND_ALLOW: '' } });
});
afterAll(() => server.close());

test('the secret is shown once, stored sealed, and kept out of the audit log', async () => {
  const tenant = await server.addTenant();
  const { status, body } = await tenant.api.post('/webhooks', fields);
  const { secret, ...webhook } = body;
  expect(status).toBe(201);
  expect(webhook).toMatchObject({ ...fields, active: true });
  expect((await tenant.api.ok.get('/webhooks')).items).toEqual([webhook]);
  const stored = await server.ownerSql`select * from webhooks`;
  expect(JSON.stringify(stored)).not.toContain(secret);

  await tenant.api.ok.patch(`/webhooks/${webhook.id}`, { active: false });
  await tenant.api.ok.delete(`/webhooks/${webhook.id}`);
  const admin = await tenant.as('consoleAdmin');
  const { items } = await admin.ok.get('/audit-events');
  expect(items.map(({ action }) => action)).toEqual([
    'webhook.deleted',
    'webhook.changed',
    'webhook.created',
  ]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`T0/key|${secret}`));
});

test.each([
  [{ url: 'http://hooks.example/' }, 'https'],
  [{ url: 'https://127.0.0.1/' }, 'private network'],
  [{ url: 'https://user:pass@hooks.example/' }, 'password'],
  [{ url: 'https://[' }, 'full URL'],
  [{ events: [] }, 'events'],
  [{ events: ['room.saved'] }, 'must be one of booking.created'],
])('%j is refused', async (change, words) => {
  const { api } = await server.addTenant();
  const { id } = await api.ok.post('/webhooks', fields);
  for (const { body } of [
    await api.post('/webhooks', { ...fields, ...change }),
    await api.patch(`/webhooks/${id}`, change),
  ]) {
    expect(body.code).toBe('invalid');
    expect(body.detail).toContain(words);
  }
});

test('a tenant gets 20 webhooks, however many requests race', async () => {
  const { api } = await server.addTenant();
  const answers = await Promise.all(
    Array.from({ length: 25 }, () => api.post('/webhooks', fields)),
  );
  const refused = answers.filter(({ status }) => status !== 201);
  expect(refused.map(({ body }) => body.code)).toEqual(
    Array(5).fill('limit_reached'),
  );
});
