import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/build.js',
  outputDir: '../test-results',
  forbidOnly: true,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testIgnore: 'interop/**' },
    { name: 'interop', testDir: 'interop' },
  ],
});
