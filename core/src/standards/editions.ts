import type { CalendarDate } from '../dates';
import { EDITIONS } from './bundled';
import type { Standards } from './types';

/** The edition in force on a date, and the earliest for a date before them all. */
export function editionOn(date: CalendarDate): Standards {
  return EDITIONS.reduce((found, edition) => (edition.effectiveFrom <= date ? edition : found));
}

/** Undefined for a version that this build does not have. */
export function editionByVersion(version: string | null): Standards | undefined {
  return EDITIONS.find((edition) => edition.version === version);
}

/** A test or a group as it is stored. */
export interface Saved {
  date: CalendarDate;
  standardsVersion: string | null;
}

/**
 * The edition that scores a test or a group on `date`. A saved one keeps its own, unless its date moves into
 * another edition's period. Throws where this build lacks the edition to keep: no other may stand in for it.
 */
export function editionFor(date: CalendarDate, saved?: Saved): Standards {
  const inForce = editionOn(date);
  if (!saved || editionOn(saved.date) !== inForce) return inForce;
  const own = editionByVersion(saved.standardsVersion);
  if (!own) throw new RangeError(`This version of the app has no edition ${saved.standardsVersion}`);
  return own;
}
