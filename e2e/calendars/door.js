import { button } from '../console/support.js';
import { openPairedKiosk } from '../support/kiosk.js';
import { expect } from '../support/test.js';

/** Links a new room to a calendar, and opens its kiosk in `page`. */
export const openLinkedDoor = async (page, tenant, account, resourceId) => {
  const { serverUrl, api } = tenant;
  const connection = await api.ok.post('/calendar-connections', account);
  const { id: roomId } = await tenant.addRoom({
    name: 'Atlas',
    calendarConnectionId: connection.id,
    calendarResourceId: resourceId,
  });
  await openPairedKiosk(page, { serverUrl, apiKey: api.token, roomId });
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
