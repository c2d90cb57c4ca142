import { expect, test } from 'vitest';
import { waistFromReadings } from '../../src/scoring/waist-readings';

test.each([
  ['rounds each reading down, then the average', [34.4, 34.9, 34.6], null, 34, false],
  ['accepts readings one inch apart after rounding', [33, 34.4, 34], null, 33.5, false],
  ['ignores a fourth reading that was not needed', [34, 34, 34], 20, 34, false],
  ['drops the low outlier', [31, 34, 34.5], 34.5, 34, false],
  ['drops the high outlier', [33, 33.5, 36], 33.5, 33, false],
  ['takes the larger of two equally close sets', [33, 34, 35], 36, 35, true],
])('%s', (_name, three, fourth, inches, tie) => {
  expect(waistFromReadings(three, fourth)).toMatchObject({ waistHalves: inches * 2, tie });
});

test('asks for a fourth when two readings differ by more than an inch', () => {
  expect(waistFromReadings([33, 34.5, 34], null)).toEqual({ status: 'needsFourth' });
});
