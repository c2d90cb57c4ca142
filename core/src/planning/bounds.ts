import { formatHalves, formatTime, formatValue } from '../format';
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

/** What to call an event's bounds. "Min" of a time would read as the shortest, so times have their own words. */
export function boundNames(event: EventId): Record<keyof Bounds, string> {
  const { unit, lowerIsBetter } = EVENT_INFO[event];
  if (unit !== 'seconds') return { min: 'Min', max: 'Max' };
  return { min: lowerIsBetter ? 'Slowest pass' : 'Shortest pass', max: 'Full points' };
}

/** "Min 28 · Max 63". */
export const describeBounds = ({ min, max }: Bounds): string =>
  [min && `Min ${min}`, max && `Max ${max}`].filter(Boolean).join(' · ');
