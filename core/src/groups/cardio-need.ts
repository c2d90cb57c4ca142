import { formatResult } from '../format';
import { rungsOf } from '../planning/needed';
import type { TestInput } from '../scoring/types';
import { EVENT_INFO } from '../terms';
import { testDay } from '../training/test-day';

export interface CardioNeed {
  /**
   * `pass`: with this result the test passes. `tier2`: it does only if the body fat assessment is then met.
   * `minimum`: other results are still missing, so only the event's minimum is known. `cannot`: no result passes.
   */
  kind: 'pass' | 'tier2' | 'minimum' | 'cannot' | 'unknown';
  /** In recorded seconds or shuttles. */
  value: number | null;
  /** "Needs 13:42 to pass". */
  text: string;
}

/** What a member must do in their cardio event, given their other results and whatever is recorded for it. */
export function cardioNeed(input: TestInput): CardioNeed {
  const none = (kind: CardioNeed['kind'], text: string): CardioNeed => ({ kind, value: null, text });
  if (input.exempt.cardio) return none('unknown', 'Exempt');
  const result = (value: number): string => formatResult(input.cardioEvent, value);
  const day = testDay({ ...input, cardioValue: null });
  if (day.kind === 'failed') {
    const { shortName } = EVENT_INFO[input[`${day.component}Event`]];
    return none('cannot', `Cannot pass: ${shortName} ${day.finished ? 'minimum missed' : 'not finished'}`);
  }
  if (day.kind !== 'needs') {
    const value = rungsOf(input, 'cardio').at(-1)?.value;
    return value === undefined
      ? none('unknown', 'Needs sex and age')
      : { kind: 'minimum', value, text: `Minimum ${result(value)}; a pass depends on the missing results` };
  }
  if (day.pass !== null) return { kind: 'pass', value: day.pass, text: `Needs ${result(day.pass)} to pass` };
  const value = day.tier2?.measured === false ? day.tier2.otherwise : null;
  return value === null
    ? none('cannot', 'Cannot pass with the other results')
    : { kind: 'tier2', value, text: `Needs ${result(value)} and Tier 2 to pass` };
}
