import { aRecord, periodRow } from '../testing';
import { changedOn, nextPaymentDay, paymentsOf } from './repeating';

const monthly = (monthDay, interval = 1) => ({
  type: 'monthly',
  interval,
  weekdays: [],
  monthDay,
});
const rent = (fields = {}) =>
  aRecord('repeating-costs', {
    recurrence: monthly(25),
    startsOn: '2027-01-01',
    ...fields,
  });
const days = (record, through = '2027-04-30') =>
  paymentsOf(record, through).map(({ date }) => date.slice(5));

it('keeps the last day of short months, and stops at its end', () => {
  expect(days(rent({ recurrence: monthly(31), endsOn: '2027-04-29' }))).toEqual(
    ['01-31', '02-28', '03-31'],
  );
});

it.each([
  ['later, after it was paid', '02-26', 27, '02-25'],
  ['later, before it was paid', '02-20', 27, '02-27'],
  ['to a day that has passed', '02-20', 10, '02-25'],
])('pays once in the month that its day is moved %s', (_, on, day, paid) => {
  const before = rent();
  const after = changedOn(`2027-${on}`, before, { recurrence: monthly(day) });
  const ids = record => paymentsOf(record, '2027-03-31').map(({ id }) => id);
  expect(days(after, '2027-03-31')).toEqual(['01-25', paid, `03-${day}`]);
  expect(ids(after)).toEqual(ids(before));
});

it('gives a new amount only to days to come', () => {
  const raised = changedOn('2027-02-25', rent(), { amount: 1200 });
  const mended = changedOn('2027-02-25', raised, { amount: 1100 });
  expect(paymentsOf(mended, '2027-03-31').map(({ amount }) => amount)).toEqual([
    1000, 1000, 1100,
  ]);
});

it.each([
  ['a pause', { paused: true }, { paused: false }],
  ['its end', { endsOn: '2027-02-01' }, { endsOn: null }],
])('fills nothing in after %s', (_, stop, resume) => {
  const stopped = changedOn('2027-02-01', rent(), stop);
  expect(nextPaymentDay(stopped, '2027-02-01')).toBeNull();
  const resumed = changedOn('2027-03-26', stopped, resume);
  expect(nextPaymentDay(resumed, '2027-03-26')).toBe('2027-04-25');
  expect(days(resumed)).toEqual(['01-25', '04-25']);
});

it('spreads each payment up to the next', () => {
  const insurance = rent({
    recurrence: monthly(25, 12),
    splits: [periodRow('2026-01-25', '2027-01-24')],
  });
  expect(paymentsOf(insurance, '2028-12-31')[1].splits).toMatchObject([
    { periodStart: '2028-01-25', periodEnd: '2029-01-24' },
  ]);
});
