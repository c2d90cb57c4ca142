import { expect, test } from 'vitest';
import { describeProblem } from '../../src/files/tables/problem';
import { sourceOf } from '../../src/files/tables/source';
import { read } from './read';
import { clock, formula, workbook, workbookOf } from './workbook';

const LIMITS = { megabytes: 10, rows: 4000 };
const open = async (bytes, options) => read(await sourceOf(bytes, LIMITS), options);
const cell = async (heading, value) =>
  (
    await open(
      workbook({
        A: [
          ['Name', heading],
          ['A', value],
        ],
      }),
    )
  ).rows[0];

test('a large sheet is read, times included, within the limit of size', async () => {
  const bytes = workbookOf(4000);
  const { rows } = await open(bytes, { maxRows: 4000 });
  expect([rows.length, rows[0].problems, rows[0].input.cardioValue]).toEqual([4000, [], 930]);
  await expect(sourceOf(bytes, { ...LIMITS, megabytes: 0.1 })).rejects.toThrow(/over the limit/);
});

test.each([
  [5, 5],
  [45, 45],
  [150, 150],
  [205, 205],
])('a plank of %i minutes in an h:mm cell is the %i seconds that it shows', async (minutes, seconds) => {
  expect((await cell('Plank', clock(minutes))).input.coreValue).toBe(seconds);
});

test('a formula gives its saved value, and without one is an error that names the cell', async () => {
  expect((await cell('Waist', formula(34.99999999999999))).input.waistIn).toBe(35);
  expect((await cell('Altitude', formula())).problems.map(describeProblem)).toEqual([
    expect.stringMatching(/cell B2.*no saved value/),
  ]);
});

test('a text formula with no saved value is an error too', async () => {
  expect((await cell('Exempt', { ...formula(), attributes: 't="str"' })).problems).toHaveLength(1);
  expect((await cell('Exempt', { ...formula(''), attributes: 't="str"' })).problems).toEqual([]);
});

test('a word merged across events speaks for each', async () => {
  const rows = [
    ['Name', 'Push-ups', 'Sit-ups', 'Run'],
    ['A', 'Exempt', null, '15:30'],
  ];
  expect((await open(workbook({ A: rows }, ['B2:C2']))).rows[0].input.exempt).toMatchObject({
    strength: true,
    core: true,
    cardio: false,
  });
});

test('every roster sheet is read, in its own order of columns, unless some are chosen', async () => {
  const bytes = workbook({
    Notes: [['Bring water']],
    Alpha: [
      ['Name', 'Age'],
      ['A', 22],
    ],
    Bravo: [
      ['Rank', 'Age', 'Last name'],
      ['A1C', 33, 'B'],
    ],
  });
  const ages = ({ rows }) => rows.map(({ name, input }) => `${name} ${input.age}`);
  expect(ages(await open(bytes))).toEqual(['A 22', 'B 33']);
  expect(ages(await open(bytes, { choices: { sheets: new Map([['Alpha', false]]) } }))).toEqual(['B 33']);
});

test('bordered empty rows do not count towards the limit', async () => {
  const rows = [['Name', 'Age'], ['A', 22], ...Array(20_000).fill([null, null])];
  expect((await open(workbook({ A: rows }))).rows).toHaveLength(1);
});

test('a bare count of days is a date, except in a workbook that counts from 1904', () => {
  const lines = () => [
    { line: 1, cells: ['Name', 'DOB'] },
    { line: 2, cells: ['A', '36233'] },
  ];
  const [usual, other] = ['1899-12-30', '1904-01-01'].map((dayZero) => read([{ dayZero, lines }]).rows[0]);
  expect([usual.birthDate, other.birthDate, other.problems[0].cause]).toEqual([
    '1999-03-14',
    null,
    expect.stringMatching(/1904/),
  ]);
});

test('a damaged workbook is named as one', async () => {
  await expect(open(workbookOf(3).slice(0, 300))).rejects.toThrow(/not a readable .xlsx/);
});
