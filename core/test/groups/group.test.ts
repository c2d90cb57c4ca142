import { expect, test } from 'vitest';
import { groupCsv } from '../../src/files/export/group-csv';
import { memberFromRoster } from '../../src/groups/from-roster';
import { scoreMember } from '../../src/groups/group';
import { resultsPage, targetsPage } from '../../src/groups/printout';
import { remarksOf, summarizeGroup } from '../../src/groups/summary';
import { read } from '../files/read';
import { readFixture } from '../support';

const group = { name: '<i>Flight', date: '2026-07-14', altitudeGroup: 0, standardsVersion: '2026-03' };
const rowsOf = (text) => read(text).rows;
const roster = rowsOf(`${readFixture('roster-from-excel.csv')}<b>E;M;22;70;42;55;;50;;15:38;\r\n`).map(
  (row) => memberFromRoster(group, row),
);
const members = roster.map((member) => scoreMember(group, member));

test('the summary counts categories and says who needs what', () => {
  expect(summarizeGroup(members)).toEqual({
    counts: { Excellent: 0, Satisfactory: 2, Unsatisfactory: 2, Pending: 1 },
    averageTenths: 795,
  });
  expect(members.map(remarksOf)).toEqual([
    '',
    '',
    'Minimum missed: Push-ups',
    'Missing: Strength',
    'Needs Tier 2',
  ]);
});

test('members follow a change of the group’s altitude', () => {
  expect(scoreMember({ ...group, altitudeGroup: 4 }, roster[0]).score.compositeTenths).toBe(875);
});

test('the CSV keeps names as text, and reads back as the same roster', () => {
  const csv = groupCsv(members);
  expect(csv).toContain(`"'=1+1"`);
  expect(read(csv)).toMatchObject({ doubts: [], ignored: [] });
  expect(rowsOf(csv).map(({ name, input }) => ({ name, input }))).toEqual(
    members.map(({ name, input }) => ({ name, input })),
  );
});

test.each([resultsPage, targetsPage])('a printout is unofficial and keeps names as text', (page) => {
  expect(page(group, members)).toMatch(/\(unofficial\).*&#60;b&#62;E/s);
  expect(page(group, members)).not.toMatch(/<b>|<i>/);
});

test('the blank sheet has each member’s targets', () => {
  expect(targetsPage(group, members)).toContain('<small>Push-ups</small><small>Min 28 · Max 63</small>');
});
