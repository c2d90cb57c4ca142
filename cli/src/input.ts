import { createReadStream, fstatSync, openSync, readSync } from 'node:fs';
import {
  checkSize,
  decoded,
  isWorkbook,
  sourceOf,
  type Limits,
  type Source,
} from '@pfra/core/files/tables/source';
import { explained } from './system-error';

const CHUNK = 65_536;

function* chunksOf(file: number): Generator<Uint8Array> {
  for (let position = 0; ;) {
    const buffer = Buffer.allocUnsafe(CHUNK);
    const length = readSync(file, buffer, 0, CHUNK, position);
    if (length === 0) return;
    position += length;
    yield buffer.subarray(0, length);
  }
}

/** A pipe can be read only once, so its bytes are kept. */
async function keep(
  stream: AsyncIterable<Buffer>,
  { megabytes }: Limits,
): Promise<() => Iterable<Uint8Array>> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    checkSize((size += chunk.length), megabytes);
    chunks.push(chunk);
  }
  return () => chunks;
}

async function bytesOf(path: string, limits: Limits): Promise<() => Iterable<Uint8Array>> {
  if (path === '-') return keep(process.stdin, limits);
  const fd = openSync(path, 'r');
  const stats = fstatSync(fd);
  if (!stats.isFile()) return keep(createReadStream(path, { fd }), limits);
  checkSize(stats.size, limits.megabytes);
  return () => chunksOf(fd);
}

/** A file, or - for standard input. Text is read a piece at a time. */
export async function openSource(path: string, limits: Limits): Promise<Source> {
  const bytes = await bytesOf(path, limits).catch((error) => {
    throw explained(error, `Cannot read ${path}`);
  });
  const [start] = bytes();
  return start && isWorkbook(start) ? sourceOf(Buffer.concat([...bytes()]), limits) : () => decoded(bytes());
}
