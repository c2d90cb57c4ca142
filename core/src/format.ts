import { EVENT_INFO, type EventId } from './terms';

/** 930 → "15:30". */
export function formatTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 855 → "85.5". */
export function formatTenths(tenths: number): string {
  return (tenths / 10).toFixed(1);
}

/** 49 → "0.49". */
export function formatRatio(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

/** 34.5 → "34.5 in". */
export const formatInches = (inches: number): string => `${inches.toFixed(1)} in`;

/** 69 → "34.5 in". */
export function formatHalves(halfInches: number): string {
  return formatInches(halfInches / 2);
}

/** 5250 → "5,250". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 rep", "2,000 reps". */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** A result as a chart prints it: "15:30" or "48". */
export function formatValue(event: EventId, value: number): string {
  return EVENT_INFO[event].unit === 'seconds' ? formatTime(value) : String(value);
}

/** A result in a sentence: "15:30" or "48 reps". */
export function formatResult(event: EventId, value: number): string {
  const { unit } = EVENT_INFO[event];
  return unit === 'seconds' ? formatTime(value) : plural(value, unit.slice(0, -1));
}

/** An improvement of `amount`: "2 more reps", "11 s faster", "1:05 longer". */
export function formatGain(event: EventId, amount: number): string {
  const { unit, lowerIsBetter } = EVENT_INFO[event];
  if (unit !== 'seconds') return plural(amount, `more ${unit.slice(0, -1)}`);
  return `${amount < 60 ? `${amount} s` : formatTime(amount)} ${lowerIsBetter ? 'faster' : 'longer'}`;
}

/** "a, b and c", of the parts that are there. */
export function listOf(parts: (string | false)[]): string {
  const present = parts.filter((part) => part !== false);
  return [present.slice(0, -1).join(', '), present.at(-1)].filter(Boolean).join(' and ');
}

/** "+2.5", "−1.0", "±0.0". */
export const formatChange = (tenths: number): string =>
  `${tenths === 0 ? '±' : tenths > 0 ? '+' : '−'}${formatTenths(Math.abs(tenths))}`;

export const describePracticeCount = (count: number): string =>
  plural(count, 'practice entry', 'practice entries');

/** "a · b", of the parts that are there. */
export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
