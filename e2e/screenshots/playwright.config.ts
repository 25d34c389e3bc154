import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
