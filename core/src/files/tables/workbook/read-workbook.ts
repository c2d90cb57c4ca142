import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { OnProgress } from '../../../slices';
import { SheetError } from '../problem';
import {
  checkSize,
  DAY_ZERO,
  DAY_ZERO_1904,
  inPieces,
  MEGABYTE,
  type Limits,
  type Line,
  type Sheet,
} from '../source';
import { createSheetReader, type Book } from './read-sheet';
import { shapeOf, type Shape } from './shown';
import { createRichText, isOn, xmlParser, type XmlListeners } from './xml';

/** A sheet that is formatted down to its last row unpacks to a few hundred of these. */
const MAX_UNPACKED_MEGABYTES = 1000;
/** XML is about this many times the size of the same cells as text. */
const XML_FACTOR = 4;
/** Room for a title and a header above the most rows that may be read. */
const SPARE_LINES = 100;
const PACKED_PIECE = 16_384;

const UNREADABLE = 'The file is not a readable .xlsx workbook. Save it again as .xlsx or as "CSV UTF-8".';

function checkUnpacked(bytes: number): void {
  if (bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE)
    throw new SheetError(
      'The workbook is too large once unpacked. Copy the rows that you need into a new one.',
    );
}

interface Listed {
  name: string;
  hidden: boolean;
  path: string | undefined;
}

/** Reads the small parts: the list of sheets, and what they share. */
function readBook(bytes: Uint8Array, { megabytes }: Limits): Book & { sheets: Listed[] } {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const wanted = /^xl\/(_rels\/)?(workbook|styles|sharedStrings)\d*\.xml(\.rels)?$/i.test(name);
      if (name.endsWith('.xml')) checkUnpacked((unpacked += originalSize));
      if (wanted) checkSize(originalSize / XML_FACTOR, megabytes);
      return wanted;
    },
  });
  function parse(name: RegExp, listeners: XmlListeners): void {
    const part = Object.entries(parts).find(([path]) => name.test(path))?.[1];
    if (part) xmlParser(listeners).write(strFromU8(part)).end();
  }

  const paths = new Map<string | undefined, string>();
  parse(/\.rels$/, {
    open(name, attribute) {
      const target =
        name === 'Relationship' && attribute('Type')?.endsWith('/worksheet') && attribute('Target');
      if (target) paths.set(attribute('Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    },
  });

  let characters = 0;
  const book: Book & { sheets: Listed[] } = {
    sheets: [],
    strings: [],
    shapes: [],
    dayZero: DAY_ZERO,
    uncalculated: false,
    count: (more) => checkSize((characters += more), megabytes),
  };
  parse(/workbook\d*\.xml$/, {
    open(name, attribute) {
      if (name === 'workbookPr' && isOn(attribute('date1904'))) book.dayZero = DAY_ZERO_1904;
      if (name === 'calcPr') book.uncalculated = isOn(attribute('fullCalcOnLoad'));
      if (name !== 'sheet') return;
      const hidden = (attribute('state') ?? 'visible') !== 'visible';
      book.sheets.push({ name: attribute('name') ?? '', hidden, path: paths.get(attribute('id')) });
    },
  });

  const codes = new Map<number, string | undefined>();
  const styles: number[] = [];
  let section = '';
  parse(/styles/i, {
    open(name, attribute) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) section = name;
      if (name === 'numFmt' && section === 'numFmts')
        codes.set(Number(attribute('numFmtId')), attribute('formatCode'));
      if (name === 'xf' && section === 'cellXfs') styles.push(Number(attribute('numFmtId') ?? 0));
    },
  });
  book.shapes = styles.map((id): Shape => shapeOf(id, codes.get(id)));

  const text = createRichText();
  parse(/sharedStrings/i, {
    ...text,
    close: (name) => (name === 'si' ? void book.strings.push(text.take()) : text.close(name)),
  });
  return book;
}

/** Unpacks a piece at a time, since a sheet's XML can be thousands of times the size of its values. */
async function readSheets(
  bytes: Uint8Array,
  book: Book,
  paths: (string | undefined)[],
  maxLines: number,
  onProgress?: OnProgress,
): Promise<Map<string | undefined, Line[]>> {
  const sheets = new Map<string | undefined, Line[]>();
  let unpacked = 0;
  const zip = new Unzip((file) => {
    if (!paths.includes(file.name)) return;
    const reader = createSheetReader(book, maxLines);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    file.ondata = (error, data, final) => {
      if (error) throw error;
      checkUnpacked((unpacked += data.length));
      if (sheets.has(file.name)) return;
      if (!reader.write(decoder.decode(data, { stream: !final })) || final)
        sheets.set(file.name, reader.end());
    };
    file.start();
  });
  zip.register(UnzipInflate);
  let [done, pausedAt] = [0, 0];
  for (const piece of inPieces(bytes, PACKED_PIECE)) {
    zip.push(piece);
    done += piece.length;
    if (sheets.size === paths.length) return sheets;
    if (unpacked - pausedAt < 4 * MEGABYTE) continue;
    pausedAt = unpacked;
    await onProgress?.(done / bytes.length);
  }
  zip.push(new Uint8Array(), true);
  if (sheets.size < paths.length) throw new SheetError(UNREADABLE);
  return sheets;
}

/** Each cell comes as the text that a CSV would hold. A hidden sheet is listed, and not read. */
export async function readWorkbook(
  bytes: Uint8Array,
  limits: Limits,
  onProgress?: OnProgress,
): Promise<Sheet[]> {
  try {
    const book = readBook(bytes, limits);
    if (book.sheets.length === 0) throw new SheetError(UNREADABLE);
    const paths = book.sheets.flatMap(({ hidden, path }) => (hidden ? [] : (path ?? [])));
    const lines = await readSheets(bytes, book, paths, limits.rows + SPARE_LINES, onProgress);
    return book.sheets.map(({ name, hidden, path }) => ({
      name,
      hidden,
      dayZero: book.dayZero,
      width: lines.get(path)?.reduce((most, { cells }) => Math.max(most, cells.length), 0),
      lines: () => lines.get(path) ?? [],
    }));
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError(UNREADABLE);
  }
}
