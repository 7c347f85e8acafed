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

const DISABLED_FEATURES = [
  // Hidden pages in each window, which cost as much as the page under test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // From Playwright's own list, which this one replaces.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Playwright's options for the system's own Chromium. */
export const launchOptions = {
  executablePath,
  args: [
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
  ],
};
