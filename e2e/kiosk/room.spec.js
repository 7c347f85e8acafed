import { openPairedKiosk } from '../support/kiosk.js';
import { at, expect, expectAccessible, test } from '../support/test.js';

const HARBOUR = { name: 'Harbour', floor: 3, zone: 'east wing' };

const open = (page, { serverUrl, api }, room, settings) =>
  openPairedKiosk(page, {
    serverUrl,
    apiKey: api.token,
    roomId: room.id,
    settings,
  });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

const bookingsOf = async (tenant, room) =>
  (await tenant.api.ok.get(`/rooms/${room.id}/bookings?date=2027-03-10`)).items;

test('check 3: with 40 minutes free only 15 and 30 are offered, and booking 30 turns the banner Busy', async ({
  page,
  stack,
  tenant,
}) => {
  stack.clock.freeze(at('10:20'));
  const room = await tenant.addRoom(HARBOUR);
  await tenant.book(room, at('11:00'), at('12:00'));
  await open(page, tenant, room);
  await expect(page.getByText('for 40 min, until 11:00')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Book now').click();
  await expect(page.getByRole('radio', { disabled: false })).toHaveText([
    /^15/,
    /^30/,
  ]);
  await expect(page.getByRole('radio', { disabled: true })).toHaveText([
    /^45/,
    /^60/,
  ]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^30 min/ }).click();
  await button(page, /^Confirm/).click();

  await expect(heading(page, 'Busy')).toBeVisible();
  await expect(button(page, /^Ad-hoc meeting/)).toBeInViewport();
  await expect
    .poll(async () => (await bookingsOf(tenant, room))[0])
    .toMatchObject({
      title: 'Ad-hoc meeting',
      status: 'checkedIn',
      start: at('10:20'),
      end: at('10:50'),
    });
});

test('check 4: a meeting with no check-in is released after ten minutes and the banner shows Free', async ({
  page,
  tenant,
  time,
}) => {
  const room = await tenant.addRoom({ ...HARBOUR, checkInRequired: true });
  await tenant.book(room, at('11:00'), at('12:00'));
  await time.advanceTo('10:54');
  await open(page, tenant, room);
  await expect(heading(page, 'Starting soon')).toBeVisible();
  await expect(
    page.getByText('check in by 11:10 to keep the room'),
  ).toBeVisible();
  await expectAccessible(page);

  await time.advanceTo('11:09');
  await expect(heading(page, 'Busy')).toBeVisible();
  expect(await bookingsOf(tenant, room)).toMatchObject([
    { status: 'scheduled' },
  ]);

  await time.advanceTo('11:10');
  await expect(heading(page, 'Free')).toBeVisible();
  await expect
    .poll(() => bookingsOf(tenant, room))
    .toMatchObject([{ status: 'released' }]);
});

test('check 5: extending into the next meeting is refused with a conflict notice', async ({
  page,
  tenant,
}) => {
  const room = await tenant.addRoom(HARBOUR);
  await tenant.book(room, at('10:00'), at('11:00'));
  await tenant.book(room, at('11:00'), at('12:00'), { title: 'Supplier call' });
  await open(page, tenant, room);
  await button(page, /^Details/).click();
  await button(page, /^Extend 15 min/).click({ force: true });

  await expect(page.getByRole('alert')).toContainText(
    'conflicts with the meeting at 11:00',
  );
  await expect(page.getByText('10:00 – 11:00', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await bookingsOf(tenant, room))[0].end).toBe(at('11:00'));
});

