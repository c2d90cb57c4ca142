// Apart from the editions, so that only the tape screen loads these.
import type { Sex } from '../terms';
import march2026 from './editions/2026-03-body-fat.json';
import type { Standards } from './types';

/** Percent by circumference value (rows, in quarter inches) and height (columns, in half inches). */
interface BodyFatTable {
  firstQuarters: number;
  firstHeightHalves: number;
  percent: number[][];
}

const TABLES: Record<string, Record<Sex, BodyFatTable>> = { '2026-03': march2026 };

export function bodyFatTable(sex: Sex, { bodyFatTables }: Standards): BodyFatTable {
  const tables = TABLES[bodyFatTables];
  if (!tables) throw new RangeError(`No body fat tables ${bodyFatTables}`);
  return tables[sex];
}
