import { groupBy } from '../group-by';
import type { GroupMember } from './group';
import { nameKey, rankOf } from './names';

interface Person {
  member: GroupMember;
  /** What tells namesakes apart. Empty where it is not given. */
  traits: string[];
}

const personOf = (member: GroupMember): Person => ({
  member,
  traits: [
    rankOf(member),
    member.flight,
    member.birthDate,
    member.form.sex,
    member.form.age,
    member.form.height,
  ].map((trait) => trait?.toLowerCase() ?? ''),
});

/** How many traits agree. One that differs outweighs them all. */
function likeness({ traits }: Person, other: Person): number {
  let sum = 0;
  for (const [index, trait] of traits.entries())
    if (trait && other.traits[index]) sum += trait === other.traits[index] ? 1 : -traits.length;
  return sum;
}

export interface Match {
  member: GroupMember;
  /** False where a namesake fits as well. */
  sure: boolean;
}

const byName = (members: GroupMember[]): Map<string, Person[]> =>
  groupBy(members.map(personOf), ({ member }) => nameKey(member.name));

/** Finds each row's member by name, and among namesakes by what else the row gives. None is taken twice. */
export function matchMembers(rows: GroupMember[], members: GroupMember[]): Map<GroupMember, Match> {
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
