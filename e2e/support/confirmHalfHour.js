import { MINUTE, toMs } from '@sidelight/rules';
import { expect } from './test.js';

/** The rest of acceptance check 11, once the kiosk has heard `transcript`. */
export const confirmHalfHour = async (page, transcript, bookings) => {
  await page
    .getByRole('dialog', { name: 'Book this room for 30 minutes' })
    .filter({ hasText: `“${transcript}”` })
    .getByRole('button', { name: 'Yes' })
    .click();

  await expect
    .poll(bookings)
    .toMatchObject([{ source: 'voice', status: 'checkedIn' }]);
  const [{ start, end }] = await bookings();
  expect(toMs(end) - toMs(start)).toBe(30 * MINUTE);
};
