import { at } from '../../at';
import { formatResult, formatTime, formatValue, plural } from '../../format';
import { rungsOf } from '../../planning/needed';
import { lackOf } from '../../scoring/event';
import { EVENT_INFO } from '../../terms';
import { crossingsOf, describePace, lapsOf } from '../../training/laps';
import { resultAt } from '../../training/programs';
import { cardioNeed, type CardioNeed } from '../cardio-need';
import type { ScoredMember } from '../group';
import type { HeatEvent, Tap, TimedEvent } from '../heat';
import { hasPassed, mayPassByTier2 } from '../tally';
import { MOST_WARNINGS, warningsAt } from './count';
import { HEAT_INFO, recordedOf } from './events';
import type { Lane } from './lanes';
import { timedText } from './results';

/** Its text is short enough for a tile. */
export interface Need extends CardioNeed {
  /** The plank that earns full points. */
  full?: number;
}

export function needOf({ member, event }: Lane): Need {
  if (!member) return { kind: 'unknown', value: null, text: '' };
  if (event === 'plank') {
    const rungs = rungsOf(member.input, 'core');
    const [value, full] = [rungs.at(-1)?.value, rungs[0]?.value];
    return value === undefined || full === undefined
      ? { kind: 'unknown', value: null, text: lackOf(member.input) }
      : { kind: 'minimum', value, full, text: `Min ${formatTime(value)} · Full ${formatTime(full)}` };
  }
  const need = cardioNeed(member.input);
  const figure = formatValue(event, need.value ?? 0);
  const texts: Record<Need['kind'], string> = {
    pass: `Needs ${figure}`,
    tier2: `Needs ${figure} + Tier 2`,
    minimum: `Bare minimum ${figure}`,
    cannot: 'Cannot pass',
    unknown: need.text,
  };
  return { ...need, text: texts[need.kind] };
}

export interface Standing {
  text: string;
  /** `warning` is for something that the leader should look at. */
  tone?: 'good' | 'bad' | 'warning';
}

export interface TileWords {
  /** The laps left, or the result. */
  figure: string;
  unit?: string;
  standing: Standing;
}

const REACHED = { pass: 'Made it', tier2: 'Tier 2 decides', minimum: 'Minimum met' };

/** Only a pass is good news. After a minimum, or before Tier 2, the test can still fail. */
const toneOf = ({ kind }: Need, met: boolean): Standing['tone'] =>
  met ? (kind === 'pass' ? 'good' : undefined) : 'bad';

/** The scorer gives the verdict: short of the need, Tier 2 or a gap in the altitude table can still pass a test. */
function verdictOf(kind: HeatEvent, member: ScoredMember, need: Need): Standing {
  const { component } = HEAT_INFO[kind];
  const [event, value] = [member.input[`${component}Event`], member.input[`${component}Value`]];
  if (typeof value !== 'number') return { text: 'Check this time', tone: 'warning' };
  if (need.value === null) return { text: 'Finished' };
  if (need.kind === 'minimum')
    return member.score.components[component].status === 'met'
      ? { text: REACHED.minimum }
      : { text: 'Minimum missed', tone: 'bad' };
  if (hasPassed(member)) return { text: REACHED.pass, tone: 'good' };
  if (mayPassByTier2(member)) return { text: REACHED.tier2 };
  return { text: `Missed by ${formatValue(event, Math.abs(value - need.value))}`, tone: 'bad' };
}

function finishedWords(kind: HeatEvent, lane: Lane, member: ScoredMember, need: Need): TileWords {
  const [timed, recorded] = [timedText(lane), recordedOf(kind, member)];
  return recorded === timed
    ? { figure: timed, standing: verdictOf(kind, member, need) }
    : { figure: recorded || '–', standing: { text: `Edited; timed ${timed}` } };
}

