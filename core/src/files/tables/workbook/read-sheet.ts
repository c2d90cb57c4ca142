import type { CalendarDate } from '../../../dates';
import { NO_SAVED_VALUE } from '../row-reader';
import { MAX_COLUMNS, type Line } from '../source';
import { shownAs, type Shape } from './shown';
import { createRichText, xmlParser } from './xml';

/** What the sheets of a workbook share. */
export interface Book {
  strings: string[];
  /** By style. */
  shapes: Shape[];
  dayZero: CalendarDate;
  /** It was written by a program that works out no formulas, and saves 0 for each. */
  uncalculated: boolean;
  /** Told the length of each cell's text. It throws when there is too much. */
  count(characters: number): void;
}

/** Cells that only have a style, and rows of nothing else, can fill a sheet to its last row. */
const EMPTY_CELL = /<c r="[^<>]*\/>/g;
const EMPTY_ROW = /<row r="[^<>]*(?:\/>|><\/row>)/g;

/** "I3" is line 3, column 8. */
function addressOf(reference: string): { line: number; column: number } {
  let [column, at] = [0, 0];
  for (; reference.charCodeAt(at) >= 65; at += 1) column = column * 26 + (reference.charCodeAt(at) & 31);
  return { line: Number(reference.slice(at)), column: column - 1 };
}

/** A merged cell's value goes to each row that it covers and that has something else in it. */
function fillMerged(lines: Line[], ranges: string[]): void {
  const indexOf = new Map(lines.map(({ line }, index) => [line, index]));
  // Real ranges do not overlap, so they cannot cover more than there is.
  let budget = lines.length * MAX_COLUMNS;
  for (const range of ranges) {
    const [from, to] = range.split(':').map(addressOf);
    const top = indexOf.get(from?.line ?? 0) ?? lines.length;
    const text = from && lines[top]?.cells[from.column];
    if (!from || !to || !text) continue;
    for (
      let index = top, row = lines[top];
      row && row.line <= to.line && (budget -= 1) > 0;
      row = lines[(index += 1)]
    ) {
      while (row.cells.length < from.column) row.cells.push('');
      row.cells[from.column] = text;
      if (to.column > from.column)
        (row.spans ??= []).push([from.column, Math.min(to.column, MAX_COLUMNS - 1)]);
    }
  }
}

export interface SheetReader {
  /** Returns false once it has `maxLines`, which is more than anyone may use. */
  write(xml: string): boolean;
  end(): Line[];
}

export function createSheetReader(book: Book, maxLines: number): SheetReader {
  const lines: Line[] = [];
  const merged: string[] = [];
  const inline = createRichText();
  let row: Line = { line: 0, cells: [] };
  let cell = { column: -1, type: 'n', style: 0, formula: false, saved: false, value: '' };
  let inValue = false;

  function textOfCell(): string {
    const { type, style, formula, saved, value } = cell;
    if (type === 'inlineStr') return inline.take();
    if (formula && ((value === '' && !(saved && type === 'str')) || (value === '0' && book.uncalculated)))
      return NO_SAVED_VALUE;
    if (value === '') return '';
    if (type === 's') return book.strings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? shownAs(Number(value), book.shapes[style] ?? 'number', book.dayZero) : value;
  }

  const parser = xmlParser({
    open(name, attribute) {
      if (name === 'c') {
        const reference = attribute('r');
        const column = reference ? addressOf(reference).column : cell.column + 1;
        cell = {
          column,
          type: attribute('t') ?? 'n',
          style: Number(attribute('s') ?? 0),
          formula: false,
          saved: false,
          value: '',
        };
      } else if (name === 'v') inValue = cell.saved = true;
      else if (name === 'f') cell.formula = true;
      else if (name === 'row') {
        row = { line: Number(attribute('r') ?? row.line + 1), cells: [] };
        cell.column = -1;
      } else if (name === 'mergeCell') merged.push(attribute('ref') ?? '');
      else inline.open(name, attribute);
    },
    text: (text) => (inValue ? void (cell.value += text) : inline.text(text)),
    close(name) {
      if (name === 'v') inValue = false;
      else if (name === 'c') {
        const text = textOfCell();
        if (text.trim() === '' || cell.column >= MAX_COLUMNS) return;
        book.count(text.length + Math.max(1, cell.column - row.cells.length));
        while (row.cells.length < cell.column) row.cells.push('');
        row.cells[cell.column] = text;
      } else if (name !== 'row') inline.close(name);
      else if (row.cells.length > 0) lines.push(row);
    },
  });

  return {
    write(xml) {
      parser.write(xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, ''));
      return lines.length < maxLines;
    },
    end() {
      if (lines.length < maxLines) parser.end();
      fillMerged(lines, merged);
      return lines;
    },
  };
}
