import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { DAY_MS } from '../../dates';
import { SheetError } from './problem';
import { checkSize } from './source';

/** Day 0 of a spreadsheet's calendar. A time of day is a date on it. */
const DAY_ZERO = Date.UTC(1899, 11, 30);
/** A sheet's XML is about this many times the size of the same cells as text. */
const XML_FACTOR = 4;

/** A cell as a CSV would hold it. */
function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  if (cell.getUTCFullYear() > 1904) return cell.toISOString().slice(0, 10);
  // As a fraction of a day. The workbooks of old Macs count from 1904.
  const zero = cell.getUTCFullYear() === 1904 ? Date.UTC(1904, 0, 1) : DAY_ZERO;
  return ((cell.getTime() - zero) / DAY_MS).toFixed(9);
}

export async function readWorkbook(bytes: Uint8Array, maxMegabytes: number): Promise<string[][][]> {
  try {
    let unpacked = 0;
    const parts = unzipSync(bytes, {
      filter({ name, originalSize }) {
        const wanted = /\.(xml|rels)$/.test(name);
        if (wanted) checkSize((unpacked += originalSize) / XML_FACTOR, maxMegabytes);
        return wanted;
      },
    });
    // The library would unpack a large sheet in a worker, which phones lack and the web app's policy forbids.
    const sheets = await readXlsx(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ data }) => data.map((row) => row.map(textOf)));
  } catch (error) {
    throw error instanceof SheetError
      ? error
      : new SheetError(
          'The file is not a readable .xlsx workbook. Save it again as .xlsx or as "CSV UTF-8".',
        );
  }
}
