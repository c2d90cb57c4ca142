// A part is the cells that only make sense together, such as an event and its result. It is merged whole.
import { ageOn, formatDate, type CalendarDate } from '../dates';
import { EMPTY_FORM, fieldsOf, readForm, type TestForm } from '../entry/test-form';
import { readTyped } from '../entry/typed';
import { dotted, formatValue } from '../format';
import type { GroupFields, MemberFields, PersonFields } from '../groups/kinds';
import { describeStatedAge } from '../groups/stated-age';
import { LIMITS } from '../scoring/limits';
import { altitudeRange } from '../standards/bands';
import { editionOn } from '../standards/editions';
import {
  CHART_NAMES,
  COMPONENT_NAMES,
  EVENT_COMPONENTS,
  EVENT_INFO,
  SEX_NAMES,
  type EventComponent,
} from '../terms';
import { valuesFrom, type Cells } from './cells';

type Values = Partial<MemberFields & PersonFields & GroupFields>;
type Facts = (string | false | undefined)[];

interface Rule {
  label: string;
  /** Beside the cell that has the part's name. */
  cells?: string[];
  /** What it says, in the words of the screens. Each place in the list is one fact, which may be unknown. */
  facts(values: Values, date: CalendarDate): Facts;
  /** Where more is shown than is compared. */
  text?(values: Values, date: CalendarDate): string | undefined;
}

function measure(field: 'height' | 'waist' | 'bodyFat', values: Values, unit: string): string | undefined {
  const typed = values[field]?.trim();
  return typed && `${readTyped(LIMITS[field], typed).value ?? typed}${unit}`;
}

/** Measurements that have given no figure yet. */
function readings(typed: Record<string, string> = {}): string {
  const given = Object.keys(typed).filter((key) => key !== 'basis' && typed[key]);
  return given.length > 0
    ? `Readings ${given
        .sort()
        .map((key) => typed[key])
        .join(', ')}`
    : '';
}

function resultFacts(component: EventComponent, values: Values, today: CalendarDate): Facts {
  const form: TestForm = { ...EMPTY_FORM, ...values };
  const event = form[`${component}Event`];
  const value = readForm(form, { today, birthDate: null }).input[`${component}Value`];
  const typed = fieldsOf(form, component).map((field) => form[field].trim());
  const result = typeof value === 'number' ? formatValue(event, value) : typed.filter(Boolean).join('-');
  const mark = form.exempt[component] ? 'Exempt' : value === 'DNF' && 'Did not finish';
  return [(result || values[`${component}Event`]) && EVENT_INFO[event].shortName, mark || result];
}

const resultRule = (component: EventComponent): Rule => ({
  label: COMPONENT_NAMES[component],
  cells: [
    `${component}Event`,
    `${component}Value`,
    `exempt.${component}`,
    `didNotFinish.${component}`,
    ...(component === 'cardio' ? ['hamrByLevel', 'hamrLevel', 'hamrShuttle'] : []),
  ],
  facts: (values, date) => resultFacts(component, values, date),
});

/** Any other cell, such as a place in the list, scores nothing. It is a part of its own and is never asked about. */
const RULES = new Map(
  Object.entries<Rule>({
    name: { label: 'Name', facts: ({ name }) => [name?.trim()] },
    rank: { label: 'Rank', facts: ({ rank }) => [rank?.trim()] },
    flight: { label: 'Flight', facts: ({ flight }) => [flight?.trim()] },
    sex: { label: 'Sex', facts: ({ sex }) => [sex && SEX_NAMES[sex]] },
    chart: { label: 'Chart', facts: ({ chart }) => [chart && CHART_NAMES[chart]] },
    age: {
      label: 'Age',
      cells: ['birthDate'],
      facts: ({ age, birthDate }, date) =>
        birthDate ? [String(ageOn(birthDate, date)), `born ${formatDate(birthDate, 'long')}`] : [age?.trim()],
    },
    statedAge: {
      label: 'Age',
      facts: ({ statedAge }) => [statedAge && String(statedAge.years)],
      text: ({ statedAge }, date) =>
        statedAge && statedAge.on !== date ? describeStatedAge(statedAge) : undefined,
    },
    date: {
      label: 'Test date',
      cells: ['standardsVersion'],
      facts: ({ date }) => [date && formatDate(date, 'long')],
    },
    altitudeGroup: {
      label: 'Altitude',
      facts: ({ altitudeGroup }, date) => [
        altitudeGroup !== undefined && altitudeRange(altitudeGroup, editionOn(date)),
      ],
    },
    height: {
      label: 'Height',
      cells: ['guide.Height'],
      facts: (values) => [measure('height', values, ' in')],
    },
    waist: {
      label: 'Waist',
      cells: ['guide', 'exempt.bodyComp'],
      facts: (values) => [
        values.exempt?.bodyComp ? 'Exempt' : measure('waist', values, ' in') || readings(values.guide),
      ],
    },
    bodyFat: {
      label: 'Body fat',
      cells: ['bodyFatByTape', 'tape'],
      facts: (values) => [measure('bodyFat', values, '%') || readings(values.tape)],
    },
    ...Object.fromEntries(EVENT_COMPONENTS.map((component) => [component, resultRule(component)])),
  }),
);

const OWNERS = new Map(
  [...RULES].flatMap(([part, { cells = [] }]) => cells.map((cell) => [cell, part] as const)),
);

export function partsOf(cells: Cells): Map<string, Cells> {
  const parts = new Map<string, Cells>();
  for (const [cell, value] of Object.entries(cells)) {
    const part = OWNERS.get(cell) ?? OWNERS.get(cell.split('.')[0] ?? '') ?? cell;
    parts.set(part, Object.assign(parts.get(part) ?? {}, { [cell]: value }));
  }
  return parts;
}

export const labelOf = (part: string): string => RULES.get(part)?.label ?? '';

const factsOf = (part: string, cells: Cells, date: CalendarDate): Facts =>
  RULES.get(part)?.facts(valuesFrom(cells), date) ?? [];

/** "Run · 15:30". Empty where the part says nothing. */
export const describePart = (part: string, cells: Cells, date: CalendarDate): string =>
  RULES.get(part)?.text?.(valuesFrom(cells), date) ?? dotted(...factsOf(part, cells, date));

/** Whether `a` says all that `b` says, however each was typed. */
export function covers(part: string, a: Cells, b: Cells, date: CalendarDate): boolean {
  const known = factsOf(part, a, date);
  return factsOf(part, b, date).every(
    (fact, index) => !fact || fact.toLowerCase() === (known[index] || '').toLowerCase(),
  );
}

const MEASURED = /^(waist|bodyFat|tape|guide\.|didNotFinish\.|hamrLevel|hamrShuttle)|Value$/;

/** Whether a part holds something that was recorded at the test, and did not come with the roster. */
export const isResult = (cells: Cells): boolean => Object.keys(cells).some((cell) => MEASURED.test(cell));
