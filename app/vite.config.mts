import { defineConfig, type Plugin } from 'vite';
import { CONTENT_POLICY } from '../core/src/api/content-policy.ts';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];

/** Static hosts send no policy header, so the page carries its own. */
const contentPolicy: Plugin = {
  name: 'content-policy',
  apply: 'build',
  transformIndexHtml: () => [
    {
      tag: 'meta',
      attrs: {
        'http-equiv': 'Content-Security-Policy',
        content: Object.entries(CONTENT_POLICY)
          .map((rule) => rule.flat().join(' '))
          .join('; '),
      },
    },
  ],
};

export default defineConfig(({ mode }) => ({
  plugins: [contentPolicy],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  define: { __DEV__: mode !== 'production', global: 'globalThis', 'process.env': {} },
  build: {
    reportCompressedSize: false,
    assetsInlineLimit: 0,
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
