import type { CalendarDate } from '../dates';
import { groupBy } from '../group-by';
import type { GroupMember } from './group';
import { whoIs } from './learn-people';
import { bornOf, SAME_AGE_YEARS } from './match-people';
import { nameKey, rankOf } from './names';

interface Candidate {
  member: GroupMember;
  /** What tells namesakes apart. Empty where it is not given. */
  traits: string[];
  /** From a birth date, or from an age that was given on any day. */
  born?: number;
}

function candidateOf(member: GroupMember, date: CalendarDate): Candidate {
  const { flight, birthDate, statedAge, form } = member;
  return {
    member,
    traits: [rankOf(member), flight, birthDate, form.sex, form.height].map(
      (trait) => trait?.toLowerCase() ?? '',
    ),
    born: bornOf(whoIs({ age: form.age, birthDate: birthDate ?? undefined, statedAge }, form.date ?? date)),
  };
}

/** How many traits agree. One that differs outweighs them all. */
function likeness({ traits, born }: Candidate, other: Candidate): number {
  const weigh = (agrees: boolean): number => (agrees ? 1 : -traits.length - 1);
  let sum =
    born === undefined || other.born === undefined ? 0 : weigh(Math.abs(born - other.born) <= SAME_AGE_YEARS);
  for (const [index, trait] of traits.entries())
    if (trait && other.traits[index]) sum += weigh(trait === other.traits[index]);
  return sum;
}

export interface Match {
  member: GroupMember;
  /** False where a namesake fits as well. */
  sure: boolean;
}

/** Finds each row's member by name, and among namesakes by what else the row gives. None is taken twice. */
export function matchMembers(
  rows: GroupMember[],
  members: GroupMember[],
  date: CalendarDate,
): Map<GroupMember, Match> {
  const byName = (list: GroupMember[]): Map<string, Candidate[]> =>
    groupBy(
      list.map((member) => candidateOf(member, date)),
      ({ member }) => nameKey(member.name),
    );
  const matches = new Map<GroupMember, Match>();
  const here = byName(members);
  for (const [name, namesakes] of byName(rows)) {
    const candidates = here.get(name) ?? [];
    const taken = new Set<number>();
    const fits = namesakes.map((row) => {
      const scores = Int8Array.from(candidates.map((candidate) => likeness(row, candidate)));
      return { row, scores, best: Math.max(...scores) };
    });
    for (const { row, scores } of fits.sort((a, b) => b.best - a.best)) {
      const score = Math.max(...scores.filter((_, index) => !taken.has(index)));
      const index = scores.findIndex((other, at) => other === score && !taken.has(at));
      const match = candidates[index];
      if (!match) break;
      taken.add(index);
      matches.set(row.member, {
        member: match.member,
        sure: scores.indexOf(score) === scores.lastIndexOf(score),
      });
    }
  }
  return matches;
}
