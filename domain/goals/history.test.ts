import fc from 'fast-check';

import { addDays } from '../dates/days';
import { generateLife } from '../demo/generate';
import { recordsOf } from '../reports/records';
import {
  aRecord,
  aViewer,
  ledgerOf,
  ME,
  PARTNER,
  percentRow,
  periodRow,
} from '../testing';
import { archiveGoal, restoreGoal } from './archive';
import { isBudget } from './dates';
import {
  currentPeriod,
  periodQuery,
  periodsWithin,
  reachedWithin,
} from './history';
import { trackRecordOf } from './streaks';
import { withTarget } from './terms';
import { aGoal, costs, entries, events, history, outcomes } from './testing';

describe('streaks', () => {
  it.each([
    [1, { current: 2, best: 2, share: 1 }],
    [0, { current: 0, best: 1, share: 0.5 }],
  ])('follow the week start %i', (weekStart, expected) => {
    const goal = aGoal('events', 'week', '2027-03-01', 2);
    const done = events('2027-03-01', '2027-03-02', '2027-03-13', '2027-03-14');
    const periods = history(goal, { events: done }, { weekStart });
    expect(trackRecordOf(periods)).toMatchObject(expected);
  });

  it('run across a clock change, by the day on which a record was written', () => {
    const viewer = { today: '2027-03-29' };
    const checkIn = aGoal('checkIn', 'day', '2027-03-27', 1);
    const days = ['2027-03-27', '2027-03-28', '2027-03-29'];
    const checked = entries(checkIn, ...days.map(day => [day, 1]));
    const tasks = [
      '2027-03-27T23:50:00+01:00',
      '2027-03-28T00:10:00+01:00',
      '2027-03-29T00:10:00+02:00',
    ].map(doneAt => aRecord('tasks', { doneAt }));
    const chores = aGoal('tasks', 'day', '2027-03-27', 1);

    expect(trackRecordOf(history(checkIn, checked, viewer)).current).toBe(3);
    expect(trackRecordOf(history(chores, { tasks }, viewer)).current).toBe(3);
  });

  it('gain nothing from, and survive, months with no cost at all', () => {
    const goal = aGoal('spend', 'month', '2026-09-01', 500, {
      filter: { category: 'fun' },
    });
    const spent = costs(['2026-12-05', 900], ['2027-02-05', 900]);
    const periods = history(goal, { costs: spent });
    expect(periods.map(row => row.outcome).join(' ')).toBe(
      'noData noData noData met noData met open',
    );
    expect(trackRecordOf(periods)).toMatchObject({ current: 2, missed: 0 });
  });
});

describe('a spending limit', () => {
  it.each([
    [2000, 'missed', 6000],
    [1000, 'met', 5000],
  ])('with a last cost of %i is %s', (last, outcome, value) => {
    const goal = aGoal('spend', 'week', '2027-03-01', 5000);
    const spent = costs(
      ['2027-03-01', 2000],
      ['2027-03-03', 2000],
      ['2027-03-05', last],
    );
    expect(history(goal, { costs: spent })[0]).toMatchObject({
      outcome,
      value,
    });
  });

  it('is missed as soon as it is exceeded', () => {
    const goal = aGoal('spend', 'month', '2027-03-01', 500);
    const spent = costs(['2027-03-02', 501]);
    expect(outcomes(goal, { costs: spent })).toEqual(['missed']);
  });

  it('counts my prorated share so far, in any spelling of the category', () => {
    const goal = aGoal('spend', 'month', '2027-01-01', 9000, {
      filter: { category: 'ＦＯＯＤ' },
    });
    const splits = [
      percentRow(60, ME),
      percentRow(40),
      periodRow('2027-01-10', '2027-02-09'),
    ];
    const spent = costs(
      ['2027-01-10', 3100, { category: 'Food ', splits }],
      ['2027-01-11', 700, { category: 'fun' }],
      ['2027-01-12', 700, { category: 'food', currency: 'EUR' }],
    );
    const periods = history(goal, { costs: spent }, { today: '2027-02-03' });
    expect(periods.map(row => row.value)).toEqual([1320, 180]);
  });
});

