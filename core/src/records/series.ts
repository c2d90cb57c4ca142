import { at } from '../at';
import { dayNumber, formatDate, type CalendarDate } from '../dates';
import { formatTenths, plural } from '../format';
import { recordedTenths } from './facts';
import type { SavedTest } from './types';
import type { Component } from '../terms';

export interface Point {
  date: CalendarDate;
  day: number;
  tenths: number;
}

/** Oldest first, from tests that are newest first. A test without these points is left out, never drawn as zero. */
export function seriesOf(tests: SavedTest[], part: Component | 'composite'): Point[] {
  const points: Point[] = [];
  for (const test of tests) {
    const tenths = recordedTenths(test, part);
    if (tenths !== null) points.push({ date: test.date, day: dayNumber(test.date), tenths });
  }
  return points.reverse();
}

/** The first time that the highest score was reached. */
export const bestOf = (series: Point[]): Point =>
  series.reduce((best, point) => (point.tenths > best.tenths ? point : best));

export const nearestTo = (series: Point[], day: number): Point =>
  series.reduce((nearest, point) =>
    Math.abs(point.day - day) <= Math.abs(nearest.day - day) ? point : nearest,
  );

/** About `most` points that draw the same shape: both ends, and the lowest and highest of each stretch. */
export function thin(series: Point[], most: number): Point[] {
  if (series.length <= most) return series;
  const kept = new Set([at(series, 0), at(series, -1)]);
  const size = Math.ceil((series.length * 2) / most);
  for (let from = 0; from < series.length; from += size) {
    const stretch = series.slice(from, from + size).sort((a, b) => a.tenths - b.tenths);
    kept.add(at(stretch, 0)).add(at(stretch, -1));
  }
  return series.filter((point) => kept.has(point));
}

/** The chart in words. */
export function describeSeries(name: string, series: Point[]): string {
  const [first, last, best] = [at(series, 0), at(series, -1), bestOf(series)];
  const on = ({ tenths, date }: Point): string => `${formatTenths(tenths)} on ${formatDate(date, 'long')}`;
  const change = last.tenths - first.tenths;
  const trend = change === 0 ? 'level' : `${change > 0 ? 'up' : 'down'} ${formatTenths(Math.abs(change))}`;
  return `${name}, ${plural(series.length, 'test')}: ${trend}, from ${on(first)} to ${on(last)}. Best: ${on(best)}.`;
}
