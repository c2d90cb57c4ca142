import { defineConfig } from 'vitest/config';

// Screens run under jest-expo (app/test/native) and in Chromium (e2e/*.spec.ts); all else runs here.
export default defineConfig({
  // The app's state runs here as it does in a browser, but with real SQLite behind the phone's storage.
  resolve: {
    extensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
    alias: { 'expo-sqlite': new URL('app/test/support/expo-sqlite.ts', import.meta.url).pathname },
  },
  test: {
    include: ['{core,server,cli,e2e,scripts}/**/*.test.ts', 'app/test/unit/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
