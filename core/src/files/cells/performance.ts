import { LIMITS, type Limit } from '../../scoring/limits';
import type { Standards } from '../../standards/types';
import {
  COMPONENT_NAMES,
  COMPONENTS,
  EVENT_COMPONENTS,
  EVENTS,
  noExemptions,
  type Component,
  type EventComponent,
  type EventId,
} from '../../terms';
import { ideasIn } from '../columns/ideas';
import { componentOf, namesOfEvent, WAIST_READINGS, type Key } from '../columns/meanings';
import { SheetError } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import type { Table } from '../tables/table';
import { heightReader } from './numbers';
import { resultReader, type ResultCells } from './results';
import { waistReader } from './waist';
import { isDnf, isExempt, readComponents, readTick } from './words';

/** The columns that say how a test went, in rosters and in members' own logs alike. */
export const PERFORMANCE_KEYS: Key[] = [
  'heightIn',
  'waistIn',
  ...WAIST_READINGS,
  ...EVENT_COMPONENTS.flatMap(
    (component) => [...EVENTS[component], `${component}Event`, `${component}Value`] as Key[],
  ),
  'hamrLevel',
  'hamrShuttle',
  'exempt',
  ...COMPONENTS.map((component) => `${component}Exempt` as const),
  'didNotFinish',
  ...EVENT_COMPONENTS.map((component) => `${component}Dnf` as const),
];

export type Performance = { [C in EventComponent]: ResultCells<C> & { value: number | 'DNF' | null } } & {
  heightIn: number | null;
  waistIn: number | null;
  exempt: Record<Component, boolean>;
};

const readHeight = heightReader(LIMITS.height);
const heightOrExempt = (text: string): number | null => (isExempt(text) ? null : readHeight(text));
const isExemptTick = (text: string): boolean => isExempt(text) || readTick(text);
const isDnfTick = (text: string): boolean => isDnf(text) || readTick(text);

/** Exempt from an event, a member may do another. Exempt from cardio, only the walk. `words` name the one or the other. */
function markExempt(
  row: RowReader<Key>,
  key: Key,
  words: string,
  test: Performance,
  component: Component,
): void {
  const { ideas } = ideasIn(words);
  const { event = null, value = null } = component === 'bodyComp' ? {} : test[component];
  // A list of components outranks their results, as the switch in the app does.
  if (value === null || (key === 'exempt' && ideas.has(component))) test.exempt[component] = true;
  else if (
    ideas.has(component) ? event !== 'walk2km' : event && namesOfEvent(event).some((idea) => ideas.has(idea))
  )
    row.report(key, `${COMPONENT_NAMES[component]} is marked exempt, but has a result`);
}

/** Where the cell does not say which event was not finished, it is the first of the file's that has no result, or else its last. */
function readStopped(text: string, test: Performance, inFile: EventComponent[]): EventComponent[] {
  if ((text.length > 5 && !isDnf(text)) || /^(run|walk|core|hamr|plank|hrpu|clrc)$/i.test(text)) {
    const named = readComponents(text);
    return EVENT_COMPONENTS.filter((component) => named[component]);
  }
  if (!isDnfTick(text) || EVENT_COMPONENTS.some((component) => test[component].value === 'DNF')) return [];
  const tested = inFile.filter((component) => !test.exempt[component]);
  const stopped = tested.find((component) => test[component].value === null) ?? tested.at(-1);
  if (!stopped) throw new SheetError('name the event that was not finished');
  return [stopped];
}

export function performanceReader(
  table: Table<Key>,
  limitOf: (event: EventId) => Limit,
): (row: RowReader<Key>, edition: Standards) => Performance {
  const readWaist = waistReader(table);
  const [strength, core, cardio] = [
    resultReader(table, 'strength', limitOf),
    resultReader(table, 'core', limitOf),
    resultReader(table, 'cardio', limitOf),
  ];
  const exemptTicks = COMPONENTS.filter((component) => table.byKey.has(`${component}Exempt`));
  const dnfTicks = EVENT_COMPONENTS.filter((component) => table.byKey.has(`${component}Dnf`));
  const inFile = EVENT_COMPONENTS.filter((component) =>
    [...table.byKey.keys()].some((key) => componentOf(key) === component),
  );

  return (row, edition) => {
    const exempt = noExemptions();
    function given<T extends { value: unknown }>(component: Component, cells: T): T & { value: never } {
      if (cells.value === 'exempt') [exempt[component], cells.value] = [true, null];
      return cells as T & { value: never };
    }
    const test: Performance = {
      heightIn: row.read('heightIn', heightOrExempt),
      waistIn: given('bodyComp', { value: readWaist(row) }).value,
      strength: given('strength', strength(row, edition)),
      core: given('core', core(row, edition)),
      cardio: given('cardio', cardio(row, edition)),
      exempt,
    };
    const listed = row.read('exempt', readComponents);
    for (const component of listed ? COMPONENTS : [])
      if (listed?.[component]) markExempt(row, 'exempt', row.text('exempt'), test, component);
    for (const component of exemptTicks) {
      const key = `${component}Exempt` as const;
      const ticks = row.readAll(key, isExemptTick);
      if (ticks.includes(true) && !ticks.includes(false))
        markExempt(row, key, row.heading(key), test, component);
    }

    const stop = (key: Key, component: EventComponent): void =>
      void (exempt[component]
        ? row.report(key, `${COMPONENT_NAMES[component]} is both exempt and not finished`)
        : (test[component].value = 'DNF'));
    for (const component of dnfTicks)
      if (row.readAll(`${component}Dnf`, isDnfTick).includes(true)) stop(`${component}Dnf`, component);
    for (const component of row.read('didNotFinish', (text) => readStopped(text, test, inFile)) ?? [])
      stop('didNotFinish', component);
    return test;
  };
}
