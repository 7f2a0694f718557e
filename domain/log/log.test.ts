import { addDays } from '../dates/days';
import { generateLife } from '../demo/generate';
import { eventsToRate } from '../events/list';
import { budgetFor } from '../goals/dates';
import { reportOf } from '../goals/overview';
import { streakLengths } from '../goals/streaks';
import { paceOf } from '../reports/pace';
import { occurrenceId } from '../tasks/occurrence';
import {
  anId,
  aRecord,
  aViewer,
  ledgerOf,
  ME,
  PARTNER,
  periodRow,
} from '../testing';
import { finish } from '../work';
import { spendingNow, usualMonthNow } from './spending';
import { streaksOf } from './streaks';
import { usualCosts, usualCostToday } from './usualCosts';
import { weekOf } from './week';

const viewer = aViewer();
const { today } = viewer;
const ago = days => addDays(today, -days);
const at = days => `${ago(days)}T10:00:00+09:00`;
const cost = (days, amount, fields = {}) =>
  aRecord('costs', { date: ago(days), amount, ...fields });
const goal = (value, fields) =>
  aRecord('goals', {
    startsOn: ago(100),
    targets: [{ from: ago(100), value }],
    ...fields,
  });
const trip = aRecord('events', { kind: 'trip', startAt: at(1), endAt: at(-2) });

describe('what today has cost', () => {
  const budget = goal(100_000, budgetFor(trip));
  const onTrip = (...costs) =>
    spendingNow(
      ledgerOf({
        events: [trip],
        goals: [budget],
        costs: costs.map(each => ({ ...each, eventId: trip.id })),
      }),
      viewer,
    );

  it('stands beside the month so far, against a limit on all spending', () => {
    const limit = { kind: 'spend', period: 'month' };
    const ledger = ledgerOf({
      costs: [cost(0, 500), cost(3, 2000), cost(-2, 9000), cost(20, 70)],
      goals: [
        goal(5000, { ...limit, title: 'Fun', filter: { category: 'fun' } }),
        goal(80_000, { ...limit, title: 'Total' }),
      ],
    });
    expect(spendingNow(ledger, viewer)).toMatchObject({
      today: { amount: 500 },
      whole: { amount: 2500 },
      limit: { period: { target: 80_000, value: 2500 } },
    });
    expect(weekOf(ledger, viewer).goals).toMatchObject([
      { goal: { title: 'Fun' } },
    ]);
  });

  it('is held against no usual month in a new account', () => {
    const ledger = ledgerOf({ costs: [cost(0, 500), cost(2, 800)] });
    expect(usualMonthNow(ledger, viewer)).toBeNull();
  });

  it.each(['2027-03-15', '2027-03-30', '2027-03-31'])(
    'is held against the usual month of the cost report on %s',
    day => {
      const costs = Array.from({ length: 150 }, (_, days) =>
        cost(days - 16, 100 + days),
      );
      const [ledger, now] = [ledgerOf({ costs }), aViewer({ today: day })];
      const { usual, running, standing } = paceOf(ledger, now, '2027-03', {});
      expect(usualMonthNow(ledger, now)).toEqual({
        whole: usual[30],
        byToday: usual[running.length - 1],
        approximate: false,
        standing,
      });
    },
  );

  it('takes today’s costs from today’s part of a budget, in full', () => {
    const earlier = [cost(30, 40_000), cost(1, 12_000), cost(-2, 18_000)];
    expect(onTrip(...earlier).trip).toMatchObject({
      day: 2,
      days: 4,
      leftToday: 10_000,
    });
    expect(onTrip(...earlier, cost(0, 3000)).trip.leftToday).toBe(7000);
    expect(onTrip(...earlier, cost(0, 11_000)).trip.leftToday).toBe(-1000);
  });

  it('keeps the budget of a trip that was made longer', () => {
    const goals = [{ ...budget, endsOn: ago(1) }];
    const { trip: now } = spendingNow(
      ledgerOf({ events: [trip], goals }),
      viewer,
    );
    expect(now.leftToday).toBe(33_333);
  });

  it('leaves no figure for today while money has no rate', () => {
    expect(onTrip(cost(1, 900, { currency: 'EUR' })).trip.leftToday).toBeNull();
  });
});

describe('the usual costs', () => {
  const twice = (note, fields = {}) =>
    [2, 5].map(days => cost(days, 300, { note, ...fields }));
  const notesOf = records =>
    usualCosts(ledgerOf(records), viewer).map(({ note }) => note);

  it('are the user’s own habits at one price, and no bills or refunds', () => {
    const over = aRecord('events', { startAt: at(5), endAt: at(2) });
    const costs = [
      ...twice('Bus'),
      ...twice('coffee'),
      cost(1, 300, { note: 'Coffee' }),
      ...[1, 2, 3, 4].map(days => cost(days, 900 + days, { note: 'Lunch' })),
      ...[3, 33].map(days => cost(days, 90_000, { note: 'Rent' })),
      ...twice('Bottles', { refund: true }),
      ...twice('Gym', { repeatingId: anId() }),
      ...twice('Pass', { splits: [periodRow(ago(9), ago(1))] }),
      ...twice('Theirs', { ownerId: PARTNER }),
      ...twice('Tram', { eventId: over.id }),
    ];
    expect(notesOf({ costs, events: [over] })).toEqual(['Coffee', 'Bus']);
  });

  it('keep their places through the day', () => {
    const costs = [...twice('Bus'), ...twice('Tea')];
    const more = [0, 0].map(days => cost(days, 300, { note: 'Tea' }));
    expect(notesOf({ costs: [...costs, ...more] })).toEqual(['Bus', 'Tea']);
  });

  it('are logged for today, as part of a trip under way', () => {
    const ledger = ledgerOf({ events: [trip], costs: twice('Tea') });
    const [tea] = usualCosts(ledger, viewer);
    const alone = { id: ME, partnerId: null, linkedAt: null };
    expect(usualCostToday(ledger, viewer, alone, tea)).toMatchObject({
      amount: 300,
      date: today,
      eventId: trip.id,
    });
  });
});

