import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import jsQR from 'jsqr';
import { closeStream, openStream } from './media.js';

const FRAME_MS = 150;

const readCode = video => {
  const { videoWidth: width, videoHeight: height } = video;
  if (!width) {
    return null;
  }
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas.drawImage(video, 0, 0);
  const { data } = canvas.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data;
};

/** Like the tablet's camera, reports a code on every frame that shows one. */
const Scanner = ({ onCode, onError, style }) => {
  const videoRef = useRef(null);
  const report = useEffectEvent(text => text && onCode(text));
  const fail = useEffectEvent(error => onError(error));

  useEffect(() => {
    const video = videoRef.current;
    const opening = openStream('camera').then(
      stream => (video.srcObject = stream),
      error => {
        fail(error);
      },
    );
    const timer = setInterval(() => report(readCode(video)), FRAME_MS);
    return () => {
      clearInterval(timer);
      opening.then(stream => stream && closeStream(stream));
    };
  }, []);

  return (
    <View style={style}>
      <video ref={videoRef} style={mirror} autoPlay muted aria-hidden />
    </View>
  );
};

const mirror = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  scale: '-1 1',
};

export default Scanner;
