import { execFileSync } from 'node:child_process';

import { dayOf, localDay, localInstant } from '../dates/days';
import { aRecord, ledgerOf } from '../testing';
import {
  beforeDeleting,
  check,
  skipToToday,
  successorOf,
  uncheck,
} from './changes';
import { agendaOf, closedTasks } from './lists';
import { openTasks, outcomeOf, routinesOf, visibleTasks } from './outcome';
import { dueAtOn, firstDay, nextDays } from './recurrence';
import { planReminders } from './reminders';

const rule = (type, fields = {}) => ({
  type,
  interval: 1,
  weekdays: [],
  monthDay: null,
  ...fields,
});
const DAILY = rule('daily');
const MONDAYS = rule('weekly', { weekdays: [1] });

const aTask = (day, fields = {}) =>
  aRecord('tasks', { dueAt: dueAtOn(day, '09:00'), ...fields });
const tableOf = (...tasks) => ledgerOf({ tasks }).tasks;
const noon = day => dueAtOn(day, '12:00');
const daysOf = tasks => tasks.map(task => dayOf(task.dueAt));

/** Applies writes as the store does: a derived one is stamped in 1970. */
const apply = (table, writes) => {
  const rows = new Map(
    Object.values(table).flatMap(shelf => shelf.rows.map(row => [row.id, row])),
  );
  for (const { task, derived } of writes) {
    rows.set(task.id, {
      ...task,
      updatedAt: `${derived ? 1970 : 2027}-01-01T00:00:00.001Z`,
    });
  }
  return tableOf(...rows.values());
};
const checked = (table, task, day = '2027-03-08') =>
  apply(table, check(table, task, noon(day)));

describe('recurrence', () => {
  it.each([
    [
      '2027-01-31',
      rule('monthly', { monthDay: 31 }),
      '2027-02-28 2027-03-31 2027-04-30',
    ],
    [
      '2027-01-10',
      rule('monthly', { monthDay: 15 }),
      '2027-01-15 2027-02-15 2027-03-15',
    ],
    [
      '2028-02-29',
      rule('monthly', { monthDay: 29, interval: 12 }),
      '2029-02-28 2030-02-28 2031-02-28',
    ],
    ['2027-12-30', DAILY, '2027-12-31 2028-01-01 2028-01-02'],
    [
      '2028-02-20',
      rule('everyNDays', { interval: 9 }),
      '2028-02-29 2028-03-09 2028-03-18',
    ],
    ['2027-03-10', MONDAYS, '2027-03-15 2027-03-22 2027-03-29'],
    [
      '2027-03-06',
      rule('weekly', { weekdays: [0, 6], interval: 2 }),
      '2027-03-07 2027-03-20 2027-03-21',
    ],
  ])('follows %s by %j with %s', (due, recurrence, expected) => {
    expect(nextDays(due, recurrence, 3).join(' ')).toBe(expected);
  });

  it.each([
    ['2027-03-08', MONDAYS, '2027-03-08'],
    ['2027-03-09', { ...MONDAYS, interval: 2 }, '2027-03-15'],
    ['2027-02-10', rule('monthly', { monthDay: 31 }), '2027-02-28'],
    ['2027-03-09', rule('weekly'), '2027-03-09'],
    ['2027-03-09', DAILY, '2027-03-09'],
  ])('starts a routine from %s by %j on %s', (day, recurrence, expected) => {
    expect(firstDay(day, recurrence)).toBe(expected);
  });

  // Jest cannot change its own time zone.
  it.each([
    [
      'Pacific/Auckland',
      '2027-09-25T08:00:00+12:00',
      '2027-09-26T08:00:00+13:00 2027-09-27T08:00:00+13:00',
    ],
    [
      'America/New_York',
      '2027-03-13T02:30:00-05:00',
      '2027-03-14T02:30:00-05:00 2027-03-15T02:30:00-04:00',
    ],
    [
      'America/St_Johns',
      '2027-11-06T23:30:00-02:30',
      '2027-11-07T23:30:00-03:30 2027-11-08T23:30:00-03:30',
    ],
  ])('keeps the wall-clock time in %s', (zone, dueAt, expected) => {
    const script = `
      const { successorOf } = require(${JSON.stringify(require.resolve('./changes'))});
      const next = successorOf(${JSON.stringify(aRecord('tasks', { dueAt, recurrence: DAILY }))});
      console.log(next.dueAt, successorOf(next).dueAt);`;
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '-e', script],
      { env: { ...process.env, TZ: zone } },
    );
    expect(String(output).trim()).toBe(expected);
  });

  it('ends a routine with the last year that a date may have', () => {
    expect(successorOf(aTask('2200-12-31', { recurrence: DAILY }))).toBeNull();
  });
});

