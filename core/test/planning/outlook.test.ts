import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/dates';
import { birthdayBefore } from '../../src/planning/birthday';
import { monthEnd } from '../../src/planning/months';
import { dueEvent } from '../../src/planning/next-test';
import { nextTestIn, outlookOf } from '../../src/planning/outlook';
import {
  diagnosticFrom,
  milestonesOf,
  reasonFor,
  stepsAfterFailing,
  warningsFor,
} from '../../src/planning/outlook-notes';
import { bookingError, monthChoices, statusError } from '../../src/planning/said';
import { dueUnder, periodEnd } from '../../src/planning/statuses';
import { factsOf } from '../../src/records/facts';
import { traineeOf } from '../../src/training/trainee';
import { recordWith, testWith } from '../support';

const TODAY = '2027-01-06';
const official = (date, changes) => recordWith({ tag: 'official', date, ...changes });
const PASSED = official('2026-08-20');
const FAILED = official('2026-12-15', { category: 'Unsatisfactory' });
const status = (kind, date) => ({ status: { kind, date, setOn: TODAY } });
const month = (by) => ({ month: { by, setOn: TODAY } });
const booked = (on) => ({ booked: { on, setOn: TODAY } });
const look = (schedule, { tests = [PASSED], today = TODAY, service = 'regular' } = {}) =>
  outlookOf(tests, service, schedule, today);
const next = (...given) => nextTestIn(look(...given));

describe('the due date', () => {
  test('is unknown without an official test or a word from the member', () => {
    expect(next({}, { tests: [] })).toBeNull();
    expect(next(status('separating', '2029-01-01'), { tests: [] })).toBeNull();
    expect(next(booked('2027-02-01'), { tests: [] })).toMatchObject({ date: '2027-02-01', booked: true });
  });

  test('counts the days to the end of the due month, and past it', () => {
    expect(['2027-01-06', '2027-02-28', '2027-03-01'].map((today) => next({}, { today }))).toMatchObject([
      { date: '2027-02-28', daysLeft: 53, overdue: false, phrase: 'Next test due in February 2027' },
      { daysLeft: 0, overdue: false },
      { daysLeft: -1, overdue: true, phrase: 'Test was due in February 2027' },
    ]);
  });

  test.each([
    ['hold', '2027-03-10', '2027-05-31'],
    ['hold', '2027-03-31', '2027-05-31'],
    ['hold', '2027-04-01', '2027-06-30'],
    ['deployed', '2027-03-10', '2027-05-31'],
    ['birth', '2027-01-20', '2028-02-29'],
  ])('%s with the date %s is due by %s', (kind, date, by) => {
    expect(next(status(kind, date)).date).toBe(by);
  });

  test('a month of reconditioning always ends in the next month, in a leap year too', () => {
    const days = Array.from({ length: 731 }, (_, index) => addDays('2027-01-01', index));
    expect(days.filter((date) => dueUnder({ kind: 'hold', date }) !== monthEnd(date, 2))).toEqual([]);
    expect(['2027-03-10', '2027-02-28', '2027-01-30'].map(periodEnd)).toEqual([
      '2027-04-10',
      '2027-03-31',
      '2027-02-28',
    ]);
  });

  test('a hold lasts to the last day of the profile', () => {
    expect(
      ['2027-03-10', '2027-03-11'].map((today) => next(status('hold', '2027-03-10'), { today })),
    ).toMatchObject([
      { onHold: true, phrase: 'On hold, due in May 2027' },
      { onHold: false, phrase: 'Next test due in May 2027' },
    ]);
  });

  test('a deployment that ends in time moves nothing', () => {
    const outlook = look(status('deployed', '2027-03-10'), { service: 'reserveGuard' });
    expect(outlook.due).toEqual({ by: '2027-08-31', from: 'cycle' });
    expect(reasonFor(outlook)).toContain('does not move it');
  });

  test('a separation ends testing once it is within 12 months', () => {
    expect(next(status('separating', '2028-01-06'))).toMatchObject({
      noFurtherTest: true,
      date: null,
      phrase: 'No further test is due',
    });
    expect(next(status('separating', '2028-01-07'))).toMatchObject({
      noFurtherTest: false,
      date: '2027-02-28',
    });
    expect(reasonFor(look(status('separating', '2028-01-07')))).toContain('From 7 January 2027');
  });

  test.each(['hold', 'deployed', 'birth', 'separating'])(
    'a month from myFitness outranks %s, and says that they differ',
    (kind) => {
      const outlook = look({ ...status(kind, '2027-03-10'), ...month('2027-09-30') });
      expect(nextTestIn(outlook).date).toBe('2027-09-30');
      expect(warningsFor(outlook)).toEqual([expect.stringContaining('Your status alone')]);
    },
  );

  test('a booked day is counted down to, and does not hide a missed month', () => {
    expect(next(booked('2027-02-10'))).toMatchObject({
      daysLeft: 35,
      phrase: 'Test booked for 10 Feb 2027',
    });
    expect(next(booked('2027-03-10'), { today: '2027-03-10' }).phrase).toBe('Overdue, booked today');
    expect(dueEvent({ by: '2027-02-10', booked: true }).title).toBe('PFRA test day');
  });
});

