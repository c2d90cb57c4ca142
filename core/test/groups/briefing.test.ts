import { expect, test } from 'vitest';
import { addDays } from '../../src/dates';
import { briefingOf, formatShare, riskOf } from '../../src/groups/briefing';
import { briefingPage } from '../../src/groups/briefing-page';
import { earlierTests } from '../../src/groups/tally';
import { entryWith, GROUP, LOW, memberWith, MISSED, NEAR, TIER_2, UNFINISHED } from './members';

const MEMBERS = [
  {},
  NEAR,
  { ...TIER_2, bodyFat: '24' },
  UNFINISHED,
  TIER_2,
  { ...TIER_2, ...MISSED },
  { ...MISSED, ...UNFINISHED },
].map((form, index) =>
  memberWith(form, { name: `Member ${index + 1}`, personId: `p${index + 1}`, flight: index < 5 ? 'A' : 'B' }),
);
const lines = ({ bars }) => bars.map(({ label, figure, detail }) => `${label}: ${figure}, ${detail}`);

test('the pass rate says what it counts', () => {
  expect(briefingOf(GROUP, MEMBERS, [], 8)).toMatchObject({
    passRate: '50%',
    passed: '3 of 6 passed',
    counted: [
      'Left out: 1 test with no verdict yet.',
      'Counted as failed: 1 unfinished test with a minimum already missed.',
      'Counted as failed: 1 test that Tier 2 could still pass.',
      'Counted as scored: 1 estimate, after an exemption, the walk or Tier 2.',
    ],
  });
  expect(briefingOf(GROUP, [memberWith(UNFINISHED)], [], 8)).toMatchObject({ passRate: '–', average: '–' });
});

test('one failure in 2,000 is not 100%, nor one pass 0%', () => {
  expect([0, 1 / 2000, 2 / 3, 1999 / 2000, 1].map(formatShare)).toEqual(['0%', '1%', '67%', '99%', '100%']);
});

test('each flight has its rate, and too many flights leave the lowest named', () => {
  expect(lines(briefingOf(GROUP, MEMBERS, [], 8).flights).join('|')).toMatch(
    /^Flight A: 75%, 3 of 4 .*\|Flight B: 0%, 0 of 2 /,
  );
  const apart = [{}, {}, LOW].map((form, index) => memberWith(form, { flight: `F${index}` }));
  expect(lines(briefingOf(GROUP, apart, [], 2).flights).join('|')).toMatch(
    /^Flight F2: 0%.*\|2 other flights: 100%, 2 of 2/,
  );
});

test('"A" and "Flight A" are one flight', () => {
  const members = ['A', 'Flight A', ''].map((flight) => memberWith({}, { flight }));
  expect(lines(briefingOf(GROUP, members, [], 8).flights).join('|')).toMatch(
    /^Flight A: 100%, 2 of 2 [^|]*\|No flight: 100%, 1 of 1 /,
  );
});

test('the weakest component goes by share of its points, and keeps a waist that Tier 2 set aside', () => {
  const weakest = (...forms) =>
    briefingOf(
      GROUP,
      forms.map((form) => memberWith(form)),
      [],
      8,
    ).components.finding;
  expect(weakest(LOW)).toBe('Weakest: Strength');
  expect(weakest({}, { ...TIER_2, bodyFat: '24' })).toBe('Weakest: Body composition');
  expect(weakest({ strengthValue: '70', coreValue: '70', cardioValue: '1200' })).toBeNull();
});

test('those at risk are the failures and then the narrow passes, each with a reason', () => {
  const { finding, members } = briefingOf(GROUP, MEMBERS, [], 8).atRisk;
  expect(finding).toBe('3 failed, 1 within 5 points of failing');
  expect(members.map((member) => `${member.name}: ${riskOf(member)}`)).toEqual([
    'Member 7: Minimum missed: Push-ups',
    'Member 6: Minimum missed: Push-ups. Needs Tier 2',
    'Member 5: Failed by 9.5. Needs Tier 2',
    expect.stringMatching(/^Member 2: Passed by [0-4]\.\d$/),
  ]);
});

