// Changes to a heat's log. A tap is known by its place there.
import { at } from '../../at';
import { SECOND_TAP_MS } from '../../training/laps';
import type { HeatEvent, Tap } from '../heat';

/** A late warning and a prompt one for the next shuttle can come closer together than two laps. */
const SECOND_WARNING_MS = 1500;

export function withTap(taps: Tap[], event: HeatEvent, tap: Tap): Tap[] {
  const withinMs = event === 'hamr' ? SECOND_WARNING_MS : SECOND_TAP_MS;
  const repeats = taps.some(
    ({ lane, atMs, as, off }) =>
      !off && lane === tap.lane && as === tap.as && Math.abs(tap.atMs - atMs) < withinMs,
  );
  return [...taps, repeats ? { ...tap, off: 'repeat' } : tap];
}

const changed = (taps: Tap[], index: number, change: (tap: Tap) => Tap): Tap[] =>
  taps.map((tap, place) => (place === index ? change(tap) : tap));

const counting = ({ lane, atMs, as }: Tap): Tap => ({ lane, atMs, ...(as && { as }) });

export const undone = (taps: Tap[], index: number): Tap[] =>
  changed(taps, index, (tap) => ({ ...tap, off: 'undone' }));

export const redone = (taps: Tap[], index: number): Tap[] => changed(taps, index, counting);

export const givenTo = (taps: Tap[], index: number, lane: number): Tap[] =>
  changed(taps, index, (tap) => ({ ...counting(tap), lane }));

export const countedAs = (taps: Tap[], index: number, as: NonNullable<Tap['as']>): Tap[] =>
  changed(taps, index, (tap) => ({ ...counting(tap), as }));

/** The place of the latest tap that was not the second half of a double tap, or -1. */
export const lastMeant = (taps: Tap[]): number => taps.map(({ off }) => off === 'repeat').lastIndexOf(false);

/** The places of a tap and of those that the same press made, as stopping everyone does. */
export function madeWith(taps: Tap[], index: number): number[] {
  const { as, atMs } = at(taps, index);
  const together = (tap: Tap): boolean => as === 'finish' && tap.as === as && tap.atMs === atMs;
  return taps.flatMap((tap, place) =>
    place === index || (together(tap) && tap.off !== 'repeat') ? place : [],
  );
}
