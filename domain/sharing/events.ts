import type { LifeEvent } from '../entities/event';

type Party = Pick<LifeEvent, 'ownerId' | 'sharedWith'>;

/** All that a partner may change of an event shared with them. */
export const PARTNER_EVENT_FIELDS = ['settled'] as const;

export const isShared = (event: Party): boolean => event.sharedWith.length > 0;

export const seesEvent = (userId: string, event: Party): boolean =>
  event.ownerId === userId || event.sharedWith.includes(userId);

/** A settled event can be neither deleted (`after` is null), shared nor unshared. */
export const breaksSettlement = (
  before: LifeEvent,
  after: LifeEvent | null,
): boolean =>
  before.settled &&
  (!after || (after.settled && isShared(before) !== isShared(after)));
