import {
  formatGain,
  formatHalves,
  formatResult,
  formatTenths,
  formatTime,
  formatValue,
  formatWaistGain,
} from '@pfra/core/format';
import { ladderOf, neededIn, onlyBlank } from '@pfra/core/planning/needed';
import { walkLimit } from '@pfra/core/scoring/event';
import { maximumOf, minimumOf, nextStep } from '@pfra/core/scoring/targets';
import type { Score, TestInput } from '@pfra/core/scoring/types';
import { STANDARDS } from '@pfra/core/standards/current';
import { EVENT_INFO, type Component } from '@pfra/core/terms';

/** What is shown beside an input. */
export interface Guidance {
  min: string | null;
  max: string | null;
  hint: string | null;
}

const NONE: Guidance = { min: null, max: null, hint: null };

/** "To pass: 17:23 or faster. Excellent: 15:00 or faster", for the last blank component. */
function neededLine(input: TestInput, component: Component): string | null {
  const describe = (value: number): string => {
    if (component === 'bodyComp') return `${formatHalves(value)} or less`;
    const event = input[`${component}Event`];
    return `${formatResult(event, value)} or ${EVENT_INFO[event].lowerIsBetter ? 'faster' : 'more'}`;
  };
  const pass = neededIn(input, component, STANDARDS.passTenths);
  if (!pass) return 'No result here would pass with the others as they are.';
  const walked = input.cardioEvent === 'walk2km' && !input.exempt.cardio;
  const excellent = walked ? null : neededIn(input, component, STANDARDS.excellentTenths);
  return `To pass: ${describe(pass.value)}${excellent ? `\nFor Excellent: ${describe(excellent.value)}` : ''}`;
}

function walkGuidance(input: TestInput, score: Score): Guidance {
  const limit = walkLimit(input);
  if (limit === null) return NONE;
  const { status } = score.components.cardio;
  const late =
    status === 'missed' &&
    typeof input.cardioValue === 'number' &&
    formatGain('walk2km', input.cardioValue - limit);
  const hint = late
    ? `${late} to pass`
    : `${status === 'met' ? 'Passed.' : 'Pass or fail.'} The walk earns no points.`;
  return { min: formatTime(limit), max: null, hint };
}

export function guidanceFor(input: TestInput, score: Score, component: Component): Guidance {
  if (component === 'cardio' && input.cardioEvent === 'walk2km') return walkGuidance(input, score);
  const ladder = ladderOf(input, component);
  if (!ladder) return NONE;

  const event = component === 'bodyComp' ? null : input[`${component}Event`];
  const chips = event
    ? { min: formatValue(event, minimumOf(ladder).value), max: formatValue(event, maximumOf(ladder).value) }
    : { min: null, max: formatHalves(maximumOf(ladder).value) };

  const value = component === 'bodyComp' ? score.body?.waistHalves : input[`${component}Value`];
  const { status, tenths } = score.components[component];
  if (typeof value !== 'number' || tenths === null) {
    return { ...chips, hint: onlyBlank(score) === component ? neededLine(input, component) : null };
  }
  const step = nextStep(ladder, { value, tenths });
  if (!step) return { ...chips, hint: 'Maximum points' };
  const gain = event ? formatGain(event, step.amount) : formatWaistGain(step.amount);
  return {
    ...chips,
    hint: `${gain}${status === 'missed' ? ' for the minimum' : ''}: +${formatTenths(step.gainTenths)}`,
  };
}
