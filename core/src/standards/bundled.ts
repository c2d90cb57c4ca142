import march2026 from './editions/2026-03.json';
import type { Standards } from './types';

/** Oldest first. An edition is never changed or removed, since saved tests and groups name it. */
export const EDITIONS: readonly Standards[] = [march2026];
