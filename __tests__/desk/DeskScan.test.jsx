import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MINUTE, toIso } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';

const OTHER_ID = '0d9c5e0c-6f0b-4b54-9a43-0c4f6a1d2b01';

const Scanner = props => <View testID="camera" {...props} />;
const camera = () => screen.queryByTestId('camera');

const press = async name => {
  fireEvent.press(screen.getByLabelText(name));
  await pass();
};

const openScanner = async permissions => {
  const world = await renderApp({
    device: { camera: { Scanner }, ...(permissions && { permissions }) },
  });
  await press('Scan desk QR');
  return world;
};

const codeOf = (booking, edits) =>
  JSON.stringify({
    tenantId: booking.tenantId,
    deskBookingId: booking.id,
    nonce: 'signed',
    expiry: toIso(Date.now() + MINUTE),
    ...edits,
  });

const bookDesk = ({ tenant }, fields) =>
  tenant.addDeskBooking({ date: '2027-03-09', ...fields });

const show = async (...frames) => {
  const { onCode } = camera().props;
  act(() => frames.forEach(text => onCode(text)));
  await pass();
};

test('the first code seen gives the one result, and Home returns after 8 seconds', async () => {
  const world = await openScanner();
  const [first, second] = [bookDesk(world), bookDesk(world)];
  await show(codeOf(first), codeOf(first), codeOf(second));

  expect([first.status, second.status]).toEqual(['confirmed', 'booked']);
  expect(screen.getByText('Desk 12 · Floor 3')).toBeVisible();
  expect(camera()).toBeNull();

  await pass(7900);
  expect(screen.getByText('Desk confirmed')).toBeVisible();
  await pass(100);
  expect(screen.queryByText('Desk confirmed')).toBeNull();
  expect(screen.getByLabelText('Scan desk QR')).toBeVisible();
});

test('every refusal says its reason', async () => {
  const world = await openScanner();
  const code = (fields, edits) => codeOf(bookDesk(world, fields), edits);
  const refusals = {
    'This is not a desk code': 'https://menu.example/lunch',
    'Not for this office': code({}, { tenantId: OTHER_ID }),
    'This code has expired': code({}, { expiry: toIso(Date.now()) }),
    'This booking is not for today': code({ date: '2027-03-10' }),
    'Already confirmed': code({ status: 'confirmed' }),
    'This booking was cancelled': code({ status: 'released' }),
    'This code is not valid': code({}, { deskBookingId: OTHER_ID }),
  };
  for (const [reason, text] of Object.entries(refusals)) {
    await show(text);
    expect(screen.getByText(reason)).toBeVisible();
    await press('Scan again');
  }
});

test('a refusal that comes after the screen was left is still shown', async () => {
  const world = await openScanner();
  world.backend.switches.latencyMs = 3000;
  await show(codeOf(bookDesk(world, { status: 'released' })));
  await press('Back');
  await pass(3000);
  expect(screen.getByText('This booking was cancelled')).toBeVisible();
});

test('offline, a scan is pending and still counts after its code has expired', async () => {
  const world = await openScanner();
  const booking = bookDesk(world);
  act(() => world.setNetwork(false));

  await show(codeOf(booking, { expiry: toIso(Date.now()) }));
  expect(screen.getByText('This code has expired')).toBeVisible();
  await press('Scan again');
  await show(codeOf(booking));
  expect(screen.getByText('pending sync')).toBeVisible();

  await pass(2 * MINUTE);
  expect(booking.status).toBe('booked');
  act(() => world.setNetwork(true));
  await pass(1000);
  expect(booking.status).toBe('confirmed');
});

test('the camera is asked for once, and opens after it is allowed in the settings', async () => {
  let status = 'undetermined';
  const permissions = {
    check: async () => status,
    request: jest.fn(async () => (status = 'denied')),
    openSettings: () => (status = 'granted'),
  };
  const { device } = await openScanner(permissions);
  expect(
    screen.getByText('Camera access is needed to scan desk codes'),
  ).toBeVisible();
  expect(camera()).toBeNull();

  await press('Open settings');
  act(() => device.test.comeToForeground());
  await press('Scan desk QR');
  expect(camera()).toBeVisible();
  expect(permissions.request.mock.calls).toEqual([['camera']]);
});

test('a camera that fails can be tried again', async () => {
  await openScanner();
  act(() => camera().props.onError(new Error('camera-in-use')));
  expect(screen.getByText('The camera is not working')).toBeVisible();
  await press('Try again');
  expect(camera()).toBeVisible();
});
