import fc from 'fast-check';

import { addDays, monthRange } from '../dates/days';
import {
  aRecord,
  aViewer,
  ledgerOf,
  ME,
  PARTNER,
  percentRow,
  periodRow,
} from '../testing';
import { upTo } from './period';
import { costPartsOf } from './records';
import { inPaidCurrency } from '../money/total';
import {
  eventTotal,
  leadingCurrency,
  projectTotal,
  spendingByDay,
  spendingOf,
} from './spending';

const viewer = aViewer();
const aCost = fields => aRecord('costs', fields);
const sum = amounts => [...amounts].reduce((a, b) => a + b, 0);
const months = (records, query = {}) =>
  Object.fromEntries(spendingOf(ledgerOf(records), viewer, query).byMonth);

describe('prorated costs', () => {
  const period = periodRow('2027-01-10', '2027-02-09');
  const rent = { amount: 3100, date: '2027-01-10', splits: [period] };
  const shared = {
    ...rent,
    splits: [percentRow(60, ME), percentRow(40), period],
  };

  it.each([
    ['by their days', rent, {}, { '2027-01': 2200, '2027-02': 900 }],
    ['my share', shared, {}, { '2027-01': 1320, '2027-02': 540 }],
    [
      'the total',
      shared,
      { basis: 'total' },
      { '2027-01': 2200, '2027-02': 900 },
    ],
    ['once, on their date', rent, { onDate: true }, { '2027-01': 3100 }],
    [
      'so far',
      rent,
      { range: upTo(monthRange('2027-01'), '2027-01-12') },
      { '2027-01': 300 },
    ],
    [
      'nothing of a month ahead',
      rent,
      { range: upTo(monthRange('2027-02'), '2027-01-12') },
      {},
    ],
    [
      'months before their date',
      { ...rent, date: '2027-06-01' },
      { range: monthRange('2027-02') },
      { '2027-02': 900 },
    ],
  ])('count %s', (_, cost, query, expected) => {
    expect(months({ costs: [aCost(cost)] }, query)).toEqual(expected);
  });

  it("give March's bar and the list behind it the same total", () => {
    const costs = [
      ...Array.from({ length: 130 }, () => aCost({ amount: 100 })),
      aCost({
        amount: 4000,
        date: '2027-03-30',
        splits: [periodRow('2027-03-30', '2027-04-02')],
      }),
    ];
    const rows = costPartsOf(ledgerOf({ costs }), viewer, {
      range: monthRange('2027-03'),
    });
    expect(months({ costs })['2027-03']).toBe(15000);
    expect(rows).toHaveLength(131);
    expect(sum(rows.map(row => row.amount))).toBe(15000);
    expect(rows[0]).toMatchObject({ amount: 2000, cost: { amount: 4000 } });
  });
});

it('counts every spelling of a category as one', () => {
  const ledger = ledgerOf({
    costs: ['Food', 'food ', 'ＦＯＯＤ', ''].map(category =>
      aCost({ category }),
    ),
  });
  expect(Object.fromEntries(spendingOf(ledger, viewer, {}).byCategory)).toEqual(
    { food: 3000, other: 1000 },
  );
  expect(costPartsOf(ledger, viewer, { category: 'FOOD' })).toHaveLength(3);
});

describe('a trip in two currencies', () => {
  const trip = aRecord('events', { kind: 'trip' });
  const euros = aCost({ eventId: trip.id, amount: 34000, currency: 'EUR' });
  const ledger = ledgerOf({
    events: [trip],
    costs: [aCost({ eventId: trip.id, amount: 8000 }), euros],
  });
  const rated = { ...trip, rates: [{ from: 'EUR', to: 'JPY', rate: 160 }] };

  it('names what its total leaves out', () => {
    const expected = {
      amount: 8000,
      approximate: false,
      leftOut: [{ amount: 34000, currency: 'EUR' }],
    };
    expect(eventTotal(ledger, viewer, trip)).toMatchObject(expected);
    expect(spendingOf(ledger, viewer, {})).toMatchObject(expected);
  });

  it('has one total as soon as it has a rate, in either currency', () => {
    spendingOf(ledger, viewer, {});
    const edited = { ...ledger, events: ledgerOf({ events: [rated] }).events };
    const expected = { amount: 62400, approximate: true, leftOut: [] };
    expect(eventTotal(edited, viewer, rated)).toMatchObject(expected);
    expect(spendingOf(edited, viewer, {})).toMatchObject(expected);
    expect(spendingOf(edited, viewer, { currency: 'EUR' }).amount).toBe(39000);
  });

  it('leads with the foreign currency when nothing else was paid', () => {
    const abroad = ledgerOf({ events: [trip], costs: [euros] });
    expect(inPaidCurrency(eventTotal(abroad, viewer, trip))).toMatchObject({
      amount: 34000,
      currency: 'EUR',
      leftOut: [],
    });
  });
});

