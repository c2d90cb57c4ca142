import { limitError, LIMITS, type Limit } from '../../scoring/limits';
import { quoted, SheetError } from '../tables/problem';
import { toShownDigits } from '../tables/workbook/shown';

const FRACTIONS: Record<string, number> = {
  '1/4': 0.25,
  '1/2': 0.5,
  '3/4': 0.75,
  '¼': 0.25,
  '½': 0.5,
  '¾': 0.75,
};

/** 34.5, 34,5 or 34 1/2, with or without a unit. */
export function readNumber(text: string): number {
  if (/^\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text))
    return text.length > 15 ? toShownDigits(Number(text)) : Number(text);
  const match =
    /^'?\+?(\d*[.,]?\d+)(?:[\s-]*([¼½¾])|[\s-]+([13]\/[24]))?\s*(?:in\.?|inch(?:es)?|["”″%]|reps?|shuttles?|yrs?|years?|pts?|points)?$/i.exec(
      text,
    );
  const fraction = match?.[2] ?? match?.[3];
  const value =
    Number(match?.[1]?.replace(',', '.')) + (fraction === undefined ? 0 : (FRACTIONS[fraction] ?? NaN));
  if (Number.isNaN(value)) throw new SheetError(`${quoted(text)} is not a number`);
  return toShownDigits(value);
}

export function within(limit: Limit, value: number, text: string): number {
  const error = limitError(limit, value);
  if (error !== null) throw new SheetError(`${quoted(text)} is not valid. ${error}`);
  return value;
}

export const numberReader =
  (limit: Limit) =>
  (text: string): number =>
    within(limit, readNumber(text), text);

export const readAge = numberReader(LIMITS.age);

/** Inches, or feet and inches: 5'10", 5 ft 10 in. */
export function heightReader(limit: Limit): (text: string) => number {
  return (text) => {
    const feet = /^([4-7])\s*(?:['’′]|ft\.?|feet)[\s-]*(.*?)(?:''|’’)?$/i.exec(text);
    return within(
      limit,
      feet ? Number(feet[1]) * 12 + (feet[2] ? readNumber(feet[2]) : 0) : readNumber(text),
      text,
    );
  };
}

/** Reps, shuttles or seconds. In a whole number, a mark before three digits can only group thousands. */
export function readCount(text: string): number {
  return readNumber(/^[1-9][\s,.]\d{3}$/.test(text) ? text.replace(/\D/, '') : text);
}
