import { RANK, RANK_FIRST } from '../../groups/names';
import { LIMITS } from '../../scoring/limits';
import { COMPONENTS, EVENT_COMPONENTS, type Component } from '../../terms';
import { PERFORMANCE_KEYS } from '../cells/performance';
import { speaksForAll } from '../cells/words';
import { ideasIn, type Idea } from '../columns/ideas';
import { keysAmong, repeats } from '../columns/keys';
import { componentOf, meaningOf, namesOf, type Key } from '../columns/meanings';
import { looksLikeDate } from '../tables/dates';
import type { Layout } from '../tables/header';

export const ROSTER_KEYS: Key[] = [
  'name',
  'firstName',
  'lastName',
  'rank',
  'flight',
  'sex',
  'age',
  'birthDate',
  'date',
  'altitudeGroup',
  'chart',
  'bodyFatPct',
  ...PERFORMANCE_KEYS,
];

type Matter = [what: string, ideas: Idea[], settledBy?: Key[]];

/** What a heading that mentions one of these ideas may be about. Left out, each would pass for "no" or "none". */
const CONDITIONS: Matter[] = [
  ['that a test was not finished', ['dnf', 'finished']],
  ['an exemption', ['exempt', 'profile']],
  ['the altitude', ['altitude']],
  ['body fat', ['bodyFat']],
];

/** The same for what would be missed, with the columns that make it a mere repeat. */
const VALUES: Matter[] = [
  ['the chart', ['chart', 'specwar'], ['chart']],
  ['the sex', ['sex'], ['sex']],
  ['the age', ['age', 'birth'], ['age', 'birthDate']],
  ['the height', ['height'], ['heightIn']],
  ['the waist', ['waist']],
  ['a result', [...EVENT_COMPONENTS.flatMap(namesOf), 'shortRun', 'level']],
];

function doubt(heading: string, sample: string[], keys: ReadonlySet<Key>): string | null {
  const { ideas, rest } = ideasIn(heading);
  const mentions = (about: Idea[]): boolean => about.some((idea) => ideas.has(idea));
  const among = (matters: Matter[]): string | undefined =>
    matters.find(([, about, settledBy]) => mentions(about) && !settledBy?.some((key) => keys.has(key)))?.[0];
  // Targets and earlier results concern another test. Points follow from a result, where there is one.
  const hasResult = (component: Component): boolean =>
    [...keys].some((key) => componentOf(key) === component);
  const derived =
    ideas.has('aside') ||
    (ideas.has('points') &&
      COMPONENTS.every((component) => !mentions(namesOf(component)) || hasResult(component)));
  const what = among(CONDITIONS) ?? (derived ? undefined : among(VALUES));
  if (what) return `it may give ${what}`;
  if (derived) return null;
  const dated = ideas.has('date') || (sample.length > 0 && sample.every(looksLikeDate));
  if (dated && keys.has('birthDate') && !keys.has('date'))
    return 'it may give the test date, which decides each age';
  if (dated && !keys.has('birthDate') && !keys.has('age')) return 'it may give the birth date';
  const saysNothing =
    !/#|number/i.test(heading) &&
    rest.length === 0 &&
    [...ideas].every((idea) => ['noise', 'format', 'value', 'feet', 'metric'].includes(idea));
  return saysNothing && sample.some((cell) => /^[\d:.,]+$/.test(cell))
    ? 'it has figures, and no heading says of what'
    : null;
}

function fromTitle(label: string, keys: ReadonlySet<Key>): Key | null | undefined {
  const { ideas } = ideasIn(label);
  if (ideas.has('altitude') && !keys.has('altitudeGroup')) return meaningOf(label) ?? null;
  // It may be the day that the sheet was printed.
  return ideas.has('date') && keys.has('birthDate') && !keys.has('date') ? null : undefined;
}

const isSex = (cell: string): boolean => /^(m|f|male|female)$/i.test(cell);

/** Rows copied from a spreadsheet often come without their header. Names, and then sex, age and height, are plain enough. */
function headerless(rows: string[][]): (Key | undefined)[] | null {
  const width = Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => rows.flatMap((cells) => cells[index] || []));
  const most = (cells: string[], fits: (cell: string) => boolean): boolean =>
    cells.filter(fits).length * 2 > cells.length;
  const isName = (cell: string): boolean =>
    /^[\p{L}\p{M}][\p{L}\p{M} .,'’()-]*\d{0,4}$/u.test(cell.replace(RANK_FIRST, '')) &&
    !/,\s*(\d|(m|f|male|female)$)/i.test(cell);
  const isAge = (cell: string): boolean => Number(cell) >= LIMITS.age.min && Number(cell) <= LIMITS.age.max;
  const isHeight = (cell: string): boolean =>
    /^[4-7]\s*['’]/.test(cell) || parseFloat(cell) >= LIMITS.height.min;

  const keys: (Key | undefined)[] = [];
  const take = (key: Key, fits: boolean): Key | undefined => (fits && !keys.includes(key) ? key : undefined);
  for (const cells of columns) {
    const born = keys.includes('age') || keys.includes('birthDate');
    const personal = keys.includes('sex');
    keys.push(
      take('sex', most(cells, isSex)) ??
        take(
          'rank',
          most(cells, (cell) => RANK.test(cell)),
        ) ??
        take('name', most(cells, isName)) ??
        take('firstName', keys.at(-1) === 'name' && personal === false && most(cells, isName)) ??
        take('birthDate', !born && most(cells, looksLikeDate)) ??
        take('age', personal && !born && most(cells, isAge)) ??
        take('heightIn', (keys.at(-1) === 'age' || keys.at(-1) === 'birthDate') && most(cells, isHeight)),
    );
  }
  const namesAlone =
    keys.every((key) => key !== undefined) && (columns[keys.indexOf('name')] ?? []).every(isName);
  return keys.includes('name') && (keys.includes('sex') || namesAlone) ? keys : null;
}

const hasNames = (keys: Key[]): boolean => keys.some((key) => /name$/i.test(key));

export const isGroupExport = (headings: string[]): boolean => headings.includes('tier2Flag');

/** What our own exports have beside their inputs. */
const OURS = /^(whtr|\w+Pts|composite|prorated|minimumsMet|category|tier2Flag|remarks|status|error)$/;

export const ROSTER_LAYOUT: Layout<Key> = {
  keysOf: keysAmong(ROSTER_KEYS),
  accepts: (keys, headings) =>
    (new Set(keys).size >= 2 &&
      !(headings.some(isSex) && headings.some((cell) => /^\d\d/.test(cell) && !/\p{L}/u.test(cell)))) ||
    (keys[0] === 'name' && headings.length === 1 && !/\d/.test(headings.join())),
  headerless,
  repeats,
  doubt,
  expected: (heading, headings) => isGroupExport(headings) && OURS.test(heading),
  spreads: speaksForAll,
  fromTitle,
  isList: (keys, best) => hasNames(keys) || !hasNames(best),
};
