import { MINUTE } from '@sidelight/rules';
import { button } from '../support/console.js';
import {
  bookHalfHour,
  expectBanner,
  openLinkedDoor,
} from '../support/linkedDoor.js';
import { at, expect, test } from '../support/test.js';

const openAtlas = async (page, tenant, calendar) => {
  const resourceId = calendar.addRoom({ name: 'Atlas' });
  const meeting = { title: 'Review', start: at('11:00'), end: at('12:00') };
  calendar.addEvent(resourceId, meeting);
  await openLinkedDoor(page, tenant, calendar.account(), resourceId);
  return resourceId;
};

test('acceptance check 3: a booking at the door reaches the calendar, and its deletion there frees the door', async ({
  page,
  tenant,
  time,
  stack: { calendar },
}) => {
  const resourceId = await openAtlas(page, tenant, calendar);
  await bookHalfHour(page);
  await expect
    .poll(() => calendar.eventsOf(resourceId)[0])
    .toMatchObject({
      title: 'Ad-hoc meeting',
      start: at('10:20'),
      end: at('10:50'),
    });

  const outlook = await page.context().newPage();
  await outlook.goto(`${calendar.url}/rooms/${resourceId}`);
  await button(outlook, 'Delete').first().click();
  await expect(button(outlook, 'Delete')).toHaveCount(1);
  await time.advance(MINUTE);
  await expectBanner(page, 'Free');
});

test('the door keeps its schedule and says so while the calendar cannot be read', async ({
  page,
  tenant,
  time,
  stack: { calendar },
}) => {
  const resourceId = await openAtlas(page, tenant, calendar);
  const nextMeeting = page.getByText('until 11:00').first();
  await expect(nextMeeting).toBeVisible();

  calendar.conditions.fail({ resourceId, status: 503 });
  await time.advance(6 * MINUTE);
  await expect(page.getByText('May be out of date')).toBeVisible();
  await expect(nextMeeting).toBeVisible();
});
