import { aRecord, aViewer, ledgerOf } from '../testing';
import { checkInDayProblem, lastCheckIn } from './checkIn';
import { effectOf } from './effect';
import { currentPeriod } from './history';
import { goalPaceOf } from './pace';
import { runningTotalOf } from './runningTotal';
import { recentPeriodsAgainst, suggestionFor } from './suggest';
import { events } from './testing';

const viewer = aViewer({ today: '2027-04-11' });
const aGoal = (kind, value, fields = {}) =>
  aRecord('goals', {
    kind,
    period: 'month',
    startsOn: '2027-04-01',
    targets: [{ from: '2027-04-01', value }],
    ...fields,
  });
const aCost = (date, amount, fields = {}) =>
  aRecord('costs', { date, amount, ...fields });
const anEntry = (goal, date, value) =>
  aRecord('goal-entries', { goalId: goal.id, date, value });
const pace = (goal, records) =>
  goalPaceOf(goal, currentPeriod(ledgerOf(records), goal, viewer));

describe('pace', () => {
  it.each([
    [11_000, { standing: 'onPace', left: 19_000, daysLeft: 20, perDay: 950 }],
    [11_001, { standing: 'offPace' }],
    [30_001, { standing: 'over', left: -1, perDay: null }],
  ])('of a limit with %i spent', (amount, expected) => {
    const costs = [aCost('2027-04-02', amount)];
    expect(pace(aGoal('spend', 30_000), { costs })).toMatchObject(expected);
  });

  it.each([
    [15_000, { standing: 'offPace', evenShare: 11 / 60 }],
    [25_000, { standing: 'overLater', perDay: null }],
    [45_000, { standing: 'overLater', evenShare: 0 }],
  ])('of a limit with %i logged for later', (amount, expected) => {
    const costs = [aCost('2027-04-02', 6_000), aCost('2027-04-25', amount)];
    expect(pace(aGoal('spend', 30_000), { costs })).toMatchObject(expected);
  });

  it.each([
    [2, 'unpaced'],
    [3, 'offPace'],
  ])('owes no part of an event: none of %i is %s', (target, standing) => {
    expect(pace(aGoal('events', target), {}).standing).toBe(standing);
  });

  it.each([
    ['2027-04-01', 1, 0, 'unpaced'],
    ['2027-04-30', 1, 0, 'offPace'],
    ['2027-04-11', 2, 1, 'onPace'],
  ])(
    'on %s with a target of %i and %i done is %s',
    (today, target, done, standing) => {
      const goal = aGoal('events', target);
      const ledger = ledgerOf({
        events: events(...Array(done).fill('2027-04-01')),
      });
      const period = currentPeriod(ledger, goal, aViewer({ today }));
      expect(goalPaceOf(goal, period).standing).toBe(standing);
    },
  );

  it('allows for costs that are already logged for later in the period', () => {
    const goal = aGoal('spend', 18_000, { startsOn: '2027-03-01' });
    const ledger = ledgerOf({
      costs: [aCost('2027-03-02', 1000), aCost('2027-03-25', 12_000)],
    });
    const { perDay, daysLeft } = goalPaceOf(
      goal,
      currentPeriod(ledger, goal, aViewer()),
    );
    expect([Math.floor(perDay), daysLeft]).toEqual([294, 17]);
  });

  it.each([
    [100, 'noRate'],
    [30_001, 'over'],
  ])(
    'with euros that have no rate, and %i spent, is %s',
    (amount, standing) => {
      const costs = [
        aCost('2027-04-02', amount),
        aCost('2027-04-03', 500, { currency: 'EUR' }),
      ];
      expect(pace(aGoal('spend', 30_000), { costs })).toMatchObject({
        standing,
        perDay: null,
      });
    },
  );

  it.each([
    [110, '2027-04-30'],
    [-5, null],
    [300, null],
    [0.0001, null],
  ])('of a one-off goal at %d finishes on %s', (value, likelyOn) => {
    const goal = aGoal('checkIn', 300, { period: 'once' });
    const records = { 'goal-entries': [anEntry(goal, '2027-04-05', value)] };
    expect(pace(goal, records)).toMatchObject({ likelyOn, daysLeft: null });
  });
});

