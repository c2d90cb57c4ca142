// A member's result as a test for their own History.
import type { CalendarDate } from '../dates';
import { idFrom } from '../files/import/legacy-record';
import { liveWith, valuesOf, type Live } from '../records/envelope';
import { factsOf } from '../records/facts';
import { hasResults, saveRefusal } from '../records/scorable';
import { TEST } from '../records/schema';
import { memberOf, scoreMember, type ScoredMember } from './group';
import type { GroupFields } from './kinds';
import { errorLines } from './summary';

/** Why a member's result cannot go into their History, or null if it can. */
export function ownResultRefusal(member: ScoredMember, today: CalendarDate): string | null {
  const errors = errorLines(member);
  if (errors.length > 0) return `${errors.join('. ')}.`;
  const refusal = saveRefusal(member.input, member.date, today);
  return refusal ?? (hasResults(member.input) ? null : 'No result has been entered yet.');
}

/** It has the member's name, so that a leader with sixty such files sends each to the right person. */
export function fileNameOf({ name, date }: ScoredMember, what: string, extension: string): string {
  const words = name.slice(0, 60).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['pfra', what, ...words, date].join('-')}.${extension}`;
}

export const scoreRecord = (group: Live, member: Live): ScoredMember =>
  scoreMember(valuesOf(group) as unknown as GroupFields, memberOf(valuesOf(member)));

const SCORING_TERMS: (keyof GroupFields)[] = ['date', 'altitudeGroup', 'standardsVersion'];

/**
 * It names nobody. Its id comes from the member's, so a second import adds nothing. Its result is stamped with the last
 * change that could alter it, so a correction replaces it; it has no tag or note to replace the member's own.
 */
export function ownResultOf(group: Live, member: Live): Live {
  const { input, date } = scoreRecord(group, member);
  const updatedAt = SCORING_TERMS.map((field) => group.fields[field]?.updatedAt ?? '').reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    member.updatedAt,
  );
  const createdAt = member.fields.groupId?.updatedAt ?? updatedAt;
  return liveWith(
    { kind: TEST.name, id: idFrom(`member/${member.id}`) },
    { result: { value: { ...factsOf(input, date), createdAt }, updatedAt } },
  );
}
