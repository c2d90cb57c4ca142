import { localDate, type CalendarDate } from '../../dates';
import { legacyFacts } from '../../records/facts';
import type { TestFacts, TestRecord } from '../../records/types';
import { SCORE_LIMIT } from '../../scoring/limits';
import { categoryFor } from '../../scoring/score';
import { dateReader, readStamp } from '../tables/dates';
import { numberReader, readCount, readNumber } from '../cells/numbers';
import { quoted, SheetError } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import { readEvent, readPassed, readSex } from '../cells/words';
import type { Layout } from '../tables/header';
import type { Table } from '../tables/table';
import { squash } from '../tables/words';
import { editionOn } from '../../standards/editions';
import type { Standards } from '../../standards/types';
import { EVENT_COMPONENTS, type Category } from '../../terms';
import { legacyRecord, pastDate } from './legacy-record';

/** The fields of the public af-pfra-app. Its CSV has each with an underscore in front, beside columns for people. */
export const EARLIER_FIELDS = [
  'savedAt',
  'gender',
  'ageGroup',
  'compositeScore',
  'passed',
  'whtrValue',
  'whtrScore',
  ...EVENT_COMPONENTS.flatMap(
    (component) => [`${component}Type`, `${component}Value`, `${component}Score`] as const,
  ),
] as const;
type Column = (typeof EARLIER_FIELDS)[number] | 'date';

const COLUMNS = new Map(EARLIER_FIELDS.map((field) => [squash(field), field]));

function keyOf(heading: string): Column | undefined {
  if (heading.startsWith('_')) return COLUMNS.get(squash(heading));
  return squash(heading) === 'date' ? 'date' : undefined;
}

export const EARLIER_LAYOUT: Layout<Column> = {
  keysOf: (headings) => headings.map(keyOf),
  accepts: (keys) => keys.includes('savedAt') && keys.includes('compositeScore'),
};

const readScore = numberReader(SCORE_LIMIT);

function readBand(text: string, { ageBands }: Standards): string {
  const band = ageBands.find(({ id }) => squash(id) === squash(text.replace('<', 'under')));
  if (!band) throw new SheetError(`${quoted(text)} is not an age group`);
  return band.id;
}

/** That app says only pass or fail, and rounds its composite: a 90 may have been 89.5, which its parts show. */
function categoryOf(passed: boolean | null, facts: TestFacts): Category | null {
  if (!passed) return passed === null ? null : 'Unsatisfactory';
  const parts = [facts.bodyCompPts, facts.strengthPts, facts.corePts, facts.cardioPts].reduce<number>(
    (sum, points) => sum + (points ?? 0),
    0,
  );
  const composite = facts.composite ?? 0;
  const exact = Math.round(parts) === composite ? parts : composite;
  return facts.cardioEvent !== 'walk2km' && categoryFor(exact * 10, editionOn(facts.date)) === 'Excellent'
    ? 'Excellent'
    : 'Satisfactory';
}

export function earlierRowReader(
  table: Table<Column>,
  today: CalendarDate,
): (row: RowReader<Column>) => TestRecord | null {
  const readDate = pastDate(dateReader(table, 'date', today), today);
  return (row) => {
    const savedAt = row.has('savedAt')
      ? row.read('savedAt', readStamp)
      : row.report('savedAt', 'it is blank');
    if (savedAt === null) return null;
    // savedAt is UTC, so the day comes from Date. The app's own store has only savedAt, and was written on this device.
    const date = row.read('date', readDate) ?? localDate(Date.parse(savedAt));
    const facts: TestFacts = {
      ...legacyFacts(date),
      sex: row.read('gender', readSex),
      ageBand: row.read('ageGroup', (text) => readBand(text, editionOn(date))),
      whtr: row.read('whtrValue', readNumber) || null,
      bodyCompPts: row.read('whtrScore', readScore),
      composite: row.read('compositeScore', readScore),
    };
    for (const component of EVENT_COMPONENTS) {
      Object.assign(facts, {
        [`${component}Event`]: row.read(`${component}Type`, (text) => readEvent(component, text)),
        [`${component}Value`]: row.read(`${component}Value`, readCount),
        [`${component}Pts`]: row.read(`${component}Score`, readScore),
      });
    }
    return legacyRecord(
      `af-pfra-app ${savedAt}`,
      { ...facts, category: categoryOf(row.read('passed', readPassed), facts), tag: null, note: '' },
      savedAt,
    );
  };
}
