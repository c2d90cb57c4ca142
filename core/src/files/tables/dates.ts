import {
  addDays,
  dateFromParts,
  dateParts,
  isCalendarDate,
  MONTH_NAMES,
  type CalendarDate,
} from '../../dates';
import { parseStamp, type Stamp } from '../../records/stamp';
import { quoted, SheetError } from './problem';
import { DAY_ZERO, DAY_ZERO_1904 } from './source';
import type { Table } from './table';

const NUMERIC = /^(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d{2})$/;
const TIME_OF_DAY = /[T ,]+\d{1,2}:\d{2}[\d:.]*\s*([ap]m|Z|[+-]\d{2}:?\d{2})?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;

const dayPart = (text: string): string => text.trim().replace(TIME_OF_DAY, '').replace(WEEKDAY, '');

export function monthNamed(word: string): number {
  return (
    MONTH_NAMES.findIndex((name) => word.length >= 3 && name.toLowerCase().startsWith(word.toLowerCase())) + 1
  );
}

export function readStamp(text: string): Stamp {
  const stamp = parseStamp(text);
  if (stamp === null) throw new SheetError(`${quoted(text)} is not a time such as 2026-07-15T00:05:00.000Z`);
  return stamp;
}

export interface DateReader {
  read(text: string): CalendarDate;
  /** The date with day and month changed round, where nothing in the file rules that out. */
  otherReading(text: string): CalendarDate | null;
}

/** Which way round a column's dates are, as its heading or any of its values shows. */
function orderIn<K extends string>(table: Table<K>, key: K): { dayFirst: boolean; monthFirst: boolean } {
  const [column] = table.byKey.get(key) ?? [];
  const order = {
    dayFirst: /\bdd?\W?mm?\W?yy/i.test(column?.heading ?? ''),
    monthFirst: /\bmm?\W?dd?\W?yy/i.test(column?.heading ?? ''),
  };
  for (const { cells } of column ? table.lines() : []) {
    const [, first, , second] = NUMERIC.exec(dayPart(cells[column?.index ?? 0]?.slice(0, 60) ?? '')) ?? [];
    order.dayFirst ||= Number(first) > 12 && Number(second) <= 12;
    order.monthFirst ||= Number(second) > 12 && Number(first) <= 12;
  }
  return order;
}

export const looksLikeDate = (text: string): boolean =>
  /^(\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}|(19|20)\d{6}|\d{1,2}[ -]?[a-z]{3,9}[ ,-]*\d{2,4}|[a-z]{3,9} \d{1,2},? \d{4})$/i.test(
    dayPart(text),
  );

/** Slash dates are month first, as in the US, unless the column shows that they are day first. */
export function dateReader<K extends string>(table: Table<K>, key: K, today: CalendarDate): DateReader {
  // It takes a pass over the file, so it waits for a date that needs it.
  let order: ReturnType<typeof orderIn> | undefined;

  function make(
    year: string | undefined,
    month: string | number | undefined,
    day: string | undefined,
  ): CalendarDate {
    // A two-digit year is the latest one that is not ahead.
    const thisYear = dateParts(today).year;
    const full = year?.length === 2 ? thisYear - ((thisYear - Number(year)) % 100) : Number(year);
    return dateFromParts({ year: full, month: Number(month), day: Number(day) });
  }

  function readings(text: string): CalendarDate[] {
    let match = /^(\d{4})([/.-])(\d{1,2})\2(\d{1,2})$/.exec(text) ?? /^(\d{4})()(\d{2})(\d{2})$/.exec(text);
    if (match) return [make(match[1], match[3], match[4])];
    if ((match = NUMERIC.exec(text))) {
      const both = [make(match[4], match[1], match[3]), make(match[4], match[3], match[1])];
      const { dayFirst, monthFirst } = (order ??= orderIn(table, key));
      if (dayFirst !== monthFirst) return dayFirst ? both.slice(1) : both.slice(0, 1);
      return match[2] === '.' ? both.reverse() : both;
    }
    if ((match = /^(\d{1,2})(?:st|nd|rd|th)?[\s./-]*([a-z]{3,9})[\s.,/-]*(\d{4}|\d{2})$/i.exec(text)))
      return [make(match[3], monthNamed(match[2] ?? ''), match[1])];
    if ((match = /^([a-z]{3,9})[\s./-]*(\d{1,2})(?:st|nd|rd|th)?[\s,/-]+(\d{4}|\d{2})$/i.exec(text)))
      return [make(match[3], monthNamed(match[1] ?? ''), match[2])];
    // A spreadsheet's own count of days.
    if (!/^[2-5]\d{4}(\.\d+)?$/.test(text)) return [];
    if (table.sheet.dayZero === DAY_ZERO_1904)
      throw new SheetError(
        `${quoted(text)} could count days from 1900 or, as this workbook does, from 1904. Enter it as a date`,
      );
    return [addDays(DAY_ZERO, Math.floor(Number(text)))];
  }
  const validReadings = (text: string): CalendarDate[] => [
    ...new Set(readings(dayPart(text)).filter(isCalendarDate)),
  ];

  return {
    otherReading: (text) => validReadings(text)[1] ?? null,
    read(text) {
      const [date, other] = validReadings(text);
      if (date === undefined) throw new SheetError(`${quoted(text)} is not a date, such as 2026-07-14`);
      if (other !== undefined && order?.dayFirst)
        throw new SheetError(
          `${quoted(text)} could be month first or day first, since the file has both. Write it as ${date} or ${other}`,
        );
      return date;
    },
  };
}
