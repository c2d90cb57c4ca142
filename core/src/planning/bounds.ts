import { dotted, formatHalves, formatTime, formatValue } from '../format';
import { endNames } from '../scoring/end-names';
import { walkLimit } from '../scoring/event';
import { maximumOf, minimumOf } from '../scoring/targets';
import type { TestInput } from '../scoring/types';
import { EVENT_INFO, type Component, type EventId } from '../terms';
import { ladderOf } from './needed';

/** As text. The waist has no minimum and the walk no maximum; both are null until the chart is known. */
export interface Bounds {
  min: string | null;
  max: string | null;
}

export function boundsOf(input: TestInput, component: Component): Bounds {
  const ladder = ladderOf(input, component);
  if (component === 'bodyComp') return { min: null, max: ladder && formatHalves(maximumOf(ladder).value) };
  const event = input[`${component}Event`];
  if (ladder)
    return {
      min: formatValue(event, minimumOf(ladder).value),
      max: formatValue(event, maximumOf(ladder).value),
    };
  const limit = event === 'walk2km' ? walkLimit(input) : null;
  return { min: limit === null ? null : formatTime(limit), max: null };
}

const SHORT = { min: 'Min', max: 'Max' };

/** Short names for a chip. "Min" of a time would read as the shortest, so times keep their longer ones. */
export const boundNames = (event: EventId): Record<keyof Bounds, string> =>
  EVENT_INFO[event].unit === 'seconds' ? endNames(event) : SHORT;

/** "Min 28 · Max 63". */
export function describeBounds(input: TestInput, component: Component): string {
  const { min, max } = boundsOf(input, component);
  const names = component === 'bodyComp' ? SHORT : boundNames(input[`${component}Event`]);
  return dotted(min && `${names.min} ${min}`, max && `${names.max} ${max}`);
}
