import type { CalendarDate } from '../dates';
import type { ComponentScore } from '../scoring/types';
import type { AltitudeGroup, Category, Chart, Component, EventComponent, EventOf, Sex } from '../terms';
import type { Stamp } from './stamp';

export const TAGS = ['official', 'diagnostic'] as const;
export type Tag = (typeof TAGS)[number];
export const TAG_NAMES: Record<Tag, string> = { official: 'Official', diagnostic: 'Diagnostic' };

/** A test without a tag is practice. Files and records still hold no tag for it. */
export const tagName = (tag: Tag | null): string => (tag === null ? 'Practice' : TAG_NAMES[tag]);

export const MAX_NOTE_LENGTH = 200;

/** As much of a note as a test holds, never ending in half of an emoji. */
export const fittedNote = (note: string): string =>
  note.length <= MAX_NOTE_LENGTH ? note : note.slice(0, MAX_NOTE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');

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
  /** Each component as it was judged. Absent from a legacy test, and from one saved in format 1. */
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

export interface TestResult extends TestFacts {
  createdAt: Stamp;
}

/** A saved test's three fields. Inputs and points are one, so that a merge never mixes two versions of them. */
export interface TestFields {
  result: TestResult;
  tag?: Tag;
  note?: string;
}

/** A saved test as screens read it. */
export interface SavedTest extends TestResult, TestLabels {
  id: string;
}

/** A saved test in one flat object, as files and `/sync/tests` have it. */
export interface TestRecord extends SavedTest {
  updatedAt: Stamp;
  deleted: false;
}

export type TestRow = TestRecord | { id: string; updatedAt: Stamp; deleted: true };
