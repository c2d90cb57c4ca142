// The body fat figure on a form. This file is in the first load, so it must not import the tape's tables.
import type { TestForm } from './test-form';
import { readTyped } from './typed';
import { LIMITS } from '../scoring/limits';
import type { Member } from '../scoring/types';

/**
 * Whether no further key could change the verdict on this text. "3" may be the start of 30, and "26" of 26.4,
 * but every figure that begins "30" is over the standard. A scale shows one decimal.
 */
export function isFigureSettled(typed: string, { edition, sex }: Member): boolean {
  const text = typed.trim();
  if (/[.,]\d/.test(text)) return true;
  const { value } = readTyped(LIMITS.bodyFat, text);
  if (value === null || (/^\d+$/.test(text) && value * 10 <= LIMITS.bodyFat.max)) return false;
  return sex === null || value !== edition.tier2.maxBodyFatPct[sex];
}

/** Everything that a figure by tape depends on. */
const basisOf = ({ sex, height, tape }: TestForm): string =>
  [sex, height, tape.neck, tape.abdomen, tape.waist, tape.hips].join('|');

/** The changes that put a figure by tape on the form. Null is for measurements that give none. */
export const tapeFigureEdits = (form: TestForm, percent: number | null): Partial<TestForm> => ({
  bodyFat: String(percent ?? ''),
  bodyFatByTape: true,
  tape: { ...form.tape, basis: basisOf(form) },
});

/** Whether the figure was worked out for another sex, height or measurement than the form now has. */
export const isTapeFigureStale = (form: TestForm): boolean =>
  form.bodyFatByTape && form.tape.basis !== basisOf(form);
