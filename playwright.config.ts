import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browser';

const PORT = 4173;
const VITE_OPTIONS = '--config dev/vite.config.mts';

/** PREVIEW_URL points the tests at a preview that is already running. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e/flows',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
        cwd: __dirname,
        port: PORT,
        timeout: 300_000,
      },
});
