import { expect, test } from 'vitest';
import { memberOf, scoreMember } from '../../src/groups/group';
import { addedBy, planRoster } from '../../src/groups/plan-roster';
import { patched } from '../../src/records/changes';
import { valuesOf } from '../../src/records/envelope';
import { read } from '../files/read';

const group = { date: '2026-07-14', altitudeGroup: 0, standardsVersion: '2026-03' };
const plan = (text, stored = []) => planRoster(group, read(text).rows, stored);
const store = (text) =>
  plan(text).added.map(({ form, ...person }, position) =>
    patched(
      { kind: 'member', id: `m${position}` },
      undefined,
      { ...form, ...person, groupId: 'g', position },
      0,
    ),
  );
const ROSTER = 'Name,Sex,Age,Height,HRPU\n"Adams, John",M,22,70,40\nSmith,M,30,68,\nSmith,F,41,64,';

test('the same roster again is everyone who is here, however it is sorted or its names are written', () => {
  for (const again of [ROSTER, 'Name,Sex\nsmith,F\nSMITH,M\nJohn Adams,M', 'John Adams\nSmith\nSmith'])
    expect(plan(again, store(ROSTER))).toMatchObject({ added: [], updates: [], known: 3 });
});

test('a changed cell is an update, and a blank one erases nothing', () => {
  const { updates } = plan('Name,Height,Push-ups,Run\n"Adams, John",,50,15:30', store(ROSTER));
  expect(updates).toMatchObject([{ key: 'm0', suggested: true }]);
  expect(scoreMember(group, memberOf(valuesOf(updates[0].change))).input).toMatchObject({
    heightIn: 70,
    strengthEvent: 'pushup1m',
    strengthValue: 50,
    cardioValue: 930,
  });
});

test('a result that was typed at a station is replaced only when asked for', () => {
  const [adams] = store(ROSTER);
  expect(plan(ROSTER, [patched(adams, adams, { strengthValue: '44' }, 5000)]).updates).toMatchObject([
    {
      suggested: false,
      differences: [{ label: 'Strength', from: 'Hand-release 44', to: 'Hand-release 40' }],
    },
  ]);
});

test('a namesake is another member, unless said to be the same', () => {
  const found = plan('Name,Sex,Age\nJohn Adams,M,45', store(ROSTER));
  expect([addedBy(found, new Map()).length, addedBy(found, new Map([['m0', true]])).length]).toEqual([1, 0]);
});

test('a bad cell is left blank, unless a blank would pass for an answer', () => {
  const { added, problems, leftOut } = plan('Name,Run,Altitude\nA,fast,\nB,15:30,high');
  expect([added.map(({ name }) => name), problems.length, leftOut.length]).toEqual([['A'], 1, 1]);
});

test('a row’s own date counts only with its results', () => {
  const { added } = plan('Name,DOB,Date,Run\nA,2001-11-15,2026-12-05,15:30\nB,2001-11-15,2026-12-05,');
  expect(added.map((member) => scoreMember(group, member).input.age)).toEqual([25, 24]);
});

test.each([
  ['Rank,Name,Run\nMSgt,Smith,20:30\nA1C,Smith,13:30', true],
  ['Name,Age,Run\nSmith,41,20:30\nSmith,20,13:30', true],
  ['Name,Flight,Run\nSmith,B,20:30', true],
  ['Name,Run\nSmith,13:30\nSmith,20:30', false],
])('namesakes are told apart by what %j gives, or are not updated unasked', (text, suggested) => {
  const { added, updates } = plan(
    text,
    store('Rank,Name,Flight,Sex,Age\nA1C,Smith,A,M,20\nMSgt,Smith,B,M,41'),
  );
  expect(added).toEqual([]);
  for (const update of updates) expect(update.suggested).toBe(suggested);
  expect(updates.find(({ key }) => key === 'm1').differences).toMatchObject([{ to: 'Run 20:30' }]);
});

test('a bare DNF is for an event of the file, "no" lifts an exemption, and a dash is a blank', () => {
  const stored = store('Name,Rank,Push-ups,Core exempt\nA,A1C,45,yes');
  const changes = (text) =>
    plan(text, stored).updates.flatMap(({ differences }) =>
      differences.map(({ label, to }) => `${label}: ${to}`),
    );
  expect(changes('Name,Run,DNF\nA,,x')).toEqual(['Cardio: Did not finish']);
  expect(changes('Name,Core exempt,Rank\nA,no,-')).toEqual(['Core: ']);
});

test('a second correction of the sheet is suggested like the first', () => {
  const [{ change }] = plan('Name,Run\nA,15:30', store('A')).updates;
  expect(plan('Name,Run\nA,15:31', [change]).updates).toMatchObject([{ suggested: true }]);
});
