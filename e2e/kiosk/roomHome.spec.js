import { openRoom } from '../support/kiosk.js';
import { at, expect, expectAccessible, test } from '../support/test.js';
import { button, fingerOn, HARBOUR, heading, rightEndOf } from './door.js';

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
  await openRoom(page, tenant, room);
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
    await openRoom(page, tenant, room);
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

  test('a double tap counts once, and only a deliberate tap ends a meeting', async ({
    page,
    tenant,
  }) => {
    await openRoom(page, tenant, await tenant.addRoom(HARBOUR));
    const touch = await fingerOn(page);
    const doubleTap = async (name, opened) => {
      const point = await rightEndOf(button(page, name));
      await touch(point);
      await expect(heading(page, opened)).toBeVisible();
      await touch(point, { after: 150 });
    };

    // The second taps land on the timeline, and beside the dialog.
    await button(page, 'Book now').click();
    await doubleTap(/^Confirm/, 'Busy');
    await button(page, /^Details/).click();
    await doubleTap('End now', 'End this meeting?');

    const end = await rightEndOf(button(page, 'End meeting'));
    await touch(end, { lasts: 200, radius: 70 });
    await touch(end, { lasts: 40 });
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      'Press a little longer',
    );
    await expectAccessible(page);
    await touch(end);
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
  await openRoom(page, tenant, room, { language: 'de', largeText: true });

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
