import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.flatMap(name =>
    process.env.PATH.split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
}

/** Playwright's options for the system's own Chromium. */
export const launchOptions = { executablePath, args: ['--disable-quic'] };
