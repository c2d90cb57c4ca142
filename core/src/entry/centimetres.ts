import { heightToHalves, waistToHalves } from '../scoring/body';
import { limitError, LIMITS } from '../scoring/limits';
import { readTyped } from './typed';

const CM_PER_INCH = 2.54;
const TO_HALVES = { height: heightToHalves, waist: waistToHalves };

/** The inches, rounded as the manual does, of a figure that can only be centimetres. Otherwise null. */
export function inchesFromCentimetres(field: 'height' | 'waist', typed: string): number | null {
  const limit = LIMITS[field];
  const { value } = readTyped({ ...limit, max: Infinity }, typed);
  if (value === null || value <= limit.max) return null;
  // 88.9 cm is exactly 35 in, and must not fall just short of it.
  const inches = value / CM_PER_INCH + 1e-9;
  return limitError(limit, inches) === null ? TO_HALVES[field](inches) / 2 : null;
}
