import { expect, test } from 'vitest';
import { exportCsv, exportJson } from '../../../core/src/files/export/own-format';
import { readImport } from '../../../core/src/files/import/read-import';
import { patched } from '../../../core/src/records/changes';
import { valuesOf } from '../../../core/src/records/envelope';
import { envelopeOf, flatten } from '../../../core/src/records/flat-test';
import { PROFILE } from '../../../core/src/records/profile';
import { TEST } from '../../../core/src/records/schema';
import { recordWith } from '../../../core/test/support';
import { applyImport, exportFile, previewImport } from '../../src/state/tests/transfer';
import { addTests, launch } from '../support/launch';
import { memoryStorage } from '../support/memory';

const read = (text) => readImport(text, { today: '2027-01-06' });
const bring = async (app, text, answers) => applyImport(app, await read(text), answers);
const changes = async (app, text) =>
  (await previewImport(app, await read(text))).updates.map(({ differences, suggested }) => [
    differences.map(({ label, from, to }) => `${label}: ${from} → ${to}`).join(),
    suggested,
  ]);
const held = async (app) => (await app.database.read((space) => space.all('test'))).map(flatten);
const fresh = async () => (await launch(memoryStorage())).app;
const HEADER = 'Date,Score,Type,Notes,Waist,Category,Run\n';
const ROW = '7/14/2026,72,Official,sick,33,Unsat,15:30';

async function imported(text = HEADER + ROW) {
  const app = await fresh();
  await bring(app, text);
  return app;
}

test('a blank never erases', async () => {
  const app = await imported();
  const before = await held(app);
  for (const text of ['Date,Score\n7/14/2026,72', `${HEADER}7/14/2026,72,,,,,15:30`]) await bring(app, text);
  expect(await held(app)).toEqual(before);
});

test('each edit of the sheet is listed and applied, whatever its alphabetical order', async () => {
  const app = await imported();
  let last = 'sick';
  for (const note of ['a cold', 'windy', 'hot']) {
    const text = HEADER + ROW.replace('sick', note);
    expect(await changes(app, text)).toEqual([[`Note: ${last} → ${(last = note)}`, true]]);
    await bring(app, text);
    expect(await held(app)).toMatchObject([{ note, tag: 'official' }]);
  }
});

test('a run that is a second slower updates its test, unless that is turned down', async () => {
  const app = await imported();
  const text = HEADER + ROW.replace('15:30', '15:31');
  const [{ key }] = (await previewImport(app, await read(text))).updates;
  await bring(app, text, new Map([[key, false]]));
  expect(await held(app)).toMatchObject([{ cardioValue: 930 }]);
  expect(await bring(app, text)).toEqual({
    tests: 0,
    groups: 0,
    people: 0,
    updates: 1,
    profile: false,
    practice: 0,
    training: false,
  });
  expect(await held(app)).toMatchObject([{ cardioValue: 931, waistIn: 33 }]);
});

test('a test that was scored here is recognised, takes the labels, and keeps its results', async () => {
  const app = await fresh();
  const own = recordWith();
  await addTests(app, [own]);
  await bring(app, `${HEADER}7/14/2026,100,Official,windy,40,,20:00`);
  expect(await held(app)).toMatchObject([
    { id: own.id, waistIn: own.waistIn, cardioValue: own.cardioValue, note: 'windy' },
  ]);
});

test('a note that was edited here is replaced only when asked for', async () => {
  const app = await imported();
  const [{ id }] = await held(app);
  await app.database.update((space) => space.patch(TEST, id, { note: 'mine' }));
  expect(await changes(app, HEADER + ROW)).toEqual([['Note: mine → sick', false]]);
  await bring(app, HEADER + ROW);
  expect(await held(app)).toMatchObject([{ note: 'mine' }]);
});

test('two tests with one date and score stay two, in either order, and a third can join them', async () => {
  const rows = (...notes) => `Date,Score,Notes\n${notes.map((note) => `7/14/2026,72,${note}`).join('\n')}`;
  const app = await imported(rows('am', 'pm'));
  expect(await bring(app, rows('night', 'pm', 'am'))).toEqual({
    tests: 1,
    groups: 0,
    people: 0,
    updates: 0,
    profile: false,
    practice: 0,
    training: false,
  });
  expect((await held(app)).map(({ note }) => note).sort()).toEqual(['am', 'night', 'pm']);
});

test('a note edited in our own CSV is applied', async () => {
  const app = await imported();
  const { content } = await exportFile(app, { format: 'csv' });
  for (const note of ['a cold', 'windy']) {
    await bring(app, content.replace('sick', note));
    expect(await held(app)).toMatchObject([{ note }]);
  }
});

test('another birth date is shown, and taken only when asked for', async () => {
  const app = await fresh();
  await app.database.update((space) => space.patch(PROFILE, 'profile', { birthDate: '1999-03-14' }));
  const address = { kind: 'profile', id: 'profile' };
  const json = await exportJson([
    patched(address, undefined, { birthDate: '1980-01-02' }, Date.UTC(2030, 0)),
  ]);
  const birthDate = async () => valuesOf(await app.database.read((space) => space.get(address))).birthDate;
  expect(await changes(app, json)).toEqual([['Birth date: 14 March 1999 → 2 January 1980', false]]);
  await bring(app, json);
  expect(await birthDate()).toBe('1999-03-14');
  await bring(app, json, new Map([['replace profile', true]]));
  expect(await birthDate()).toBe('1980-01-02');
});

test('our own export of 10,001 tests imports', { timeout: 60_000 }, async () => {
  const records = Array.from({ length: 10_001 }, () => envelopeOf(recordWith()));
  expect((await bring(await fresh(), await exportCsv(records))).tests).toBe(10_001);
  expect((await read(await exportJson(records))).tests).toHaveLength(10_001);
});

test('"Practice" and "Pass" are answers, a dash is a blank, and two notes are both kept', async () => {
  const app = await imported();
  await bring(app, `${HEADER}7/14/2026,72,Practice,-,,Pass,`);
  expect(await held(app)).toMatchObject([{ tag: null, category: null, note: 'sick' }]);
  await bring(app, 'Date,Score,Notes,Comments\n7/14/2026,72,sick,knee hurt');
  expect(await held(app)).toMatchObject([{ note: 'sick; knee hurt' }]);
});

test('what is not taken from our own edited CSV is said, and a copied row costs no test', async () => {
  const app = await fresh();
  const own = recordWith({ cardioValue: 930 });
  await addTests(app, [own]);
  const { content } = await exportFile(app, { format: 'csv' });
  expect((await previewImport(app, await read(content.replace(',930,', ',1200,')))).remarks).toEqual([
    expect.stringMatching(/keeps its results.*Cardio/),
  ]);
  expect(await read(content + content.split('\n')[1].replace('2026-07-14,', '2026-08-01,'))).toMatchObject({
    tests: [{ date: '2026-07-14' }],
    leftOut: [expect.stringMatching(/^Line 3: it has the id of another test/)],
  });
});

test('another score on the same day is pointed out', async () => {
  expect((await previewImport(await imported(), await read('Date,Score\n7/14/2026,78'))).remarks).toEqual([
    expect.stringMatching(/beside the 72.0/),
  ]);
});
