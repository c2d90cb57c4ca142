import type { CalendarDate } from '../dates';
import { EMPTY_FORM, readForm, type FormReading, type TestForm } from '../entry/test-form';
import type { Patch } from '../records/kind';
import { scoreTest } from '../scoring/score';
import type { Score } from '../scoring/types';
import { editionFor } from '../standards/editions';
import type { Standards } from '../standards/types';
import type { AltitudeGroup } from '../terms';
import type { MemberFields } from './kinds';

export const MAX_MEMBERS = 2000;

export interface Group {
  id: string;
  name: string;
  date: CalendarDate;
  altitudeGroup: AltitudeGroup;
  /** The edition that scores every member. Set it from `editionFor` whenever the date is set. */
  standardsVersion: string;
  /** In roster order. */
  memberIds: string[];
  /** When the finish-line stopwatch was started. */
  startedAtMs: number | null;
}

/** Throws if this build lacks it. */
export const editionOfGroup = (group: Group): Standards => editionFor(group.date, group);

export interface GroupMember {
  personId?: string;
  name: string;
  rank?: string;
  flight?: string;
  birthDate: CalendarDate | null;
  /** What was given for this member, such as a test date of their own. The rest follows the group. */
  form: Partial<TestForm>;
}

export const NOBODY: GroupMember = { name: '', birthDate: null, form: {} };

/** Fields of `form` that it does not name stay as they are. */
export type MemberChanges = Partial<GroupMember>;

export function memberOf({
  personId,
  name = '',
  rank,
  flight,
  birthDate,
  ...fields
}: Partial<MemberFields>): GroupMember {
  const form = Object.entries(fields).filter(([field]) => field !== 'groupId' && field !== 'position');
  return { personId, name, rank, flight, birthDate: birthDate ?? null, form: Object.fromEntries(form) };
}

export const fieldsOf = ({ form, ...person }: MemberChanges): Patch<MemberFields> => ({ ...form, ...person });

export function withChanges<T extends MemberChanges>(member: T, changes: MemberChanges | null): T {
  return changes ? { ...member, ...changes, form: { ...member.form, ...changes.form } } : member;
}

export interface ScoredMember extends FormReading {
  personId?: string;
  name: string;
  rank: string;
  flight: string;
  form: TestForm;
  score: Score;
}

export function scoreMember(
  group: Pick<Group, 'date' | 'altitudeGroup' | 'standardsVersion'>,
  member: GroupMember,
): ScoredMember {
  const { date, altitudeGroup } = group;
  const form = { ...EMPTY_FORM, altitudeGroup, ...member.form, date: member.form.date ?? date };
  const { personId, name, rank = '', flight = '' } = member;
  const reading = readForm(form, { today: date, birthDate: member.birthDate, saved: group });
  return { personId, name, rank, flight, form, ...reading, score: scoreTest(reading.input) };
}

/** The same person on another day: who they are and their events, without any result. */
export function forNewTest({ form, ...person }: GroupMember): GroupMember {
  const lasting = ['sex', 'age', 'chart', 'height', 'strengthEvent', 'coreEvent', 'cardioEvent'];
  return {
    ...person,
    form: Object.fromEntries(Object.entries(form).filter(([field]) => lasting.includes(field))),
  };
}
