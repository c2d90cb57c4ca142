// The figures of a commander's summary.
import { at } from '../at';
import type { CalendarDate } from '../dates';
import { groupBy } from '../group-by';
import { tier2Pass } from '../planning/tier2';
import { changeIn, lastComparable } from '../records/compare';
import { factsOf } from '../records/facts';
import type { TestFacts } from '../records/types';
import { editionByVersion } from '../standards/editions';
import type { Standards } from '../standards/types';
import { COMPONENTS, type Component } from '../terms';
import { scoreMember, type Group, type GroupMember, type ScoredMember } from './group';
import { averageOf, hasFailed, isNearFailing, summarizeGroup } from './summary';

/** A pass rate is `passed` out of `decided`. */
export interface Tally {
  /** Excellent or Satisfactory, estimates included. */
  passed: number;
  /** Those, and everyone who `hasFailed`. Any other unfinished test counts neither way. */
  decided: number;
  averageTenths: number | null;
}

export const hasPassed = ({ score }: ScoredMember): boolean =>
  score.category === 'Excellent' || score.category === 'Satisfactory';

/** A failure that the body fat assessment, still to be taken, could turn into a pass. */
export const mayPassByTier2 = ({ input, score }: ScoredMember): boolean =>
  score.tier2 === 'needed' && tier2Pass(input) !== null;

export function tallyOf(members: ScoredMember[]): Tally {
  const passed = members.filter(hasPassed).length;
  const { averageTenths } = summarizeGroup(members);
  return { passed, decided: passed + members.filter(hasFailed).length, averageTenths };
}

export interface ComponentTally {
  component: Component;
  /** Of the members who earn points in it, which those who are exempt or walk do not. */
  averageTenths: number | null;
  maxTenths: number;
  /** Missed the minimum, or did not finish. */
  failed: number;
}

export function tallyComponents(members: ScoredMember[], edition: Standards): ComponentTally[] {
  return COMPONENTS.map((component) => {
    // A waist that Tier 2 set aside still counts here, or the largest waists would vanish from the average.
    const points = members.flatMap(
      ({ score }) => (component === 'bodyComp' ? score.body : score.components[component])?.tenths ?? [],
    );
    const failed = members.filter(({ score }) =>
      ['missed', 'dnf'].includes(score.components[component].status),
    );
    return {
      component,
      averageTenths: averageOf(points),
      maxTenths: edition.maxTenths[component],
      failed: failed.length,
    };
  });
}

/** Those who failed, then those within 5 points of it; in each, the lowest score first. */
export function atRisk<T extends ScoredMember>(members: T[]): T[] {
  const lowestFirst = (a: T, b: T): number => (a.score.compositeTenths ?? 0) - (b.score.compositeTenths ?? 0);
  return [hasFailed, isNearFailing].flatMap((is) => members.filter(is).sort(lowestFirst));
}

/** An earlier group test, with only those of its members who are in the present one. */
export interface EarlierTest {
  /** The last day on which any of them was tested, which for imported results is not their group's. */
  date: CalendarDate;
  members: ScoredMember[];
}

export const MAX_EARLIER_TESTS = 5;

const newestFirst = (a: { date: CalendarDate }, b: { date: CalendarDate }): number =>
  b.date.localeCompare(a.date);

/**
 * The latest tests in which any of these people passed or failed before their present one, the oldest first. It scores
 * nobody else, and reads no further back than it must.
 */
export function earlierTests(
  present: ScoredMember[],
  groups: Group[],
  membersOf: (group: Group) => GroupMember[],
): EarlierTest[] {
  const testedOn = new Map(present.map(({ personId, date }) => [personId, date]));
  const tests: EarlierTest[] = [];
  for (const group of groups.filter((one) => editionByVersion(one.standardsVersion)).sort(newestFirst)) {
    if (tests.length === MAX_EARLIER_TESTS) break;
    const members = membersOf(group)
      .filter(({ personId, form }) => personId && (form.date ?? group.date) < (testedOn.get(personId) ?? ''))
      .map((member) => scoreMember(group, member))
      .sort(newestFirst);
    if (tallyOf(members).decided > 0) tests.push({ date: at(members, 0).date, members });
  }
  return tests.sort(newestFirst).reverse();
}

/** Each member's change in composite, in tenths, as their own page gives it. Those who have none are left out. */
export function changesSince(earlier: EarlierTest[], members: ScoredMember[]): number[] {
  const past = groupBy(earlier.flatMap((test) => test.members).sort(newestFirst), ({ personId }) => personId);
  const factsFor = ({ input, date }: ScoredMember): TestFacts => factsOf(input, date);
  return members.flatMap((member) => {
    const facts = factsFor(member);
    const before = lastComparable(facts, (past.get(member.personId) ?? []).map(factsFor));
    return (before && changeIn('composite', facts, before)) ?? [];
  });
}
