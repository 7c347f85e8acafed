import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toIso } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';
import { at } from '../support/world';
import { button, review, saved, shows, tap } from './door';

test.each([
  ['  Budget  ', 'Budget'],
  ['  ', 'Ad-hoc meeting'],
])('Book Now saves the title "%s" as "%s"', async (typed, title) => {
  const { tenant } = await renderApp();
  await tap('Book now');
  await tap(/^45 min/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Title'), typed);
  await tap('Confirm 10:00 – 10:45');

  screen.getByText('Busy');
  expect(saved(tenant)).toMatchObject([{ title, end: toIso(at('10:45')) }]);
});

test('Book Now follows a gap that shrinks and then closes', async () => {
  const { addBooking } = await renderApp({
    now: '10:30:50',
    bookings: [review],
  });
  await tap('Book now');
  button('Confirm 10:30 – 11:00');
  await pass(10_000);
  button('Confirm 10:31 – 10:46');

  await act(async () => addBooking({ start: '10:30', end: '10:50' }));
  screen.getByText('The room is busy until 10:50');
  expect(shows(/^Confirm/)).toBe(false);
});

test('a room booked and ended at once is free and can be booked again', async () => {
  const { tenant } = await renderApp({ now: '10:20:40' });
  await tap('Take it for 30 min');
  await tap(/^Details/);
  await tap('End now');
  await tap('Keep it');
  expect(saved(tenant)[0].status).toBe('checkedIn');

  await tap('End now');
  await tap('End meeting');
  screen.getByText('Free');
  await tap('Take it for 30 min');
  expect(saved(tenant)).toMatchObject([
    { status: 'ended' },
    { status: 'checkedIn', start: toIso(at('10:20')) },
  ]);
});

test('Extend moves the end, but not past 23:59', async () => {
  const { tenant } = await renderApp({
    now: '23:10',
    bookings: [{ start: '23:00', end: '23:30' }],
  });
  await tap(/^Details/);
  await tap('Extend 30 min, not past 23:59');
  screen.getByText('A meeting can’t be extended past 23:59');
  await tap('Extend 15 min, until 23:45');

  screen.getByText('35 min left');
  expect(saved(tenant)).toMatchObject([
    { status: 'checkedIn', end: toIso(at('23:45')) },
  ]);
});

test('a later meeting can be looked at and joined, and follows changes', async () => {
  const { tenant, bookings } = await renderApp({
    bookings: [{ ...review, joinUrl: 'https://meet.example/review' }],
  });
  await tap(/^Design review/);
  screen.getByText('Check-in opens at 10:50');
  expect(shows(/^(Check in|Extend|End now)/)).toBe(false);
  await tap('Join');
  screen.getByRole('img', { name: 'QR code of the join link' });
  await tap('Done');

  await act(async () =>
    tenant.saveBooking({ ...bookings[0], start: at('11:30') }),
  );
  screen.getByText('Starts in 1 h 30 min');
  await act(async () =>
    tenant.saveBooking({ ...bookings[0], status: 'cancelled' }),
  );
  expect(shows('This meeting is no longer here')).toBe(true);
});

test('a link too long for a QR code does not take the screen down', async () => {
  await renderApp({
    now: '11:30',
    bookings: [
      { ...review, joinUrl: `https://meet.example/${'ü'.repeat(1900)}` },
    ],
  });
  await tap('Join');
  expect(shows('meet.example')).toBe(true);
});
