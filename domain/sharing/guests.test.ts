import fc from 'fast-check';

import { sharesOf } from '../costs/shares';
import { checkRecord } from '../entities';
import { aRecord, ME, PARTNER, percentRow } from '../testing';
import { guestsOf, settlementsOf } from './settlement';
import { fewestTransfers } from './transfers';

const trip = aRecord('events');
const who = person => (person === ME ? { userId: ME } : { name: person });
const equally = (...people) =>
  people.map(person => ({ mode: 'equal', ...who(person) }));
const exactly = (person, amount) => ({ mode: 'exact', ...who(person), amount });
const cost = (amount, splits, payerName = null) =>
  aRecord('costs', {
    amount,
    splits,
    payerName,
    payerId: payerName ? null : ME,
    eventId: trip.id,
  });
const amountsOf = record => sharesOf(record, trip).map(share => share.amount);

it('shares equally and by exact amounts', () => {
  expect(amountsOf(cost(100_000, equally(ME, 'Ken', 'Mia')))).toEqual([
    33_333, 33_333, 33_334,
  ]);
  expect(
    amountsOf(
      cost(1001, [exactly(ME, 1), exactly('Ken', 1000), exactly('Mia', 0)]),
    ),
  ).toEqual([1, 1000, 0]);
});

it('keeps a balance for each guest, however the name is spelled and the costs are ordered', () => {
  const costs = [
    cost(9000, equally(ME, 'Mia', 'Ken')),
    cost(3000, equally(ME, 'ＫＥＮ', 'mia '), 'ken'),
  ];
  const [settlement] = settlementsOf(trip, costs);
  expect(settlement.people.map(({ name, net }) => [name, net])).toEqual([
    [null, 5000],
    ['Ken', -1000],
    ['Mia', -4000],
  ]);
  expect(settlementsOf(trip, [...costs].reverse())).toEqual([settlement]);
  expect(guestsOf(costs).map(({ name }) => name)).toEqual(['Ken', 'Mia']);
});

it.each([
  ['personTwice', { splits: [percentRow(50, ME), percentRow(50, ME)] }],
  ['personTwice', { splits: equally('Ken', ' ken') }],
  ['splitsMixed', { splits: [percentRow(100, ME), ...equally('Ken')] }],
  ['splitsNotAmount', { splits: [exactly(ME, 400), exactly('Ken', 500)] }],
  [
    'userOrGuest',
    { splits: [{ mode: 'equal', userId: PARTNER, name: 'Ken' }] },
  ],
  ['userOrGuest', { payerName: 'Ken' }],
  ['userOrGuest', { payerId: null, payerName: ' ' }],
])('refuses with %s', (code, fields) => {
  expect(
    checkRecord('costs', { ...aRecord('costs'), ...fields }),
  ).toMatchObject({
    problems: [{ code }],
  });
});

it('takes several guests with no name', () => {
  expect(amountsOf(cost(900, equally(ME, null, null)))).toEqual([
    300, 300, 300,
  ]);
});

/** By trying every order of paying off one person at a time. */
const leastPayments = ([first, ...rest]) => {
  if (!first) {
    return rest.length > 0 ? leastPayments(rest) : 0;
  }
  const counts = rest.map((_, to) =>
    leastPayments(rest.map((net, at) => (at === to ? net + first : net))),
  );
  return 1 + Math.min(...counts);
};

it('evens everyone out in the fewest payments', () => {
  const nets = fc
    .array(fc.integer({ min: -6, max: 6 }), { maxLength: 6 })
    .map(some => [...some, 0 - some.reduce((sum, net) => sum + net, 0)]);
  fc.assert(
    fc.property(nets, given => {
      const left = [...given];
      const payments = fewestTransfers(
        given.map((net, at) => ({ userId: null, name: String(at), net })),
      );
      for (const { from, to, amount } of payments) {
        left[Number(from.name)] += amount;
        left[Number(to.name)] -= amount;
      }
      expect(left.filter(Boolean)).toEqual([]);
      expect(payments).toHaveLength(leastPayments(given));
    }),
    { seed: 1, numRuns: 300 },
  );
});
