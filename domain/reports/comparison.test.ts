import { addDays, monthsOf } from '../dates/days';
import { aRecord, anId, aViewer, ledgerOf } from '../testing';
import { changesOf, comparisonOf } from './comparison';
import { fixedSplitOf } from './fixed';
import { daysOf } from './period';
import { costPartsOf } from './records';
import { runningYear, runningYears, stepOf } from './years';

const aCost = (date, amount, category = 'food', fields = {}) =>
  aRecord('costs', { date, amount, category, ...fields });
const daily = (from, to, amount) =>
  daysOf({ from, to }).map(date => aCost(date, amount));
const viewer = aViewer({ today: '2027-03-10' });
const march = { unit: 'month', anchor: '2027-03' };
const thisYear = { unit: 'year', anchor: '2027-03' };
const life = [
  ...daily('2024-01-01', '2024-12-31', 10),
  ...daily('2025-01-01', '2025-12-31', 30),
  ...daily('2026-01-01', '2026-12-31', 100),
  ...daily('2027-01-01', '2027-03-20', 150),
];
const compared = (costs, period, baseline) =>
  comparisonOf(ledgerOf({ costs }), viewer, period, {}, baseline);

describe('a comparison', () => {
  it.each([
    [march, 'lastYear', 1500, 1000],
    [march, 'previous', 1500, 1500],
    [march, 'usual', 1500, 1000],
    [thisYear, 'lastYear', 69 * 150, 69 * 100],
    [thisYear, 'usual', 69 * 150, 69 * 30],
    [{ unit: 'month', anchor: '2025-02' }, 'lastYear', 28 * 30, 29 * 10],
    [{ unit: 'year', anchor: '2026-07' }, 'usual', 36_500, 7305],
  ])('holds %j against %s, by the same days', (period, baseline, now, was) => {
    expect(compared(life, period, baseline).total).toMatchObject({
      now: { amount: now },
      was: { amount: was },
      difference: now - was,
    });
  });

  it.each([
    ['notLogged', 'lastYear', march, daily('2026-06-01', '2027-03-10', 1)],
    ['notLogged', 'usual', march, daily('2027-02-06', '2027-03-10', 1)],
    ['toCome', 'lastYear', { unit: 'month', anchor: '2027-04' }, life],
    [
      'noRate',
      'lastYear',
      march,
      [...life, aCost('2026-03-02', 500, 'fun', { currency: 'EUR' })],
    ],
  ])('is not made: %s, against %s', (reason, baseline, period, costs) => {
    expect(compared(costs, period, baseline)).toMatchObject({
      total: null,
      doubt: { reason },
    });
  });
});

describe('what changed', () => {
  const costs = [
    ...life,
    aCost('2026-03-02', 9000, 'travel'),
    aCost('2027-03-02', 2000, 'gifts', { refund: true }),
    ...Array.from({ length: 500 }, (_, index) =>
      aCost(addDays('2027-03-01', index % 10), 3, `small ${index}`),
    ),
  ];

  it('names the largest moves either way, and with the rest they add up to the whole change', () => {
    const comparison = compared(costs, march, 'lastYear');
    const { named, rest } = changesOf(comparison, 3);
    expect(named.map(row => [row.category, row.difference])).toEqual([
      ['food', 500],
      ['gifts', -2000],
      ['travel', -9000],
    ]);
    expect(rest.difference).toBe(1500);
    expect(comparison.total.difference).toBe(-9000);
  });

  it('leaves out only a category that holds money with no rate', () => {
    const euros = aCost('2027-03-03', 500, 'travel', { currency: 'EUR' });
    const { named, unknown } = changesOf(
      compared([...costs, euros], march, 'lastYear'),
      2,
    );
    expect(named.map(row => row.category)).toEqual(['food', 'gifts']);
    expect(unknown).toEqual(['travel']);
  });

  it('is nothing against a month that was not logged', () => {
    expect(
      changesOf(
        compared(daily('2027-01-01', '2027-03-10', 1), march, 'lastYear'),
        6,
      ),
    ).toEqual({ named: [], rest: null, unknown: [] });
  });
});

describe('running totals by year', () => {
  it('put a date in the same place in every year, and stop today', () => {
    const ledger = ledgerOf({ costs: life });
    const [leap, now] = ['2024', '2027'].map(year =>
      runningYear(ledger, viewer, year, {}),
    );
    expect(leap.running[stepOf('2027-03-10')]).toBe(70 * 10);
    expect(leap.running[stepOf('2024-12-31')]).toBe(3660);
    expect(now.running.slice(stepOf('2027-03-10'))).toEqual([69 * 150]);
  });

  it('mark a year that was logged in part, and keep to the nearest', () => {
    const costs = monthsOf({ from: '2024-07', to: '2027-03' }).flatMap(month =>
      daily(`${month}-01`, `${month}-28`, 1),
    );
    expect(
      runningYears(ledgerOf({ costs }), viewer, '2025', {}, 2),
    ).toMatchObject([
      { year: '2024', isPartial: true },
      { year: '2026', isPartial: false },
    ]);
  });
});

describe('fixed and flexible spending', () => {
  const rent = aCost('2027-03-01', 7500, 'home', { repeatingId: anId() });
  const split = (...costs) => fixedSplitOf(ledgerOf({ costs }), viewer, {});

  it('parts the payments of repeating costs from the rest, as their records do', () => {
    const lamp = aCost('2027-03-02', 2500, 'home');
    expect(split(rent, lamp)).toMatchObject({
      fixed: { amount: 7500 },
      flexible: { amount: 2500 },
      share: 0.75,
    });
    expect(
      costPartsOf(ledgerOf({ costs: [rent, lamp] }), viewer, { fixed: false }),
    ).toMatchObject([{ cost: lamp }]);
  });

  it.each([{ refund: true }, { currency: 'EUR' }])(
    'gives no share beside %j',
    fields =>
      expect(
        split(rent, aCost('2027-03-02', 100, 'fun', fields)).share,
      ).toBeNull(),
  );
});
