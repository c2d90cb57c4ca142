import { expect, test } from 'vitest';
import { chooseEvent, chooseMemberEvent } from '../../src/entry/choose-event';
import { EMPTY_FORM } from '../../src/entry/test-form';
import { describeReadings, typeReading } from '../../src/entry/waist-form';

const TIMED = { ...EMPTY_FORM, cardioValue: '15:30' };
const choosing = (start, ...events) =>
  events.reduce((form, event) => ({ ...form, ...chooseMemberEvent(form, 'cardio', event) }), start);

test('a member’s time moves between Run and Walk, also by way of the HAMR, which never takes it', () => {
  expect(choosing(TIMED, 'walk2km')).toEqual({ ...TIMED, cardioEvent: 'walk2km' });
  expect(choosing(TIMED, 'walk2km', 'walk2km', 'run2mi')).toEqual(TIMED);
  expect(choosing(TIMED, 'hamr').cardioValue).toBe('');
  expect(choosing(TIMED, 'hamr', 'walk2km').cardioValue).toBe('15:30');
});

test('Run and Walk each keep a time of their own, and on Calculate no time moves', () => {
  const both = { ...TIMED, setAside: { walk2km: '16:00' } };
  expect(choosing(both, 'walk2km').cardioValue).toBe('16:00');
  expect(choosing(both, 'walk2km', 'run2mi').cardioValue).toBe('15:30');
  expect(chooseEvent(TIMED, 'cardio', 'walk2km').cardioValue).toBe('');
});

const reading = (start, typed) =>
  Object.entries(typed).reduce(
    (form, [number, text]) => ({ ...form, ...typeReading(form, `Reading ${number}`, text) }),
    start,
  );

test('the waist follows its readings, and goes when they no longer give one', () => {
  const agreed = reading(EMPTY_FORM, { 1: '34.9', 2: '35', 3: '35,2' });
  expect(agreed.waist).toBe('34.5');
  const apart = reading(agreed, { 1: '33' });
  expect([apart.waist, describeReadings(apart)]).toEqual(['', 'Readings 33, 35, 35,2 (needs a fourth)']);
  expect(reading(apart, { 4: '35.5' }).waist).toBe('35');
  const mended = reading(apart, { 4: '40', 1: '34' });
  expect([mended.waist, describeReadings(mended)]).toEqual(['34.5', 'Readings 34, 35, 35,2']);
});

test('a waist that was typed by itself stands until the readings are complete', () => {
  const begun = reading({ ...EMPTY_FORM, waist: '36' }, { 1: '34', 2: '34', 3: '3' });
  expect([begun.waist, describeReadings(begun)]).toEqual(['36', 'Readings 34, 34, 3 (unfinished)']);
  expect(reading(begun, { 3: '34' }).waist).toBe('34');
});
