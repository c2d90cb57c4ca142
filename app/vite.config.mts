import { defineConfig, type Plugin } from 'vite';

const extensions = ['.web', ''].flatMap((platform) =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map((type) => platform + type),
);
/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** These load late, and some import the whole of react-native. A copy of its index of their own keeps that out of the first load. */
const LATE = /node_modules\/(@shopify|react-native-svg)/;
const lateIndex: Plugin = {
  name: 'late-index',
  apply: 'build',
  enforce: 'pre',
  async resolveId(source, importer = '') {
    const index = source === 'react-native-web' && LATE.test(importer) ? await this.resolve(source) : null;
    return index && { ...index, id: `${index.id}?late` };
  },
};

/**
 * react-native-web gives every View and Text a dozen hooks for gestures and measuring. In the index that the app
 * imports, they are replaced by ones that are plain elements unless they need those.
 */
const plainElements: Plugin = {
  name: 'plain-elements',
  apply: 'build',
  enforce: 'pre',
  resolveId(source, importer = '') {
    const name =
      importer.endsWith('react-native-web/dist/index.js') && /^\.\/exports\/(View|Text)$/.exec(source)?.[1];
    return name ? this.resolve(`/web/plain-${name.toLowerCase()}.tsx`) : null;
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [lateIndex, plainElements],
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // The same icons as plain SVG, which keeps react-native-svg out of the first load.
      'lucide-react-native/icons': 'lucide-react/dist/esm/icons',
    },
    extensions,
  },
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    'process.env': Object.fromEntries(
      Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    ),
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  ssr: { noExternal: true, resolve: { mainFields: ['module', 'main'] } },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    modulePreload: { polyfill: false },
    cssCodeSplit: false,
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
