import type { EventId } from '@pfra/core/terms';
import { CLOCKS, phaseOf } from '@pfra/core/training/clock';
import {
  isKept,
  TIMER_DRAFT,
  type Attempt,
  type Setup,
  type TimerDraft,
} from '@pfra/core/training/timer-draft';
import type { App } from '../app';
import { clocksFor } from './clocks';

const draftIn = ({ database }: App): TimerDraft => database.values(TIMER_DRAFT, TIMER_DRAFT.name);

/** The timers' draft must have loaded, here and for an attempt. */
export function setSetup(app: App, event: EventId, setup: Setup): void {
  app.database.change(TIMER_DRAFT, TIMER_DRAFT.name, { setups: { ...draftIn(app).setups, [event]: setup } });
}

export function setAttempt(app: App, event: EventId, attempt: Attempt): void {
  const attempts = { ...draftIn(app).attempts, [event]: attempt };
  app.database.change(TIMER_DRAFT, TIMER_DRAFT.name, { attempts });
}

export function changeAttempt(app: App, event: EventId, changes: Partial<Attempt>): void {
  const attempt = draftIn(app).attempts?.[event];
  if (attempt) setAttempt(app, event, { ...attempt, ...changes });
}

/** Gives an event's timer its next goal. A clock that runs, or a result that is nowhere else, stays in front of it. */
export async function preparePacer(app: App, event: EventId, setup: Setup): Promise<void> {
  await Promise.all([app.database.load(CLOCKS), app.database.load(TIMER_DRAFT)]);
  setSetup(app, event, setup);
  if (isKept(draftIn(app).attempts?.[event]))
    clocksFor(app).change(event, (clock, nowMs) => (phaseOf(clock, nowMs) === 'running' ? clock : null));
}
