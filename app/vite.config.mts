import { defineConfig, type Plugin } from 'vite';
import { CONTENT_POLICY } from '../core/src/api/content-policy.ts';

const extensions = ['.web', ''].flatMap((platform) =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map((type) => platform + type),
);
/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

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

/** These load late, and some import the whole of react-native. A copy of its index of their own keeps that out of the first load. */
const LATE =
  /node_modules\/(@shopify|react-native-(reanimated|worklets|gesture-handler|svg|wagmi-charts|redash))/;
const lateIndex: Plugin = {
  name: 'late-index',
  apply: 'build',
  enforce: 'pre',
  async resolveId(source, importer = '') {
    const index = source === 'react-native-web' && LATE.test(importer) ? await this.resolve(source) : null;
    return index && { ...index, id: `${index.id}?late` };
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [contentPolicy, lateIndex],
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // The same icons as plain SVG, which keeps react-native-svg out of the first load.
      'lucide-react-native/icons': 'lucide-react/dist/esm/icons',
    },
    extensions,
  },
  define: { __DEV__: mode !== 'production', global: 'globalThis', 'process.env': {} },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    reportCompressedSize: false,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      // Their "use client" lines are for server rendering, which the app does not use.
      onLog: (level, log, report) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && report(level, log),
      moduleTypes,
    },
  },
}));
