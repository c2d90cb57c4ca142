import type { CalendarDate } from '../dates';
import { EMPTY_FORM, readForm, type FormReading, type TestForm } from '../entry/test-form';
import { readTyped } from '../entry/typed';
import type { Live } from '../records/envelope';
import { readRecord, type Patch } from '../records/kind';
import { LIMITS } from '../scoring/limits';
import { scoreTest } from '../scoring/score';
import type { Score } from '../scoring/types';
import { editionFor } from '../standards/editions';
import type { Standards } from '../standards/types';
import type { AltitudeGroup, Component } from '../terms';
import { MEMBER, type MemberFields } from './kinds';
import { carriedAge, type StatedAge } from './stated-age';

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
}

/** Throws if this build lacks it. */
export const editionOfGroup = (group: Group): Standards => editionFor(group.date, group);

export interface GroupMember {
  personId?: string;
  name: string;
  rank?: string;
  flight?: string;
  birthDate: CalendarDate | null;
  statedAge?: StatedAge;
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
  statedAge,
  ...fields
}: Partial<MemberFields>): GroupMember {
  const form = Object.entries(fields).filter(([field]) => field !== 'groupId' && field !== 'position');
  return {
    personId,
    name,
    rank,
    flight,
    birthDate: birthDate ?? null,
    statedAge,
    form: Object.fromEntries(form),
  };
}

export const memberIn = (record: Live): GroupMember => memberOf(readRecord(MEMBER, record) ?? {});

export const positionOf = ({ fields }: Live): number => Number(fields.position?.value ?? 0);

export const fieldsOf = ({ form, ...person }: MemberChanges): Patch<MemberFields> => ({ ...form, ...person });

export function withChanges<T extends MemberChanges>(member: T, changes: MemberChanges | null): T {
  return changes ? { ...member, ...changes, form: { ...member.form, ...changes.form } } : member;
}

export interface ScoredMember extends FormReading {
  personId?: string;
  name: string;
  rank: string;
  flight: string;
  /** Its `age` is the typed one, or one carried from another day while the charts are sure. */
  form: TestForm;
  /** No age that can be read was given, or a birthday could have changed the chart since one was. */
  needsAge: boolean;
  score: Score;
}

export function scoreMember(
  group: Pick<Group, 'date' | 'altitudeGroup' | 'standardsVersion'>,
  member: GroupMember,
): ScoredMember {
  const { date, altitudeGroup } = group;
  const form = { ...EMPTY_FORM, altitudeGroup, ...member.form, date: member.form.date ?? date };
  const { personId, name, rank = '', flight = '', birthDate, statedAge } = member;
  if (statedAge && birthDate === null && member.form.age === undefined)
    form.age = String(carriedAge(statedAge, form.date, editionFor(form.date, group)) ?? '');
  const reading = readForm(form, { today: date, birthDate, saved: group });
  const needsAge = birthDate === null && reading.input.age === null;
  return { personId, name, rank, flight, form, needsAge, ...reading, score: scoreTest(reading.input) };
}

/** Whether anything was recorded for a component, whether or not it can be scored yet. */
export function isTested({ form, input }: ScoredMember, component: Component): boolean {
  if (component === 'bodyComp') return form.waist.trim() !== '';
  return input[`${component}Value`] !== null || form[`${component}Value`].trim() !== '';
}

export const countAgesNeeded = (members: ScoredMember[]): number =>
  members.filter(({ needsAge }) => needsAge).length;

/** How many are scored at another altitude than their group's. */
export const countOwnAltitudes = (
  { altitudeGroup }: Pick<Group, 'altitudeGroup'>,
  members: ScoredMember[],
): number => members.filter(({ form }) => form.altitudeGroup !== altitudeGroup).length;

/** Before a test leaves `date`, an age that was typed for that day is tied to it. Null where there is none to tie. */
export function datedAge({ age = '' }: GroupMember['form'], date: CalendarDate): Patch<MemberFields> | null {
  const years = readTyped(LIMITS.age, age).value;
  return years === null ? null : { age: null, statedAge: { years, on: date } };
}

/** Whether a member would be asked their age, were their test moved from one date to other terms. */
export function needsAgeAfterMove(
  member: GroupMember,
  from: CalendarDate,
  to: Parameters<typeof scoreMember>[0],
): boolean {
  const { age, ...form } = member.form;
  const statedAge = !form.date && datedAge({ age }, from)?.statedAge;
  return scoreMember(to, statedAge ? { ...member, form, statedAge } : member).needsAge;
}