/** Against an even pace at the last lap, or at the next once that is overdue. */
function paceOf({ marks, lapsMs }: Lane, need: Need, elapsedMs: number): Standing {
  const { value } = need;
  if (value === null) return { text: '' };
  const aheadAt = (mark: number, ms: number): number =>
    Math.floor(value * (at(marks, mark) / at(marks, -1))) - Math.floor(ms / 1000);
  const [lastMs, untilNext] = [lapsMs.at(-1), aheadAt(lapsMs.length, elapsedMs)];
  if (lastMs === undefined && untilNext >= 0)
    return { text: marks.length === 1 ? `${formatTime(untilNext)} left` : 'First lap' };
  const atLast = lastMs === undefined ? 0 : aheadAt(lapsMs.length - 1, lastMs);
  const ahead = Math.min(atLast, untilNext);
  return { text: describePace(ahead), tone: toneOf(need, ahead >= 0) };
}

function progressOf(lane: Lane, need: Need, elapsedMs: number): Standing {
  const { event, edition } = lane;
  const warnings = event === 'hamr' ? warningsAt(lane, elapsedMs, edition) : 0;
  if (warnings > 0) return { text: plural(warnings, 'warning'), tone: 'warning' };
  if (need.value === null) return { text: '' };
  const done = resultAt(event, elapsedMs, edition) ?? 0;
  if (done < need.value) return { text: `${formatValue(event, need.value - done)} to go` };
  if (done >= (need.full ?? Infinity)) return { text: 'Full points', tone: 'good' };
  const reached = need.kind === 'minimum' || need.kind === 'tier2' ? need.kind : 'pass';
  return { text: REACHED[reached], tone: toneOf(need, true) };
}

/** `elapsedMs` is null while the clock is not running. */
export function tileWords(kind: HeatEvent, lane: Lane, need: Need, elapsedMs: number | null): TileWords {
  if (lane.absence) return { figure: '', standing: { text: lane.absence } };
  if (lane.member && lane.result !== null) return finishedWords(kind, lane, lane.member, need);
  const standing =
    elapsedMs === null ? { text: '' } : (kind === 'run' ? paceOf : progressOf)(lane, need, elapsedMs);
  if (lane.marks.length <= 1) return { figure: '', standing };
  return { figure: String(lane.marks.length - lane.lapsMs.length), unit: 'left', standing };
}

/** The clock at a tap, rounded as a finish at that instant would be. */
export const tapTime = ({ atMs }: Tap, { event, edition }: Lane): string =>
  formatTime(resultAt(event === 'hamr' ? 'plank' : event, atMs, edition) ?? 0);

/** What a tap counts for: "Lap 3 of 8". */
export function describeTap(tap: Tap, lane: Lane): string {
  const meaning = lane.meanings.get(tap);
  const result = formatResult(lane.event, lane.result ?? 0);
  switch (meaning?.kind) {
    case undefined:
      return tap.off === 'repeat' ? 'Second tap, not counted' : 'Undone';
    case 'lap':
      return `Lap ${meaning.lap} of ${lane.marks.length}`;
    case 'warning':
      return meaning.inARow < MOST_WARNINGS
        ? `Warning ${meaning.inARow}, on shuttle ${meaning.shuttle}`
        : `Third warning, out with ${result}`;
    case 'finish':
      return `Finished with ${result}`;
    case 'early':
      return `Too soon for a ${lane.marks.length > 1 ? 'lap' : 'finish'}, not counted`;
    case 'spare':
      return 'Before the finish, not counted';
    case 'late':
      return 'After the finish, not counted';
  }
}

/** "Run: 8 taps each. Start 19 m before the finish line, …". */
export function describeTaps(event: TimedEvent, trackMetres: number): string {
  const course = lapsOf(event, trackMetres);
  const taps = crossingsOf(course).length;
  const first = taps > course.laps ? 'tap every crossing' : 'do not tap that first crossing';
  const start =
    course.oddMetres > 0 ? ` Start ${course.oddMetres} m before the finish line, and ${first}.` : '';
  return `${EVENT_INFO[event].shortName}: ${plural(taps, 'tap')} each.${start}`;
}
