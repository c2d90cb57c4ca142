import { formatGain, formatTenths } from '@pfra/core/format';
import { boundsOf, type Bounds } from '@pfra/core/planning/bounds';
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
import { EVENT_INFO, type Component } from '@pfra/core/terms';

/** What is shown beside an input. */
export interface Guidance extends Bounds {
  hint: string | null;
}

/** "To pass: 17:23 or faster. Excellent: 15:00 or faster", for the last blank component. */
function neededLine(input: TestInput, component: Component): string | null {
  const name =
    component === 'bodyComp'
      ? 'waist'
      : EVENT_INFO[input[`${component}Event`]].shortName.replace(/[A-Z](?=[a-z])/, (first) =>
          first.toLowerCase(),
        );
  const describe = (value: number): string => `${name} ${describeTarget(input, component, value)}`;
  const pass = neededIn(input, component, input.edition.passTenths);
  if (!pass) return 'No result here would pass with the others as they are.';
  const excellent = isWalked(input) ? null : neededIn(input, component, input.edition.excellentTenths);
  return `To pass: ${describe(pass.value)}${excellent ? `\nFor Excellent: ${describe(excellent.value)}` : ''}`;
}

function walkHint(input: TestInput, { components: { cardio } }: Score): string {
  const over = Number(input.cardioValue) - (walkLimit(input) ?? 0);
  if (cardio.status === 'missed') return `${formatGain('walk2km', over)} to pass`;
  return `${cardio.status === 'met' ? 'Passed.' : 'Pass or fail.'} The walk earns no points.`;
}

function hintFor(input: TestInput, score: Score, component: Component): string | null {
  if (component === 'cardio' && input.cardioEvent === 'walk2km') return walkHint(input, score);
  const ladder = ladderOf(input, component);
  if (!ladder) return null;
  const value = resultOf(input, score, component);
  const { status, tenths } = score.components[component];
  if (value === null || tenths === null)
    return onlyBlank(score) === component ? neededLine(input, component) : null;

  const step = nextStep(ladder, { value, tenths });
  if (!step) return 'Maximum points';
  return `${describeGain(input, component, step.amount)}${status === 'missed' ? ' for the minimum' : ''}: +${formatTenths(step.gainTenths)}`;
}

export function guidanceFor(input: TestInput, score: Score, component: Component): Guidance {
  return { ...boundsOf(input, component), hint: hintFor(input, score, component) };
}
