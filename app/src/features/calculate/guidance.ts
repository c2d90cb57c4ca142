import type { TestForm } from '@pfra/core/entry/test-form';
import { formatGain, formatHalves, formatTenths, formatValue } from '@pfra/core/format';
import {
  describeGain,
  describeTarget,
  ladderOf,
  neededIn,
  onlyBlank,
  resultOf,
} from '@pfra/core/planning/needed';
import { tier2End, withTier2Met } from '@pfra/core/planning/tier2';
import { walkLimit } from '@pfra/core/scoring/event';
import { isWalked } from '@pfra/core/scoring/score';
import { nextStep } from '@pfra/core/scoring/targets';
import type { Score, TestInput } from '@pfra/core/scoring/types';
import type { Component } from '@pfra/core/terms';

/** No result has been typed or marked. Who is tested, where and in which events do not count. */
export const isUntouched = (form: TestForm): boolean =>
  form.waist + form.strengthValue + form.coreValue + form.cardioValue + form.hamrLevel === '' &&
  !Object.values(form.exempt).includes(true) &&
  !Object.values(form.didNotFinish).includes(true);

/** "To pass: 17:23 or faster · Excellent: 15:00", for the last blank component. */
function neededLine(input: TestInput, component: Component): string {
  const pass = neededIn(input, component, input.edition.passTenths);
  if (!pass) {
    const onTier2 = neededIn(withTier2Met(input), component, input.edition.passTenths);
    return onTier2
      ? `To pass, with Tier 2 met: ${describeTarget(input, component, onTier2.value)}`
      : 'No result here passes with the others as they are';
  }
  const line = `To pass: ${describeTarget(input, component, pass.value)}`;
  const excellent = isWalked(input) ? null : neededIn(input, component, input.edition.excellentTenths);
  if (!excellent) return line;
  const { value } = excellent;
  return `${line} · Excellent: ${component === 'bodyComp' ? formatHalves(value) : formatValue(input[`${component}Event`], value)}`;
}

function walkHint(input: TestInput, { components: { cardio } }: Score): string {
  const over = Number(input.cardioValue) - (walkLimit(input) ?? 0);
  if (cardio.status === 'missed') return `Failed: ${formatGain('walk2km', over)} to pass`;
  return `${cardio.status === 'met' ? 'Passed. ' : ''}The walk earns no points.`;
}

/** What to aim for next in one component. */
export function hintFor(input: TestInput, score: Score, component: Component): string | null {
  if (component === 'cardio' && input.cardioEvent === 'walk2km') {
    const last = onlyBlank(score) === component && walkLimit(input) !== null;
    return last ? neededLine(input, component) : walkHint(input, score);
  }
  const ladder = ladderOf(input, component);
  if (!ladder) return null;
  const value = resultOf(input, score, component);
  const { status, tenths } = score.components[component];
  if (value === null || tenths === null)
    return onlyBlank(score) === component ? neededLine(input, component) : null;

  const step = nextStep(ladder, { value, tenths });
  if (!step) return 'Full points';
  const gain = describeGain(input, component, step.amount);
  const points = `+${formatTenths(step.gainTenths)}`;
  const end = component === 'bodyComp' ? null : tier2End(input, score, component);
  if (!end) return `${gain}${status === 'missed' ? ' for the minimum' : ''}: ${points}`;
  const ends = `Tier 2 ends at ${formatValue(end.event, end.value)}`;
  return end.tenths === step.tenths
    ? `${ends}: the total falls to ${formatTenths(end.compositeTenths)}`
    : `${gain}${status === 'missed' ? ' for the minimum' : `: ${points}`} · ${ends}`;
}
