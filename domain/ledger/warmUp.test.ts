import { spendingOf } from '../reports/spending';
import { aRecord, ledgerOf, ME } from '../testing';
import { timelineOf } from '../timeline/timeline';
import { warmUpSteps } from './warmUp';

it('leaves an all-time total and a search no cost to read', () => {
  const viewer = {
    userId: ME,
    today: '2027-04-01',
    currency: 'JPY',
    weekStart: 1,
  };
  const read = jest.fn(() => [aRecord('costs', { note: 'Tea' })]);
  const shelf = Object.defineProperty({}, 'rows', { get: read });
  const ledger = { ...ledgerOf({}), costs: { '2027-03': shelf } };

  warmUpSteps(ledger, viewer).forEach(step => step());
  read.mockClear();
  expect(spendingOf(ledger, viewer, {}).amount).toBe(1000);
  expect(timelineOf(ledger, viewer, { text: 'tea' }).days).toHaveLength(1);
  expect(read).not.toHaveBeenCalled();
});
