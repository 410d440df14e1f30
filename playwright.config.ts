import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/config';
import { LARGE_PHONE } from './e2e/support/phones';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  use: { viewport: LARGE_PHONE.viewport },
});
