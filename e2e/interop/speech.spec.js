import { execFileSync } from 'node:child_process';
import { confirmHalfHour } from '../support/confirmHalfHour.js';
import { holdToTalk, test } from '../support/media.js';
import { expect } from '../support/test.js';

const HOLD_MS = 4500;

// The pause in front lets the recorder start before the first word.
const synthesise = (text, file) => {
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', `${file}.voice`]);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    `${file}.voice`,
    '-af',
    'adelay=700',
    '-bitexact',
    file,
  ]);
};

test('acceptance check 11: synthesised speech books the room through pocketsphinx', async ({
  page,
  stack,
  media,
  openDoor,
}) => {
  expect(stack.speech.recognises, 'pocketsphinx and ffmpeg are installed').toBe(
    true,
  );
  synthesise('book for thirty minutes', media.sound);
  const bookings = await openDoor(['microphone']);

  // The microphone plays the file in real time.
  await holdToTalk(page, () => page.waitForTimeout(HOLD_MS));
  await confirmHalfHour(page, 'book for thirty minutes', bookings);
});
