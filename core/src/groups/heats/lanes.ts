import { limitError, LIMITS } from '../../scoring/limits';
import type { Standards } from '../../standards/types';
import { EVENT_INFO } from '../../terms';
import { lapsOf, trackOf } from '../../training/laps';
import type { ScoredMember } from '../group';
import type { HeatEvent, HeatFields, Tap, TimedEvent } from '../heat';
import { countLaps, countPlank, countShuttles, marksOf, type Count } from './count';
import { eventIn, HEAT_INFO, markOf } from './events';
import { countedAs, undone } from './taps';

/** One member's place in a heat. */
export interface Lane extends Count {
  index: number;
  memberId: string;
  name: string;
  /** Absent once they have been removed from the group. Their lane stays, so that no other moves. */
  member: ScoredMember | undefined;
  event: TimedEvent;
  edition: Standards;
  /** Why the heat does not wait for them: "Exempt", "Now on HAMR". */
  absence: string | null;
  /** How far they have come at each tap of a run or walk. */
  marks: number[];
  /** The heat's taps, among which are the keys of `meanings`. */
  log: Tap[];
}

function absenceOf(kind: HeatEvent, member: ScoredMember | undefined): string | null {
  if (!member) return 'Removed';
  const { shortName } = EVENT_INFO[member.form[`${HEAT_INFO[kind].component}Event`]];
  return markOf(kind, member.form) ?? (eventIn(kind, member.form) ? null : `Now on ${shortName}`);
}

function countOf(log: Tap[], lane: Pick<Lane, 'index' | 'event' | 'marks' | 'edition'>): Count {
  const { index, event, marks, edition } = lane;
  const taps = log.filter((tap) => tap.lane === index && !tap.off);
  if (event === 'hamr') return countShuttles(taps, edition);
  return event === 'plank' ? countPlank(taps, edition) : countLaps(taps, event, marks, edition);
}

export function lanesOf(
  heat: HeatFields,
  memberWith: (id: string) => ScoredMember | undefined,
  edition: Standards,
): Lane[] {
  const log = heat.taps ?? [];
  return (heat.memberIds ?? []).map((memberId, index) => {
    const member = memberWith(memberId);
    const event = (member && eventIn(heat.event, member.form)) ?? HEAT_INFO[heat.event].events[0];
    const marks =
      heat.event === 'run' ? marksOf(lapsOf(event, trackOf(heat.trackMetres)), heat.finishOnly) : [];
    const lane = { index, event, marks, edition, memberId, member, log };
    const name = member?.name || `Number ${index + 1}`;
    return { ...lane, name, absence: absenceOf(heat.event, member), ...countOf(log, lane) };
  });
}

export const isGoing = ({ result, absence }: Lane): boolean => result === null && absence === null;

/** The log with one tap as its member's finish, and their result then. Null if that could not be scored. */
export function finishedAt(log: Tap[], index: number, lane: Lane): { taps: Tap[]; result: number } | null {
  let taps = countedAs(log, index, 'finish');
  for (;;) {
    const { meanings, result } = countOf(taps, lane);
    const places = (late: boolean): number[] =>
      [...meanings].filter(([, { kind }]) => (kind === 'late') === late).map(([tap]) => taps.indexOf(tap));
    const ending = places(false).at(-1) ?? index;
    if (ending === index)
      return result === null || limitError(LIMITS[lane.event], result)
        ? null
        : { taps: places(true).reduce(undone, taps), result };
    taps = undone(taps, ending);
  }
}
