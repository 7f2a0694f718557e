import { userWith } from '../costs/people';
import { checkRecord } from '../entities';
import { readAmount } from '../money/typed';
import { costSummary } from '../reports/costs';
import { totalPerDay } from '../reports/eventCost';
import { eventTotal, spendingOf } from '../reports/spending';
import { nettedTransfers } from '../sharing/settlement';
import { aRecord, aViewer, ledgerOf, ME, PARTNER } from '../testing';
import { calendarOf } from '../timeline/calendar';
import {
  costsChangedBy,
  costsConvertedBy,
  placeRate,
  shownRateOf,
} from './changes';
import { REFERENCE_DATE, referenceRate } from './reference';

const viewer = aViewer();
const euro = rate => ({ from: 'EUR', to: 'JPY', rate });
const aRate = (date, rate) => aRecord('rates', { date, rate });
const tenEuros = (date, fields) =>
  aRecord('costs', { date, currency: 'EUR', amount: 1000, ...fields });
const rates = [aRate('2027-02-01', 150), aRate('2027-03-01', 160)];
const spent = (records, by = viewer) =>
  spendingOf(ledgerOf(records), by, { basis: 'total' });

describe('a cost converts', () => {
  const trip = aRecord('events', { rates: [euro(170)], sharedWith: [PARTNER] });

  it.each([
    ['by the latest rate on or before its date', tenEuros('2027-02-28'), 1500],
    ['by a rate of its own day', tenEuros('2027-03-01'), 1600],
    [
      'by the earliest rate, when it is older than all',
      tenEuros('2026-01-01'),
      1500,
    ],
    [
      'by its event’s rate first',
      tenEuros('2027-03-01', { eventId: trip.id }),
      1700,
    ],
    [
      'by its own rate before all',
      tenEuros('2027-03-01', { eventId: trip.id, rate: euro(180) }),
      1800,
    ],
    [
      'by a rate written the other way round',
      tenEuros('2027-03-01', { rate: { from: 'JPY', to: 'EUR', rate: 0.005 } }),
      2000,
    ],
    [
      'by no rate of its own for another currency',
      tenEuros('2027-03-01', { rate: { from: 'USD', to: 'JPY', rate: 9 } }),
      1600,
    ],
  ])('%s', (_, cost, amount) => {
    expect(spent({ rates, events: [trip], costs: [cost] })).toMatchObject({
      amount,
      approximate: true,
      leftOut: [],
    });
  });

  it('by a partner’s own rates on a shared event', () => {
    const costs = [tenEuros('2027-03-01', { eventId: trip.id })];
    expect(
      spent({ rates, events: [trip], costs }, aViewer({ userId: PARTNER }))
        .amount,
    ).toBe(1600);
  });

  it('anew once the rates change', () => {
    const before = ledgerOf({ costs: [tenEuros('2027-03-01')] });
    expect(spendingOf(before, viewer, {}).leftOut).toEqual([
      { amount: 1000, currency: 'EUR' },
    ]);
    expect(
      spendingOf({ ...before, rates: ledgerOf({ rates }).rates }, viewer, {})
        .amount,
    ).toBe(1600);
  });

  it('with an exact half rounded up', () => {
    const cost = tenEuros('2027-03-01', {
      amount: 100,
      rate: { from: 'EUR', to: 'USD', rate: 1.005 },
    });
    expect(spent({ costs: [cost] }, aViewer({ currency: 'USD' })).amount).toBe(
      101,
    );
  });
});

it('names money with no rate in its category, on its day and per day', () => {
  const trip = aRecord('events', { endAt: '2027-03-02T10:00:00+09:00' });
  const ledger = ledgerOf({
    events: [trip],
    costs: [
      tenEuros('2027-03-02', { category: 'travel', eventId: trip.id }),
      aRecord('costs', { category: 'fun', eventId: trip.id }),
    ],
  });
  const leftOut = [{ amount: 1000, currency: 'EUR' }];
  expect(
    costSummary(ledger, viewer, { unit: 'month', anchor: '2027-03' }, {})
      .categories,
  ).toMatchObject([
    { category: 'fun', amount: 1000 },
    { category: 'travel', amount: 0, leftOut },
  ]);
  expect(
    calendarOf(ledger, viewer, {}, 2027, 'spending').spentByDay.get(
      '2027-03-02',
    ),
  ).toMatchObject({ leftOut });
  expect(totalPerDay(trip, eventTotal(ledger, viewer, trip))).toMatchObject({
    amount: 500,
    leftOut: [{ amount: 500 }],
  });
});

