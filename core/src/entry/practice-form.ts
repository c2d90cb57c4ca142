import { dateParts, isCalendarDate, type CalendarDate } from '../dates';
import type { Patch } from '../records/kind';
import { waistToHalves } from '../scoring/body';
import { EVENT_COMPONENTS, type Component } from '../terms';
import { usualExercise, type DatedMark } from '../training/log';
import { exerciseName } from '../training/practice';
import { componentOf, type Exercise } from '../training/practice';
import type { Trainee } from '../training/trainee';
import { chooseEvent } from './choose-event';
import type { PracticeDraft } from './practice-draft';
import {
  EMPTY_FORM,
  readForm,
  typedResult,
  usesHamrLevels,
  type FormErrors,
  type TestForm,
  type TypedField,
} from './test-form';

export type PracticeForm = TestForm & { component: Component };

/** An older date is taken for a mistyped year. */
const MOST_YEARS_AGO = 5;

/** What was typed, over the member's usual events and the place where they last ran. */
export function practiceFormOf(trainee: Trainee, draft: PracticeDraft): PracticeForm {
  const last = trainee.results.find(({ from }) => from === 'practice');
  return {
    ...EMPTY_FORM,
    ...Object.fromEntries(EVENT_COMPONENTS.map((part) => [`${part}Event`, usualExercise(trainee, part)])),
    altitudeGroup: trainee.latest.cardio?.altitudeGroup ?? trainee.form.altitudeGroup,
    component: last ? componentOf(last.exercise) : 'strength',
    ...draft,
  };
}

export const exerciseIn = (form: PracticeForm): Exercise =>
  form.component === 'bodyComp' ? 'waist' : form[`${form.component}Event`];

export function chooseExercise(form: PracticeForm, exercise: Exercise): Partial<PracticeForm> {
  const component = componentOf(exercise);
  return component === 'bodyComp' || exercise === 'waist'
    ? { component }
    : { component, ...chooseEvent(form, component, exercise) };
}

/** The draft that reads back as this entry. */
export function draftOfEntry({ exercise, value, date, altitudeGroup }: DatedMark): PracticeDraft {
  const component = componentOf(exercise);
  const typed =
    exercise === 'waist'
      ? { waist: String(value) }
      : { [`${component}Event`]: exercise, [`${component}Value`]: typedResult(exercise, value) };
  return { component, date, altitudeGroup, ...typed };
}

/** The fields that hold the result, in typing order. */
export function fieldsIn(form: PracticeForm): TypedField[] {
  if (form.component === 'bodyComp') return ['waist'];
  return form.component === 'cardio' && usesHamrLevels(form)
    ? ['hamrLevel', 'hamrShuttle']
    : [`${form.component}Value`];
}

/** A change to the form, as it is kept. A result stays with its event, whatever the usual one becomes. */
export function keptChange(form: PracticeForm, changes: Partial<PracticeForm>): Patch<PracticeDraft> {
  const { component } = form;
  return {
    component,
    ...(component !== 'bodyComp' && { [`${component}Event`]: exerciseIn(form) }),
    ...changes,
  };
}

/** Takes away the result that was logged, and its date. What was typed for other events stays. */
export function afterLogging(form: PracticeForm): Patch<PracticeDraft> {
  const { component } = form;
  const fields = [
    ...fieldsIn(form),
    ...(component === 'bodyComp' ? [] : [`${component}Event`, `${component}Value`]),
    ...(exerciseIn(form) === 'hamr' ? ['hamrLevel', 'hamrShuttle'] : []),
    ...(component === 'cardio' ? ['altitudeGroup'] : []),
    'component',
    'date',
  ];
  return Object.fromEntries(fields.map((field) => [field, null]));
}

export interface PracticeReading {
  /** Null while the result is blank, or anything has an error. */
  mark: DatedMark | null;
  errors: FormErrors;
  /** What to say of a blank field, once the member tries to log it. */
  blanks: FormErrors;
}

function dateError(date: CalendarDate, today: CalendarDate): string | undefined {
  if (!isCalendarDate(date) || dateParts(date).year < dateParts(today).year - MOST_YEARS_AGO)
    return 'Check the year';
  return date > today ? 'Practice cannot have a future date' : undefined;
}

/** A waist is rounded down to the half inch, as in a test. Only cardio has an altitude. */
export function readPractice(form: PracticeForm, today: CalendarDate): PracticeReading {
  const { component } = form;
  const { input, date, errors: all } = readForm(form, { today, birthDate: null });
  const [exercise, fields] = [exerciseIn(form), fieldsIn(form)];
  const errors: FormErrors = { date: dateError(date, today) };
  const blanks: FormErrors = {};
  for (const field of fields) {
    errors[field] = all[field];
    const name = { hamrLevel: 'level', hamrShuttle: 'shuttle', waist: 'waist' }[field as string];
    if (form[field].trim() === '')
      blanks[field] = `Enter the ${name ?? `result for ${exerciseName(exercise)}`}`;
  }
  const value =
    component === 'bodyComp' ? input.waistIn && waistToHalves(input.waistIn) / 2 : input[`${component}Value`];
  const altitudeGroup = component === 'cardio' ? form.altitudeGroup : 0;
  const mark = typeof value === 'number' && !errors.date ? { exercise, value, date, altitudeGroup } : null;
  return { mark, errors, blanks };
}
