import { expect, test } from 'vitest';
import { addDays, ageOn, formatDate, isCalendarDate, localDate } from '../src/dates';

test('only real days are dates', () => {
  expect(['2028-02-29', '2027-02-29', '2026-13-01', '2026-4-1'].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('age changes on the birthday, and on 1 March for a leap-day birth', () => {
  expect(['2027-02-28', '2027-03-01', '2028-02-29'].map((date) => ageOn('2000-02-29', date))).toEqual([
    26, 27, 28,
  ]);
});

test('the local day is the one on the wall', () => {
  expect([0, 23].map((hour) => localDate(new Date(2026, 6, 14, hour, 30).getTime()))).toEqual([
    '2026-07-14',
    '2026-07-14',
  ]);
});

test('days add across a year, and months are spelled', () => {
  expect(formatDate(addDays('2026-12-31', 1))).toBe('1 Jan 2027');
});
