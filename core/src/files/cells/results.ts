import type { Limit } from '../../scoring/limits';
import type { EventValue } from '../../scoring/types';
import { EVENTS, type EventComponent, type EventId, type EventOf } from '../../terms';
import { numberReader } from './numbers';
import { quoted } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import { READ_EVENT, type TEST_COLUMNS } from './spellings';
import { readTime } from './times';

type Column = keyof typeof TEST_COLUMNS;

export interface ResultCells<C extends EventComponent> {
  event: EventOf<C> | null;
  value: EventValue | 'exempt';
}

/** One component of a row, from a column for each event or from an event column and a value column. */
export function readResult<C extends EventComponent>(
  row: Pick<RowReader<Column>, 'has' | 'read' | 'report' | 'heading'>,
  component: C,
  limitOf: (event: EventId) => Limit,
): ResultCells<C> {
  const general = `${component}Value` as const;
  let event: EventOf<C> | null = row.read(`${component}Event`, READ_EVENT[component]);
  let column: Column | null = row.has(general) ? general : null;
  for (const own of EVENTS[component] as readonly EventOf<C>[]) {
    if (!row.has(own)) continue;
    if (column !== null || (event !== null && event !== own)) {
      const other = row.heading(column ?? `${component}Event`);
      return {
        event: null,
        value: row.report(own, `${quoted(other)} is filled in too, and only one ${component} event counts`),
      };
    }
    column = event = own;
  }
  if (column === null) return { event, value: null };

  const heading = row.heading(column);
  const chosen = event;
  const value = row.read(column, (text): ResultCells<C>['value'] => {
    if (/^(dnf|did not finish)$/i.test(text)) return 'DNF';
    if (isExempt(text)) return 'exempt';
    if (chosen === null)
      return row.has(`${component}Event`)
        ? null
        : row.report(`${component}Event`, `name the event that ${quoted(text)} is for`);
    const limit = limitOf(chosen);
    return limit.kind === 'time' ? readTime(limit, text, heading) : numberReader(limit)(text);
  });
  return { event, value };
}

export const isExempt = (text: string): boolean => /^(ex|exempt(ed)?)$/i.test(text);
