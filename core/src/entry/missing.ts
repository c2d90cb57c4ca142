import { missingForChart } from '../scoring/missing';
import type { TestInput } from '../scoring/types';
import type { FormErrors, FormReading } from './test-form';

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

export type Problems = FormErrors & Missing;

/** Body fat is entered on Result, so its error must not bar the way there. */
export function problemsOf({ errors, input }: FormReading, withMissing: boolean): Problems {
  const problems: Problems = { ...(withMissing && missingIn(input)), ...errors };
  delete problems.bodyFat;
  return problems;
}
