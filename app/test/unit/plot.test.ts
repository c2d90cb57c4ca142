import { addDays } from '@pfra/core/dates';
import { scaleOf } from '@pfra/core/records/measures';
import { expect, test } from 'vitest';
import { MARGIN, nearestTo, plotOf, thin } from '../../src/ui/charts/plot';

const FRAME = { width: 300 + MARGIN.left + MARGIN.right, height: 100 + MARGIN.top + MARGIN.bottom };
const plot = (pairs, measure = 'pushup1m') =>
  plotOf(
    pairs.map(([day, value]) => ({ date: addDays('2026-03-01', day), value })),
    scaleOf(measure),
    [],
    FRAME,
  );
const onDays = (...days) => plot(days.map((day) => [day, 40])).spots;

test('a touch finds the nearest day, not the nearest index', () => {
  expect(nearestTo(onDays(0, 30, 300), 160)).toBe(1);
});

test.each([[[0, 0, 100]], [[0, 100, 100, 100]], [[5, 5]], [[0, 300, 301]]])(
  'equal values on days %j are a finger apart, and inside the frame',
  (days) => {
    const xs = onDays(...days).map(({ x }) => x);
    expect(Math.min(...xs.slice(1).map((x, index) => x - xs[index]))).toBeGreaterThanOrEqual(18);
    expect(xs.filter((x) => x < 0 || x > 300)).toEqual([]);
  },
);

test('better is up: a faster run, but a longer plank', () => {
  const times = [
    [0, 600],
    [9, 660],
  ];
  expect(plot(times, 'run2mi').spots.map(({ y }) => y)).toEqual([0, 100]);
  expect(plot(times, 'plank').spots.map(({ y }) => y)).toEqual([100, 0]);
});

test('a level line has an axis, and it never goes below zero', () => {
  expect(plot([[0, 40]]).ticks.map(({ label }) => label)).toEqual(['39', '40', '41']);
  expect(plot([[0, 0]]).ticks.map(({ label }) => label)).toEqual(['0', '1', '2']);
});

test('a long series keeps its ends and its best when thinned', () => {
  const { spots } = plot(Array.from({ length: 2000 }, (_, day) => [day, (day * 37) % 391]));
  const kept = thin(spots, 120);
  const top = (some) => Math.min(...some.map(({ y }) => y));
  expect(kept.length).toBeLessThan(125);
  expect([kept[0], kept.at(-1), top(kept)]).toEqual([spots[0], spots[1999], top(spots)]);
});
