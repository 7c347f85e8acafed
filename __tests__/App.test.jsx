import { expect, jest, test } from '@jest/globals';
import { Profiler } from 'react';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MINUTE } from '@sidelight/rules';
import App from '../App';
import { pass, renderApp } from './support/renderApp';
import { createWorld } from './support/world';

const review = { start: '09:30', end: '11:00', title: 'Design review' };

test('a tablet that starts offline shows the schedule it stored', async () => {
  const { device, setNetwork } = await renderApp({ bookings: [review] });
  screen.unmount();
  setNetwork(false);
  render(<App device={device} />);
  await pass();
  expect(screen.getByText('Busy')).toBeOnTheScreen();
  expect(screen.getAllByText('Design review')).not.toEqual([]);
});

test('heartbeats, pings and reads that change nothing render nothing', async () => {
  const { device, tenant } = await createWorld({ now: '08:00:20' });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App device={device} />
    </Profiler>,
  );
  await pass();
  await pass(MINUTE + 41_000);

  onRender.mockClear();
  act(() => tenant.publish('resync', null, () => true));
  await pass(58_000);
  expect(onRender).not.toHaveBeenCalled();
  await pass(1000);
  expect(onRender).toHaveBeenCalled();
});

test('a tablet revoked in the middle of a booking goes to Setup without a crash', async () => {
  const { admin, kioskId, device } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Book now' }));
  await pass();
  await admin.delete(`/kiosks/${kioskId}`);
  await pass(1000);
  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  expect(JSON.parse(device.test.disk.get('state')).diagnostics).toEqual([]);
});