it('counts the costs that a rate converts, and those that a change reaches', () => {
  const costs = ['2026-01-01', '2027-02-10', '2027-03-10'].map(date =>
    tenEuros(date),
  );
  const ledger = ledgerOf({ rates, costs: [...costs, aRecord('costs')] });
  const reached = rate => costsChangedBy(ledger, viewer, rate);
  expect(costsConvertedBy(ledger, viewer, rates[0])).toEqual(costs.slice(0, 2));
  expect(reached(rates[0])).toEqual([]);
  expect(reached({ ...rates[1], rate: 161 })).toEqual([costs[2]]);
  expect(reached({ ...euro(155), date: '2027-02-05' })).toEqual([costs[1]]);
});

describe('the rate in the cost editor', () => {
  const cost = {
    currency: 'EUR',
    date: '2027-03-10',
    rate: null,
    eventId: null,
  };
  const place = (records, wanted, fields) =>
    placeRate(ledgerOf(records), viewer, { ...cost, ...fields }, wanted);

  it('is proposed for a new currency, and kept with the table’s date', () => {
    const reference = referenceRate('JPY', 'EUR');
    expect(reference).toMatchObject({ from: 'EUR', to: 'JPY' });
    expect(shownRateOf(ledgerOf({}), viewer, cost)).toEqual({
      ...reference,
      source: 'reference',
      date: REFERENCE_DATE,
    });
    expect(place({}, reference)).toEqual({
      onCost: null,
      dated: { ...reference, date: REFERENCE_DATE },
    });
    expect(referenceRate('XXX', 'EUR')).toBeNull();
  });

  it('stores nothing when left as it is', () => {
    expect(place({ rates }, euro(160))).toEqual({ onCost: null });
  });

  it('becomes a dated rate when no other cost would change', () => {
    const own = tenEuros(cost.date);
    expect(
      place({ rates, costs: [tenEuros('2027-03-09'), own] }, euro(165), {
        id: own.id,
      }),
    ).toEqual({
      onCost: null,
      dated: { ...euro(165), date: cost.date },
    });
  });

  it.each([
    ['a later cost', { rates, costs: [tenEuros('2027-03-12')] }],
    ['a cost that has no rate yet', { costs: [tenEuros('2026-01-01')] }],
  ])('stays on the cost rather than change %s', (_, records) => {
    expect(place(records, euro(165))).toEqual({ onCost: euro(165) });
  });

  it('stays on the cost where its event’s rate would hide a dated one', () => {
    const trip = aRecord('events', { rates: [euro(170)] });
    expect(place({ events: [trip] }, euro(165), { eventId: trip.id })).toEqual({
      onCost: euro(165),
    });
  });
});

it('nets a settlement in two currencies into one payment, where there are rates', () => {
  const trip = aRecord('events', { sharedWith: [PARTNER] });
  const costs = [
    aRecord('costs', { amount: 10_000 }),
    tenEuros('2027-03-01', { payerId: PARTNER }),
  ];
  expect(nettedTransfers(trip, costs, 'JPY', [])).toBeNull();
  expect(nettedTransfers(trip, costs.slice(1), 'JPY', rates)).toBeNull();
  expect(nettedTransfers(trip, costs, 'JPY', rates)).toEqual({
    currency: 'JPY',
    transfers: [{ from: userWith(PARTNER), to: userWith(ME), amount: 4200 }],
  });
  expect(
    nettedTransfers({ ...trip, rates: [euro(200)] }, costs, 'GBP', []),
  ).toEqual({
    currency: 'EUR',
    transfers: [{ from: userWith(PARTNER), to: userWith(ME), amount: 2000 }],
  });
});

it.each([
  ['IDR', '1500000', true],
  ['COP', '2500000', true],
  ['HUF', '99999999', true],
  ['HUF', '100000000', false],
  ['USD', '1000000', false],
])(
  'caps %s in its smallest unit in use: %s fits is %s',
  (currency, typed, fits) => {
    const cost = { ...aRecord('costs'), currency, amount: Number(typed) * 100 };
    expect(readAmount(typed, currency, '.').ok).toBe(fits);
    expect(checkRecord('costs', cost).ok).toBe(fits);
  },
);
