import { ageOn, type CalendarDate } from '../../dates';
import { testDateError } from '../../entry/test-form';
import { LIMITS, type Limit } from '../../scoring/limits';
import type { TestInput } from '../../scoring/types';
import { dateReader, type DateReader } from '../tables/dates';
import { heightReader, numberReader, readNumber, within } from '../cells/numbers';
import { quoted, SheetError, type Problem } from '../tables/problem';
import { isExempt, readResult } from '../cells/results';
import { RowReader } from '../tables/row-reader';
import type { Source } from '../tables/source';
import { readComponents, readSex, TEST_COLUMNS } from '../cells/spellings';
import { readTable, type Layout } from '../tables/table';
import { vocabulary, wordReader } from '../tables/words';
import { unescapeText } from '../tables/write-csv';
import { ageBandFor } from '../../standards/bands';
import { editionOn } from '../../standards/editions';
import type { Standards } from '../../standards/types';
import { ALTITUDE_GROUPS, EVENTS, noExemptions, type AltitudeGroup, type EventId } from '../../terms';

const COLUMNS = {
  ...TEST_COLUMNS,
  name: 'member membername fullname airman namelastfirst rankname',
  firstName: 'first givenname',
  lastName: 'last surname',
  birthDate: 'dob dateofbirth birthday born',
  chart: '',
  altitudeGroup: 'altitude altitudeft altitudefeet elevation elevationft',
  exempt: 'exemption exemptions exemptcomponents',
  bodyFatPct: 'bodyfat bodyfatpercent bf',
};
type Column = keyof typeof COLUMNS;

const LAYOUT: Layout<Column> = { keyOf: vocabulary(COLUMNS), accepts: (keys) => new Set(keys).size >= 2 };

export interface RosterRow {
  line: number;
  name: string;
  /** A cell with a problem is blank here. */
  input: TestInput;
  birthDate: CalendarDate | null;
  problems: Problem[];
}

export interface RosterOptions {
  /** The test's date and altitude, for rows that give none. */
  date: CalendarDate;
  altitudeGroup: AltitudeGroup;
  maxRows: number;
  /** For every row. Without it, a row takes the edition in force on its date. */
  edition?: Standards;
}

export interface Roster {
  rows: RosterRow[];
  /** Headings that were not read. */
  ignored: string[];
}

const readChart = wordReader({ standard: 'regular', 'specwar-eod': 'afspecwar afspecwareod specwar eod' });
const readAge = numberReader(LIMITS.age);
const readHeight = heightReader(LIMITS.height);
const readWaist = numberReader(LIMITS.waist);
const readBodyFat = numberReader(LIMITS.bodyFat);
const limitOf = (event: EventId): Limit => LIMITS[event];

/** A group from 0 to 4, or the feet where the heading or the cell says feet. */
function readAltitude(text: string, heading: string, edition: Standards): AltitudeGroup {
  const inFeet = /ft|feet|elevation/i.test(heading + text) || /^\d{1,2},?\d{3}$/.test(text);
  const value = readNumber(text.replace(/^group\s*|\s*(ft|feet)$|,(?=\d{3})/gi, ''));
  const group = inFeet
    ? edition.altitudeGroups.filter(({ fromFeet }) => fromFeet <= value).length - 1
    : value;
  const known = ALTITUDE_GROUPS.find((candidate) => candidate === group);
  if (known === undefined) throw new SheetError(`${quoted(text)} is not an altitude group from 0 to 4`);
  return known;
}

