import { expect, test } from 'vitest';
import { yearlySaving } from '../src/api/saving';

test.each([
  ['en-US', 'USD', 1.99, 14.99, 37],
  ['de-DE', 'EUR', 2.5, 20, 33],
  ['fr-FR', 'XOF', 900, 8100, 25],
  ['de-CH', 'CHF', 200, 1800, 25],
  ['ja-JP', 'JPY', 300, 2400, 33],
  ['hi-IN', 'INR', 15000, 120000, 33],
  ['id-ID', 'IDR', 150000, 1200000, 33],
  ['ar-EG', 'EGP', 99.99, 1000, 16],
  ['ar-KW', 'KWD', 0.6, 4.5, 37],
  ['bn-BD', 'BDT', 200, 1800, 25],
  ['en-US', 'USD', 2, 24, null],
  ['en-US', 'USD', 2, 23.99, null],
  ['en-US', 'USD', 2, 30, null],
])('%s in %s: %d a month against %d a year saves %s', (locale, currency, month, year, percent) => {
  const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency });
  expect(yearlySaving(format(month), format(year))).toBe(percent);
});

test('a price may drop its decimals', () => {
  expect(yearlySaving('€2', '€17.99')).toBe(25);
});

test.each([
  ['Free', '$10'],
  ['$0.00', '$0.00'],
  ['$2', '€10'],
  ['Rp 149ribu', 'Rp 1,2juta'],
])('nothing is claimed of %s and %s', (month, year) => {
  expect(yearlySaving(month, year)).toBeNull();
});
