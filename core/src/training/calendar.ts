// Writes iCalendar files (RFC 5545).
import { addDays, type CalendarDate } from '../dates';

/** An event that takes a whole day. Importing one with the same `uid` again replaces it. */
export interface CalendarEvent {
  uid: string;
  date: CalendarDate;
  title: string;
  description?: string;
  remindDaysBefore?: number;
}

const LINE_BYTES = 75;

const escapeText = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
}

/** A long line goes on after a space on the next, and never breaks inside a character. */
function fold(line: string): string {
  let [folded, bytes] = ['', 0];
  for (const character of line) {
    if (bytes + utf8Length(character) > LINE_BYTES) [folded, bytes] = [`${folded}\r\n `, 1];
    folded += character;
    bytes += utf8Length(character);
  }
  return folded;
}

const compact = (time: string): string => time.replace(/[-:]|\.\d+/g, '');

export function calendarFile(events: CalendarEvent[], nowMs: number): string {
  const lines = events.flatMap(({ uid, date, title, description, remindDaysBefore: days }) => [
    'BEGIN:VEVENT',
    `UID:${escapeText(uid)}`,
    `DTSTAMP:${compact(new Date(nowMs).toISOString())}`,
    // A calendar keeps the copy with the higher number. Minutes fit its 32 bits.
    `SEQUENCE:${Math.floor(nowMs / 60_000)}`,
    `DTSTART;VALUE=DATE:${compact(date)}`,
    `DTEND;VALUE=DATE:${compact(addDays(date, 1))}`,
    `SUMMARY:${escapeText(title)}`,
    ...(description ? [`DESCRIPTION:${escapeText(description)}`] : []),
    'TRANSP:TRANSPARENT',
    ...(days
      ? [
          'BEGIN:VALARM',
          'ACTION:DISPLAY',
          `DESCRIPTION:${escapeText(title)}`,
          `TRIGGER:-P${days}D`,
          'END:VALARM',
        ]
      : []),
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//PFRA Calculator//EN', ...lines, 'END:VCALENDAR']
    .map((line) => `${fold(line)}\r\n`)
    .join('');
}
