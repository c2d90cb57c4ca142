import fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { factsOf } from '../../src/records/facts';
import * as own from '../../src/files/export/own-format';
import { patched } from '../../src/records/changes';
import { envelopeOf } from '../../src/records/flat-test';
import { readImport, recordsIn } from '../../src/files/import/read-import';
import { exemptFrom, readFixture, readTable, recordWith, testWith } from '../support';

const read = (text) => readImport(text, { today: '2027-01-06' });
const exportJson = (tests, ...others) => own.exportJson([...tests.map(envelopeOf), ...others]);
const exportCsv = (tests) => own.exportCsv(tests.map(envelopeOf));
const LOG = readFixture('own-log.csv');
const EARLIER = readFixture('earlier-app-export.csv');
afterEach(() => vi.unstubAllEnvs());

describe('our own files', async () => {
  const tests = [
    recordWith({ note: '=1+1', tag: 'official' }),
    recordWith(
      factsOf(
        testWith({ waistIn: 42, coreValue: 'DNF', exempt: exemptFrom('cardio'), bodyFatPct: 26.4 }),
        '2026-03-04',
      ),
    ),
    ...(await read(LOG)).tests,
    ...(await read(EARLIER)).tests,
  ];

  test('restore every field, with its own stamp', async () => {
    const later = Date.UTC(2026, 7, 1);
    const records = tests.map(envelopeOf).map((test) => patched(test, test, { note: 'edited' }, later));
    const profile = patched({ kind: 'profile', id: 'profile' }, undefined, { sex: 'male' }, later);
    expect(new Set(recordsIn(await read(await own.exportJson([...records, profile]))))).toEqual(
      new Set([...records, profile]),
    );
    expect(new Set(recordsIn(await read(await own.exportCsv(records))))).toEqual(new Set(records));
  });

  test('carry what a later version added', async () => {
    const test = envelopeOf(recordWith({ lapTimes: [100] }));
    const records = [
      patched(test, test, { weather: 'wet' }, 0),
      patched({ kind: 'meal', id: 'a' }, undefined, { score: 90 }, 0),
    ];
    const found = await read(await own.exportJson(records));
    expect([recordsIn(found), found.tests.length, found.problems]).toEqual([records, 1, []]);
  });

  test('keep any note, and never as a formula', async () => {
    const notes = fc.string({ unit: fc.constantFrom(...'=+-@\'",; \t\nñ💪a1'), maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.oneof(notes, fc.constant('n/a')), async (note) => {
        const csv = await exportCsv([recordWith({ note })]);
        expect(Papa.parse(csv, { header: true, delimiter: ',' }).data[0].note).not.toMatch(/^\s*[=+\-@]/);
        expect((await read(csv)).tests[0].note).toBe(note);
      }),
      { seed: 3 },
    );
  });

  test.each(['Mar-26', '3/1/2026'])('survive a spreadsheet that saved the version as %s', async (version) => {
    const csv = (await exportCsv([tests[0]]))
      .replace('2026-07-14,', '7/14/2026,')
      .replace(',2026-03,', `,${version},`)
      .replaceAll('false', 'FALSE');
    expect((await read(csv)).tests).toEqual([tests[0]]);
  });

  test('survive a tool that wrote their stamps with an offset', async () => {
    for (const text of [await exportCsv([tests[0]]), await exportJson([tests[0]])]) {
      const shifted = text.replaceAll('2026-07-14T12:00:00.000Z', '2026-07-14 17:30:00+05:30');
      expect([shifted === text, (await read(shifted)).tests]).toEqual([false, [tests[0]]]);
    }
  });

  test('of format 1 still open whole', async () => {
    const stored = JSON.parse(readFixture('export-v1.json'));
    expect(stored.tests).toHaveLength(6);
    for (const name of ['export-v1.json', 'export-v1.csv'])
      expect((await read(readFixture(name))).tests).toEqual(stored.tests);
  });

  test('of format 2 open whole', async () => {
    const json = readFixture('export-v2.json');
    const found = await read(json);
    expect([found.tests.length, found.others.map(({ kind }) => kind), found.problems]).toEqual([
      7,
      ['profile', 'group', 'member'],
      [],
    ]);
    expect([
      JSON.parse(await own.exportJson(recordsIn(found))),
      (await read(readFixture('export-v2.csv'))).tests,
    ]).toEqual([JSON.parse(json), found.tests]);
  });

  test('of format 3, which holds people, open whole', async () => {
    const json = readFixture('export-v3.json');
    expect(JSON.parse(await own.exportJson(recordsIn(await read(json))))).toEqual(JSON.parse(json));
  });

  test('lose only a damaged test', async () => {
    const { tests: good, leftOut } = await read(
      (await exportJson([tests[0], tests[1]])).replace('"composite":100', '"composite":"x"'),
    );
    expect([good, leftOut]).toEqual([
      [tests[1]],
      [expect.stringMatching(/^Test 1: its composite is missing or not valid/)],
    ]);
  });
});

