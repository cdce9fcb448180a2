import {existsSync} from 'node:fs';
import path from 'node:path';

import type {PlaywrightTestConfig} from '@playwright/test';

import {SCREEN_SIZES} from '../../dev/web/phoneConditions';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const [width, height] = SCREEN_SIZES.regular;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH`);
  }
  return executablePath;
}

/** What the end-to-end tests and the screenshot tool have in common. */
export const SHARED_CONFIG: PlaywrightTestConfig = {
  globalSetup: require.resolve('./buildPreview'),
  outputDir: path.join(__dirname, '../../test-results'),
  fullyParallel: true,
  // Each worker runs a browser, a video encoder and a server of its own.
  workers: '25%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width, height},
    timezoneId: 'America/Sao_Paulo',
    // Continuous animations would keep the software renderer busy.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, compositing in software is much cheaper than emulating one.
      args: ['--disable-gpu', '--autoplay-policy=no-user-gesture-required'],
    },
  },
};
