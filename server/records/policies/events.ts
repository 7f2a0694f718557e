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

export const events: Policy<'events'> = {
  isShared,
  partnerFields: PARTNER_EVENT_FIELDS,
  refuse: ({ before, after, balances, isResent }, context) => {
    if (isResent) {
      return null;
    }
    if (before && breaksSettlement(before, after)) {
      return 'settled';
    }
    if (after && partnersOn(after, context).length < after.sharedWith.length) {
      return 'notPartner';
    }
    const isSettling = after?.settled && !before?.settled;
    return isSettling &&
      balances &&
      !sameBalances(balances, balancesNow(after, context))
      ? 'balancesChanged'
      : null;
  },
  adjust: (event, _write, context) => ({
    ...event,
    sharedWith: partnersOn(event, context),
  }),
};
