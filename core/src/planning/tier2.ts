import { scoreEvent } from '../scoring/event';
import { scoreTest } from '../scoring/score';
import type { Score, TestInput } from '../scoring/types';
import type { EventComponent, EventId } from '../terms';
import { ladderOf, withResult } from './needed';

export const withoutTier2 = (input: TestInput): TestInput => ({ ...input, bodyFatPct: null });

/** The test as if a body fat assessment that is still to be taken were met. */
export function withTier2Met(input: TestInput): TestInput {
  const { sex, bodyFatPct, edition } = input;
  return sex === null ? input : { ...input, bodyFatPct: bodyFatPct ?? edition.tier2.maxBodyFatPct[sex] };
}

export interface Tier2Pass {
  maxBodyFatPct: number;
  compositeTenths: number;
}

/** What a failing test would pass with after Tier 2. Null once body fat is measured, and where it would still fail. */
export function tier2Pass(input: TestInput): Tier2Pass | null {
  if (input.bodyFatPct !== null || input.sex === null) return null;
  const { tier2, category, compositeTenths } = scoreTest(withTier2Met(input));
  if (tier2 !== 'met' || category === 'Unsatisfactory' || compositeTenths === null) return null;
  return { maxBodyFatPct: input.edition.tier2.maxBodyFatPct[input.sex], compositeTenths };
}

export interface Tier2End {
  event: EventId;
  value: number;
  /** The event's points there, and the composite. */
  tenths: number;
  compositeTenths: number;
}

/**
 * The first better result in one event that lowers the composite: the test then passes by itself, so Tier 2 no
 * longer sets the waist aside. Null where the score does not rest on Tier 2, or nothing better lowers it.
 */
export function tier2End(input: TestInput, score: Score, component: EventComponent): Tier2End | null {
  const [event, from] = [input[`${component}Event`], input[`${component}Value`]];
  if (score.tier2 !== 'met' || typeof from !== 'number') return null;
  const earned = score.components[component].tenths ?? 0;
  let before = score;
  for (const rung of (ladderOf(input, component) ?? []).filter(({ tenths }) => tenths > earned).reverse()) {
    const after = scoreTest(withResult(input, component, rung.value));
    if (after.tier2 !== 'met') {
      const { compositeTenths } = after;
      if (!before.minimumsMet || compositeTenths === null) return null;
      if (compositeTenths >= (before.compositeTenths ?? 0)) return null;
      // At altitude a time short of the rung can earn its points too.
      let value = from;
      while ((scoreEvent(event, value, input).tenths ?? 0) < rung.tenths)
        value += Math.sign(rung.value - from);
      return { event, value, tenths: rung.tenths, compositeTenths };
    }
    before = after;
  }
  return null;
}
