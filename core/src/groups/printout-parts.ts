// What a group's printouts share.
import { at } from '../at';
import { formatDate } from '../dates';
import { formatHalves, formatTenths } from '../format';
import { escapeHtml } from '../html';
import { altitudeRange } from '../standards/bands';
import { NOT_AFFILIATED, UNOFFICIAL } from '../standards/notices';
import type { Component } from '../terms';
import { editionOfGroup, type Group, type ScoredMember } from './group';

const STYLE = `@page{margin:.5in}body{margin:0;font:10pt/1.3 system-ui,sans-serif;color:#000}
h1{margin:0;font-size:16pt;overflow-wrap:anywhere}p{margin:3pt 0}small{display:block;font-size:8pt;color:#444}
table{width:100%;border-collapse:collapse}tr{break-inside:avoid}
th,td{padding:4pt 9pt 4pt 0;border-bottom:1px solid #999;text-align:left;vertical-align:top}`;

export const SMALL_PRINT = `<p><small>${UNOFFICIAL} This sheet does not replace AF Form 4446. ${NOT_AFFILIATED}</small></p>`;

/** `title` is text, and `body` is HTML. */
export const documentOf = (title: string, style: string, body: string): string =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}${style}</style>${body}</html>`;

export const element = (name: string, text: string): string => `<${name}>${escapeHtml(text)}</${name}>`;

/** A cell is its text, and smaller lines under it. */
export type Cell = [text: string, ...under: (string | null | false)[]];

const cellOf = ([text, ...under]: Cell): string =>
  `<td>${escapeHtml(text)}${under.map((line) => (line ? element('small', line) : '')).join('')}</td>`;

export const tableOf = (headings: string[], rows: Cell[][]): string =>
  `<table><thead><tr>${headings.map((text) => element('th', text)).join('')}</tr></thead>
<tbody>${rows.map((cells) => `<tr>${cells.map(cellOf).join('')}</tr>`).join('\n')}</tbody></table>`;

/** The date and the altitude, each where all the members share it, and a line that is true of them all. */
export function sharedTermsOf(
  group: Group,
  members: ScoredMember[],
): Partial<Pick<Group, 'date' | 'altitudeGroup'>> & { line: string } {
  const all =
    members.length === 0
      ? [group]
      : members.map(({ date, input }) => ({ date, altitudeGroup: input.altitudeGroup }));
  const dates = all.map(({ date }) => date).sort();
  const ends = [...new Set([at(dates, 0), at(dates, -1)])];
  const { altitudeGroup } = at(all, 0);
  const level = all.every((terms) => terms.altitudeGroup === altitudeGroup);
  const altitude = level ? altitudeRange(altitudeGroup, editionOfGroup(group)) : 'Altitude varies by member';
  return {
    ...(ends.length === 1 && { date: ends[0] }),
    ...(level && { altitudeGroup }),
    line: `${ends.map((date) => formatDate(date, 'long')).join(' to ')} · ${altitude}`,
  };
}

const STATUS_WORDS = { blank: '', exempt: 'Exempt', dnf: 'Did not finish', met: 'Pass', missed: 'Fail' };

/** A component's points, or the words that stand in for them. */
export function pointsOf({ score }: ScoredMember, component: Component): string {
  if (component === 'bodyComp' && score.tier2 === 'met') return 'Tier 2 pass';
  const { status, tenths } = score.components[component];
  return tenths === null || status === 'dnf' ? STATUS_WORDS[status] : formatTenths(tenths);
}

/** The body measurements that counted. */
export function measurementsOf({ input, score: { body, tier2 } }: ScoredMember): string[] {
  if (!body) return [];
  return [
    `Waist ${formatHalves(body.waistHalves)}`,
    `Height ${formatHalves(body.heightHalves)}`,
    ...(tier2 === 'met' || tier2 === 'notMet' ? [`Body fat ${input.bodyFatPct}%`] : []),
  ];
}
