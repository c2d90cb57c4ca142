// Groups are other people's data, so neither kind is synced.
import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import { FORM_FIELDS, type FormEdits } from '../entry/draft';
import type { Kind } from '../records/kind';
import type { AltitudeGroup } from '../terms';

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

export interface MemberFields extends FormEdits {
  groupId: string;
  /** Members stand in this order. */
  position?: number;
  name?: string;
  rank?: string;
  flight?: string;
  birthDate?: CalendarDate;
}

export const MEMBER: Kind<MemberFields> = {
  name: 'member',
  synced: false,
  fields: {
    ...FORM_FIELDS,
    groupId: z.string(),
    position: z.number(),
    name: z.string(),
    rank: z.string(),
    flight: z.string(),
    birthDate: z.iso.date(),
  },
  required: ['groupId'],
};
