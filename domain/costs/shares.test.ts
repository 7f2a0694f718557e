import fc from 'fast-check';

import { addDays } from '../dates/days';
import { checkRecord } from '../entities';
import { aRecord, ME, PARTNER, percentRow, periodRow } from '../testing';
import { shareOut } from '../money/shareOut';
import { monthParts, partWithin } from './prorate';
import { owedBy, sharesOf } from './shares';

const amounts = parts => parts.map(part => part.amount);
const split = (amount, ...percents) =>
  aRecord('costs', {
    amount,
    splits: percents.map(percent => percentRow(percent)),
  });

it.each([
  [1000, [33.33, 33.33, 33.34], [333, 333, 334]],
  [1000, [16.1, 48.2, 35.7], [161, 482, 357]],
  [5, [70, 30], [4, 1]],
])('shares %d at %j', (amount, percents, expected) => {
  expect(amounts(sharesOf(split(amount, ...percents), undefined))).toEqual(
    expected,
  );
});

it('shares a cost on a shared event equally, its owner first', () => {
  const cost = aRecord('costs', { amount: 1001, ownerId: PARTNER });
  expect(
    sharesOf(cost, aRecord('events', { sharedWith: [PARTNER] })),
  ).toMatchObject([
    { userId: ME, amount: 501 },
    { userId: PARTNER, amount: 500 },
  ]);
});

it.each([
  [3100, '2027-01-10', '2027-02-09', [2200, 900]],
  [20000, '2027-01-30', '2027-02-01', [13333, 6667]],
  [3, '2027-01-01', '2027-06-01', [1, 1, 1, 0, 0, 0]],
  [
    12000,
    '2028-01-01',
    '2028-12-31',
    [1016, 951, 1016, 984, 1016, 984, 1016, 1016, 984, 1016, 984, 1017],
  ],
])('prorates %d from %s to %s', (amount, from, to, expected) => {
  expect(amounts(monthParts(amount, { from, to }))).toEqual(expected);
});

it('shares among people first, then among months', () => {
  const cost = aRecord('costs', {
    amount: 3100,
    splits: [percentRow(60, ME), percentRow(40)],
  });
  const parts = monthParts(owedBy(ME, cost, undefined), {
    from: '2027-01-10',
    to: '2027-02-09',
  });
  expect(amounts(parts)).toEqual([1320, 540]);
});

it('adds up across any cut of a period', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.nat(400),
      fc.nat(400),
      (amount, length, cut) => {
        const from = '2027-11-17';
        const parts = monthParts(amount, { from, to: addDays(from, length) });
        const sides = parts.flatMap(part => [
          partWithin(part, { from, to: addDays(from, cut) }),
          partWithin(part, { from: addDays(from, cut + 1), to: '2200-01-01' }),
        ]);
        expect(Math.min(...sides)).toBeGreaterThanOrEqual(0);
        expect(sides.reduce((sum, side) => sum + side)).toBe(amount);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  [{ splits: [percentRow(60), percentRow(30)] }, 'splitsNot100'],
  [{ splits: [percentRow(33.333), percentRow(66.667)] }, 'percentInvalid'],
  [{ splits: [periodRow('2027-02-01', '2027-01-31')] }, 'endBeforeStart'],
  [{ splits: [periodRow('2027-01-01', '2077-01-01')] }, 'periodTooLong'],
  [
    {
      splits: [
        periodRow('2027-01-01', '2027-01-02'),
        periodRow('2027-02-01', '2027-02-02'),
      ],
    },
    'severalPeriods',
  ],
  [{ amount: 0 }, 'amountNotPositive'],
  [{ amount: 1.5 }, 'amountNotWhole'],
  [{ amount: 100_000_000 }, 'amountTooLarge'],
  [{ amount: undefined }, 'required'],
  [{ date: '2027-02-30' }, 'badDate'],
  [{ date: '1899-12-31' }, 'dateOutOfRange'],
  [{ currency: 'YEN' }, 'badCurrency'],
  [{ note: 'x'.repeat(2001) }, 'tooLong'],
])('refuses a cost with case %#', (fields, code) => {
  expect(
    checkRecord('costs', { ...aRecord('costs'), ...fields }).problems[0].code,
  ).toBe(code);
});

it('shares and spreads a negative amount as the opposite of its positive', () => {
  expect(shareOut(-1001, [1, 1])).toEqual([-501, -500]);
  const days = { from: '2027-03-01', to: '2027-03-02' };
  const first = { from: days.from, to: days.from };
  expect(partWithin({ month: '2027-03', days, amount: -5 }, first)).toBe(-3);
});
