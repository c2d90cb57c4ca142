import { formatTime } from '../format';
import type { EventId } from '../terms';

export type Quantity = EventId | 'age' | 'height' | 'waist' | 'bodyFat';

export interface Limit {
  name: string;
  kind: 'whole' | 'decimal' | 'time';
  min: number;
  max: number;
  /** Follows the range in a message. */
  unit?: string;
}

const REPS: Limit = { name: 'Reps', kind: 'whole', min: 0, max: 200 };

/** What the scorer accepts. Times are in seconds. */
export const LIMITS: Record<Quantity, Limit> = {
  age: { name: 'Age', kind: 'whole', min: 17, max: 65 },
  height: { name: 'Height', kind: 'decimal', min: 48, max: 90, unit: ' in' },
  waist: { name: 'Waist', kind: 'decimal', min: 20, max: 70, unit: ' in' },
  bodyFat: { name: 'Body fat', kind: 'decimal', min: 3, max: 70, unit: '%' },
  pushup1m: REPS,
  hrpushup2m: REPS,
  situp1m: REPS,
  clrc2m: REPS,
  plank: { name: 'Plank time', kind: 'time', min: 0, max: 600 },
  run2mi: { name: 'Run time', kind: 'time', min: 480, max: 2400 },
  hamr: { name: 'Shuttles', kind: 'whole', min: 0, max: 150 },
  walk2km: { name: 'Walk time', kind: 'time', min: 480, max: 2400 },
};

/** A composite or a component's points, where one is typed or imported. */
export const SCORE_LIMIT: Limit = { name: 'Score', kind: 'decimal', min: 0, max: 100 };

/** Why a value cannot be scored, or null if it can. */
export function limitError({ name, kind, min, max, unit = '' }: Limit, value: number): string | null {
  if (!(value >= min && value <= max)) {
    const show = kind === 'time' ? formatTime : String;
    return `${name} must be ${show(min)} to ${show(max)}${unit}`;
  }
  if (kind === 'decimal' || Number.isInteger(value)) return null;
  return `${name} must be ${kind === 'time' ? 'in whole seconds' : 'a whole number'}`;
}
