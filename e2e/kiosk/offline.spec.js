import { HOUR, MINUTE } from '@sidelight/rules';
import {
  cutNetwork,
  openPairedKiosk,
  restartKiosk,
  restoreNetwork,
} from '../support/kiosk.js';
import { at, expect, test as base } from '../support/test.js';

const button = (page, name) => page.getByRole('button', { name });
const banner = (page, name) => page.getByRole('heading', { name, exact: true });
const badge = page => button(page, /^Offline/);
const pendingMark = page => page.getByText('pending sync').first();
const notice = page => page.getByRole('alert').filter({ hasText: 'could not' });

const bookFor15 = async page => {
  await button(page, 'Book now').click();
  await page.getByRole('radio', { name: /^15 min/ }).click();
  await button(page, /^Confirm/).click();
  await expect(banner(page, 'Busy')).toBeVisible();
};

const extendBy15 = async page => {
  await button(page, /^Details/).click();
  await button(page, /^Extend 15 min/).click();
};

const test = base.extend({
  /** A room that requires check-in, with ways to open and to check on it. */
  room: async ({ tenant }, provide) => {
    const room = await tenant.addRoom({ checkInRequired: true });
    const { serverUrl, api } = tenant;
    const day = `/rooms/${room.id}/bookings?date=2027-03-10`;
    await provide({
      ...room,
      saved: async () => (await api.ok.get(day)).items,
      async open(page, status = 'Free') {
        const pairing = { serverUrl, apiKey: api.token, roomId: room.id };
        const kiosk = await openPairedKiosk(page, pairing);
        await expect(banner(page, status)).toBeVisible();
        return kiosk;
      },
    });
  },
});

test('acceptance check 6: a booking made offline is pending, and is saved when the network returns', async ({
  page,
  room,
}) => {
  await room.open(page);
  await cutNetwork(page);
  await bookFor15(page);
  await expect(pendingMark(page)).toBeVisible();
  await expect(badge(page)).toContainText('1 queued');
  expect(await room.saved()).toEqual([]);

  await restoreNetwork(page);
  await expect(pendingMark(page)).toBeHidden();
  await expect(page.getByText('queued')).toBeHidden();
  expect(await room.saved()).toMatchObject([
    { start: at('10:20'), end: at('10:35'), status: 'checkedIn' },
  ]);
});

test('acceptance check 7: an offline booking whose slot was taken is removed, with a notice', async ({
  page,
  room,
  tenant,
}) => {
  const kiosk = await room.open(page);
  await cutNetwork(page);
  await bookFor15(page);
  const rival = await tenant.book(room, at('10:20'), at('11:00'));

  await restoreNetwork(page);
  await expect(notice(page)).toContainText(
    'Your booking could not be saved: room was taken',
  );
  await expect(page.getByText('Design review').first()).toBeVisible();
  await expect(page.getByText('Ad-hoc meeting')).toHaveCount(0);
  expect(await room.saved()).toEqual([rival]);
  await expect
    .poll(() => tenant.api.ok.get(`/kiosks/${kiosk.id}/diagnostics`))
    .toMatchObject({ items: [{ type: 'action_rejected' }] });
});

test('book, extend and end offline, restart still offline, reconnect: the server has the same result', async ({
  page,
  room,
  time,
}) => {
  await room.open(page);
  await cutNetwork(page);
  await bookFor15(page);
  await extendBy15(page);
  await time.advanceTo('10:40');
  await restartKiosk(page);
  await button(page, /^Details/).click();
  await button(page, 'End now').click();
  await button(page, 'End meeting').click();
  await restartKiosk(page);
  await expect(banner(page, 'Free')).toBeVisible();
  await expect(badge(page)).toContainText('3 queued');

  await time.advanceTo('11:00');
  await restoreNetwork(page);
  await expect.poll(room.saved).toMatchObject([
    {
      status: 'ended',
      start: at('10:20'),
      end: expect.stringContaining(at('10:40').slice(0, 16)),
      version: 3,
    },
  ]);
});

test('a reply lost after commit has one effect', async ({ page, room }) => {
  await room.open(page);
  const keys = [];
  await page.route(/\/bookings(\/.*\/extend)?$/, async route => {
    const key = route.request().headers()['idempotency-key'];
    const response = await route.fetch();
    await (keys.includes(key) ? route.fulfill({ response }) : route.abort());
    keys.push(key);
  });
  await bookFor15(page);
  await extendBy15(page);

  await expect.poll(() => keys.length).toBe(4);
  await expect(page.getByText('pending sync')).toHaveCount(0);
  await expect(notice(page)).toHaveCount(0);
  expect(await room.saved()).toMatchObject([{ end: at('10:50'), version: 2 }]);
});

