import type { TapGuard } from './interfaces';

/** Phones give every press its place and time, and a sheet would cover any shield, so presses are compared. */
export function createTapGuard(reach: number, forMs: number): TapGuard {
  let last = { pageX: NaN, pageY: NaN, timestamp: NaN };
  return (event) => {
    if (!event?.nativeEvent) return true;
    const { pageX, pageY, timestamp } = event.nativeEvent;
    const near = Math.abs(pageX - last.pageX) <= reach && Math.abs(pageY - last.pageY) <= reach;
    if (near && timestamp - last.timestamp < forMs) return false;
    last = { pageX, pageY, timestamp };
    return true;
  };
}
