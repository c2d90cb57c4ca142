import type { CalendarDate } from '../../dates';
import { legacyFacts, predatesStandards } from '../../records/facts';
import { categoryError } from '../../records/past-category';
import { MAX_NOTE_LENGTH, type TestFacts, type TestRecord } from '../../records/types';
import { SCORE_LIMIT } from '../../scoring/limits';
import { ageBandFor } from '../../standards/bands';
import { editionOn } from '../../standards/editions';
import { COMPONENTS, EVENT_COMPONENTS } from '../../terms';
import { numberReader, readAge, readNumber, within } from '../cells/numbers';
import { PERFORMANCE_KEYS, performanceReader } from '../cells/performance';
import { readTime } from '../cells/times';
import { isExempt, readSex, readTick, speaksForAll } from '../cells/words';
import { keysAmong, repeats } from '../columns/keys';
import { meaningOf, type Key } from '../columns/meanings';
import { dateReader } from '../tables/dates';
import type { Layout } from '../tables/header';
import type { RowReader } from '../tables/row-reader';
import type { Table } from '../tables/table';
import { wordReader } from '../tables/words';
import { legacyLimit, legacyRecord, pastDate } from './legacy-record';

export const LOG_KEYS: Key[] = [
  'date',
  'composite',
  'category',
  'tag',
  'note',
  'sex',
  'age',
  ...PERFORMANCE_KEYS,
  'shortRun',
  ...COMPONENTS.map((component) => `${component}Pts` as const),
];

export const LOG_LAYOUT: Layout<Key> = {
  keysOf: keysAmong(LOG_KEYS),
  accepts: (keys) => keys.includes('date') && keys.includes('composite'),
  repeats,
  doubt: (heading, sample) =>
    /name$/i.test(meaningOf(heading) ?? '') && new Set(sample).size > 1
      ? 'it names several people, and History is for one. A roster goes in a group'
      : null,
  spreads: speaksForAll,
};

const readTag = wordReader(
  { official: 'pfra record', diagnostic: 'diag dpfra', none: 'mock practice unofficial' },
  'official, diagnostic or practice',
);
/** A word, or a tick under a heading such as "Diagnostic?". */
function readTagUnder(heading: string, text: string): ReturnType<typeof readTag> | null {
  const [word, other] = heading.match(/official|diagnostic|mock|practice/gi) ?? [];
  if (word === undefined || other !== undefined || text.length > 'false'.length) return readTag(text);
  return readTick(text) ? readTag(word) : null;
}
// "Pass" does not say which passing category it was.
const readCategory = wordReader(
  { Excellent: '', Satisfactory: 'sat', Unsatisfactory: 'unsat fail failed', Pass: 'passed' },
  'a category',
);
const readScore = numberReader(SCORE_LIMIT);

/** What a row says is not so, where the test itself has only a blank: "Practice" denies a tag, and "Pass" a failure. */
export interface Denial {
  tag: boolean;
  failure: boolean;
}

function readNote(row: RowReader<Key>): string {
  const note = row.label('note');
  if (note.length > MAX_NOTE_LENGTH)
    row.report(
      'note',
      `a note holds ${MAX_NOTE_LENGTH} characters, so the last ${note.length - MAX_NOTE_LENGTH} are left out`,
    );
  return note.slice(0, MAX_NOTE_LENGTH);
}

/** A member's own spreadsheet. Null for a row without a date and a score; any other cell that is odd costs only itself. */
export function logRowReader(
  table: Table<Key>,
  today: CalendarDate,
  denials: Map<string, Denial>,
): (row: RowReader<Key>) => TestRecord | null {
  const readDate = pastDate(dateReader(table, 'date', today), today);
  const readPerformance = performanceReader(table, legacyLimit);
  const labelsSeen = new Map<string, Map<string, number>>();
  return (row) => {
    const date = row.has('date') ? row.read('date', readDate) : row.report('date', 'the date is blank');
    const composite = row.has('composite')
      ? row.read('composite', readScore)
      : row.report('composite', 'the score is blank');
    if (date === null || composite === null) return null;

    const edition = editionOn(date);
    const age = row.read('age', readAge);
    const category = row.read('category', readCategory);
    const { heightIn, waistIn, exempt, ...results } = readPerformance(row, edition);
    const facts: TestFacts = {
      ...legacyFacts(date),
      composite,
      category: category === 'Pass' ? null : category,
      sex: row.read('sex', readSex),
      ageAtTest: age,
      ageBand: age === null ? null : ageBandFor(age, edition).id,
      heightIn,
      waistIn,
      exempt,
    };
    const ruledOut = categoryError(facts);
    if (ruledOut) facts.category = row.report('category', ruledOut.replace(/^A/, 'a'));
    for (const component of EVENT_COMPONENTS) {
      const { event, value } = results[component];
      Object.assign(facts, {
        [`${component}Event`]: event,
        [`${component}Value`]: value === 'DNF' ? null : value,
      });
      facts.didNotFinish[component] = value === 'DNF';
    }
    for (const component of COMPONENTS) {
      // Earlier standards shared the points out in other ways.
      const max = predatesStandards(facts) ? SCORE_LIMIT.max : edition.maxTenths[component] / 10;
      facts[`${component}Pts`] = row.read(`${component}Pts`, (text) =>
        isExempt(text) ? null : within({ ...SCORE_LIMIT, name: 'Points', max }, readNumber(text), text),
      );
    }
    // The run was not two miles then. Its time is kept without an event.
    if (facts.cardioEvent === 'run2mi' && predatesStandards(facts)) facts.cardioEvent = null;
    facts.cardioValue ??= row.read('shortRun', (text) =>
      readTime(legacyLimit('run2mi'), text, row.heading('shortRun')),
    );

    const tag = row.read('tag', (text) => readTagUnder(row.heading('tag'), text));
    const note = readNote(row);
    // Two devices that import the same row give it the same id. Rows that differ only in their labels are numbered.
    const identity = JSON.stringify([
      date,
      composite,
      facts.strengthValue,
      facts.coreValue,
      facts.cardioValue,
    ]);
    const seen = labelsSeen.get(identity) ?? new Map<string, number>();
    const number = seen.get(`${tag} ${note}`) ?? seen.size;
    labelsSeen.set(identity, seen.set(`${tag} ${note}`, number));
    const test = legacyRecord(`log ${identity} ${number}`, {
      ...facts,
      tag: tag === 'none' ? null : tag,
      note,
    });
    if (tag === 'none' || category === 'Pass')
      denials.set(test.id, { tag: tag === 'none', failure: category === 'Pass' });
    return test;
  };
}
