import { ageOn, formatDate, isCalendarDate, type CalendarDate } from '../dates';
import { formatValue } from '../format';
import { limitError, LIMITS, type Limit } from '../scoring/limits';
import type { EventValue, TestInput } from '../scoring/types';
import { editionFor, editionOn, type Saved } from '../standards/editions';
import { shuttlesInLevel, totalShuttles } from '../standards/hamr-levels';
import type { Standards } from '../standards/types';
import {
  noExemptions,
  type AltitudeGroup,
  type Chart,
  type Component,
  type EventComponent,
  type EventId,
  type EventOf,
  type Sex,
} from '../terms';
import { isTapeFigureStale } from './tier2-figure';
import { readTyped, type Reading } from './typed';

/** A test as it is being typed. Numbers stay text, exactly as entered. */
export interface TestForm {
  sex: Sex | null;
  age: string;
  chart: Chart;
  altitudeGroup: AltitudeGroup;
  /** Null is today. */
  date: CalendarDate | null;
  height: string;
  waist: string;
  strengthEvent: EventOf<'strength'>;
  strengthValue: string;
  coreEvent: EventOf<'core'>;
  coreValue: string;
  cardioEvent: EventOf<'cardio'>;
  cardioValue: string;
  /** Whether the HAMR is read from the next two fields instead of `cardioValue`. */
  hamrByLevel: boolean;
  hamrLevel: string;
  hamrShuttle: string;
  exempt: Record<Component, boolean>;
  didNotFinish: Record<EventComponent, boolean>;
  bodyFat: string;
  /** Whether `bodyFat` was worked out from `tape`. */
  bodyFatByTape: boolean;
  /** What was typed in the tape guide, and in the height and waist guide, by field. */
  tape: Record<string, string>;
  guide: Record<string, string>;
  /** What was typed for each event before another was chosen. */
  setAside: Partial<Record<EventId, string>>;
}

export type TypedField =
  'age' | 'height' | 'waist' | `${EventComponent}Value` | 'hamrLevel' | 'hamrShuttle' | 'bodyFat';
export type FormErrors = Partial<Record<TypedField | 'date', string>>;

export const EMPTY_FORM: TestForm = {
  sex: null,
  age: '',
  chart: 'standard',
  altitudeGroup: 0,
  date: null,
  height: '',
  waist: '',
  strengthEvent: 'pushup1m',
  strengthValue: '',
  coreEvent: 'situp1m',
  coreValue: '',
  cardioEvent: 'run2mi',
  cardioValue: '',
  hamrByLevel: false,
  hamrLevel: '',
  hamrShuttle: '',
  exempt: noExemptions(),
  didNotFinish: { strength: false, core: false, cardio: false },
  bodyFat: '',
  bodyFatByTape: false,
  tape: {},
  guide: {},
  setAside: {},
};

/** What a field accepts, given the events chosen. */
export function limitOf(form: TestForm, field: TypedField, edition: Standards): Limit {
  switch (field) {
    case 'strengthValue':
      return LIMITS[form.strengthEvent];
    case 'coreValue':
      return LIMITS[form.coreEvent];
    case 'cardioValue':
      return LIMITS[form.cardioEvent];
    case 'hamrLevel':
      return { name: 'Level', kind: 'whole', min: 1, max: edition.hamrLevels.length };
    case 'hamrShuttle':
      return {
        name: 'Shuttle',
        kind: 'whole',
        min: 0,
        max:
          shuttlesInLevel(Number(form.hamrLevel), edition) ??
          Math.max(...edition.hamrLevels.map(({ shuttles }) => shuttles)),
      };
    default:
      return LIMITS[field];
  }
}

export interface FormContext {
  today: CalendarDate;
  /** When known, it gives the age on the test date and the age field is not read. */
  birthDate: CalendarDate | null;
  /** The saved test that the form corrects, or the group that it belongs to. */
  saved?: Saved;
}

export interface FormReading {
  /** A field with an error is blank here. */
  input: TestInput;
  date: CalendarDate;
  errors: FormErrors;
}

