import type { Standards } from './types';

export interface HamrPosition {
  level: number;
  /** The last shuttle completed in that level. */
  shuttle: number;
}

/** Null for a level that the test does not have. */
export function shuttlesInLevel(level: number, { hamrLevels }: Standards): number | null {
  return hamrLevels[level - 1]?.shuttles ?? null;
}

export function totalShuttles({ level, shuttle }: HamrPosition, { hamrLevels }: Standards): number {
  return hamrLevels.slice(0, level - 1).reduce((total, { shuttles }) => total + shuttles, shuttle);
}

export function hamrPosition(total: number, { hamrLevels }: Standards): HamrPosition {
  let level = 1;
  let shuttle = total;
  for (const { shuttles } of hamrLevels) {
    if (shuttle <= shuttles) break;
    shuttle -= shuttles;
    level += 1;
  }
  return { level, shuttle };
}

/** "Level 5, shuttle 8". */
export function describePosition(total: number, edition: Standards): string {
  const { level, shuttle } = hamrPosition(total, edition);
  return `Level ${level}, shuttle ${shuttle}`;
}
