import {defineConfig} from '@playwright/test';

import {SHARED_CONFIG} from './e2e/support/sharedConfig';

export default defineConfig(SHARED_CONFIG, {testDir: 'e2e', testMatch: '*.spec.ts'});
