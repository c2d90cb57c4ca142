import { ageOn, type CalendarDate } from '../../dates';
import { testDateError } from '../../entry/test-form';
import { LIMITS } from '../../scoring/limits';
import type { TestInput } from '../../scoring/types';
import { ageBandFor } from '../../standards/bands';
import { editionFor, type Saved } from '../../standards/editions';
import { altitudeGroupAt } from '../../standards/bands';
import type { Standards } from '../../standards/types';
import { ALTITUDE_GROUPS, EVENTS, type AltitudeGroup, type Chart } from '../../terms';
import { numberReader, readAge, readNumber, within } from '../cells/numbers';
import { performanceReader } from '../cells/performance';
import { readSex, readTick } from '../cells/words';
import type { Key } from '../columns/meanings';
import { dateReader, type DateReader } from '../tables/dates';
import { quoted, SheetError } from '../tables/problem';
import { RowReader } from '../tables/row-reader';
import type { Line, Source } from '../tables/source';
import { mapRows, readTables, type Choices, type Reading, type Table } from '../tables/table';
import { wordReader } from '../tables/words';
import { unescapeText } from '../tables/write-csv';
import { ROSTER_LAYOUT } from './layout';
import { unheeded } from './remarks';

export interface RosterRow {
  line: number;
  name: string;
  rank: string;
  flight: string;
  /** A cell with a problem is blank here. */
  input: TestInput;
  date: CalendarDate;
  birthDate: CalendarDate | null;
  /** Whether the row has a value under this column. */
  gives(key: Key): boolean;
  problems: RowReader<Key>['problems'];
}

export interface RosterOptions {
  /** The test's date and altitude, for rows that give none. */
  date: CalendarDate;
  altitudeGroup: AltitudeGroup;
  maxRows: number;
  /** The group that the rows are for. Without it, a row takes the edition in force on its date. */
  saved?: Saved;
  choices?: Choices<Key>;
}

export interface Roster extends Reading<Key> {
  /** It reads as it goes, and throws a SheetError when the rest of the file cannot be read. */
  rows(): Iterable<RosterRow>;
}

export const NO_ROSTER_HEADER =
  'No header row was found. Name the columns in a first row, such as: Name, Sex, Age, Height, Waist, Push-ups, Sit-ups, Run.';

const readChartName = wordReader({
  standard: 'regular',
  'specwar-eod': 'afspecwar afspecwareod specwar eod',
});
const readBodyFat = numberReader(LIMITS.bodyFat);

/** A chart's name, or a tick under a heading that names the special one. */
function readChart(text: string, heading: string): Chart {
  if (!/war|eod/i.test(heading) || /war|eod|standard/i.test(text)) return readChartName(text);
  return readTick(text) ? 'specwar-eod' : 'standard';
}

/** A group from 0 to 4, or feet where the heading, the cell or its size says so. */
function readAltitude(text: string, heading: string, edition: Standards): AltitudeGroup {
  if (text === '0') return 0;
  const value = readNumber(text.replace(/^group\s*|\s*(ft|feet)$|[,\s](?=\d{3})/gi, ''));
  if (/^\d\.\d{3}$/.test(text) && !Number.isInteger(value))
    throw new SheetError(`${quoted(text)} is not clear. Write the feet without a point`);
  const inFeet = value >= 100 || (!/group/i.test(heading + text) && /ft|feet|elev/i.test(heading + text));
  const group = inFeet ? altitudeGroupAt(value, edition) : value;
  const known = ALTITUDE_GROUPS.find((candidate) => candidate === group);
  if (known === undefined)
    throw new SheetError(`${quoted(text)} is not an altitude group from 0 to 4, or feet`);
  return known;
}

/** The birth date gives the age, unless it could mean two charts or the age column disagrees. */
function readAges(
  row: RowReader<Key>,
  births: DateReader,
  date: CalendarDate,
  edition: Standards,
): { age: number | null; birthDate: CalendarDate | null } {
  const stated = row.read('age', readAge);
  if (!row.has('birthDate')) return { age: stated, birthDate: null };
  const birthDate = row.read('birthDate', (text) => {
    const born = births.read(text);
    const years = within(LIMITS.age, ageOn(born, date), text);
    const differs = (age: number): boolean => ageBandFor(age, edition) !== ageBandFor(years, edition);
    if (stated !== null && differs(stated))
      throw new SheetError(`it gives an age of ${years}, but the age column says ${stated}`);
    const other = births.otherReading(text);
    if (stated === null && other !== null && differs(ageOn(other, date)))
      throw new SheetError(
        `${quoted(text)} could be ${born} or ${other}, and that changes the chart. Write the one you mean`,
      );
    return born;
  });
  return { age: birthDate === null ? null : ageOn(birthDate, date), birthDate };
}

