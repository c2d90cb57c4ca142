import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import { faultIn, type AnyKind, type Kind, type Patch } from '../records/kind';
import { PROFILE } from '../records/profile';
import { TAGS, type SavedTest, type Tag, type TestLabels } from '../records/types';
import type { TestForm } from './test-form';

/** The fields of a form that someone gave. The rest follow the profile, or the group. */
export type FormEdits = { [F in keyof TestForm]?: NonNullable<TestForm[F]> };

const text = z.string();
const texts = z.record(text, text);
const flag = z.boolean();
const eventFlags = { strength: flag, core: flag, cardio: flag };
const { sex, chart, defaultAltitudeGroup, strengthEvent, coreEvent, cardioEvent } = PROFILE.fields;

export const FORM_FIELDS: Kind<FormEdits>['fields'] = {
  sex,
  chart,
  strengthEvent,
  coreEvent,
  cardioEvent,
  altitudeGroup: defaultAltitudeGroup,
  date: z.iso.date(),
  age: text,
  height: text,
  waist: text,
  strengthValue: text,
  coreValue: text,
  cardioValue: text,
  hamrByLevel: flag,
  hamrLevel: text,
  hamrShuttle: text,
  exempt: z.object({ bodyComp: flag, ...eventFlags }),
  didNotFinish: z.object(eventFlags),
  bodyFat: text,
  bodyFatByTape: flag,
  tape: texts,
  guide: texts,
  setAside: texts,
};

/** A test that stands in front of the member's own without touching it: someone else's, or a saved one. */
export interface Front {
  edits: Patch<FormEdits & TestLabels>;
  /** The test that is being corrected, as it was when that began. Absent for someone else's. */
  original?: SavedTest;
}

export interface DraftFields extends FormEdits {
  tag?: Tag;
  /** As typed, so it may be too long to save. */
  note?: string;
  /** The day on which a result was last typed in the member's own test. */
  typedOn?: CalendarDate;
  front?: Front;
  /** What was typed before storage opened. Only then is it known whose test is on the form, and in which events. */
  early?: Partial<TestForm & TestLabels>;
  /** The day on which Score was pressed. It is the test's date until another is chosen or a result changes. */
  scoredOn?: CalendarDate;
  /** The id that the test will have, so that two tabs which save one draft make one test. */
  testId?: string;
}

const areEdits = (edits: unknown): boolean =>
  edits instanceof Object && faultIn(DRAFT as AnyKind, { ...edits }) === undefined;
const front = z.custom<Front>((value) => areEdits((value as Partial<Front> | null)?.edits));
const early = z.custom<NonNullable<DraftFields['early']>>(areEdits);

/** The test on Calculate, while it is typed. */
export const DRAFT: Kind<DraftFields> = {
  name: 'draft',
  synced: false,
  single: true,
  passing: true,
  fields: {
    ...FORM_FIELDS,
    tag: z.enum(TAGS),
    note: text,
    testId: text,
    scoredOn: z.iso.date(),
    typedOn: z.iso.date(),
    early,
    front,
  },
};
