import { monthRange, yearRange } from '../dates/days';
import { budgetOf } from '../goals/budget';
import { budgetFor } from '../goals/dates';
import { eventHistoryOf, groupsOf } from '../subjects/events';
import { aRecord, aViewer, ledgerOf } from '../testing';
import { dimensionsOf, measureOf, measureSums, sumWithin } from './dimensions';
import { costPerDay, costRankOf, phasesOf, slicesOf } from './eventCost';
import { peerComparisonOf } from './eventPeers';
import { costedEvents, eventsByMonth, figuresOf } from './events';
import { ALL_TIME } from './period';
import { eventsOf, pastEvents } from './records';
import { bestValue, ratedEvents } from './value';

const viewer = aViewer();
const groupsBy = (ledger, facet, range = ALL_TIME) =>
  groupsOf(
    eventHistoryOf(ledger, viewer, {}, { unit: 'days', range }),
    viewer,
    facet,
  );
const anEvent = (from, fields = {}, to = from) =>
  aRecord('events', {
    startAt: `${from}T10:00:00+09:00`,
    endAt: `${to}T18:00:00+09:00`,
    ...fields,
  });
const costOf = (event, amount, fields = {}) =>
  aRecord('costs', {
    eventId: event.id,
    amount,
    date: event.startAt.slice(0, 10),
    ...fields,
  });
const detail = (key, value) => ({ dimensions: [{ key, value }] });

it('counts a trip once, in the month that it starts, and leaves out planned ones', () => {
  const trip = anEvent('2026-12-30', {}, '2027-01-02');
  const ledger = ledgerOf({ events: [trip, anEvent('2027-04-01')] });
  expect([...eventsByMonth(pastEvents(ledger, viewer, {}))]).toEqual([
    ['2026-12', [trip]],
  ]);
  expect(pastEvents(ledger, viewer, { range: yearRange(2027) })).toEqual([]);
  expect(figuresOf(costedEvents(ledger, viewer, {}), viewer)).toMatchObject({
    count: 1,
    days: 4,
  });
});

describe('a breakdown', () => {
  const events = [
    anEvent(
      '2027-03-01',
      {
        rating: 5,
        tags: ['Food', 'food', 'sea'],
        place: 'Kyoto',
        ...detail('With', 'Partner'),
      },
      '2027-03-03',
    ),
    anEvent('2027-03-02', {
      tags: ['food '],
      place: ' kyoto',
      ...detail('ＷＩＴＨ', 'partner'),
    }),
    anEvent('2027-03-09', {
      rating: 4,
      tags: ['ＦＯＯＤ'],
      ...detail('with ', 'Friends'),
    }),
  ];
  const costs = [
    costOf(events[0], 9000, { date: '2027-01-05' }),
    costOf(events[1], 1000),
  ];
  const ledger = ledgerOf({ events, costs });
  const range = monthRange('2027-03');

  it('gives count, days, rating, total and typical cost, and an unrated event lowers nothing', () => {
    expect(groupsBy(ledger, { by: 'tag' }, range)[0]).toMatchObject({
      key: 'food',
      count: 3,
      days: 4,
      rating: 4.5,
      total: { amount: 10_000 },
      typical: 5000,
    });
  });

  it.each([
    [{ by: 'kind' }, { other: 3 }],
    [{ by: 'tag' }, { food: 3, sea: 1 }],
    [{ by: 'place' }, { kyoto: 2 }],
    [
      { by: 'dimension', key: 'with' },
      { partner: 2, friends: 1 },
    ],
  ])(
    'by %j folds spellings, and leads to exactly its events',
    (facet, expected) => {
      const groups = groupsBy(ledger, facet, range);
      expect(
        Object.fromEntries(groups.map(({ key, count }) => [key, count])),
      ).toEqual(expected);
      for (const { conditions, count } of groups) {
        expect(eventsOf(ledger, { ...conditions, range })).toHaveLength(count);
      }
    },
  );
});

describe('a numeric dimension', () => {
  it.each([
    ['12 km', { value: 12, unit: 'km' }],
    ['12,5km', { value: 12.5, unit: 'km' }],
    ['1,200 m', { value: 1200, unit: 'm' }],
    ['0,125 l', { value: 0.125, unit: 'l' }],
    ['-3 °c', { value: -3, unit: '°c' }],
    ['4', { value: 4, unit: '' }],
    ['sunny', null],
    ['10:30', null],
    ['2027-03-01', null],
  ])('reads %s', (text, expected) => {
    expect(measureOf(text)).toEqual(expected);
  });

  it.each([
    [['12 km', '３．５ＫＭ', '4', 'far'], [[19.5, 'km']]],
    [
      ['12 km', '8 km', '5 mi'],
      [
        [20, 'km'],
        [5, 'mi'],
      ],
    ],
  ])('sums %j by unit', (values, expected) => {
    const events = values.map(value =>
      anEvent('2027-03-01', detail('Distance', value)),
    );
    const sums = measureSums(events, 'distance').map(sum =>
      sumWithin(sum, ALL_TIME),
    );
    expect(dimensionsOf(events)).toMatchObject([
      { key: 'distance', isNumeric: true },
    ]);
    expect(sums.map(({ value, unit }) => [value, unit])).toEqual(expected);
  });
});

