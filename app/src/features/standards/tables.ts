import { formatRatio, formatTenths, formatTime, formatValue } from '@pfra/core/format';
import { scoreBody } from '@pfra/core/scoring/body';
import { endNames } from '@pfra/core/scoring/end-names';
import { columnFor, scoreEvent, walkLimit } from '@pfra/core/scoring/event';
import { eventLadder, waistLadder } from '@pfra/core/scoring/targets';
import type { Member, TestInput } from '@pfra/core/scoring/types';
import { ageBandFor, ageBandName } from '@pfra/core/standards/bands';
import { EVENT_COMPONENTS, EVENT_INFO, SEXES, type ChartedEvent, type EventId } from '@pfra/core/terms';
import type { OwnTest } from '../../state/draft/use-own-test';
import type { TableRow } from '../../ui/controls/table';

export type Subject = EventId | 'whtr';

const YOU = 'You';

/** Whether the result that marks a row was typed or saved. */
const whose = ({ source }: OwnTest): string => (source === 'typed' ? YOU : 'Last\u00a0test');

/** The member's result in this event, if it was taken on this very chart. */
function resultOn(event: ChartedEvent, member: Member, input: TestInput): number | null {
  const component = EVENT_COMPONENTS.find((name) => input[`${name}Event`] === event);
  if (!component || columnFor(input) !== columnFor(member)) return null;
  if (component === 'cardio' && input.altitudeGroup !== member.altitudeGroup) return null;
  const value = input[`${component}Value`];
  return value === 'DNF' ? null : value;
}

export function eventRows(event: ChartedEvent, member: Member, own: OwnTest): TableRow[] {
  const result = resultOn(event, member, own.input);
  const earned = scoreEvent(event, result, member).tenths;
  const mark = (tenths: number): string | undefined =>
    result !== null && tenths === earned ? `${whose(own)}:\u00a0${formatValue(event, result)}` : undefined;
  const { min, max } = endNames(event);
  const { unit, lowerIsBetter } = EVENT_INFO[event];
  const ladder = eventLadder(event, member) ?? [];
  const rows = ladder.map(({ value, tenths }, index) => ({
    cells: [formatValue(event, value), formatTenths(tenths)],
    remark: index === 0 ? max : index === ladder.length - 1 ? min : undefined,
    mark: mark(tenths),
  }));
  const worse = unit !== 'seconds' ? 'Fewer' : lowerIsBetter ? 'Slower' : 'Shorter';
  return [...rows, { cells: [worse, formatTenths(0)], remark: 'Fails the test', mark: mark(0) }];
}

export function walkRows(member: Member, own: TestInput): TableRow[] {
  const { walk } = member.edition;
  return walk.ageBands.map((band) => ({
    cells: [
      ageBandName(band.id),
      ...SEXES.map((sex) => formatTime(walkLimit({ ...member, sex, age: band.fromAge }) ?? 0)),
    ],
    mark: own.age !== null && ageBandFor(own.age, walk) === band ? YOU : undefined,
  }));
}

export function ratioRows(heightIn: number | null, test: OwnTest): TableRow[] {
  const own = test.input;
  const { edition } = own;
  const ladder = heightIn === null ? [] : waistLadder(heightIn, edition);
  const earned =
    own.waistIn !== null && heightIn !== null && heightIn === own.heightIn
      ? scoreBody(heightIn, own.waistIn, edition).tenths
      : null;
  return edition.whtr.map(({ hundredths, tenths, risk }, index) => {
    const last = index === edition.whtr.length - 1;
    const halves = ladder.find((rung) => rung.tenths === tenths)?.value;
    const waist =
      halves === undefined ? (last && heightIn !== null ? 'Larger' : '–') : (halves / 2).toFixed(1);
    return {
      cells: [
        `${index === 0 ? '≤' : last ? '≥' : ''}${formatRatio(hundredths)}`,
        waist,
        risk,
        formatTenths(tenths),
      ],
      mark: tenths === earned ? whose(test) : undefined,
    };
  });
}
