import { expect, test } from 'vitest';
import { diagnosticBackOn, diagnosticsUsed } from '../../src/planning/next-test';
import { factsOf } from '../../src/records/facts';
import { recordWith, testWith } from '../support';

const TODAY = '2027-01-06';
const diagnostic = (date, changes) => recordWith({ ...factsOf(testWith(changes), date), tag: 'diagnostic' });

test('one event tagged Diagnostic is not a diagnostic test', () => {
  const pushUps = diagnostic('2026-12-01', { waistIn: null, coreValue: null, cardioValue: null });
  expect(diagnosticsUsed(Array(5).fill(pushUps), 'reserveGuard', TODAY)).toEqual({ used: 0, allowed: 1 });
});

test('a test that was given up is a whole one', () => {
  const stopped = diagnostic('2026-12-01', { coreValue: 'DNF', cardioValue: null });
  expect(diagnosticsUsed([stopped], 'regular', TODAY).used).toBe(1);
});

test('a diagnostic comes back on the day that the count falls under the limit', () => {
  const tests = ['2026-12-01', '2026-08-01', '2026-04-01'].map((date) => diagnostic(date));
  expect(diagnosticBackOn(tests.slice(0, 1), 'regular', TODAY)).toBeNull();
  expect(diagnosticBackOn(tests, 'regular', TODAY)).toBe('2027-08-01');
  expect(diagnosticBackOn(tests, 'reserveGuard', TODAY)).toBe('2027-12-01');
  expect(['2027-07-31', '2027-08-01'].map((day) => diagnosticsUsed(tests, 'regular', day).used)).toEqual([
    2, 1,
  ]);
});
