import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import App from '../../App';
import { createWorld } from './world';

/** Lets fake time pass, and whatever is under way finish. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The whole app on the memory backend; takes the options of `createWorld`. */
export const renderApp = async options => {
  const world = await createWorld(options);
  render(<App device={world.device} />);
  await pass();
  await pass();
  return world;
};
