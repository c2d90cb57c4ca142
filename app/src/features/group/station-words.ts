import { formatTenths } from '@pfra/core/format';
import { cardioNeed } from '@pfra/core/groups/cardio-need';
import type { ScoredMember } from '@pfra/core/groups/group';
import { boundsOf, describeBounds } from '@pfra/core/planning/bounds';
import { tier2Pass } from '@pfra/core/planning/tier2';
import { lackOf } from '@pfra/core/scoring/event';
import { chartName } from '@pfra/core/scoring/explain';
import { EVENT_INFO } from '@pfra/core/terms';
import type { Station } from './stations';

/** "Min 28 · Max 63", "Needs 13:42 to pass". */
export function targetsAt({ id, component }: Station, { input }: ScoredMember): string {
  if (id === 'height') return chartName(input) ?? '';
  if (input.exempt[component]) return 'Exempt';
  if (component === 'cardio') return cardioNeed(input).text;
  if (component !== 'bodyComp') return describeBounds(input, component) || lackOf(input);
  const { max } = boundsOf(input, component);
  return max ? `${max} or less for ${input.edition.maxTenths.bodyComp / 10} points` : 'Needs a height';
}

/** "Push-ups · Min 28 · Max 63". Empty for an exempt member. */
export function eventAndTargetsAt(station: Station, member: ScoredMember): string {
  const { component } = station;
  if (member.input.exempt[component]) return '';
  const targets = targetsAt(station, member);
  if (component === 'bodyComp') return targets;
  return `${EVENT_INFO[member.input[`${component}Event`]].shortName} · ${targets}`;
}

export function pointsAt({ id, component }: Station, { score }: ScoredMember): string | null {
  const { status, tenths } = score.components[component];
  if (id === 'height' || status !== 'met') return null;
  return tenths === null ? 'Passed' : `${formatTenths(tenths)} points`;
}

/** What is wrong with a result. A cardio result can meet its minimum and still leave the test short. */
export function faultAt(
  { field, component }: Station,
  { input, errors, score }: ScoredMember,
): string | null {
  if (errors[field]) return 'Check this value';
  const { status } = score.components[component];
  if (status === 'missed') return 'Minimum missed';
  if (component !== 'cardio' || status !== 'met' || !score.minimumsMet || score.category !== 'Unsatisfactory')
    return null;
  return tier2Pass(input) ? 'Needs Tier 2' : 'Not enough to pass';
}

/** Why a key was not taken for a member who has a mark in place of a result. */
export const refusalAt = ({ component }: Station, { name, form }: ScoredMember): string =>
  form.exempt[component]
    ? `${name} is exempt. Untick Exempt to enter a result.`
    : `${name} did not finish. Untick that to enter a result.`;
