import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo's tools from calling out or asking questions. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a command in a folder of the project, and throws if it fails. */
export function run(
  command: string,
  folder = '.',
  env: NodeJS.ProcessEnv = {},
  stdio: 'inherit' | 'pipe' = 'inherit',
): void {
  execSync(command, {
    cwd: `${ROOT}${folder}`,
    stdio,
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
}