describe('targets', () => {
  it('keep the past when changed, also twice', () => {
    const february = aViewer({ today: '2027-02-10' });
    let goal = aGoal('spend', 'month', '2027-01-01', 20000);
    goal = { ...goal, targets: withTarget(goal, 25000, february) };
    goal = { ...goal, targets: withTarget(goal, 26000, february) };
    const spent = costs(['2027-01-20', 23000], ['2027-02-02', 23000]);

    expect(goal.targets).toHaveLength(2);
    expect(history(goal, { costs: spent })).toMatchObject([
      { outcome: 'missed', value: 23000, target: 20000 },
      { outcome: 'met', value: 23000, target: 26000 },
      { outcome: 'open', target: 26000 },
    ]);
  });

  it('keep the past when the week start changes', () => {
    const goal = aGoal('events', 'week', '2027-03-01', 1);
    const sundays = aViewer({ weekStart: 0 });
    const changed = { ...goal, targets: withTarget(goal, 3, sundays) };
    expect(history(changed, {}).map(row => row.target)).toEqual([1, 1, 3]);
  });

  it('keep the old value for periods gained by moving the start back', () => {
    const goal = {
      ...aGoal('events', 'month', '2027-03-01', 1),
      startsOn: '2027-02-01',
    };
    const changed = { ...goal, targets: withTarget(goal, 3, aViewer()) };
    expect(history(changed, {}).map(row => row.target)).toEqual([1, 3]);
  });
});

describe('a period that the goal only partly covers', () => {
  it.each([
    ['events', {}],
    ['spend', { costs: costs(['2027-02-20', 900]) }],
  ])('is never missed at the start of a %s goal', (kind, records) => {
    const goal = aGoal(kind, 'month', '2027-02-15', 2);
    expect(outcomes(goal, records)[0]).toBe('partial');
  });

  it('is not missed for being cut short by the end date', () => {
    const goal = aGoal('events', 'month', '2027-01-01', 1, {
      endsOn: '2027-02-03',
    });
    expect(outcomes(goal, {})).toEqual(['missed', 'partial']);
  });
});

describe('what counts', () => {
  it('is an event once, on its first day, once that has come', () => {
    const goal = aGoal('events', 'month', '2026-12-01', 1);
    const trip = aRecord('events', {
      startAt: '2026-12-30T09:00:00+09:00',
      endAt: '2027-01-02T18:00:00+09:00',
    });
    const records = { events: [trip, ...events('2027-01-20')] };
    const periods = history(goal, records, { today: '2027-01-19' });
    expect(periods.map(row => row.value)).toEqual([1, 0]);
  });

  it('is a routine by the day it was due, whenever it was done', () => {
    const seriesId = aRecord('tasks').id;
    const goal = aGoal('tasks', 'month', '2027-02-01', 1, {
      filter: { seriesId },
    });
    const dueAt = '2027-02-27T09:00:00+09:00';
    const doneAt = '2027-03-02T09:00:00+09:00';
    const tasks = [
      aRecord('tasks', { seriesId, dueAt, doneAt }),
      aRecord('tasks', { dueAt, doneAt: dueAt }),
    ];
    expect(outcomes(goal, { tasks })).toEqual(['met', 'open']);
  });

  it('is the sum of check-ins, with decimals and money taken out', () => {
    const goal = aGoal('checkIn', 'once', '2027-01-01', 0.8);
    const rows = [
      ['2027-01-05', 0.9],
      ['2027-02-01', -0.8],
      ['2027-03-03', 0.7],
    ];
    const ledger = ledgerOf({ goals: [goal], ...entries(goal, ...rows) });
    const year = { from: '2027-01-01', to: '2027-12-31' };

    expect(outcomes(goal, entries(goal, ...rows.slice(0, 2)))).toEqual([
      'open',
    ]);
    expect(reachedWithin(ledger, aViewer(), year)).toMatchObject([
      { day: '2027-03-03', period: { value: 0.8 } },
    ]);
  });
});

