import { expect, test } from 'vitest';
import { createUnwritten } from '../../src/state/storage/unwritten';

test('a page that starts before this one is hidden finds the last key, not an earlier one', () => {
  let kept = null;
  const keeper = { get: () => kept, set: (text) => (kept = text) };
  const page = createUnwritten(keeper);
  const type = (time) => page.add({ owner: 'nobody', kind: { name: 'draft' }, id: 'draft', patch: { time } });
  type('153');
  page.stash();
  type('1530');
  expect(createUnwritten(keeper).patchOf('nobody', 'draft', 'draft')).toEqual({ time: '1530' });
});
