import { dayNumber, formatDate, formatDayAndMonth, type CalendarDate } from '../../dates';
import { blocksOf, type Plan, type Session, type Training, type Week } from './plan';

/** The day on which each ticked session was done, by its id. */
export type Ticks = ReadonlyMap<string, CalendarDate>;

/** What to do today. `session` is the one that is due, or the one that was ticked today. */
export type Today = { title: string; detail: string } & (
  | { kind: 'unset' | 'medical' | 'over' | 'rest'; session?: undefined }
  | { kind: 'due' | 'done'; session: Session }
);

const WEEKDAYS = ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed'];

/** "Wed 6 Jan". */
export const formatDay = (date: CalendarDate): string =>
  `${WEEKDAYS[dayNumber(date) % 7]} ${formatDayAndMonth(date)}`;

/** The running, which is what changes from week to week, or else the circuit. */
export const briefOf = (plan: Plan, week: Week, { day }: Session): string =>
  blocksOf(plan, week, day).at(-1)?.brief ?? '';

/** The sessions from `today` on that are not ticked. */
export const upcoming = (plan: Plan, ticks: Ticks, today: CalendarDate): { week: Week; session: Session }[] =>
  plan.weeks.flatMap((week) =>
    week.sessions
      .filter(({ id, date }) => date >= today && !ticks.has(id))
      .map((session) => ({ week, session })),
  );

export function todayOf(training: Training, ticks: Ticks, today: CalendarDate): Today {
  if (training.kind === 'unset')
    return {
      kind: 'unset',
      title: 'Choose your sessions',
      detail: "Three a week, from the Air Force's own programme",
    };
  if (training.kind === 'medical')
    return {
      kind: 'medical',
      title: "Follow your provider's plan",
      detail: training.until
        ? `On PFRA Hold until ${formatDate(training.until)}`
        : 'You are on a medical profile',
    };
  if (training.kind === 'over')
    return {
      kind: 'over',
      title: 'This plan has ended',
      detail: `It ran to ${formatDate(training.plan.endsOn)}`,
    };

  const { plan, week } = training;
  const next = upcoming(plan, ticks, today).find(({ session }) => session.date > today)?.session;
  const later = next ? `Next: ${next.title}, ${formatDay(next.date)}` : 'No sessions are left in this plan';
  const open = week.sessions.filter(({ id, date }) => date <= today && !ticks.has(id));
  const own = open.find(({ date }) => date === today);
  const done = week.sessions.filter(({ id }) => ticks.get(id) === today).at(-1);
  // A missed session is offered on a free day, and never on top of another.
  const due = own ?? (done ? undefined : open[0]);
  if (due)
    return {
      kind: 'due',
      session: due,
      title: due.title,
      detail: `${plan.running === 'none' ? 'Circuit:' : 'Circuit, then'} ${lowered(briefOf(plan, week, due))}`,
    };
  if (done) return { kind: 'done', session: done, title: `${done.title} done`, detail: later };
  return { kind: 'rest', title: 'Rest day', detail: later };
}

const lowered = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);
