import { formatHalves, formatTime, formatValue } from '../format';
import { walkLimit } from '../scoring/event';
import { maximumOf, minimumOf } from '../scoring/targets';
import type { TestInput } from '../scoring/types';
import type { Component } from '../terms';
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

/** "Min 28 · Max 63". */
export const describeBounds = ({ min, max }: Bounds): string =>
  [min && `Min ${min}`, max && `Max ${max}`].filter(Boolean).join(' · ');
