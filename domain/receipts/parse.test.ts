import fc from 'fast-check';

import { toDecimal } from '../money/currency';
import { receiptDraftSchema } from './draft';
import { parseReceipt } from './parse';

const today = '2027-03-15';

/** `;` stands for a line break. */
const read = (text, hints = {}) =>
  parseReceipt(
    [text].flat().map(reading => reading.replaceAll(';', '\n')),
    { today, ...hints },
  ).draft;

describe('the total', () => {
  it.each([
    ['Tea 3.00;Subtotal 3.00;Tax 0.24;Total 3.24;Cash 5.00;Change 1.76', 324],
    ['Total (Excluding GST) 40.00;Total GST 2.40;Total incl. GST 42.40', 4240],
    ['Total 28.18;Rounding adj 0.02;Rounded 28.20;Cash 50.00', 2820],
    ['Total 9.54;Cash 10.00;VAT summary;Total 9.00 0.54', 954],
    ['Total 12.00;Total items 3;Total savings 4.50', 1200],
    ['Total 12.00;Total includes GST of 1.09', 1200],
    ['Total 40.00;Discount 4.00;Amount due 36.00', 3600],
    ['Total 40.00;Visa 40.00;Tip 8.00;Total 48.00', 4800],
    ['Subtotal 17.20;Cash 20.00;Change 2.80', 1720],
    ['TOTAL;1,207.50', 120750],
    ['Total 1.207,50', 120750],
    ['Total 1 207,50', 120750],
    ['T0TAL 1O.5O', 1050],
    ['Total 2 items 8.00', 800],
    ['Total 45', 4500],
    ['Plan 10.00;VAT 2.00;Total paid 12.00', 1200],
    ['VISA;Amount: $12.00;Approved', 1200],
    ['Total 12.00;Total paid 20.00', 1200],
    ['Total payable 65.72;Rounding -0.02;Total 65.70', 6570],
    ['Total 20.00;Paid 20.00;Balance due 0.00', 2000],
    ['Total 21.60;18% Tip 3.60 Total 25.20;20% Tip 4.00 Total 25.60', 2160],
    ['Ground beef 12.99;Round steak 10.00;Total 22.99', 2299],
    ['Total 30.00;Balance remaining 15.00;Year to date total 412.80', 3000],
    ['Net total 10.00;VAT 20% 2.00;Total 12.00', 1200],
    ['Total 20.35 (VAT 3.39)', 2035],
    ['Total 22.00;Total GST included 2.00', 2200],
    ['Total 31.80;GST amount payable 1.80', 3180],
    ['Total 31.80;GST Amount Tax;SR 6% 30.00 1.80;Total 30.00 1.80', 3180],
    ['Total Qty: 3 31.80;Cash 50.00;Change 18.20', 3180],
    ['Total 9.05;Total rounding 0.00', 905],
    ['Subtotal 10.60;Cash 20.00;Balance 9.40', 1060],
    ['Total 10.60;Total cash 20.00', 1060],
    ['Total 12.00;Disc 1.40;Total after disc 10.60', 1060],
    ['Jumlah 10.60;Tunai 20.00;Baki 9.40', 1060],
    ['Total 23.32;Rounding -0.02;Cash 50.00;Change 26.70', 2330],
    ['Total 20.00;Service charge 2.00;GST 1.30;Cash 23.30', 2330],
    ['Total 20.00;Tax 1.60;Due 21.60', 2160],
    ['Total 23.30;Spend a total of 50.00', 2330],
    ['Total $21.60-', null],
    ['Total ($21.60)', null],
    ['Total TTC 15,30;Total TVA 2,55', null],
    ['Item Qty Price Total;2 5.30', null],
    ['Tea 3.00;Cake 4.50', null],
    ['Subtotal 3.00;Tax 0.24', null],
    ['Total 0.00', null],
    ['Total 1,000,000.00', null],
    ['Refund;Total -12.00', null],
  ])('of %j is %j', (text, amount) => {
    expect(read(text, { currency: 'USD' }).amount).toBe(amount);
  });

  it.each([
    ['小計 ¥1,180;消費税 ¥94;合計 ¥1,274;お預り ¥2,000;お釣り ¥726', 1274],
    ['合　計　２，４００円;（内消費税　２１８円）', 2400],
    ['合 計 \\1, 080;お預り合計 \\5, 000;ポイント残高 9,999', 1080],
    ['合計 3点 ¥870;(10%対象 ¥870)', 870],
    ['合計 ¥1,080(内消費税 ¥80)', 1080],
    ['合計 ¥1,080;8%合計 ¥500;10%合計 ¥580', 1080],
    ['合計 ¥1,080;ポイント利用 ¥80;現金支払額 ¥1,000', 1080],
    ['合計 ¥1,080;会計番号 0042;請求書番号 T1234567', 1080],
    ['合計 ¥1,080;今月お買上金額 ¥23,400', 1080],
    ['合計点数 3;ご請求金額 15,800円', 15800],
    ['税抜合計 ¥1,000;消費税合計 ¥100;合計 ¥1,100', 1100],
  ])('of %j is %j yen', (text, amount) => {
    expect(read(text, { currency: 'EUR' })).toMatchObject({
      amount,
      currency: 'JPY',
    });
  });

  it('is empty when it has cents and the currency has none', () => {
    expect(read('Total 12.50', { currency: 'JPY' }).amount).toBeNull();
  });

  it('is voted on by several readings, and empty when they tie', () => {
    expect(read(['Total 7.40', 'Total 1.40', 'Total 7.40']).amount).toBe(740);
    expect(read(['Total 7.40', 'Total 1.40']).amount).toBeNull();
  });
});

