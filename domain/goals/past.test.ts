import { recordsOf } from '../reports/records';
import { spendingOf } from '../reports/spending';
import { aRecord, aViewer, ledgerOf, periodRow } from '../testing';
import { archiveGoal, restoreGoal } from './archive';
import { budgetFor } from './dates';
import { currentPeriod, periodQuery } from './history';
import { lostLinkOf } from './overview';
import { goalPaceOf } from './pace';
import { dateThatCutsThePast, reviseGoal } from './revise';
import { streakLengths } from './streaks';
import { pastFiltersNamed } from './terms';
import { aGoal, costs, entries, events, history, outcomes } from './testing';

const viewer = aViewer();
const results = (...args) =>
  history(...args).map(
    ({ value, target, outcome }) => `${value}/${target} ${outcome}`,
  );
const revised = (goal, changes, target = goal.targets[0].value, records = {}) =>
  reviseGoal(ledgerOf(records), goal, { ...goal, ...changes }, target, viewer);

describe('a check-in before the start', () => {
  const goal = aGoal('checkIn', 'week', '2027-03-15', 20);
  const early = entries(goal, ['2027-03-01', 25]);

  it('counts, without the goal being changed', () => {
    expect(outcomes(goal, early)).toEqual(['met', 'missed', 'open']);
    expect(outcomes(goal, {})).toEqual(['open']);
  });

  it('keeps its target when a new one is set', () => {
    const raised = revised(goal, {}, 30, early);
    expect(raised.startsOn).toBe(goal.startsOn);
    expect(history(raised, early).map(row => row.target)).toEqual([20, 20, 30]);
  });
});

describe('a new filter', () => {
  const goal = aGoal('spend', 'month', '2027-01-01', 500, {
    filter: { category: 'fun' },
  });
  const records = {
    costs: ['01', '02', '03'].flatMap(month =>
      costs(
        [`2027-${month}-05`, 100, { category: 'fun' }],
        [`2027-${month}-06`, 900, { category: 'home' }],
      ),
    ),
  };

  it('applies from the current period on, also when changed twice', () => {
    const once = revised(goal, { filter: { category: 'gifts' } });
    const twice = revised(once, { filter: { category: 'home' } });
    expect(twice.pastFilters).toHaveLength(1);
    expect(results(twice, records)).toEqual([
      '100/500 met',
      '100/500 met',
      '900/500 missed',
    ]);
    const query = periodQuery(twice, viewer, history(twice, records)[0]);
    expect(spendingOf(ledgerOf(records), viewer, query).amount).toBe(100);
  });

  it('leaves closed periods the category names that they counted', () => {
    const pastFilters = pastFiltersNamed(goal, name => [name, 'home'], viewer);
    expect(
      history({ ...goal, pastFilters }, records).map(row => row.value),
    ).toEqual([1000, 1000, 100]);
  });

  it('reaches no period of a goal that is over, and nor does a new target', () => {
    const over = { ...goal, endsOn: '2027-03-10' };
    const changed = revised(over, { filter: { category: 'home' } }, 50);
    expect(results(changed, records)).toEqual(results(over, records));
  });
});

describe('new dates', () => {
  const goal = aGoal('events', 'month', '2026-11-01', 1);
  const records = { events: events('2027-01-05') };

  it.each([
    [{ startsOn: '2027-01-01' }, null],
    [{ startsOn: '2026-01-01' }, null],
    [{ startsOn: '2027-02-01' }, 'startsOn'],
    [{ endsOn: '2027-01-02' }, 'endsOn'],
  ])('%j cut the past at %s', (dates, field) => {
    expect(
      dateThatCutsThePast(
        ledgerOf(records),
        goal,
        { ...goal, ...dates },
        viewer,
      ),
    ).toBe(field);
  });

  it('invent no misses for the time that a goal was over', () => {
    const again = revised({ ...goal, endsOn: '2026-11-30' }, { endsOn: null });
    expect(outcomes(again, records).join(' ')).toBe(
      'missed partial paused paused open',
    );
  });
});

