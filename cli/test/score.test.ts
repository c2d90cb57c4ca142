import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLES } from '../../core/test/files/samples';
import { readTable } from '../../core/test/support';
import manifest from '../../package.json';
import { ROOT } from '../../scripts/run';
import { BIN } from '../../scripts/serve';

const pfra = (args, input = '') =>
  spawnSync(process.execPath, ['--max-old-space-size=128', BIN, ...args], {
    input,
    maxBuffer: 1e8,
    encoding: 'utf8',
    cwd: `${ROOT}core/test/fixtures`,
  });

test('scores every worked case, in order', () => {
  const { status, stdout } = pfra(['score', 'scoring-cases.csv', '--json']);
  const expected = readTable('scoring-cases.csv').map((row) => {
    const outcome = Object.entries(row).filter(([column]) => column.startsWith('expect '));
    return {
      name: row.name,
      ...Object.fromEntries(
        outcome.map(([column, text]) => [
          column.slice(7),
          /^[A-Z]/.test(text) ? text : JSON.parse(text || 'null'),
        ]),
      ),
    };
  });
  expect([status, JSON.parse(stdout)]).toEqual([0, expected]);
});

test('a bad row names its line, column and cause; the others are scored; names stay text', () => {
  const { status, stdout } = pfra(['score', 'roster-from-excel.csv']);
  expect(status).toBe(1);
  expect(stdout.split('\n').slice(3, 5)).toEqual([
    `"'=1+1",0.54,15.0,0.0,15.0,50.0,80.0,false,false,Unsatisfactory,false,`,
    'Member D,,,,,,,,,,,"Line 8, column ""Push-ups"": ""thirty"" is not a number"',
  ]);
});

test('reads standard input, and DNF', () => {
  const { stdout } = pfra(
    ['score', '-', '--json'],
    'name,sex,age,cardioEvent,cardioValue\nA,male,22,run2mi,DNF',
  );
  expect(JSON.parse(stdout)).toMatchObject([{ cardioPts: 0, composite: null, category: 'Unsatisfactory' }]);
});

test.each(Object.entries(SAMPLES))('%s gives its results', (name, members) => {
  const rows = JSON.parse(pfra(['score', `rosters/${name}`, '--json']).stdout);
  expect(rows.map(({ error, composite, category }) => error ?? [composite.toFixed(1), category])).toEqual(
    members.map((member) => (Array.isArray(member) ? member : expect.stringMatching(member))),
  );
});

test('a column that could change a verdict is refused, until it is named or ignored', () => {
  const text = 'Name,Sex,DOB,When,Push-ups,Phone\nA,M,2001-11-15,10/5/2026,29,555';
  const score = (...options) => pfra(['score', '-', '--json', '--date', '2026-12-01', ...options], text);
  expect(score()).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(/"When": it may give the test date/),
  });
  const [named, ignored] = [score('--column', 'when=Test date'), score('--ignore', 'D')];
  expect(
    [named, ignored].map(({ status, stdout, stderr }) => [status, JSON.parse(stdout)[0].strengthPts, stderr]),
  ).toEqual([
    [0, 0, 'pfra: columns not read: Phone\n'],
    [0, 3, 'pfra: columns not read: Phone\n'],
  ]);
  expect(score('--ignore', 'Wen').stderr).toMatch(/no column "Wen"/);
  expect(score('--column', 'When=dat').stderr).toMatch(/cannot hold "dat"/);
});

test('output that does not fit ends with status 2 and the cause', () => {
  const folder = mkdtempSync(`${tmpdir()}/pfra-`);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const input = `name,age\n${'A,22\n'.repeat(90)}`;
  // A limit on a file's size cuts a write short, as a disk that fills does.
  for (const [target, cause] of [
    ['/dev/full', /disk is full/],
    [`${folder}/out`, /size limit/],
  ]) {
    const script = 'trap "" XFSZ; ulimit -f 1; "$0" "$1" score - > "$2"';
    expect(
      spawnSync('sh', ['-c', script, process.execPath, BIN, target], { input, encoding: 'utf8' }),
    ).toMatchObject({
      status: 2,
      stderr: expect.stringMatching(cause),
    });
  }
});

test('scores 250,000 rows in a small heap', { timeout: 60_000 }, () => {
  const { status, stdout } = pfra(['score', '-'], `name,age\n${'A,22\n'.repeat(250_000)}`);
  expect([status, stdout.split('\n').length]).toEqual([0, 250_002]);
});

test('refuses more than 250,000 rows', () => {
  expect(pfra(['score', '-'], `name,age\n${'A,22\n'.repeat(250_001)}`)).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('more than 250,000'),
  });
});

test.each([
  [['score', 'missing.csv'], /no such file/],
  [['score'], /Name one file/],
  [['score', '-', '--jsno'], /--jsno/],
  [['score', '-'], /No header row/],
  [['serve', '--port', 'x'], /--port takes a number/],
  [['frob'], /no command "frob"/],
])('%j ends with status 2 and a plain message', (args, message) => {
  expect(pfra(args)).toMatchObject({ status: 2, stderr: expect.stringMatching(message) });
});

test('has help and a version', () => {
  expect(pfra(['--version']).stdout).toBe(`${manifest.version}\n`);
  for (const args of [['--help'], ['score', '--help'], ['serve', '-h']])
    expect(pfra(args)).toMatchObject({ status: 0, stdout: expect.stringContaining('Usage:') });
});
