import { scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { EVENT_COMPONENTS } from '../terms';

export type Missing = Partial<Record<'sex' | 'age' | 'height', string>>;

/** What must still be given before every result in the test can be scored, in words for the member. */
export function missingIn(input: TestInput): Missing {
  const { components } = scoreTest(input);
  const unscored = EVENT_COMPONENTS.some(
    (component) => components[component].status === 'blank' && input[`${component}Value`] !== null,
  );
  return {
    ...(unscored && input.sex === null && { sex: 'Choose Male or Female' }),
    ...(unscored && input.age === null && { age: 'Enter the age' }),
    ...(input.waistIn !== null && input.heightIn === null && { height: 'Enter the height' }),
  };
}
