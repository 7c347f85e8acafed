import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pass, renderApp } from '../support/renderApp';
import { button, openDetail, saved, shows } from './door';

let uptime = 0;

const touch = (
  target,
  { after = 5_000, lasts = 120, contacts = 1, slidesOff } = {},
) => {
  const touches = Array(contacts).fill({ pageX: 100, pageY: 100 });
  const eventIn = ms => ({
    nativeEvent: { touches, timestamp: (uptime += ms) },
  });
  fireEvent(target, 'touchStart', eventIn(after));
  fireEvent(target, slidesOff ? 'touchEnd' : 'press', eventIn(lasts));
};

test('End now ignores a brush and a palm, and takes a deliberate tap', async () => {
  const isPalm = jest.fn(() => false);
  await openDetail({ touch: { isPalm } });
  touch(button('End now'), { contacts: 3 });
  isPalm.mockReturnValueOnce(true);
  touch(button('End now'));
  expect(shows('Press a little longer')).toBe(false);
  touch(button('End now'), { lasts: 79 });
  screen.getByText('Press a little longer');
  expect(shows('End this meeting?')).toBe(false);

  touch(button('End now'), { lasts: 80 });
  expect(shows('Press a little longer')).toBe(false);
  expect(shows('End this meeting?')).toBe(true);
});

test('a screen reader gets through, even after a palm slid across', async () => {
  await openDetail({ touch: { isPalm: () => true } });
  touch(button('End now'), { contacts: 2, slidesOff: true });
  fireEvent.press(button('End now'), {
    nativeEvent: {},
    timeStamp: uptime + 2_000,
  });
  expect(shows('End this meeting?')).toBe(true);
});

test.each([
  ['a quick double tap', [150]],
  ['a slow double tap', [450]],
  ['a flurry of taps', [200, 200, 200, 200]],
])('%s extends once', async (_, pauses) => {
  const { tenant } = await openDetail();
  touch(button(/^Extend 15/), { lasts: 40 });
  pauses.forEach(after => touch(button(/^Extend 15/), { lasts: 40, after }));
  await pass(10);
  screen.getByText('11:00 – 12:15');
  expect(saved(tenant)[0].version).toBe(2);
});

test('a sixth tap on the logo does not press Back on the sign-in', async () => {
  await renderApp();
  const logo = screen.getByLabelText('Sidelight');
  touch(logo, { slidesOff: true });
  fireEvent(logo, 'accessibilityAction');
  await pass();
  touch(button('Back'), { after: 150 });
  expect(shows('Book now')).toBe(false);
});
