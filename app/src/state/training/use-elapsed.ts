import { useEffect, useReducer } from 'react';
import { keepAwake } from '../../platform/keep-awake';
import { useApp } from '../app';

const REDRAW_MS = 100;

/**
 * The time since an instant, with the screen kept awake; null while there is none. It is always read from
 * the clock and never counted up, so it is right after the app was in the background.
 */
export function useElapsed(sinceMs: number | null, redrawMs = REDRAW_MS): number | null {
  const { now } = useApp();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (sinceMs === null) return;
    const timer = setInterval(redraw, redrawMs);
    const letSleep = keepAwake();
    return () => {
      clearInterval(timer);
      letSleep();
    };
  }, [sinceMs, redrawMs]);
  return sinceMs === null ? null : now() - sinceMs;
}
