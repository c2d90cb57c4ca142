import { MAX_ROWS } from '@pfra/core/api/contract';
import { MAX_TESTS } from '@pfra/core/records/types';
import { expect, test } from 'vitest';
import { push } from '../src/sync/backup';
import { deletedAt, edited, profileWith, testEnvelope } from './support/records';

async function pushTo(size, held, sent) {
  let written;
  const backup = {
    token: 'before',
    get: async () => held,
    size: async () => size,
    put: async (records) => ((written = records), 'after'),
  };
  return { ...(await push(backup, 'before', sent)), written };
}
const full = (...indexes) => indexes.map((index) => ({ index, code: 'account_full' }));

test('an account full of tests refuses one more, and takes edits, deletes and other kinds', async () => {
  const [old, gone, fresh] = [testEnvelope(), testEnvelope(), testEnvelope()];
  const other = edited({ kind: 'later', id: 'a' }, { x: 1 }, 1);
  expect(
    await pushTo(
      { rows: MAX_TESTS + 1, tests: MAX_TESTS },
      [old, deletedAt(gone, 1)],
      [fresh, edited(gone, {}, 2), other, edited(old, { note: 'edit' }, 1), deletedAt(old, 2), fresh],
    ),
  ).toEqual({ refused: full(0, 1), token: null, written: [other, deletedAt(old, 2), fresh] });
});

test('an account past both limits refuses new rows, and takes edits, deletes and its profile', async () => {
  const [one, two] = [testEnvelope(), testEnvelope()];
  const passing = [edited(one, { note: 'edit' }, 1), deletedAt(two, 1), profileWith({ heightIn: 70 }, 1)];
  expect(
    await pushTo(
      { rows: MAX_ROWS + 5, tests: MAX_TESTS + 5 },
      [one, two],
      [edited({ kind: 'later', id: 'a' }, { x: 1 }, 1), deletedAt(testEnvelope(), 1), ...passing],
    ),
  ).toEqual({ refused: full(0, 1), token: 'after', written: passing });
});
