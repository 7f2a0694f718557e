import type { LifeEvent } from '../entities/event';

/** Who an event belongs to. */
export type Party = Pick<LifeEvent, 'ownerId' | 'sharedWith'>;

/** All that a partner may change of an event shared with them. */
export const PARTNER_EVENT_FIELDS = ['settled'] as const;

export const isShared = (event: Party): boolean => event.sharedWith.length > 0;

export const seesEvent = (userId: string, event: Party): boolean =>
  event.ownerId === userId || event.sharedWith.includes(userId);

/**
 * Why an event cannot be deleted (`after` is null), shared or unshared, if it cannot: it is
 * settled, or it is the couple's Household.
 */
export const sharingLockOf = (
  before: LifeEvent,
  after: LifeEvent | null,
): 'settled' | 'household' | null => {
  const changesSharing = after && isShared(before) !== isShared(after);
  if (before.settled && (!after || (after.settled && changesSharing))) {
    return 'settled';
  }
  return before.household && isShared(before) && (!after || changesSharing)
    ? 'household'
    : null;
};
