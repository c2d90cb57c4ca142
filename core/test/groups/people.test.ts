import { expect, test } from 'vitest';
import { addDays, ageOn } from '../../src/dates';
import { groupCsv } from '../../src/files/export/group-csv';
import { fieldsOf, scoreMember, withChanges } from '../../src/groups/group';
import { byName, matchPeople } from '../../src/groups/match-people';
import { changesToFollow, memberFor, personOf } from '../../src/groups/person';
import { addedBy, planRoster } from '../../src/groups/plan-roster';
import { carriedAge, possibleAges } from '../../src/groups/stated-age';
import { patched } from '../../src/records/changes';
import { editionOn } from '../../src/standards/editions';
import { read } from '../files/read';

const group = { date: '2026-07-14', altitudeGroup: 0, standardsVersion: '2026-03' };
const edition = editionOn(group.date);
const aged = (years, on = group.date) => ({ statedAge: { years, on } });

test.each([
  [29, '2026-07-14', 29],
  [29, '2026-07-15', null],
  [28, '2027-07-13', 28],
  [28, '2027-07-14', 29],
  [28, '2027-07-15', null],
  [29, '2027-10-01', 30],
  [30, '2026-07-13', null],
  [31, '2026-07-13', 31],
])('an age of %i on 14 July 2026 carries to %s as %s', (years, date, age) => {
  expect(carriedAge({ years, on: group.date }, date, edition)).toBe(age);
});

test('a band of the walk alone has the age asked again', () => {
  const ageBands = [0, 28].map((fromAge) => ({ id: String(fromAge), fromAge }));
  expect(carriedAge(aged(27).statedAge, '2026-10-01', { ...edition, walk: { ageBands } })).toBeNull();
});

test('the possible ages hold the true one for every birthday, leap days included', () => {
  const days = ['2027-02-28', '2027-03-01', '2028-02-28', '2028-02-29', '2028-03-01', '2026-12-31'];
  for (let day = 0; day < 366; day += 1)
    for (const on of days)
      for (const date of days) {
        const born = addDays('2000-01-01', day);
        expect(possibleAges({ years: ageOn(born, on), on }, date)).toContain(ageOn(born, date));
      }
});

test.each([
  ['a name alone', [{}], [{ sex: 'male', ...aged(27) }], [0]],
  ['another sex', [{ sex: 'female' }], [{ sex: 'male' }], [undefined]],
  ['another age', [aged(41)], [aged(27)], [undefined]],
  ['an age that has grown with the years', [aged(30, '2029-07-01')], [aged(27)], [0]],
  ['another birth date', [{ birthDate: '2000-01-02' }], [{ birthDate: '2000-01-01' }], [undefined]],
  ['a promotion', [{ rank: 'SrA', ...aged(21) }], [{ rank: 'A1C', ...aged(21) }], [0]],
  ['another rank, and nothing more', [{ rank: 'MSgt' }], [{ rank: 'A1C' }], [undefined]],
  [
    'a surname in another flight',
    [{ flight: 'B', ...aged(21) }],
    [{ flight: 'A', ...aged(21) }],
    [undefined],
  ],
  ['a flight that is written in full', [{ flight: 'Flight A' }], [{ flight: 'a' }], [0]],
  ['two on the roster that fit', [{ sex: 'male' }], [aged(20), aged(41)], [undefined]],
  ['two newcomers that fit', [{}, {}], [{}], [undefined, undefined]],
  ['namesakes that differ', [aged(41), aged(20)], [aged(20), aged(41)], [1, 0]],
])('matching people: %s', (_case, newcomers, roster, found) => {
  const named = (list) => list.map((fields, id) => ({ id, name: 'Member', ...fields }));
  expect(matchPeople(named(newcomers), byName(named(roster))).map((person) => person?.id)).toEqual(found);
});

const PERSON = {
  id: 'p',
  name: 'Member 1',
  sex: 'female',
  height: '64',
  strengthEvent: 'hrpushup2m',
  coreEvent: 'plank',
  exempt: { bodyComp: false, strength: false, core: false, cardio: true },
  ...aged(31, '2026-04-01'),
};

