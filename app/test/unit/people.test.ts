import { expect, test } from 'vitest';
import { readImport } from '../../../core/src/files/import/read-import';
import { scoreMember } from '../../../core/src/groups/group';
import { HEAT } from '../../../core/src/groups/heat';
import { GROUP, PERSON } from '../../../core/src/groups/kinds';
import { testsByPerson } from '../../../core/src/groups/person-tests';
import { patched } from '../../../core/src/records/changes';
import { read } from '../../../core/test/files/read';
import { describeContents, deviceDeletion } from '../../src/features/account/warnings';
import { groupsFor, ROSTERS } from '../../src/state/groups/groups';
import { peopleFor } from '../../src/state/groups/people';
import { addRoster } from '../../src/state/groups/rosters';
import { contentsOf, holdsAnything } from '../../src/state/storage/contents';
import { currentUnit } from '../../src/state/storage/unit';
import { applyImport, exportFile } from '../../src/state/tests/transfer';
import { everything, launch } from '../support/launch';
import { memoryStorage } from '../support/memory';

const detailsOn = (date) => ({ name: 'Test', date, altitudeGroup: 0, standardsVersion: '2026-03' });
const ROSTER = 'Name,Flight,Sex,Age,Height\nMember 1,A,M,27,70\nMember 2,B,F,29,64';
const EVERYONE = { flight: null };

/** A leader's device on 6 January 2027. */
async function device(entries = []) {
  const storage = memoryStorage();
  await storage.write(async () => entries);
  let nowMs = Date.UTC(2027, 0, 6, 12);
  const { app, flush } = await launch(storage, { now: () => (nowMs += 2000) });
  await app.database.load(PERSON);
  const [groups, people] = [groupsFor(app), peopleFor(app)];
  const groupOf = (id) => ({ ...app.database.values(GROUP, id), id });
  return {
    ...{ app, storage, flush, groups, people },
    async start(date, who) {
      const pasted = typeof who === 'string';
      const id = await groups.create(detailsOn(date), pasted ? null : who);
      if (pasted) await addRoster(app, groupOf(id), read(who, { date }), new Map());
      return id;
    },
    members: (groupId) =>
      groups.indexes
        .getSliceRowIds(ROSTERS, groupId)
        .map((id) => ({ id, ...scoreMember(groupOf(groupId), groups.member(id)) })),
  };
}

test('what is typed at a station carries to the next test, but no result, slip or exemption of the day', async () => {
  const { groups, start, members } = await device();
  const [one, two] = members(await start('2026-10-06', ROSTER));
  groups.edit(one.id, { rank: 'SSgt', form: { height: '70.5', cardioEvent: 'hamr', cardioValue: '60' } });
  groups.edit(two.id, { form: { height: '6', exempt: { ...two.form.exempt, core: true } } });
  expect(members(await start('2027-01-06', EVERYONE))).toMatchObject([
    {
      personId: one.personId,
      rank: 'SSgt',
      form: { age: '27', height: '70.5', cardioEvent: 'hamr', cardioValue: '' },
    },
    { personId: two.personId, needsAge: true, form: { age: '', height: '64', exempt: { core: false } } },
  ]);
});

test('an edit of a person changes the next test and no earlier one', async () => {
  const { people, start, members } = await device();
  const first = await start('2027-01-06', ROSTER);
  const before = members(first);
  people.edit(before[0].personId, {
    birthDate: '1980-01-01',
    height: '72',
    exempt: { ...before[0].form.exempt, cardio: true },
  });
  const next = await start('2027-04-06', { flight: 'flight a' });
  expect(members(next)).toMatchObject([{ input: { age: 47, heightIn: 72, exempt: { cardio: true } } }]);
  expect(members(first)).toEqual(before);
});

test('an older test that is typed in later does not turn the roster back', async () => {
  const { people, start, members } = await device();
  await start('2026-10-06', 'Name,Rank,Age\nMember 1,SrA,21');
  await start('2026-04-06', 'Name,Rank,Age\nMember 1,A1C,21');
  expect(members(await start('2027-01-06', EVERYONE))).toMatchObject([{ rank: 'SrA' }]);
  expect(people.all()).toHaveLength(1);
});

test('moving a test asks again for an age that could have changed the chart, and moving it back does not', async () => {
  const { groups, start, members } = await device();
  const id = await start('2027-01-06', ROSTER);
  const agesOn = (date) => (groups.update(id, { date }), members(id).map(({ input }) => input.age));
  expect(['2027-01-13', '2029-06-01', '2027-01-06'].map(agesOn)).toEqual([
    [27, null],
    [null, 31],
    [27, 29],
  ]);
});

test('deleting a group takes its heats, and keeps its people as it left them', async () => {
  const { app, groups, people, start, members } = await device();
  const id = await start('2027-01-06', ROSTER);
  await app.database.update((space) => space.patch(HEAT, 'heat', { groupId: id }, true));
  groups.edit(members(id)[0].id, { form: { height: '71' } });
  await groups.remove(id);
  const left = (await app.database.read((space) => space.all())).filter(({ deleted }) => !deleted);
  expect(left.map(({ kind }) => kind)).toEqual(['person', 'person']);
  expect(
    people
      .all()
      .map(({ height }) => height)
      .sort(),
  ).toEqual(['64', '71']);
  expect(holdsAnything(await app.database.read(contentsOf))).toBe(true);

  const { content } = await exportFile(app, { format: 'json', groups: true });
  const other = await device();
  expect(await applyImport(other.app, await readImport(content, {}))).toMatchObject({ people: 2, groups: 0 });
  expect(other.people.all()).toEqual(people.all());
  expect((await exportFile(app, { format: 'json' })).content).not.toContain('Member 1');
});

