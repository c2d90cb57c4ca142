import { CLOCKS, phaseOf, type Clock } from '@pfra/core/training/clock';
import { useEffect, useReducer } from 'react';
import { perApp, useApp } from '../app';
import { valuesIn } from '../storage/cells';
import { useSingle } from '../storage/use-single';
import { createBeeper } from './beeper';

export type Clocks = Record<string, Clock>;

const NONE: Clocks = {};

/** The device's clocks. From its first use, every running one sounds its cues, whichever screen is in view. */
export const clocksFor = perApp(({ database, now }) => {
  const { store } = database;
  const all = (): Clocks =>
    valuesIn<{ clocks?: Clocks }>(store.getRow(CLOCKS.name, CLOCKS.name)).clocks ?? NONE;
  const sources = [(): Clock[] => Object.values(all())];
  const beeper = createBeeper(now, () => sources.flatMap((source) => source()));
  store.addRowListener(CLOCKS.name, CLOCKS.name, beeper.follow);
  beeper.follow();

  /** Null takes it away. The clocks must have loaded. */
  function set(id: string, clock: Clock | null): void {
    const others = Object.fromEntries(Object.entries(all()).filter(([other]) => other !== id));
    database.change(CLOCKS, CLOCKS.name, { clocks: clock ? { ...others, [id]: clock } : others });
  }

  return {
    all,
    set,
    /** Call it in the tap that starts a clock, or just before: a browser allows sound only then. */
    wake: beeper.wake,
    isSilenced: beeper.isSilenced,
    /** Call it when something other than its own table has started or stopped an included clock. */
    follow: beeper.follow,
    /** Also sounds the clocks that another table holds. */
    include(table: string, source: () => Clock[]): void {
      sources.push(source);
      store.addTableListener(table, beeper.follow);
      beeper.follow();
    },
    /** Changes a clock as it stands at this instant, if there is one. */
    change(id: string, change: (clock: Clock, nowMs: number) => Clock | null): void {
      const clock = all()[id];
      if (clock) set(id, change(clock, now()));
    },
  };
});

/** Draws again when one of these clocks runs out, but not as they tick. */
export function useRunningOut(clocks: Clock[]): void {
  const app = useApp();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const nextEndMs = Math.min(
    ...clocks
      .filter((clock) => phaseOf(clock, app.now()) === 'running')
      .map(({ startMs, program }) => startMs + program.endsAtMs),
  );
  useEffect(() => {
    if (nextEndMs === Infinity) return;
    clocksFor(app);
    // A phone's timers pause while it sleeps, so one long wait would end late.
    const timer = setInterval(() => app.now() >= nextEndMs && redraw(), 100);
    return () => clearInterval(timer);
  }, [app, nextEndMs]);
}

/** Null until they have loaded. It draws again when a clock changes or runs out. */
export function useClocks(): Clocks | null {
  const [values] = useSingle(CLOCKS);
  const clocks = values && (values.clocks ?? NONE);
  useRunningOut(Object.values(clocks ?? NONE));
  return clocks;
}
