import { expect, test } from 'vitest';
import { filedTestSchema } from '../../src/files/export/filed-test';
import { exportJson } from '../../src/files/export/own-format';
import { planImport } from '../../src/files/import/plan-import';
import { fileNameOf, ownResultOf, ownResultRefusal } from '../../src/groups/own-result';
import { slipsPage } from '../../src/groups/slips-page';
import { patched } from '../../src/records/changes';
import { flatten } from '../../src/records/flat-test';
import { FORM, GROUP, LOW, memberWith, MISSED, TIER_2, UNFINISHED } from './members';

const minute = (count) => Date.UTC(2026, 6, 14, 7, count);
const change = (record, patch, at) => patched(record, record, patch, minute(at));
const group = patched({ kind: 'group', id: 'g' }, undefined, GROUP, minute(0));
const member = patched(
  { kind: 'member', id: 'm' },
  undefined,
  { ...FORM, groupId: 'g', name: 'Member 1', birthDate: '1999-01-02' },
  minute(1),
);

async function plan(test, held) {
  const { tests } = JSON.parse(await exportJson([test]));
  return planImport(
    { own: true, tests: tests.map((row) => filedTestSchema.parse(row)), others: [] },
    held,
    minute(59),
  );
}

test('the file holds one test, and no name, birth date or profile', async () => {
  const text = await exportJson([ownResultOf(group, member)]);
  expect(JSON.parse(text)).toMatchObject({ tests: [{ composite: 85.5, date: GROUP.date }], records: [] });
  expect(text).toContain('"profile":{}');
  expect(text).not.toMatch(/Member 1|Squadron|1999/);
});

test('a second import adds nothing, and another member’s is another test', async () => {
  const { added } = await plan(ownResultOf(group, member), []);
  expect(await plan(ownResultOf(group, member), added)).toMatchObject({ added: [], updates: [] });
  expect((await plan(ownResultOf(group, { ...member, id: 'n' }), added)).added).toHaveLength(1);
});

test.each([
  ['a result', group, change(member, TIER_2, 5), 65.5],
  ['the group’s altitude', change(group, { altitudeGroup: 4 }, 5), member, 87.5],
])(
  'a correction of %s updates the test, and keeps the member’s note',
  async (_, groupNow, memberNow, composite) => {
    const { added } = await plan(ownResultOf(group, member), []);
    const noted = change(added[0], { note: 'Windy' }, 3);
    const { updates } = await plan(ownResultOf(groupNow, memberNow), [noted]);
    expect(updates).toMatchObject([{ suggested: true }]);
    expect(flatten(updates[0].change)).toMatchObject({ composite, note: 'Windy' });
    expect((await plan(ownResultOf(group, member), [updates[0].change])).updates).toEqual([]);
  },
);

test.each([
  [{}, null],
  [UNFINISHED, null],
  [{ date: '2026-07-15' }, 'A test with a future date is a what-if, and cannot be saved.'],
  [{ age: '' }, 'The results cannot be scored without the age.'],
  [{ coreValue: '480' }, 'Core: Reps must be 0 to 200.'],
  [{ waist: '', strengthValue: '', coreValue: '', cardioValue: '' }, 'No result has been entered yet.'],
])('the refusal of %j is %s', (form, refusal) => {
  expect(ownResultRefusal(memberWith(form), GROUP.date)).toBe(refusal);
});

test('a name cannot lead a file out of its folder', () => {
  expect(fileNameOf(memberWith({}, { name: '../Mémber, 1' }), 'result', 'json')).toBe(
    'pfra-result-Mémber-1-2026-07-14.json',
  );
});

test('each slip has one member’s result and targets', () => {
  const members = [MISSED, { ...TIER_2, bodyFat: '24' }, LOW, { sex: null }].map((form, index) =>
    memberWith(form, { name: `<u>Member ${index + 1}` }),
  );
  const slips = slipsPage(GROUP, members).split('<section>').slice(1);
  expect(slips.map((slip) => slip.match(/Member \d|<u>/g).join())).toEqual([
    'Member 1',
    'Member 2',
    'Member 3',
    'Member 4',
  ]);
  expect(slips[0]).toMatch(/Minimum missed: Push-ups.*To pass.*10 reps.*28 reps or more/s);
  expect(slips[1]).toMatch(/\(estimate\).*Body fat 24%.*Tier 2 pass/s);
  expect(slips[3]).toMatch(/Pending.*Missing: Sex/s);
});
