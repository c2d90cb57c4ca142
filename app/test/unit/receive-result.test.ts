import { expect, test } from 'vitest';
import { ownResultOf } from '../../../core/src/groups/own-result';
import { TEST } from '../../../core/src/records/schema';
import { acceptResult, previewResult } from '../../src/state/tests/receive-result';
import { leader, threeLeaders } from '../support/leaders';

test('a result that a second leader gives is known, although the member has added a tag and a note', async () => {
  const [[a, b], member] = [await threeLeaders(), await leader()];
  async function scan(phone, id) {
    await phone.add(id, 'Member 3');
    await phone.edit(id, { waist: '34', strengthValue: '50', coreValue: '45', cardioValue: '1530' });
    const records = await phone.app.database.read((space) =>
      Promise.all([space.get({ kind: 'group', id: 'test' }), space.get({ kind: 'member', id })]),
    );
    return previewResult(member.app, ownResultOf(...records));
  }
  const first = await scan(a, 'late-a');
  await acceptResult(member.app, first);
  await member.put(TEST, first.record.id, { tag: 'official', note: 'Windy' });
  expect((await scan(b, 'late-b')).standing).toBe('known');
});
