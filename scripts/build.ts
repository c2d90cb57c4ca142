// Builds each part whose sources changed since its last build. Name parts to build only those.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCli } from './build-cli';
import { buildWeb } from './build-web';
import { ROOT } from './run';

const COMMON = ['core', 'scripts', 'package.json', 'package-lock.json'];
const PARTS = [
  {
    name: 'cli',
    title: 'the command and the server',
    sources: ['cli', 'server', ...COMMON],
    output: 'cli/dist',
    build: buildCli,
  },
  { name: 'web', title: 'the web app', sources: ['app', ...COMMON], output: 'app/dist', build: buildWeb },
];
const NOT_SOURCE = /^(node_modules|dist|test|ios|android|\.expo|.*\.tsbuildinfo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  // Expo writes these settings into the bundle.
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  return hash.digest('hex');
}

process.chdir(ROOT);
mkdirSync('.cache', { recursive: true });
const wanted = process.argv.slice(2);
for (const { name, title, sources, output, build } of PARTS) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const record = `.cache/${name}.built`;
  const current = fingerprint(sources);
  if (existsSync(output) && existsSync(record) && readFileSync(record, 'utf8') === current) continue;
  console.error(`Building ${title}.`);
  for (const stale of [record, output]) rmSync(stale, { recursive: true, force: true });
  await build();
  writeFileSync(record, current);
}
