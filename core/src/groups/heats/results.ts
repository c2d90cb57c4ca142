// How a heat's results reach its members. The heat changes only a result that is blank or that it wrote itself.
import { typedResult, usesHamrLevels, type TestForm } from '../../entry/test-form';
import { resultEdits } from '../../entry/timed-result';
import { resultAt } from '../../training/programs';
import type { HeatFields, Settled, Tap } from '../heat';
import { eventIn, HEAT_INFO, recordedOf } from './events';
import { finishedAt, type Lane } from './lanes';
import { countedAs } from './taps';

export interface Settlement {
  /** Undefined where the lane has no result. */
  settled: Settled | undefined;
  edits?: Partial<TestForm>;
  taps?: Tap[];
}

export const timedText = ({ event, result }: Lane): string => typedResult(event, result);

const editsFor = (heat: HeatFields, { event }: Lane, text: string): Partial<TestForm> =>
  resultEdits(HEAT_INFO[heat.event].component, event, text);

/** A change between Run and Walk takes the member's time along, so the heat's record of that time follows it. */
export function carriedOver(heat: HeatFields, { index, member, event, edition }: Lane): Settlement | null {
  const settled = heat.settled?.[index];
  if (!member || !settled || settled.event === event || !eventIn(heat.event, member.form)) return null;
  // The walk has fewer laps, so an earlier tap would otherwise become the finish.
  const log = heat.taps ?? [];
  const finish = log.findIndex(
    ({ lane, off, atMs }) =>
      lane === index && !off && typedResult(event, resultAt(event, atMs, edition)) === settled.text,
  );
  const taps = event === 'walk2km' ? countedAs(log, finish, 'finish') : log;
  return { settled: { ...settled, event }, taps };
}

/** The latest tap after a member's finish that would give another result. */
function rivalOf(lane: Lane): { other: string; tap: number } | null {
  const { log } = lane;
  for (const [late, { kind }] of [...lane.meanings].reverse()) {
    // A further warning for someone who is out says nothing of when they stopped.
    if (kind !== 'late' || (lane.event === 'hamr' && !late.as)) continue;
    const tap = log.indexOf(late);
    const other = typedResult(lane.event, finishedAt(log, tap, lane)?.result ?? null);
    if (other && other !== timedText(lane)) return { other, tap };
  }
  return null;
}

/** Whether the member's result rests on this heat alone: it filled their blank, or has yet to. */
function fillsBlank(heat: HeatFields, lane: Lane, recorded: string): boolean {
  const was = heat.settled?.[lane.index];
  return was ? was.before === '' && was.text === recorded : recorded === '';
}

/** What the lane's taps now call for. Null when that is nothing, or when the leader must choose. */
export function settlementOf(heat: HeatFields, lane: Lane): Settlement | null {
  const { index, member, event } = lane;
  if (!member || !eventIn(heat.event, member.form)) return null;
  const [was, recorded] = [heat.settled?.[index], recordedOf(heat.event, member)];
  // A result that has a rival could give the wrong verdict, so the member has none until the leader chooses.
  const text = fillsBlank(heat, lane, recorded) && rivalOf(lane) ? '' : timedText(lane);
  if (text === (was?.text ?? '')) return null;
  const { form } = member;
  const retyped = event === 'hamr' && usesHamrLevels(form);
  if (was?.before !== undefined && !retyped && form[`${HEAT_INFO[heat.event].component}Value`] === was.text)
    return { settled: text ? { ...was, text } : undefined, edits: editsFor(heat, lane, text || was.before) };
  if (!text) return { settled: undefined };
  if (recorded === '') return timedStands(heat, lane);
  return recorded === text ? recordedStands(heat, lane) : null;
}

/** Writes the timed result over whatever the member has. Undoing the tap brings that back. */
export function timedStands(heat: HeatFields, lane: Lane): Settlement {
  const [text, before] = [timedText(lane), lane.member ? recordedOf(heat.event, lane.member) : ''];
  return { settled: { event: lane.event, text, before }, edits: editsFor(heat, lane, text) };
}

export const recordedStands = (_heat: HeatFields, lane: Lane): Settlement => ({
  settled: { event: lane.event, text: timedText(lane) },
});

/** A member with two results, of which only the leader knows the true one. */
export interface Doubt {
  lane: Lane;
  stands: string;
  other: string;
  /** The tap after the finish that gives the other. Absent where a timed result met one from elsewhere. */
  tap?: number;
}

export function doubtOf(heat: HeatFields, lane: Lane): Doubt | null {
  const text = timedText(lane);
  if (!lane.member || lane.absence || !text) return null;
  const stands = recordedOf(heat.event, lane.member);
  if (stands && text !== heat.settled?.[lane.index]?.text) return { lane, stands, other: text };
  const rival = (stands === text || fillsBlank(heat, lane, stands)) && rivalOf(lane);
  return rival ? { lane, stands: text, ...rival } : null;
}

export const describeDoubt = ({ lane, stands, other }: Doubt): string =>
  `${lane.name}: ${stands} or ${other}?`;

export const doubtsOf = (heat: HeatFields, lanes: Lane[]): Doubt[] =>
  lanes.flatMap((lane) => doubtOf(heat, lane) ?? []);
