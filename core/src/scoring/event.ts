import { at } from '../at';
import { ageBandFor } from '../standards/bands';
import { EVENT_INFO, type ChartedEvent, type EventId } from '../terms';
import { correctForAltitude } from './altitude';
import type { ComponentScore, EventValue, Member } from './types';

/** The member's column of the points charts, or null until sex and age are known. */
export function columnFor({ edition, chart, sex, age }: Member): string | null {
  if (chart === 'specwar-eod') return chart;
  return sex === null || age === null ? null : `${sex} ${ageBandFor(age, edition).id}`;
}

/** For a member who has no column yet: "Needs age". */
export const lackOf = ({ sex, age }: Pick<Member, 'sex' | 'age'>): string =>
  `Needs ${sex !== null ? 'age' : age !== null ? 'sex' : 'sex and age'}`;

export interface ChartLookup {
  /** The recorded value after the altitude correction. */
  corrected: number;
  /** The value printed in the row earned, or in the minimum's row when that was missed. */
  rowValue: number;
  tenths: number;
}

/** A row means "this or better". Below the last row there are no points (3.7.4). */
export function lookUp(event: ChartedEvent, recorded: number, member: Member): ChartLookup | null {
  const column = columnFor(member);
  const { tenths, columns } = member.edition.events[event];
  const values = column === null ? undefined : columns[column];
  if (!values) return null;
  const corrected = correctForAltitude(event, recorded, member.altitudeGroup, member.edition);
  const row = EVENT_INFO[event].lowerIsBetter
    ? values.findIndex((value) => corrected <= value)
    : values.findIndex((value) => corrected >= value);
  return { corrected, rowValue: at(values, row), tenths: row === -1 ? 0 : at(tenths, row) };
}

/** The slowest passing walk in seconds (Tables 3.1, A3.2 and A3.3), or null until sex and age are known. */
export function walkLimit({ edition: { walk }, sex, age, altitudeGroup }: Member): number | null {
  if (sex === null || age === null) return null;
  return walk.secondsByGroup[`${sex} ${ageBandFor(age, walk).id}`]?.[altitudeGroup] ?? null;
}

export const BLANK: ComponentScore = { status: 'blank', tenths: null };

export function scoreEvent(event: EventId, value: EventValue, member: Member): ComponentScore {
  if (value === null) return BLANK;
  if (value === 'DNF') return { status: 'dnf', tenths: event === 'walk2km' ? null : 0 };
  if (event === 'walk2km') {
    const limit = walkLimit(member);
    return limit === null ? BLANK : { status: value <= limit ? 'met' : 'missed', tenths: null };
  }
  const found = lookUp(event, value, member);
  return found ? { status: found.tenths > 0 ? 'met' : 'missed', tenths: found.tenths } : BLANK;
}
