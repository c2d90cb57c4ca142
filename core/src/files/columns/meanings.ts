// Every column that a roster or a member's log can have, and how its heading is known.
import {
  COMPONENT_NAMES,
  COMPONENTS,
  EVENT_COMPONENTS,
  EVENT_INFO,
  type Component,
  type EventComponent,
  type EventId,
} from '../../terms';
import { ideasIn, type Idea } from './ideas';

export const WAIST_READINGS = ['waist1', 'waist2', 'waist3', 'waist4'] as const;

export type Key =
  | EventId
  | (typeof WAIST_READINGS)[number]
  | `${EventComponent}${'Event' | 'Value' | 'Dnf'}`
  | `${Component}${'Pts' | 'Exempt'}`
  | keyof typeof PLAIN;

/** A heading has every idea of one list in `needs`, and no others than those in `allows`. */
interface Meaning {
  /** In the words of the app's screens. */
  label: string;
  needs: Idea[][];
  allows?: Idea[];
}

const meaning = (label: string, needs: (Idea | Idea[])[], allows?: Idea[]): Meaning => ({
  label,
  needs: needs.map((ideas) => [ideas].flat()),
  allows,
});

const MEASURED: Idea[] = ['value', 'result', 'total'];

const PLAIN = {
  name: meaning('Name', ['name', 'person', ['last', 'first']], ['name', 'person', 'rank', 'middle']),
  firstName: meaning('First name', ['first'], ['name', 'person']),
  lastName: meaning('Last name', ['last'], ['name', 'person']),
  rank: meaning('Rank', ['rank']),
  flight: meaning('Flight', ['flight']),
  sex: meaning('Sex', ['sex']),
  age: meaning('Age', ['age'], ['date']),
  birthDate: meaning('Birth date', ['birth'], ['date']),
  date: meaning('Test date', ['date'], ['finished']),
  chart: meaning('Chart', ['chart', 'specwar'], ['chart', 'specwar']),
  altitudeGroup: meaning('Altitude', ['altitude'], ['band', 'feet']),
  heightIn: meaning('Height', ['height'], ['value']),
  waistIn: meaning('Waist', ['waist'], [...MEASURED, 'average', 'bodyComp']),
  bodyFatPct: meaning('Body fat', ['bodyFat'], MEASURED),
  hamrLevel: meaning('HAMR level', ['level'], ['hamr', 'twentyMetres']),
  hamrShuttle: meaning('HAMR shuttle in that level', []),
  shortRun: meaning('1.5-mile run', ['shortRun'], [...MEASURED, 'run']),
  exempt: meaning('Exempt components', ['exempt']),
  didNotFinish: meaning('Did not finish', ['dnf']),
  composite: meaning('Score', ['points', 'total'], ['points', 'total']),
  category: meaning('Category', ['category', 'result'], ['total', 'result']),
  tag: meaning('Tag', ['event', 'occasion'], ['event', 'occasion']),
  note: meaning('Note', ['note']),
};

/** An event of another length or distance is another event. */
const EVENTS: Record<EventId, [EventComponent, names: Idea[], allows: Idea[]]> = {
  pushup1m: ['strength', ['pushUps'], ['oneMinute']],
  hrpushup2m: ['strength', ['handRelease'], ['pushUps', 'twoMinutes']],
  situp1m: ['core', ['sitUps'], ['oneMinute']],
  clrc2m: ['core', ['crunches'], ['twoMinutes']],
  plank: ['core', ['plank'], []],
  run2mi: ['cardio', ['run', 'twoMiles'], []],
  hamr: ['cardio', ['hamr', 'shuttle'], ['twentyMetres']],
  walk2km: ['cardio', ['walk', 'twoKm'], []],
};
const events = Object.entries(EVENTS);

/** The ideas that stand for a component or for any of its events. */
export const namesOf = (component: Component): Idea[] =>
  component === 'bodyComp'
    ? ['bodyComp', 'waist', 'whtr']
    : [component, ...events.flatMap(([, [own, names]]) => (own === component ? names : []))];

function about(component: Component, label: string, idea: Idea): Meaning {
  const lengths = events.flatMap(([, [own, , allows]]) => (own === component ? allows : []));
  const names = namesOf(component);
  return meaning(
    `${COMPONENT_NAMES[component]} ${label}`,
    names.map((name) => [name, idea]),
    [...names, ...lengths],
  );
}

export const MEANINGS = {
  ...PLAIN,
  ...Object.fromEntries([
    ...(['one', 'two', 'three', 'four'] as const).map((number, index) => [
      WAIST_READINGS[index],
      meaning(`Waist, reading ${index + 1}`, [['waist', number]], ['value']),
    ]),
    ...events.map(([event, [component, names, allows]]) => [
      event,
      meaning(EVENT_INFO[event as EventId].shortName, names, [component, ...names, ...allows, ...MEASURED]),
    ]),
    ...EVENT_COMPONENTS.flatMap((component) => [
      [`${component}Event`, meaning(`${COMPONENT_NAMES[component]} event`, [[component, 'event']])],
      [`${component}Value`, meaning(`${COMPONENT_NAMES[component]} result`, [component], MEASURED)],
      [`${component}Dnf`, about(component, 'not finished', 'dnf')],
    ]),
    ...COMPONENTS.flatMap((component) => [
      [`${component}Pts`, about(component, 'points', 'points')],
      [`${component}Exempt`, about(component, 'exempt', 'exempt')],
    ]),
  ]),
} as Record<Key, Meaning>;

const meanings = Object.entries(MEANINGS) as [Key, Meaning][];

/** What a heading means by itself, or a cell that names an event. Undefined unless every word of it is accounted for. */
export function meaningOf(text: string): Key | undefined {
  const { ideas, rest } = ideasIn(text);
  if (rest.length > 0) return undefined;
  if (/^m\W?f$/i.test(text)) return 'sex';
  const said = [...ideas].filter((idea) => idea !== 'noise' && idea !== 'format');
  return meanings.find(([, { needs, allows }]) =>
    needs.some(
      (needed) =>
        needed.every((idea) => ideas.has(idea)) &&
        said.every((idea) => needed.includes(idea) || allows?.includes(idea)),
    ),
  )?.[0];
}

export const namesOfEvent = (event: EventId): Idea[] => EVENTS[event][1];

export const isEvent = (key: string | undefined): key is EventId =>
  key !== undefined && Object.hasOwn(EVENTS, key);

/** The component whose result a column holds. */
export function componentOf(key: Key | undefined): Component | undefined {
  if (isEvent(key)) return EVENTS[key][0];
  if (key === 'shortRun' || key?.startsWith('hamr')) return 'cardio';
  return key?.startsWith('waist') ? 'bodyComp' : COMPONENTS.find((component) => key?.startsWith(component));
}
