import { regionOf } from './region';

it.each([
  ['JP', ['JPY'], 'JPY', 0],
  ['DE', ['EUR', 'USD'], 'EUR', 1],
  ['EG', ['EGP'], 'EGP', 6],
  ['CW', ['XCG'], 'XCG', 1],
  ['AQ', ['???'], 'USD', 1],
])('suggests for %s', (country, currencies, currency, weekStart) => {
  expect(regionOf(country, currencies)).toEqual({ currency, weekStart });
});
