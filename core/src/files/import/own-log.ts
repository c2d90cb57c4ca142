import type { CalendarDate } from '../../dates';
import { legacyFacts, predatesStandards } from '../../records/facts';
import { MAX_NOTE_LENGTH, type TestFacts, type TestRecord } from '../../records/types';
import { LIMITS, SCORE_LIMIT } from '../../scoring/limits';
import { dateReader } from '../tables/dates';
import { heightReader, numberReader } from '../cells/numbers';
import { readResult } from '../cells/results';
import type { RowReader } from '../tables/row-reader';
import { readSex, TEST_COLUMNS } from '../cells/spellings';
import type { Layout, Table } from '../tables/table';
import { readTime } from '../cells/times';
import { vocabulary, wordReader } from '../tables/words';
import { unescapeText } from '../tables/write-csv';
import { ageBandFor } from '../../standards/bands';
import { editionOn } from '../../standards/editions';
import { EVENT_COMPONENTS } from '../../terms';
import { legacyLimit, legacyRecord } from './legacy-record';

const COLUMNS = {
  ...TEST_COLUMNS,
  composite:
    'score total totalscore compositescore overall overallscore points totalpoints ptscore finalscore',
  category: 'rating result',
  tag: 'type testtype kind',
  note: 'notes',
  remarks: 'comment comments',
  shortRun: '15mile 15milerun 15mirun 15mileruntime run15mile run15mi',
};
type Column = keyof typeof COLUMNS;

export const LOG_LAYOUT: Layout<Column> = {
  keyOf: vocabulary(COLUMNS),
  accepts: (keys) => keys.includes('date') && keys.includes('composite'),
};

const readTag = wordReader(
  { official: 'pfra record', diagnostic: 'diag dpfra', none: 'mock practice unofficial' },
  'official, diagnostic or practice',
);
// "Pass" does not say which passing category it was.
const readCategory = wordReader(
  { Excellent: '', Satisfactory: 'sat', Unsatisfactory: 'unsat fail failed', Pass: 'passed' },
  'a category',
);

/** A member's own spreadsheet: a date and a score, and whatever else they kept. */
export function logRowReader(
  table: Table<Column>,
  today: CalendarDate,
): (row: RowReader<Column>) => TestRecord | null {
  const dates = dateReader(table, 'date', today);
  const labelsSeen = new Map<string, Map<string, number>>();
  return (row) => {
    const date = row.has('date') ? row.read('date', dates.read) : row.report('date', 'the date is blank');
    if (!row.has('composite')) row.report('composite', 'the score is blank');
    if (date === null) return null;

    const age = row.read('age', numberReader(LIMITS.age));
    const category = row.read('category', readCategory);
    const facts: TestFacts = {
      ...legacyFacts(date),
      composite: row.read('composite', numberReader(SCORE_LIMIT)),
      category: category === 'Pass' ? null : category,
      sex: row.read('sex', readSex),
      ageAtTest: age,
      ageBand: age === null ? null : ageBandFor(age, editionOn(date)).id,
      heightIn: row.read('heightIn', heightReader(LIMITS.height)),
      waistIn: row.read('waistIn', numberReader(LIMITS.waist)),
    };
    for (const component of EVENT_COMPONENTS) {
      const { event, value } = readResult(row, component, legacyLimit);
      Object.assign(facts, {
        [`${component}Event`]: event,
        [`${component}Value`]: typeof value === 'number' ? value : null,
      });
      facts.exempt[component] = value === 'exempt';
      facts.didNotFinish[component] = value === 'DNF';
    }
    // The run was not two miles then. Its time is kept without an event.
    if (facts.cardioEvent === 'run2mi' && predatesStandards(facts)) facts.cardioEvent = null;
    facts.cardioValue ??= row.read('shortRun', (text) =>
      readTime(legacyLimit('run2mi'), text, row.heading('shortRun')),
    );

    const tag = row.read('tag', readTag);
    const note = unescapeText(row.raw(table.columns.note ? 'note' : 'remarks').trim());
    if (note.length > MAX_NOTE_LENGTH)
      row.report('note', `a note holds ${MAX_NOTE_LENGTH} characters; this one has ${note.length}`);

    // A test is known by its results, so that editing its note does not import it twice. Rows that differ only there are numbered.
    const results = JSON.stringify([
      date,
      facts.composite,
      facts.strengthValue,
      facts.coreValue,
      facts.cardioValue,
    ]);
    const seen = labelsSeen.get(results) ?? new Map<string, number>();
    const number = seen.get(`${tag} ${note}`) ?? seen.size;
    labelsSeen.set(results, seen.set(`${tag} ${note}`, number));
    return legacyRecord(`log ${results} ${number}`, { ...facts, tag: tag === 'none' ? null : tag, note });
  };
}