it("counts an event's costs toward its project, unless they name their own", () => {
  const [house, garden] = [aRecord('projects'), aRecord('projects')];
  const event = aRecord('events', { projectId: house.id });
  const ledger = ledgerOf({
    projects: [house, garden],
    events: [event],
    costs: [
      aCost({ amount: 1, eventId: event.id }),
      aCost({ amount: 10, projectId: house.id }),
      aCost({ amount: 100, eventId: event.id, projectId: garden.id }),
    ],
  });
  expect(
    [house, garden].map(({ id }) => projectTotal(ledger, viewer, id).amount),
  ).toEqual([11, 100]);
});

it('sums months, categories, days and rows to one total, for any ledger, range and filter', () => {
  const project = aRecord('projects');
  const events = [
    aRecord('events', {
      kind: 'trip',
      tags: ['Sea'],
      sharedWith: [PARTNER],
      rates: [{ from: 'EUR', to: 'JPY', rate: 161.37 }],
    }),
    aRecord('events', { kind: 'date', place: 'Kyoto', projectId: project.id }),
  ];
  const day = fc.nat(120).map(count => addDays('2027-12-01', count));
  const range = fc
    .tuple(day, fc.nat(70))
    .map(([from, length]) => ({ from, to: addDays(from, length) }));
  const cost = fc
    .record({
      amount: fc.oneof(
        fc.integer({ min: 1, max: 9 }),
        fc.integer({ min: 1, max: 99_999_999 }),
      ),
      currency: fc.constantFrom('JPY', 'EUR'),
      date: day,
      category: fc.constantFrom('Food', 'food', 'home', ''),
      eventId: fc.constantFrom(null, project.id, ...events.map(({ id }) => id)),
      projectId: fc.constantFrom(null, project.id),
      percent: fc.option(fc.nat(100), { freq: 2 }),
      period: fc.option(range, { freq: 2 }),
    })
    .map(({ percent, period, ...fields }) =>
      aCost({
        ...fields,
        splits: [
          ...(percent === null
            ? []
            : [percentRow(percent, ME), percentRow(100 - percent)]),
          ...(period ? [periodRow(period.from, period.to)] : []),
        ],
      }),
    );
  const filter = fc.constantFrom(
    {},
    { category: 'FOOD' },
    { tag: 'sea' },
    { place: 'kyoto' },
    { eventKind: 'trip' },
    { projectId: project.id },
    { weekday: 6 },
    { onDate: true },
  );
  const queries = fc
    .tuple(
      fc.record(
        {
          range,
          currency: fc.constantFrom('JPY', 'EUR'),
          basis: fc.constantFrom('mine', 'total'),
        },
        { requiredKeys: [] },
      ),
      filter,
    )
    .map(parts => Object.assign({}, ...parts));

  fc.assert(
    fc.property(
      fc.array(cost, { maxLength: 25, size: 'max' }),
      queries,
      (costs, query) => {
        const ledger = ledgerOf({ costs, events, projects: [project] });
        const behind = narrower =>
          sum(
            costPartsOf(ledger, viewer, { ...query, ...narrower }).map(
              row => row.amount,
            ),
          );
        const { amount, byMonth, byCategory } = spendingOf(
          ledger,
          viewer,
          query,
        );
        const byDay = spendingByDay(ledger, viewer, query);

        expect(
          [byMonth, byCategory, byDay].map(marks => sum(marks.values())),
        ).toEqual([amount, amount, amount]);
        expect(behind({})).toBe(amount);
        byCategory.forEach((value, category) =>
          expect(behind({ category })).toBe(value),
        );
        byMonth.forEach((value, month) => {
          const whole = monthRange(month);
          const { from, to } = query.range ?? whole;
          expect(
            behind({
              range: {
                from: [from, whole.from].sort()[1],
                to: [to, whole.to].sort()[0],
              },
            }),
          ).toBe(value);
        });
        [...byDay]
          .slice(0, 5)
          .forEach(([date, value]) =>
            expect(behind({ range: { from: date, to: date } })).toBe(value),
          );
      },
    ),
    { seed: 3, numRuns: 200 },
  );
});

it('loses nothing: the whole history is the sum of what was paid', () => {
  const costs = [7, 3100, 99_999_999].map((amount, index) =>
    aCost({ amount, splits: [periodRow('2027-01-30', `203${index}-03-01`)] }),
  );
  expect(spendingOf(ledgerOf({ costs }), viewer, {}).amount).toBe(100_003_106);
});

it.each([
  ['nothing', [], 'JPY'],
  ['yen in the newest month', ['EUR', 'JPY'], 'JPY'],
  ['yen only in an older month', ['JPY', 'EUR'], 'JPY'],
  ['no yen', ['EUR', 'EUR'], 'EUR'],
])('leads with the right currency for %s', (_, currencies, expected) => {
  const costs = currencies.map((currency, index) =>
    aCost({ currency, date: `2027-0${index + 1}-05` }),
  );
  expect(leadingCurrency(ledgerOf({ costs }), viewer)).toBe(expected);
});
