import { confirmHalfHour } from '../support/confirmHalfHour.js';
import { holdToTalk, test } from '../support/media.js';
import { expect, expectAccessible } from '../support/test.js';

test('acceptance check 11: "book for 30 minutes" shows its transcript and intent, and Yes books', async ({
  page,
  stack,
  openDoor,
}) => {
  const bookings = await openDoor(['microphone']);
  stack.speech.setPhrase('Book for 30 minutes.');

  await holdToTalk(page, () => expectAccessible(page));
  await confirmHalfHour(page, 'Book for 30 minutes.', bookings);

  stack.speech.setPhrase('We are done.');
  await holdToTalk(page, () => expectAccessible(page));
  await expect(
    page.getByRole('heading', { name: 'End this meeting now' }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Yes' }).click();
  await expect.poll(bookings).toMatchObject([{ status: 'ended' }]);
});