test("an hour's outage of the server loses nothing", async ({
  page,
  room,
  tenant,
  time,
}) => {
  await room.open(page);
  await page.route(`${tenant.serverUrl}/**`, route => route.abort());
  await bookFor15(page);
  await expect(badge(page)).toContainText('1 queued');
  for (let passed = 0; passed < HOUR; passed += 5 * MINUTE) {
    await Promise.all([
      page.waitForEvent('requestfailed'),
      time.advance(5 * MINUTE),
    ]);
  }
  await expect(badge(page)).toContainText('1 queued');

  await page.unrouteAll();
  await time.advance(MINUTE);
  await expect
    .poll(room.saved)
    .toMatchObject([{ start: at('10:20'), end: at('10:35') }]);
  await expect(badge(page)).toBeHidden();
});

test('a check-in tapped offline at 10:08 and replayed at 10:20 keeps the meeting', async ({
  page,
  room,
  stack,
  tenant,
  time,
}) => {
  stack.clock.set(at('09:58'));
  for (const checkInRequired of [false, true]) {
    await tenant.api.ok.patch(`/rooms/${room.id}`, { checkInRequired });
  }
  await tenant.book(room, at('10:00'), at('11:00'));
  await room.open(page, 'Starting soon');
  await cutNetwork(page);
  await time.advanceTo('10:08:10');
  await button(page, 'Check in').click();
  await time.advanceTo('10:20');
  expect(await room.saved()).toMatchObject([{ status: 'released' }]);
  await expect(banner(page, 'Busy')).toBeVisible();

  await restoreNetwork(page);
  await expect.poll(room.saved).toMatchObject([
    {
      status: 'checkedIn',
      checkedInAt: expect.stringContaining(at('10:08').slice(0, 16)),
    },
  ]);
  await expect(pendingMark(page)).toBeHidden();
  await expect(banner(page, 'Busy')).toBeVisible();
});

test("a captive portal's page changes nothing", async ({
  page,
  room,
  tenant,
}) => {
  await tenant.book(room, at('12:00'), at('13:00'));
  await room.open(page);
  let status = 200;
  await page.route(`${tenant.serverUrl}/**`, route =>
    route.fulfill({ status, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await bookFor15(page);

  for (status of [200, 401, 409]) {
    await restartKiosk(page);
    await expect(badge(page)).toContainText('1 queued');
    await expect(pendingMark(page)).toBeVisible();
    await expect(page.getByText('Design review').first()).toBeVisible();
    await expect(notice(page)).toHaveCount(0);
  }
  await page.unrouteAll();
  await expect.poll(room.saved).toHaveLength(2);
});

test.describe('a tablet in another zone', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('whose clock is 20 minutes off books the right slot, even after an offline restart', async ({
    page,
    room,
    stack,
  }) => {
    stack.clock.set(at('10:20:05'));
    await page.clock.install({ time: at('10:40:05') });
    await room.open(page);
    await cutNetwork(page);
    await restartKiosk(page);
    await expect(page.getByText('10:20').first()).toBeVisible();
    await button(page, 'Take it for 30 min').click();

    await restoreNetwork(page);
    await expect
      .poll(room.saved)
      .toMatchObject([{ start: at('10:20'), end: at('10:50') }]);
  });
});

test('a second kiosk shows a change without polling', async ({
  page,
  context,
  room,
  tenant,
}) => {
  const second = await context.newPage();
  const isListening = second
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await room.open(second);
  await isListening;
  // From here no request of its own is answered.
  await second.route(`${tenant.serverUrl}/**`, () => {});

  await room.open(page);
  await button(page, 'Take it for 30 min').click();
  await expect(banner(second, 'Busy')).toBeVisible();
});

test("a suspended tenant's kiosk keeps its pairing and queue, and works again on resume", async ({
  page,
  room,
  stack,
  tenant,
}) => {
  const suspend = since =>
    stack.ownerSql`update tenants set suspended_at = ${since} where id = ${tenant.id}`;
  await room.open(page);
  await suspend(new Date());
  await bookFor15(page);
  await restartKiosk(page);
  await expect(page.getByText('1 queued')).toBeVisible();
  await expect(banner(page, 'Busy')).toBeVisible();

  await suspend(null);
  await expect(pendingMark(page)).toBeHidden();
  expect(await room.saved()).toHaveLength(1);
});

test('damaged and full storage each give a message and a working kiosk', async ({
  page,
  room,
  time,
}) => {
  await room.open(page);
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => !key.endsWith('secret'))
      .forEach(key => localStorage.setItem(key, '{"version":1,"pai')),
  );
  await restartKiosk(page);
  await expect(page.getByRole('alert')).toContainText('damaged');
  await expect(banner(page, 'Free')).toBeVisible();

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No space left', 'QuotaExceededError');
    };
  });
  await button(page, 'Take it for 30 min').click();
  await expect.poll(room.saved).toHaveLength(1);
  await time.advance(10_000);
  await expect(page.getByRole('alert')).toContainText('full');
});
