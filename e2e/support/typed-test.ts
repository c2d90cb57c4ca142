/** By test id: with `sex-male` pressed, these score 85.5. */
export const TYPED_TEST = {
  age: '27',
  height: '70',
  waist: '34.5',
  'strength-value': '50',
  'core-value': '48',
  'cardio-value': '1530',
};
