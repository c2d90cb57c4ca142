import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { readTable } from '../../core/test/support';
import manifest from '../../package.json';
import { ROOT } from '../../scripts/run';
import { BIN } from '../../scripts/serve';

const pfra = (args, input = '') =>
  spawnSync(process.execPath, [BIN, ...args], { input, encoding: 'utf8', cwd: `${ROOT}core/test/fixtures` });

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
