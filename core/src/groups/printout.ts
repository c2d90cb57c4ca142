import { formatDate } from '../dates';
import { formatTenths } from '../format';
import { escapeHtml } from '../html';
import { describeBounds } from '../planning/bounds';
import { factsOf } from '../records/facts';
import { summarize } from '../records/summary';
import { chartName } from '../scoring/explain';
import { altitudeRange } from '../standards/bands';
import { NOT_AFFILIATED, UNOFFICIAL } from '../standards/notices';
import { CATEGORIES, COMPONENT_NAMES, COMPONENTS, EVENT_INFO } from '../terms';
import { editionOfGroup, type Group, type ScoredMember } from './group';
import { remarksOf, summarizeGroup } from './summary';

const STYLE = `body{margin:0;font:10pt/1.3 system-ui,sans-serif;color:#000}h1{margin:0;font-size:16pt}p{margin:3pt 0}
table{width:100%;margin-top:8pt;border-collapse:collapse}tr{break-inside:avoid}small{display:block;font-size:8pt;color:#444}
th,td{padding:4pt 6pt;border-bottom:1px solid #999;text-align:left;vertical-align:top}td:first-child{min-width:80pt;overflow-wrap:anywhere}
.blank{margin-top:18pt}`;

/** A cell is its text, and a smaller line under it. */
type Cell = [text: string, under?: string | null];

function page(group: Group, title: string, line: string, headings: string[], rows: Cell[][]): string {
  const cell = ([text, under]: Cell): string =>
    `<td>${escapeHtml(text)}<small${text ? '' : ' class=blank'}>${escapeHtml(under ?? '')}</small></td>`;
  const heading = escapeHtml(`${group.name}: ${title} (unofficial)`);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${heading}</title><style>${STYLE}</style><h1>${heading}</h1>
<p>${formatDate(group.date, 'long')} · ${altitudeRange(group.altitudeGroup, editionOfGroup(group))}</p><p>${line}</p>
<p><small>${UNOFFICIAL} This sheet does not replace AF Form 4446. ${NOT_AFFILIATED}</small></p>
<table><thead><tr>${headings.map((text) => `<th>${text}</th>`).join('')}</tr></thead>
<tbody>${rows.map((cells) => `<tr>${cells.map(cell).join('')}</tr>`).join('\n')}</tbody></table></html>`;
}

const HEADINGS = ['Name', ...COMPONENTS.map((component) => COMPONENT_NAMES[component])];
const nameCell = ({ name, input }: ScoredMember): Cell => [name, chartName(input)];
const STATUS_WORDS: Record<string, string> = {
  exempt: 'Exempt',
  dnf: 'Did not finish',
  met: 'Pass',
  missed: 'Fail',
};

export function resultsPage(group: Group, members: ScoredMember[]): string {
  const { counts, averageTenths } = summarizeGroup(members);
  const line = [
    ...CATEGORIES.map((category) => `${category}: ${counts[category]}`),
    ...(averageTenths === null ? [] : [`Average: ${formatTenths(averageTenths)}`]),
  ];
  const rows = members.map((member): Cell[] => {
    const facts = factsOf(member.input, member.date);
    const parts = COMPONENTS.map((component): Cell => {
      const { status, tenths, name, result } = summarize(facts, component);
      return [
        tenths === null || status === 'dnf' ? (STATUS_WORDS[status] ?? '') : formatTenths(tenths),
        result && (component === 'bodyComp' ? result : `${name} ${result}`),
      ];
    });
    return [
      nameCell(member),
      ...parts,
      [facts.composite?.toFixed(1) ?? '', facts.prorated ? 'Estimate' : null],
      [member.score.category, remarksOf(member)],
    ];
  });
  return page(group, 'results', line.join(' · '), [...HEADINGS, 'Composite', 'Category'], rows);
}

export function targetsPage(group: Group, members: ScoredMember[]): string {
  const rows = members.map((member): Cell[] => [
    nameCell(member),
    ...COMPONENTS.map((component): Cell => {
      const { input } = member;
      const event = component === 'bodyComp' ? 'Waist' : EVENT_INFO[input[`${component}Event`]].shortName;
      return ['', input.exempt[component] ? 'Exempt' : `${event} ${describeBounds(input, component)}`];
    }),
  ]);
  return page(
    group,
    'targets',
    'Write each result above its targets. "Max" earns full points.',
    HEADINGS,
    rows,
  );
}
