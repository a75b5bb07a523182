import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/preview/chromiumOptions';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildOnce.ts',
  outputDir: process.env.TACIT_E2E_OUTPUT ?? 'test-results',
  reporter: 'list',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Generous, since tests wait on conditions and must pass on a busy machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    // Without a GPU, endless animation would take a whole core.
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
