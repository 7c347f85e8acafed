// Longer than the server waits for the speech service, so that its answer arrives.
const TIMEOUT_MS = 30_000;

export const sendRecording = (api, audio, signal) => {
  const form = new FormData();
  form.append('audio', audio);
  return api.post('/voice', form, {
    signal,
    timeout: TIMEOUT_MS,
    accepts: body => typeof body?.intent === 'string',
  });
};
