import { limitError, type Limit } from '../scoring/limits';

/** Both are null for a blank field. */
export interface Reading {
  value: number | null;
  error: string | null;
}

/**
 * Number pads have no colon, so 1530 is 15:30 and 930 is 9:30. One digit is minutes. Two digits are
 * minutes where the time cannot be under one (a run of 18), and seconds otherwise (a plank of 45).
 */
export function typedSeconds(limit: Limit, text: string): number | null {
  if (/^\d{1,2}$/.test(text)) return text.length === 1 || limit.min >= 60 ? Number(text) * 60 : Number(text);
  const match = /^(\d{1,2})[:.]?([0-5]\d)$/.exec(text) ?? /^():([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * 60 + Number(match[2]);
}

function typedNumber(limit: Limit, text: string): number | null {
  if (limit.kind === 'time') return typedSeconds(limit, text);
  // Some regions' number pads have a comma for the point.
  const pattern = limit.kind === 'whole' ? /^\d+$/ : /^\d+([.,]\d*)?$/;
  return pattern.test(text) ? Number(text.replace(',', '.')) : null;
}

const FORM_ERRORS: Record<Limit['kind'], string> = {
  whole: 'must be a whole number',
  decimal: 'must be a number',
  time: 'must be minutes, then seconds from 00 to 59',
};

/** Reads what a person typed into one field. */
export function readTyped(limit: Limit, typed: string): Reading {
  const text = typed.trim();
  if (text === '') return { value: null, error: null };
  const value = typedNumber(limit, text);
  const error = value === null ? `${limit.name} ${FORM_ERRORS[limit.kind]}` : limitError(limit, value);
  return error === null ? { value, error } : { value: null, error };
}

const DIGITS = [...'0123456789'];

/** The length of the longest text that reads as a value, decimals aside. */
function longestText({ kind, max }: Limit, text: string): number {
  if (kind === 'time') return /[:.]/.test(text) ? 5 : 4;
  return String(Math.floor(max)).length;
}

/**
 * Whether more keys could make a valid value of this text. While they could, a field that has the
 * focus gets no error and no verdict.
 */
export function canContinue(limit: Limit, typed: string): boolean {
  const text = typed.trim();
  const isValid = (candidate: string): boolean => readTyped(limit, candidate).value !== null;
  if (limit.kind === 'decimal' && isValid(text)) return true;
  if (text.length >= longestText(limit, text)) return false;
  return DIGITS.some((digit) => isValid(text + digit) || canContinue(limit, text + digit));
}
