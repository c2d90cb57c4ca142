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

/** Slash dates are month first, as in the US, unless some date in the column can only be day first. */
export function dateReader<K extends string>(
  { columns, rows }: Table<K>,
  key: K,
  today: CalendarDate,
): DateReader {
  const column = columns[key];
  const numeric = (column ? rows : []).flatMap(({ cells }) => {
    const match = NUMERIC.exec(dayPart(cells[column?.index ?? 0] ?? ''));
    return match ? [{ first: Number(match[1]), second: Number(match[3]) }] : [];
  });
  const showsDayFirst = numeric.some(({ first, second }) => first > 12 && second <= 12);
  const showsMonthFirst = numeric.some(({ first, second }) => second > 12 && first <= 12);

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
      if (showsDayFirst !== showsMonthFirst) return showsDayFirst ? both.slice(1) : both.slice(0, 1);
      return match[2] === '.' ? both.reverse() : both;
    }
    if ((match = /^(\d{1,2})(?:st|nd|rd|th)?[\s./-]*([a-z]{3,9})[\s.,/-]*(\d{4}|\d{2})$/i.exec(text)))
      return [make(match[3], monthNamed(match[2] ?? ''), match[1])];
    if ((match = /^([a-z]{3,9})[\s./-]*(\d{1,2})(?:st|nd|rd|th)?[\s,/-]+(\d{4}|\d{2})$/i.exec(text)))
      return [make(match[3], monthNamed(match[1] ?? ''), match[2])];
    // A spreadsheet's own count of days.
    return /^[2-5]\d{4}(\.\d+)?$/.test(text) ? [addDays('1899-12-30', Math.floor(Number(text)))] : [];
  }
  const validReadings = (text: string): CalendarDate[] => [
    ...new Set(readings(dayPart(text)).filter(isCalendarDate)),
  ];

  return {
    otherReading: (text) => validReadings(text)[1] ?? null,
    read(text) {
      const [date, other] = validReadings(text);
      if (date === undefined) throw new SheetError(`${quoted(text)} is not a date, such as 2026-07-14`);
      if (other !== undefined && showsDayFirst)
        throw new SheetError(
          `${quoted(text)} could be month first or day first, since the file has both. Write it as ${date} or ${other}`,
        );
      return date;
    },
  };
}
