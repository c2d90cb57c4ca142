import type { HeatFields } from '@pfra/core/groups/heat';

/** What a tap is for, in two lines at most. */
export function instructionsFor({ event, finishOnly }: HeatFields): string {
  if (event === 'hamr') return 'Tap a name to warn for the last beep. Tap Stop if they step off or skip.';
  if (event === 'plank') return 'Tap each name as their plank ends.';
  return finishOnly ? 'Tap each name at the finish.' : 'Tap a name at each lap. The last is the finish.';
}
