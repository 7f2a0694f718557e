import fc from 'fast-check';

import { addDays } from '../dates/days';
import { generateLife } from '../demo/generate';
import { recordsOf } from '../reports/records';
import { aViewer, ledgerOf, ME, PARTNER } from '../testing';
import { periodsWithin } from './history';
import { milestonesOf } from './milestones';
import { recentReportOf } from './overview';
import { runningTotalOf } from './runningTotal';
import { groupPeriods, rangesOf, stepOfBars } from './steps';
import { bestStreaks, trackRecordOf } from './streaks';
import { successRateOf } from './successRate';
import { daysCounted, marginOf, queriesOver, sumOf } from './sum';
import { aGoal, costs, entries, history } from './testing';

const viewer = aViewer();

/** A daily goal whose days, up to yesterday, went as spelled: `x` is met. */
const daily = spelled => {
  const start = addDays(viewer.today, -spelled.length);
  const goal = aGoal('checkIn', 'day', start, 1);
  const met = [...spelled].flatMap((sign, index) =>
    sign === 'x' ? [[addDays(start, index), 1]] : [],
  );
  const records = entries(goal, ...met);
  return { goal, records, periods: history(goal, records) };
};

describe('milestones', () => {
  const of = (goal, records) => milestonesOf(goal, history(goal, records));

  it('are round totals, dated by the day that passed them', () => {
    const goal = aGoal('checkIn', 'week', '2027-01-04', 20);
    const records = entries(
      goal,
      ['2027-01-05', 240],
      ['2027-01-20', 10],
      ['2027-02-02', 700],
    );
    expect(of(goal, records)).toMatchObject({
      passed: [
        { value: 250, day: '2027-01-20' },
        { value: 750, day: '2027-02-02' },
      ],
      next: 1000,
    });
  });

  it('show the one that was promised, once it is reached', () => {
    const goal = aGoal('checkIn', 'year', '2027-01-01', 20);
    const at = total => of(goal, entries(goal, ['2027-01-05', total]));
    for (let { next } = at(1); next < 1e5; next = at(next).next) {
      expect(at(next).passed.at(-1).value).toBe(next);
    }
  });

  it('are quarters of a one-off target, and money taken out takes one back', () => {
    const goal = aGoal('checkIn', 'once', '2027-01-01', 400);
    const records = entries(
      goal,
      ['2027-01-05', 120],
      ['2027-02-01', 100],
      ['2027-03-01', -50],
    );
    expect(of(goal, records)).toMatchObject({
      passed: [{ value: 100, day: '2027-01-05' }],
      next: 200,
    });
  });

  it("count a limit's periods met, not its spending", () => {
    const goal = aGoal('spend', 'month', '2027-01-01', 500);
    const records = { costs: costs(['2027-01-05', 400], ['2027-02-05', 700]) };
    expect(of(goal, records)).toMatchObject({ now: 1, passed: [], next: 5 });
  });
});

it.each([
  [[], { value: -100, count: 2 }],
  [[['2027-02-06', 900, { currency: 'EUR' }]], null],
])(
  "sums how a limit's closed periods went, given all of the money",
  (more, margin) => {
    const goal = aGoal('spend', 'month', '2027-01-01', 500);
    const spent = costs(
      ['2027-01-05', 400],
      ['2027-02-05', 700],
      ['2027-03-05', 9000],
      ...more,
    );
    const found = marginOf(goal, history(goal, { costs: spent }), viewer.today);
    expect(found && { value: found.value, count: found.count }).toEqual(margin);
  },
);

it('ranks streaks, keeping the current one among them', () => {
  const { periods } = daily('xx.xxxx.x.xxx.x');
  expect(
    bestStreaks(periods, 2).map(each => [each.periods.length, each.isCurrent]),
  ).toEqual([
    [4, false],
    [3, false],
    [1, true],
  ]);
});

