const CONSTRAINTS = {
  camera: { video: { facingMode: 'user' } },
  microphone: { audio: true },
};

export const openStream = name =>
  navigator.mediaDevices.getUserMedia(CONSTRAINTS[name]);

export const closeStream = stream =>
  stream.getTracks().forEach(track => track.stop());
