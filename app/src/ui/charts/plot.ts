import { at } from '@pfra/core/at';
import { dayNumber, type CalendarDate } from '@pfra/core/dates';
import type { Scale } from '@pfra/core/records/measures';

export type Mark = 'dot' | 'ring' | 'cross' | 'diamond';

export interface DatedValue {
  date: CalendarDate;
  value: number;
  /** A dot, unless given. */
  mark?: Mark;
}

/** A level to draw across the chart, such as the pass mark. */
export interface Rule {
  value: number;
  label: string;
}

export type Axis = Pick<Scale, 'lowerIsBetter' | 'steps' | 'tick'>;

/** A value's place, in pixels from the top left of the area that the line may fill. */
export interface Spot {
  x: number;
  y: number;
  mark: Mark;
}

export interface Plot {
  width: number;
  height: number;
  /** One for each value, in order. */
  spots: Spot[];
  ticks: { y: number; label: string }[];
  /** A rule's label stands above it, at the end that is further from the line. */
  rules: { y: number; label: string; end: 'left' | 'right' }[];
}

/** The room around the line, for the axis's labels and for marks at its edges. */
export const MARGIN = { left: 46, right: 12, top: 16, bottom: 10 } as const;

const MOST_STEPS = 4;
/** Neighbours stand this far apart where there is room, so that a finger can tell them apart. */
const APART = 18;

function ticksFor(values: number[], steps: Axis['steps']): number[] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const count = (size: number): number => Math.ceil(high / size) - Math.floor(low / size);
  const step = steps.find((size) => count(size) <= MOST_STEPS) ?? at(steps, -1);
  const from = count(step) === 0 ? Math.max(0, low - step) : Math.floor(low / step) * step;
  return Array.from({ length: (count(step) || 2) + 1 }, (_, index) => from + index * step);
}

/** True to the calendar, except that values on one day, or nearly, are moved apart. */
function across(values: readonly DatedValue[], width: number): number[] {
  const days = values.map(({ date }) => dayNumber(date));
  const [first, span] = [at(days, 0), at(days, -1) - at(days, 0)];
  if (span === 0) return days.map((_, index) => (width * (index + 0.5)) / days.length);
  const gap = Math.min(APART, width / days.length / 2);
  const xs = days.map((day) => ((day - first) / span) * width);
  for (let index = 1; index < xs.length; index += 1)
    xs[index] = Math.max(at(xs, index), at(xs, index - 1) + gap);
  xs[xs.length - 1] = width;
  for (let index = xs.length - 2; index >= 0; index -= 1)
    xs[index] = Math.min(at(xs, index), at(xs, index + 1) - gap);
  return xs;
}

function clearEnd(spots: Spot[], y: number, width: number): 'left' | 'right' {
  const clearance = (near: Spot[]): number =>
    near.reduce((least, spot) => Math.min(least, Math.abs(spot.y - y)), Infinity);
  const left = clearance(spots.filter(({ x }) => x < width / 3));
  return left > clearance(spots.filter(({ x }) => x > (width * 2) / 3)) ? 'left' : 'right';
}

/** Lays out one or more values, oldest first, in a frame. Better is always up, so an axis of times runs downwards. */
export function plotOf(
  values: readonly DatedValue[],
  axis: Axis,
  rules: readonly Rule[],
  frame: { width: number; height: number },
): Plot {
  const width = frame.width - MARGIN.left - MARGIN.right;
  const height = frame.height - MARGIN.top - MARGIN.bottom;
  const ticks = ticksFor(
    [...values, ...rules].map(({ value }) => value),
    axis.steps,
  );
  const [low, high] = [at(ticks, 0), at(ticks, -1)];
  const y = (value: number): number =>
    ((axis.lowerIsBetter ? value - low : high - value) / (high - low)) * height;
  const xs = across(values, width);
  const spots = values.map(({ value, mark = 'dot' }, index) => ({ x: at(xs, index), y: y(value), mark }));
  return {
    width,
    height,
    spots,
    ticks: ticks.map((value) => ({ y: y(value), label: axis.tick(value) })),
    rules: rules.map(({ value, label }) => ({ y: y(value), label, end: clearEnd(spots, y(value), width) })),
  };
}

/** The index of the spot that is nearest from side to side. */
export const nearestTo = (spots: readonly Spot[], x: number): number =>
  spots.reduce(
    (nearest, spot, index) => (Math.abs(spot.x - x) <= Math.abs(at(spots, nearest).x - x) ? index : nearest),
    0,
  );

/** About `most` spots that draw the same shape: both ends, and the lowest and highest of each stretch. */
export function thin(spots: Spot[], most: number): Spot[] {
  if (spots.length <= most) return spots;
  const kept = new Set([at(spots, 0), at(spots, -1)]);
  const size = Math.ceil((spots.length * 2) / most);
  for (let from = 0; from < spots.length; from += size) {
    const stretch = spots.slice(from, from + size).sort((a, b) => a.y - b.y);
    kept.add(at(stretch, 0)).add(at(stretch, -1));
  }
  return spots.filter((spot) => kept.has(spot));
}
