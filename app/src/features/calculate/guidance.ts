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
  if (!pass) return 'No result here passes with the others as they are';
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
  if (component === 'cardio' && input.cardioEvent === 'walk2km') return walkHint(input, score);
  const ladder = ladderOf(input, component);
  if (!ladder) return null;
  const value = resultOf(input, score, component);
  const { status, tenths } = score.components[component];
  if (value === null || tenths === null)
    return onlyBlank(score) === component ? neededLine(input, component) : null;

  const step = nextStep(ladder, { value, tenths });
  if (!step) return 'Full points';
  const gain = describeGain(input, component, step.amount);
  return `${gain}${status === 'missed' ? ' for the minimum' : ''}: +${formatTenths(step.gainTenths)}`;
}
