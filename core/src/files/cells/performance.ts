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
import { WAIST_READINGS, type Key } from '../columns/meanings';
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

/** A tick under "Run exempt" leaves the member another event. One under "Cardio exempt" leaves only the walk. */
function markExempt(row: RowReader<Key>, test: Performance, component: Component): void {
  const key = `${component}Exempt` as const;
  const ticks = row.readAll(key, isExemptTick);
  if (!ticks.includes(true) || ticks.includes(false)) return;
  const result = component === 'bodyComp' ? { value: test.waistIn, event: null } : test[component];
  if (result.value === null || component === 'bodyComp') test.exempt[component] = true;
  else if (result.event !== 'walk2km' && ideasIn(row.heading(key)).ideas.has(component))
    row.report(key, `${COMPONENT_NAMES[component]} is marked exempt, but has a result`);
}

/** Where the cell does not say which event was not finished, it is the first without a result, or else the last. */
function readStopped(text: string, test: Performance): EventComponent[] {
  if ((text.length > 5 && !isDnf(text)) || /^(run|walk|core|hamr|plank|hrpu|clrc)$/i.test(text)) {
    const named = readComponents(text);
    return EVENT_COMPONENTS.filter((component) => named[component]);
  }
  if (!isDnfTick(text) || EVENT_COMPONENTS.some((component) => test[component].value === 'DNF')) return [];
  const tested = EVENT_COMPONENTS.filter((component) => !test.exempt[component]);
  return [tested.find((component) => test[component].value === null) ?? tested.at(-1) ?? 'cardio'];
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

  return (row, edition) => {
    const exempt = row.read('exempt', readComponents) ?? noExemptions();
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
    for (const component of exemptTicks) markExempt(row, test, component);

    const stop = (key: Key, component: EventComponent): void =>
      void (exempt[component]
        ? row.report(key, `${COMPONENT_NAMES[component]} is both exempt and not finished`)
        : (test[component].value = 'DNF'));
    for (const component of dnfTicks)
      if (row.readAll(`${component}Dnf`, isDnfTick).includes(true)) stop(`${component}Dnf`, component);
    for (const component of row.read('didNotFinish', (text) => readStopped(text, test)) ?? [])
      stop('didNotFinish', component);
    return test;
  };
}
