import { addMonths, monthRange, yearRange } from '../dates/days';
import { splitEvents } from '../events/list';
import { findPatterns } from '../patterns/find';
import { reviewOf } from '../review/review';
import { aRecord, aViewer, ledgerOf, periodRow } from '../testing';
import { calendarOf, shadesFor } from '../timeline/calendar';
import { timelineOf } from '../timeline/timeline';
import { costSummary } from './costs';
import { costRankOf } from './eventCost';
import { costedEvents, figuresOf } from './events';
import { doubtAbout } from './grounds';
import { paceOf } from './pace';
import { daysOf } from './period';
import { recencyOf } from './recency';
import { pastEvents, recordsOf } from './records';
import { bestValue } from './value';

const viewer = aViewer({ today: '2027-01-06' });
const month = anchor => ({ unit: 'month', anchor });
const cost = (date, amount, fields = {}) =>
  aRecord('costs', { date, amount, ...fields });
const daily = (from, to, amount = 3000, fields = {}) =>
  daysOf({ from, to }).map(day => cost(day, amount, fields));
const monthly = (first, count, day) =>
  Array.from({ length: count }, (_, step) =>
    cost(`${addMonths(first, step)}-${day}`, 1500, { category: 'home' }),
  );
const event = (title, from, to = from, fields = {}) =>
  aRecord('events', {
    title,
    kind: 'trip',
    startAt: `${from}T10:00:00Z`,
    endAt: `${to}T10:30:00Z`,
    ...fields,
  });
const paid = (on, amount, currency = 'JPY') =>
  cost(on.startAt.slice(0, 10), amount, { eventId: on.id, currency });

describe('a period that was really logged', () => {
  const october = daily('2026-10-01', '2026-10-31');

  it.each([
    ['logging began on the 8th', daily('2026-11-08', '2026-11-30'), true],
    ['logging began on the 9th', daily('2026-11-09', '2026-11-30'), false],
    ['it was given up on the 3rd', daily('2026-10-01', '2026-11-03'), false],
    ['a few days went unlogged', daily('2026-10-01', '2026-11-23'), true],
    [
      'it resumed on the 20th',
      [...october, ...daily('2026-11-20', '2026-11-30')],
      false,
    ],
    ['it is empty', [...october, ...daily('2026-12-01', '2026-12-31')], false],
    ['only rent is ever logged', monthly('2026-09', 4, 25), true],
    ['it holds one stray cost', [cost('2026-11-02', 900)], false],
  ])('is judged where %s', (_, costs, isLogged) => {
    expect(
      doubtAbout(ledgerOf({ costs }), viewer, monthRange('2026-11'))?.reason,
    ).toBe(isLogged ? undefined : 'notLogged');
  });

  it('is not December with one cost on the 28th', () => {
    const ledger = ledgerOf({
      costs: [cost('2026-12-28', 500), cost('2027-01-05', 9000)],
    });
    const january = month('2027-01');
    expect(costSummary(ledger, viewer, january, {})).toMatchObject({
      previous: null,
      categories: [{ change: null }],
    });
    expect(paceOf(ledger, viewer, '2027-01', {})).toMatchObject({
      standing: null,
      usual: [],
    });
    expect(reviewOf(ledger, viewer, january).spending.previous).toBeNull();
  });

  it.each([
    [daily('2026-11-28', '2027-01-06'), 1],
    [
      [
        ...daily('2026-11-01', '2027-01-06'),
        cost('2026-03-01', 36_500, {
          splits: [periodRow('2026-03-01', '2027-02-28')],
        }),
      ],
      2,
    ],
  ])('alone makes the usual month (%#)', (costs, months) => {
    expect(paceOf(ledgerOf({ costs }), viewer, '2027-01', {})).toMatchObject({
      months,
      standing: { verdict: 'usual' },
    });
  });

  it('is a year that began a day late, in Overview and Review alike', () => {
    const ledger = ledgerOf({ costs: monthly('2025-01', 24, '02') });
    const year = { unit: 'year', anchor: '2026-01' };
    const { previous } = costSummary(ledger, viewer, year, {});
    expect(previous.range).toEqual(yearRange(2025));
    expect(reviewOf(ledger, viewer, year).spending.previous).toEqual(previous);
  });
});

