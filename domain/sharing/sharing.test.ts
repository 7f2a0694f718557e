import fc from 'fast-check';

import { aRecord, ledgerOf, ME, PARTNER, percentRow } from '../testing';
import {
  balancesOf,
  sameBalances,
  settlementsOf,
  unsettledEvents,
} from './settlement';
import { mayMoveWish, moveWish, ownerPhases } from './wishes';

const event = aRecord('events', { sharedWith: [PARTNER] });
const cost = (amount, fields = {}) =>
  aRecord('costs', { amount, eventId: event.id, ...fields });
const threeWays = [percentRow(50, ME), percentRow(30, PARTNER), percentRow(20)];

describe('settlement', () => {
  it.each([
    ['one cost', [cost(2000)], [1000, -1000]],
    ['an odd amount', [cost(1001)], [500, -500]],
    ['both pay', [cost(3001), cost(1000, { ownerId: PARTNER })], [1000, -1000]],
    ['the partner paid mine', [cost(800, { payerId: PARTNER })], [-400, 400]],
    ['someone else', [cost(1000, { splits: threeWays })], [500, -300, -200]],
  ])('%s', (_, costs, nets) => {
    const [{ people }] = settlementsOf(event, costs);
    expect(people.map(({ net }) => net)).toEqual(nets);
  });

  it('keeps currencies apart, and says who pays whom', () => {
    const settlements = settlementsOf(event, [
      cost(2000),
      cost(500, { currency: 'EUR', payerId: PARTNER }),
    ]);
    expect(settlements).toMatchObject([
      {
        currency: 'EUR',
        transfers: [
          { from: { userId: ME }, to: { userId: PARTNER }, amount: 250 },
        ],
      },
      {
        currency: 'JPY',
        transfers: [
          { from: { userId: PARTNER }, to: { userId: ME }, amount: 1000 },
        ],
      },
    ]);
  });

  it('leaves everyone even once the transfers are paid', () => {
    const costs = fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 99_999_999 }),
        fc.record({
          payerId: fc.constantFrom(ME, PARTNER),
          splits: fc.constantFrom([], threeWays, [percentRow(100)]),
        }),
      ),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(costs, rows => {
        const [{ people, transfers }] = settlementsOf(
          event,
          rows.map(row => cost(...row)),
        );
        for (const { userId, net } of people) {
          const sum = side =>
            transfers.reduce(
              (all, t) => all + (t[side].userId === userId ? t.amount : 0),
              0,
            );
          expect(sum('to') - sum('from')).toBe(net);
        }
      }),
      { seed: 1 },
    );
  });

  it('compares balances whatever their order', () => {
    const of = (...costs) => balancesOf(settlementsOf(event, costs));
    expect(sameBalances(of(cost(2000)), of(cost(2000)).reverse())).toBe(true);
    expect(sameBalances(of(cost(2000)), of(cost(2002)))).toBe(false);
    expect(sameBalances([], of(cost(2), cost(2, { payerId: PARTNER })))).toBe(
      true,
    );
  });
});

describe('wishes', () => {
  it.each([
    [null, true, 'idea proposed'],
    [null, false, 'idea proposed planned done'],
    [{ phase: 'proposed', approvedBy: null }, true, 'idea proposed'],
    [
      { phase: 'planned', approvedBy: null },
      true,
      'idea proposed planned done',
    ],
    [
      { phase: 'approved', approvedBy: PARTNER },
      true,
      'idea proposed approved planned done',
    ],
  ])('the owner of %j (partner: %s) may choose %s', (wish, linked, phases) => {
    expect(ownerPhases(wish, linked).join(' ')).toBe(phases);
  });

  it.each([
    ['proposed', 'approved', true],
    ['proposed', 'idea', true],
    ['proposed', 'done', false],
    ['idea', 'approved', false],
    ['approved', 'idea', false],
  ])('the partner moving %s to %s: %s', (phase, to, allowed) => {
    expect(mayMoveWish(PARTNER, aRecord('wishes', { phase }), to, true)).toBe(
      allowed,
    );
  });

  it('keeps an approval until the wish goes back', () => {
    const wish = aRecord('wishes', { phase: 'proposed' });
    const approved = moveWish(PARTNER, wish, 'approved');
    expect(moveWish(ME, approved, 'done').approvedBy).toBe(PARTNER);
    expect(moveWish(ME, approved, 'proposed').approvedBy).toBeNull();
  });
});

it('names the shared events that have costs and are not settled', () => {
  const settled = aRecord('events', { sharedWith: [PARTNER], settled: true });
  const own = aRecord('events');
  const ledger = ledgerOf({
    events: [event, settled, own, aRecord('events', { sharedWith: [PARTNER] })],
    costs: [event, settled, own].map(({ id }) => cost(1, { eventId: id })),
  });
  expect(unsettledEvents(ledger)).toEqual([event]);
});