/** Beside a first name, "Name" is the last name, and the other way round. */
function readName(row: RowReader<Key>): string {
  const [name, first, last] = [
    row.words('name').trim(),
    row.words('firstName').trim(),
    row.words('lastName').trim(),
  ];
  if (first === '' && last === '') return unescapeText(name);
  const missing = (part: string): string =>
    name
      .toLowerCase()
      .split(/[\s,]+/)
      .includes(part.toLowerCase().split(' ')[0] ?? '')
      ? ''
      : part;
  return unescapeText([missing(first), name, missing(last)].filter(Boolean).join(' '));
}

/** A row of totals, or a remark in a column that is not read. */
function isNobody(row: RowReader<Key>): boolean {
  const name = row.text('name');
  if (name !== '') return /^(totals?|sum|average|avg|mean):?$/i.test(name) && !row.has('sex');
  return (
    row.problems.length === 0 &&
    !row.table.columns.some(({ key, fixed }) => key !== null && !fixed && row.has(key))
  );
}

function memberReader(table: Table<Key>, options: RosterOptions): (line: Line) => RosterRow | null {
  const [dates, births] = [
    dateReader(table, 'date', options.date),
    dateReader(table, 'birthDate', options.date),
  ];
  const readPerformance = performanceReader(table, (event) => LIMITS[event]);
  const unread = table.columns.filter(({ key, quiet }) => key === null && !quiet);
  const usual = editionFor(options.date, options.saved);
  const readDate = (text: string): CalendarDate => {
    const date = dates.read(text);
    const error = testDateError(date);
    if (error) throw new SheetError(error);
    return date;
  };

  /** A column of remarks or statuses is harmless, until one of them says what would change the verdict. */
  function checkUnread(row: RowReader<Key>, input: TestInput): void {
    for (const column of unread) {
      const said = unheeded(row.row.cells[column.index] ?? '', input);
      if (said)
        row.report(
          null,
          `it says ${quoted(said)}, and this column is not read. Say what it holds, or to ignore it`,
          column,
        );
    }
  }

  return (line) => {
    const row = new RowReader(table, line);
    if (isNobody(row)) return null;
    if (table.byKey.has('run2mi') && /^walk(ers)?:?$/i.test(row.text('name')) && !row.has('sex'))
      throw new SheetError(
        `Line ${line.line} heads a list of walkers. Give their times a Walk column, so that none is scored as a run.`,
      );
    const date = row.read('date', readDate) ?? options.date;
    const edition = date === options.date ? usual : editionFor(date, options.saved);
    const { age, birthDate } = readAges(row, births, date, edition);
    const { heightIn, waistIn, strength, core, cardio, exempt } = readPerformance(row, edition);
    const input: TestInput = {
      edition,
      sex: row.read('sex', readSex),
      age,
      chart: row.read('chart', (text) => readChart(text, row.heading('chart'))) ?? 'standard',
      altitudeGroup:
        row.read('altitudeGroup', (text) => readAltitude(text, row.heading('altitudeGroup'), edition)) ??
        options.altitudeGroup,
      heightIn,
      waistIn,
      strengthEvent: strength.event ?? EVENTS.strength[0],
      strengthValue: strength.value,
      coreEvent: core.event ?? EVENTS.core[0],
      coreValue: core.value,
      cardioEvent: cardio.event ?? EVENTS.cardio[0],
      cardioValue: cardio.value,
      exempt,
      bodyFatPct: row.read('bodyFatPct', readBodyFat),
    };
    checkUnread(row, input);
    return {
      line: line.line,
      name: readName(row),
      rank: row.label('rank'),
      flight: row.label('flight'),
      input,
      date,
      birthDate,
      gives: (key) => row.has(key),
      problems: row.problems,
    };
  };
}

/** Nobody may be scored until it is `understood` and no column has a `doubt`. A bad cell is a problem of its row alone. */
export function readRoster(source: Source, options: RosterOptions): Roster {
  const reading = readTables(source, ROSTER_LAYOUT, options.choices);
  const limit = { rows: options.maxRows, of: 'members' };
  return { ...reading, rows: () => mapRows(reading.tables, limit, (table) => memberReader(table, options)) };
}