describe('money with no rate', () => {
  const costs = [
    ...monthly('2026-06', 6, '01'),
    cost('2026-12-01', 10, { category: 'fun' }),
    cost('2026-12-01', 2800, { category: 'home', currency: 'EUR' }),
  ];

  it('stops a comparison, a ranking and a record, but not another category’s change', () => {
    const review = reviewOf(ledgerOf({ costs }), viewer, month('2026-12'));
    expect(review.spending).toMatchObject({
      previous: null,
      doubt: { reason: 'noRate', range: monthRange('2026-12') },
      movers: [],
      top: null,
      categories: [
        { category: 'fun', share: null, change: { difference: 10 } },
        { category: 'home', share: null, change: null },
      ],
    });
    expect(review.bests).toEqual([]);
  });

  it('stops a forecast, until there is a rate', () => {
    const all = [...costs, cost('2027-01-01', 900, { currency: 'EUR' })];
    const paceWith = rates =>
      paceOf(ledgerOf({ costs: all, rates }), viewer, '2027-01', {});
    expect(paceWith([])).toMatchObject({
      standing: null,
      projection: null,
      usual: [],
    });
    expect(paceWith([aRecord('rates')])).toMatchObject({
      projection: 1440,
      approximate: true,
    });
  });

  it('ranks no trip that it could overtake', () => {
    const events = ['Paris', 'Nara', 'Kobe'].map((title, index) =>
      event(title, `2026-12-0${index + 1}`),
    );
    const ledgerWith = taxi =>
      ledgerOf({
        events,
        costs: [
          paid(events[0], 240_000, 'EUR'),
          paid(events[0], taxi),
          paid(events[1], 420),
          paid(events[2], 100),
        ],
      });
    const claims = ledger => [
      reviewOf(ledger, viewer, month('2026-12')).events.costliest?.event.title,
      figuresOf(costedEvents(ledger, viewer, {}), viewer).typical,
    ];
    expect(claims(ledgerWith(30))).toEqual([undefined, null]);
    expect(costRankOf(ledgerWith(30), viewer, events[1], {})).toBeNull();
    expect(claims(ledgerWith(500))).toEqual(['Paris', 420]);
  });
});

it('forecasts no less than what is already logged', () => {
  const costs = [
    ...daily('2026-09-01', '2027-01-06', 100),
    cost('2027-01-20', 200_000),
  ];
  const { projection, course } = paceOf(
    ledgerOf({ costs }),
    viewer,
    '2027-01',
    {},
  );
  expect([course[18], projection]).toEqual([1900, 200_600]);
});

it('reads three equal categories as 34%, 33% and 33%', () => {
  const costs = ['food', 'fun', 'home'].map(category =>
    cost('2027-01-02', 1000, { category }),
  );
  expect(
    costSummary(
      ledgerOf({ costs }),
      viewer,
      month('2027-01'),
      {},
    ).categories.map(({ share }) => share),
  ).toEqual([0.34, 0.33, 0.33]);
});

describe('best value', () => {
  const walk = event('Walk', '2027-01-02', undefined, { rating: 5 });
  const film = event('Film', '2027-01-03', undefined, { rating: 1 });
  const best = events =>
    bestValue(
      costedEvents(ledgerOf({ events, costs: [paid(film, 4000)] }), viewer, {}),
    ).map(each => each.event.title);

  it('may be free, and is never a low rating', () => {
    expect(best([walk, film])).toEqual(['Walk']);
    expect(best([film])).toEqual([]);
  });
});

describe('only what has happened', () => {
  const at = time => ({ ...viewer, now: Date.parse(`2027-01-06T${time}:00Z`) });
  const dates = [
    event('Last week', '2026-12-30', undefined, { kind: 'date' }),
    event('Today', '2027-01-06', undefined, { kind: 'date' }),
  ];
  const ledger = ledgerOf({ events: dates });

  it.each([
    ['09:00', 7, 1, 1],
    ['10:15', 0, 2, 1],
    ['11:00', 0, 2, 0],
  ])('goes by the clock today, at %s', (time, daysSince, begun, upcoming) => {
    expect(recencyOf(pastEvents(ledger, at(time), {}), at(time))).toMatchObject(
      { daysSince },
    );
    expect(
      recordsOf(ledger, at(time), { of: 'events', done: true }).records,
    ).toHaveLength(begun);
    expect(splitEvents(ledger.events, at(time)).upcoming).toHaveLength(
      upcoming,
    );
  });

  it.each([
    ['2027-01-05', '2027-01-25', '2027-01', 2],
    ['2026-12-29', '2027-01-02', '2026-12', 3],
  ])(
    'counts the days of a trip from %s to %s in %s',
    (from, to, anchor, days) => {
      const events = [event('Trip', from, to)];
      expect(
        reviewOf(ledgerOf({ events }), viewer, month(anchor)).events.days,
      ).toBe(days);
    },
  );

  it('ranks no trip before it is over', () => {
    const events = [
      event('Now', '2027-01-05', '2027-01-25'),
      event('Then', '2026-05-01'),
    ];
    const trips = ledgerOf({
      events,
      costs: events.map(each => paid(each, 500)),
    });
    expect(events.map(each => costRankOf(trips, viewer, each, {}))).toEqual([
      null,
      null,
    ]);
  });

  it('counts no payment of a repeating charge that is still to come', () => {
    const costs = monthly('2026-08', 6, 25);
    const [{ charge }] = findPatterns(ledgerOf({ costs }), viewer).patterns;
    expect(charge.costs).toHaveLength(5);
  });
});

describe('the timeline', () => {
  const ledger = ledgerOf({
    costs: [cost('2027-01-02', 300), cost('2027-01-20', 500)],
  });

  it('lists a later day that is asked for, and shades none', () => {
    const range = { from: '2027-01-20', to: '2027-01-20' };
    expect(timelineOf(ledger, viewer, { range }).summary.count).toBe(1);
    expect(calendarOf(ledger, viewer, {}, 2027, 'spending').spent.amount).toBe(
      300,
    );
  });

  it('shades only what its filter lets through', () => {
    const filter = { types: ['tasks'] };
    expect(shadesFor(filter)).toEqual(['activity']);
    expect(
      calendarOf(ledger, viewer, filter, 2027, 'spending').values.size,
    ).toBe(0);
  });
});
