import { factsOf } from '../records/facts';
import { failureLine } from '../records/summary';
import { CATEGORIES, COMPONENT_NAMES, COMPONENTS, type Category } from '../terms';
import type { ScoredMember } from './group';

/** What a leader must follow up, the most pressing first. */
export interface Flags {
  failure: string | null;
  tier2: string | null;
  incomplete: string | null;
}

export function flagsOf({ input, date, errors, score }: ScoredMember): Flags {
  const unknown = [input.sex === null && 'Sex', input.age === null && 'Age'].filter(Boolean);
  const blanks = COMPONENTS.filter((component) => score.components[component].status === 'blank').map(
    (component) => COMPONENT_NAMES[component],
  );
  const missing = unknown.length > 0 ? unknown : blanks;
  const [error] = Object.values(errors);
  return {
    failure: score.minimumsMet ? null : failureLine(factsOf(input, date)),
    tier2: score.tier2 === 'needed' ? 'Needs Tier 2' : null,
    incomplete:
      error ??
      (score.category !== 'Pending'
        ? null
        : missing.length > 0
          ? `Missing: ${missing.join(', ')}`
          : 'Nothing to score'),
  };
}

export const remarksOf = (member: ScoredMember): string =>
  Object.values(flagsOf(member)).filter(Boolean).join('. ');

/** Unsatisfactory, or sure to be: a missed minimum fails the test whatever is still to come. */
export const hasFailed = ({ score }: ScoredMember): boolean =>
  score.category === 'Unsatisfactory' || !score.minimumsMet;

/** Something is missing or cannot be read. */
export const isIncomplete = ({ score, errors }: ScoredMember): boolean =>
  score.category === 'Pending' || Object.keys(errors).length > 0;

/** So near the pass line, in tenths of a point, a member is at risk. */
export const NEAR_TENTHS = 50;

/** A pass that is within 5 points of failing: 75.0 to 79.9. */
export const isNearFailing = ({ score, input }: ScoredMember): boolean =>
  score.category === 'Satisfactory' &&
  score.compositeTenths !== null &&
  score.compositeTenths < input.edition.passTenths + NEAR_TENTHS;

export interface GroupSummary {
  counts: Record<Category, number>;
  /** Of the members who have a composite, to the nearest tenth. */
  averageTenths: number | null;
}

export function summarizeGroup(members: ScoredMember[]): GroupSummary {
  const composites = members.flatMap(({ score }) => score.compositeTenths ?? []);
  const counts = CATEGORIES.map((category) => [
    category,
    members.filter(({ score }) => score.category === category).length,
  ]);
  return {
    counts: Object.fromEntries(counts),
    averageTenths:
      composites.length === 0
        ? null
        : Math.round(composites.reduce((sum, tenths) => sum + tenths) / composites.length),
  };
}
