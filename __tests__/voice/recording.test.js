import { act, screen } from '@testing-library/react-native';
import { pass, renderApp } from '../support/renderApp';
import { hold, press, renderWithVoice, speak } from './microphone';

const PHRASE = 'book for 30 minutes';
const UNDERSTOOD = 'Book this room for 30 minutes';
const FAILED = 'Voice is not working right now. Tap instead.';
const ERASED = { takes: 1, isRecording: false, hasFile: false };

const microphone = () => screen.queryByLabelText('Hold to talk');

describe('the recording is deleted', () => {
  test('once it has been understood', async () => {
    const { tablet } = await renderWithVoice(PHRASE);
    const lift = await hold();
    expect(tablet).toMatchObject({ isRecording: true, hasFile: true });
    await lift();
    expect(screen.getByText(UNDERSTOOD)).toBeVisible();
    expect(tablet).toMatchObject(ERASED);
  });

  test('after 15 seconds, with the button still held', async () => {
    const { tablet } = await renderWithVoice(PHRASE);
    await hold();
    await pass(14_900);
    expect(tablet.isRecording).toBe(true);
    await pass(200);
    expect(screen.getByText(UNDERSTOOD)).toBeVisible();
    expect(tablet).toMatchObject(ERASED);
  });

  test.each([
    ['start', FAILED],
    ['stop', 'Nothing was heard.'],
  ])('when the recorder cannot %s', async (failing, message) => {
    const { tablet } = await renderWithVoice(PHRASE, { failing });
    await speak();
    expect(screen.getByText(message)).toBeVisible();
    expect(tablet).toMatchObject(ERASED);
  });

  test('when the network drops during the hold', async () => {
    const { tablet, setNetwork } = await renderWithVoice(PHRASE);
    const lift = await hold();
    act(() => setNetwork(false));
    await lift();
    expect(screen.getByText(FAILED)).toBeVisible();
    expect(tablet).toMatchObject(ERASED);
  });

  test.each([
    ['the system takes the touch away', ({ lift }) => lift('cancel')],
    [
      'the app returns to the foreground',
      ({ device }) => act(() => device.test.comeToForeground()),
    ],
    [
      'an admin turns voice off',
      ({ admin, kioskId }) =>
        act(() => admin.patch(`/kiosks/${kioskId}`, { voiceEnabled: false })),
    ],
    ['the app closes', () => screen.unmount()],
    [
      'the upload is cancelled',
      async ({ backend, lift }) => {
        backend.switches.latencyMs = 3000;
        await lift();
        await press('Cancel');
      },
    ],
  ])('and nothing is booked, when %s', async (_, interrupt) => {
    const world = await renderWithVoice(PHRASE);
    await interrupt({ ...world, lift: await hold() });
    await pass(4000);
    expect(world.tablet).toMatchObject(ERASED);

    await pass(20_000);
    expect(world.saved()).toEqual([]);
    expect(world.tablet.spoken).toEqual([]);
  });
});

describe('the microphone', () => {
  test('is hidden when the server has no speech service', async () => {
    await renderApp();
    expect(screen.getByLabelText('Scan desk QR')).toBeVisible();
    expect(microphone()).toBeNull();
  });

  test('is asked for on first use, and hidden once refused', async () => {
    const permissions = {
      check: async () => 'undetermined',
      request: async () => 'denied',
    };
    const { tablet } = await renderWithVoice(PHRASE, {
      device: { permissions },
    });
    await hold();
    expect(microphone()).toBeNull();
    expect(tablet.takes).toBe(0);
  });

  test('says that it is unavailable offline', async () => {
    const { tablet, setNetwork } = await renderWithVoice(PHRASE);
    act(() => setNetwork(false));
    await pass(100);
    await speak();
    expect(
      screen.getByText('Voice is unavailable offline. Tap instead.'),
    ).toBeOnTheScreen();
    expect(tablet.takes).toBe(0);
  });
});
