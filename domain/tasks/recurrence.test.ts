import { execFileSync } from 'node:child_process';

import { ruleOn } from '../costs/rhythms';
import { aRecord } from '../testing';
import { successorOf } from './occurrence';
import { firstDay, nextDays, ruleMovedTo } from './recurrence';
import { aTask, DAILY, MONDAYS, rule } from './testing';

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

  it('returns to 29 February in a leap year', () => {
    expect(
      nextDays('2028-02-29', ruleOn('2028-02-29', 'year'), 4).slice(2),
    ).toEqual(['2031-02-28', '2032-02-29']);
  });

  it.each([
    ['2027-03-12', MONDAYS, { weekdays: [5] }],
    ['2027-03-12', { ...MONDAYS, weekdays: [1, 4] }, { weekdays: [1, 4] }],
    ['2027-03-12', rule('monthly', { monthDay: 8 }), { monthDay: 12 }],
    ['2027-02-28', rule('monthly', { monthDay: 31 }), { monthDay: 31 }],
  ])('moves to %s the rule %j', (day, recurrence, expected) => {
    expect(ruleMovedTo(day, recurrence)).toMatchObject(expected);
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
      const { successorOf } = require(${JSON.stringify(require.resolve('./occurrence'))});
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
