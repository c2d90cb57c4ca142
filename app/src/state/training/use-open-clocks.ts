import { phaseOf } from '@pfra/core/training/clock';
import { isKept, TIMER_DRAFT } from '@pfra/core/training/timer-draft';
import { useApp } from '../app';
import { useSingle } from '../storage/use-single';
import { useClocks } from './clocks';
import { INTERVALS } from './intervals';

export interface OpenClock {
  /** An event's id, or INTERVALS. */
  id: string;
  title: string;
  running: boolean;
  /** "Running", "Result not saved yet". */
  status: string;
  /** For `navigation.navigate(...route)`. */
  route: ['Intervals'] | ['Timer', { event: string }];
}

/** The clocks that run or still need something, the running ones first. It is empty until they have loaded. */
export function useOpenClocks(): OpenClock[] {
  const nowMs = useApp().now();
  const clocks = useClocks();
  const [draft] = useSingle(TIMER_DRAFT);
  if (!clocks || !draft) return [];
  return Object.entries(clocks)
    .flatMap(([id, clock]): OpenClock[] => {
      const phase = phaseOf(clock, nowMs);
      const running = phase === 'running';
      const status = running ? 'Running' : id === INTERVALS ? 'Paused' : 'Result not saved yet';
      const settled = id === INTERVALS ? phase === 'finished' : isKept(draft.attempts?.[id]);
      if (settled && !running) return [];
      return [
        {
          id,
          title: clock.title,
          running,
          status: phase === 'forgotten' ? 'Left running, and never stopped' : status,
          route: id === INTERVALS ? ['Intervals'] : ['Timer', { event: id }],
        },
      ];
    })
    .sort((a, b) => Number(b.running) - Number(a.running));
}
