import fc from 'fast-check';

import { aRecord, ledgerOf, ME, PARTNER, percentRow } from '../testing';
import { balancesOf, sameBalances, settlementsOf } from './settlement';
import { unlinkEffect } from './unlink';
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
      { currency: 'EUR', transfers: [{ from: ME, to: PARTNER, amount: 250 }] },
      { currency: 'JPY', transfers: [{ from: PARTNER, to: ME, amount: 1000 }] },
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
              (all, t) => all + (t[side] === userId ? t.amount : 0),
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

it('says what unlinking hides from each, and what is unsettled', () => {
  const ledger = ledgerOf({
    events: [
      event,
      aRecord('events'),
      aRecord('events', { sharedWith: [PARTNER] }),
    ],
    costs: [cost(1), cost(2), cost(3, { ownerId: PARTNER }), aRecord('costs')],
    wishes: [aRecord('wishes', { ownerId: PARTNER })],
  });
  expect(unlinkEffect(ledger, ME)).toEqual({
    mine: { events: 0, costs: 1, wishes: 1 },
    theirs: { events: 2, costs: 2, wishes: 0 },
    unsettled: [event],
  });
});