test('the roster fills a row’s blanks, and never scores its result as another event', () => {
  const { rows } = read('Name,Push-ups,Run\nMember 1,40,18:00');
  const [member] = planRoster(group, rows, [], { people: [PERSON] }).added;
  expect(scoreMember(group, member)).toMatchObject({
    personId: 'p',
    input: {
      sex: 'female',
      age: 31,
      heightIn: 64,
      strengthEvent: 'pushup1m',
      coreEvent: 'plank',
      cardioValue: 1080,
    },
  });
});

test('following the roster leaves a component that has a result as it was tested', () => {
  const member = {
    name: 'Member 1',
    birthDate: null,
    form: { sex: 'male', strengthValue: '40', cardioValue: '1800' },
  };
  expect(scoreMember(group, withChanges(member, changesToFollow(group, member, PERSON))).input).toMatchObject(
    {
      sex: 'female',
      strengthEvent: 'pushup1m',
      strengthValue: 40,
      coreEvent: 'plank',
      cardioValue: 1080,
    },
  );
});

test('following the roster keeps the date of a carried age', () => {
  const member = memberFor(PERSON);
  const followed = withChanges(member, changesToFollow(group, member, { ...PERSON, height: '65' }));
  expect(personOf(followed, group.date)).toMatchObject({ height: '65', statedAge: PERSON.statedAge });
});

const storedAs = (members) =>
  members.map((member, position) =>
    patched(
      { kind: 'member', id: `m${position}` },
      undefined,
      { ...fieldsOf(member), groupId: 'g', position },
      0,
    ),
  );

test('a group’s own CSV adds nobody after its flights were renamed, and undoes nothing unasked', () => {
  const lines = Array.from({ length: 60 }, (_, index) => `Member ${index + 1},A,M,27`);
  const { added } = planRoster(group, read(`Name,Flight,Sex,Age\n${lines.join('\n')}`).rows, []);
  const csv = groupCsv(added.map((member) => scoreMember(group, member)));
  const stored = storedAs(added.map((member) => ({ ...member, flight: 'Alpha' })));
  const plan = planRoster(group, read(csv).rows, stored, { exported: true });
  expect(addedBy(plan, new Map())).toHaveLength(0);
  expect(plan.updates.map(({ suggested }) => suggested)).toEqual(Array(60).fill(false));
});

test.each([
  ['another age in doubt has it asked again', 39, null],
  ['another age replaces it', 41, 41],
  ['an age that may be the same leaves it', 29, 30],
])('following a roster that has %s', (_case, years, age) => {
  const member = { name: 'Member 1', birthDate: null, form: { age: '30' } };
  const changes = changesToFollow(group, member, { ...PERSON, ...aged(years, '2026-07-07') });
  expect(scoreMember(group, withChanges(member, changes)).input.age).toBe(age);
});

test.each([
  ['ages from an earlier test', aged(22, '2026-04-01'), aged(41, '2026-04-01')],
  ['birth dates', { birthDate: '2004-01-01' }, { birthDate: '1985-01-01' }],
])('a sheet’s ages tell apart namesakes who have %s', (_case, ...ages) => {
  const stored = storedAs(ages.map((age, id) => memberFor({ id: `p${id}`, name: 'Member', ...age })));
  const plan = planRoster(group, read('Name,Age,Push-ups\nMember,41,30\nMember,22,60').rows, stored);
  expect(addedBy(plan, new Map())).toEqual([]);
  expect(plan.updates).toMatchObject([
    { key: 'm1', suggested: true },
    { key: 'm0', suggested: true },
  ]);
});

test('an age in an earlier group’s CSV keeps its date, for a member who has no result', () => {
  const april = { ...group, date: '2026-04-01' };
  const { added } = planRoster(april, read('Name,Sex,Age\nMember 1,M,27\nMember 2,M,29', april).rows, []);
  const csv = groupCsv(added.map((member) => scoreMember(april, member)));
  const plan = planRoster(group, read(csv).rows, [], { exported: true });
  expect(plan.added.map((member) => scoreMember(group, member).input.age)).toEqual([27, null]);
  expect(planRoster(group, read(csv).rows, storedAs(plan.added), { exported: true }).known).toBe(2);
});
