import { HOUR } from '@sidelight/rules';
import { setSuspended } from '../../src/operator/tenantLifecycle.js';
import { apiClient } from '../support/apiClient.js';
import { listenAs, openSocket } from '../support/liveSocket.js';
import { startServer } from '../support/server.js';
import { spawnServer } from '../support/serverProcess.js';
import { ACCOUNTS } from './accounts.js';

// Every change is made on one process and observed on another.
describe.each(ACCOUNTS)('as %s', (_, account) => {
  let server, other, ours, theirs;

  const addressOf = ({ slug }) => `${other.url}/t/${slug}`;

  const furnish = async () => {
    const tenant = await server.addTenant();
    const room = await tenant.addRoom();
    const kiosk = await tenant.pair(room);
    const key = await tenant.as('apiKey');
    const start = Date.now() + HOUR;
    return {
      ...tenant,
      kioskId: kiosk.id,
      keyId: key.credential.id,
      day: `/rooms/${room.id}/bookings?days=2`,
      kiosk: apiClient(addressOf(tenant), kiosk.deviceToken),
      key: apiClient(addressOf(tenant), key.token),
      book: fields => tenant.book(room, start, start + HOUR, fields),
    };
  };

  const answerTo = async client => {
    const { status, body } = await client.get(ours.day);
    return body.code ?? status;
  };

  beforeAll(async () => {
    server = await startServer(account);
    other = await spawnServer(server.database);
  });
  beforeEach(async () => {
    [ours, theirs] = await Promise.all([furnish(), furnish()]);
  });
  afterAll(async () => {
    await other.stop();
    await server.close();
  });

  test('sockets hear only their own tenant, and kiosks nothing private', async () => {
    const sockets = await Promise.all(
      [ours.kiosk, ours.key, theirs.kiosk, theirs.key].map(listenAs),
    );
    const hidden = { title: 'Merger', joinUrl: 'https://meet.example/merger' };
    const first = await ours.book({ ...hidden, isPrivate: true });
    const second = await theirs.book();
    // Events arrive in commit order, so one more each closes the record.
    await ours.api.ok.delete(`/bookings/${first.id}`);
    await theirs.api.ok.delete(`/bookings/${second.id}`);
    await Promise.all(sockets.map(live => live.next('booking.updated')));

    expect(
      sockets.map(({ messages }) =>
        messages
          .filter(({ type }) => type === 'booking.created')
          .map(({ data }) => data),
      ),
    ).toEqual([
      [{ ...first, title: null, joinUrl: null }],
      [first],
      [second],
      [second],
    ]);
    expect(JSON.stringify(sockets[0].messages)).not.toMatch(/merger/i);
  });

  test("a token opens no socket at another tenant's address", async () => {
    const live = await openSocket(addressOf(theirs), ours.kiosk.token);
    expect(await live.closed).toEqual({ code: 4401, reason: 'unauthorized' });
    expect(live.messages).toEqual([]);
  });

  test.each([
    ['kiosk', 'device_revoked', () => `/kiosks/${ours.kioskId}`],
    ['key', 'unauthorized', () => `/api-keys/${ours.keyId}`],
  ])('a revoked %s is refused at once', async (holder, reason, path) => {
    const client = ours[holder];
    const live = await listenAs(client);
    expect(await answerTo(client)).toBe(200);

    await (await ours.as('consoleAdmin')).ok.delete(path());
    const again = await openSocket(client.baseUrl, client.token);
    expect(await again.closed).toEqual({ code: 4401, reason });
    expect(await answerTo(client)).toBe(reason);
    expect(await live.closed).toEqual({ code: 4401, reason });
  });

  test('suspension stops one tenant, whose kiosks work again on resume', async () => {
    const [live, bystander] = await Promise.all(
      [ours.kiosk, theirs.kiosk].map(listenAs),
    );
    await setSuspended(server.ownerSql, ours, true);
    expect(await answerTo(ours.kiosk)).toBe('tenant_suspended');
    expect(await answerTo(ours.key)).toBe('tenant_suspended');
    expect((await live.closed).reason).toBe('tenant_suspended');
    const { id } = await theirs.book();
    expect((await bystander.next('booking.created')).data.id).toBe(id);

    await setSuspended(server.ownerSql, ours, false);
    expect(await answerTo(ours.kiosk)).toBe(200);
    const back = await listenAs(ours.kiosk);
    const booking = await ours.book();
    expect((await back.next('booking.created')).data).toEqual(booking);
  });
});
