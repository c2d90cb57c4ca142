import { expect, test } from 'vitest';
import { PRACTICE } from '../../../core/src/training/practice';
import { readDraft } from '../../src/state/draft/read-draft';
import { valuesIn } from '../../src/state/storage/cells';
import { logDraft, moveToPractice } from '../../src/state/training/as-practice';
import { launch } from '../support/launch';
import { memoryStorage } from '../support/memory';

async function withPartialTest() {
  const started = await launch(memoryStorage());
  const { app, draft } = started;
  await app.database.load(PRACTICE);
  draft.edit({
    sex: 'male',
    age: '27',
    altitudeGroup: 2,
    strengthValue: '50',
    cardioValue: '1530',
    note: 'windy',
  });
  const log = () =>
    Object.values(app.database.store.getTable(PRACTICE.name))
      .map((row) => valuesIn(row).result)
      .map((one) => [one.exercise, one.value, one.altitudeGroup])
      .sort();
  return { ...started, log, read: () => readDraft(draft.current(), app.today()) };
}
const LOGGED = [
  ['pushup1m', 50, 0],
  ['run2mi', 930, 2],
];

test('a draft is logged once, leaves only who the member is, and Undo brings all of it back', async () => {
  const { app, log, read, tests } = await withPartialTest();
  const typed = read();
  const { undo } = await logDraft(app, typed);
  await logDraft(app, typed);
  expect(log()).toEqual(LOGGED);
  expect(tests()).toEqual([]);
  expect(read().form).toMatchObject({ sex: 'male', age: '27', strengthValue: '', cardioValue: '' });
  await undo();
  expect(log()).toEqual([]);
  expect(read()).toMatchObject({ form: typed.form, labels: { note: 'windy' } });
});

test('a saved test is moved once, and Undo brings it back with its note', async () => {
  const { app, log, save, tests } = await withPartialTest();
  const id = await save();
  const { undo } = await moveToPractice(app, id);
  await expect(moveToPractice(app, id)).rejects.toThrow(/deleted/);
  expect([log(), tests()]).toEqual([LOGGED, []]);
  await undo();
  expect([log(), tests()]).toMatchObject([[], [{ id, note: 'windy' }]]);
});
