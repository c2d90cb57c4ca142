import { describe, expect, test } from 'vitest';
import { framesOf } from '../../../core/src/codes/frames';
import { idFrom } from '../../../core/src/files/import/legacy-record';
import { memberOf, scoreMember } from '../../../core/src/groups/group';
import { HEAT } from '../../../core/src/groups/heat';
import { GROUP, MEMBER, PERSON } from '../../../core/src/groups/kinds';
import { LEDGER } from '../../../core/src/hand-over/ledger';
import { isPassing, isSynced } from '../../../core/src/records/kinds';
import { PROFILE } from '../../../core/src/records/profile';
import { noExemptions } from '../../../core/src/terms';
import { groupsFor } from '../../src/state/groups/groups';
import { acceptParcel } from '../../src/state/groups/hand-over';
import { everything } from '../support/launch';
import { DATE, leader, NOTHING, parcelIn, threeLeaders } from '../support/leaders';

const exempt = (...parts) => ({
  ...noExemptions(),
  ...Object.fromEntries(parts.map((part) => [part, true])),
});
const unfinished = (part) => ({ strength: false, core: false, cardio: false, [part]: true });

test('what a phone remembers of an exchange is in no backup and no export', () => {
  expect([isSynced(LEDGER.name), isPassing(LEDGER.name)]).toEqual([false, true]);
});

test('only the test, its members and their people travel', async () => {
  const [a] = await threeLeaders();
  await a.put(PERSON, 'absent', { name: 'Member 9' });
  await a.put(MEMBER, 'elsewhere', { groupId: 'other', name: 'Member 8' });
  await a.put(HEAT, 'heat-1', { groupId: 'test' });
  await a.put(PROFILE, 'profile', { birthDate: '1980-02-02' });
  await a.put(GROUP, 'test', { startedAtMs: 5 });
  await a.remove('m2');
  const text = await a.pack();
  expect(text).toContain('Member 1');
  expect(text).not.toMatch(/Member [289]|heat|1980-|startedAtMs/);
});

test('two stations fill each other’s blanks and flags, and the second time adds nothing', async () => {
  const [a, b] = await threeLeaders();
  await a.edit('m1', { strengthValue: '50', exempt: exempt('bodyComp'), didNotFinish: unfinished('core') });
  await b.edit('m1', { exempt: exempt('cardio') });
  await a.edit('m2', { didNotFinish: unfinished('strength') });
  await b.edit('m2', { didNotFinish: unfinished('cardio'), coreValue: '44' });
  const text = await b.pack();
  expect((await a.take(text)).filled.sort()).toEqual(['Cardio', 'Cardio', 'Core']);
  expect(await a.members()).toMatchObject([
    { strengthValue: '50', exempt: exempt('bodyComp', 'cardio'), didNotFinish: unfinished('core') },
    { coreValue: '44', didNotFinish: { strength: true, core: false, cardio: true } },
  ]);
  const before = await everything(a.storage);
  expect(await a.take(text)).toEqual(NOTHING);
  expect(await everything(a.storage)).toEqual(before);
  await b.take(a);
  expect(await b.members()).toEqual(await a.members());
});

test.each([
  ['52', 'Push-ups · 52'],
  ['', ''],
])(
  'a correction to "%s" from a slow clock is shown, not asked, and an old file does not undo it',
  async (typed, shown) => {
    const [a, b] = await threeLeaders();
    await a.edit('m1', { strengthValue: '50' });
    await b.take(a);
    const old = await b.pack();
    await b.edit('m1', { strengthValue: typed });
    expect((await a.take(b)).corrections).toMatchObject([
      { who: 'Member 1', mine: 'Push-ups · 50', theirs: shown },
    ]);
    expect(await a.take(old)).toEqual(NOTHING);
    expect((await a.member('m1')).strengthValue ?? '').toBe(typed);
  },
);

test.each([
  [{ cardioValue: '1530' }, { cardioValue: '15:30' }],
  [{ waist: '34' }, { waist: '34,0' }],
  [{ strengthValue: '50' }, { strengthEvent: 'pushup1m', strengthValue: '50' }],
  [
    { cardioEvent: 'hamr', cardioValue: '3' },
    { cardioEvent: 'hamr', hamrByLevel: true, hamrLevel: '1', hamrShuttle: '3' },
  ],
])('%j and %j agree', async (mine, theirs) => {
  const [a, b] = await threeLeaders();
  await a.edit('m1', mine);
  await b.edit('m1', theirs);
  expect(await a.take(b)).toEqual(NOTHING);
});

