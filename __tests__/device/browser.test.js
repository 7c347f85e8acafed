import { Linking } from 'react-native';
import { browser } from '../../src/device/browser';

test('says when no app can open the address', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));
  await expect(browser.open('https://rooms.example')).rejects.toThrow(
    'Could not open URL',
  );
});

test('hands over links until told to stop', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });

  const stop = browser.onLink(listener);
  const [event, deliver] = Linking.addEventListener.mock.lastCall;
  deliver({ url: 'app.sidelight.kiosk://signed-in?code=1' });
  stop();

  expect(event).toBe('url');
  expect(listener.mock.calls).toEqual([
    ['app.sidelight.kiosk://signed-in?code=1'],
  ]);
  expect(remove).toHaveBeenCalled();
});
