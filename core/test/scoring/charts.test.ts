import { describe, expect, test } from 'vitest';
import { correctForAltitude } from '../../src/scoring/altitude';
import { scoreBody } from '../../src/scoring/body';
import { scoreEvent } from '../../src/scoring/event';
import { EDITION, agesOf, readTable, testWith, valueOf } from '../support';

function membersOf(column) {
  if (column === 'specwar-eod') return [testWith({ chart: column, sex: 'female', age: 50 })];
  const [sex, band] = column.split(' ');
  return agesOf(band).map((age) => testWith({ sex, age }));
}

describe.each(['run2mi', 'hamr', 'pushup1m', 'hrpushup2m', 'situp1m', 'clrc2m', 'plank'])('%s', (event) => {
  const rows = readTable(`charts/${event}.csv`);
  const worse = event === 'run2mi' ? 1 : -1;

  test.each(Object.keys(rows[0]).slice(1))('%s: every cell at its threshold and one unit worse', (column) => {
    for (const member of membersOf(column)) {
      rows.forEach((row, index) => {
        const value = valueOf(row[column]);
        const next = rows[index + 1];
        expect(scoreEvent(event, value, member)).toEqual({ status: 'met', tenths: row.points * 10 });
        expect(scoreEvent(event, value + worse, member)).toEqual(
          next ? { status: 'met', tenths: next.points * 10 } : { status: 'missed', tenths: 0 },
        );
      });
    }
  });
});

test('every walk limit passes, and one second more fails', () => {
  for (const row of readTable('charts/walk2km.csv')) {
    for (const member of membersOf(`${row.sex} ${row.ageBand}`)) {
      for (const altitudeGroup of [0, 1, 2, 3, 4]) {
        const limit = valueOf(row[`group${altitudeGroup}`]);
        const statuses = [limit, limit + 1].map(
          (time) => scoreEvent('walk2km', time, { ...member, altitudeGroup }).status,
        );
        expect(statuses).toEqual(['met', 'missed']);
      }
    }
  }
});

test('every altitude row applies up to its time, and the last row beyond it', () => {
  const rows = readTable('charts/altitude-run.csv');
  for (const group of [1, 2, 3, 4]) {
    rows.forEach((row, index) => {
      const time = valueOf(row.timeUpTo);
      expect(correctForAltitude('run2mi', time, group, EDITION)).toBe(time - row[`group${group}`]);
      expect(correctForAltitude('run2mi', time + 1, group, EDITION)).toBe(
        time + 1 - (rows[index + 1] ?? row)[`group${group}`],
      );
    });
    expect(correctForAltitude('hamr', 40, group, EDITION)).toBe(40 + group);
    expect(correctForAltitude('pushup1m', 40, group, EDITION)).toBe(40);
  }
});

test('every height and waist pair lands in its band', () => {
  const bands = readTable('charts/whtr.csv');
  const wrong = [];
  for (let height = 96n; height <= 180n; height += 1n) {
    for (let waist = 40n; waist <= 140n; waist += 1n) {
      const hundredths = Number((waist * 100n) / height);
      const band = bands[Math.min(Math.max(hundredths - 49, 0), bands.length - 1)];
      // The furthest measurements that still round to this pair.
      for (const [heightOff, waistOff] of [
        [0, 0],
        [-0.25, 0.49],
        [0.24, 0.01],
      ]) {
        const body = scoreBody(Number(height) / 2 + heightOff, Number(waist) / 2 + waistOff, EDITION);
        if (body.hundredths !== hundredths || body.tenths !== band.points * 10 || body.risk !== band.risk)
          wrong.push(body);
      }
    }
  }
  expect(wrong).toEqual([]);
});