describe.each([
  [{ strengthValue: '50' }, { strengthValue: '52' }],
  [{ strengthEvent: 'hrpushup2m' }, { strengthValue: '50' }],
  [{ cardioValue: '1530' }, { didNotFinish: unfinished('cardio') }],
  [{ coreValue: '40' }, { exempt: exempt('core') }],
  [{ waist: '34' }, { exempt: exempt('bodyComp') }],
  [{ waist: '34' }, { waist: '36', guide: { 'Waist 1': '36.2' } }],
  [{ bodyFat: '20' }, { bodyFat: '24', bodyFatByTape: true, tape: { neck: '16', abdomen: '40' } }],
])('%j against %j', (mine, theirs) => {
  test.each(['mine', 'theirs'])(
    'choosing %s takes it whole, and stays chosen on all three phones',
    async (side) => {
      const [a, b, c] = await threeLeaders();
      const expected = { ...(await a.member('m1')), ...{ mine, theirs }[side] };
      await a.edit('m1', mine);
      await b.edit('m1', theirs);
      await c.take(b);
      expect((await a.take(b, side)).questions).toHaveLength(1);
      expect([await a.take(b), await a.take(c)]).toEqual([NOTHING, NOTHING]);
      await c.take(a);
      await b.take(c);
      for (const phone of [a, b, c]) expect(await phone.member('m1')).toEqual(expected);
    },
  );
});

describe('a member who is removed on one phone', () => {
  test('goes from the other, by name, if they have no results', async () => {
    const [a, b] = await threeLeaders();
    await a.remove('m2');
    expect(await a.take(b)).toEqual(NOTHING);
    expect((await b.take(a)).removed).toEqual(['Member 2']);
    expect(await b.members()).toHaveLength(1);
  });

  test('is asked about even if the remover had seen the results, and comes back whole when kept', async () => {
    const [a, b] = await threeLeaders();
    await b.edit('m2', { cardioValue: '1530' });
    await a.take(b);
    await a.remove('m2');
    expect((await b.take(a, 'mine')).questions).toMatchObject([
      { kind: 'removal', mine: 'Cardio: Run · 15:30' },
    ]);
    expect(await b.take(a)).toEqual(NOTHING);
    expect((await a.take(b)).added).toEqual(['Member 2']);
    expect(await a.member('m2')).toEqual(await b.member('m2'));
  });

  test('is asked about by the remover when results arrive, and then by nobody else', async () => {
    const [a, b] = await threeLeaders();
    await a.remove('m2');
    await b.edit('m2', { cardioValue: '1530' });
    expect((await a.take(b, 'mine')).questions).toMatchObject([{ kind: 'removal', who: 'Member 2' }]);
    expect((await b.take(a)).removed).toEqual(['Member 2']);
  });

  test('and added again outlives that removal on a third phone, but not a new one', async () => {
    const [a, b, c] = await threeLeaders();
    await a.remove('m2');
    await c.take(a);
    await a.add('again', 'Member 2', { personId: 'person-m2' });
    await b.take(a);
    expect(await b.take(c)).toEqual(NOTHING);
    await b.remove('m2');
    expect((await a.take(b)).removed).toEqual(['Member 2']);
    expect(await a.members()).toHaveLength(1);
  });

  test('and added again finds the results of the other phone', async () => {
    const [a, b] = await threeLeaders();
    await a.remove('m2');
    await a.add('again', 'Member 2', { personId: 'person-m2' });
    await b.edit('m2', { cardioValue: '1530' });
    await a.take(b);
    await b.take(a);
    expect((await a.member('again')).cardioValue).toBe('1530');
    for (const phone of [a, b]) expect(await phone.members()).toHaveLength(2);
  });
});

