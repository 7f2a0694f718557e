import { monthRange, yearRange } from '../dates/days';
import { anId, aRecord, aViewer, ledgerOf } from '../testing';
import { reachSoFar } from './columns';
import { tasksOf } from './records';
import {
  countDone,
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
  const [{ days }] = routineHistories(ledger, viewer, range);
  expect(days.map(({ outcome }) => outcome).join(' ')).toBe(
    'onTime onTime late skipped missed',
  );
});

it('counts finished tasks in the month in which they were done', () => {
  const finished = ledgerOf({
    tasks: [
      ['2026-11-28', '2026-12-03'],
      ['2026-12-28', '2026-12-28'],
      ['2027-02-10', '2026-12-30'],
      ['2027-02-11', '2026-12-30'],
      ['2026-12-29', '2027-01-04'],
    ].map(([due, done]) =>
      aRecord('tasks', {
        dueAt: `${due}T09:00:00Z`,
        doneAt: `${done}T09:00:00Z`,
      }),
    ),
  });
  expect(countDone(finished, monthRange('2026-12'))).toBe(4);
  expect(countDone(finished, monthRange('2027-01'))).toBe(1);
});

it('counts each day of an ignored routine, in the rate and the records behind it', () => {
  const ignored = ledgerOf({
    tasks: [aTask('02-01', null, { recurrence: { type: 'daily' } })],
  });
  const query = { range, outcomes: COUNTED_OUTCOMES };
  const tallies = talliesByMonth(ignored, viewer, yearRange(2027));
  expect([...tallies.values()].map(({ missed }) => missed)).toEqual([28, 14]);
  expect(tasksOf(ignored, viewer, query)).toHaveLength(14);
  expect(routineHistories(ignored, viewer, range)[0].rates.counted).toBe(14);
});

it('leaves tasks with no day out of the rate, and counts them once done', () => {
  const undated = ledgerOf({
    tasks: [null, '03-09'].map(done =>
      aTask('03-01', done, { seriesId: null, undated: true }),
    ),
  });
  const tally = talliesByMonth(undated, viewer, range).get('2027-03');
  expect(ratesOf(tally).counted).toBe(0);
  expect(countDone(undated, range)).toBe(1);
});

it("finds a routine's done days by the days that they were for", () => {
  expect(tasksOf(ledger, viewer, { range, done: true, seriesId })).toEqual(
    tasks.slice(1, 4).reverse(),
  );
});

it('charts no month to come from a task done early, unless that month is asked for', () => {
  const early = ledgerOf({
    tasks: [aTask('04-20', '03-09', { seriesId: null })],
  });
  const monthsFor = anchor => [
    ...talliesByMonth(
      early,
      viewer,
      reachSoFar({ unit: 'month', anchor }, viewer.today),
    ).keys(),
  ];
  expect(monthsFor('2027-03')).not.toContain('2027-04');
  expect(monthsFor('2027-04')).toContain('2027-04');
});
