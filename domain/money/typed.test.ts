import fc from 'fast-check';

import { LIMITS } from '../limits';
import { readAmount, readNumber, typedAmount } from './typed';

const outcome = typed => (typed.ok ? typed.value : typed.problem);

it.each([
  ['EUR', '7,25', 725],
  ['EUR', '7.25', 725],
  ['EUR', '7,5', 750],
  ['EUR', '.5', 50],
  ['EUR', '7.', 700],
  ['EUR', '3.450,10', 345010],
  ['EUR', '3,450.10', 345010],
  ['EUR', '3 450,10', 345010],
  ['EUR', '3\u202f450,10 €', 345010],
  ['EUR', '€3450.1', 345010],
  ['EUR', 'eur 12', 1200],
  ['CHF', '1’234.50', 123450],
  ['INR', '₹1,23,456.50', 12345650],
  ['USD', '19.99', 1999],
  ['USD', '４８．６０', 4860],
  ['USD', '1,200', 120000],
  ['USD', '12+3.50', 1550],
  ['USD', ' $20 − $4.25 ', 1575],
  ['USD', '3×1.10+2', 530],
  ['JPY', '980×1.1', 1078],
  ['JPY', '1.08*1,250+100', 1450],
  ['USD', '100×1.075', 10750],
  ['USD', '1×1.005', 101],
  ['USD', '9.99×0.5×3', 1499],
  ['JPY', '1×0.1', 'notPositive'],
  ['JPY', '١٢٥', 125],
  ['EGP', '\u200f١٬٢٥٠٫٥', 125050],
  ['KWD', '۲٫۳۷۵', 2375],
  ['INR', '१,२३,४५६', 12345600],
  ['THB', '฿๙๐.๕', 9050],
  ['USD', '12+', 1200],
  ['USD', '12+3-', 1500],
  ['USD', '3×', 300],
  ['EUR', '12,-', 1200],
  ['JPY', '¥1,200-', 1200],
  ['MXN', 'MXN 12.50', 1250],
  ['UGX', '2x500 ugx', 1000],
  ['MXN', '1mxn2', 'notANumber'],
  ['USD', '1.005', 'decimals'],
  ['USD', '1.000', 'decimals'],
  ['USD', '0,005', 'decimals'],
  ['JPY', '２，４００', 2400],
  ['JPY', '¥870', 870],
  ['JPY', '￥８７０', 870],
  ['JPY', '870円', 870],
  ['JPY', '870.00', 870],
  ['JPY', '1.234.567', 1234567],
  ['JPY', '99999999', 99999999],
  ['KWD', '2.375', 2375],
  ['JPY', '870.5', 'decimals'],
  ['JPY', '0', 'notPositive'],
  ['JPY', '-5', 'notPositive'],
  ['JPY', '3,4,5', 'separators'],
  ['JPY', '12 34', 'separators'],
  ['USD', '1,234.567,8', 'separators'],
  ['JPY', 'abc', 'notANumber'],
  ['JPY', '5k', 'notANumber'],
  ['JPY', '1e3', 'notANumber'],
  ['JPY', '100000000', 'tooLarge'],
  ['JPY', '9'.repeat(5000), 'tooLarge'],
  ['JPY', ' ', 'empty'],
])('reads %s %j as %s', (currency, text, expected) => {
  expect(outcome(readAmount(text, currency, '.'))).toBe(expected);
});

it.each([
  ['USD', '1.005', 100500],
  ['USD', '1,005', 'decimals'],
  ['USD', '19.99', 1999],
  ['KWD', '2,375', 2375],
])(
  'reads %s %j as %s where the comma is the decimal mark',
  (currency, text, expected) => {
    expect(outcome(readAmount(text, currency, ','))).toBe(expected);
  },
);

it.each([
  ['33,33', 33.33],
  ['５０％', 50],
  ['-2.5', -2.5],
  ['1.234', 'decimals'],
])('reads the number %j as %s', (text, expected) => {
  expect(outcome(readNumber(text, 2, '.'))).toBe(expected);
});

it('reads back every amount as its field shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: LIMITS.amount }),
      fc.constantFrom('JPY', 'EUR', 'KWD', 'CLF'),
      fc.constantFrom('.', ','),
      (amount, currency, mark) => {
        expect(
          outcome(
            readAmount(typedAmount(amount, currency, mark), currency, mark),
          ),
        ).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it('gives an amount within the limits or a cause, whatever is typed', () => {
  const keys = fc.constantFrom(...'0123456789.,+-×* $¥円abe１２．，\u0000');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })),
      text => {
        const typed = readAmount(text, 'USD', '.');
        expect(
          typed.ok
            ? Number.isInteger(typed.value) &&
                typed.value > 0 &&
                typed.value <= LIMITS.amount
            : Boolean(typed.problem),
        ).toBe(true);
      },
    ),
    { seed: 2, numRuns: 5000 },
  );
});
