import { dotted, formatTenths } from '../format';
import { describeBounds } from '../planning/bounds';
import { factsOf } from '../records/facts';
import { summarize } from '../records/summary';
import { chartName } from '../scoring/explain';
import { CATEGORIES, COMPONENT_NAMES, EVENT_COMPONENTS, EVENT_INFO, type Component } from '../terms';
import { cardioNeed } from './cardio-need';
import type { Group, ScoredMember } from './group';
import {
  documentOf,
  element,
  measurementsOf,
  pointsOf,
  sharedTermsOf,
  SMALL_PRINT,
  tableOf,
  type Cell,
} from './printout-parts';
import { ownTermsOf, remarksOf, summarizeGroup, unitOf } from './summary';

const STYLE = `body{font-size:9pt}table{margin-top:8pt}td:first-child{width:29%;overflow-wrap:anywhere}
th:nth-child(2){width:1%}td+td:nth-child(-n+4) small{white-space:nowrap}`;
/** Ruled boxes, with room to write above the targets. */
const BLANK_STYLE = `td:first-child{width:20%}th+th,td+td{padding-left:4pt;padding-right:4pt}
td+td{min-width:36pt;padding-top:22pt;border-left:1px solid #999}`;

/** A page with a row for each member. The name's column is added to those given. */
interface Sheet {
  title: string;
  line: string;
  headings: string[];
  cellsOf(member: ScoredMember): Cell[];
  style?: string;
}

function page(group: Group, members: ScoredMember[], sheet: Sheet): string {
  const title = `${group.name}: ${sheet.title} (unofficial)`;
  const terms = sharedTermsOf(group, members);
  const rows = members.map((member): Cell[] => [
    [member.name, dotted(unitOf(member), chartName(member.input)), ownTermsOf(terms, member)],
    ...sheet.cellsOf(member),
  ]);
  return documentOf(
    title,
    STYLE + (sheet.style ?? ''),
    `${element('h1', title)}${element('p', terms.line)}${element('p', sheet.line)}${SMALL_PRINT}
${tableOf(['Name', ...sheet.headings], rows)}`,
  );
}

const EVENT_HEADINGS = EVENT_COMPONENTS.map((component) => COMPONENT_NAMES[component]);

/** Everyone may see it, so it has body measurements only when asked. */
export function resultsPage(group: Group, members: ScoredMember[], { measurements = false } = {}): string {
  const { counts, averageTenths } = summarizeGroup(members);
  return page(group, members, {
    title: 'results',
    line: [
      ...CATEGORIES.map((category) => `${category}: ${counts[category]}`),
      ...(averageTenths === null ? [] : [`Average: ${formatTenths(averageTenths)}`]),
    ].join(' · '),
    headings: [COMPONENT_NAMES.bodyComp, ...EVENT_HEADINGS, 'Composite', 'Category'],
    cellsOf(member) {
      const facts = factsOf(member.input, member.date);
      return [
        [pointsOf(member, 'bodyComp'), ...(measurements ? measurementsOf(member) : [])],
        ...EVENT_COMPONENTS.map((component): Cell => {
          const { name, result } = summarize(facts, component);
          return [pointsOf(member, component), result && `${name} ${result}`];
        }),
        [facts.composite?.toFixed(1) ?? '', facts.prorated ? 'Estimate' : null],
        [member.score.category, remarksOf(member)],
      ];
    },
  });
}

export function targetsPage(group: Group, members: ScoredMember[]): string {
  return page(group, members, {
    title: 'targets',
    line: 'Write each result above its targets. "Max" earns full points. Minimums alone may not add up to a pass.',
    headings: ['Height', 'Waist', ...EVENT_HEADINGS],
    style: BLANK_STYLE,
    cellsOf({ input }) {
      const box = (component: Component, ...lines: string[]): Cell =>
        input.exempt[component] ? ['', 'Exempt'] : ['', ...lines];
      // Once the other results are in, the minimum alone would mislead.
      const need = cardioNeed(input);
      const targets = (component: Component): string =>
        component === 'cardio' && need.kind !== 'minimum' && need.kind !== 'unknown'
          ? need.text
          : describeBounds(input, component);
      return [
        box('bodyComp', 'Inches'),
        box('bodyComp', 'Inches', targets('bodyComp')),
        ...EVENT_COMPONENTS.map((component) =>
          box(component, EVENT_INFO[input[`${component}Event`]].shortName, targets(component)),
        ),
      ];
    },
  });
}
