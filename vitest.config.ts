import { defineConfig } from 'vitest/config';

// Screens run under jest-expo (app/test/native) and in Chromium (e2e/*.spec.ts); all else runs here.
export default defineConfig({
  test: {
    include: ['{core,server,cli,e2e,scripts}/**/*.test.ts', 'app/test/unit/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
