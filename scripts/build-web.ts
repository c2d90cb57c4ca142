import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT, run } from './run';

const OUTPUT = `${ROOT}app/dist`;

/** The server sends these copies as they are, so no request waits for compression. */
async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

export async function buildWeb(): Promise<void> {
  run('npx vite build --logLevel warn', 'app', { NODE_ENV: 'production' });
  const files = await readdir(OUTPUT, { recursive: true });
  await Promise.all(
    files.filter((name) => /\.(js|css|html|svg)$/.test(name)).map((name) => compress(`${OUTPUT}/${name}`)),
  );
}