describe('checking', () => {
  const task = aTask('2027-03-08', { recurrence: MONDAYS });
  const start = tableOf(task);

  it('counts from the due day, and makes the same successor on any phone', () => {
    const [late] = openTasks(checked(start, task, '2027-03-11'));
    expect(late).toEqual(openTasks(checked(start, task))[0]);
    expect(late).toMatchObject({
      dueAt: dueAtOn('2027-03-15', '09:00'),
      seriesId: task.id,
      previousId: task.id,
    });
  });

  it('leaves one open task after check, uncheck and check', () => {
    const reopened = apply(checked(start, task), uncheck(task));
    expect(daysOf(openTasks(reopened))).toEqual(['2027-03-08']);
    expect(daysOf(openTasks(checked(reopened, task)))).toEqual(['2027-03-15']);
  });

  it('never overwrites a successor that was finished', () => {
    const once = checked(start, task);
    const twice = checked(once, openTasks(once)[0]);
    const again = checked(apply(twice, uncheck(task)), task);
    expect(daysOf(openTasks(again))).toEqual(['2027-03-22']);
  });

  it('goes on after a successor is moved back to its predecessor’s day', () => {
    const once = checked(start, task);
    const moved = { ...openTasks(once)[0], dueAt: task.dueAt };
    const after = checked(apply(once, [{ task: moved }]), moved);
    expect(daysOf(openTasks(after))).toEqual(['2027-03-15']);
    expect(routinesOf(after)).toMatchObject([
      { ended: false, occurrences: { length: 3 } },
    ]);
  });

  it('withdraws the hidden successor of a task that no longer repeats', () => {
    const reopened = apply(checked(start, task), uncheck(task));
    const after = checked(reopened, { ...task, recurrence: null });
    expect(daysOf(visibleTasks(after))).toEqual(['2027-03-08']);
  });

  it('withdraws the hidden successor of a deleted task, until that is restored and checked', () => {
    const reopened = apply(checked(start, task), uncheck(task));
    const deleted = apply(tableOf(), beforeDeleting(reopened, task));
    expect(visibleTasks(deleted)).toEqual([]);
    expect(daysOf(openTasks(checked(deleted, task)))).toEqual(['2027-03-15']);
  });

  it.each([
    ['2027-03-22', '2027-03-22'],
    ['2027-03-24', '2027-03-29'],
  ])('skips on %s to %s', (today, target) => {
    const after = apply(start, skipToToday(start, task, today));
    expect(daysOf(openTasks(after))).toEqual([target]);
    expect(visibleTasks(after).map(row => outcomeOf(row, today))).toEqual([
      'skipped',
      'open',
    ]);
  });
});

describe('lists', () => {
  it.each([
    [{ doneAt: '2027-03-08T23:59:00-10:00' }, 'onTime'],
    [{ doneAt: '2027-03-09T00:00:00+14:00' }, 'late'],
    [{ skipped: true }, 'skipped'],
    [{}, 'overdue'],
  ])('judges %j as %s', (fields, outcome) => {
    expect(outcomeOf(aTask('2027-03-08', fields), '2027-03-10')).toBe(outcome);
  });

  const table = tableOf(
    aTask('2026-01-05', { doneAt: noon('2027-03-07') }),
    aTask('2027-02-01', { doneAt: noon('2027-02-01') }),
    aTask('2027-03-01', { doneAt: noon('2027-03-01') }),
    aTask('2027-03-06', { doneAt: noon('2027-03-08') }),
    aTask('2027-03-07'),
    aTask('2027-03-09'),
  );

  it('keeps what was checked today on the agenda', () => {
    expect(daysOf(agendaOf(table, '2027-03-08'))).toEqual([
      '2027-03-06',
      '2027-03-07',
    ]);
  });

  it('orders done tasks by when they were done', () => {
    expect(daysOf(closedTasks(table, 3))).toEqual([
      '2027-03-06',
      '2026-01-05',
      '2027-03-01',
    ]);
  });
});

describe('reminders', () => {
  const now = localInstant('2027-03-08', '12:00').getTime();
  const plan = (limit, ...tasks) =>
    planReminders(tableOf(...tasks), now, limit);

  it('plans none for a task that is done or has no reminder time', () => {
    expect(
      plan(
        9,
        aTask('2027-03-09'),
        aTask('2027-03-09', {
          reminderTime: '08:00',
          doneAt: noon('2027-03-08'),
        }),
      ),
    ).toEqual([]);
  });

  it('reminds once a day of a routine with two open tasks', () => {
    const first = aTask('2027-03-01', {
      reminderTime: '18:30',
      recurrence: DAILY,
    });
    const later = aTask('2027-03-08', {
      reminderTime: '18:30',
      recurrence: DAILY,
      seriesId: first.id,
    });
    expect(plan(2, first, later).map(({ at }) => localDay(at))).toEqual([
      '2027-03-01',
      '2027-03-08',
      '2027-03-09',
    ]);
  });

  it('keeps reminding of an overdue routine, and counts only coming ones toward the limit', () => {
    const planned = plan(
      2,
      aTask('2027-02-01', { reminderTime: '18:30', recurrence: MONDAYS }),
      aTask('2027-03-10', { reminderTime: '07:00' }),
    );
    expect(planned.map(({ at }) => new Date(at))).toEqual([
      localInstant('2027-02-01', '18:30'),
      localInstant('2027-03-08', '18:30'),
      localInstant('2027-03-10', '07:00'),
    ]);
  });
});
