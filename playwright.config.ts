import { defineConfig } from '@playwright/test';
import { BROWSER } from './scripts/tools';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    launchOptions: BROWSER,
  },
});
