import { at } from '@pfra/core/at';
import { readTyped, typedSeconds } from '@pfra/core/entry/typed';
import { dotted, formatTime, formatValue, plural } from '@pfra/core/format';
import { scoreEvent } from '@pfra/core/scoring/event';
import { LIMITS } from '@pfra/core/scoring/limits';
import { describePosition } from '@pfra/core/standards/hamr-levels';
import { EVENT_INFO } from '@pfra/core/terms';
import type { Clock } from '@pfra/core/training/clock';
import { describeCourse, describePace, type Course } from '@pfra/core/training/laps';
import { describeScore } from '@pfra/core/training/log';
import { resultAt } from '@pfra/core/training/programs';
import type { Face } from '../../ui/clock/clock-face';
import type { Timed } from './timed';

export const wholeSeconds = (ms: number): number => Math.floor(ms / 1000);

/** Nothing where the runner's chart is not known. */
function verdictOf({ event, runner }: Timed, value: number): Pick<Face, 'headline' | 'tone'> {
  const score = scoreEvent(event, value, runner);
  const tone = score.status === 'missed' ? 'bad' : score.tenths === null ? 'good' : undefined;
  return { headline: describeScore(event, score) ?? undefined, tone };
}

function pacerFace({ goal, targets }: Timed, course: Course, { lapsMs }: Clock, elapsedMs: number): Face {
  const done = lapsMs.length;
  const [lastMs, lastTarget, due] = [lapsMs.at(-1), targets[done - 1], targets[done]];
  const ahead = lastMs === undefined || lastTarget === undefined ? null : lastTarget - wholeSeconds(lastMs);
  const lastLap =
    lastMs === undefined ? undefined : `Last lap ${formatTime(wholeSeconds(lastMs - (lapsMs.at(-2) ?? 0)))}`;
  const aim = due !== undefined && `Due at ${formatTime(due)} · Goal ${formatTime(at(targets, -1))}`;
  return {
    above: done < course.laps ? `Lap ${done + 1} of ${course.laps}` : `Last ${course.oddMetres} m`,
    figure: formatTime(wholeSeconds(elapsedMs)),
    done: (done * course.trackMetres) / course.metres,
    headline: ahead === null ? lastLap : describePace(ahead),
    tone: ahead === null ? undefined : ahead < 0 ? 'bad' : 'good',
    line: goal.error ? `No lap targets. ${goal.error}.` : aim || describeCourse(course),
  };
}

/** From the end of the count-in. */
export function runningFace(timed: Timed, clock: Clock, elapsedMs: number): Face {
  const { event, runner, course, goal } = timed;
  if (course) return pacerFace(timed, course, clock, elapsedMs);
  const { endsAtMs } = clock.program;
  const result = resultAt(event, elapsedMs, runner.edition);
  if (result === null)
    return {
      above: 'Time left',
      figure: formatTime(Math.ceil((endsAtMs - elapsedMs) / 1000)),
      done: elapsedMs / endsAtMs,
    };
  // Nobody has missed a minimum while they are still going.
  const { headline, tone } = verdictOf(timed, result);
  const points = tone === 'bad' ? 'No points yet' : headline;
  if (event !== 'hamr') return { figure: formatTime(result), headline: points };
  const face = { above: describePosition(result + 1, runner.edition), figure: String(result) };
  if (goal.value === null)
    return { ...face, headline: points, line: goal.error ? `No goal. ${goal.error}.` : 'Shuttles done' };
  return {
    ...face,
    done: result / Math.max(goal.value, 1),
    ...(result < goal.value
      ? { headline: `${goal.value - result} to go` }
      : { headline: 'Goal made', tone: 'good' }),
    line: dotted(`Goal ${plural(goal.value, 'shuttle')}`, points),
  };
}

/** The result as it stands in its field. While it is `unsettled`, it gets no verdict. */
export function resultFace(timed: Timed, { lapsMs }: Clock, text: string, unsettled: boolean): Face {
  const { event, runner, course, goal } = timed;
  const limit = LIMITS[event];
  const { value, error } = readTyped(limit, text);
  const seconds = limit.kind === 'time' ? typedSeconds(limit, text.trim()) : null;
  const figure = value !== null ? formatValue(event, value) : seconds === null ? '–' : formatTime(seconds);
  if (unsettled || text.trim() === '') return { figure, headline: 'Type the result' };
  if (value === null) {
    const short = seconds !== null && seconds < limit.min;
    return {
      figure,
      headline: 'No score',
      line: short ? `Too short for the whole ${EVENT_INFO[event].name}` : (error ?? ''),
    };
  }
  const verdict = { figure, ...verdictOf(timed, value) };
  if (event === 'hamr') return { ...verdict, line: describePosition(value, runner.edition) };
  // The last lap may have been ended with Stop.
  if (course && lapsMs.length > 0 && lapsMs.length < course.laps - 1)
    return {
      ...verdict,
      line: `If it was the whole distance: you marked ${lapsMs.length} of ${course.laps} laps`,
    };
  if (goal.value === null) return verdict;
  return { ...verdict, line: `Goal ${formatTime(goal.value)} · ${describePace(goal.value - value)}` };
}