test('the trend follows the same people through earlier tests only', () => {
  const past = (date, forms, more = {}) => ({
    ...GROUP,
    date,
    ...more,
    entries: Object.entries(forms).map(([personId, form]) => entryWith(form, { personId })),
  });
  const groups = [
    past('2026-05-01', { p1: TIER_2, stranger: {} }),
    past('2026-04-01', { p1: {}, p5: {} }),
    past('2026-06-01', { stranger: {} }),
    past('2026-06-02', { p1: UNFINISHED }),
    past('2026-06-03', { p1: {} }, { standardsVersion: 'unknown' }),
    past('2026-10-01', { p1: {} }),
  ];
  const { trend } = briefingOf(
    GROUP,
    MEMBERS,
    earlierTests(MEMBERS, groups, ({ entries }) => entries),
    8,
  );
  expect(lines(trend)).toEqual([
    '1 Apr 2026: 100%, 2 of 2 passed · average 85.5',
    '1 May 2026: 0%, 0 of 1 passed · average 65.5',
    expect.stringContaining('This test: 50%'),
  ]);
  expect(trend.finding).toBe('±0.0 points on average since their last test');
  expect(trend.note).toContain('Of 2 with both scores, 1 rose and 1 fell.');
});

/** The trend of one person, who scores 85.5 on the day of `GROUP`, after tests of these dates and forms. */
function trendAfter(...tests) {
  const groups = tests.map(([date, form]) => ({
    ...GROUP,
    date,
    entry: entryWith(form, { personId: 'p1' }),
  }));
  const members = [memberWith({}, { personId: 'p1' })];
  const earlier = earlierTests(members, groups, ({ entry }) => [entry]);
  return briefingOf(GROUP, members, earlier, 8).trend;
}

test('the change in score is never taken between the standard and the AFSPECWAR chart', () => {
  const special = ['2026-06-01', { chart: 'specwar-eod' }];
  expect(trendAfter(special).finding).toBeNull();
  expect(trendAfter(special, ['2026-04-01', TIER_2]).finding).toMatch(/^\+20\.0 points/);
});

test('results that were imported later count on the day they were tested', () => {
  const trend = trendAfter(
    ['2026-07-20', { ...TIER_2, date: '2026-04-01' }],
    [GROUP.date, { date: '2026-03-02' }],
    ['2026-05-01', { date: '2026-08-01' }],
  );
  expect(trend.bars.map(({ label }) => label)).toEqual(['2 Mar 2026', '1 Apr 2026', 'This test']);
  expect(trend.finding).toMatch(/^\+20\.0 points/);
});

test('the trend reads five of 200 past tests, and links nobody without a person', () => {
  const now = (person) => [memberWith({ date: '2027-01-01' }, person)];
  const groups = Array.from({ length: 200 }, (_, day) => ({ ...GROUP, date: addDays('2026-03-01', day) }));
  const dates = (tests) => tests.map(({ date }) => date);
  let read = 0;
  const membersOf = () => {
    read += 1;
    return [entryWith({}, { personId: 'p1' })];
  };
  expect(dates(earlierTests(now({ personId: 'p1' }), groups, membersOf))).toEqual(dates(groups.slice(-5)));
  expect(read).toBe(5);
  expect(earlierTests(now({}), groups, () => [entryWith()])).toEqual([]);
});

test('the page has no body measurement, and keeps names as text', () => {
  const marked = memberWith(LOW, { name: '<u>', rank: '<u>', flight: '<u>' });
  const text = briefingPage({ ...GROUP, name: '<u>' }, [...MEMBERS, marked], []).split('</style>')[1];
  expect(text).toContain('Member 5');
  expect(text).not.toMatch(/<u>|waist|height|body fat|\d in\b/i);
});
