import {defineConfig} from '@playwright/test';

import {SHARED_CONFIG} from './sharedConfig';

export default defineConfig(SHARED_CONFIG, {
  testDir: '../screenshots',
  testMatch: '*.ts',
  timeout: 900_000,
  use: {deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1)},
});
