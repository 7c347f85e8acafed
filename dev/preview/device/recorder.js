import { closeStream, openStream } from './media.js';

// A promise, so that letting go before the microphone has opened still closes it.
let take = null;

const record = async () => {
  const media = new MediaRecorder(await openStream('microphone'));
  const audio = new Promise(resolve => {
    media.ondataavailable = ({ data }) =>
      resolve(new File([data], 'voice.webm', { type: 'audio/webm' }));
  });
  media.start();
  return { media, audio };
};

const stop = async () => {
  const stopping = take;
  take = null;
  const { media, audio } = await stopping;
  media.stop();
  closeStream(media.stream);
  return audio;
};

export const recorder = {
  start: async () => {
    take = record();
    await take;
  },
  stop,
  // The recording lives only in memory, and start() has reported any failure.
  discard: async () => {
    await Promise.allSettled([take && stop()]);
  },
};
