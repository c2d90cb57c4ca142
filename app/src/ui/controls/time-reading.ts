import { typedSeconds } from '@pfra/core/entry/typed';
import { formatTime } from '@pfra/core/format';
import type { Limit } from '@pfra/core/scoring/limits';

export const TIME_PATTERN = 'mm:ss';

/** "15:30" for a typed 1530. Null for what is no time. */
export function timeReading(limit: Limit, typed: string): string | null {
  const seconds = limit.kind === 'time' ? typedSeconds(limit, typed.trim()) : null;
  return seconds === null ? null : formatTime(seconds);
}
