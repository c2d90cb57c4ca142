import { describe, expect, test } from 'vitest';
import { chartChange, diagnosticsUsed, dueEvent, nextDue } from '../../src/planning/next-test';
import { calendarFile } from '../../src/training/calendar';
import { programFor, resultAt } from '../../src/training/programs';
import { bodyFatByEquation, bodyFatByTape } from '../../src/scoring/body-fat';
import { EDITION, readTable, recordWith } from '../support';

describe('body fat by tape', () => {
  const tape = (sex, height, sites) => bodyFatByTape(sex, height, (site) => sites[site] ?? null, EDITION);

  test.each(['male', 'female'])(
    'every %s cell is looked up, and the equation is within a point of the plausible ones',
    (sex) => {
      const wrong = [];
      for (const { circumference, ...cells } of readTable(`charts/body-fat-${sex}.csv`)) {
        for (const [height, percent] of Object.entries(cells)) {
          const found = tape(sex, Number(height), {
            neck: 15,
            abdomen: Number(circumference) + 15,
            waist: 20,
            hips: circumference - 5,
          });
          const far =
            percent >= 3 &&
            Math.abs(bodyFatByEquation(sex, Number(circumference), Number(height)) - percent) > 1;
          if (found.percent !== Number(percent) || found.estimated || far)
            wrong.push([circumference, height]);
        }
      }
      expect(wrong).toEqual([]);
    },
  );

  test('the neck rounds up and the others down', () => {
    expect(tape('male', 70, { neck: 16.01, abdomen: 35.99 })).toEqual({
      circumferenceIn: 19.5,
      percent: 18,
      estimated: false,
    });
    expect(tape('female', 64, { neck: 13, waist: 30 })).toBeNull();
  });

  test('outside the table it is an estimate', () => {
    expect(tape('male', 76, { neck: 17, abdomen: 42 })).toMatchObject({ percent: 25, estimated: true });
  });
});

describe('the next test', () => {
  const official = (changes) => recordWith({ tag: 'official', date: '2026-08-31', ...changes });

  test.each([
    [{}, 'regular', '2027-02-28'],
    [{}, 'reserveGuard', '2027-08-31'],
    [{ category: 'Unsatisfactory' }, 'reserveGuard', '2026-11-30'],
    [{ category: null, composite: 74.9 }, 'regular', '2026-11-30'],
  ])('after %j for %s is due by %s', (changes, service, by) => {
    expect(
      nextDue(
        [recordWith({ tag: 'diagnostic' }), official({ category: 'Pending' }), official(changes)],
        service,
        '2027-01-06',
      ).by,
    ).toBe(by);
  });

  test('counts the diagnostics of the past 365 days', () => {
    const tests = ['2027-01-06', '2026-01-07', '2026-01-06'].map((date) =>
      recordWith({ tag: 'diagnostic', date }),
    );
    expect(diagnosticsUsed(tests, 'reserveGuard', '2027-01-06')).toEqual({ used: 2, allowed: 1 });
  });

  test('notices only a birthday that changes the chart before then', () => {
    expect(
      ['1997-03-10', '1996-03-10', '1997-07-01'].map((born) =>
        chartChange(born, '2027-01-06', '2027-06-30', EDITION),
      ),
    ).toEqual([{ on: '2027-03-10', band: '30-34' }, null, null]);
  });

  test('is an all-day calendar event', () => {
    expect(calendarFile([dueEvent(nextDue([official()], 'regular', '2027-01-06'))], 0)).toContain(
      'DTSTAMP:19700101T000000Z\r\nSEQUENCE:0\r\nDTSTART;VALUE=DATE:20270228\r\nDTEND;VALUE=DATE:20270301\r\n',
    );
  });
});

describe('practice', () => {
  test('HAMR beeps follow the levels, and a signal starts each new one', () => {
    const { cues } = programFor('hamr', [], EDITION);
    expect(cues.slice(4, 12).map(({ atMs, sound }) => [atMs / 1000, sound[0]].join())).toEqual([
      '9,b',
      '18,b',
      '27,b',
      '36,b',
      '45,b',
      '54,b',
      '63,s',
      '71,b',
    ]);
    expect([62_999, 63_000, 1e9].map((ms) => resultAt('hamr', ms, EDITION))).toEqual([6, 7, 150]);
  });

  test('part of a second never helps', () => {
    expect([
      resultAt('run2mi', 930_100, EDITION),
      resultAt('plank', 89_900, EDITION),
      resultAt('pushup1m', 60_000, EDITION),
    ]).toEqual([931, 89, null]);
  });
});
