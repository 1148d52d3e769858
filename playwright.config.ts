import { defineConfig } from '@playwright/test';
import which from 'which';

// PREVIEW_URL names a running preview, such as the one of `npm run dev`, to skip the export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const exportedPreviewUrl = 'http://127.0.0.1:8092';

export default defineConfig({
  globalSetup: './e2e/support/build-server.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? exportedPreviewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run preview:export && serve --single --no-request-logging --listen tcp://${new URL(exportedPreviewUrl).host} dev/dist`,
        env: { NO_UPDATE_CHECK: '1' },
        url: exportedPreviewUrl,
        timeout: 600_000,
      },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench/browser', timeout: 600_000, workers: 1 },
  ],
});
