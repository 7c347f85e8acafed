import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';
import { button, review, saved, shows, tap } from './door';

let uptime = 0;

const touch = (
  name,
  { after = 5_000, lasts = 120, contacts = 1, slidesOff } = {},
) => {
  const touches = Array(contacts).fill({ pageX: 100, pageY: 100 });
  const eventIn = ms => ({
    nativeEvent: { touches, timestamp: (uptime += ms) },
  });
  fireEvent(button(name), 'touchStart', eventIn(after));
  fireEvent(button(name), slidesOff ? 'touchEnd' : 'press', eventIn(lasts));
};

const openDetail = async device => {
  const world = await renderApp({ now: '11:30', bookings: [review], device });
  await tap(/^Details/);
  return world;
};

const isHome = () => shows('Book now');

test('End now ignores a brush and a palm, and takes a deliberate tap', async () => {
  const isPalm = jest.fn(() => false);
  await openDetail({ touch: { isPalm } });
  touch('End now', { lasts: 79 });
  touch('End now', { contacts: 3 });
  isPalm.mockReturnValueOnce(true);
  touch('End now');
  expect(shows('End this meeting?')).toBe(false);

  touch('End now', { lasts: 80 });
  expect(shows('End this meeting?')).toBe(true);
});

test('a screen reader gets through, even after a palm slid across', async () => {
  await openDetail({ touch: { isPalm: () => true } });
  touch('End now', { contacts: 2, slidesOff: true });
  fireEvent.press(button('End now'), {
    nativeEvent: {},
    timeStamp: uptime + 2_000,
  });
  expect(shows('End this meeting?')).toBe(true);
});

test('a quick double tap extends once', async () => {
  const { tenant } = await openDetail();
  touch(/^Extend 15/, { lasts: 40 });
  touch(/^Extend 15/, { lasts: 40, after: 150 });
  await pass(10);
  screen.getByText('11:00 – 12:15');
  expect(saved(tenant)[0].version).toBe(2);
});

test('a minute after the last tap the kiosk is home, with nothing open', async () => {
  await openDetail();
  await pass(50_000);
  await tap('End now');
  await pass(59_000);
  screen.getByText('End this meeting?');
  await pass(1_000);
  expect([isHome(), shows('End this meeting?')]).toEqual([true, false]);
});

test('the screen stays awake, and a return to the foreground goes home', async () => {
  const keepAwake = { activate: jest.fn() };
  const { device } = await openDetail({ keepAwake });
  expect(keepAwake.activate).toHaveBeenCalled();
  expect(isHome()).toBe(false);
  await act(async () => device.test.comeToForeground());
  expect(isHome()).toBe(true);
});

test('sign-in survives the trip to the browser and gets three minutes', async () => {
  const { device } = await renderApp();
  fireEvent(screen.getByLabelText('Sidelight'), 'accessibilityAction');
  await pass(3 * MINUTE - 1_000);
  await act(async () => device.test.comeToForeground());
  expect(isHome()).toBe(false);
  await pass(1_000);
  expect(isHome()).toBe(true);
});

test('a tablet unpaired with a screen open goes to Setup and stays there', async () => {
  const { admin, kioskId } = await openDetail();
  await act(() => admin.delete(`/kiosks/${kioskId}`));
  await pass(4_000);
  screen.getByLabelText('Server address');
  await pass(4 * MINUTE);
  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});

test('a tablet reassigned with a screen open shows its new room', async () => {
  const { admin, kioskId, tenant } = await openDetail();
  const { id: roomId } = tenant.addRoom({ name: 'Orchard' });
  await act(() => admin.patch(`/kiosks/${kioskId}`, { roomId }));
  await pass();
  expect([isHome(), shows('Orchard')]).toEqual([true, true]);
});

test('a screen that crashes is reported, and Room Home comes back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Scanner = () => {
    throw new Error('No lens');
  };
  const { tenant } = await renderApp({ device: { camera: { Scanner } } });
  await tap('Scan desk QR');
  screen.getByText('Something went wrong');

  await pass(5_000);
  expect(isHome()).toBe(true);
  await pass(MINUTE);
  expect([...tenant.diagnostics.values()]).toMatchObject([
    { type: 'crash', message: expect.stringContaining('No lens') },
  ]);
  logged.mockRestore();
});
