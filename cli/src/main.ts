import manifest from '../../package.json';
import { UsageError } from './usage-error';

/** A command takes its own arguments and returns the exit status. */
interface Command {
  HELP: string;
  run(args: string[]): Promise<number>;
}

// Loaded on demand, so that scoring a file does not pay for starting a server.
const COMMANDS = new Map<string, () => Promise<Command>>([
  ['score', () => import('./score')],
  ['serve', () => import('./serve')],
]);

const HELP = `pfra scores the US Air Force 2026 fitness test. It is unofficial.

Usage:
  pfra score FILE    Score a file of tests (- reads standard input)
  pfra serve         Serve the app and its backend
  pfra --version

"pfra score --help" and "pfra serve --help" list the options.`;

const isHelp = (arg: string | undefined): boolean => arg === '--help' || arg === '-h';

function print(text: string): number {
  console.log(text);
  return 0;
}

async function main([name, ...args]: string[]): Promise<number> {
  if (isHelp(name)) return print(HELP);
  if (name === '--version' || name === '-v') return print(manifest.version);
  if (name === undefined) throw new UsageError('Name a command: score or serve.');
  const command = await COMMANDS.get(name)?.();
  if (!command) throw new UsageError(`There is no command "${name}".`);
  return args.some(isHelp) ? print(command.HELP) : command.run(args);
}

try {
  process.exitCode = await main(process.argv.slice(2));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const misused = error instanceof UsageError || code?.startsWith('ERR_PARSE_ARGS');
  console.error(`pfra: ${message}${misused ? '\nSee "pfra --help".' : ''}`);
  process.exitCode = 2;
}
