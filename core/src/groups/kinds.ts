// Groups are other people's data, so none of their kinds is synced.
import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import { FORM_FIELDS, type FormEdits } from '../entry/draft';
import type { Kind } from '../records/kind';
import type { AltitudeGroup } from '../terms';
import type { StatedAge } from './stated-age';

export interface GroupFields {
  name: string;
  date: CalendarDate;
  altitudeGroup: AltitudeGroup;
  standardsVersion: string;
  /** When the finish-line stopwatch was started. */
  startedAtMs?: number;
}

export const GROUP: Kind<GroupFields> = {
  name: 'group',
  synced: false,
  fields: {
    name: z.string(),
    date: z.iso.date(),
    altitudeGroup: FORM_FIELDS.altitudeGroup,
    standardsVersion: z.string(),
    startedAtMs: z.number(),
  },
  required: ['name', 'date', 'altitudeGroup', 'standardsVersion'],
};

type Usual = 'sex' | 'chart' | 'height' | 'strengthEvent' | 'coreEvent' | 'cardioEvent' | 'exempt';

export interface PersonFields extends Pick<FormEdits, Usual> {
  name: string;
  rank?: string;
  flight?: string;
  birthDate?: CalendarDate;
  statedAge?: StatedAge;
}

export interface Person extends PersonFields {
  id: string;
}

const statedAge = z.object({ years: z.int(), on: z.iso.date() });
const { sex, chart, height, strengthEvent, coreEvent, cardioEvent, exempt } = FORM_FIELDS;

/** Someone on the leader's roster, as they are now. */
export const PERSON: Kind<PersonFields> = {
  name: 'person',
  synced: false,
  fields: {
    ...{ sex, chart, height, strengthEvent, coreEvent, cardioEvent, exempt },
    name: z.string(),
    rank: z.string(),
    flight: z.string(),
    birthDate: z.iso.date(),
    statedAge,
  },
  required: ['name'],
};

/** One person's entry in one group test. It holds all that scores it, so no later change to the person alters it. */
export interface MemberFields extends FormEdits {
  groupId: string;
  personId?: string;
  /** Members stand in this order. */
  position?: number;
  name?: string;
  rank?: string;
  flight?: string;
  birthDate?: CalendarDate;
  /** An age from another day. It counts only while no `age` is given, which is the age on the day of the test. */
  statedAge?: StatedAge;
}

export const MEMBER: Kind<MemberFields> = {
  name: 'member',
  synced: false,
  fields: {
    ...FORM_FIELDS,
    groupId: z.string(),
    personId: z.string(),
    position: z.number(),
    name: z.string(),
    rank: z.string(),
    flight: z.string(),
    birthDate: z.iso.date(),
    statedAge,
  },
  required: ['groupId'],
};

export interface NewcomerFields {
  /** A member's fields, under the id of the group that they will join, or under the roster's own key. */
  typed?: Record<string, Record<string, unknown>>;
  /** The ids of the people who are ticked, under the id of the group that they will join. */
  picked?: Record<string, string[]>;
}

/** Members and people who are being typed in or picked, and are not yet added. */
export const NEWCOMERS: Kind<NewcomerFields> = {
  name: 'newcomers',
  synced: false,
  single: true,
  passing: true,
  fields: {
    typed: z.record(z.string(), z.record(z.string(), z.unknown())),
    picked: z.record(z.string(), z.array(z.string())),
  },
};
