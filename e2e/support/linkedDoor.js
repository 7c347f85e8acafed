import { button } from './console.js';
import { openRoom } from './kiosk.js';
import { expect } from './test.js';

/** Links a new room to a calendar, and opens its kiosk in `page`. */
export const openLinkedDoor = async (page, tenant, account, resourceId) => {
  const connection = await tenant.api.ok.post('/calendar-connections', account);
  const room = await tenant.addRoom({
    name: 'Atlas',
    calendarConnectionId: connection.id,
    calendarResourceId: resourceId,
  });
  await openRoom(page, tenant, room);
};

export const expectBanner = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Acceptance check 3 at the door, whose calendar has a meeting at 11:00. */
export const bookHalfHour = async page => {
  await expect(page.getByText('for 40 min, until 11:00')).toBeVisible();
  await button(page, 'Book now').click();
  const chips = page.getByRole('radio', { disabled: false });
  await expect(chips).toHaveText([/^15/, /^30/]);
  await chips.last().click();
  await button(page, /^Confirm/).click();
  await expectBanner(page, 'Busy');
};