describe('what the member said', () => {
  const after = (schedule, date, changes) =>
    look(schedule, { tests: [official(date, changes), PASSED], today: '2027-04-01' }).said;
  const everything = { ...month('2027-04-30'), ...booked('2027-04-12'), ...status('hold', '2027-03-10') };

  test('goes with a later official test, and only with a whole one', () => {
    expect(after(everything, '2027-01-07')).toEqual({});
    expect(after(everything, '2027-01-07', { tag: 'diagnostic' })).toEqual(everything);
    expect(after(everything, '2027-01-07', { category: 'Pending' })).toEqual(everything);
  });

  test('on the day of a test is about the next one, unless that test met it', () => {
    expect(after(everything, TODAY)).toEqual(everything);
    expect(after({ ...month('2027-01-31'), ...booked(TODAY) }, TODAY)).toEqual({});
  });

  test.each(['deployed', 'separating'])('%s outlasts a test taken before its date', (kind) => {
    const said = status(kind, '2027-03-10');
    expect([after(said, '2027-02-01'), after(said, '2027-03-11')]).toEqual([said, {}]);
  });

  test('a booked day that has passed gives way to the due month, and asks for the result', () => {
    const outlook = look(booked('2027-02-10'), { today: '2027-02-11' });
    expect(nextTestIn(outlook)).toMatchObject({ date: '2027-02-28', booked: false });
    expect(warningsFor(outlook)).toEqual([expect.stringContaining('10 February 2027, has passed')]);
  });

  test('is refused where it would be stale at once, or is far off', () => {
    expect(monthChoices(TODAY, '2026-12-15')[0]).toBe('2027-01-31');
    expect(monthChoices(TODAY, undefined)[0]).toBe('2026-10-31');
    expect(
      ['2027-01-05', TODAY, '2207-01-06'].map((on) => bookingError(on, TODAY, undefined) !== null),
    ).toEqual([true, false, true]);
    expect(bookingError(TODAY, TODAY, TODAY)).toContain('already');
    expect(statusError({ kind: 'hold', date: '2026-08-01' }, TODAY, '2026-08-20')).toContain(
      '20 August 2026',
    );
    expect(statusError({ kind: 'birth', date: '2028-01-01' }, TODAY, undefined)).toContain('Check the year');
    expect(statusError({ kind: 'birth', date: '2026-09-01' }, TODAY, '2026-08-20')).toBeNull();
  });
});

describe('the notes', () => {
  test.each([
    [booked('2027-03-01'), [PASSED], 'after your due month'],
    [{ ...booked('2027-03-10'), ...status('hold', '2027-03-10') }, [PASSED], 'may not test on PFRA Hold'],
    [booked('2027-02-28'), [FAILED], 'commander’s approval'],
    [status('hold', '2027-01-20'), [official('2026-12-15')], 'due later, in June 2027'],
  ])('warn of %j', (schedule, tests, words) => {
    expect(warningsFor(look(schedule, { tests }))).toEqual([expect.stringContaining(words)]);
  });

  test('do not warn of a retest in the third month', () => {
    expect(warningsFor(look(booked('2027-03-01'), { tests: [FAILED] }))).toEqual([]);
  });

  test('say what follows a failure', () => {
    expect(stepsAfterFailing(look({}))).toEqual([]);
    expect(stepsAfterFailing(look({}, { tests: [FAILED] })).join(' ')).toMatch(
      /10 duty days of 15 December 2026.*remedial plan.*before 1 March 2027/,
    );
    expect(stepsAfterFailing(look({}, { tests: [FAILED], service: 'reserveGuard' }))[0]).toContain(
      'by 13 February 2027',
    );
  });

  test('offer a diagnostic from a month before the booked day', () => {
    expect(diagnosticFrom(look(booked('2027-03-31')))).toBe('2027-02-28');
  });

  test('list the dates in order', () => {
    expect(
      milestonesOf(look(status('deployed', '2027-03-10'))).map(({ date, name }) => `${date} ${name}`),
    ).toEqual([
      '2026-08-20 Last official test',
      '2027-01-06 Today',
      '2027-03-10 Back at home station',
      '2027-04-10 Acclimatization ends',
      '2027-05-01 Due month begins',
      '2027-05-31 Last day to test',
    ]);
  });
});

describe('a birthday', () => {
  const results = { age: 29, heightIn: 69, waistIn: 38, strengthValue: 50, coreValue: 48, cardioValue: 1024 };
  const trainee = (changes) =>
    traineeOf({
      today: TODAY,
      profile: { birthDate: '1997-03-10' },
      tests: [recordWith(factsOf(testWith({ ...results, ...changes }), '2026-12-15'))],
      practice: [],
      form: testWith(),
    });

  test('on or before the test scores the same results on both charts', () => {
    expect(birthdayBefore(trainee(), '2027-03-10')).toMatchObject({
      on: '2027-03-10',
      before: { band: '25-29', score: { compositeTenths: 740, category: 'Unsatisfactory' } },
      after: { band: '30-34', score: { compositeTenths: 765, category: 'Satisfactory' } },
    });
  });

  test('after the test, or on a chart without ages, changes nothing', () => {
    expect(birthdayBefore(trainee(), '2027-03-09')).toBeNull();
    expect(birthdayBefore(trainee({ chart: 'specwar-eod' }), '2027-03-31')).toBeNull();
  });
});
