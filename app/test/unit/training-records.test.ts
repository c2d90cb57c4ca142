import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readImport } from '../../../core/src/files/import/read-import';
import { valuesOf } from '../../../core/src/records/envelope';
import { GOAL } from '../../../core/src/training/goal';
import { contentsOf } from '../../src/state/storage/contents';
import { applyImport, exportFile, previewImport } from '../../src/state/tests/transfer';
import { launch } from '../support/launch';
import { memoryStorage } from '../support/memory';

const FILE = readFileSync(
  new URL('../../../core/test/fixtures/export-v2-training.json', import.meta.url),
  'utf8',
);
const read = (text) => readImport(text, { today: '2027-01-06' });
const bring = async (app, text) => applyImport(app, await read(text));
const fileOf = async (app, format) => (await exportFile(app, { format })).content;
const held = async (app, kind) =>
  (await app.database.read((space) => space.all(kind))).map((record) => [record.id, valuesOf(record)]).sort();

async function deviceWith(text) {
  const { app } = await launch(memoryStorage());
  return { app, imported: await bring(app, text) };
}

test('training goes through an export and an import whole, and a second import adds nothing', async () => {
  const first = await deviceWith(FILE);
  expect(first.imported).toMatchObject({ practice: 2, training: true, tests: 0 });
  const second = await deviceWith(await fileOf(first.app, 'json'));
  expect(await held(second.app)).toHaveLength(6);
  expect(await held(second.app)).toEqual(await held(first.app));
  expect(await bring(second.app, FILE)).toMatchObject({ practice: 0, updates: 0, training: false });
  expect(await second.app.database.read(contentsOf)).toMatchObject({ tests: 0, practice: 2, plan: true });
});

test('a file does not replace the goal that a member has, unless that is ticked', async () => {
  const { app } = await deviceWith(FILE);
  const [[, { goal }]] = await held(app, 'goal');
  app.database.change(GOAL, GOAL.name, { goal: { ...goal, tenths: 900 } });
  const newer = FILE.replaceAll('2026-12-01T', '2027-02-01T');
  const { updates } = await previewImport(app, await read(newer));
  expect(updates.map(({ title, suggested }) => [title, suggested])).toEqual([['Change your goal', false]]);
  await bring(app, newer);
  expect((await held(app, 'goal'))[0][1].goal.tenths).toBe(900);
});

test('the practice file restores the log, lists an edited row, and names a bad one', async () => {
  const first = await deviceWith(FILE);
  const csv = await fileOf(first.app, 'practice');
  const { app } = await deviceWith(csv);
  expect(await held(app)).toEqual(await held(first.app, 'practice'));

  const found = await read(csv.replace(',1010,', ',990,').replace(',37.5,', ',375,'));
  expect(found.leftOut).toEqual([expect.stringMatching(/Line 3.*Waist must be 20 to 70/)]);
  const [{ differences }] = (await previewImport(app, found)).updates;
  expect(differences).toEqual([{ label: 'Result', from: 'Run, 16:50', to: 'Run, 16:30' }]);
  await applyImport(app, found);
  expect(await fileOf(app, 'practice')).toContain(',990,');
});
