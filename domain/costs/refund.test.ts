import { toCsv } from '../export/csv';
import { spendingOf } from '../reports/spending';
import { settlementsOf } from '../sharing/settlement';
import {
  aRecord,
  aViewer,
  ledgerOf,
  ME,
  PARTNER,
  percentRow,
  periodRow,
} from '../testing';
import { sharesOf } from './shares';
import { refundOf } from './suggest';

const event = aRecord('events', { sharedWith: [PARTNER] });
const refunded = cost =>
  aRecord('costs', { ...refundOf(cost), date: '2027-04-02' });

it('works out the shares first, and then negates them', () => {
  const cost = aRecord('costs', { amount: 1001, eventId: event.id });
  expect(sharesOf(refunded(cost), event).map(({ amount }) => amount)).toEqual([
    -501, -500,
  ]);
});

it('undoes a shared, spread and converted cost in every month and balance', () => {
  const cost = aRecord('costs', {
    amount: 3333,
    currency: 'EUR',
    rate: { from: 'EUR', to: 'JPY', rate: 161.5 },
    eventId: event.id,
    payerId: PARTNER,
    splits: [
      percentRow(33.33, ME),
      percentRow(66.67, PARTNER),
      periodRow('2027-01-10', '2027-03-09'),
    ],
  });
  const costs = [cost, refunded(cost)];
  const spent = spendingOf(ledgerOf({ events: [event], costs }), aViewer(), {});
  expect([spent.amount, ...spent.byMonth.values()].filter(Boolean)).toEqual([]);
  expect(settlementsOf(event, costs)).toMatchObject([{ transfers: [] }]);
  expect(settlementsOf(event, [costs[1]])).toMatchObject([
    { transfers: [{ from: { userId: PARTNER }, amount: 1111 }] },
  ]);
});

it('is exported with a positive amount and a negative decimal that stays a number', () => {
  const costs = [
    aRecord('costs', { amount: 1250, currency: 'USD', refund: true }),
  ];
  const csv = toCsv(ledgerOf({ costs }), 'costs', { from: null, to: null });
  const cells = csv.split('\r\n')[1].split(',');
  expect(cells).toEqual(expect.arrayContaining(['1250', '-12.50']));
});
