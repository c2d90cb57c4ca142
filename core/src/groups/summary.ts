import { formatDate } from '../dates';
import type { FormErrors } from '../entry/test-form';
import { dotted } from '../format';
import { factsOf } from '../records/facts';
import { failureLine } from '../records/summary';
import type { Tier2 } from '../scoring/types';
import { altitudeRange } from '../standards/bands';
import { CATEGORIES, COMPONENT_NAMES, EVENT_COMPONENTS, type Category, type Component } from '../terms';
import type { Group, ScoredMember } from './group';
import { flightName } from './names';

/** "SSgt · Flight A". */
export const unitOf = ({ rank, flight }: { rank?: string; flight?: string }): string =>
  dotted(rank, flightName(flight));

/** The date and the altitude that a member was scored on, each only where it is not the one given. */
export function ownTermsOf(
  usual: Partial<Pick<Group, 'date' | 'altitudeGroup'>>,
  { date, input }: ScoredMember,
): string {
  return dotted(
    date !== usual.date && formatDate(date),
    input.altitudeGroup !== usual.altitudeGroup && altitudeRange(input.altitudeGroup, input.edition),
  );
}

/** "Scored for 6,600 ft and up": what scores a member differently from their group. Empty for most. */
export function ownTermsLine(group: Pick<Group, 'date' | 'altitudeGroup'>, member: ScoredMember): string {
  const own = ownTermsOf(group, member);
  return own && `Scored for ${own}`;
}

/** What a leader must follow up, the most pressing first. */
export interface Flags {
  failure: string | null;
  tier2: string | null;
  incomplete: string | null;
}

/** The fields whose errors, such as "Reps must be 0 to 200", do not name their station. */
const STATION_OF: Partial<Record<keyof FormErrors, Component>> = {
  strengthValue: 'strength',
  coreValue: 'core',
  cardioValue: 'cardio',
  hamrLevel: 'cardio',
  hamrShuttle: 'cardio',
};

const TIER_2_FLAGS: Partial<Record<Tier2, string>> = { needed: 'Needs Tier 2', notMet: 'Tier 2 not met' };

const faultyFields = (errors: FormErrors) => Object.keys(errors) as (keyof FormErrors)[];

/** Each value that cannot be read, with its station. */
export const errorLines = ({ errors }: ScoredMember): string[] =>
  faultyFields(errors).map((field) => {
    const station = STATION_OF[field];
    return `${station ? `${COMPONENT_NAMES[station]}: ` : ''}${errors[field]}`.replace(/\.$/, '');
  });

/** What nobody has entered yet. */
function blanksOf({ input, errors }: ScoredMember): string[] {
  const faulty = new Set(faultyFields(errors).map((field) => STATION_OF[field] ?? field));
  const blank = (place: keyof FormErrors | Component, value: unknown, name: string): string[] =>
    value === null && !faulty.has(place) ? [name] : [];
  return [
    ...(input.chart === 'standard' ? [...(input.sex ? [] : ['Sex']), ...blank('age', input.age, 'Age')] : []),
    ...(input.exempt.bodyComp
      ? []
      : [...blank('height', input.heightIn, 'Height'), ...blank('waist', input.waistIn, 'Waist')]),
    ...EVENT_COMPONENTS.filter((component) => !input.exempt[component]).flatMap((component) =>
      blank(component, input[`${component}Value`], COMPONENT_NAMES[component]),
    ),
  ];
}

export function flagsOf(member: ScoredMember): Flags {
  const { input, date, score } = member;
  const blanks = score.category === 'Pending' ? blanksOf(member) : [];
  const gaps = [...errorLines(member), ...(blanks.length > 0 ? [`Missing: ${blanks.join(', ')}`] : [])];
  return {
    failure: score.minimumsMet ? null : failureLine(factsOf(input, date)),
    tier2: TIER_2_FLAGS[score.tier2] ?? null,
    incomplete: isIncomplete(member) ? gaps.join('. ') || 'Nothing to score' : null,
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

/** To the nearest whole number. Null where there is nothing to average. */
export const averageOf = (values: number[]): number | null =>
  values.length === 0 ? null : Math.round(values.reduce((sum, value) => sum + value) / values.length);

export function summarizeGroup(members: ScoredMember[]): GroupSummary {
  const counts = CATEGORIES.map((category) => [
    category,
    members.filter(({ score }) => score.category === category).length,
  ]);
  return {
    counts: Object.fromEntries(counts),
    averageTenths: averageOf(members.flatMap(({ score }) => score.compositeTenths ?? [])),
  };
}
