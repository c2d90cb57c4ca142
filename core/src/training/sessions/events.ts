import { EVENT_COMPONENTS, type EventId } from '../../terms';
import type { Goal } from '../goal';
import type { Running } from '../programme';
import { testOn, type Trainee } from '../trainee';

/** The events that the member will test in: their goal's, or else their latest. An exempt component has none. */
export function eventsOf(trainee: Trainee, goal: Goal | undefined): EventId[] {
  const test = testOn(trainee, trainee.today);
  return EVENT_COMPONENTS.flatMap((component) => {
    const aimed = goal && goal.date >= trainee.today ? goal.targets[component]?.exercise : undefined;
    if (aimed && aimed !== 'waist') return [aimed];
    return test.exempt[component] ? [] : [test[`${component}Event`]];
  });
}

/** The Playbook has no programme for the walk. */
export const runningFor = (events: EventId[]): Running =>
  events.find((event) => event === 'run2mi' || event === 'hamr') ?? 'none';

/** Both the walk and an exemption come from a medical profile. */
export const suggestsProfile = (events: EventId[]): boolean =>
  events.length < EVENT_COMPONENTS.length || events.includes('walk2km');
