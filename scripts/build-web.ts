import { run } from './run';

export async function buildWeb(): Promise<void> {
  run('npx vite build --logLevel warn', 'app');
}
