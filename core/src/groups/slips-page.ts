import { formatDate } from '../dates';
import { dotted, formatTenths } from '../format';
import { adviceFor, type Advice } from '../planning/advice';
import { boundsOf } from '../planning/bounds';
import { describeTarget } from '../planning/needed';
import { factsOf } from '../records/facts';
import { summarize } from '../records/summary';
import { chartName } from '../scoring/explain';
import { altitudeRange } from '../standards/bands';
import { COMPONENTS } from '../terms';
import type { Group, ScoredMember } from './group';
import {
  documentOf,
  element,
  measurementsOf,
  pointsOf,
  SMALL_PRINT,
  tableOf,
  type Cell,
} from './printout-parts';
import { remarksOf, unitOf } from './summary';

const STYLE = `body{font-size:9pt}section{padding:12pt 0 9pt;border-bottom:1px dashed;break-inside:avoid}
header{display:flex;justify-content:space-between;gap:12pt;overflow-wrap:anywhere}header>div+div{flex:none;text-align:right}
h1{font-size:14pt}h2{margin:3pt 0;font-size:10pt}strong{display:block;font-size:24pt;line-height:1.1}
table{margin:4pt 0;table-layout:fixed}th,td{padding:2pt 6pt 2pt 0;border-color:#ccc}
th:nth-child(-n+2),th:nth-child(6){width:19%}td:nth-child(6){font-weight:700}`;

/** What the targets come to, and what Tier 2 has to do with them. */
function adviceLine({ easiest, tier2, leavesTier2 }: Advice): string {
  return [
    easiest &&
      `Reach every figure in bold, keep the rest, and you score ${formatTenths(easiest.score.compositeTenths ?? 0)}.`,
    leavesTier2 && 'That does not count on Tier 2.',
    tier2 &&
      `Tier 2: with every minimum met and body fat at or under ${tier2.maxBodyFatPct}%, this test passes at ${formatTenths(tier2.compositeTenths)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function slipOf(group: Group, member: ScoredMember): string {
  const { name, input, date, score } = member;
  const facts = factsOf(input, date);
  const advice = adviceFor(input);
  // The easiest way starts from the mends, so its figure comes first.
  const aims = advice?.easiest ? [...advice.easiest.changes, ...advice.mends] : [];
  const rows = COMPONENTS.map((component): Cell[] => {
    const part = summarize(facts, component);
    const [result, ...under] = component === 'bodyComp' ? measurementsOf(member) : [part.result];
    const bounds = input.exempt[component] ? null : boundsOf(input, component);
    const aim = aims.find((change) => change.component === component);
    const cells: Cell[] = [
      [part.name],
      [result ?? '–', ...under],
      [pointsOf(member, component) || '–'],
      [bounds?.min ?? '–'],
      [bounds?.max ?? '–'],
    ];
    return aims.length === 0 ? cells : [...cells, [aim ? describeTarget(input, component, aim.to) : '']];
  });
  const goal = aims.length === 0 ? [] : [advice?.goal === 'pass' ? 'To pass' : 'For Excellent'];
  const line = (...parts: (string | null)[]): string => element('small', dotted(...parts));
  const remarks = remarksOf(member);
  return `<section><header><div>${element('h1', name)}${line(unitOf(member), chartName(input))}
${line(group.name, formatDate(date, 'long'), altitudeRange(input.altitudeGroup, input.edition))}</div>
<div>${element('strong', facts.composite?.toFixed(1) ?? '–')}${score.category}${score.prorated ? ' (estimate)' : ''}</div></header>
${remarks && element('h2', remarks)}${tableOf(['Event', 'Your result', 'Points', 'Minimum', 'Full points', ...goal], rows)}
${advice ? element('p', adviceLine(advice)) : ''}${SMALL_PRINT}</section>`;
}

/** A private slip for each member, with their result and targets. No slip is split between pages. */
export const slipsPage = (group: Group, members: ScoredMember[]): string =>
  documentOf(
    `${group.name}: ${members.length === 1 ? 'slip' : 'slips'} (unofficial)`,
    STYLE,
    members.map((member) => slipOf(group, member)).join('\n'),
  );
