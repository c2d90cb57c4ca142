import { EVENT_INFO, type EventId } from '../terms';

/** What to call the two ends of an event's chart. "Min" would mislead for a run, where it is the larger time. */
export function endNames(event: EventId): { min: string; max: string } {
  const { unit, lowerIsBetter } = EVENT_INFO[event];
  const min = unit !== 'seconds' ? 'Minimum' : lowerIsBetter ? 'Slowest pass' : 'Shortest pass';
  return { min, max: 'Full points' };
}