it('names as best value the liked event with the least cost per star', () => {
  const rows = [
    ['letdown', 2, 100],
    ['picnic', 4, 1200],
    ['boats', 5, 1400],
    ['unrated', null, 10],
    ['abroad', 5, 1600],
  ];
  const events = rows.map(([title, rating]) =>
    anEvent('2027-03-01', { title, rating }),
  );
  const costs = [
    ...rows.map(([, , amount], index) => costOf(events[index], amount)),
    costOf(events[4], 9000, { currency: 'EUR' }),
  ];
  const costed = costedEvents(ledgerOf({ events, costs }), viewer, {});
  expect(ratedEvents(costed)).toHaveLength(3);
  expect(bestValue(costed).map(({ event }) => event.title)).toEqual([
    'boats',
    'picnic',
  ]);
});

it('gives the time since the last of a kind, and the usual gap', () => {
  const dates = [
    '2027-02-01',
    '2027-02-08',
    '2027-02-08',
    '2027-02-15',
    '2027-03-10',
    '2027-03-20',
  ];
  const events = [
    ...dates.map(day => anEvent(day, { kind: 'date' })),
    anEvent('2027-03-14', { kind: 'trip' }, '2027-03-18'),
  ];
  expect(groupsBy(ledgerOf({ events }), { by: 'kind' })).toMatchObject([
    { key: 'date', recency: { daysSince: 5, usualGap: 7, last: events[4] } },
    { key: 'trip', recency: { daysSince: 0, usualGap: null } },
  ]);
});

describe("an event's cost", () => {
  const trip = anEvent('2027-03-01', { kind: 'trip' }, '2027-03-03');
  const others = [
    anEvent('2026-05-01', { kind: 'trip' }),
    anEvent('2026-08-01', { kind: 'trip' }),
    anEvent('2026-09-01', { kind: 'date' }),
    anEvent('2027-09-01', { kind: 'trip' }),
  ];
  const costs = [
    costOf(trip, 6000, { date: '2027-01-15' }),
    costOf(trip, 3000, { date: '2027-03-03' }),
    ...[4000, 12_000, 500, 90_000].map((amount, index) =>
      costOf(others[index], amount),
    ),
  ];
  const ledger = ledgerOf({ events: [trip, ...others], costs });

  it('goes by day, with what was paid beforehand set apart', () => {
    expect(slicesOf(ledger, viewer, trip, {}).map(day => day.amount)).toEqual([
      0, 0, 3000,
    ]);
    expect(phasesOf(ledger, viewer, trip, {})).toMatchObject({
      before: { amount: 6000 },
      during: { amount: 3000 },
      after: { amount: 0 },
    });
    expect(costPerDay(trip, 9000)).toBe(3000);
  });

  it.each([
    ['2027-06-01', 4],
    ['2040-03-01', 14],
    ['2200-03-01', 19],
  ])('goes by few bars, which add up, when it ends on %s', (end, count) => {
    const long = { ...trip, endAt: `${end}T10:00:00+09:00` };
    const slices = slicesOf(
      ledgerOf({ events: [long], costs }),
      viewer,
      long,
      {},
    );
    expect(slices).toHaveLength(count);
    expect(slices.reduce((sum, { amount }) => sum + amount, 0)).toBe(3000);
  });

  it('is placed among them by cost a day, length and rating, but not beside money with no rate', () => {
    const rated = { ...others[0], rating: 4 };
    const events = [trip, rated, ...others.slice(1)];
    const place = more =>
      peerComparisonOf(
        ledgerOf({ events, costs: [...costs, ...more] }),
        viewer,
        trip,
        {},
      );
    expect(place([]).typical).toMatchObject({
      perDay: 8000,
      days: 1,
      rating: 4,
    });
    expect(place([costOf(others[1], 100, { currency: 'EUR' })])).toMatchObject({
      others: [{ event: rated }],
      unconverted: 1,
      typical: { perDay: null },
    });
    expect(place([costOf(trip, 100, { currency: 'EUR' })])).toBeNull();
    expect(peerComparisonOf(ledger, viewer, others[3], {})).toBeNull();
  });

  it.each([
    [12_000, [], { left: 3000, aDay: 2000 }],
    [5000, [], { left: -4000, aDay: null }],
    [
      12_000,
      [{ refund: true, date: '2027-03-09' }],
      { left: 3600, aDay: 2200 },
    ],
    [12_000, [{ currency: 'EUR' }], { left: null, aDay: 2000 }],
  ])(
    'is held against a budget of %d, with %j more',
    (value, more, expected) => {
      const goal = aRecord('goals', {
        ...budgetFor(trip),
        targets: [{ from: '2027-03-01', value }],
      });
      const budgeted = ledgerOf({
        events: [trip, ...others],
        costs: [...costs, ...more.map(fields => costOf(trip, 600, fields))],
        goals: [goal],
      });
      expect(budgetOf(budgeted, viewer, trip)).toMatchObject(expected);
      expect(budgetOf(budgeted, viewer, others[0])).toBeNull();
    },
  );

  it('stands among the past events of its kind, once there are any', () => {
    expect(costRankOf(ledger, viewer, trip, {})).toEqual({
      rank: 2,
      count: 3,
      typical: 8000,
    });
    expect(costRankOf(ledger, viewer, others[2], {})).toBeNull();
  });
});
