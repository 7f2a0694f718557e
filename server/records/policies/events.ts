import { monthOf } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import {
  isShared,
  PARTNER_EVENT_FIELDS,
  seesEvent,
  sharingLockOf,
} from '@domain/sharing/events';
import { newHousehold } from '@domain/sharing/household';
import {
  balancesOf,
  sameBalances,
  settlementsOf,
} from '@domain/sharing/settlement';
import { DELETED_PARTNER } from '@domain/sharing/unlinking';
import type { Balance } from '@domain/sync/wire';

import type { Policy, PolicyContext, Write } from './policy';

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

/** The couple's Household that these values are of, if they are of one. */
export const householdSent = (
  { id, startAt }: Record<string, unknown>,
  { couple }: PolicyContext,
): LifeEvent | undefined => {
  const household =
    typeof startAt === 'string'
      ? newHousehold(couple, monthOf(startAt))
      : undefined;
  return household?.id === id ? household : undefined;
};

/**
 * What an event keeps of an unlinking. A Household that arrives unshared was made just before one,
 * and a new event that names a deleted partner comes from an export.
 */
const unlinkingOf = (
  event: LifeEvent,
  { before, past, isResent }: Write<'events'>,
): Pick<LifeEvent, 'formerPartnerId' | 'copyOf'> => {
  const wasLost = isResent && !past.formerPartnerId && !isShared(event);
  const { formerPartnerId = null, copyOf = null } = wasLost ? event : past;
  const isFromFormerLink =
    event.household || event.formerPartnerId === DELETED_PARTNER;
  return !formerPartnerId && !before && isFromFormerLink && !isShared(event)
    ? { formerPartnerId: DELETED_PARTNER, copyOf: event.copyOf }
    : { formerPartnerId, copyOf };
};

export const events: Policy<'events'> = {
  ownerOf: (values, context) =>
    values.household ? householdSent(values, context)?.ownerId : undefined,
  isShared,
  partnerFields: PARTNER_EVENT_FIELDS,
  refuse: ({ before, after, past, balances, isResent }, context) => {
    // A restore may have lost the reopening, or the link, that allowed a change.
    const lock =
      before &&
      sharingLockOf(isResent ? { ...before, settled: false } : before, after);
    if (lock || !after) {
      return lock;
    }
    const partners = partnersOn(after, context);
    if (!isResent && partners.length < after.sharedWith.length) {
      return 'notPartner';
    }
    if (past.formerPartnerId && partners.length > 0) {
      return 'unlinked';
    }
    const isSettling = after.settled && !before?.settled;
    return isSettling &&
      balances &&
      !sameBalances(
        withOneFormerPartner(balances, after),
        withOneFormerPartner(balancesNow(after, context), after),
      )
      ? 'balancesChanged'
      : null;
  },
  adjust: (event, write, context) => {
    const { before } = write;
    if (!before && event.ownerId !== context.userId) {
      // Making the Household is all that its owner's partner may do in the owner's name.
      const household = householdSent(event, context) as LifeEvent;
      return { ...household, updatedAt: event.updatedAt };
    }
    return {
      ...event,
      ...unlinkingOf(event, write),
      sharedWith: partnersOn(event, context),
      household: (before ?? event).household,
    };
  },
  remains: ({ formerPartnerId, copyOf }) => ({ formerPartnerId, copyOf }),
};
