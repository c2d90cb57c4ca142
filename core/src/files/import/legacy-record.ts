import { v5 } from 'uuid';
import { dateParts, formatDate, type CalendarDate } from '../../dates';
import type { Stamp } from '../../records/stamp';
import type { TestFacts, TestLabels, TestRecord } from '../../records/types';
import { LIMITS, type Limit } from '../../scoring/limits';
import type { EventId } from '../../terms';
import type { DateReader } from '../tables/dates';
import { quoted, SheetError } from '../tables/problem';

/** Ours alone. Changing it would make every file import again as new tests. */
const NAMESPACE = '5f0c1d9e-8a47-4b53-9c2e-7d61b0a3e4f8';

/** Earlier standards had a shorter run, so a time may be faster than today's limit. */
export const legacyLimit = (event: EventId): Limit =>
  event === 'run2mi' ? { ...LIMITS.run2mi, min: 300 } : LIMITS[event];

/** Longer than any career. */
const OLDEST_YEARS = 50;

/** A date that is ahead, or from before anyone's service, is a slip, and would set the month that the next test is due. */
export function pastDate(dates: DateReader, today: CalendarDate): (text: string) => CalendarDate {
  return (text) => {
    const date = dates.read(text);
    const old = dateParts(today).year - dateParts(date).year > OLDEST_YEARS;
    if (date <= today && !old) return date;
    throw new SheetError(
      `${quoted(text)} reads as ${formatDate(date, 'long')}, which is ${old ? `over ${OLDEST_YEARS} years ago` : 'in the future'}`,
    );
  };
}

export const idFrom = (identity: string): string => v5(identity, NAMESPACE);

/** The id comes from `identity` and the stamp is old, so importing again adds nothing and undoes no edit. */
export function legacyRecord(
  identity: string,
  content: TestFacts & TestLabels,
  stamp: Stamp = `${content.date}T00:00:00.000Z`,
): TestRecord {
  return { id: idFrom(identity), ...content, createdAt: stamp, updatedAt: stamp, deleted: false };
}
