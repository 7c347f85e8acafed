import { at, expect, expectAccessible, test } from '../support/test.js';
import { openRoom } from '../support/kiosk.js';
import { button, HARBOUR, heading } from './door.js';

const bookingsOf = async (tenant, room) =>
  (await tenant.api.ok.get(`/rooms/${room.id}/bookings?date=2027-03-10`)).items;

test('acceptance check 3: with 40 minutes free only 15 and 30 are offered, and booking 30 turns the banner Busy', async ({
  page,
  stack,
  tenant,
}) => {
  stack.clock.freeze(at('10:20'));
  const room = await tenant.addRoom(HARBOUR);
  await tenant.book(room, at('11:00'), at('12:00'));
  await openRoom(page, tenant, room);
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

test('acceptance check 4: a meeting with no check-in is released after ten minutes and the banner shows Free', async ({
  page,
  tenant,
  time,
}) => {
  const room = await tenant.addRoom({ ...HARBOUR, checkInRequired: true });
  await tenant.book(room, at('11:00'), at('12:00'));
  await time.advanceTo('10:54');
  await openRoom(page, tenant, room);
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

test('acceptance check 5: extending into the next meeting is refused with a conflict notice', async ({
  page,
  tenant,
}) => {
  const room = await tenant.addRoom(HARBOUR);
  await tenant.book(room, at('10:00'), at('11:00'));
  await tenant.book(room, at('11:00'), at('12:00'), { title: 'Supplier call' });
  await openRoom(page, tenant, room);
  await button(page, /^Details/).click();
  await button(page, /^Extend 15 min/).click({ force: true });

  await expect(page.getByRole('alert')).toContainText(
    'conflicts with the meeting at 11:00',
  );
  await expect(page.getByText('10:00 – 11:00', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await bookingsOf(tenant, room))[0].end).toBe(at('11:00'));
});

test('acceptance check 8: Find Room lists the same floor first, each free for 30 minutes or more', async ({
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
  await openRoom(page, tenant, room);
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
