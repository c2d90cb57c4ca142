import { describe, expect, test } from 'vitest';
import { inchesFromCentimetres } from '../../src/entry/centimetres';
import { findAltitude } from '../../src/entry/find-altitude';
import { EMPTY_FORM, formFromInput, readForm } from '../../src/entry/test-form';
import { canContinue, readTyped } from '../../src/entry/typed';
import { LIMITS } from '../../src/scoring/limits';
import { exemptFrom, testWith } from '../support';

describe('a typed field', () => {
  test.each([
    ['run2mi', '1530', 930],
    ['run2mi', '930', 570],
    ['run2mi', '18', 1080],
    ['run2mi', '9', 540],
    ['run2mi', ' 15:30 ', 930],
    ['plank', '45', 45],
    ['plank', '3', 180],
    ['plank', '130', 90],
    ['plank', '0', 0],
    ['plank', ':45', 45],
    ['waist', '34,5', 34.5],
    ['height', '70.', 70],
    ['pushup1m', '0', 0],
    ['pushup1m', '', null],
  ])('%s "%s" reads %s', (quantity, text, value) => {
    expect(readTyped(LIMITS[quantity], text)).toEqual({ value, error: null });
  });

  test.each([
    ['age', '16', 'Age must be 17 to 65'],
    ['age', '66', 'Age must be 17 to 65'],
    ['run2mi', '759', 'Run time must be 8:00 to 40:00'],
    ['walk2km', '4001', 'Walk time must be 8:00 to 40:00'],
    ['run2mi', '1575', 'Run time must be minutes, then seconds from 00 to 59'],
    ['run2mi', '15.5', 'Run time must be minutes, then seconds from 00 to 59'],
    ['plank', '1001', 'Plank time must be 0:00 to 10:00'],
    ['hamr', '151', 'Shuttles must be 0 to 150'],
    ['situp1m', '201', 'Reps must be 0 to 200'],
    ['situp1m', '4.5', 'Reps must be a whole number'],
    ['situp1m', '1e2', 'Reps must be a whole number'],
    ['height', '47.9', 'Height must be 48 to 90 in'],
    ['waist', '70.1', 'Waist must be 20 to 70 in'],
    ['waist', '-30', 'Waist must be a number'],
    ['bodyFat', '2', 'Body fat must be 3 to 70%'],
  ])('%s "%s" is refused', (quantity, text, error) => {
    expect(readTyped(LIMITS[quantity], text)).toEqual({ value: null, error });
  });

  test.each([
    ['age', '27', true],
    ['age', '2', false],
    ['age', '99', false],
    ['height', '70', false],
    ['waist', '34.5', false],
    ['pushup1m', '50', true],
    ['pushup1m', '20', false],
    ['pushup1m', '21', true],
    ['hamr', '15', false],
    ['run2mi', '1530', true],
    ['run2mi', '930', true],
    ['run2mi', '18', false],
    ['run2mi', '9:30', true],
    ['plank', '130', true],
    ['plank', '100', false],
    ['plank', '45', false],
  ])('%s "%s" finished: %s', (quantity, text, finished) => {
    const valid = readTyped(LIMITS[quantity], text).value !== null;
    expect(valid && !canContinue(LIMITS[quantity], text)).toBe(finished);
  });

  test('no start of a valid value is a dead end', () => {
    for (const [quantity, text] of [
      ['age', '17'],
      ['height', '68.5'],
      ['run2mi', '1530'],
      ['run2mi', '15:30'],
      ['plank', '2:05'],
      ['bodyFat', '26.4'],
    ]) {
      for (let length = 1; length < text.length; length += 1)
        expect(canContinue(LIMITS[quantity], text.slice(0, length))).toBe(true);
    }
    expect(canContinue(LIMITS.age, '9')).toBe(false);
    expect(canContinue(LIMITS.height, '178')).toBe(false);
  });
});

describe('the form', () => {
  const context = { today: '2026-07-14', birthDate: null };
  const read = (changes, birthDate = null) =>
    readForm({ ...EMPTY_FORM, ...changes }, { ...context, birthDate });

  test('reads back the test it was made from', () => {
    const input = testWith({
      waistIn: 34.5,
      coreEvent: 'plank',
      coreValue: 45,
      strengthValue: 'DNF',
      bodyFatPct: 26.4,
    });
    expect(readForm(formFromInput(input, '2026-05-01'), context)).toEqual({
      input,
      date: '2026-05-01',
      errors: {},
    });
  });

  test('takes the age on the test date from a birth date', () => {
    expect(read({}, '2001-07-14').input.age).toBe(25);
    expect(read({ date: '2026-07-13' }, '2001-07-14').input.age).toBe(24);
  });

  test('reads the HAMR as level and shuttle', () => {
    const hamr = { cardioEvent: 'hamr', hamrByLevel: true };
    expect(read({ ...hamr, hamrLevel: '7', hamrShuttle: '4' }).input.cardioValue).toBe(54);
    expect(read({ ...hamr, hamrLevel: '2', hamrShuttle: '9' }).errors).toEqual({
      hamrShuttle: 'Shuttle must be 0 to 8',
    });
    expect(read({ ...hamr, hamrLevel: '15', hamrShuttle: '9' }).errors).toEqual({
      hamrShuttle: 'Shuttles must be 0 to 150',
    });
  });

  test('does not read an exempt component', () => {
    expect(read({ waist: '5', coreValue: '999', exempt: exemptFrom('bodyComp', 'core') }).errors).toEqual({});
  });

  test('refuses a date before the charts applied', () => {
    expect(read({ date: '2026-02-28' }).errors.date).toMatch(/apply from 1 March 2026/);
    expect(read({ date: '2026-03-01' }).errors).toEqual({});
  });
});

test.each([
  ['height', '178', 70],
  ['height', '90', null],
  ['height', '100', null],
  ['height', '510', null],
  ['waist', '70', null],
  ['waist', '87,6', 34],
  ['waist', '88.9', 35],
])('a %s of "%s" is offered as %s in', (field, typed, inches) => {
  expect(inchesFromCentimetres(field, typed)).toBe(inches);
});

test.each([
  ['5249', [0]],
  ['5,250 ft', [1]],
  ['kirt', [1]],
  ['fe warren', [3]],
  ['Ft Carson', [2]],
  ['usafa', [4]],
  ['SFB', [2, 3, 3]],
  ['Lackland', []],
])('the altitude "%s" finds the groups %j', (typed, groups) => {
  expect(findAltitude(typed, testWith({}).edition).map(({ group }) => group)).toEqual(groups);
});
