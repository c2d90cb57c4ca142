import fc from 'fast-check';
import { exemptFrom, testWith } from '../support';

export const EVENT_PARTS = ['strength', 'core', 'cardio'];

const between = (min, max) => fc.integer({ min, max });
const result = (component, ...events) =>
  fc.oneof(
    ...events.map(([event, min, max]) =>
      fc.record({ [`${component}Event`]: fc.constant(event), [`${component}Value`]: between(min, max) }),
    ),
  );

/** Whole tests, most of them with a waist at which Tier 2 can apply. */
export const nearTier2 = fc
  .tuple(
    fc.record({
      sex: fc.constantFrom('male', 'female'),
      age: between(17, 65),
      altitudeGroup: fc.constantFrom(0, 0, 2, 4),
      heightIn: between(66, 72),
      waistIn: between(35, 44),
      bodyFatPct: fc.constantFrom(null, 20, 24, 24, 40),
      exempt: fc.constantFrom([], [], [], ['strength'], ['cardio']).map((names) => exemptFrom(...names)),
    }),
    result('strength', ['pushup1m', 10, 65], ['hrpushup2m', 15, 50]),
    result('core', ['situp1m', 20, 58], ['plank', 60, 220]),
    result('cardio', ['run2mi', 820, 1250], ['run2mi', 1000, 1500], ['hamr', 25, 85], ['walk2km', 900, 1100]),
  )
  .map((parts) => testWith(Object.assign({}, ...parts)));

/** The test itself, then with every better result in one component, in order. */
export function betterResults(input, component) {
  const field = component === 'bodyComp' ? 'waistIn' : `${component}Value`;
  const [step, best] = { waist: [-0.5, 28], run2mi: [-1, 760], walk2km: [-1, 880], plank: [1, 240] }[
    input[`${component}Event`] ?? 'waist'
  ] ?? [1, 100];
  const length = Math.max((best - input[field]) / step, 0) + 1;
  return Array.from({ length }, (_, index) => ({ ...input, [field]: input[field] + index * step }));
}
