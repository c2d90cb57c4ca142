import {
  formatInches,
  formatGain,
  formatResult,
  formatTenths,
  formatTime,
  formatValue,
  plural,
} from '../format';
import { COMPONENT_NAMES, EVENT_INFO, type Component, type EventId } from '../terms';

/** What a line can follow: points, in tenths, or a result in its own unit. */
export type Measure = 'composite' | Component | EventId | 'waist';

/** How the values of one measure read. */
export interface Scale {
  name: string;
  lowerIsBetter: boolean;
  /** A word for the better direction: "faster". */
  better: string;
  /** The round distances between an axis's labels, smallest first. */
  steps: readonly number[];
  /** With its unit: "48 reps". */
  format(value: number): string;
  /** As short as it can be, for an axis: "48". */
  tick(value: number): string;
  /** An improvement or a setback of `amount`, which is above zero: "1:00 faster". */
  gain(amount: number): string;
  loss(amount: number): string;
}

const points = (name: string): Scale => ({
  name,
  lowerIsBetter: false,
  better: 'better',
  steps: [10, 50, 100, 250],
  format: formatTenths,
  tick: (tenths) => String(tenths / 10),
  gain: (tenths) => `up ${formatTenths(tenths)}`,
  loss: (tenths) => `down ${formatTenths(tenths)}`,
});

const WAIST: Scale = {
  name: 'Waist',
  lowerIsBetter: true,
  better: 'smaller',
  steps: [1, 2, 5, 10, 20],
  format: formatInches,
  tick: String,
  gain: (amount) => `${formatInches(amount)} smaller`,
  loss: (amount) => `${formatInches(amount)} larger`,
};

function eventScale(event: EventId): Scale {
  const { name, unit, lowerIsBetter } = EVENT_INFO[event];
  const timed = unit === 'seconds';
  return {
    name,
    lowerIsBetter,
    better: !timed ? `more ${unit}` : lowerIsBetter ? 'faster' : 'longer',
    steps: timed ? [5, 10, 15, 30, 60, 120, 300, 600] : [1, 2, 5, 10, 20, 50, 100],
    format: (value) => formatResult(event, value),
    tick: (value) => formatValue(event, value),
    gain: (amount) => formatGain(event, amount),
    loss: (amount) =>
      timed
        ? `${amount < 60 ? `${amount} s` : formatTime(amount)} ${lowerIsBetter ? 'slower' : 'shorter'}`
        : plural(amount, `fewer ${unit.slice(0, -1)}`),
  };
}

export const isEvent = (measure: Measure): measure is EventId => measure in EVENT_INFO;

export function scaleOf(measure: Measure): Scale {
  if (measure === 'waist') return WAIST;
  if (isEvent(measure)) return eventScale(measure);
  return points(measure === 'composite' ? 'Composite' : `${COMPONENT_NAMES[measure]} points`);
}

/** Above zero when `to` is better than `from`. */
export const improvement = ({ lowerIsBetter }: Scale, from: number, to: number): number =>
  lowerIsBetter ? from - to : to - from;

/** "1:00 faster", "3 fewer reps", "no change". */
export function describeChange(scale: Scale, from: number, to: number): string {
  const amount = improvement(scale, from, to);
  return amount === 0 ? 'no change' : amount > 0 ? scale.gain(amount) : scale.loss(-amount);
}
