import { costSchema } from '../entities/cost';
import { ledgerOf } from '../ledger/build';
import { aRecord } from '../testing';
import { draftsOf, previewOf } from './preview';
import { readTexts, USER } from './testing';

const file = (...lines) =>
  ['Date,Description,Amount,Currency,Category', ...lines].join('\n');
const COFFEE = '2026-03-02,Coffee,-3.00,USD,';
const typed = fields => aRecord('costs', { currency: 'USD', ...fields });

const costsOf = ({ taken }) =>
  draftsOf(taken, ledgerOf({}), USER)
    .filter(({ entity }) => entity === 'costs')
    .map(({ draft }) =>
      costSchema.parse({
        ...draft,
        ownerId: USER,
        updatedAt: '2026-04-01T00:00:00Z',
      }),
    );

test('equal rows stay two, and overlapping files add nothing twice', () => {
  const first = file(COFFEE, COFFEE);
  const second = file(COFFEE, COFFEE, COFFEE, '2026-03-03,Coffee,-3.00,USD,');
  const costs = costsOf(readTexts(first));
  expect(costs).toHaveLength(2);
  expect(readTexts([first, second]).taken).toHaveLength(4);

  const edited = costs.map(cost => ({ ...cost, note: 'Tea', amount: 1 }));
  const ledger = ledgerOf({ costs: edited });
  expect(readTexts(second, {}, { ledger }).rows).toEqual([
    'imported',
    'imported',
    '2026-03-02 300 USD Coffee',
    '2026-03-03 300 USD Coffee',
  ]);
  // Nor is yesterday's imported coffee taken for today's.
  expect(
    readTexts(second, {}, { ledger: ledgerOf({ costs }) }).taken,
  ).toHaveLength(2);
});

test("a row's id stays what stored costs have, and is one user's alone", () => {
  const idOf = (line, account?) =>
    readTexts(file(line), {}, account).taken[0].id;
  expect(idOf(COFFEE)).toBe('fdaa3685-7e82-8a24-add7-2a6fc4e6d052');
  expect(idOf(COFFEE, { userId: 'other' })).not.toBe(idOf(COFFEE));
  const ids = readTexts(
    ['薬局', '本屋', '書店'].map(shop => file(`2026-03-02,${shop},-300,JPY,`)),
  ).candidates.map(row => row.id[14]);
  expect(ids).toEqual(['8', '8', '8']);
});

test('a cost that was imported and deleted does not come back', () => {
  const [{ id }] = readTexts(file(COFFEE)).taken;
  const history = [{ ids: { costs: id } }];
  expect(readTexts(file(COFFEE), {}, { history }).rows).toEqual(['imported']);
});

test('a cost logged by hand is the duplicate of one row, the nearest', () => {
  const cost = typed({ amount: 300, date: '2026-03-02' });
  const ledger = ledgerOf({ costs: [cost] });
  const late = '2026-03-04,Coffee,-3.00,USD,';
  const { candidates } = readTexts(file(late, COFFEE, COFFEE), {}, { ledger });
  expect(candidates.map(row => row.duplicate)).toEqual([
    undefined,
    cost,
    undefined,
  ]);
  expect(readTexts(file(late), {}, { ledger }).rows).toEqual(['duplicate']);
  expect(
    readTexts(file('2026-03-09,Coffee,-3.00,USD,'), {}, { ledger }).taken,
  ).toHaveLength(1);
});

test("a purchase in both a bank's and an app's file is added once", () => {
  const bank = file(
    '2026-03-01,FEE,-1.00,USD,',
    '2026-03-05,CAFE 12,-3.00,USD,',
    '2026-03-09,FEE,-1.00,USD,',
  );
  const app = file(COFFEE, '2026-03-06,Market,-8.00,USD,');
  const after = first => ({
    ledger: ledgerOf({ costs: costsOf(readTexts(first)) }),
  });
  expect(readTexts(app, {}, after(bank)).rows[0]).toBe('duplicate');
  expect(readTexts(bank, {}, after(app)).rows[1]).toBe('duplicate');
  expect(readTexts([bank, app]).total.amount).toBe(1300);
});

test('two accounts that share an amount by chance lose no row', () => {
  const account = (shop, amounts) =>
    file(...amounts.map(amount => `2026-03-02,${shop},-${amount},USD,`));
  expect(
    readTexts([account('A', [10, 1, 2, 3]), account('B', [10, 4, 5, 6])]).taken,
  ).toHaveLength(8);
});

test("categories are matched, made, or taken from the shop's last cost", () => {
  const ledger = ledgerOf({
    costs: [typed({ note: 'Corner Shop', category: 'groceries' })],
    categories: [
      aRecord('categories', { name: 'Pets' }),
      aRecord('categories', { name: 'Dog', aliasOf: 'Pets' }),
    ],
  });
  const { taken } = readTexts(
    file(
      ...['Restaurants', '交通費', 'PETS', 'dog', 'Garden', 'garden', ''].map(
        (category, index) => `2026-03-02,A,-${index + 1},USD,${category}`,
      ),
      '2026-03-02,CORNER SHOP 0412 LEEDS,-9,USD,Uncategorized',
    ),
    {},
    { ledger },
  );
  expect(taken.map(row => row.category)).toEqual([
    'eating out',
    'transport',
    'Pets',
    'Pets',
    'Garden',
    'garden',
    '',
    'groceries',
  ]);
  expect(
    draftsOf(taken, ledger, USER).filter(({ entity }) => entity !== 'costs'),
  ).toMatchObject([{ draft: { name: 'Garden' } }]);
});

test('rows are taken in and left out, and money in becomes a refund', () => {
  const { candidates } = readTexts(
    file(
      COFFEE,
      '2026-03-02,Shoes,-50.00,USD,',
      '2026-04-02,Refund,20.00,USD,',
      '2026-04-03,Train,-7.00,EUR,',
    ),
  );
  const picked = new Map([[candidates[0].id, false]]);
  const preview = previewOf(candidates, { takesRefunds: true, picked }, 'JPY');
  expect(preview.total).toMatchObject({
    amount: 3000,
    currency: 'USD',
    leftOut: [{ amount: 700, currency: 'EUR' }],
  });
  expect([...preview.byMonth.values()]).toEqual([5000, -2000]);
  expect(costsOf(preview)[1]).toMatchObject({ amount: 2000, refund: true });
});

test("a group's costs keep who paid and each one's share", () => {
  const read = readTexts(
    `Date,Description,Category,Cost,Currency,Ada,Ben,Cleo
2026-03-02,Pizza,General,10.00,EUR,6.67,-3.33,-3.34
2026-03-03,Ticket,General,8.00,EUR,-8.00,8.00,0.00
2026-03-04,Taxi,General,6.00,EUR,3.00,0.00,-3.00`,
    { me: 'Ben' },
  );
  expect(
    costsOf(read).map(({ payerId, payerName, splits }) => [
      payerId ?? payerName,
      ...splits.map(row => `${row.userId ? 'me' : row.name} ${row.amount}`),
    ]),
  ).toEqual([
    ['Ada', 'me 333', 'Ada 333', 'Cleo 334'],
    [USER, 'Ada 800'],
    ['Ada', 'Ada 300', 'Cleo 300'],
  ]);
});
