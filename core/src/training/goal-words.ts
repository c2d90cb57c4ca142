import { formatValue } from '../format';
import { EVENT_INFO } from '../terms';
import type { GoalStatus } from './course';
import type { Exercise, Mark } from './practice';

export const STATUS_NAMES: Record<GoalStatus, string> = {
  ahead: 'Ahead',
  'on course': 'On course',
  behind: 'Behind',
  reached: 'Reached',
  'date passed': 'The date has passed',
  'no plan': 'Needs a new plan',
};

/** "15:30", "48", "34.5". */
export const formatBareMark = ({ exercise, value }: Mark): string =>
  exercise === 'waist' ? value.toFixed(1) : formatValue(exercise, value);

/** "1.5 reps a week", "8 s a week", "0.2 inch a week". */
export function formatWeekly(exercise: Exercise, change: number): string {
  const amount = change >= 10 ? Math.round(change) : Math.max(Math.round(change * 10), 1) / 10;
  if (exercise === 'waist') return `${amount} ${amount > 1 ? 'inches' : 'inch'} a week`;
  const { unit } = EVENT_INFO[exercise];
  return `${amount} ${unit === 'seconds' ? 's' : amount === 1 ? unit.slice(0, -1) : unit} a week`;
}
