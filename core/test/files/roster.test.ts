import { describe, expect, test } from 'vitest';
import { scoreTest } from '../../src/scoring/score';
import { describeProblem } from '../../src/files/tables/problem';
import { inPieces, sourceOf } from '../../src/files/tables/source';
import { readFixture } from '../support';
import { cell, read } from './read';

const CLEAN = 'Name,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run\nA,M,27,70,34.5,50,48,15:30\n';

test('the sample roster scores as documented, and names its bad cell', () => {
  const { rows } = read(readFixture('roster-from-excel.csv'));
  expect(rows.slice(0, 3).map(({ name, input }) => [name, scoreTest(input).compositeTenths])).toEqual([
    ['Member A', 855],
    ['Miembro Ñ', 865],
    ['=1+1', 800],
  ]);
  expect(rows.flatMap(({ problems }) => problems.map(describeProblem))).toEqual([
    'Line 8, column "Push-ups": "thirty" is not a number',
  ]);
});

test.each([
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['bars and CR', CLEAN.replaceAll(',', '|').replaceAll('\n', '\r')],
  ['a byte order mark, a title and empty rows', `\uFEFFsep=,\nFlight, July\n\n${CLEAN},,,\n`],
  [
    'a row of totals, and a stray remark',
    `${CLEAN.replace('\n', ',Remarks\n')},,,,,,,,windy\nAverage,,27,70\n`,
  ],
  ['a units row', CLEAN.replace('\n', '\n,,(years),(in),(in),,,mm:ss\n')],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  [
    'other wording',
    'MEMBER;gender;Age (yrs);Ht;waist_in;1-min Pushups;SIT UPS;2 Mile Time\n A ;male;27.0;5\'10";34,5;50 reps;4.8E+01;3:30:00 PM',
  ],
])('%s read as the clean file does', (_name, text) => {
  expect(read(text).rows.map(({ name, input, problems }) => [name, input, problems])).toEqual([
    ['A', read(CLEAN).rows[0].input, []],
  ]);
});

describe('a cell', () => {
  test.each([
    ['Run', '15:30:00', 930],
    ['Run', '0:13:25', 805],
    ['Run', '12:13:25 AM', 805],
    ['Run', '0.645833333', 930],
    ['Run', '25:23:00', 1523],
    ['Run', '1/1/1900 1:23:00 AM', 1523],
    ['Run', '15:30.0', 930],
    ['Run', '15m 30s', 930],
    ['Run', '18', 1080],
    ['Run (sec)', '930', 930],
    ['Run', 'dnf', 'DNF'],
    ['Run', 'n/a', null],
    ['HAMR', '0', 0],
    ['Plank', '2:30:00', 150],
    ['Plank', '0:45:00', 45],
    ['Plank', '0:03:00', 180],
  ])('%s "%s" is %s', (heading, text, value) => {
    const { input, problems } = cell(heading, text);
    expect([input.cardioValue ?? input.coreValue, problems]).toEqual([value, []]);
  });

  test.each([
    ['5 ft 10.5 in', 70.5],
    ['5’10”', 70],
    ["6'", 72],
    ['69 1/2', 69.5],
  ])('height %s is %d', (text, inches) => {
    expect(cell('Height', text).input.heightIn).toBe(inches);
  });

  test.each([
    ['Run', '930', /could be 9:30 or 15:30/],
    ['Plank', '12:05:00 AM', /could be 0:05 or 5:00/],
    ['Plank', '0.003472222', /could be 0:05 or 5:00/],
    ['Run\tExempt', '25:30\tRun', /marked exempt, but has a result/],
    ['Run', '15.5', /decimal minutes/],
    ['Run', '15:30.6', /whole seconds/],
    ['Run', '7:59', /8:00 to 40:00/],
    ['Height', '178', /48 to 90/],
    ['Height', '5.10', /48 to 90/],
    ['Sex', 'x', /not male or female/],
    ['Altitude', '7', /altitude group/],
    ['DOB', '3/9/2001', /changes the chart/],
    ['Date', '2026-02-28', /apply from 1 March 2026/],
    ['cardioValue', '15:30', /name the event/],
    ['Run\tHAMR', '15:30\t50', /only one cardio event/],
    ['Age\tDOB', '24\t1990-01-01', /age column says 24/],
    ['Waist', '34\t5', /more cells than the header/],
  ])('%s "%s" is refused with its cause', (heading, text, cause) => {
    expect(cell(heading, text).problems).toMatchObject([{ line: 2, cause: expect.stringMatching(cause) }]);
  });

  test('gives age from a birth date, a group from feet, and exemptions', () => {
    expect(['15 Jul 01', '7/14/2001'].map((text) => cell('DOB', text).input.age)).toEqual([24, 25]);
    expect(cell('Altitude (ft)', '6,035').input.altitudeGroup).toBe(3);
    expect(cell('Run\tExempt', 'Exempt\tBody composition').input.exempt).toEqual({
      bodyComp: true,
      strength: false,
      core: false,
      cardio: true,
    });
  });
});

test('lines are counted through a name that spans two', () => {
  expect(read('Name,Age\n"A\nB",27\nC,x').rows.map(({ line }) => line)).toEqual([2, 4]);
});

test('name, sex, age and height may come without a header', () => {
  expect(read('A\tM\t27\t70\nB\tF\t30\t64').rows).toMatchObject([
    { line: 1, name: 'A', input: { age: 27, heightIn: 70 } },
    { line: 2 },
  ]);
});

test.each([
  ['Name,Age\n"A,27\nB,30', /Line 2: a quotation mark/],
  ['Name,Sex,Age\nA,M,27\nName,Age,Sex\nB,30,F', /Line 3 is a second header/],
  ['Name,Run\nWalker,15:30\nWalkers,\nB,17:30', /Line 3 heads a list of walkers/],
  [`Name,Age\n${'A,27\n'.repeat(101)}`, /more than 100 members/],
])('a file that cannot be read says why: %#', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('text gives the same rows wherever it is cut into pieces', () => {
  const text = '\uFEFFName,Age\r\n"A\r\n""B""",27\r\nC,30\r\n';
  const rows = (source) => read(source).rows.map(({ line, name, input }) => [line, name, input.age]);
  for (let size = 1; size < text.length; size += 1)
    expect(rows(() => inPieces(text, size))).toEqual([
      [2, 'A\n"B"', 27],
      [4, 'C', 30],
    ]);
});

test('another encoding is named, never misread', async () => {
  for (const encoding of ['latin1', 'utf16le']) {
    const source = await sourceOf(Buffer.from('Ñ,27', encoding), { megabytes: 1, rows: 1 });
    expect(() => read(source)).toThrow(/CSV UTF-8/);
  }
});
