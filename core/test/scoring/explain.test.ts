import { expect, test } from 'vitest';
import { explain } from '../../src/scoring/explain';
import { exemptFrom, testWith } from '../support';

test('each step is told with its figures and its paragraph', () => {
  const steps = explain(
    testWith({
      heightIn: 71.8,
      waistIn: 39.7,
      altitudeGroup: 4,
      cardioValue: 915,
      coreValue: 32,
      exempt: exemptFrom('strength'),
    }),
  );
  const told = Object.fromEntries(steps.map(({ title, text, source }) => [title, `${text} [${source}]`]));
  expect(told).toMatchObject({
    Rounding: expect.stringMatching(/71.8 counts as 72.0 in.*39.7 counts as 39.5 in.*3.15.4.5/),
    'Waist-to-height ratio': expect.stringMatching(/= 0.5486, cut to 0.54.*15.0 points.*3.15.4.2/),
    '1-minute sit-ups': expect.stringMatching(/32 reps misses the minimum of 33 reps.*3.7.4/),
    Altitude: expect.stringMatching(/takes 21 seconds off: 15:15 counts as 14:54.*Table A3.1/),
    '2-mile run': expect.stringMatching(/"15:00 or faster", worth 46.0/),
    Prorating: expect.stringMatching(/61.0 earned ÷ 85 available × 100 = 71.8/),
  });
});
