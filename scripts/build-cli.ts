import { cp } from 'node:fs/promises';
import { build } from 'esbuild';
import { ROOT } from './run';

export async function buildCli(): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['cli/src/main.ts'],
    outdir: 'cli/dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // PGlite loads its WebAssembly from its own folder, and fs-native-extensions its native code.
    external: ['@electric-sql/pglite', 'fs-native-extensions', 'pg-native'],
    // Bundled CommonJS packages require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  // The server reads its migrations from beside its own code. drizzle-kit's snapshots stay behind.
  await cp(`${ROOT}server/src/db/sql`, `${ROOT}cli/dist/sql`, {
    recursive: true,
    filter: (path) => !path.endsWith('meta'),
  });
}
