import type { CalendarDate } from '../dates';
import type { ComponentScore } from '../scoring/types';
import type { AltitudeGroup, Category, Chart, Component, EventComponent, EventOf, Sex } from '../terms';
import type { Stamp } from './stamp';

export const TAGS = ['official', 'diagnostic'] as const;
export type Tag = (typeof TAGS)[number];
export const TAG_NAMES: Record<Tag, string> = { official: 'Official', diagnostic: 'Diagnostic' };

export const MAX_NOTE_LENGTH = 200;

/** The most tests that one import, and one account, may hold. */
export const MAX_TESTS = 10_000;

/** What was measured and what it scored. Null is "not known" or "not scored", never zero. */
export interface TestFacts {
  date: CalendarDate;
  sex: Sex | null;
  ageAtTest: number | null;
  ageBand: string | null;
  chart: Chart | null;
  altitudeGroup: AltitudeGroup | null;
  /** Both after the manual's rounding. */
  heightIn: number | null;
  waistIn: number | null;
  strengthEvent: EventOf<'strength'> | null;
  strengthValue: number | null;
  coreEvent: EventOf<'core'> | null;
  coreValue: number | null;
  cardioEvent: EventOf<'cardio'> | null;
  cardioValue: number | null;
  exempt: Record<Component, boolean>;
  didNotFinish: Record<EventComponent, boolean>;
  bodyFatPct: number | null;
  whtr: number | null;
  riskLevel: string | null;
  bodyCompPts: number | null;
  strengthPts: number | null;
  corePts: number | null;
  cardioPts: number | null;
  composite: number | null;
  prorated: boolean | null;
  minimumsMet: boolean | null;
  category: Category | null;
  tier2Flag: boolean | null;
  /** Absent in a legacy test and in one saved in format 1. Read it through `summarize`. */
  status?: Record<Component, ComponentScore['status']>;
  /** A legacy test was scored elsewhere and is never scored again. */
  source: 'app' | 'legacy';
  standardsVersion: string | null;
}

/** What the member adds when saving. */
export interface TestLabels {
  tag: Tag | null;
  note: string;
}

export interface TestRecord extends TestFacts, TestLabels {
  id: string;
  createdAt: Stamp;
  updatedAt: Stamp;
  deleted: false;
}

export interface Tombstone {
  id: string;
  updatedAt: Stamp;
  deleted: true;
}

/** What is stored and synced under one id. */
export type TestRow = TestRecord | Tombstone;
