import { formatTime } from '../../format';
import { limitError, type Limit } from '../../scoring/limits';
import { within } from './numbers';
import { quoted, SheetError } from '../tables/problem';

const CLOCK =
  /^(?:(1\/1\/1900|01\/01\/1900|1900-01-01)[ T])?(\d{1,2}):([0-5]\d)(?::([0-5]\d))?(?:[.,]0+)?\s*([ap]m)?$/i;
const SPELLED =
  /^(?:(\d{1,2})\s*(?:m|mins?|minutes?|['’′]))?\s*(?:(\d{1,4})\s*(?:s|secs?|seconds?|["”″])?)?$/i;

/**
 * A spreadsheet takes a typed 15:30 for hours and minutes and writes 15:30:00, 3:30 PM or a fraction of a
 * day. With no hours, as in 0:13:25, it is minutes and seconds.
 */
function fromClock(limit: Limit, hours: number, minutes: number, seconds: number): number {
  const literal = hours * 3600 + minutes * 60 + seconds;
  return seconds === 0 && literal > limit.max ? hours * 60 + minutes : literal;
}

/** The one reading that the event allows. */
function onlyReading(limit: Limit, readings: number[], text: string): number | undefined {
  const [only, other] = [...new Set(readings)].filter((seconds) => limitError(limit, seconds) === null);
  if (only !== undefined && other !== undefined)
    throw new SheetError(
      `${quoted(text)} could be ${formatTime(only)} or ${formatTime(other)}. Write it with a colon`,
    );
  return only;
}

/** 930 may be 9:30 or 930 seconds. */
function fromDigits(limit: Limit, digits: number, text: string): number {
  const asClock = digits >= 100 && digits % 100 < 60 ? [Math.floor(digits / 100) * 60 + (digits % 100)] : [];
  return onlyReading(limit, [...asClock, digits, digits * 60], text) ?? digits;
}

/** A time of day, which no person typed as such. Five past midnight may have been 0:05 or 0:05:00. */
function fromTimeOfDay(limit: Limit, hours: number, minutes: number, seconds: number, text: string): number {
  const either = hours + seconds === 0 ? onlyReading(limit, [minutes, minutes * 60], text) : undefined;
  return either ?? fromClock(limit, hours, minutes, seconds);
}

function secondsIn(limit: Limit, text: string, heading: string): number {
  const plain = /^(\d{1,2}):([0-5]\d)$/.exec(text);
  if (plain) return Number(plain[1]) * 60 + Number(plain[2]);

  const clock = CLOCK.exec(text);
  if (clock) {
    const [, secondDay, first, minutes, seconds, half] = clock;
    if (seconds === undefined && !half && !secondDay) return Number(first) * 60 + Number(minutes);
    const hours = half ? (Number(first) % 12) + (/p/i.test(half) ? 12 : 0) : Number(first);
    return (half ? fromTimeOfDay : fromClock)(
      limit,
      hours + (secondDay ? 24 : 0),
      Number(minutes),
      Number(seconds ?? 0),
      text,
    );
  }
  if (/^[01][.,]\d+$/.test(text) && (text.length > 5 || limit.min >= 120)) {
    const total = Math.round(Number(text.replace(',', '.')) * 86_400);
    return fromTimeOfDay(limit, Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60, text);
  }
  if (/^\d+$/.test(text)) {
    const inSeconds = /\b(s|secs?|seconds)\b/i.test(heading) && !/min|mm/i.test(heading);
    return inSeconds ? Number(text) : fromDigits(limit, Number(text), text);
  }
  const spelled = SPELLED.exec(text);
  if (spelled) return Number(spelled[1] ?? 0) * 60 + Number(spelled[2] ?? 0);
  if (/^\d+[.,]\d+$/.test(text))
    throw new SheetError(
      `${quoted(text)} could be decimal minutes or minutes and seconds. Write it with a colon`,
    );
  throw new SheetError(`${quoted(text)} is not a time in minutes and whole seconds, such as 15:30`);
}

export const readTime = (limit: Limit, text: string, heading: string): number =>
  within(limit, secondsIn(limit, text.replace(/^'/, ''), heading), text);
