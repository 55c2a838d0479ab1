import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  globalSetup: ['../support/buildServer.ts', './support/startLauncher.ts'],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Speech needs the other cores.
  workers: 1,
  // Time limits only catch a hang.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
