import { STANDARDS } from './current';

export interface HamrPosition {
  level: number;
  /** The last shuttle completed in that level. */
  shuttle: number;
}

/** Null for a level that the test does not have. */
export function shuttlesInLevel(level: number): number | null {
  return STANDARDS.hamrLevels[level - 1]?.shuttles ?? null;
}

export function totalShuttles({ level, shuttle }: HamrPosition): number {
  return STANDARDS.hamrLevels.slice(0, level - 1).reduce((total, { shuttles }) => total + shuttles, shuttle);
}

export function hamrPosition(total: number): HamrPosition {
  let level = 1;
  let shuttle = total;
  for (const { shuttles } of STANDARDS.hamrLevels) {
    if (shuttle <= shuttles) break;
    shuttle -= shuttles;
    level += 1;
  }
  return { level, shuttle };
}
