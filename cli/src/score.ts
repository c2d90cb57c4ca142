import { createReadStream } from 'node:fs';
import { parseArgs } from 'node:util';
import { isCalendarDate, localDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { readRoster, type RosterRow } from '@pfra/core/files/roster/read-roster';
import { OUTCOME_COLUMNS, outcomeCells } from '@pfra/core/files/export/outcome-columns';
import { outcomeOf } from '@pfra/core/scoring/outcome';
import { scoreTest } from '@pfra/core/scoring/score';
import { describeProblem } from '@pfra/core/files/tables/problem';
import { checkSize, sourceOf } from '@pfra/core/files/tables/source';
import { writeCsv } from '@pfra/core/files/tables/write-csv';
import { UsageError } from './usage-error';

const MAX_ROWS = 250_000;
const MAX_MEGABYTES = 100;

export const HELP = `Usage: pfra score FILE [--json] [--date YYYY-MM-DD]

Scores each row of a CSV or .xlsx file, and prints CSV. A FILE of - is standard input.

  --json   Print a JSON array, one object a row
  --date   The test date of rows that give none, for the charts and for ages (default: today)

Columns: name, sex, age, chart, altitudeGroup, heightIn, waistIn, strengthEvent, strengthValue,
coreEvent, coreValue, cardioEvent, cardioValue, exempt, bodyFatPct. Everyday headings work too,
such as Gender, DOB, Push-ups and 2 Mile Run. DNF as a value means did not finish.

Exit status: 0 when every row was read, 1 when a row has an error, 2 when the file cannot be read.`;

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
};

async function readBytes(file: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of file === '-'
      ? process.stdin
      : createReadStream(file, { highWaterMark: 1 << 20 })) {
      checkSize((size += chunk.length), MAX_MEGABYTES);
      chunks.push(chunk);
    }
  } catch (error) {
    const cause = FILE_ERRORS[(error as NodeJS.ErrnoException).code ?? ''];
    throw cause ? new Error(`Cannot read ${file}: ${cause}.`) : error;
  }
  return Buffer.concat(chunks);
}

const errorOf = ({ problems }: RosterRow): string => problems.map(describeProblem).join('; ');
const NO_CELLS = OUTCOME_COLUMNS.map(() => null);
const NO_OUTCOME = Object.fromEntries(OUTCOME_COLUMNS.map((column) => [column, null]));

function asJson(rows: RosterRow[]): string {
  const lines = rows.map((row) =>
    JSON.stringify({
      name: row.name,
      ...(row.problems.length > 0 ? { ...NO_OUTCOME, error: errorOf(row) } : outcomeOf(scoreTest(row.input))),
    }),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

function asCsv(rows: RosterRow[]): string {
  const lines = rows.map((row) => [
    row.name,
    ...(row.problems.length > 0 ? NO_CELLS : outcomeCells(outcomeOf(scoreTest(row.input)))),
    errorOf(row),
  ]);
  return writeCsv([['name', ...OUTCOME_COLUMNS, 'error'], ...lines]);
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { json: { type: 'boolean' }, date: { type: 'string' } },
  });
  const [file, extra] = positionals;
  if (file === undefined || extra !== undefined)
    throw new UsageError('Name one file to score, or - for standard input.');
  const { date = localDate(Date.now()) } = values;
  const dateError = isCalendarDate(date)
    ? values.date && testDateError(date)
    : '--date takes a date such as 2026-07-14.';
  if (dateError) throw new UsageError(dateError);

  const { rows, ignored } = readRoster(await sourceOf(await readBytes(file), MAX_MEGABYTES), {
    date,
    altitudeGroup: 0,
    maxRows: MAX_ROWS,
  });
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(values.json ? asJson(rows) : asCsv(rows));

  if (ignored.length > 0) console.error(`pfra: columns not read: ${ignored.join(', ')}`);
  const bad = rows.filter(({ problems }) => problems.length > 0);
  if (bad[0])
    console.error(
      `pfra: ${bad.length} of ${rows.length} rows could not be scored. The first: ${errorOf(bad[0])}`,
    );
  return bad.length > 0 ? 1 : 0;
}
