import { addDays } from '../dates/days';
import { currentPeriod } from '../goals/history';
import { goalPaceOf } from '../goals/pace';
import { paceOf } from '../reports/pace';
import { aRecord, aViewer, ledgerOf, ME, percentRow } from '../testing';
import { repeatingOverview } from './planned';
import { changedOn, paymentsOf } from './repeating';
import { ruleOn } from './rhythms';

const viewer = aViewer();
const repeating = (startsOn, rhythm, fields = {}) =>
  aRecord('repeating-costs', {
    recurrence: ruleOn(startsOn, rhythm),
    startsOn,
    ...fields,
  });

it('adds up the viewer’s share of what is running, and lists it by what comes next', () => {
  const records = [
    repeating('2027-01-25', 'month', {
      amount: 100_000,
      splits: [percentRow(60, ME), percentRow(40)],
    }),
    repeating('2026-03-20', 'year', { amount: 12_000 }),
    repeating('2027-03-02', 'week', { amount: 300, currency: 'EUR' }),
    repeating('2027-01-01', 'month', { paused: true }),
    repeating('2027-01-01', 'month', { endsOn: '2027-03-31' }),
  ];
  expect(
    repeatingOverview(ledgerOf({ 'repeating-costs': records }), viewer),
  ).toMatchObject({
    aMonth: { amount: 61_000, leftOut: [{ amount: 1300, currency: 'EUR' }] },
    aYear: { amount: 732_000, leftOut: [{ amount: 15_600 }] },
    running: ['16', '20', '25'].map(day => ({ nextOn: `2027-03-${day}` })),
    paused: [records[3]],
    ended: [records[4]],
  });
});

it('keeps the payments still to come out of what a limit leaves for each day', () => {
  const records = [
    repeating('2027-03-25', 'month', { amount: 83_000, category: 'home' }),
    repeating('2027-03-20', 'month', { amount: 900, paused: true }),
  ];
  const perDay = fields => {
    const goal = aRecord('goals', {
      kind: 'spend',
      period: 'month',
      targets: [{ from: '2027-03-01', value: 170_000 }],
      ...fields,
    });
    const ledger = ledgerOf({ goals: [goal], 'repeating-costs': records });
    return goalPaceOf(goal, currentPeriod(ledger, goal, viewer)).perDay;
  };
  expect(perDay({})).toBe(87_000 / 17);
  expect(perDay({ filter: { category: 'fun' } })).toBe(10_000);
  expect(perDay({ period: 'week' })).toBe(170_000 / 7);
});

describe('the forecast of a month at 100 a day', () => {
  const daily = Array.from({ length: 166 }, (_, ago) =>
    aRecord('costs', { amount: 100, date: addDays(viewer.today, -ago) }),
  );
  const rent = repeating('2026-10-25', 'month', {
    amount: 50_000,
    note: 'Rent',
  });
  const paid = paymentsOf(rent, viewer.today).map(cost =>
    aRecord('costs', cost),
  );
  const byHand = paid.map(cost => ({ ...cost, repeatingId: null }));
  const changed = fields => changedOn(viewer.today, rent, fields);

  it.each([
    ['rent once', paid, rent, 50_000],
    [
      'rent that was logged by hand until now',
      byHand,
      changed({ startsOn: '2027-03-25' }),
      50_000,
    ],
    ['a new rent', [], { ...rent, startsOn: '2027-03-25' }, 50_000],
    ['a raised rent', paid, changed({ amount: 60_000 }), 60_000],
    ['no paused rent', paid, changed({ paused: true }), 0],
    ['no rent that has ended', paid, changed({ endsOn: viewer.today }), 0],
  ])('counts %s', (_, costs, record, amount) => {
    const ledger = ledgerOf({
      costs: [...daily, ...costs],
      'repeating-costs': [record],
    });
    expect(paceOf(ledger, viewer, '2027-03', {}).projection).toBe(
      3100 + amount,
    );
  });
});