describe('days in the archive', () => {
  const goal = aGoal('spend', 'month', '2027-01-01', 10_000);
  const archived = archiveGoal(goal, '2027-01-06');
  const resumed = restoreGoal(archived, '2027-03-10');
  const records = {
    costs: costs(
      ['2027-01-03', 800],
      ['2027-01-20', 700],
      ['2027-03-05', 25_000],
      ['2027-03-12', 300],
    ),
  };

  it('count neither way, before or after resuming', () => {
    expect(results(archived, records)).toEqual(['800/10000 partial']);
    expect(results(resumed, records)).toEqual([
      '800/10000 partial',
      '0/10000 paused',
      '300/10000 open',
    ]);
  });

  it('are missing from the records behind a period', () => {
    const ledger = ledgerOf(records);
    const query = periodQuery(
      resumed,
      viewer,
      currentPeriod(ledger, resumed, viewer),
    );
    expect(recordsOf(ledger, viewer, query).records).toMatchObject([
      { amount: 300 },
    ]);
  });
});

describe('a limit', () => {
  const goal = aGoal('spend', 'month', '2027-01-01', 5000);

  it('is met in a month that holds only a share of a cost', () => {
    const splits = [periodRow('2026-12-01', '2027-01-31')];
    const records = { costs: costs(['2026-12-01', 6200, { splits }]) };
    expect(results(goal, records).slice(0, 2)).toEqual([
      '3100/5000 met',
      '0/5000 noData',
    ]);
  });

  it.each([
    [100, 'noRate', { count: 1, isLeast: true }],
    [5001, 'missed', { count: 1, isLeast: false }],
  ])(
    'with %i spent, and euros with no rate, is %s',
    (amount, outcome, record) => {
      const periods = history(
        { ...goal, startsOn: '2026-12-01' },
        {
          costs: costs(
            ['2026-12-05', 1],
            ['2027-01-05', amount],
            ['2027-01-06', 900, { currency: 'EUR' }],
            ['2027-02-05', 1],
          ),
        },
      );
      expect(periods[1]).toMatchObject({
        outcome,
        leftOut: [{ amount: 900, currency: 'EUR' }],
      });
      expect(streakLengths(periods).current).toMatchObject(record);
    },
  );
});

it("a trip's budget counts its flight, and shares the rest among its days", () => {
  const trip = aRecord('events', {
    startAt: '2027-04-01T10:00:00+09:00',
    endAt: '2027-04-05T10:00:00+09:00',
  });
  const goal = aGoal('spend', 'once', '2027-04-01', 80_000, budgetFor(trip));
  const ledger = ledgerOf({
    events: [trip],
    costs: costs(
      ['2027-01-10', 30_000, { eventId: trip.id }],
      ['2027-03-01', 999],
    ),
  });
  const period = currentPeriod(ledger, goal, viewer);
  expect(period.value).toBe(30_000);
  expect(goalPaceOf(goal, period)).toMatchObject({
    standing: 'unpaced',
    daysLeft: 5,
    perDay: 10_000,
  });
});

describe('a goal on a routine', () => {
  const seriesId = aRecord('tasks').id;
  const goal = aGoal('tasks', 'day', '2027-03-12', 1, { filter: { seriesId } });
  const on = (day, fields) =>
    aRecord('tasks', {
      seriesId,
      recurrence: { type: 'daily' },
      dueAt: `2027-03-${day}T09:00:00+09:00`,
      ...fields,
    });

  it('reads each day as the routine does', () => {
    const tasks = [
      on(12, { doneAt: '2027-03-12T20:00:00+09:00' }),
      on(13, { skipped: true }),
      on(14),
    ];
    expect(outcomes(goal, { tasks })).toEqual([
      'met',
      'skipped',
      'missed',
      'open',
    ]);
  });

  it('is not excused by a skip in a week that also has missed days', () => {
    const weekly = { ...goal, period: 'week', startsOn: '2027-03-08' };
    const tasks = [on('08', { skipped: true }), on('09')];
    expect(outcomes(weekly, { tasks })[0]).toBe('missed');
  });

  it('counts at once a day of this week that was done early', () => {
    const weekly = { ...goal, period: 'week', startsOn: '2027-03-15' };
    const tasks = [on(19, { doneAt: '2027-03-15T20:00:00+09:00' })];
    const [week] = history(weekly, { tasks });
    const query = periodQuery(weekly, viewer, week);
    expect(week).toMatchObject({ outcome: 'met', reachedOn: '2027-03-15' });
    expect(recordsOf(ledgerOf({ tasks }), viewer, query).records).toEqual(
      tasks,
    );
  });

  it('tells when that routine is gone', () => {
    expect(lostLinkOf(ledgerOf({ tasks: [on(14)] }), goal)).toBeNull();
    expect(lostLinkOf(ledgerOf({}), goal)).toBe('routineGone');
  });
});
