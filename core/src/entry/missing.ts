import { missingForChart } from '../scoring/missing';
import type { TestInput } from '../scoring/types';

export type Missing = Partial<Record<'sex' | 'age' | 'height', string>>;

/** What must still be given before every result in the test can be scored, in words for the member. */
export function missingIn(input: TestInput): Missing {
  const missing = missingForChart(input);
  return {
    ...(missing.includes('sex') && { sex: 'Choose Male or Female' }),
    ...(missing.includes('age') && { age: 'Enter the age' }),
    ...(input.waistIn !== null && input.heightIn === null && { height: 'Enter the height' }),
  };
}
