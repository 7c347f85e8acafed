import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';
import { openDetail, shows, tap } from './door';

const isHome = () => shows('Book now');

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