describe('the week', () => {
  /** One letter a day, ending today: done, skipped, missed or open. */
  const routine = (title, days) => {
    const seriesId = anId();
    return [...days].map((letter, index) => {
      const daysAgo = days.length - 1 - index;
      return aRecord('tasks', {
        id: index ? occurrenceId(seriesId, ago(daysAgo)) : seriesId,
        title,
        seriesId,
        recurrence: { type: 'daily' },
        scheduledOn: ago(daysAgo),
        dueAt: at(daysAgo),
        doneAt: letter === 'd' ? at(daysAgo) : null,
        skipped: letter === 's',
        missed: letter === 'm',
      });
    });
  };
  const statesOf = ({ cells }) => cells.map(({ state }) => state).join(' ');

  it('shows a habit once, and a rare routine as a task', () => {
    const stretch = routine('Stretch', 'dmsdo');
    const filter = { seriesId: stretch[0].id };
    const rent = {
      title: 'Rent',
      recurrence: { type: 'monthly', monthDay: 15 },
    };
    const week = weekOf(
      ledgerOf({
        tasks: [...stretch, aRecord('tasks', { ...rent, dueAt: at(0) })],
        goals: [goal(1, { kind: 'tasks', period: 'day', filter })],
      }),
      viewer,
    );
    expect(week).toMatchObject({
      tasks: [{ title: 'Rent' }],
      habits: [{ title: 'Stretch', progress: { period: { target: 1 } } }],
      goals: [],
    });
    expect(statesOf(week.habits[0])).toBe(
      'off off done missed skipped done due',
    );
  });

  it('ticks a daily goal only on the days that reached it', () => {
    const pages = goal(20, {
      kind: 'checkIn',
      period: 'day',
      startsOn: ago(3),
    });
    const entry = (days, value) =>
      aRecord('goal-entries', { goalId: pages.id, date: ago(days), value });
    const ledger = ledgerOf({
      goals: [pages],
      'goal-entries': [entry(3, 5), entry(1, 10), entry(1, 10)],
    });
    expect(statesOf(weekOf(ledger, viewer).habits[0])).toBe(
      'free free free partly missed done due',
    );
  });

  it('counts a streak across months and skips, back to the last miss', () => {
    const ledger = ledgerOf({
      tasks: routine('Run', `dm${'d'.repeat(50)}sdo`),
    });
    const [streak] = finish(
      streaksOf(ledger, viewer, weekOf(ledger, viewer)),
    ).values();
    expect(streak.count).toBe(51);
  });

  it('gives each goal the streak of its own page', () => {
    const ledger = ledgerOf(
      generateLife({ seed: 1, today, userId: ME, partnerId: PARTNER }),
    );
    const week = weekOf(ledger, viewer);
    const streaks = finish(streaksOf(ledger, viewer, week));
    expect(week.goals.length).toBeGreaterThan(1);
    for (const { goal: each } of week.goals) {
      expect(streaks.get(each.id)).toEqual(
        streakLengths(reportOf(ledger, each, viewer).periods).current,
      );
    }
  });
});

it('asks for the rating of the user’s own events that have just ended', () => {
  const events = [
    { title: 'Asked', startAt: at(2) },
    { title: 'Rated', startAt: at(2), rating: 3 },
    { title: 'Theirs', startAt: at(2), ownerId: PARTNER },
    { title: 'Household', startAt: at(2), household: true },
    { title: 'Long ago', startAt: at(8) },
    { title: 'Under way', startAt: at(2), endAt: at(-1) },
  ].map(fields => aRecord('events', fields));
  expect(eventsToRate(ledgerOf({ events }), viewer)).toMatchObject([
    { title: 'Asked' },
  ]);
});

it('reads no old month of costs or tasks to draw Log', () => {
  const ledger = ledgerOf(
    generateLife({ seed: 1, today, userId: ME, partnerId: PARTNER }),
  );
  const read = new Set();
  const watched = { ...ledger };
  for (const entity of ['costs', 'tasks']) {
    watched[entity] = Object.fromEntries(
      Object.entries(ledger[entity]).map(([key, shelf]) => [
        key,
        {
          get rows() {
            read.add(key);
            return shelf.rows;
          },
        },
      ]),
    );
  }
  spendingNow(watched, viewer);
  usualCosts(watched, viewer);
  weekOf(watched, viewer);
  expect(
    [...read].filter(key => key < '2027-01' && !/spread|open/.test(key)),
  ).toEqual([]);
});
