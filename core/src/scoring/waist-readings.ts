import { waistToHalves } from './body';

export type WaistFromReadings =
  | { status: 'needsFourth' }
  | {
      status: 'done';
      waistHalves: number;
      /** The three rounded readings that were averaged. */
      usedHalves: number[];
      /** Two sets of three were equally close and gave different results; the larger was taken. */
      tie: boolean;
    };

const spread = (halves: number[]): number => Math.max(...halves) - Math.min(...halves);
const average = (halves: number[]): number =>
  Math.floor(halves.reduce((sum, value) => sum + value) / halves.length);
const ONE_INCH = 2;

/** The recorded waist from three readings, or from four when the first three disagree (3.15.4.5). */
export function waistFromReadings(
  firstThreeIn: [number, number, number],
  fourthIn: number | null,
): WaistFromReadings {
  const three = firstThreeIn.map(waistToHalves);
  if (spread(three) <= ONE_INCH)
    return { status: 'done', waistHalves: average(three), usedHalves: three, tie: false };
  if (fourthIn === null) return { status: 'needsFourth' };

  const sorted = [...three, waistToHalves(fourthIn)].sort((a, b) => a - b);
  const low = sorted.slice(0, 3);
  const high = sorted.slice(1);
  const usedHalves = spread(low) < spread(high) ? low : high;
  const tie = spread(low) === spread(high) && average(low) !== average(high);
  return { status: 'done', waistHalves: average(usedHalves), usedHalves, tie };
}
