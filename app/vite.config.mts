import { defineConfig } from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      // Their "use client" lines are for server rendering, which the app does not use.
      onLog: (level, log, report) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && report(level, log),
      // React Native libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // All that the first screen needs is one file.
      output: { codeSplitting: { groups: [{ name: 'app', tags: ['$initial'] }] } },
    },
  },
}));
