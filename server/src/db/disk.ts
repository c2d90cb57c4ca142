import fs from 'node:fs';
import { join } from 'node:path';

/** Puts an open file, or a folder's list of names, on disk. Windows cannot sync a folder. */
export function syncOpenFile(descriptor: number): void {
  if (process.platform !== 'win32' || fs.fstatSync(descriptor).isFile()) fs.fsyncSync(descriptor);
}

export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, fs.statSync(path).isFile() ? 'r+' : 'r');
  try {
    syncOpenFile(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function syncTree(folder: string): void {
  for (const name of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    syncPath(join(folder, name));
  syncPath(folder);
}
