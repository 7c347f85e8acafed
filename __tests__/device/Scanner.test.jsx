import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import Scanner from '../../src/device/Scanner';

jest.useFakeTimers();
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: scanner => scanner,
}));

const onCode = jest.fn();
const onError = jest.fn();
const cameraProps = () => Camera.mock.lastCall[0];

const scannerWith = (...positions) => {
  const cameras = positions.map(position => ({ position }));
  useCameraDevice.mockImplementation(wanted =>
    cameras.find(({ position }) => position === wanted),
  );
  return <Scanner onCode={onCode} onError={onError} />;
};

beforeEach(() => jest.clearAllMocks());

test('reads codes with the front camera, skipping those without text', () => {
  render(scannerWith('back', 'external', 'front'));
  cameraProps().codeScanner.onCodeScanned([{}, { value: 'desk' }]);

  expect(cameraProps().device.position).toBe('front');
  expect(onCode.mock.calls).toEqual([['desk']]);
});

test('waits for a camera that Android reports late', () => {
  render(scannerWith()).rerender(scannerWith('external'));
  act(() => jest.runAllTimers());

  expect(cameraProps().device.position).toBe('external');
  expect(onError).not.toHaveBeenCalled();
});

test('a camera that faces the wall is no camera', () => {
  render(scannerWith('back'));
  act(() => jest.runAllTimers());

  expect(Camera).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('passes on a failure of the camera', () => {
  const error = new Error('device/camera-already-in-use');
  render(scannerWith('front'));
  cameraProps().onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
