import { expect, test } from 'vitest';
import { groupCsv } from '../../src/files/export/group-csv';
import { resultsPage, targetsPage } from '../../src/groups/printout';
import { noExemptions } from '../../src/terms';
import { read } from '../files/read';
import { GROUP, memberWith, TIER_2 } from './members';

test('the blank sheet has a place for height', () => {
  expect(targetsPage(GROUP, [memberWith({ height: '' })])).toMatch(/<th>Height<\/th><th>Waist<\/th>/);
});

test('the blank sheet gives the run that passes the test, once that is known', () => {
  const member = memberWith({ waist: '38', strengthValue: '40', coreValue: '40', cardioValue: '' });
  expect(targetsPage(GROUP, [member])).toContain('Needs 14:51 to pass');
  expect(targetsPage(GROUP, [member])).not.toContain('Slowest pass');
});

test('a Tier 2 pass prints as one, and only an exemption as Exempt', () => {
  const page = (form) => resultsPage(GROUP, [memberWith(form)]);
  expect(page({ ...TIER_2, bodyFat: '24' })).toContain('Tier 2 pass');
  expect(page({ ...TIER_2, bodyFat: '24' })).not.toContain('Exempt');
  expect(page({ ...TIER_2, bodyFat: '30' })).toContain('Tier 2 not met');
  expect(page({ exempt: { ...noExemptions(), bodyComp: true } })).toContain('Exempt');
});

test('the results leave body measurements out unless asked', () => {
  const members = [memberWith({ ...TIER_2, bodyFat: '24' })];
  expect(resultsPage(GROUP, members)).not.toMatch(/42\.0|70\.0|24%/);
  expect(resultsPage(GROUP, members, { measurements: true })).toMatch(/42\.0 in.*70\.0 in.*24%/);
});

test('the CSV keeps an exempt member’s height', () => {
  const csv = groupCsv([memberWith({ height: '70.5', exempt: { ...noExemptions(), bodyComp: true } })]);
  expect(csv).toContain(',70.5,');
  expect(read(csv).rows[0].input).toMatchObject({ heightIn: 70.5, exempt: { bodyComp: true } });
});

test('a remark names the station of each bad or missing value', () => {
  const members = [memberWith({ strengthValue: '500', coreValue: '4x', waist: '' })];
  const remark = 'Strength: Reps must be 0 to 200. Core: Reps must be a whole number. Missing: Waist';
  expect(groupCsv(members)).toContain(remark);
  expect(resultsPage(GROUP, members)).toContain(remark);
});

test.each([resultsPage, targetsPage])('a heading gives no altitude or date that a member lacks', (page) => {
  const high = memberWith({ altitudeGroup: 4, date: '2026-07-20' }, { name: 'Member 2' });
  expect(page(GROUP, [high])).not.toContain('Below 5,250 ft');
  const [head, rows] = page(GROUP, [memberWith(), high]).split('<tbody>');
  expect(head).toContain('14 July 2026 to 20 July 2026 · Altitude varies by member');
  expect(rows).toMatch(
    /Member 1.*14 Jul 2026 · Below 5,250 ft.*\n.*Member 2.*20 Jul 2026 · [^<]*6,[56]\d\d ft/,
  );
  expect(page(GROUP, [memberWith()]).match(/Below 5,250 ft/g)).toHaveLength(1);
});
