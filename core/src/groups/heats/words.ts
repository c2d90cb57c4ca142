import { at } from '../../at';
import { formatResult, formatTime, formatValue, plural } from '../../format';
import { rungsOf } from '../../planning/needed';
import { EVENT_INFO } from '../../terms';
import { crossingsOf, describePace, lapsOf } from '../../training/laps';
import { resultAt } from '../../training/programs';
import { cardioNeed, type CardioNeed } from '../cardio-need';
import type { HeatEvent, Tap, TimedEvent } from '../heat';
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
      ? { kind: 'unknown', value: null, text: 'Needs sex and age' }
      : { kind: 'minimum', value, full, text: `Min ${formatTime(value)} · Full ${formatTime(full)}` };
  }
  const need = cardioNeed(member.input);
  const figure = formatValue(event, need.value ?? 0);
  const texts: Record<Need['kind'], string> = {
    pass: `Needs ${figure}`,
    tier2: `Needs ${figure} + Tier 2`,
    minimum: `Min ${figure}, pass unknown`,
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

const madeIt = ({ kind }: Need): string => (kind === 'tier2' ? 'Tier 2 decides' : 'Made it');

/** Only a pass is good news. After a minimum, or before Tier 2, the test can still fail. */
const toneOf = ({ kind }: Need, met: boolean): Standing['tone'] =>
  met ? (kind === 'pass' ? 'good' : undefined) : 'bad';

function finishedWords(kind: HeatEvent, lane: Lane, need: Need): TileWords {
  const [timed, recorded] = [timedText(lane), lane.member ? recordedOf(kind, lane.member) : ''];
  if (recorded !== timed) return { figure: recorded || '–', standing: { text: `Edited; timed ${timed}` } };
  const value = lane.member?.input[`${HEAT_INFO[kind].component}Value`];
  if (typeof value !== 'number')
    return { figure: timed, standing: { text: 'Check this time', tone: 'warning' } };
  if (need.value === null) return { figure: timed, standing: { text: 'Finished' } };
  const met = EVENT_INFO[lane.event].lowerIsBetter ? value <= need.value : value >= need.value;
  const missed = `Missed by ${formatValue(lane.event, Math.abs(value - need.value))}`;
  const text = need.kind === 'minimum' ? `Minimum ${met ? 'met' : 'missed'}` : met ? madeIt(need) : missed;
  return { figure: timed, standing: { text, tone: toneOf(need, met) } };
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
  return { text: need.kind === 'minimum' ? 'Minimum met' : madeIt(need), tone: toneOf(need, true) };
}

/** `elapsedMs` is null while the clock is not running. */
export function tileWords(kind: HeatEvent, lane: Lane, need: Need, elapsedMs: number | null): TileWords {
  if (lane.absence) return { figure: '', standing: { text: lane.absence } };
  if (lane.result !== null) return finishedWords(kind, lane, need);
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
