import { formatRatio, formatTenths, formatTime, formatValue } from '@pfra/core/format';
import { scoreBody } from '@pfra/core/scoring/body';
import { columnFor, scoreEvent, walkLimit } from '@pfra/core/scoring/event';
import { eventLadder, waistLadder } from '@pfra/core/scoring/targets';
import type { Member, TestInput } from '@pfra/core/scoring/types';
import { ageBandFor, ageBandName } from '@pfra/core/standards/bands';
import { EVENT_COMPONENTS, SEXES, type ChartedEvent } from '@pfra/core/terms';
import type { TableRow } from '../../ui/controls/table';

const YOU = 'You';

export function eventRows(event: ChartedEvent, member: Member, own: TestInput): TableRow[] {
  const component = EVENT_COMPONENTS.find((name) => own[`${name}Event`] === event);
  const earned =
    component && columnFor(own) === columnFor(member)
      ? scoreEvent(event, own[`${component}Value`], member).tenths
      : null;
  const ladder = eventLadder(event, member) ?? [];
  const rows = ladder.map(({ value, tenths }, index) => ({
    cells: [formatValue(event, value), formatTenths(tenths)],
    remark: index === 0 ? 'Max' : index === ladder.length - 1 ? 'Min' : undefined,
    mark: tenths === earned ? YOU : undefined,
  }));
  return [...rows, { cells: ['Below the minimum', formatTenths(0)], mark: earned === 0 ? YOU : undefined }];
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

export function ratioRows(heightIn: number | null, own: TestInput): TableRow[] {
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
      mark: tenths === earned ? YOU : undefined,
    };
  });
}
