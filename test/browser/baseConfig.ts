import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './chromium';
import { BUILD_DIRECTORY } from './paths';

export const baseConfig = defineConfig({
  globalSetup: require.resolve('./globalSetup'),
  testMatch: '*.spec.ts',
  outputDir: path.join(BUILD_DIRECTORY, 'test-results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Tests share one server, whose exchange rate some of them change.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    colorScheme: 'light',
    locale: 'en-US',
    timezoneId: 'America/Lima',
    viewport: { width: 390, height: 844 },
  },
});
