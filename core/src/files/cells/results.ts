import type { Limit } from '../../scoring/limits';
import type { EventValue } from '../../scoring/types';
import { shuttlesInLevel, totalShuttles } from '../../standards/hamr-levels';
import type { Standards } from '../../standards/types';
import { EVENTS, type EventComponent, type EventId, type EventOf } from '../../terms';
import type { Key } from '../columns/meanings';
import { quoted, SheetError } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import type { Table } from '../tables/table';
import { readCount, readNumber, within } from './numbers';
import { readTime } from './times';
import { eventNamed, isDnf, isExempt, readEvent } from './words';

export interface ResultCells<C extends EventComponent> {
  event: EventOf<C> | null;
  value: EventValue | 'exempt';
}

/** "Run 15:30", "HRPU: 40" or "50 (push-ups)". */
function eventAndValue<C extends EventComponent>(component: C, text: string): [EventOf<C>, string] | null {
  const [, name, value] = /^(.*\p{L}\)?)[\s:=-]+(\d[\d:]*|dnf)$/iu.exec(text) ?? [];
  const [, first, after] = /^(\d[\d:]*)[\s-]+(.+)$/.exec(text) ?? [];
  const event = eventNamed(component, name ?? after ?? '');
  return event ? [event, value ?? first ?? ''] : null;
}

/** The total, from a level and the last shuttle completed in it. */
function fromLevel(row: RowReader<Key>, edition: Standards): number | null {
  if (!row.has('hamrLevel') || !row.has('hamrShuttle'))
    return row.report(
      row.has('hamrLevel') ? 'hamrLevel' : 'hamrShuttle',
      'the HAMR needs both a level and a shuttle',
    );
  const level = row.read('hamrLevel', (text) =>
    within({ name: 'Level', kind: 'whole', min: 1, max: edition.hamrLevels.length }, readNumber(text), text),
  );
  if (level === null) return null;
  const limit: Limit = { name: 'Shuttle', kind: 'whole', min: 0, max: shuttlesInLevel(level, edition) ?? 0 };
  return row.read('hamrShuttle', (text) =>
    totalShuttles({ level, shuttle: within(limit, readNumber(text), text) }, edition),
  );
}

/** Reads one component of a row, from a column for each event or from an event column and a value column. */
export function resultReader<C extends EventComponent>(
  { byKey }: Table<Key>,
  component: C,
  limitOf: (event: EventId) => Limit,
): (row: RowReader<Key>, edition: Standards) => ResultCells<C> {
  const [eventKey, valueKey] = [`${component}Event`, `${component}Value`] as [Key, Key];
  const byLevel: Key[] = component === 'cardio' ? ['hamrLevel', 'hamrShuttle'] : [];
  const columns = [valueKey, ...EVENTS[component], ...byLevel].filter((key) => byKey.has(key));
  const eventOf = (key: Key): EventOf<C> | null =>
    key === valueKey ? null : ((byLevel.includes(key) ? 'hamr' : key) as EventOf<C>);
  const readNamed = (text: string): EventOf<C> | 'exempt' | 'DNF' =>
    isExempt(text) ? 'exempt' : isDnf(text) ? 'DNF' : readEvent(component, text);

  return (row, edition) => {
    const named = row.read(eventKey, readNamed);
    let event = named === 'exempt' || named === 'DNF' ? null : named;
    // Exempt from one event, a member does another. So that word counts only where there is no result.
    let exempt = named === 'exempt';
    let column: Key | null = null;
    for (const key of columns) {
      const text = row.text(key);
      if (text === '' || (key === 'hamrShuttle' && column === 'hamrLevel')) continue;
      if (isExempt(text)) {
        exempt = true;
        continue;
      }
      const own = eventOf(key);
      if (column !== null || (own !== null && event !== null && own !== event)) {
        const other = quoted(row.heading(column ?? eventKey));
        return {
          event: null,
          value: row.report(key, `${other} is filled in too, and only one ${component} event counts`),
        };
      }
      [column, event] = [key, own ?? event];
    }
    if (named === 'DNF') return { event, value: named };
    if (column === null) return { event, value: exempt ? 'exempt' : null };
    const key = column;
    if (byLevel.includes(key)) {
      const total = fromLevel(row, edition);
      return {
        event,
        value: total === null ? null : row.read(key, (text) => within(limitOf('hamr'), total, text)),
      };
    }

    const value = row.read(key, (cell): EventValue => {
      let text = cell;
      if (event === null && !isDnf(text)) {
        if (named === null && row.has(eventKey)) return null;
        const both = eventAndValue(component, text);
        if (!both) throw new SheetError(`name the event that ${quoted(text)} is for`);
        [event, text] = both;
      }
      if (event === null || isDnf(text)) return 'DNF';
      const limit = limitOf(event);
      return limit.kind === 'time'
        ? readTime(limit, text, row.heading(key))
        : within(limit, readCount(text), text);
    });
    return { event, value };
  };
}
