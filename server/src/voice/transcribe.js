const TIMEOUT_MS = 20_000;
// A small file can hold minutes of sound; a kiosk records 15 s.
const HEARD_MS = 16_000;

/**
 * Asks the operator's whisper.cpp server what a recording says. It sends no
 * `prompt`: Whisper tends to repeat one when it hears silence, which would book a room.
 */
export const transcribe = async (speechUrl, { audio, language }) => {
  const form = new FormData();
  form.set('file', new Blob([audio]), 'recording');
  form.set('language', language);
  form.set('duration', HEARD_MS);
  form.set('response_format', 'json');

  // The operator chose this address, so it is not held to the tenants' outbound rules.
  const response = await fetch(speechUrl, {
    method: 'POST',
    body: form,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`It answered ${response.status}.`);
  }
  // Up to version 1.8, a failure answers 200 with `error`.
  const { text, error } = await response.json();
  if (typeof text !== 'string') {
    throw new Error(`It answered without text: ${error}`);
  }
  return text
    .replaceAll('[BLANK_AUDIO]', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
};
