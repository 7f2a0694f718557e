import { localDay, localInstant } from '../dates/days';
import { agendaOf, closedTasks } from './lists';
import { outcomeOf } from './outcome';
import { planReminders } from './reminders';
import { aTask, DAILY, daysOf, MONDAYS, noon, tableOf } from './testing';

describe('lists', () => {
  it.each([
    [{ doneAt: '2027-03-08T23:59:00-10:00' }, 'onTime'],
    [{ doneAt: '2027-03-09T00:00:00+14:00' }, 'late'],
    [{ skipped: true }, 'skipped'],
    [{ missed: true }, 'missed'],
    [{ skipped: true, doneAt: '2027-03-08T10:00:00Z' }, 'onTime'],
    [{ undated: true }, 'undated'],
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
    aTask('2027-01-02', { undated: true }),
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

  it('plans none for a task that is done, has no day or has no reminder time', () => {
    expect(
      plan(
        9,
        aTask('2027-03-09'),
        aTask('2027-03-09', { reminderTime: '08:00', undated: true }),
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
      '2027-03-08',
      '2027-03-09',
    ]);
  });

  it('reminds of a routine that has fallen behind on its latest day, and counts only coming ones toward the limit', () => {
    const planned = plan(
      2,
      aTask('2027-02-01', { reminderTime: '18:30', recurrence: MONDAYS }),
      aTask('2027-03-10', { reminderTime: '07:00' }),
    );
    expect(planned.map(({ at }) => new Date(at))).toEqual([
      localInstant('2027-03-08', '18:30'),
      localInstant('2027-03-10', '07:00'),
    ]);
  });
});
