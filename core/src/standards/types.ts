import type { CalendarDate } from '../dates';
import type { ChartedEvent, Component, Sex } from '../terms';

export interface Source {
  title: string;
  date: CalendarDate;
  url: string;
}

export interface AgeBand {
  id: string;
  fromAge: number;
}

/** Rows run from the maximum to the minimum. Values are seconds, reps or shuttles. */
export interface EventChart {
  tenths: number[];
  /** Keyed by "male 25-29" and the like, and by "specwar-eod". */
  columns: Record<string, number[]>;
}

/** The first band also covers lower ratios, and the last one higher ratios. */
export interface WhtrBand {
  hundredths: number;
  tenths: number;
  risk: string;
}

/** One edition of the official tables. Points are tenths of a point; "by group" is by altitude group. */
export interface Standards {
  version: string;
  effectiveFrom: CalendarDate;
  sources: { manual: Source; charts: Source; specwarChart: Source };
  maxTenths: Record<Component, number>;
  passTenths: number;
  excellentTenths: number;
  tier2: { fromHundredths: number; maxBodyFatPct: Record<Sex, number> };
  /** The version whose body fat tables apply. Editions may share them. */
  bodyFatTables: string;
  ageBands: AgeBand[];
  events: Record<ChartedEvent, EventChart>;
  whtr: WhtrBand[];
  walk: { ageBands: AgeBand[]; secondsByGroup: Record<string, number[]> };
  altitudeGroups: { fromFeet: number; hamrShuttlesAdded: number }[];
  runAltitude: { upToSeconds: number; secondsOffByGroup: number[] }[];
  hamrLevels: { shuttles: number; practiceKmh: number }[];
}
