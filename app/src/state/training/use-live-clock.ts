import { elapsedOf, type Clock } from '@pfra/core/training/clock';
import { useApp } from '../app';
import { clocksFor } from './clocks';
import { useElapsed } from './use-elapsed';

/** Draws again at each tick of a running clock. It is `silenced` while the browser holds its beeps back. */
export function useLiveClock(clock: Clock): { elapsedMs: number; silenced: boolean } {
  const app = useApp();
  useElapsed(clock.startMs);
  const elapsedMs = elapsedOf(clock, app.now());
  return { elapsedMs, silenced: elapsedMs > 1000 && clocksFor(app).isSilenced() };
}