describe('nobody is doubled', () => {
  test('a latecomer typed on both phones, even after a later change of name', async () => {
    const [a, b] = await threeLeaders();
    await a.add('late-a', 'Member 3');
    await b.add('late-b', 'member 3');
    await a.edit('late-a', { waist: '33' });
    await b.edit('late-b', { coreValue: '41' });
    await a.take(b);
    await a.edit('late-a', { name: 'Member 30' });
    await b.take(a);
    expect(await b.member('late-b')).toMatchObject({ name: 'Member 30', waist: '33', coreValue: '41' });
    for (const phone of [a, b])
      expect([(await phone.members()).length, (await phone.people()).length]).toEqual([3, 3]);
  });

  test.each([
    ['mine', 4],
    ['theirs', 3],
  ])('namesakes with two birth dates are asked about: %s', async (side, count) => {
    const [a, b] = await threeLeaders();
    await a.add('late-a', 'Member 3');
    await b.add('late-b', 'Member 3', { birthDate: '1980-01-01' });
    expect((await a.take(b, side)).questions[0].kind).toBe('namesake');
    await b.take(a);
    for (const phone of [a, b])
      expect([(await phone.members()).length, (await phone.people()).length]).toEqual([count, count]);
  });

  test('a latecomer with two ages, whose chosen age goes on the roster too', async () => {
    const [a, b] = await threeLeaders();
    for (const [phone, years] of [
      [a, 37],
      [b, 27],
    ]) {
      await phone.put(PERSON, `p${years}`, { name: 'Member 3', statedAge: { years, on: DATE } });
      await phone.put(MEMBER, `m${years}`, {
        name: 'Member 3',
        groupId: 'test',
        personId: `p${years}`,
        age: `${years}`,
      });
    }
    expect((await a.take(b, 'theirs')).questions.map(({ label }) => label)).toEqual(['Same name', 'Age']);
    expect((await a.member('m37')).age).toBe('27');
    expect((await a.people()).find(({ id }) => id === 'p37').statedAge.years).toBe(27);
  });

  test('a person who was typed into the receiving roster last quarter', async () => {
    const [[a], other] = [await threeLeaders(), await leader()];
    await other.put(PERSON, 'own', { name: 'Member 1', sex: 'male', flight: 'A' });
    await other.take(a);
    expect((await other.member('m1')).personId).toBe('own');
    expect(await other.people()).toMatchObject([
      { id: 'own', flight: 'A', height: '70' },
      { name: 'Member 2' },
    ]);
  });

  test('and a change to a person between quarters is a correction', async () => {
    const [a, b] = await threeLeaders();
    a.groupId = b.groupId = 'next';
    await a.start();
    await a.add('n1', 'Member 1', { personId: 'person-m1', height: '71' });
    expect((await b.take(a)).corrections).toMatchObject([{ label: 'Height on the roster', theirs: '71 in' }]);
    expect(await b.people()).toHaveLength(2);
  });
});

describe('two people of one name are not taken for one', () => {
  const aged = (years, on = '2026-10-06') => ({ birthDate: undefined, statedAge: { years, on } });
  const UNLIKE = [
    ['a birth date and an age', aged(21), { birthDate: '1980-01-01' }],
    ['one age, given years apart', aged(27, '2022-01-06'), aged(27)],
    ['two heights', { ...aged(27), height: '64' }, { ...aged(27), height: '74' }],
  ];

  test.each(UNLIKE)('as latecomers, with %s', async (_case, mine, theirs) => {
    const [a, b] = await threeLeaders();
    await a.add('late-a', 'Member 3', mine);
    await b.add('late-b', 'Member 3', theirs);
    const { questions } = await a.take(b, 'mine');
    expect(questions.map(({ kind }) => kind)).toEqual(['namesake']);
    expect(questions[0].mine).not.toBe(questions[0].theirs);
    expect(await a.members()).toHaveLength(4);
  });

  test.each(UNLIKE)('on the receiving roster, with %s', async (_case, mine, theirs) => {
    const [a, b] = await threeLeaders();
    await a.put(PERSON, 'own', { name: 'Member 3', ...mine });
    await b.add('late-b', 'Member 3', theirs);
    expect((await a.take(b, 'mine')).questions.map(({ kind }) => kind)).toEqual(['namesake']);
    expect(await a.people()).toHaveLength(4);
  });

  test('two latecomers of one surname are asked about', async () => {
    const [a, b] = await threeLeaders();
    await a.put(MEMBER, 'x', { groupId: 'test', name: 'Smith', sex: 'male', age: '22' });
    await b.put(MEMBER, 'y', { groupId: 'test', name: 'Smith', cardioValue: '21:00' });
    expect((await a.take(b, 'mine')).questions[0]).toMatchObject({ kind: 'namesake', who: 'Smith' });
    expect(await a.members()).toHaveLength(4);
  });

  test('but an old age that fits a birth date is one person’s', async () => {
    const [a, b] = await threeLeaders();
    await a.put(PERSON, 'own', { name: 'Member 3', ...aged(25, '2025-01-06') });
    await b.add('late-b', 'Member 3');
    expect((await a.take(b)).added).toEqual(['Member 3']);
    expect((await a.member('late-b')).personId).toBe('own');
  });
});

