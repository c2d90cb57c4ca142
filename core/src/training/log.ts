// Reading the practice log beside the member's tests.
import { dayNumber, formatDate, type CalendarDate } from '../dates';
import { formatTenths, listOf, plural } from '../format';
import { describeChange, improvement, scaleOf } from '../records/measures';
import { limitError, LIMITS } from '../scoring/limits';
import { scoreTest } from '../scoring/score';
import type { ComponentScore } from '../scoring/types';
import { EVENT_COMPONENTS, EVENTS, type Component } from '../terms';
import { componentOf, exerciseName, EXERCISES, type Exercise, type Mark, type Practice } from './practice';
import { testOn, withMarks, type Result, type Trainee } from './trainee';

/** A result with what its points depend on. */
export type DatedMark = Pick<Result, 'exercise' | 'value' | 'date' | 'altitudeGroup'>;

export const exercisesOf = (component: Component): readonly Exercise[] =>
  component === 'bodyComp' ? ['waist'] : EVENTS[component];

/** "48 reps", "15:30" or "34.5 in". */
export const formatMark = ({ exercise, value }: Mark): string => scaleOf(exercise).format(value);

/** "Push-ups, 48 reps". */
export const describeMark = (mark: Mark): string => `${exerciseName(mark.exercise)}, ${formatMark(mark)}`;

/** The same, with its date. */
export const describeEntry = (entry: DatedMark): string =>
  `${describeMark(entry)} (${formatDate(entry.date)})`;

/** "today", "5 days ago", "3 weeks ago". It rounds down. */
export function howOld(date: CalendarDate, today: CalendarDate): string {
  const days = dayNumber(today) - dayNumber(date);
  if (days < 2) return days < 1 ? 'today' : 'yesterday';
  const [unit, length] =
    days < 14 ? ['day', 1] : days < 91 ? ['week', 7] : days < 731 ? ['month', 30.3] : ['year', 365.25];
  return `${plural(Math.floor(days / length), unit)} ago`;
}

const isLogged = (result: Result): result is Result & Practice => result.from === 'practice';

/** The log, newest first. */
export const entriesOf = ({ results }: Trainee): Practice[] => results.filter(isLogged);

/** The event that the member did last in a component, or else the one on their form. */
export const usualExercise = ({ latest, form }: Trainee, component: Component): Exercise =>
  component === 'bodyComp' ? 'waist' : (latest[component]?.exercise ?? form[`${component}Event`]);

export type Bests = Partial<Record<Exercise, Result>>;

/**
 * The first time that each best was reached, as recorded. A test that was not finished sets
 * none. `without` is the id of an entry to leave out.
 */
export function bestsOf({ results, tests }: Trainee, without?: string): Bests {
  const unfinished = new Set(
    tests
      .filter(({ didNotFinish }) => EVENT_COMPONENTS.some((component) => didNotFinish[component]))
      .map(({ date, createdAt }) => date + createdAt),
  );
  const scales = new Map(EXERCISES.map((exercise) => [exercise, scaleOf(exercise)]));
  const bests: Bests = {};
  for (const result of results) {
    if (isLogged(result) ? result.id === without : unfinished.has(result.date + result.createdAt)) continue;
    const [best, scale] = [bests[result.exercise], scales.get(result.exercise)];
    if (!best || (scale && improvement(scale, best.value, result.value) >= 0))
      bests[result.exercise] = result;
  }
  return bests;
}

/** How a result stands against the best so far. */
export function againstBest(mark: Mark, best: Mark | undefined): { isBest: boolean; words: string } {
  if (!best) return { isBest: false, words: 'Your first result in this' };
  const scale = scaleOf(mark.exercise);
  const gain = improvement(scale, best.value, mark.value);
  if (gain === 0) return { isBest: false, words: 'Equals your best' };
  return gain > 0
    ? { isBest: true, words: `New best: ${describeChange(scale, best.value, mark.value)}` }
    : { isBest: false, words: `Your best is ${formatMark(best)}` };
}

export interface MarkScore extends ComponentScore {
  maxTenths: number;
  /** What the member must give before it can be scored: "sex and age". */
  lacks: string | null;
}

/** One result by itself, on the chart of its own date. */
export function scoreMark(trainee: Trainee, mark: DatedMark): MarkScore {
  const component = componentOf(mark.exercise);
  const base = testOn(trainee, mark.date);
  const age = base.age !== null && limitError(LIMITS.age, base.age) === null ? base.age : null;
  const input = withMarks({ ...base, age, altitudeGroup: mark.altitudeGroup }, { [component]: mark });
  const score = scoreTest(input).components[component];
  const lacks =
    component === 'bodyComp' ? 'height' : listOf([input.sex === null && 'sex', age === null && 'age']);
  return {
    ...score,
    maxTenths: input.edition.maxTenths[component],
    lacks: score.status === 'blank' ? lacks : null,
  };
}

/** "11.5 points", or the verdict where that is the news. Null without a chart. */
export function describeScore(exercise: Exercise, { status, tenths }: ComponentScore): string | null {
  if (status === 'blank') return null;
  if (exercise === 'walk2km') return status === 'met' ? 'Within the limit' : 'Over the limit';
  return status === 'missed' ? 'Minimum missed' : `${formatTenths(tenths ?? 0)} points`;
}
