import edition from './editions/2026-03.json';
import type { Standards } from './types';

/** The edition that new tests are scored against. A saved test keeps its own scores and version. */
export const STANDARDS: Standards = edition;
