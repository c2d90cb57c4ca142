import { formatCount, formatTenths } from '../format';
import { briefingOf, riskOf, type Bar, type Section } from './briefing';
import type { Group, ScoredMember } from './group';
import { documentOf, element, SMALL_PRINT } from './printout-parts';
import { hasFailed, unitOf } from './summary';
import type { EarlierTest } from './tally';

// It stays one page because its lists end here, and no text of a user's takes a second line.
const MOST_FLIGHTS = 8;
const MOST_AT_RISK = 21;

// Bars are borders, which print where backgrounds do not.
const STYLE = `body{font-size:9pt}h1,.line>span,.line>small,li>small{overflow:hidden;white-space:nowrap;text-overflow:ellipsis}
h2{margin:9pt 0 3pt;padding-bottom:2pt;border-bottom:1.5pt solid;font-size:9pt;letter-spacing:.6pt;text-transform:uppercase}
h3{margin:3pt 0;font-size:10pt}header{display:flex;align-items:center;gap:22pt;margin-top:4pt}
header>div{flex:none}header>div:last-child{flex:1}strong{display:block;font-size:30pt;line-height:1.1}
main,ul{display:grid;grid-template-columns:repeat(2,minmax(0,1fr));column-gap:20pt}
.line{display:flex;align-items:baseline;gap:5pt;margin-top:3pt}.line>small{flex:none}.line>b{margin-left:auto}
.track{height:0;margin-top:1pt;border-bottom:4pt solid #ddd}.track>div{border-bottom:4pt solid}.failed{color:#b3231a}
ul{grid-template-columns:repeat(3,minmax(0,1fr));column-gap:12pt;margin:0;padding:0;list-style:none}
li{padding-bottom:2pt;border-bottom:1px solid #ccc}li>.line{margin-top:2pt}li>.line>small{flex:1 1 0}`;

const barOf = ({ label, detail, figure, share, failed }: Bar): string =>
  `<div class=line>${element('span', label)}${element('small', detail)}${element('b', figure)}</div>
<div class=track><div${failed ? ' class=failed' : ''} style="width:${(share ?? 0) * 100}%"></div></div>`;

const sectionOf = ({ title, finding, bars, note }: Section): string =>
  `<section>${element('h2', title)}${finding ? element('h3', finding) : ''}${bars.map(barOf).join('')}${note ? `<p>${element('small', note)}</p>` : ''}</section>`;

function memberOf(member: ScoredMember): string {
  const tenths = member.score.compositeTenths;
  return `<li><div class=line>${element('span', [member.rank, member.name].join(' ').trim())}${element('small', unitOf({ flight: member.flight }))}<b${hasFailed(member) ? ' class=failed' : ''}>${tenths === null ? '–' : formatTenths(tenths)}</b></div>${element('small', `${member.score.prorated ? 'Estimate. ' : ''}${riskOf(member)}`)}</li>`;
}

/** One page for a commander, whatever the size of the group. It has no body measurement. */
export function briefingPage(group: Group, members: ScoredMember[], earlier: EarlierTest[]): string {
  const briefing = briefingOf(group, members, earlier, MOST_FLIGHTS);
  const { categories, components, flights, trend, atRisk } = briefing;
  const unnamed = atRisk.members.length - MOST_AT_RISK;
  return documentOf(
    `${group.name}: summary (unofficial)`,
    STYLE,
    `${element('h1', group.name)}${element('p', `Fitness test summary (unofficial) · ${briefing.line}`)}
<header><div>${element('strong', briefing.passRate)}${briefing.passed}</div><div>${element('strong', briefing.average)}Average score</div>
<div>${briefing.counted.map((line) => element('small', line)).join('')}</div></header>
<main>${[categories, components, flights, trend].map(sectionOf).join('\n')}</main>
<h2>At risk</h2>${element('h3', atRisk.finding)}<ul>${atRisk.members.slice(0, MOST_AT_RISK).map(memberOf).join('\n')}</ul>
${unnamed > 0 ? element('p', `And ${formatCount(unnamed)} more. The results printout lists everyone.`) : ''}${SMALL_PRINT}`,
  );
}