it.each([
  ['Total €12.00', { currency: 'JPY' }, 'EUR', 1200],
  ['Total RM 12.00', { currency: 'JPY' }, 'MYR', 1200],
  ['Total CHF 12.00', {}, 'CHF', 1200],
  ['Total 2.375', { currency: 'KWD' }, 'KWD', 2375],
  ['Total KWD 2.375', {}, 'KWD', 2375],
  ['Total Rp 45.000', {}, 'IDR', 4500000],
  ['Total $12.00', { currency: 'AUD' }, 'AUD', 1200],
  ['Total $12.00', { locale: 'en-NZ' }, 'NZD', 1200],
  ['Total $12.00', { currency: 'JPY' }, 'USD', 1200],
  ['TEA CUP 4.00;TEA CUP 4.00;Total 8.00', { currency: 'GBP' }, 'GBP', 800],
  ['Total 12.00;Tax (RM)', { currency: 'USD' }, 'MYR', 1200],
  ['RM 101;RM 101;Total 12.00', { currency: 'USD' }, 'USD', 1200],
  ['KEDAI SDN. BHD.;Total 12.00', { currency: 'JPY' }, 'MYR', 1200],
  ['Total 12.00', {}, null, 1200],
])('reads %j with %j as %s', (text, hints, currency, amount) => {
  expect(read(text, hints)).toMatchObject({ currency, amount });
});

it.each([
  ['03/11/2026', { currency: 'GBP' }, '2026-11-03'],
  ['03/11/2026', { currency: 'USD' }, '2026-03-11'],
  ['03/11/2026', { locale: 'en-US' }, '2026-03-11'],
  ['03.11.26', { locale: 'de-DE' }, '2026-11-03'],
  [
    '03/11/2026;Total €5.00',
    { currency: 'USD', locale: 'en-US' },
    '2026-11-03',
  ],
  ['03/11/2026', {}, null],
  ['03/11/2026', { currency: 'CAD' }, null],
  ['03/11/2026', { currency: 'JPY' }, null],
  ['25/11/2026', { currency: 'USD' }, '2026-11-25'],
  ['04/04/2026', {}, '2026-04-04'],
  ['2026-11-03 10:15', {}, '2026-11-03'],
  ['26/11/03', { currency: 'JPY' }, '2026-11-03'],
  ['3rd November 2026', {}, '2026-11-03'],
  ['03-Nov-26 10:15', {}, '2026-11-03'],
  ['Nov 3, 2026', {}, '2026-11-03'],
  ['２０２６年１１月　３日（火）', {}, '2026-11-03'],
  ['令和8年11月3日', {}, '2026-11-03'],
  ['令 和 8 年 1 1 月 2 3 日', {}, '2026-11-23'],
  ['令和元年5月1日', {}, '2019-05-01'],
  ['平成31年4月30日', {}, '2019-04-30'],
  ['R8.11.3', {}, '2026-11-03'],
  ['Date 03112026', { currency: 'EUR' }, '2026-11-03'],
  ['No. 03112026', { currency: 'EUR' }, null],
  ['2026-11-03;Valid until 2027-01-31', {}, '2026-11-03'],
  ['2026-11-03;2026-12-01', {}, null],
  ['30/02/2026', { currency: 'EUR' }, null],
  ['2076-11-03', {}, null],
])('dates %j with %j as %j', (text, hints, date) => {
  expect(read(text, hints).date).toBe(date);
});

it.each([
  ['Welcome;CORNER CAFE;12 High St;Total 4.00', 'eating out', 'CORNER CAFE'],
  ['領収書;み ど り 薬 局;合計 ¥870', 'health', 'みどり薬局'],
  ['~~ ,i;Tel 555 0100;Widget 4.00;Total 4.00', null, null],
  ['Hotel parking;Total 4.00', null, 'Hotel parking'],
])('files %j under %j, noted %j', (text, category, note) => {
  expect(read(text)).toMatchObject({ category, note });
});

it('gives only what a cost can hold, whatever the text', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      ...'total cash change subtotal tax round 合計 令和 年 月 円 ¥ $ RM Nov'.split(
        ' ',
      ),
      ...' \n./,-:%',
    ),
    fc.nat().map(String),
    fc.nat(31).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit, maxLength: 80, size: 'max' }), {
        maxLength: 3,
      }),
      fc.constantFrom(undefined, 'JPY', 'USD', 'KWD'),
      (texts, currency) => {
        const draft = read(texts, { currency });
        expect(receiptDraftSchema.parse(draft)).toEqual(draft);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});

it('finds the total of any bill that adds up', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 500_000 }), { minLength: 1 }),
      fc.nat(10_000),
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      (prices, change, currency) => {
        const subtotal = prices.reduce((a, b) => a + b);
        const tax = Math.round(subtotal * 0.08);
        const text = [
          ...prices.map(price => ['Item', price]),
          ['Subtotal', subtotal],
          ['Tax 8%', tax],
          ['Total', subtotal + tax],
          ['Cash', subtotal + tax + change],
          ['Change', change],
        ].map(([label, amount]) => `${label} ${toDecimal(amount, currency)}`);
        expect(read(text.join(';'), { currency }).amount).toBe(subtotal + tax);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
