import type { Program } from '@pfra/core/training/programs';
import { useEffect, useRef, useState } from 'react';
import type { Speaker } from '../../platform/interfaces';
import { openSpeaker } from '../../platform/sounds';
import { useApp } from '../../state/app';
import { useElapsed } from '../../state/training/use-elapsed';

/** A cue that was slept through is dropped: played late, it would set a wrong pace. */
const TOO_LATE_MS = 500;

export interface Timer {
  phase: 'ready' | 'running' | 'done';
  /** Negative during the count-in. */
  elapsedMs: number;
  start(): void;
  stop(): void;
  reset(): void;
}

export function useTimer(next: Program): Timer {
  const { now } = useApp();
  const speaker = useRef<Speaker | null>(null);
  const [run, setRun] = useState<{ program: Program; startMs: number } | null>(null);
  const [finalMs, setFinalMs] = useState<number | null>(null);
  const live = useElapsed(run && run.startMs);

  useEffect(() => {
    const opened = openSpeaker();
    speaker.current = opened;
  }, []);

  useEffect(() => {
    if (!run) return;
    const { program, startMs } = run;
    let timer: ReturnType<typeof setTimeout>;
    let played = 0;
    // Each wait is measured from the start, so lateness does not add up.
    function step(): void {
      const elapsedMs = now() - startMs;
      for (let cue = program.cues[played]; cue && cue.atMs <= elapsedMs; cue = program.cues[(played += 1)]) {
        if (elapsedMs - cue.atMs < TOO_LATE_MS) speaker.current?.play(cue.sound);
      }
      if (elapsedMs >= program.endsAtMs) {
        setRun(null);
        return setFinalMs(program.endsAtMs);
      }
      // A phone's timers pause while it sleeps, so the clock is also looked at every second.
      timer = setTimeout(step, Math.min((program.cues[played]?.atMs ?? program.endsAtMs) - elapsedMs, 1000));
    }
    step();
    return () => clearTimeout(timer);
  }, [run, now]);

  return {
    phase: run ? 'running' : finalMs === null ? 'ready' : 'done',
    elapsedMs: Math.min(live ?? finalMs ?? 0, next.endsAtMs),
    start() {
      speaker.current?.wake();
      setFinalMs(null);
      setRun({ program: next, startMs: now() + next.leadInMs });
    },
    stop() {
      const elapsedMs = now() - (run?.startMs ?? 0);
      setRun(null);
      setFinalMs(elapsedMs < 0 ? null : elapsedMs);
    },
    reset: () => setFinalMs(null),
  };
}
