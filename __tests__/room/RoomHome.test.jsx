import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { DAY, MINUTE, toIso } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';
import { at } from '../support/world';
import { button, review, saved, shows, tap } from './door';

test('the banner follows the clock from Free to Starting soon to Busy', async () => {
  await renderApp({
    now: '10:49',
    bookings: [review, { start: '12:00', end: '12:30' }],
  });
  screen.getByText('Free');
  screen.getByText('for 11 min, until 11:00');
  await tap('Book now');
  screen.getByText('Less than 15 min are free before the meeting at 11:00');

  await pass(MINUTE);
  screen.getByText('Starting soon');
  await pass(10 * MINUTE);
  screen.getByText('Busy');
  expect(shows('until 12:30')).toBe(true);
});

test('one tap books up to the next meeting', async () => {
  const { tenant } = await renderApp({ now: '10:40:30', bookings: [review] });
  await tap('Take it for 20 min');

  screen.getByText('Busy');
  expect(saved(tenant)[1]).toMatchObject({
    title: 'Ad-hoc meeting',
    status: 'checkedIn',
    start: toIso(at('10:40')),
    end: toIso(at('11:00')),
  });
});

test('the next meeting checks in while the one before it runs', async () => {
  const { tenant } = await renderApp({
    now: '10:55',
    bookings: [{ start: '10:00', end: '11:00', status: 'checkedIn' }, review],
  });
  await tap('Check in, Design review');
  expect(saved(tenant)[1].status).toBe('checkedIn');
  expect(shows('Check in')).toBe(false);
  expect(shows('Checked in · 11:00 – 12:00')).toBe(true);
});

test.each([
  [
    'a private title is hidden',
    { isPrivate: true },
    'Private, 11:00 – 12:00 · Design team',
  ],
  [
    'an organiser named in the subject appears once',
    { title: 'Design team ' },
    'Design team, 11:00 – 12:00',
  ],
  [
    'an address is not a name',
    { organiserName: 'aurora@acme.example' },
    'Design review, 11:00 – 12:00',
  ],
  [
    'a title stays text',
    { title: '$t(back) {{x}} <b>' },
    '$t(back) {{x}} <b>, 11:00 – 12:00 · Design team',
  ],
  [
    'a meeting of several days has dates',
    { end: '2027-03-11T09:00+01:00' },
    'Design review, 9 Mar, 11:00 – 11 Mar, 09:00 · Design team',
  ],
])('on the card %s', async (_, fields, words) => {
  await renderApp({ now: '11:30', bookings: [{ ...review, ...fields }] });
  expect(button(`Details: ${words}`)).toBeOnTheScreen();
});

test('an all-day event is busy to local midnight, and a meeting inside it clashes', async () => {
  await renderApp({
    now: '00:30',
    bookings: [
      { start: '00:00', end: '24:00', title: 'Offsite', isAllDay: true },
      review,
    ],
  });
  // In UTC it is still the 8th.
  screen.getByText(/^Tuesday,? 9 March$/);
  screen.getByText('Busy');
  screen.getByText('for the rest of the day');
  expect(button('Offsite · All day · Clash')).toBeOnTheScreen();
  expect(button(/^Design review.*Clash/)).toBeOnTheScreen();
});

test('the offline badge counts the queue and lists it on a tap', async () => {
  const { setNetwork } = await renderApp();
  act(() => setNetwork(false));
  await pass(2 * MINUTE);
  await tap('Take it for 30 min');
  screen.getByText('pending sync');

  await tap('Offline · 1 queued');
  expect(shows('Last sync 10:00 · 1 change is waiting')).toBe(true);
  expect(shows('10:02 – 10:32 · waiting since 10:02')).toBe(true);
});

test('each rejected action gets ten seconds and its own reason', async () => {
  const { tenant, bookings, setNetwork, addBooking } = await renderApp({
    now: '11:30',
    bookings: [review],
  });
  act(() => setNetwork(false));
  await tap(/^Details/);
  await tap('End now');
  await tap('End meeting');
  await tap('Take it for 30 min');
  tenant.saveBooking({ ...bookings[0], end: at('11:40') });
  addBooking({ start: '11:40', end: '12:30' });
  act(() => setNetwork(true));

  await pass(100);
  await pass(9_000);
  screen.getByText('The end of your meeting could not be saved');
  screen.getByText('The meeting was changed in the meantime');
  await pass(2_000);
  screen.getByText('Your booking could not be saved: room was taken');
  await pass(11_000);
  expect(shows(/could not be saved/)).toBe(false);
});

test('a notice about an earlier tap says when that was', async () => {
  const { setNetwork, addBooking } = await renderApp();
  act(() => setNetwork(false));
  await tap('Take it for 30 min');
  addBooking({ start: '10:00', end: '10:30' });
  await pass(2 * MINUTE);
  act(() => setNetwork(true));

  await pass(100);
  screen.getByText('Your booking could not be saved: room was taken');
  expect(shows('Requested: 10:00')).toBe(true);
});

test('past its stored days an offline kiosk never says Free', async () => {
  const { device, setNetwork } = await renderApp();
  act(() => setNetwork(false));
  device.test.clockError = 7 * DAY;
  await pass(1000);

  screen.getByText('Schedule unavailable');
  expect(shows(/^Free|Take it/)).toBe(false);
  expect(button('Book now')).toBeDisabled();
});

test('a calendar that cannot be read keeps its schedule, with a warning', async () => {
  await renderApp({ tenant: { calendarStale: true }, bookings: [review] });
  button(/^Design review/);
  await tap('May be out of date');
  expect(shows('The schedule may be out of date')).toBe(true);
});

test("a kiosk speaks the tenant's language until it is given its own", async () => {
  const { admin, kioskId } = await renderApp({
    tenant: { defaultLanguage: 'de' },
  });
  screen.getByText('Frei');
  screen.getByText('Dienstag, 9. März');

  await act(() => admin.patch(`/kiosks/${kioskId}`, { language: 'fr' }));
  await pass();
  expect([shows('Libre'), shows('mardi 9 mars')]).toEqual([true, true]);
});