describe('the editor', () => {
  const goal = aGoal('spend', 1);
  const ledger = ledgerOf({
    costs: [
      aCost('2026-12-05', 14_200),
      aCost('2026-12-20', 14_200),
      aCost('2027-02-05', 90_000),
      aCost('2027-03-05', 31_230),
      aCost('2027-04-05', 5),
    ],
  });

  it('suggests the usual whole period, rounded', () => {
    expect(suggestionFor(ledger, goal, viewer)).toMatchObject({
      usual: 31_230,
      target: 31_000,
    });
    expect(suggestionFor(ledgerOf({}), goal, viewer)).toBeNull();
  });

  it('previews the periods since logging began', () => {
    expect(
      recentPeriodsAgainst(ledger, goal, viewer, 31_000).map(
        row => row.outcome,
      ),
    ).toEqual(['met', 'noData', 'missed', 'missed']);
  });
});

describe('a saved record', () => {
  const all = aGoal('spend', 90_000);
  const fun = aGoal('spend', 5_000, { filter: { category: 'fun' } });
  const effect = (cost, goals) =>
    effectOf(ledgerOf({ goals, costs: [cost] }), viewer, cost);

  it('speaks of the tightest goal that it counts toward', () => {
    const cost = aCost('2027-04-11', 800, { category: 'Fun' });
    expect(effect(cost, [all, fun])).toMatchObject({
      goal: { id: fun.id, currency: 'JPY' },
      period: { value: 800 },
      isCurrent: true,
    });
  });

  it.each([
    ['another category', aCost('2027-04-11', 800), fun],
    ['a day to come', aCost('2027-04-12', 800), all],
    ['another currency', aCost('2027-04-11', 8, { currency: 'EUR' }), all],
    ['an archived goal', aCost('2027-04-11', 8), { ...all, archived: true }],
  ])('says nothing for %s', (_, cost, goal) => {
    expect(effect(cost, [goal])).toBeNull();
  });
});

it('offers the last check-in that added something', () => {
  const goal = aGoal('checkIn', 20, { startsOn: '2027-01-01' });
  const ledger = ledgerOf({
    'goal-entries': [
      anEntry(goal, '2027-02-20', 5),
      anEntry(goal, '2027-02-10', 3),
      anEntry(goal, '2027-03-01', -2),
      anEntry(aGoal('checkIn', 1), '2027-04-01', 9),
    ],
  });
  expect(lastCheckIn(ledger, goal)).toBe(5);
});

it.each([
  ['2027-04-11', null, null],
  ['2027-03-01', null, null],
  ['2027-04-12', null, 'future'],
  ['2027-04-11', '2027-04-10', 'afterEnd'],
])('judges a check-in on %s for a goal ending %s', (day, endsOn, problem) => {
  const goal = aGoal('checkIn', 1, { endsOn });
  expect(checkInDayProblem(goal, day, viewer.today)).toBe(problem);
});

it("draws a one-off goal's running total up to today, and the pace to its deadline", () => {
  const goal = aGoal('checkIn', 181, {
    period: 'once',
    startsOn: '2027-01-01',
    endsOn: '2027-06-30',
  });
  const ledger = ledgerOf({
    'goal-entries': [
      anEntry(goal, '2027-01-20', 50),
      anEntry(goal, '2027-03-01', -20),
    ],
  });
  const period = currentPeriod(ledger, goal, viewer);
  const { points } = runningTotalOf(goal, [period], viewer);
  expect(points.map(({ total }) => total)).toEqual([
    50,
    50,
    30,
    30,
    null,
    null,
  ]);
  expect(points.map(({ aim }) => Math.round(aim))).toEqual([
    31, 59, 90, 101, 151, 181,
  ]);
});
