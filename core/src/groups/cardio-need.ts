import { formatResult } from '../format';
import { rungsOf, withResult } from '../planning/needed';
import { lackOf } from '../scoring/event';
import { scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { EVENT_INFO } from '../terms';
import { testDay } from '../training/test-day';

export interface CardioNeed {
  /**
   * `pass`: with this result the test passes. `tier2`: it does only if the body fat assessment is then met.
   * `minimum`: other results are missing, or none is scored, so only the event's minimum is known.
   * `cannot`: no result passes.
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
  const minimum = rungsOf(input, 'cardio').at(-1)?.value;
  if (minimum === undefined) return none('unknown', lackOf(input));
  const atLeast = (text: string): CardioNeed => ({ kind: 'minimum', value: minimum, text });
  if (day.kind !== 'needs')
    return atLeast(`Minimum ${result(minimum)}; a pass depends on the missing results`);
  // A walker who is exempt from all else has no composite.
  if (day.bestTenths === null) return atLeast(`Needs ${result(minimum)} to pass the walk`);
  if (day.pass !== null) return { kind: 'pass', value: day.pass, text: `Needs ${result(day.pass)} to pass` };
  // The AFSPECWAR/EOD chart needs no sex, but the body fat standard does.
  if (input.sex === null && scoreTest(withResult(input, 'cardio', minimum)).tier2 === 'needed')
    return none('unknown', 'Needs sex for Tier 2');
  const value = day.tier2?.measured === false ? day.tier2.otherwise : null;
  return value === null
    ? none('cannot', 'Cannot pass with the other results')
    : { kind: 'tier2', value, text: `Needs ${result(value)} and Tier 2 to pass` };
}
