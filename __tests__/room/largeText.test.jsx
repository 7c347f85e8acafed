import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pass, renderApp } from '../support/renderApp';
import { review, shows, tap } from './door';

const enlarge = async ({ admin, kioskId }) => {
  await act(() => admin.patch(`/kiosks/${kioskId}`, { largeText: true }));
  await pass();
};

// Of two texts with the same words, the first counts.
const fontSizes = () =>
  new Map(
    screen
      .getAllByText(/./)
      .reverse()
      .map(({ props }) => [
        String(props.children).replace('\n', ' · '),
        StyleSheet.flatten(props.style).fontSize,
      ])
      .filter(([words]) => /\w/.test(words)),
  );

test.each([
  ['Room Home', '11:05', null, ['Busy']],
  ['Meeting Detail', '11:05', /^Details/, []],
  ['Book Now', '10:05', 'Book now', []],
  ['Find Room', '10:05', 'Find room', []],
])('the text of %s grows by half', async (_, now, opener, fitted) => {
  const world = await renderApp({
    now,
    room: { checkInRequired: true },
    bookings: [review],
  });
  if (opener) {
    await tap(opener);
  }
  const usual = fontSizes();
  await enlarge(world);

  const growth = [...fontSizes()]
    .filter(([words]) => usual.has(words) && !fitted.includes(words))
    .map(([words, size]) => [words, size / usual.get(words)]);
  expect(growth.length).toBeGreaterThan(4);
  expect(growth.filter(([, factor]) => factor !== 1.5)).toEqual([]);
});

test('the timeline becomes a list of what is left of the day', async () => {
  const world = await renderApp({
    bookings: [{ start: '08:00', end: '09:00', title: 'Stand-up' }, review],
  });
  screen.getByLabelText('Today’s timeline');
  screen.getByText('Stand-up');

  await enlarge(world);
  expect(screen.queryByLabelText('Today’s timeline')).toBeNull();
  expect([shows('Stand-up'), shows('Design review')]).toEqual([false, true]);
});
