import { formatCount } from '../../format';
import { SheetError } from './problem';

/** Delimited text, or the cells of each sheet of a workbook. */
export type Source = string | string[][][];

const MEGABYTE = 1_000_000;

/** Call it before reading a file, so that a huge one is refused at once. */
export function checkSize(bytes: number, maxMegabytes: number): void {
  if (bytes > maxMegabytes * MEGABYTE)
    throw new SheetError(`The file is over the limit of ${formatCount(maxMegabytes)} MB.`);
}

export async function sourceOf(bytes: Uint8Array, maxMegabytes: number): Promise<Source> {
  checkSize(bytes.length, maxMegabytes);
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  if (isZip) return (await import('./workbook')).readWorkbook(bytes, maxMegabytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError(
      'The file is not UTF-8 text or an .xlsx workbook. In Excel, save it as "CSV UTF-8" or as .xlsx.',
    );
  }
}
