import { closeSync, openSync, rmdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Version 1's lock is a folder of the same name, which a live server touches more often than this. */
const VERSION_1_STALE_MS = 8000;

/**
 * Takes a data folder for this process, and returns the way to give it back. The operating system holds the
 * lock, so it lasts through any pause and ends with the process.
 */
export function lockFolder(folder: string): () => void {
  const path = join(folder, 'lock');
  const inUse = new Error(
    `Another pfra server is using ${folder}. Stop it, or give this one its own --data.`,
  );
  const found = statSync(path, { throwIfNoEntry: false });
  if (found?.isDirectory()) {
    if (Date.now() - found.mtimeMs < VERSION_1_STALE_MS) throw inUse;
    rmdirSync(path);
  }
  // The file is never removed: two processes could then each lock a file of that name.
  const file = openSync(path, 'a+', 0o600);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw inUse;
}
