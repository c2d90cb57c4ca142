import { EVENT_COMPONENTS } from '../terms';
import { scoreTest } from './score';
import type { TestInput } from './types';

/** What must still be given before the results that were entered can be looked up on a chart. */
export function missingForChart(input: TestInput): ('sex' | 'age')[] {
  const { components } = scoreTest(input);
  const unscored = EVENT_COMPONENTS.some(
    (component) => input[`${component}Value`] !== null && components[component].status === 'blank',
  );
  return unscored ? (['sex', 'age'] as const).filter((name) => input[name] === null) : [];
}

/** The AFSPECWAR/EOD chart is the same for everyone, but the body fat standard is not. */
export const bodyFatLacksSex = (input: TestInput): boolean =>
  input.bodyFatPct !== null && scoreTest(input).tier2 === 'needed';
