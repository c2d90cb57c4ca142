import { describe, expect, test } from 'vitest';
import { cell, read } from './read';

const keyOf = (heading) => read(`Name\tSex\t${heading}\nA\tM\t1`).columns[2].key;

test.each(
  Object.entries({
    pushup1m: ['Push-up', 'Pushups (Reps)', 'PU', 'P/U', '1 Min Push-Ups:', 'PFRA Push-ups [reps]'],
    hrpushup2m: ['Hand-Release Push-up (HRPU)', 'HRPU', 'HR Push-ups', 'HRP reps'],
    situp1m: ['Sit-up', 'SU', 'Sit Ups (1 min)'],
    clrc2m: ['Cross-Leg Reverse Crunch (CLRC)', 'CLRC', 'Crunches'],
    plank: ['Timed Forearm Plank', 'Plank (mm:ss)'],
    run2mi: ['2 Mile Run', '2MR', 'Timed Run', 'Run Time (mm:ss)', '2-mi run'],
    hamr: ['20 Meter HAMR', 'HAMR Shuttles', '20m HAMR (total)'],
    walk2km: ['2 KM Walk', 'Walk time'],
    heightIn: ['Height (inches):', 'Ht.'],
    birthDate: ['Date of Birth', 'D.O.B.', 'DOB (MM/DD/YYYY)'],
    date: ['PFRA Date:', 'Assessment Date'],
    bodyFatPct: ['Body Fat Assessment Results (%):', 'BF%'],
    didNotFinish: ['Did Not Finish (DNF)', 'DNF?'],
    altitudeGroup: ['Altitude (ft)', 'Elevation', 'Altitude (if required)'],
    rank: ['Rank', 'Grade'],
    flight: ['Flight', 'Flt'],
  }).flatMap(([key, headings]) => headings.map((heading) => [heading, key])),
)('"%s" is %s', (heading, key) => {
  expect(keyOf(heading)).toBe(key);
});

test.each([
  ['"Last, First",Sex\n"Adams, John",M', 'Adams, John'],
  ['Name,First Name,Sex\nAdams,John,M', 'John Adams'],
  ['Last Name,First Name,Sex\nAdams,John,M', 'John Adams'],
  ['Adams, John\tM\t22\t70', 'Adams, John'],
  ['Adams, John\nBaker, Ann', 'Adams, John'],
  ['Name\nAdams', 'Adams'],
  ['A1C Adams\n2Lt Cole', 'A1C Adams'],
  ['Adams\tM\t22\t70\tPush-ups\tRun\nBaker\tF\t30\t64', 'Adams'],
])('%j is a roster', (text, name) => {
  const { understood, doubts, rows } = read(text);
  expect([understood, doubts, rows[0].name]).toEqual([true, [], name]);
});

test('Strength, Core and Cardio may name the event, beside or with its result', () => {
  const expected = {
    strengthEvent: 'hrpushup2m',
    strengthValue: 40,
    coreEvent: 'plank',
    coreValue: 150,
    cardioEvent: 'hamr',
    cardioValue: 59,
  };
  expect(
    cell('Strength\tReps\tCore\tResult\tCardio\tResult', 'HRPU\t40\tPlank\t2:30\tHAMR\t59').input,
  ).toMatchObject(expected);
  expect(cell('Strength\tCore\tCardio', 'HRPU 40\tPlank: 2:30\t59 (HAMR)').input).toMatchObject(expected);
});

describe('waist readings are combined by the manual’s rule', () => {
  const waist = (text) => cell('Waist 1\tWaist 2\tWaist 3\tWaist 4', text);
  test('three, or the closest three of four', () => {
    expect(['34.5\t34.5\t35\t', '34\t36\t36\t36.5'].map((text) => waist(text).input.waistIn)).toEqual([
      34.5, 36,
    ]);
  });
  test.each([
    ['34\t36\t36\t', /a fourth is needed/],
    ['34\t34\t\t', /a reading is missing/],
  ])('%j is an error', (text, cause) => {
    expect(waist(text).problems).toMatchObject([{ cause: expect.stringMatching(cause) }]);
  });
});