describe('a test that is moved on one phone', () => {
  const LATER = '2027-03-06';
  async function moved() {
    const [a, b] = await threeLeaders();
    await a.edit('m1', { birthDate: null, age: '27' });
    await b.take(a);
    await Promise.all([GROUP, MEMBER].map(a.app.database.load));
    groupsFor(a.app).update('test', { date: LATER });
    return [a, b];
  }

  test.each([0, 1])('asks again for an age that was typed for the old date, from phone %i', async (first) => {
    const phones = await moved();
    await phones[1].put(MEMBER, 'late', { groupId: 'test', name: 'Member 3', age: '29' });
    await phones[first].take(phones[1 - first]);
    await phones[1 - first].take(phones[first]);
    const group = { date: LATER, altitudeGroup: 0, standardsVersion: '2026-03' };
    for (const phone of phones)
      expect(scoreMember(group, memberOf(await phone.member('late')))).toMatchObject({
        needsAge: true,
        input: { age: null },
      });
    expect(await phones[0].take(phones[1])).toEqual(NOTHING);
  });

  test('shows the date as the only change', async () => {
    const [a, b] = await moved();
    expect(await b.take(a)).toMatchObject({ ...NOTHING, corrections: [{ label: 'Test date' }] });
  });
});

test('a value typed after the preview is not overwritten', async () => {
  const [a, b] = await threeLeaders();
  await b.edit('m1', { waist: '36' });
  const parcel = await parcelIn(await b.pack());
  await a.edit('m1', { waist: '34' });
  await expect(acceptParcel(a.app, parcel, new Map())).rejects.toThrow(/changed on this phone/);
  expect((await a.member('m1')).waist).toBe('34');
});

test('a phone that cannot save still hands over what was typed', async () => {
  const [a, b] = await threeLeaders();
  b.storage.write = () => Promise.reject(new Error('Full'));
  b.app.database.change(MEMBER, 'm1', { waist: '36' });
  await a.take(b);
  expect((await a.member('m1')).waist).toBe('36');
});

test('a file cannot move a member out of another test', async () => {
  const [a, b] = await threeLeaders();
  const before = await everything(b.storage);
  await expect(b.take((await a.pack()).replace('["test"]', '["other"]'))).rejects.toThrow(/damaged/);
  expect(await everything(b.storage)).toEqual(before);
});

test('60 finished members fit a code that is shown in under four seconds', async () => {
  const a = await leader();
  await a.start();
  const ids = Array.from({ length: 60 }, (_, index) => idFrom(`member ${index}`));
  const figure = (id, from, span) => String(from + (parseInt(idFrom(id + from).slice(0, 6), 16) % span));
  for (const [index, id] of ids.entries())
    await a.add(id, `Member ${idFrom(id + id).slice(-12)}`, {
      personId: idFrom(id),
      rank: ['Amn', 'SrA', 'SSgt', 'TSgt'][index % 4],
      flight: 'ABC'[index % 3],
      birthDate: `${figure(id, 1980, 25)}-0${figure(id, 1, 9)}-${figure(id, 10, 18)}`,
      height: figure(id, 62, 14),
    });
  await a.pack();
  for (const [position, id] of ids.entries())
    await a.edit(id, {
      position,
      waist: figure(id, 28, 12),
      strengthValue: figure(id, 25, 40),
      coreValue: figure(id, 30, 30),
      cardioValue: figure(id, 13, 8) + figure(id, 11, 48),
    });
  expect(framesOf(await a.pack()).length).toBeLessThanOrEqual(24);
});

test('an exemption for one test reaches neither roster', async () => {
  const [[a], other] = [await threeLeaders(), await leader()];
  await a.edit('m1', { exempt: exempt('cardio') });
  await other.take(a);
  expect(await a.take(other)).toEqual(NOTHING);
  expect((await other.member('m1')).exempt.cardio).toBe(true);
  expect((await other.people()).filter((person) => person.exempt?.cardio)).toEqual([]);
});
