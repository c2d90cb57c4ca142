import { parseArgs } from 'node:util';
import { isCalendarDate, localDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { OUTCOME_COLUMNS, outcomeCells } from '@pfra/core/files/export/outcome-columns';
import { readRoster, type RosterRow } from '@pfra/core/files/roster/read-roster';
import { describeProblem } from '@pfra/core/files/tables/problem';
import type { Limits } from '@pfra/core/files/tables/source';
import { writeCsv } from '@pfra/core/files/tables/write-csv';
import { outcomeOf } from '@pfra/core/scoring/outcome';
import { scoreTest } from '@pfra/core/scoring/score';
import { checkSettled, choicesFrom, notesOn } from './column-options';
import { openSource } from './input';
import { print } from './output';
import { UsageError } from './usage-error';

const LIMITS: Limits = { megabytes: 100, rows: 250_000 };
/** Rows are turned into bytes this many at a time. */
const BATCH = 100;

export const HELP = `Usage: pfra score FILE [options]

Scores each row of a CSV or .xlsx file, and prints CSV. A FILE of - is standard input.

  --json                    Print a JSON array, one object a row
  --date YYYY-MM-DD         The test date of rows that give none, for the charts and for ages
                            (default: today)
  --column HEADING=MEANING  Say what a column holds, such as --column "Taken=date"
  --ignore HEADING          Pass a column over
  --sheet NAME              Read only this sheet of a workbook

The last three may be repeated. A column's letter can stand for its heading.

Columns: name, sex, age, chart, altitudeGroup, heightIn, waistIn, strengthEvent, strengthValue,
coreEvent, coreValue, cardioEvent, cardioValue, exempt, bodyFatPct. Everyday headings work too,
such as Gender, DOB, Push-ups and 2 Mile Run. DNF as a value means did not finish.

Exit status: 0 when every row was read, 1 when a row has an error, 2 when the file cannot be read,
a column that could change a verdict is not understood, or the results cannot be written.`;

const errorOf = ({ problems }: RosterRow): string => problems.map(describeProblem).join('; ');
const NO_CELLS = OUTCOME_COLUMNS.map(() => null);
const NO_OUTCOME = Object.fromEntries(OUTCOME_COLUMNS.map((column) => [column, null]));

interface Format {
  start: string;
  rows(rows: RosterRow[], first: boolean): string;
  end: string;
}

const AS_JSON: Format = {
  start: '[\n',
  rows: (rows, first) =>
    (first ? '' : ',\n') +
    rows
      .map((row) =>
        JSON.stringify({
          name: row.name,
          ...(row.problems.length > 0
            ? { ...NO_OUTCOME, error: errorOf(row) }
            : outcomeOf(scoreTest(row.input))),
        }),
      )
      .join(',\n'),
  end: '\n]\n',
};

const AS_CSV: Format = {
  start: writeCsv([['name', ...OUTCOME_COLUMNS, 'error']]),
  rows: (rows) =>
    writeCsv(
      rows.map((row) => [
        row.name,
        ...(row.problems.length > 0 ? NO_CELLS : outcomeCells(outcomeOf(scoreTest(row.input)))),
        errorOf(row),
      ]),
    ),
  end: '',
};

/** The results wait as bytes, so that nothing is printed of a file that turns out unreadable. */
function scoreAll(rows: Iterable<RosterRow>, format: Format): { chunks: Buffer[]; failure: string | null } {
  const chunks = [Buffer.from(format.start)];
  let batch: RosterRow[] = [];
  const flush = (): void => {
    if (batch.length > 0) chunks.push(Buffer.from(format.rows(batch, chunks.length === 1)));
    batch = [];
  };
  let [count, bad, first] = [0, 0, ''];
  for (const row of rows) {
    count += 1;
    if (row.problems.length > 0) [bad, first] = [bad + 1, first || errorOf(row)];
    if (batch.push(row) === BATCH) flush();
  }
  flush();
  chunks.push(Buffer.from(format.end));
  return {
    chunks,
    failure: bad > 0 ? `${bad} of ${count} rows could not be scored. The first: ${first}` : null,
  };
}

export async function run(args: string[]): Promise<number> {
  const many = { type: 'string', multiple: true } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { json: { type: 'boolean' }, date: { type: 'string' }, column: many, ignore: many, sheet: many },
  });
  const [file, extra] = positionals;
  if (file === undefined || extra !== undefined)
    throw new UsageError('Name one file to score, or - for standard input.');
  const { date = localDate(Date.now()) } = values;
  const dateError = isCalendarDate(date)
    ? values.date && testDateError(date)
    : '--date takes a date such as 2026-07-14.';
  if (dateError) throw new UsageError(dateError);

  const source = await openSource(file, LIMITS);
  const options = { date, altitudeGroup: 0, maxRows: LIMITS.rows } as const;
  let roster = readRoster(source, options);
  if (values.column ?? values.ignore ?? values.sheet)
    roster = readRoster(source, { ...options, choices: choicesFrom(values, roster) });
  checkSettled(roster);

  const { chunks, failure } = scoreAll(roster.rows(), values.json ? AS_JSON : AS_CSV);
  await print(chunks);
  for (const note of [...notesOn(roster, values), failure]) if (note) console.error(`pfra: ${note}`);
  return failure ? 1 : 0;
}
