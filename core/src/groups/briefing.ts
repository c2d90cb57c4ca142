// A commander's summary in words, the same on the screen and on paper.
import { formatDate } from '../dates';
import { dotted, formatChange, formatCount, formatTenths, listOf, plural } from '../format';
import { CATEGORIES, COMPONENT_NAMES } from '../terms';
import { flightsOf } from './find-members';
import { editionOfGroup, type Group, type ScoredMember } from './group';
import { sharedTermsOf } from './printout-parts';
import { averageOf, flagsOf, hasFailed, isNearFailing, summarizeGroup } from './summary';
import {
  atRisk,
  changesSince,
  hasPassed,
  mayPassByTier2,
  tallyComponents,
  tallyOf,
  type EarlierTest,
} from './tally';

export interface Bar {
  label: string;
  detail: string;
  figure: string;
  /** From 0 to 1. Null where there is nothing to measure. */
  share: number | null;
  failed?: boolean;
}

export interface Section {
  title: string;
  /** What its bars come to. */
  finding: string | null;
  bars: Bar[];
  /** What they count, or why there are none. */
  note: string | null;
}

export interface Briefing<T> {
  /** When, where and how many. */
  line: string;
  passRate: string;
  /** "41 of 48 passed". */
  passed: string;
  average: string;
  /** What the pass rate counts, as far as that matters to this group. */
  counted: string[];
  categories: Section;
  components: Section;
  flights: Section;
  trend: Section;
  atRisk: { finding: string; members: T[] };
}

/** Only all is 100%, and only none is 0%. */
export function formatShare(share: number | null): string {
  if (share === null) return '–';
  return `${Math.min(Math.max(Math.round(share * 100), share > 0 ? 1 : 0), share < 1 ? 99 : 100)}%`;
}

const shareOf = (part: number | null, whole: number): number | null =>
  part === null || whole === 0 ? null : part / whole;

function rateOf(members: ScoredMember[]): { share: number | null; passed: string; average: string | null } {
  const { passed, decided, averageTenths } = tallyOf(members);
  return {
    share: shareOf(passed, decided),
    passed:
      decided === 0 ? 'No finished test yet' : `${formatCount(passed)} of ${formatCount(decided)} passed`,
    average: averageTenths === null ? null : formatTenths(averageTenths),
  };
}

function rateBar(label: string, members: ScoredMember[]): Bar {
  const { share, passed, average } = rateOf(members);
  return {
    label,
    share,
    figure: formatShare(share),
    detail: dotted(passed, average && `average ${average}`),
  };
}

function countedIn(members: ScoredMember[]): string[] {
  const line = (is: (member: ScoredMember) => boolean, say: (count: number) => string): string[] => {
    const count = members.filter(is).length;
    return count === 0 ? [] : [say(count)];
  };
  return [
    ...line(
      (member) => !hasPassed(member) && !hasFailed(member),
      (count) => `Left out: ${plural(count, 'test')} with no verdict yet.`,
    ),
    ...line(
      (member) => hasFailed(member) && member.score.category === 'Pending',
      (count) => `Counted as failed: ${plural(count, 'unfinished test')} with a minimum already missed.`,
    ),
    ...line(
      mayPassByTier2,
      (count) => `Counted as failed: ${plural(count, 'test')} that Tier 2 could still pass.`,
    ),
    ...line(
      ({ score }) => score.prorated,
      (count) => `Counted as scored: ${plural(count, 'estimate')}, after an exemption, the walk or Tier 2.`,
    ),
  ];
}

function categoriesOf(members: ScoredMember[]): Section {
  const { counts } = summarizeGroup(members);
  const bars = CATEGORIES.map((category) => ({
    label: category,
    detail: '',
    figure: formatCount(counts[category]),
    share: shareOf(counts[category], members.length),
    failed: category === 'Unsatisfactory',
  }));
  return { title: 'Categories', finding: null, bars, note: null };
}

