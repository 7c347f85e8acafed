import { createElement } from 'react';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { pass } from '../support/renderApp';
import { createWorld } from '../support/world';

const json = data => ({
  status: 200,
  data,
  headers: { 'content-type': 'application/json' },
});

const tap = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(10);
  await pass(10);
};

/** The app just after an admin's sign-in. `answers` replace the backend's, by request. */
const signIn = async options => {
  const world = await createWorld(options);
  const { device, tenant } = world;
  const answers = { 'post /auth/token': () => json({ token: tenant.apiKey }) };
  const { adapter } = device.network;
  device.network.adapter = async config => ({
    ...(await (answers[`${config.method} ${config.url}`] ?? adapter)(config)),
    config,
  });
  device.browser.open = async url => {
    const state = new URL(url).searchParams.get('state');
    device.test.openLink(
      `app.sidelight.kiosk://signed-in?state=${state}&code=c`,
    );
  };

  render(createElement(App, { device }));
  await pass(10);
  if (options.paired) {
    fireEvent(screen.getByLabelText('Sidelight'), 'accessibilityAction');
    await pass(10);
  } else {
    const field = screen.getByLabelText('Server address');
    fireEvent.changeText(field, tenant.serverUrl);
    await tap('Continue');
  }
  await tap('Sign in with single sign-on');
  return { ...world, answers };
};

test('a tablet that cannot store its token stays in Setup and says so', async () => {
  const { device, room } = await signIn({ paired: false });
  device.secrets.write = () => Promise.reject(new Error('Keystore failed'));
  await tap(new RegExp(room.name));

  expect(screen.getByRole('alert')).toHaveTextContent(/could not store/);
  expect(screen.getByText('Sign in as an admin')).toBeOnTheScreen();
});

test('Reassign offers a retry, and then finds rooms on later pages', async () => {
  const { answers, room } = await signIn({ paired: true });
  answers['get /rooms'] = () => Promise.reject(new Error('Network Error'));
  await tap(/Reassign room/);
  expect(screen.getByText('Server not reachable')).toBeOnTheScreen();

  answers['get /rooms'] = ({ params }) =>
    params.cursor
      ? json({ items: [{ ...room, id: 'z', name: 'Zürich' }] })
      : json({ items: [room], nextCursor: 'more' });
  await tap('Try again');
  fireEvent.changeText(screen.getByLabelText('Search rooms'), 'zurich');

  expect(screen.getByText('Zürich')).toBeOnTheScreen();
  expect(screen.queryByText('Current room')).toBeNull();
});

test('Fleet Status keeps a change that overtakes a slow list', async () => {
  const { admin, answers, room } = await signIn({ paired: true });
  const other = await admin.post('/kiosks', { roomId: room.id });
  const before = json(await admin.get('/kiosks'));
  answers['get /kiosks'] = () =>
    new Promise(resolve => setTimeout(resolve, 5000, before));
  await tap(/Fleet Status/);
  await act(() => admin.delete(`/kiosks/${other.id}`));
  await pass(6000);

  expect(before.data.items).toHaveLength(2);
  expect(screen.getByText('1 of 1 tablet online')).toBeOnTheScreen();
});
