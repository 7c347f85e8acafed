import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from '../../src/device/keepAwake';
import { lifecycle, withSystemPrompt } from '../../src/device/lifecycle';
import { goThrough } from './appState';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
}));

test('reports each return to the foreground once, and not the launch', () => {
  const listener = jest.fn();
  const stop = lifecycle.onForeground(listener);
  goThrough('active', 'background', 'active', 'active');
  stop();
  goThrough('background', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a system prompt is not a return, even one that fails', async () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);
  const prompt = withSystemPrompt(async () => {
    goThrough('background');
    throw new Error('No activity');
  });
  await expect(prompt).rejects.toThrow('No activity');
  goThrough('active');
  expect(listener).not.toHaveBeenCalled();

  goThrough('background', 'active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('asks again to keep the screen on after each return', () => {
  keepAwake.activate();
  keepAwake.activate();
  activateKeepAwake.mockClear();
  goThrough('background', 'active');

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});