/** Why a test on this date cannot be scored on any edition's charts, or null if it can. */
export function testDateError(date: CalendarDate): string | null {
  if (!isCalendarDate(date)) return 'Choose a date';
  const { effectiveFrom } = editionOn(date);
  if (date >= effectiveFrom) return null;
  return `These charts apply from ${formatDate(effectiveFrom, 'long')}. Add an earlier test from History, with the score it had.`;
}

export const usesHamrLevels = (form: TestForm): boolean => form.cardioEvent === 'hamr' && form.hamrByLevel;

/** The fields that take a component's result. It has none while it is exempt or was not finished. */
export function fieldsOf(form: TestForm, component: EventComponent): TypedField[] {
  if (form.exempt[component] || form.didNotFinish[component]) return [];
  return component === 'cardio' && usesHamrLevels(form)
    ? ['hamrLevel', 'hamrShuttle']
    : [`${component}Value`];
}

/** Fields that do not count, such as those of an exempt component, are not read and have no error. */
export function readForm(form: TestForm, { today, birthDate, saved }: FormContext): FormReading {
  const date = form.date ?? today;
  const edition = editionFor(date, saved);
  const errors: FormErrors = {};
  const keep = (field: TypedField, { value, error }: Reading): number | null => {
    if (error !== null) errors[field] = error;
    return value;
  };
  const read = (field: TypedField): number | null =>
    keep(field, readTyped(limitOf(form, field, edition), form[field]));
  const within = (field: TypedField, limit: Limit, value: number): number | null => {
    const error = limitError(limit, value);
    return keep(field, { value: error === null ? value : null, error });
  };
  const result = (component: EventComponent): EventValue => {
    if (form.exempt[component]) return null;
    if (form.didNotFinish[component]) return 'DNF';
    if (component !== 'cardio' || !usesHamrLevels(form)) return read(`${component}Value`);
    const level = read('hamrLevel');
    const shuttle = read('hamrShuttle');
    return level === null || shuttle === null
      ? null
      : within('hamrShuttle', LIMITS.hamr, totalShuttles({ level, shuttle }, edition));
  };

  const dateError = testDateError(date);
  if (dateError !== null) errors.date = dateError;
  const measured = !form.exempt.bodyComp;
  const input: TestInput = {
    edition,
    sex: form.sex,
    age: birthDate === null ? read('age') : within('age', LIMITS.age, ageOn(birthDate, date)),
    chart: form.chart,
    altitudeGroup: form.altitudeGroup,
    heightIn: measured ? read('height') : null,
    waistIn: measured ? read('waist') : null,
    strengthEvent: form.strengthEvent,
    strengthValue: result('strength'),
    coreEvent: form.coreEvent,
    coreValue: result('core'),
    cardioEvent: form.cardioEvent,
    cardioValue: result('cardio'),
    exempt: form.exempt,
    bodyFatPct: measured && !isTapeFigureStale(form) ? read('bodyFat') : null,
  };
  return { input, date, errors };
}

/** The text that reads back as this result. */
export function typedResult(event: EventId, value: EventValue): string {
  return typeof value === 'number' ? formatValue(event, value) : '';
}

/** The form that reads back as this test, for correcting it. */
export function formFromInput(input: TestInput, date: CalendarDate | null): TestForm {
  const text = (value: number | null): string => (value === null ? '' : String(value));
  const { sex, chart, altitudeGroup, strengthEvent, coreEvent, cardioEvent, exempt } = input;
  return {
    ...EMPTY_FORM,
    sex,
    chart,
    altitudeGroup,
    strengthEvent,
    coreEvent,
    cardioEvent,
    exempt,
    date,
    age: text(input.age),
    height: text(input.heightIn),
    waist: text(input.waistIn),
    strengthValue: typedResult(strengthEvent, input.strengthValue),
    coreValue: typedResult(coreEvent, input.coreValue),
    cardioValue: typedResult(cardioEvent, input.cardioValue),
    didNotFinish: {
      strength: input.strengthValue === 'DNF',
      core: input.coreValue === 'DNF',
      cardio: input.cardioValue === 'DNF',
    },
    bodyFat: text(input.bodyFatPct),
  };
}
