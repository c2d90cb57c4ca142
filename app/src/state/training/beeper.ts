import { phaseOf, type Clock } from '@pfra/core/training/clock';
import type { Speaker } from '../../platform/interfaces';
import { keepAwake } from '../../platform/keep-awake';
import { openSpeaker } from '../../platform/sounds';

/** A cue that was slept through is dropped: played late, it would set a wrong pace. */
const TOO_LATE_MS = 500;
/** A phone's timers pause while it sleeps, so the time is looked at this often too. */
const LOOK_MS = 1000;
/** The speaker is held this long after the last clock, for its signal to end and for a quick restart. */
const LINGER_MS = 30_000;

export interface Beeper {
  /** Call it whenever the clocks have changed. */
  follow(): void;
  wake(): void;
  isSilenced(): boolean;
}

/** Sounds the cues of the clocks that run, and keeps the screen on for them. */
export function createBeeper(now: () => number, clocks: () => Clock[]): Beeper {
  let speaker: Speaker | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let letSleep: (() => void) | undefined;
  let letGo: (() => void) | undefined;
  /** How far each clock has been sounded, by its start. */
  let heard = new Map<number, number>();

  const opened = (): Speaker => (speaker ??= openSpeaker());

  function rest(): void {
    letGo?.();
    letGo = undefined;
  }

  function follow(): void {
    clearTimeout(timer);
    const nowMs = now();
    const before = heard;
    heard = new Map();
    let waitMs = Infinity;
    for (const clock of clocks()) {
      const running = phaseOf(clock, nowMs) === 'running';
      if (running) letGo ??= opened().hold();
      // Each wait is measured from the start, so lateness does not add up.
      const elapsedMs = nowMs - clock.startMs;
      const fromMs = Math.max(before.get(clock.startMs) ?? -Infinity, elapsedMs - TOO_LATE_MS);
      heard.set(clock.startMs, elapsedMs);
      if (clock.stoppedMs !== undefined) continue;
      if (running) waitMs = Math.min(waitMs, LOOK_MS);
      for (const { atMs, sound } of clock.program.cues) {
        if (atMs > elapsedMs) waitMs = Math.min(waitMs, atMs - elapsedMs);
        else if (atMs > fromMs) speaker?.play(sound);
      }
    }
    if (waitMs === Infinity) {
      letSleep?.();
      letSleep = undefined;
      if (letGo) timer = setTimeout(rest, LINGER_MS);
    } else {
      letSleep ??= keepAwake();
      timer = setTimeout(follow, waitMs);
    }
  }

  return { follow, wake: () => opened().wake(), isSilenced: () => speaker?.isSilenced() ?? false };
}