function readMember(
  row: RowReader<Column>,
  options: RosterOptions,
  dates: Record<'date' | 'birthDate', DateReader>,
): Omit<RosterRow, 'line'> {
  const date = row.read('date', dates.date.read) ?? options.date;
  const dateError = row.has('date') ? testDateError(date) : null;
  if (dateError) row.report('date', dateError);
  const edition = options.edition ?? editionOn(date);

  let age = row.read('age', readAge);
  const birthDate = row.read('birthDate', (text) => {
    const born = dates.birthDate.read(text);
    const years = within(LIMITS.age, ageOn(born, date), text);
    const other = dates.birthDate.otherReading(text);
    if (
      age === null &&
      other !== null &&
      ageBandFor(ageOn(other, date), edition) !== ageBandFor(years, edition)
    ) {
      throw new SheetError(
        `${quoted(text)} could be ${born} or ${other}, and that changes the chart. Write the one you mean`,
      );
    }
    const given = age;
    age = null;
    if (given !== null && ageBandFor(given, edition) !== ageBandFor(years, edition))
      throw new SheetError(`it gives an age of ${years}, but the age column says ${given}`);
    age = years;
    return born;
  });

  const strength = readResult(row, 'strength', limitOf);
  const core = readResult(row, 'core', limitOf);
  const cardio = readResult(row, 'cardio', limitOf);
  const exempt = row.read('exempt', readComponents) ?? noExemptions();
  const waistExempt = isExempt(row.raw('waistIn').trim());
  exempt.bodyComp ||= waistExempt;
  exempt.strength ||= strength.value === 'exempt';
  exempt.core ||= core.value === 'exempt';
  exempt.cardio ||= cardio.value === 'exempt';

  const name =
    row.raw('name').trim() ||
    [row.raw('firstName').trim(), row.raw('lastName').trim()].filter(Boolean).join(' ');
  const input: TestInput = {
    edition,
    sex: row.read('sex', readSex),
    age,
    chart: row.read('chart', readChart) ?? 'standard',
    altitudeGroup:
      row.read('altitudeGroup', (text) => readAltitude(text, row.heading('altitudeGroup'), edition)) ??
      options.altitudeGroup,
    heightIn: row.read('heightIn', (text) => (isExempt(text) ? null : readHeight(text))),
    waistIn: waistExempt ? null : row.read('waistIn', readWaist),
    strengthEvent: strength.event ?? EVENTS.strength[0],
    strengthValue: strength.value === 'exempt' ? null : strength.value,
    coreEvent: core.event ?? EVENTS.core[0],
    coreValue: core.value === 'exempt' ? null : core.value,
    cardioEvent: cardio.event ?? EVENTS.cardio[0],
    cardioValue: cardio.value === 'exempt' ? null : cardio.value,
    exempt,
    bodyFatPct: row.read('bodyFatPct', readBodyFat),
  };
  return { name: unescapeText(name), input, birthDate, problems: row.problems };
}

/** Rows copied from a spreadsheet often come without their header. Name, sex, age and height are plain enough. */
const HEADERLESS = /^\s*[^\t,;\n]+([\t,;])\s*(?:m|f|male|female)\s*\1\s*\d\d\s*(?:\1[^\t,;\n]*)?$/im;

/** Throws a SheetError when the file as a whole cannot be read. A bad cell is a problem of its row alone. */
export function readRoster(source: Source, options: RosterOptions): Roster {
  const limit = { rows: options.maxRows, of: 'members' };
  let table = readTable(source, LAYOUT, limit);
  const separator =
    !table &&
    typeof source === 'string' &&
    HEADERLESS.exec(
      source
        .trimStart()
        .split(/[\r\n]/, 1)
        .join(),
    )?.[1];
  if (separator) {
    table = readTable(`${['Name', 'Sex', 'Age', 'Height'].join(separator)}\n${source}`, LAYOUT, limit);
    for (const row of table?.rows ?? []) row.line -= 1;
  }
  if (!table)
    throw new SheetError(
      'No header row was found. Name the columns in a first row, such as: Name, Sex, Age, Height, Waist, Push-ups, Sit-ups, Run.',
    );

  const found = table;
  const dates = {
    date: dateReader(found, 'date', options.date),
    birthDate: dateReader(found, 'birthDate', options.date),
  };
  return {
    ignored: found.ignored,
    rows: found.rows.map((row) => ({
      line: row.line,
      ...readMember(new RowReader(found, row), options, dates),
    })),
  };
}
