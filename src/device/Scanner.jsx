import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

// The library's list of cameras is empty until Android has reported them.
const CAMERA_SEARCH_MS = 5000;

const Scanner = ({ onCode, onError, style }) => {
  // The back camera faces the wall. Some panels call their only camera external.
  const front = useCameraDevice('front');
  const external = useCameraDevice('external');
  const camera = front ?? external;

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes =>
      codes.forEach(({ value }) => value && onCode(value)),
  });

  const giveUp = useEffectEvent(() => onError(new Error('No front camera')));
  useEffect(() => {
    const timer = camera ? null : setTimeout(() => giveUp(), CAMERA_SEARCH_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return camera ? (
    <Camera
      isActive
      device={camera}
      codeScanner={codeScanner}
      onError={onError}
      // The default surface cannot be clipped to rounded corners.
      androidPreviewViewType="texture-view"
      style={style}
    />
  ) : (
    <View style={style} />
  );
};

export default Scanner;