test('a roster without a group is named before it is deleted, and in the question at sign-in', async () => {
  const { app, groups, start } = await device();
  await groups.remove(await start('2027-01-06', ROSTER));
  const contents = await app.database.read(contentsOf);
  expect(describeContents(contents)).toBe('2 people');
  expect(deviceDeletion(contents, null, [])).toContain('the only copies of 2 people');
  expect(deviceDeletion({ ...contents, profile: true }, { session: 's' }, [])).toContain(
    'Gone for good: 2 people',
  );
});

test('a file with people is refused by a version without a roster, which would upload them', async () => {
  const { app, start } = await device();
  await start('2027-01-06', ROSTER);
  const formatOf = async (groups) =>
    JSON.parse((await exportFile(app, { format: 'json', groups })).content).format;
  expect([await formatOf(true), await formatOf(false)]).toEqual([3, 2]);
});

test('someone who is removed stays in their tests, joins no new one, and comes back by Undo', async () => {
  const { groups, people, start, members } = await device();
  const groupId = await start('2026-10-06', ROSTER);
  const ids = members(groupId).map(({ personId }) => personId);
  const undo = await people.remove([ids[0]]);
  const next = await start('2027-01-06', { groupId });
  expect([members(groupId).length, members(next).length]).toEqual([2, 1]);
  await undo();
  expect([await groups.addPeople(next, ids), await groups.addPeople(next, ids)]).toEqual([1, 0]);
});

test('two entries for one person are joined, unless they took one test together', async () => {
  const { app, people, start, members } = await device();
  const [one, two] = members(await start('2026-10-06', 'Name,Flight,Height\nMember,A,70\nMember,B,70'));
  const [three] = members(await start('2027-01-06', 'Name,Flight\nMember,C'));
  await expect(people.join(one.personId, two.personId)).rejects.toThrow('Both are in one test');
  await people.join(one.personId, three.personId);
  expect(testsByPerson(await app.database.update(currentUnit)).all(one.personId)).toHaveLength(2);
  expect([people.all().length, people.get(one.personId)]).toMatchObject([2, { flight: 'C', height: '70' }]);
});

test('a test that is only set up is not yet the latest', async () => {
  const { app, groups, start, members } = await device();
  await start('2026-10-06', ROSTER);
  const [{ id, personId }] = members(await start('2027-01-06', EVERYONE));
  const latest = async () =>
    testsByPerson(await app.database.read(currentUnit)).latest(personId, '2027-01-06').date;
  expect(await latest()).toBe('2026-10-06');
  groups.edit(id, { form: { strengthValue: '50' } });
  expect(await latest()).toBe('2027-01-06');
});

/** A group as format 2 stored it. Two of its members cannot be told apart, and one has no name. */
function oldGroup(groupId, date, height) {
  const record = (kind, id, values) => patched({ kind, id }, undefined, values, Date.parse(date));
  const members = [
    { name: 'Member 1', sex: 'male', age: '27', height, strengthValue: '50' },
    { name: 'Member 1', sex: 'female', birthDate: '1990-02-03' },
    { name: 'Member 2' },
    { name: 'Member 2' },
    { name: '' },
  ];
  return [
    record('group', groupId, detailsOn(date)),
    ...members.map((member, position) =>
      record('member', groupId + position, { ...member, groupId, position }),
    ),
  ];
}
const [APRIL, JULY] = [oldGroup('april', '2026-04-06', '70'), oldGroup('july', '2026-07-06', '70.5')];
const inFormat2 = (records, owner = 'nobody') => [
  { table: 'meta', key: 'format', value: '2' },
  ...records.map((record) => ({
    table: `${owner}/records/${record.kind}`,
    key: record.id,
    value: JSON.stringify(record),
  })),
];
const personIds = ({ members }, groupId) => members(groupId).map(({ personId }) => personId);

test('format 2 gets a person for each member, one across tests where that is sure, and changes nothing else', async () => {
  const migrated = await device(inFormat2([...APRIL, ...JULY]));
  const [april, july] = [personIds(migrated, 'april'), personIds(migrated, 'july')];
  expect(july.map((id) => april.indexOf(id))).toEqual([0, 1, -1, -1, -1]);
  expect(migrated.people.all()).toHaveLength(8);
  expect(migrated.people.get(july[0])).toMatchObject({
    height: '70.5',
    statedAge: { years: 27, on: '2026-07-06' },
  });
  for (const record of [...APRIL, ...JULY])
    expect(await migrated.app.database.read((space) => space.get(record))).toMatchObject(record);
});

test('an old group has the same people on every device, whether it was migrated or imported', async () => {
  const [whole, partial, importing] = [
    await device(inFormat2([...APRIL, ...JULY])),
    await device(inFormat2(JULY)),
    await device(),
  ];
  const file = { own: true, tests: [], others: JULY };
  await applyImport(importing.app, file);
  expect(await applyImport(importing.app, file)).toMatchObject({ groups: 0, people: 0 });
  expect(importing.people.all()).toHaveLength(5);
  for (const other of [partial, importing])
    expect(personIds(other, 'july')).toEqual(personIds(whole, 'july'));
});

test('the groups of an account that is out of view get people of their own', async () => {
  const { storage, people } = await device([
    ...inFormat2(JULY, 'a'),
    { table: 'waiting', key: 'a', value: '{"id":"a"}' },
  ]);
  expect(people.all()).toEqual([]);
  expect((await everything(storage)).filter(({ table }) => table === 'a/records/person')).toHaveLength(5);
});
