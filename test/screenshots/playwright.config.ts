import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: base.globalSetup.map((file) => `../../${file}`),
  use: { deviceScaleFactor: 2, viewport: { width: 390, height: 780 } },
});