describe("a member's own log", () => {
  test('keeps its scores, tags and notes, and an old run is not a 2-mile time', async () => {
    expect((await read(LOG)).tests).toMatchObject([
      {
        date: '2024-03-14',
        composite: 91.2,
        tag: 'official',
        note: '1.5-mile test',
        cardioEvent: null,
        cardioValue: 702,
        category: null,
        source: 'legacy',
      },
      { date: '2025-03-12', composite: 88.4, tag: 'official', note: '', cardioEvent: null, sex: null },
      {
        date: '2026-05-20',
        composite: 79.5,
        tag: 'diagnostic',
        note: 'first try at 2 miles, windy',
        cardioEvent: 'run2mi',
        cardioPts: null,
      },
    ]);
  });

  test('gives the same tests however it was saved', async () => {
    const resaved = Papa.unparse(
      readTable('own-log.csv').map((row) => ({
        ...row,
        Score: row.Score.replace('.', ','),
        Run: `${row.Run}:00`,
      })),
      { delimiter: ';' },
    );
    expect((await read(`My PT log\n\n${resaved}`)).tests).toEqual((await read(LOG)).tests);
  });

  test('reads slash dates month first, unless the file shows otherwise', async () => {
    const dates = async (...days) =>
      (await read(`Date,Score\n${days.map((day) => `${day},80`).join('\n')}`)).tests.map(({ date }) => date);
    expect(await dates('3/4/2025')).toEqual(['2025-03-04']);
    expect(await dates('3/4/2025', '14/4/25')).toEqual(['2025-04-03', '2025-04-14']);
    expect((await read('Date,Score\n3/4/2025,80\n14/4/2025,80\n4/14/2025,80')).leftOut).toEqual([
      expect.stringMatching(/^Line 2.*month first or day first/),
    ]);
  });

  test.each(['PFRA Score', 'PT Test Score', 'Total Score'])(
    'takes "%s", and the points beside each event',
    async (score) => {
      const { tests } = await read(
        `Assessment Date,Push-ups,Points,Run,Points,${score}\n7/14/2026,50,10.5,15:30,44,85.5`,
      );
      expect(tests).toMatchObject([{ composite: 85.5, strengthValue: 50, strengthPts: 10.5, cardioPts: 44 }]);
    },
  );

  test.each(['12/5/2027', '3/14/28', '3/14/1925', '1925'])(
    'refuses the date %s, with its line',
    async (date) => {
      expect(await read(`Date,Score\n${date},80`)).toMatchObject({
        tests: [],
        leftOut: [expect.stringMatching(/^Line 2, column "Date"/)],
      });
    },
  );

  test('keeps a test with an odd cell, which is read or named', async () => {
    expect(await read('Date,Score,Type,Waist\n7/14/2026,80,Annual,Exempt')).toMatchObject({
      tests: [{ composite: 80, tag: null, exempt: { bodyComp: true } }],
      problems: [expect.stringMatching(/^Line 2, column "Type": "Annual"/)],
      leftOut: [],
    });
  });

  test('leaves out a category that the score rules out', async () => {
    expect(await read('Date,Score,Category\n7/14/2026,60,Excellent')).toMatchObject({
      tests: [{ composite: 60, category: null }],
      problems: ['Line 2, column "Category": a score of 60.0 cannot be Excellent'],
    });
  });

  test('reads a tick under Diagnostic, and a Status, and asks about a roster', async () => {
    expect((await read('Date,Score,Diagnostic?,Status\n7/14/2026,70,Yes,Unsat')).tests).toMatchObject([
      { tag: 'diagnostic', category: 'Unsatisfactory' },
    ]);
    expect(await read('Name,Date,Score\nA,7/14/2026,70\nB,7/14/2026,80')).toMatchObject({
      tests: [],
      reading: { columns: [{ doubt: expect.stringMatching(/several people/) }, {}, {}] },
    });
  });

  test('keeps two tests that differ only in their note', async () => {
    expect(
      new Set(
        (await read('Date,Score,Notes\n1/2/2025,80,am\n1/2/2025,80,pm\n1/2/2025,80,am')).tests.map(
          ({ id }) => id,
        ),
      ).size,
    ).toBe(2);
  });
});

describe("the earlier app's export", () => {
  test.each(['Pacific/Honolulu', 'Asia/Tokyo'])(
    'takes the day from Date and keeps the scores, in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      expect((await read(EARLIER)).tests).toMatchObject([
        {
          date: '2026-07-14',
          composite: 86,
          ageBand: '30-34',
          ageAtTest: null,
          heightIn: null,
          cardioValue: 1230,
          coreEvent: 'plank',
          category: 'Satisfactory',
        },
        {
          date: '2026-04-02',
          composite: 82,
          strengthEvent: 'hrpushup2m',
          cardioEvent: 'hamr',
          corePts: 11.5,
        },
      ]);
    },
  );

  test('is the same tests as its stored JSON, and with thousands marks', async () => {
    const stored = readTable('earlier-app-export.csv').map((row) =>
      Object.fromEntries(Object.entries(row).map(([key, value]) => [key.replace('_', ''), value])),
    );
    const ids = async (text) => (await read(text)).tests.map(({ id, cardioValue }) => [id, cardioValue]);
    expect(await ids(JSON.stringify(stored))).toEqual(await ids(EARLIER));
    expect(await ids(EARLIER.replace('"1230"', '"1,230"'))).toEqual(await ids(EARLIER));
  });
});

test.each([
  ['{"app":"pfra-calculator","format":4}', /newer version/],
  ['{"app":"pfra-hand-over","format":1}', /use Receive in Group tests/],
  ['{"app":"pfra-calc', /damaged or cut short/],
  ['{"a":1}', /not an export/],
  ['[{"a":1}]', /not an export/],
  ['hello', /No header row/],
  [`Date,Score\n${'1/2/2025,80\n'.repeat(10_001)}`, /more than 10,000 tests/],
])('a file that cannot be imported says why: %#', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});
