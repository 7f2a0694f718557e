import { withColumn } from './read';
import { readTexts } from './testing';

const USD = { currency: 'USD' };
const rowsOf = (lines, answers = USD) =>
  readTexts(`Date;Description;Amount\n${lines}`, answers).rows;

test.each([
  ['-1,234.56', 123456],
  ['-1.234,56', 123456],
  ["-1'234.56", 123456],
  ['−1\u202f234,56', 123456],
  ['($1,234.56)', 123456],
  ['$-12', 1200],
  ['12.50-', 1250],
  ['12.50 DR', 1250],
  ['-.5', 50],
  ['-1.25E+01', 1250],
  ['-1,23,456.00', 12345600],
  ['-1,234', 123400],
  ['-0.125', 13],
  ['▲１２', 1200],
  ['="-12.50"', 1250],
  ["'-12.50", 1250],
])('%s is %i cents', (cell, amount) => {
  expect(rowsOf(`2026-03-02;Shop;${cell}`)).toEqual([
    `2026-03-02 ${amount} USD Shop`,
  ]);
});

test.each([
  '2026/3/2',
  '2026-03-02T23:30:00-08:00',
  '20260302',
  '20260302120000[0:GMT]',
  '2.3.26',
  '02-Mar-26',
  'Monday, March 2, 2026',
  '2. März 2026',
  '２０２６年３月２日(月)',
  '令和8年3月2日',
  '46083',
])('%s is the 2nd of March', cell => {
  expect(rowsOf(`${cell};Shop;-1`)).toEqual(['2026-03-02 100 USD Shop']);
});

test('nothing is read while the order of day and month is open', () => {
  const line = '01/02/2026;Shop;-1';
  expect(rowsOf(line)).toBeUndefined();
  expect(rowsOf(line, { ...USD, order: 'mdy' })[0]).toMatch('2026-01-02');
  // A remembered answer gives way to what a file shows.
  expect(
    rowsOf(`${line}\n13/02/2026;Shop;-1`, { ...USD, order: 'mdy' })[0],
  ).toMatch('2026-02-01');
});

test('a bad row is named by its line, and spoils no other', () => {
  const { groups, taken } = readTexts(
    [
      'Date,Description,Amount',
      '2026-03-01,"Two\r\nlines",-1.00',
      '',
      '2026-02-30,No such day,-1.00',
      '2026-03-02,"Open quote,-2.00',
      '2026-03-03,Letters,abc',
      '1800-03-03,Too early,-1.00',
      '2026-03-04,Too large,-1000000.00',
      '2026-03-05,Marks,-1.2.3',
      '2026-03-06,"=1+1",-3.00',
      'Date,Description,Amount',
      '2026-03-07,Cut',
      'Total,,-7.00',
    ].join('\r\n'),
    USD,
  );
  expect(groups.get('unreadable').map(row => row.entry.line)).toEqual([
    5, 7, 8, 9, 10, 13,
  ]);
  expect(taken.map(row => row.note)).toEqual([
    'Two lines',
    'Open quote',
    '=1+1',
  ]);
});

test('a long file loses no row where it is split into steps', () => {
  const lines = Array.from(
    { length: 6_000 },
    (_, index) => `2026-03-02,"Shop,\n${index}",-${index + 1}`,
  );
  const { taken, total } = readTexts(
    ['Date,Description,Amount', ...lines].join('\n'),
    { currency: 'JPY' },
  );
  expect(total.amount).toBe((6_000 * 6_001) / 2);
  expect(taken.at(-1).entry.line).toBe(12_000);
});

test.each([
  ['%PDF-1.7\n', 'notCsv'],
  ['PK\u0003\u0004', 'notCsv'],
  ['<html><table>', 'notCsv'],
  ['', 'noCosts'],
  ['Date,Amount\n', 'noCosts'],
  ['Name,Town\nAda,Leeds', 'noCosts'],
  [`Date,Amount\n${'2026-03-02,1\n'.repeat(100_001)}`, 'tooManyRows'],
])('refuses file %#', (text, problem) => {
  expect(readTexts(text).problem).toBe(problem);
});

test('columns and the sign can be reassigned', () => {
  const text = 'Date,Description,Amount,Tip\n2026-03-02,Shop,-9.00,1.00';
  const { columns } = readTexts(text).files[0].layout;
  expect(
    readTexts(text, { ...USD, columns: withColumn(columns, 'out', 3) }).rows,
  ).toEqual(['2026-03-02 100 USD Shop']);
  expect(readTexts(text, { ...USD, costsArePositive: true }).rows).toEqual([
    'moneyIn',
  ]);
});

it('says when only their number makes the positive amounts costs', () => {
  const file = last =>
    `Date,Description,Amount\n2026-03-02,Acme,300\n2026-03-09,Globex,400\n2026-03-20,${last},-23`;
  expect(readTexts(file('Paper'), USD).isDirectionGuessed).toBe(true);
  expect(readTexts(file('Refund'), USD).isDirectionGuessed).toBe(false);
  expect(
    readTexts(file('Paper'), { ...USD, costsArePositive: false }),
  ).toMatchObject({
    isDirectionGuessed: false,
    rows: ['moneyIn', 'moneyIn', '2026-03-20 2300 USD Paper'],
  });
});
