import { addDays, type CalendarDate } from '../../../dates';

/** What a number format makes of a number. A "clock" has hours and minutes alone. */
export type Shape = 'number' | 'percent' | 'date' | 'clock' | 'time';

/** The formats that a workbook refers to by id alone (ECMA-376, 18.8.30). */
function builtInShape(id: number): Shape {
  if (id === 9 || id === 10) return 'percent';
  if (id === 18 || id === 20) return 'clock';
  if ([19, 21, 45, 46, 47].includes(id)) return 'time';
  return (id >= 14 && id <= 17) || id === 22 || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)
    ? 'date'
    : 'number';
}

export function shapeOf(id: number, code: string | undefined): Shape {
  if (code === undefined) return builtInShape(id);
  // Quoted text, colours and locales say nothing of the number. [h] and [mm] do.
  const bare = code.slice(0, 255).replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general|am\/pm/gi, '');
  if (/[dy]|mmm/i.test(bare)) return 'date';
  if (/[sm]/i.test(bare)) return /h/i.test(bare) && !/s/i.test(bare) ? 'clock' : 'time';
  return bare.includes('%') ? 'percent' : 'number';
}

/** A spreadsheet keeps and shows 15 digits: a cell that shows 35 may be stored as 34.99999999999999. */
export const toShownDigits = (value: number): number => Number(value.toPrecision(15));

const two = (value: number): string => String(value).padStart(2, '0');
/** No date that people keep is this close to day zero. It is a time of over 24 hours. */
const FIRST_DATE = 61;
const LAST_DATE = 2_900_000;

/** A number as a CSV would hold it, with nothing rounded away. */
export function shownAs(value: number, shape: Shape, dayZero: CalendarDate): string {
  if (shape === 'percent') return `${toShownDigits(value * 100)}%`;
  if (shape === 'number' || !(value >= 0 && value < LAST_DATE)) return String(toShownDigits(value));
  if (shape === 'date' && value >= FIRST_DATE) return addDays(dayZero, Math.floor(value + 1e-9));
  const tenths = Math.round(value * 864_000);
  const clock = `${Math.floor(tenths / 36_000)}:${two(Math.floor(tenths / 600) % 60)}`;
  if (shape === 'clock' && tenths % 600 === 0) return clock;
  return `${clock}:${two(Math.floor(tenths / 10) % 60)}${tenths % 10 === 0 ? '' : `.${tenths % 10}`}`;
}
