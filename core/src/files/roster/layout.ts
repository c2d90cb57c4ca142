import { LIMITS } from '../../scoring/limits';
import { COMPONENTS } from '../../terms';
import { PERFORMANCE_KEYS } from '../cells/performance';
import { isDnf, isExempt } from '../cells/words';
import { ideasIn, type Idea } from '../columns/ideas';
import { keysAmong, repeats } from '../columns/keys';
import { namesOf, type Key } from '../columns/meanings';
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

/** What a heading that mentions one of these ideas may be about, and the columns that make it a mere repeat. */
const MATTERS: [what: string, ideas: Idea[], settledBy: Key[]][] = [
  ['that a test was not finished', ['dnf', 'finished'], []],
  ['an exemption', ['exempt', 'profile'], []],
  ['the altitude', ['altitude', 'feet'], []],
  ['body fat', ['bodyFat'], []],
  ['the chart', ['chart', 'specwar'], ['chart']],
  ['the sex', ['sex'], ['sex']],
  ['the age', ['age', 'birth'], ['age', 'birthDate']],
  ['the height', ['height'], ['heightIn']],
  ['the waist', ['waist'], []],
  ['a result', [...COMPONENTS.slice(1).flatMap(namesOf), 'shortRun', 'level'], []],
];

function doubt(heading: string, sample: string[], keys: ReadonlySet<Key>): string | null {
  const { ideas } = ideasIn(heading);
  // Targets, earlier results and points follow from results, or concern another test.
  if (ideas.has('aside') || ideas.has('points')) return null;
  const [what] =
    MATTERS.find(
      ([, about, settledBy]) =>
        about.some((idea) => ideas.has(idea)) && !settledBy.some((key) => keys.has(key)),
    ) ?? [];
  if (what) return `it may give ${what}`;
  const dated = ideas.has('date') || (sample.length > 0 && sample.every(looksLikeDate));
  if (dated && keys.has('birthDate') && !keys.has('date'))
    return 'it may give the test date, which decides each age';
  if (dated && !keys.has('birthDate') && !keys.has('age')) return 'it may give the birth date';
  return heading === '' && sample.some((cell) => /^[\d:.,]+$/.test(cell))
    ? 'it has figures and no heading'
    : null;
}

const RANK = /^(ab|amn|a1c|sra|[stm]sgt|[sc]msgt|(2d|1st|2nd) lt|[12]lt|capt|maj|(lt )?col|[eo]-?\d)\.?$/i;

/** Rows copied from a spreadsheet often come without their header. Names, and then sex, age and height, are plain enough. */
function headerless(rows: string[][]): (Key | undefined)[] | null {
  const width = Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => rows.flatMap((cells) => cells[index] || []));
  const most = (cells: string[], fits: (cell: string) => boolean): boolean =>
    cells.filter(fits).length * 2 > cells.length;
  const isName = (cell: string): boolean =>
    /^[\p{L}\p{M}][\p{L}\p{M} .,'’()-]*\d{0,4}$/u.test(cell) && !/,\s*(\d|(m|f|male|female)$)/i.test(cell);
  const isAge = (cell: string): boolean => Number(cell) >= LIMITS.age.min && Number(cell) <= LIMITS.age.max;
  const isHeight = (cell: string): boolean =>
    /^[4-7]\s*['’]/.test(cell) || parseFloat(cell) >= LIMITS.height.min;

  const keys: (Key | undefined)[] = [];
  const take = (key: Key, fits: boolean): Key | undefined => (fits && !keys.includes(key) ? key : undefined);
  for (const cells of columns) {
    const born = keys.includes('age') || keys.includes('birthDate');
    const personal = keys.includes('sex');
    keys.push(
      take(
        'sex',
        most(cells, (cell) => /^(m|f|male|female)$/i.test(cell)),
      ) ??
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

/** What our own exports have beside their inputs. */
const OURS = /^(whtr|\w+Pts|composite|prorated|minimumsMet|category|tier2Flag|remarks|status|error)$/;

export const ROSTER_LAYOUT: Layout<Key> = {
  keysOf: keysAmong(ROSTER_KEYS),
  accepts: (keys, headings) =>
    new Set(keys).size >= 2 || (keys[0] === 'name' && headings.length === 1 && !/\d/.test(headings.join())),
  headerless,
  repeats,
  doubt,
  expected: (heading, headings) => headings.includes('tier2Flag') && OURS.test(heading),
  spreads: (text) => isExempt(text) || isDnf(text),
};
