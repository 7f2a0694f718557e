import type { LifeEvent } from '@domain/entities/event';
import {
  breaksSettlement,
  isShared,
  PARTNER_EVENT_FIELDS,
  seesEvent,
} from '@domain/sharing/events';
import {
  balancesOf,
  sameBalances,
  settlementsOf,
} from '@domain/sharing/settlement';
import type { Balance } from '@domain/sync/wire';

import type { Policy, PolicyContext } from './policy';

/** The people that an event is shared with, less anyone who is not its owner's partner. */
const partnersOn = (
  event: LifeEvent,
  { userId, partnerId }: PolicyContext,
): string[] =>
  event.sharedWith.filter(
    person => person === (event.ownerId === userId ? partnerId : userId),
  );

const balancesNow = (event: LifeEvent, context: PolicyContext): Balance[] =>
  balancesOf(
    settlementsOf(
      event,
      context.costsOn(event.id).filter(cost => seesEvent(cost.ownerId, event)),
    ),
  );

/** Balances sent late name a former partner by an id that the event may no longer have. */
const withOneFormerPartner = (
  balances: Balance[],
  event: LifeEvent,
): Balance[] =>
  balances.map(balance =>
    event.formerPartnerId && balance.userId && balance.userId !== event.ownerId
      ? { ...balance, userId: event.formerPartnerId }
      : balance,
  );

export const events: Policy<'events'> = {
  isShared,
  partnerFields: PARTNER_EVENT_FIELDS,
  refuse: ({ before, after, past, balances, isResent }, context) => {
    if (isResent) {
      return null;
    }
    if (before && breaksSettlement(before, after)) {
      return 'settled';
    }
    if (after && partnersOn(after, context).length < after.sharedWith.length) {
      return 'notPartner';
    }
    if (after && past.formerPartnerId && isShared(after)) {
      return 'unlinked';
    }
    const isSettling = after?.settled && !before?.settled;
    return isSettling &&
      balances &&
      !sameBalances(
        withOneFormerPartner(balances, after),
        withOneFormerPartner(balancesNow(after, context), after),
      )
      ? 'balancesChanged'
      : null;
  },
  adjust: (event, { past, isResent }, context) => {
    const { formerPartnerId = null, copyOf = null } = isResent ? event : past;
    const sharedWith = partnersOn(event, context);
    return { ...event, sharedWith, formerPartnerId, copyOf };
  },
  remains: ({ formerPartnerId, copyOf }) => ({ formerPartnerId, copyOf }),
};
