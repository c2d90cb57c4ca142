import { at } from '../at';
import type { Standards } from '../standards/types';
import type { BodyScore } from './types';

/** Height goes to the nearest half inch (3.15.2.3). */
export const heightToHalves = (inches: number): number => Math.round(inches * 2);

/** The waist goes down to the half inch (3.15.4.5). */
export const waistToHalves = (inches: number): number => Math.floor(inches * 2);

export function scoreBody(heightIn: number, waistIn: number, { whtr }: Standards): BodyScore {
  const heightHalves = heightToHalves(heightIn);
  const waistHalves = waistToHalves(waistIn);
  // Truncated (3.15.4.2), from integers: as a fraction, 43.5 / 75 falls just short of 0.58.
  const hundredths = Math.floor((waistHalves * 100) / heightHalves);
  const { tenths, risk } = whtr.find((band) => hundredths <= band.hundredths) ?? at(whtr, -1);
  return { heightHalves, waistHalves, hundredths, tenths, risk };
}
