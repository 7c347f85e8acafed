import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { pass, renderApp } from '../support/renderApp';

/** The app with a speech service that hears `transcript`, and a recorder that can be looked into. */
export const renderWithVoice = async (
  transcript,
  { failing, device, ...options } = {},
) => {
  const tablet = { isRecording: false, hasFile: false, takes: 0, spoken: [] };
  const step = (name, change) => async () => {
    Object.assign(tablet, change());
    if (failing === name) {
      throw new Error(`${name} failed`);
    }
  };
  const recorder = {
    start: step('start', () => ({
      isRecording: true,
      hasFile: true,
      takes: tablet.takes + 1,
    })),
    stop: () =>
      step('stop', () => ({ isRecording: false }))().then(() => 'audio'),
    discard: step('discard', () => ({ isRecording: false, hasFile: false })),
  };
  const speech = { speak: text => tablet.spoken.push(text), stop: () => {} };
  const world = await renderApp({
    ...options,
    tenant: { transcript },
    device: { recorder, speech, ...device },
  });
  return { ...world, tablet, saved: () => [...world.tenant.bookings.values()] };
};

/** Puts a finger on the microphone; `lift('cancel')` is the system taking the touch away. */
export const hold = async () => {
  const finger = createGestureController('hold-to-talk');
  act(() => {
    finger.begin();
    finger.activate();
  });
  await pass();
  return async (how = 'end') => {
    act(() => finger[how]());
    await pass();
  };
};

export const speak = async () => (await hold())();

export const press = async name => {
  fireEvent.press(screen.getByLabelText(name));
  await pass();
};
