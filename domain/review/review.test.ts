import { anId, aRecord, aViewer, ledgerOf, periodRow } from '../testing';
import { offeredReviews } from './periods';
import { reviewOf } from './review';

const cost = (date, amount, fields = {}) =>
  aRecord('costs', { date, amount, ...fields });
const event = (day, fields = {}) =>
  aRecord('events', { startAt: `${day}T10:00:00+09:00`, ...fields });
const review = (records, anchor = '2027-03', today = '2027-03-10') =>
  reviewOf(
    ledgerOf(records),
    aViewer({ today }),
    anchor.length === 4
      ? { unit: 'year', anchor: `${anchor}-01` }
      : { unit: 'month', anchor },
  );

it('is empty for a period with nothing in it, or only plans', () => {
  expect(review({}).isEmpty).toBe(true);
  expect(
    review({ events: [event('2027-03-20')], costs: [cost('2027-03-20', 5)] })
      .isEmpty,
  ).toBe(true);
});

describe('spending', () => {
  it('compares 10 March with 1–10 February, and names what moved', () => {
    const costs = [
      cost('2027-02-01', 1000, { category: 'Food' }),
      cost('2027-02-11', 9000, { category: 'food' }),
      cost('2027-03-02', 700, { category: 'ＦＯＯＤ' }),
      cost('2027-03-03', 800, { category: 'fun' }),
    ];
    expect(review({ costs }).spending).toMatchObject({
      previous: {
        range: { from: '2027-02-01', to: '2027-02-10' },
        change: { difference: 500, ratio: 0.5 },
      },
      movers: [
        { category: 'fun', change: { difference: 800, ratio: null } },
        { category: 'food', change: { difference: -300, ratio: -0.3 } },
      ],
    });
  });

  it.each([
    ['2027-03', '2027-02-05'],
    ['2027-03', '2027-03-01'],
    ['2027', '2026-01-20'],
  ])('does not compare %s when logging began on %s', (anchor, began) => {
    const costs = [cost(began, 100), cost('2027-03-05', 100)];
    expect(review({ costs }, anchor).spending.previous).toBeNull();
  });

  it('counts prorated days so far, and keeps currencies apart', () => {
    const costs = [
      cost('2027-03-01', 3100, {
        splits: [periodRow('2027-03-01', '2027-03-31')],
      }),
      cost('2027-03-02', 340, { currency: 'EUR' }),
    ];
    expect(review({ costs }).spending.spent).toMatchObject({
      amount: 1000,
      leftOut: [{ amount: 340, currency: 'EUR' }],
    });
    expect(review({ costs: [costs[1]] }).spending.spent).toMatchObject({
      amount: 340,
      currency: 'EUR',
    });
  });
});

it('names the best-rated and costliest events, and new places', () => {
  const events = [
    event('2027-02-01', { place: 'ueno ', rating: 5 }),
    event('2027-03-01', { place: 'Ueno', rating: 4, title: 'Best' }),
    event('2027-03-02', { place: 'Nara', title: 'Dear' }),
    event('2027-03-03', { rating: 2 }),
    event('2027-03-20', { place: 'Planned', rating: 5 }),
  ];
  const costs = [cost('2027-01-15', 9000, { eventId: events[2].id })];
  expect(review({ events, costs }).events).toMatchObject({
    count: 3,
    rating: 3,
    bestRated: { title: 'Best' },
    costliest: { event: { title: 'Dear' }, cost: { amount: 9000 } },
    newPlaces: [{ place: 'Nara', ids: [events[2].id] }],
  });
});

it('counts a goal’s week across two months once', () => {
  const goals = [aRecord('goals', { startsOn: '2027-03-22' })];
  const records = { goals, events: [event('2027-03-30')] };
  expect(review(records, '2027-03', '2027-04-13').goals).toMatchObject([
    { met: 1, missed: 1 },
  ]);
  expect(review(records, '2027-04', '2027-04-13').goals).toMatchObject([
    { met: 0, missed: 1 },
  ]);
});

it('tallies routines, without what is not yet due', () => {
  const seriesId = anId();
  const task = (day, fields) =>
    aRecord('tasks', {
      seriesId,
      dueAt: `2027-03-${day}T09:00:00+09:00`,
      ...fields,
    });
  const tasks = [
    task('01', { doneAt: '2027-03-02T09:00:00+09:00' }),
    task('03', { doneAt: '2027-03-03T21:00:00+09:00' }),
    task('05', { skipped: true }),
    task('10'),
  ];
  expect(review({ tasks })).toMatchObject({
    tasksDone: 2,
    routines: [{ kept: 1, due: 2, skipped: 1 }],
  });
});

describe('personal bests', () => {
  const months = ['2026-10', '2026-11', '2026-12', '2027-01'];

  it('names the cheapest month only once it is over', () => {
    const costs = [
      ...months.map(month => cost(`${month}-01`, 900)),
      cost('2026-09-28', 1),
      cost('2027-02-01', 800),
      cost('2027-03-01', 5),
    ];
    expect(review({ costs }, '2027-02').bests).toEqual([
      { kind: 'leastSpent' },
    ]);
    expect(review({ costs }).bests).toEqual([]);
  });

  it('needs to beat the past, not equal it', () => {
    const events = [...months, '2027-02', '2027-03', '2027-03'].map(month =>
      event(`${month}-01`),
    );
    expect(review({ events }, '2027-02').bests).toEqual([]);
    expect(review({ events }).bests).toEqual([
      { kind: 'mostEvents', count: 2 },
    ]);
  });

  it('names a longest streak and a highest total', () => {
    const goal = aRecord('goals', {
      kind: 'checkIn',
      period: 'month',
      startsOn: '2026-10-01',
    });
    const entries = months.map((month, index) =>
      aRecord('goal-entries', {
        goalId: goal.id,
        date: `${month}-05`,
        value: index + 1,
      }),
    );
    expect(
      review({ goals: [goal], 'goal-entries': entries }, '2027-01').bests,
    ).toMatchObject([
      { kind: 'streak', count: 4 },
      { kind: 'total', value: 4 },
    ]);
  });
});

it.each([
  ['2027-01-01', ['month', 'year']],
  ['2027-01-08', ['year']],
  ['2027-02-01', []],
  ['2026-12-31', []],
  ['2028-01-02', []],
])('with a cost in December 2026, on %s offers %j', (today, units) => {
  const ledger = ledgerOf({ costs: [cost('2026-12-05', 100)] });
  expect(offeredReviews(ledger, today).map(({ unit }) => unit)).toEqual(units);
});
