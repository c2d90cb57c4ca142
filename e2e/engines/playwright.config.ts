import { defineConfig } from '@playwright/test';
import chromium from '../../playwright.config';

export default defineConfig({
  ...chromium,
  testDir: '.',
  testMatch: '*.engines.ts',
  outputDir: '../../test-results/engines',
  globalSetup: './install.ts',
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  projects: [{ name: 'webkit' }, { name: 'firefox' }],
});
