import { expect, test } from 'vitest';
import { FORM as TYPED } from '../../../core/test/groups/members';
import { launch } from '../support/launch';
import { memoryStorage } from '../support/memory';

const UNSEXED = { ...TYPED, sex: null };

test.each([
  ['a future date', { ...TYPED, date: '2072-01-06' }, /future/],
  ['results without a sex', UNSEXED, /sex/],
  ['results without an age', { ...TYPED, age: '' }, /age/],
  ['body fat without a sex', { ...UNSEXED, chart: 'specwar-eod', waist: '42', bodyFat: '20' }, /sex/],
])('%s is refused, and the form stays', async (_, form, reason) => {
  const { draft, save, tests } = await launch(memoryStorage());
  draft.edit(form);
  await expect(save()).rejects.toThrow(reason);
  expect(tests()).toEqual([]);
  expect(draft.current().form.strengthValue).toBe('50');
});

test('the AFSPECWAR/EOD chart needs no sex or age', async () => {
  const { draft, save, tests } = await launch(memoryStorage());
  draft.edit({ ...UNSEXED, age: '', chart: 'specwar-eod' });
  await save();
  expect(tests()).toHaveLength(1);
});
