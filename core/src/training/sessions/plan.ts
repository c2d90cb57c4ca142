import { addDays, dayNumber, formatDate, type CalendarDate } from '../../dates';
import { plural } from '../../format';
import type { Goal } from '../goal';
import type { Level, Programme, Running } from '../programme';
import type { Schedule } from '../schedule';
import { circuitOf, DAY_NAMES } from './circuits';
import { HAMR_WEEKS, hamrOf, RUN_WEEKS, runningOf } from './running';
import { DAYS, type Block, type Day } from './workout';

export const SOURCE = "The Warfighter's Fitness Playbook 2.0 (U.S. Air Force, February 2026)";

export interface Session {
  /** Its week's first day and its place there. Neither changes with the test date, the level or the event. */
  id: string;
  date: CalendarDate;
  day: Day;
  title: string;
}

export interface Week {
  /** From 1, in the member's own plan. */
  number: number;
  from: CalendarDate;
  /** The Playbook's week whose running it has. */
  source: number;
  sessions: Session[];
}

export interface Plan {
  level: Level;
  running: Running;
  /** What it was fitted to. */
  target: { date: CalendarDate; of: 'goal' | 'test' } | null;
  /** The first day after it. */
  endsOn: CalendarDate;
  weeks: Week[];
}

export interface Circumstances {
  today: CalendarDate;
  programme: Programme;
  goal: Goal | undefined;
  status: Schedule['status'];
  testDate: CalendarDate | null | undefined;
}

export type Training =
  | { kind: 'unset' }
  /** `until` is the last day of a PFRA Hold's profile. */
  | { kind: 'medical'; until: CalendarDate | null }
  | { kind: 'over'; plan: Plan }
  | { kind: 'active'; plan: Plan; week: Week };

const MOST_WEEKS = 104;
const daysFrom = (from: CalendarDate, to: CalendarDate): number => dayNumber(to) - dayNumber(from);

/**
 * Weeks count forward from the start, so neither a new day nor a new date renumbers them. The date decides only how
 * many there are, and which is the last whole one: that takes the Playbook's closing week.
 */
function weeksOf(startedOn: CalendarDate, endsOn: CalendarDate, running: Running): Week[] {
  const days = daysFrom(startedOn, endsOn);
  const closing = Math.max(Math.floor(days / 7), 2);
  return Array.from({ length: Math.min(Math.ceil(days / 7), MOST_WEEKS) }, (_, index): Week => {
    const [number, from] = [index + 1, addDays(startedOn, index * 7)];
    const sessions = DAYS.map((day) => ({
      id: `${from}-${day + 1}`,
      date: addDays(from, day * 2),
      day,
      title: DAY_NAMES[day],
    }));
    const runWeek = number >= closing ? RUN_WEEKS : Math.min(number, RUN_WEEKS - 1);
    // The third day can hold a mock test, which has no place in the last few days before the real one.
    const whole = number * 7 <= days;
    return {
      number,
      from,
      source: running === 'hamr' ? (index % HAMR_WEEKS) + 1 : runWeek,
      sessions: sessions.filter(({ date, day }) => date < endsOn && (whole || day < 2)),
    };
  });
}

export function trainingOf({ today, programme, goal, status, testDate }: Circumstances): Training {
  if (status?.kind === 'hold' && today <= status.date) return { kind: 'medical', until: status.date };
  if (programme.medical) return { kind: 'medical', until: null };
  const { level, startedOn, running = 'run2mi' } = programme;
  if (!level || !startedOn) return { kind: 'unset' };
  const dates: Plan['target'][] = [
    goal ? { date: goal.date, of: 'goal' } : null,
    testDate ? { date: testDate, of: 'test' } : null,
  ];
  const [first, second] = dates.filter((given) => given && given.date > startedOn);
  // A test that comes before the goal's date ends the plan, unless its day has gone by.
  const target =
    (second && first && second.date < first.date && second.date >= today ? second : first) ?? null;
  const endsOn = target?.date ?? addDays(startedOn, RUN_WEEKS * 7);
  const plan = { level, running, target, endsOn, weeks: weeksOf(startedOn, endsOn, running) };
  // It can have been started on a device whose day is ahead of this one's.
  const week = plan.weeks[Math.max(Math.floor(daysFrom(startedOn, today) / 7), 0)];
  return week && today < endsOn ? { kind: 'active', plan, week } : { kind: 'over', plan };
}

export function runningIn({ running }: Plan, { source }: Week, day: Day): Block | null {
  return running === 'none' ? null : (running === 'hamr' ? hamrOf : runningOf)(source, day);
}

export function blocksOf(plan: Plan, week: Week, day: Day): Block[] {
  const running = runningIn(plan, week, day);
  return [circuitOf(plan.level, day), ...(running ? [running] : [])];
}

/** How the Playbook's weeks were laid over the member's. */
export function howFitted({ target, running, weeks }: Plan): string {
  const span = target
    ? `Fitted to ${plural(weeks.length, 'week')} before your ${target.of === 'goal' ? "goal's date" : 'test'}, ${formatDate(target.date)}.`
    : `No date is set, so it runs ${RUN_WEEKS} weeks from week 1.`;
  if (running === 'none') return `${span} It has the circuits alone, which are the same every week.`;
  if (running === 'hamr')
    return `${span} The 6-week HAMR programme takes the place of the 12-week programme's running${weeks.length > HAMR_WEEKS ? ', and starts again after its week 6' : ''}. That pairing is ours.`;
  const opening = weeks.filter(({ source }) => source < RUN_WEEKS).length;
  const last = RUN_WEEKS - 1;
  if (opening === weeks.length) return `${span} There is time for the Playbook's week 1 alone.`;
  const order = opening === 1 ? 'week 1' : `weeks 1 to ${Math.min(opening, last)}`;
  const change =
    opening > last
      ? `, repeats week ${last}`
      : opening < last
        ? `, leaves out ${opening + 1 === last ? `week ${last}` : `weeks ${opening + 1} to ${last}`}`
        : '';
  return `${span} It takes the Playbook's ${order}${change} and ends with its week ${RUN_WEEKS}.`;
}
