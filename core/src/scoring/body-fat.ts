import { bodyFatTable } from '../standards/body-fat-tables';
import type { Standards } from '../standards/types';
import type { Sex } from '../terms';
import { heightToHalves } from './body';
import type { Limit } from './limits';

/** Attachment 8 calls the hips the buttocks. */
export const TAPE_SITES = { male: ['neck', 'abdomen'], female: ['neck', 'waist', 'hips'] } as const;
export type TapeSite = (typeof TAPE_SITES)[Sex][number];

const inches = (name: string, min: number, max: number): Limit => ({
  name,
  kind: 'decimal',
  min,
  max,
  unit: ' in',
});

/** Ours, to catch a slip of the thumb. The manual sets none. */
export const TAPE_LIMITS: Record<TapeSite, Limit> = {
  neck: inches('Neck', 8, 30),
  abdomen: inches('Abdomen', 20, 70),
  waist: inches('Waist', 20, 70),
  hips: inches('Hips', 20, 80),
};

/** The neck rounds up to the quarter inch, and the others down. */
export const tapeQuarters = (site: TapeSite, value: number): number =>
  (site === 'neck' ? Math.ceil : Math.floor)(value * 4);

/** The DoD equation, for a value or height that the tables do not cover. */
export function bodyFatByEquation(sex: Sex, circumferenceIn: number, heightIn: number): number {
  const [c, h] = [Math.log10(circumferenceIn), Math.log10(heightIn)];
  return Math.round(sex === 'male' ? 86.01 * c - 70.041 * h + 36.76 : 163.205 * c - 97.684 * h - 78.387);
}

export interface TapeResult {
  /** Abdomen − neck, or waist + hips − neck. */
  circumferenceIn: number;
  /** It may lie outside what the scorer accepts, when the measurements cannot be right. */
  percent: number;
  estimated: boolean;
}

/** Null until each of this sex's sites is measured. Attachments 8 to 10. */
export function bodyFatByTape(
  sex: Sex,
  heightIn: number,
  measured: (site: TapeSite) => number | null,
  edition: Standards,
): TapeResult | null {
  let quarters = 0;
  for (const site of TAPE_SITES[sex]) {
    const value = measured(site);
    if (value === null) return null;
    quarters += tapeQuarters(site, value) * (site === 'neck' ? -1 : 1);
  }
  const halves = heightToHalves(heightIn);
  const { firstQuarters, firstHeightHalves, percent } = bodyFatTable(sex, edition);
  const printed = percent[quarters - firstQuarters]?.[halves - firstHeightHalves];
  return {
    circumferenceIn: quarters / 4,
    percent: printed ?? bodyFatByEquation(sex, quarters / 4, halves / 2),
    estimated: printed === undefined,
  };
}