test('check 8: Find Room lists the same floor first, each free for 30 minutes or more', async ({
  page,
  tenant,
}) => {
  const room = await tenant.addRoom(HARBOUR);
  await tenant.addRoom({ name: 'Atrium', floor: 1 });
  await tenant.addRoom({ name: 'Library', floor: 4 });
  await tenant.addRoom({ name: 'Quay', zone: 'east wing' });
  const orchard = await tenant.addRoom({ name: 'Orchard', zone: 'west wing' });
  await tenant.book(room, at('10:00'), at('11:00'));
  await tenant.book(orchard, at('13:30'), at('14:00'));
  await tenant.book(
    await tenant.addRoom({ name: 'Taken' }),
    at('10:00'),
    at('11:00'),
  );
  await tenant.book(
    await tenant.addRoom({ name: 'Soon taken' }),
    at('10:45'),
    at('11:00'),
  );
  await open(page, tenant, room);
  await expect(button(page, 'Quay is free · Floor 3, east wing')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Find room').click();
  await expect(button(page, /^Book /)).toHaveText([
    /Quay/,
    /Orchard.*Free until 13:30/,
    /Library/,
    /Atrium/,
  ]);
  await expectAccessible(page);

  await button(page, /^Book Orchard/).click();
  await expect(heading(page, /^Orchard is yours/)).toBeVisible();
  await expect(
    page.getByText('Floor 3, west wing', { exact: true }),
  ).toBeVisible();
  expect((await bookingsOf(tenant, orchard))[0]).toMatchObject({
    status: 'checkedIn',
    source: 'kiosk',
  });
});

test('a tap on the timeline opens the nearest meeting, and an idle minute closes it', async ({
  page,
  tenant,
  time,
}) => {
  const room = await tenant.addRoom(HARBOUR);
  await tenant.book(room, at('11:00'), at('12:00'));
  await tenant.book(room, at('14:30'), at('15:30'), {
    title: 'Supplier call',
    joinUrl: 'https://meet.example/call',
  });
  await open(page, tenant, room);
  await expect(heading(page, 'Free')).toBeVisible();
  await page.getByText('14:00', { exact: true }).click({ force: true });
  await expect(heading(page, 'Supplier call')).toBeVisible();
  await button(page, 'Join').click();
  await expect(
    page.getByRole('img', { name: 'QR code of the join link' }),
  ).toBeVisible();
  await expectAccessible(page);

  await time.advance(60_000);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, /^Design review/)).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the timeline stays where it was dragged, and comes back to now when idle', async ({
    page,
    tenant,
    time,
  }) => {
    const room = await tenant.addRoom(HARBOUR);
    await tenant.book(room, at('11:00'), at('12:00'));
    await time.advanceTo('10:59:30');
    await open(page, tenant, room);
    const timeline = page.getByLabel('Today’s timeline');
    const meeting = button(page, /^Design review/);
    await expect(meeting).toBeInViewport();

    const touches = [{ identifier: 0 }];
    await timeline.dispatchEvent('touchmove', {
      touches,
      changedTouches: touches,
    });
    await timeline.getByText('24:00').scrollIntoViewIfNeeded();
    await time.advance(30_000);
    await expect(heading(page, 'Busy')).toBeVisible();
    await expect(meeting).not.toBeInViewport();
    await time.advance(30_000);
    await expect(meeting).toBeInViewport();
  });

  test('a brush or a palm does not end a meeting, and a deliberate tap does', async ({
    page,
    context,
    tenant,
  }) => {
    const room = await tenant.addRoom(HARBOUR);
    await tenant.book(room, at('10:00'), at('11:00'));
    await open(page, tenant, room);
    await button(page, /^Details/).click();
    await button(page, 'End now').press('Enter');

    const { x, y } = await button(page, 'End meeting').boundingBox();
    const input = await context.newCDPSession(page);
    // Each event carries its own time, so a slow machine cannot stretch a brush.
    let timestamp = Date.now() / 1000;
    const touch = async (ms, radius) => {
      const touchPoints = [
        { x: x + 100, y: y + 30, radiusX: radius, radiusY: radius },
      ];
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
        timestamp: ++timestamp,
      });
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timestamp + ms / 1000,
      });
    };

    await touch(40, 8);
    await touch(200, 70);
    await expectAccessible(page);
    await expect(heading(page, 'End this meeting?')).toBeVisible();
    await touch(120, 8);
    await expect(heading(page, 'Free')).toBeVisible();
  });
});

test('the fullest Room Home fits the smallest tablet in German and large text', async ({
  page,
  tenant,
}) => {
  const room = await tenant.addRoom({
    ...HARBOUR,
    checkInRequired: true,
    autoReleaseMinutes: 5,
  });
  const long = {
    title: 'Quartalsplanung '.repeat(8).slice(0, 120),
    joinUrl: 'https://meet.example/q',
  };
  await tenant.book(room, at('10:15'), at('10:30'), long);
  await tenant.book(room, at('10:30'), at('10:45'), long);
  await page.setViewportSize({ width: 960, height: 600 });
  await open(page, tenant, room, { language: 'de', largeText: true });

  const fromTop = [
    page.getByText('8 Plätze'),
    heading(page, 'Belegt'),
    page.getByText('ohne Check-in'),
    button(page, /^Details/),
    button(page, /^Einchecken, /),
    button(page, 'Raum finden'),
  ];
  await expect(async () => {
    const boxes = await Promise.all(fromTop.map(part => part.boundingBox()));
    const edges = [
      ...boxes.flatMap(({ y, height }) => [y + 1, y + height - 1]),
      600,
    ];
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  }).toPass({ timeout: 20_000 });
  await expectAccessible(page);
});
