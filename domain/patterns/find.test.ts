import { addDays, addMonths } from '../dates/days';
import { generateLife } from '../demo/generate';
import { recordsOf } from '../reports/records';
import { aRecord, aViewer, ledgerOf, ME, PARTNER } from '../testing';
import { repeatingFromCharge } from './charges';
import { findPatterns } from './find';
import { exactUpperTail } from './statistics';
import { PLANTED } from './testing/planted';
import { patternsOf, shareOf } from './testing/simulate';

const viewer = aViewer();
const FIRST_SEED = 100_000;

describe('on simulated years', () => {
  it('finds something in at most 5% of 200 with no pattern', () => {
    expect(
      shareOf(FIRST_SEED, 200, seed => patternsOf(seed).length > 0),
    ).toBeLessThanOrEqual(0.05);
  });

  // checks/patterns.ts measures these on 200 years each.
  it.each(PLANTED)('finds: $name', ({ plant, is }) => {
    expect(
      shareOf(FIRST_SEED, 10, seed => patternsOf(seed, plant).some(is)),
    ).toBeGreaterThanOrEqual(0.8);
  });
});

describe('on the demo', () => {
  const ledger = ledgerOf(
    generateLife({
      seed: 1,
      today: viewer.today,
      userId: ME,
      partnerId: PARTNER,
    }),
  );
  const { patterns } = findPatterns(ledger, viewer);
  const behind = pattern => recordsOf(ledger, viewer, pattern.query).records;
  const first = kind => patterns.find(pattern => pattern.kind === kind);

  it('finds every kind', () => {
    expect([...new Set(patterns.map(({ kind }) => kind))].sort()).toEqual([
      'charge',
      'outlier',
      'price',
      'rating',
      'routine',
      'shift',
      'weekday',
    ]);
  });

  it('leads to the records that make up the evidence', () => {
    const weekday = first('weekday');
    const spent = behind(weekday).reduce((sum, row) => sum + row.amount, 0);
    expect(Math.round(spent / weekday.weeks)).toBe(weekday.average);
    expect(behind(first('rating'))).toHaveLength(first('rating').count);
    expect(behind(first('routine'))).toHaveLength(first('routine').due);
    expect(behind(first('outlier'))).toMatchObject([
      { amount: first('outlier').amount },
    ]);
    expect(behind(first('charge'))).toHaveLength(
      first('charge').charge.costs.length,
    );
  });
});

it.each([0, 1, 10])('says that %i costs are too little', count => {
  const costs = Array.from({ length: count }, (_, age) =>
    aRecord('costs', { date: addDays(viewer.today, -age) }),
  );
  expect(findPatterns(ledgerOf({ costs }), viewer)).toEqual({
    patterns: [],
    hasEnoughData: false,
  });
});

it('counts exact tails as enumeration does', () => {
  // Of the 10 pairs from 0, 0, 1, 2, 2, three total 3 or more.
  expect(exactUpperTail([2, 1, 2], 2, 3)).toBeCloseTo(0.3);
});

describe('repeating charges', () => {
  /** A payment a month, the last in February 2027. */
  const monthly = (amounts, day = '12', fields = {}) =>
    amounts.map((amount, index) =>
      aRecord('costs', {
        amount,
        note: 'Gym',
        date: `${addMonths('2027-03', index - amounts.length)}-${day}`,
        ...fields,
      }),
    );
  const on = dates =>
    dates.map(date => aRecord('costs', { note: 'Gym', date }));
  const patternsIn = costs =>
    findPatterns(ledgerOf({ costs }), viewer).patterns;
  const repeated = (costs, later = []) => {
    const ledger = ledgerOf({ costs: [...costs, ...later] });
    const [{ charge }] = findPatterns(ledger, viewer).patterns;
    const couple = { id: ME, partnerId: null, linkedAt: null };
    return repeatingFromCharge(ledger, viewer, couple, charge);
  };

  it('gives the yearly cost at the new price, and the change', () => {
    expect(patternsIn(monthly([900, 900, 900, 1200]))).toMatchObject([
      { kind: 'charge', charge: { cadence: 'month', yearly: 14_400 } },
      { kind: 'price', was: 900, since: '2027-02-12' },
    ]);
  });

  it.each([
    [
      'a foreign one',
      monthly([999, 999, 999], '12', { currency: 'USD' }),
      ['charge'],
    ],
    ['one odd payment', monthly([9, 9, 9, 20, 9, 9, 9, 9]), ['charge']],
    ['a varying bill', monthly([1, 2, 3, 4, 5, 6]), ['charge']],
    ['two payments', monthly([900, 900]), []],
    ['one that ended', on(['2026-08-12', '2026-09-12', '2026-10-12']), []],
    ['the partner’s', monthly([9, 9, 9], '12', { ownerId: PARTNER }), []],
  ])('with %s', (_, costs, kinds) => {
    expect(patternsIn(costs).map(({ kind }) => kind)).toEqual(kinds);
  });

  it('finds one with no note among other costs, and one spelled three ways', () => {
    const unnamed = monthly([70, 70, 70, 70], '01', { note: '' });
    const other = aRecord('costs', { date: '2027-02-09' });
    const spelled = monthly([5, 5, 5]).map((cost, index) => ({
      ...cost,
      note: ['gym', 'Gym ', 'ＧＹＭ'][index],
    }));
    expect(
      patternsIn([...unnamed, other, ...spelled]).map(
        ({ charge }) => charge.yearly,
      ),
    ).toEqual([840, 60]);
  });

  it('repeats from its next day, and returns to the 31st after February', () => {
    expect(
      repeated(on(['2026-12-31', '2027-01-31', '2027-02-28'])),
    ).toMatchObject({ startsOn: '2027-03-31', recurrence: { monthDay: 31 } });
    const weeks = [1, 2, 3, 4, 5, 6].map(week =>
      addDays(viewer.today, -7 * week),
    );
    expect(repeated(on(weeks)).startsOn).toBe(viewer.today);
  });

  it('repeats after a payment that was made early, or logged ahead', () => {
    const paid = on(['2027-01-14', '2027-02-14', '2027-03-13']);
    expect(repeated(paid).startsOn).toBe('2027-04-14');
    expect(repeated(paid, on(['2027-04-14'])).startsOn).toBe('2027-05-14');
  });
});
