import { ageOn, formatDate, type CalendarDate } from '../dates';
import { ageBandFor } from '../standards/bands';
import type { Standards } from '../standards/types';

/** An age that was given without a birth date, and the day on which it was true. */
export interface StatedAge {
  years: number;
  on: CalendarDate;
}

/** The least and the most that someone can be on a date. They are the same on an anniversary of the statement. */
export function possibleAges({ years, on }: StatedAge, date: CalendarDate): [least: number, most: number] {
  const least = years + ageOn(on, date);
  return [least, on.slice(5) === date.slice(5) ? least : least + 1];
}

/** An age that gives the right charts on a date. Null where a birthday could have changed one, the walk's included. */
export function carriedAge(stated: StatedAge, date: CalendarDate, edition: Standards): number | null {
  const [least, most] = possibleAges(stated, date);
  if ([edition, edition.walk].some((bands) => ageBandFor(least, bands) !== ageBandFor(most, bands)))
    return null;
  return date < stated.on ? most : least;
}

/** "29 on 7 Oct 2026". */
export const describeStatedAge = ({ years, on }: StatedAge): string => `${years} on ${formatDate(on)}`;