describe('how well a goal is kept', () => {
  const of = spelled => {
    const { goal, periods } = daily(spelled);
    return successRateOf(goal, periods);
  };

  it('is not drawn from two results, nor compared with a short past', () => {
    expect(of('x.').line).toEqual([]);
    expect(of('x.x')).toMatchObject({
      line: [{ met: 2, of: 3 }],
      before: null,
    });
  });

  it('compares the latest results with as many before them', () => {
    const { line, before } = of('x..'.repeat(10) + 'xx.'.repeat(10));
    expect([before, line.at(-1)]).toMatchObject([
      { met: 10, of: 30 },
      { met: 20, of: 30 },
    ]);
  });
});

it.each([
  [1, 1, 'day'],
  [7, 1, 'day'],
  [3653, 3, 'quarter'],
])('draws %i days with %i ranges, and bars by the %s', (days, ranges, step) => {
  const { goal, periods } = daily('x'.repeat(days));
  const { points } = runningTotalOf(goal, periods, viewer);
  expect(rangesOf(goal, periods.length)).toHaveLength(ranges);
  expect(stepOfBars(goal, periods)).toBe(step);
  expect(groupPeriods(periods, step, 1).flat()).toEqual(periods);
  expect(points.length).toBeGreaterThanOrEqual(7);
  expect(points.find(({ day }) => day === viewer.today).total).toBe(days);
});

it('gives every point and bar the records that add up to it, across a pause and a new filter', () => {
  const life = generateLife({
    seed: 7,
    today: viewer.today,
    userId: ME,
    partnerId: PARTNER,
  });
  const ledger = ledgerOf(life);
  const sumBehind = query =>
    recordsOf(ledger, viewer, query).records.reduce(
      (sum, row) => sum + (row.amount ?? row.value ?? 1),
      0,
    );
  const ago = fc
    .integer({ min: 1, max: 400 })
    .map(days => addDays(viewer.today, -days));

  fc.assert(
    fc.property(
      fc.constantFrom(...life.goals),
      ago,
      ago,
      (base, pausedOn, replacedOn) => {
        const goal = {
          ...base,
          pauses: [{ from: pausedOn, to: addDays(pausedOn, 20) }],
          pastFilters: [
            {
              category: 'groceries',
              tag: base.kind === 'events' ? 'cinema' : null,
              replacedOn,
            },
          ],
        };
        const periods = periodsWithin(ledger, goal, viewer);
        const queryWithin = queriesOver(ledger, goal, viewer, periods);
        const { from } = daysCounted(periods);
        for (const { day, total } of runningTotalOf(goal, periods, viewer)
          .points) {
          if (total !== null) {
            expect(sumBehind(queryWithin({ from, to: day }))).toBe(total);
          }
        }
        for (const group of groupPeriods(periods, 'quarter', 1)) {
          expect(sumBehind(queryWithin(daysCounted(group)))).toBe(
            sumOf(group).value,
          );
        }
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

it('lists of a spread cost only the days on which the filter took it', () => {
  const goal = aGoal('spend', 'month', '2026-11-01', 9000, {
    filter: { category: 'fun' },
    pastFilters: [{ category: 'home', replacedOn: '2026-12-05' }],
  });
  const splits = [
    { mode: 'period', periodStart: '2026-11-01', periodEnd: '2026-12-31' },
  ];
  const records = {
    costs: costs(['2026-11-01', 6100, { category: 'home', splits }]),
  };
  const ledger = ledgerOf(records);
  const periods = history(goal, records);
  const whole = queriesOver(
    ledger,
    goal,
    viewer,
    periods,
  )(daysCounted(periods));
  expect(sumOf(periods).value).toBe(3000);
  expect(recordsOf(ledger, viewer, whole).records).toMatchObject([
    { amount: 3000 },
  ]);
});

it.each([
  'x',
  '.' + 'x'.repeat(19),
  'x.' + 'x'.repeat(20),
  'x'.repeat(300),
  'x'.repeat(99) + '.' + 'x'.repeat(70),
])(
  'gives a list the latest periods and the streak that the whole history has (%#)',
  spelled => {
    const { goal, periods, records } = daily(spelled);
    const recent = recentReportOf(ledgerOf(records), goal, viewer).periods;
    expect(recent).toEqual(periods.slice(-recent.length));
    expect(trackRecordOf(recent).current).toBe(trackRecordOf(periods).current);
  },
);