test.each([
  ['PU\tSU\tRun\tDNF', '50\t48\t15:30\tYes', { cardioValue: 'DNF' }],
  ['PU\tSU\tRun\tDNF', '50\t\t15:30\tYes', { coreValue: 'DNF', cardioValue: 930 }],
  ['Run\tDNF', '15:30\tNo', { cardioValue: 930 }],
  ['Run\tDNF', '15:30\tPush-ups', { strengthValue: 'DNF', cardioValue: 930 }],
  ['Run\tRun DNF', '\tx', { cardioValue: 'DNF' }],
  ['HAMR\tExempt', '10\tRun', { cardioValue: 10, exempt: { cardio: false } }],
  ['HAMR\tExempt', '\tRun', { exempt: { cardio: true } }],
  ['Cardio Exempt', 'yes', { exempt: { cardio: true, core: false } }],
  ['Push-ups\tExempt\tRun\tExempt', '\tX\t15:30\t', { exempt: { strength: true, cardio: false } }],
])('%j with %j', (heading, text, input) => {
  expect(cell(heading, text)).toMatchObject({ input, problems: [] });
});

describe('a column that is not understood', () => {
  test.each([
    ['When', '10/5/2026'],
    ['Site altitude in metres', '1840'],
    ['Body fat by bod pod', '24'],
    ['Exemption reason', 'knee'],
    ['Finished run?', 'no'],
    ['Waist (cm)', '68'],
    ['1.5 Mile Run', '11:00'],
    ['Gender', 'F'],
    ['BFA Score', '20'],
    ['Max altitude', '6700'],
    ['Run score', '15:30'],
    ['Sec', '59'],
  ])('"%s" is in doubt, until someone says what it is', (heading, value) => {
    const text = `Name,Sex,DOB,${heading}\nA,M,2001-11-15,${value}`;
    expect(read(text).doubts).toEqual([heading]);
    expect(read(text, { choices: { columns: new Map([[heading, null]]) } })).toMatchObject({
      doubts: [],
      ignored: [],
    });
  });

  test('is read as it is said to be', () => {
    const choices = { columns: new Map([['When', 'date']]) };
    expect(read('Name,DOB,When\nA,2001-11-15,12/5/2026', { choices }).rows[0].input.age).toBe(25);
  });

  test('is only noted when it is harmless, or empty', () => {
    expect(
      read('Name,Push-ups,Duty Phone,Push-ups (points),Exemption reason\nA,50,555-0100,14,'),
    ).toMatchObject({
      doubts: [],
      ignored: ['Duty Phone', 'Push-ups (points)', 'Exemption reason'],
    });
  });

  test.each(['exempt from cardio too', 'didn’t finish the run', 'D.N.F.', 'cardio waived', 'DQ', 'Walk'])(
    'stops the row that says "%s", however far down and with no heading',
    (remark) => {
      const { rows } = read(`Name,Push-ups,Run,\n${'A,50,15:30,\n'.repeat(70)}B,Exempt,25:30,${remark}`);
      expect(rows.flatMap(({ problems }) => problems.map(({ line }) => line))).toEqual([72]);
    },
  );

  test('stops the row in which it says DNF', () => {
    const { rows } = read('Name,Run,Remarks\nA,15:30,windy\nB,15:30,DNF - cramp\nC,15:30,not exempt');
    expect(rows.map(({ problems }) => problems.length)).toEqual([0, 1, 0]);
  });
});

test.each([
  'Altitude: 6,700 ft',
  'Altitude (ft),6700',
  'Alpha Flight,,Elevation: 6700',
  'Altitude: 6700 ft,Weather: cold',
])('"%s" above the header holds for every row', (title) => {
  expect(read(`${title}\nName,Age\nA,25`)).toMatchObject({
    doubts: [],
    rows: [{ input: { altitudeGroup: 4 }, problems: [] }],
  });
});

test.each(['10/5/2027', '5 Oct 2027', 'Oct 5, 2027'])(
  'a date of %s above birth dates is asked about',
  (date) => {
    const text = `Test date: ${date}\nName,DOB\nA,2001-11-15`;
    const { doubts } = read(text);
    expect(doubts).toEqual(['Test date (above the header)']);
    expect(read(text, { choices: { columns: new Map([[doubts[0], 'date']]) } }).rows[0].date).toBe(
      '2027-10-05',
    );
    expect(read(`Test date: ${date}\nName,Age\nA,25`).doubts).toEqual([]);
  },
);