function componentsOf(group: Group, members: ScoredMember[]): Section {
  const bars = tallyComponents(members, editionOfGroup(group)).map(
    ({ component, averageTenths, maxTenths, failed }): Bar => {
      const share = shareOf(averageTenths, maxTenths);
      const points =
        averageTenths === null ? 'No points' : `${formatTenths(averageTenths)} of ${maxTenths / 10}`;
      const detail = dotted(points, failed > 0 && `${formatCount(failed)} failed it`);
      return { label: COMPONENT_NAMES[component], detail, share, figure: formatShare(share) };
    },
  );
  const least = Math.min(...bars.map(({ share }) => share ?? 1));
  const weakest = listOf(bars.map(({ label, share }) => share === least && least < 1 && label));
  return {
    title: 'Components',
    finding: weakest ? `Weakest: ${weakest}` : null,
    bars,
    note: 'Average points, as a share of the most that each gives.',
  };
}

/** Beyond `most` bars, the flights with the highest rates share the last. */
function flightsIn(members: ScoredMember[], most: number): Section {
  const section = { title: 'Pass rate by flight', finding: null, note: null };
  const flights = flightsOf(members).map((flight) => ({
    ...flight,
    bar: rateBar(flight.name, flight.members),
  }));
  if (flights.every(({ key }) => key === ''))
    return { ...section, bars: [], note: 'No member has been given a flight.' };
  if (flights.length <= most) return { ...section, bars: flights.map(({ bar }) => bar) };
  const others = flights.sort((a, b) => (a.bar.share ?? 2) - (b.bar.share ?? 2)).splice(most - 1);
  const pooled = rateBar(
    plural(others.length, 'other flight'),
    others.flatMap((flight) => flight.members),
  );
  return {
    ...section,
    bars: [...flights.map(({ bar }) => bar), pooled],
    note: 'The lowest rates are named.',
  };
}

function trendOf(members: ScoredMember[], earlier: EarlierTest[]): Section {
  const title = 'Pass rate over tests';
  if (earlier.length === 0)
    return { title, finding: null, bars: [], note: 'None of these people has an earlier group test.' };
  const changes = changesSince(earlier, members);
  const change = averageOf(changes);
  const moved = (sign: number): string =>
    formatCount(changes.filter((one) => Math.sign(one) === sign).length);
  return {
    title,
    finding: change === null ? null : `${formatChange(change)} points on average since their last test`,
    bars: [
      ...earlier.map((test) => rateBar(formatDate(test.date), test.members)),
      rateBar('This test', members),
    ],
    note: `${change === null ? '' : `Of ${formatCount(changes.length)} with both scores, ${moved(1)} rose and ${moved(-1)} fell. `}An earlier test counts only the people who are in this one.`,
  };
}

/** Why a member is at risk. */
export function riskOf(member: ScoredMember): string {
  const { failure, tier2 } = flagsOf(member);
  const margin = (member.score.compositeTenths ?? 0) - member.input.edition.passTenths;
  const standing =
    margin === 0
      ? 'Passed with nothing to spare'
      : `${margin < 0 ? 'Failed' : 'Passed'} by ${formatTenths(Math.abs(margin))}`;
  return [failure ?? standing, tier2].filter(Boolean).join('. ');
}

export function briefingOf<T extends ScoredMember>(
  group: Group,
  members: T[],
  earlier: EarlierTest[],
  mostFlights: number,
): Briefing<T> {
  const { share, passed, average } = rateOf(members);
  const [failed, near] = [hasFailed, isNearFailing].map((is) => formatCount(members.filter(is).length));
  return {
    line: dotted(sharedTermsOf(group, members).line, plural(members.length, 'member')),
    passRate: formatShare(share),
    passed,
    average: average ?? '–',
    counted: countedIn(members),
    categories: categoriesOf(members),
    components: componentsOf(group, members),
    flights: flightsIn(members, mostFlights),
    trend: trendOf(members, earlier),
    atRisk: { finding: `${failed} failed, ${near} within 5 points of failing`, members: atRisk(members) },
  };
}
