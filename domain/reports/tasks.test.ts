import { monthRange } from '../dates/days';
import { anId, aRecord, aViewer, ledgerOf } from '../testing';
import { tasksOf } from './records';
import {
  COUNTED_OUTCOMES,
  ratesOf,
  routineHistories,
  talliesByMonth,
} from './tasks';

const viewer = aViewer();
const range = monthRange('2027-03');
const seriesId = anId();
const at = day => day && `2027-${day}T09:00:00+09:00`;
const aTask = (due, done, fields = {}) =>
  aRecord('tasks', { seriesId, dueAt: at(due), doneAt: at(done), ...fields });
const tasks = [
  aTask('02-28', '03-01'),
  aTask('03-01', '03-01'),
  aTask('03-02', '03-02'),
  aTask('03-03', '03-05'),
  aTask('03-04', null, { skipped: true }),
  aTask('03-14', null),
  aTask('03-15', null),
];
const ledger = ledgerOf({ tasks });

it('counts overdue tasks against the rate, and skipped or open ones neither way', () => {
  expect(ratesOf(talliesByMonth(ledger, viewer, range).get('2027-03'))).toEqual(
    { done: 3, counted: 4, completion: 0.75, onTime: 2 / 3 },
  );
  expect(
    tasksOf(ledger, viewer, { range, outcomes: COUNTED_OUTCOMES }),
  ).toHaveLength(4);
});

it('finds finished tasks by the day on which they were done', () => {
  expect(tasksOf(ledger, viewer, { range, done: true })).toHaveLength(4);
  expect(
    tasksOf(ledger, viewer, { range: monthRange('2027-02'), done: true }),
  ).toEqual([]);
});

it("lists a routine's outcomes in a range, oldest first", () => {
  expect(routineHistories(ledger, viewer, range)).toMatchObject([
    { seriesId, occurrences: tasks.slice(1, 6) },
  ]);
});