describe('archiving', () => {
  const goal = aGoal('events', 'month', '2026-09-01', 1);
  const records = { events: events('2026-10-05', '2027-03-05') };
  const archived = archiveGoal(goal, '2026-11-10');

  it('keeps the history and stops collecting misses', () => {
    expect(outcomes(archived, records)).toEqual(['missed', 'met', 'partial']);
    expect(currentPeriod(ledgerOf(records), archived, aViewer())).toBeNull();
  });

  it('invents no misses when undone, and keeps the streak', () => {
    const periods = history(restoreGoal(archived, '2027-02-20'), records);
    expect(periods.map(row => row.outcome).join(' ')).toBe(
      'missed met partial paused paused partial met',
    );
    expect(trackRecordOf(periods).current).toBe(2);
  });

  it('leaves no trace when undone the same day', () => {
    expect(restoreGoal(archived, '2026-11-10')).toEqual(goal);
  });

  it.each([
    ['2027-02-05', 'missed'],
    ['2027-02-15', 'partial'],
    ['2027-02-25', 'missed'],
  ])('reads a limit exceeded on %s as %s', (date, outcome) => {
    const limit = aGoal('spend', 'month', '2027-02-01', 500);
    const back = restoreGoal(archiveGoal(limit, '2027-02-10'), '2027-02-20');
    expect(outcomes(back, { costs: costs([date, 900]) })[0]).toBe(outcome);
  });

  it('dates from the write where a caller sets only `archived`', () => {
    const updatedAt = '2026-11-10T00:00:00.000Z';
    expect(outcomes({ ...goal, archived: true, updatedAt }, records)).toEqual(
      outcomes(archived, records),
    );
  });
});

describe('on a generated life', () => {
  const today = '2027-03-15';
  const life = generateLife({ seed: 4, today, userId: ME, partnerId: PARTNER });
  const ledger = ledgerOf(life);

  it('gives each period the records that add up to it, whatever range is asked for', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...life.goals.filter(goal => !isBudget(goal))),
        fc.constantFrom('day', 'week', 'month', 'year', 'once'),
        fc.integer({ min: 0, max: 6 }),
        fc.integer({ min: 0, max: 90 }),
        (base, period, weekStart, ago) => {
          const goal = { ...base, period };
          const viewer = aViewer({ today, weekStart });
          const day = addDays(today, -ago);
          const [one] = periodsWithin(ledger, goal, viewer, {
            from: day,
            to: day,
          });
          const { records: rows } = recordsOf(
            ledger,
            viewer,
            periodQuery(goal, viewer, one),
          );
          expect(periodsWithin(ledger, goal, viewer)).toContainEqual(one);
          expect(
            rows.reduce((sum, row) => sum + (row.amount ?? row.value ?? 1), 0),
          ).toBe(one.value);
        },
      ),
      { seed: 4, numRuns: 80 },
    );
  });

  it("reads no earlier month's costs, tasks or check-ins for the current period", () => {
    const guard = table =>
      Object.fromEntries(
        Object.entries(table).map(([key, shelf]) => [
          key,
          key.startsWith('2027-03') || /:(spread|open)$/.test(key)
            ? shelf
            : {
                get rows() {
                  throw new Error(`read ${key}`);
                },
              },
        ]),
      );
    const guarded = {
      ...ledger,
      costs: guard(ledger.costs),
      tasks: guard(ledger.tasks),
      'goal-entries': guard(ledger['goal-entries']),
    };
    for (const goal of life.goals.filter(row => row.period !== 'once')) {
      expect(currentPeriod(guarded, goal, aViewer())).toEqual(
        currentPeriod(ledger, goal, aViewer()),
      );
    }
  });
});

it('counts tonight’s event once it has begun, as the reports do', () => {
  const goal = aGoal('events', 'month', '2027-03-01', 1);
  const startAt = '2027-03-15T19:00:00+09:00';
  const records = { events: [aRecord('events', { startAt })] };
  const at = time => ({
    today: '2027-03-15',
    now: Date.parse(`2027-03-15T${time}:00+09:00`),
  });
  expect(outcomes(goal, records, at('11:00'))).toEqual(['open']);
  expect(outcomes(goal, records, at('19:00'))).toEqual(['met']);
});
