import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatTime } from '../../src/format';
import { readImport } from '../../src/files/import/read-import';
import { LOG_KEYS } from '../../src/files/import/own-log';
import { ROSTER_KEYS } from '../../src/files/roster/layout';
import { SheetError } from '../../src/files/tables/problem';
import { scoreTest } from '../../src/scoring/score';
import { cell, read } from './read';

const PIECES = [
  ...'0159:.,/-+\'"% eE½',
  '15',
  '30',
  '2026',
  'pm',
  'in',
  'ft',
  'DNF',
  'Exempt',
  'run',
  'Mar',
  '#REF!',
  'constructor',
];
const odd = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 }),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const withColumn = (key) => ({ choices: { columns: new Map([['X', key]]) } });

test('any text in any column of a roster is a value that scores, or a problem', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ROSTER_KEYS), odd, (key, text) => {
      const [row] = read(
        Papa.unparse([
          ['Rank', 'Flight', 'X'],
          ['Amn', 'A', text],
        ]),
        withColumn(key),
      ).rows;
      expect(Object.values(row.input).filter(Number.isNaN)).toEqual([]);
      scoreTest(row.input);
    }),
    { seed: 12, numRuns: 2000 },
  );
});

test('any text in an optional column of a log leaves its test', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...LOG_KEYS.slice(2)), odd, async (key, text) => {
      const csv = Papa.unparse([
        ['Date', 'Score', 'X'],
        ['2026-07-14', '80', text],
      ]);
      expect((await readImport(csv, { today: '2027-01-06', ...withColumn(key) })).tests).toHaveLength(1);
    }),
    { seed: 12, numRuns: 1000 },
  );
});

test('any text at all is read, or refused with a message for the user', () => {
  const unit = fc.constantFrom(...PIECES, '\n', '\t', ',', 'Name', 'Age', 'Waist', 'M');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      try {
        read(text);
      } catch (error) {
        expect(error).toBeInstanceOf(SheetError);
      }
    }),
    { seed: 12, numRuns: 1000 },
  );
});

test('a time reads back however a spreadsheet rewrote it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 480, max: 2400 }), (seconds) => {
      const typed = formatTime(seconds);
      const forms = [typed, `${typed}:00`, `0:${typed.padStart(5, '0')}`, String(seconds / 86_400)];
      expect(forms.map((text) => cell('Run', text).input.cardioValue)).toEqual(Array(4).fill(seconds));
    }),
    { seed: 12 },
  );
});

// Reading one of these in quadratic time would outlast the test's time-out many times over.
test.each(['1', ' ', '1 ', '1.', 'a', ':'])(
  'an 80 kB cell or heading of "%s" and a letter is a problem of its row',
  (unit) => {
    const long = `1${unit.repeat(80_000 / unit.length)}x`;
    for (const heading of ['Age', 'DOB', 'Height', 'Run', 'Altitude', 'Exempt', 'Cardio'])
      expect(cell(heading, long).problems).toMatchObject([{ cause: expect.stringMatching(/too long/) }]);
    expect(read(`Name,Age,${long}\n${long},22,${long}`).rows[0].input.age).toBe(22);
  },
);
