import { run } from './run';

export async function buildWeb(): Promise<void> {
  run('npx expo export --platform web --output-dir dist', 'app');
}
