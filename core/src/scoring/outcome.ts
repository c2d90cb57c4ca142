import type { Category } from '../terms';
import type { Score } from './types';

/** A score in points, as records and files hold it. */
export interface Outcome {
  whtr: number | null;
  bodyCompPts: number | null;
  strengthPts: number | null;
  corePts: number | null;
  cardioPts: number | null;
  composite: number | null;
  prorated: boolean;
  minimumsMet: boolean;
  category: Category;
  tier2Flag: boolean;
}

const points = (tenths: number | null): number | null => (tenths === null ? null : tenths / 10);

export function outcomeOf(score: Score): Outcome {
  const { bodyComp, strength, core, cardio } = score.components;
  return {
    whtr: score.body && score.body.hundredths / 100,
    bodyCompPts: points(bodyComp.tenths),
    strengthPts: points(strength.tenths),
    corePts: points(core.tenths),
    cardioPts: points(cardio.tenths),
    composite: points(score.compositeTenths),
    prorated: score.prorated,
    minimumsMet: score.minimumsMet,
    category: score.category,
    tier2Flag: score.tier2 !== 'none',
  };
}
