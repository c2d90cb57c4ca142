import type { CalendarDate } from '../dates';
import { EMPTY_FORM, formFromInput, readForm, type FormReading, type TestForm } from '../entry/test-form';
import type { RosterRow } from '../files/roster/read-roster';
import { scoreTest } from '../scoring/score';
import type { Score } from '../scoring/types';
import { editionFor } from '../standards/editions';
import type { Standards } from '../standards/types';
import type { AltitudeGroup } from '../terms';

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
  name: string;
  birthDate: CalendarDate | null;
  /** What was given for this member. The rest follows the group. */
  form: Partial<TestForm>;
}

/** Fields of `form` that it does not name stay as they are. */
export type MemberChanges = Partial<GroupMember>;

export function withChanges<T extends MemberChanges>(member: T, changes: MemberChanges | null): T {
  return changes ? { ...member, ...changes, form: { ...member.form, ...changes.form } } : member;
}

export interface ScoredMember extends FormReading {
  name: string;
  form: TestForm;
  score: Score;
}

export function scoreMember(
  group: Pick<Group, 'date' | 'altitudeGroup' | 'standardsVersion'>,
  member: GroupMember,
): ScoredMember {
  const { date, altitudeGroup } = group;
  const form = { ...EMPTY_FORM, altitudeGroup, ...member.form, date };
  const reading = readForm(form, { today: date, birthDate: member.birthDate, saved: group });
  return { name: member.name, form, ...reading, score: scoreTest(reading.input) };
}

export function memberFromRoster(
  group: Pick<Group, 'altitudeGroup'>,
  { name, line, input, birthDate }: RosterRow,
): GroupMember {
  const inherited: TestForm = { ...EMPTY_FORM, altitudeGroup: group.altitudeGroup };
  const given = Object.entries(formFromInput(input, null)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(inherited[field as keyof TestForm]),
  );
  return { name: name || `Line ${line}`, birthDate, form: Object.fromEntries(given) };
}

/** The same person on another day: who they are and their events, without any result. */
export function forNewTest({ name, birthDate, form }: GroupMember): GroupMember {
  const lasting = ['sex', 'age', 'chart', 'height', 'strengthEvent', 'coreEvent', 'cardioEvent'];
  return {
    name,
    birthDate,
    form: Object.fromEntries(Object.entries(form).filter(([field]) => lasting.includes(field))),
  };
}
