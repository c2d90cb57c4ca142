import { EVENT_COMPONENTS, type Component } from '../../terms';
import type { Sample } from '../tables/header';
import { ideasIn, type Idea } from './ideas';
import { componentOf, isEvent, meaningOf, WAIST_READINGS, type Key } from './meanings';

/** Whether a heading says no more than one of these ideas, as "Reps" or "Points" does. */
function isBare(heading: string, ...bare: Idea[]): boolean {
  const { ideas, rest } = ideasIn(heading);
  const said = [...ideas].filter((idea) => idea !== 'noise' && idea !== 'format');
  return rest.length === 0 && said.length > 0 && said.every((idea) => bare.includes(idea));
}

/** What each column of a header holds. Some headings mean something only beside the others. */
export function keysOf(headings: string[], sample: Sample): (Key | undefined)[] {
  const keys = headings.map(meaningOf);
  const where = (test: (heading: string, index: number) => boolean): number[] =>
    headings.flatMap((heading, index) => (test(heading, index) ? index : []));
  const before = (index: number): Component | undefined =>
    componentOf(keys[index - 1]) ??
    (ideasIn(headings[index - 1] ?? '').ideas.has('whtr') ? 'bodyComp' : undefined);

  for (const [index, heading] of headings.entries()) {
    const previous = EVENT_COMPONENTS.find((component) => keys[index - 1] === `${component}Event`);
    if (previous && isBare(heading, 'value', 'result')) keys[index] = `${previous}Value`;
    // "Strength" over Push-ups, HRPU.
    const own = EVENT_COMPONENTS.find((component) => keys[index] === `${component}Value`);
    const cells = own && isBare(heading, own) ? sample(index) : [];
    if (
      own &&
      cells.some((cell) => isEvent(meaningOf(cell))) &&
      !cells.some((cell) => /^[\d:.]+$/.test(cell))
    )
      keys[index] = `${own}Event`;
  }

  // One "Exempt" lists components. Several each speak for the column before them.
  const exemptions = where((heading) => isBare(heading, 'exempt'));
  const scores = where(
    (heading) => isBare(heading, 'points') && !/pfra|pfa|pt\b|test|fitness|assess/i.test(heading),
  );
  const lone = scores.length === 1 && where((_heading, index) => keys[index] === 'composite').length === 1;
  for (const index of headings.keys()) {
    const component = before(index);
    if (component && exemptions.length > 1 && exemptions.includes(index)) keys[index] = `${component}Exempt`;
    if (component && !lone && scores.includes(index) && !keys[index - 1]?.endsWith('Pts'))
      keys[index] = `${component}Pts`;
  }

  const waists = where((heading) => isBare(heading, 'waist'));
  if (waists.length === 3 || waists.length === 4)
    waists.forEach((index, number) => (keys[index] = WAIST_READINGS[number]));

  // Beside a level, "Shuttle" counts within that level. A level with no such column is not read.
  const level = keys.indexOf('hamrLevel');
  const [shuttle] = where(
    (heading, index) =>
      keys[index] === 'hamr' && ideasIn(heading).ideas.has('shuttle') && !ideasIn(heading).ideas.has('total'),
  );
  if (level >= 0 && shuttle !== undefined) keys[shuttle] = 'hamrShuttle';
  else if (level >= 0) keys[level] = undefined;
  return keys;
}

/** For a kind of file that reads only some of the columns. */
export function keysAmong<K extends Key>(
  wanted: readonly K[],
): (headings: string[], sample: Sample) => (K | undefined)[] {
  return (headings, sample) =>
    keysOf(headings, sample).map((key) => wanted.find((candidate) => candidate === key));
}

/** A column of flags or points may stand beside each event of a component, and a file may have notes and comments. */
export const repeats = (key: Key): boolean => key === 'note' || /(Pts|Exempt|Dnf)$/.test(key);
