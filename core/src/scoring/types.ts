import type { Standards } from '../standards/types';
import type { AltitudeGroup, Category, Chart, Component, EventOf, Sex } from '../terms';

/** The charts, and what selects a column of them. Null is "not given". */
export interface Member {
  edition: Standards;
  sex: Sex | null;
  age: number | null;
  chart: Chart;
  altitudeGroup: AltitudeGroup;
}

/** Seconds, reps or shuttles as recorded, "did not finish", or blank. Zero is a result. */
export type EventValue = number | 'DNF' | null;

/** One test as measured. Its numbers lie within `LIMITS`; rounding is the scorer's job. */
export interface TestInput extends Member {
  heightIn: number | null;
  waistIn: number | null;
  strengthEvent: EventOf<'strength'>;
  strengthValue: EventValue;
  coreEvent: EventOf<'core'>;
  coreValue: EventValue;
  cardioEvent: EventOf<'cardio'>;
  cardioValue: EventValue;
  exempt: Record<Component, boolean>;
  bodyFatPct: number | null;
}

export interface ComponentScore {
  /** "blank" also covers a result whose chart is not known yet. */
  status: 'blank' | 'exempt' | 'met' | 'missed' | 'dnf';
  /** Null where no points are at stake or known: blank, exempt, and the walk. */
  tenths: number | null;
}

export interface BodyScore {
  heightHalves: number;
  waistHalves: number;
  hundredths: number;
  tenths: number;
  risk: string;
}

export type Tier2 = 'none' | 'needed' | 'met' | 'notMet';

export interface Score {
  components: Record<Component, ComponentScore>;
  /** Null when blank or exempt from the start. It stays after a Tier 2 pass. */
  body: BodyScore | null;
  /** The points of the components scored so far. */
  earnedTenths: number;
  /** The maximum of every component that counts, blank ones included. */
  availableTenths: number;
  /** Null while a component is blank, and when there is nothing to score. */
  compositeTenths: number | null;
  prorated: boolean;
  minimumsMet: boolean;
  category: Category;
  tier2: Tier2;
}
