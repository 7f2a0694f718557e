import type { Cost, Split } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isShared, seesEvent } from '@domain/sharing/events';

import { fieldStampOf } from '../stamps';
import type { Stored } from '../stored';
import type { Policy, PolicyContext, Write } from './policy';

/** A link to an event that is deleted, or that the cost's owner cannot see, is no link. */
const linkedEvent = (
  cost: Cost | null,
  context: PolicyContext,
): LifeEvent | null => {
  const event = cost && context.event(cost.eventId)?.record;
  return event && seesEvent(cost.ownerId, event) ? event : null;
};

const peopleOf = (
  cost: Partial<Cost> | null,
): (string | null | undefined)[] => [
  cost?.payerId,
  ...(cost?.splits ?? []).map(row => row.userId),
];

/** A cost may go on naming a former partner. */
const namesStranger = (
  { after, past }: Write<'costs'>,
  context: PolicyContext,
): boolean => {
  const known = [context.userId, context.partnerId, ...peopleOf(past)];
  return peopleOf(after).some(person => person && !known.includes(person));
};

const isLocked = (write: Write<'costs'>, context: PolicyContext): boolean =>
  [write.before, write.after].some(cost => {
    const event = linkedEvent(cost, context);
    if (!event?.settled) {
      return false;
    }
    // A cost that a restore lost is part of a settlement made after it.
    const settledAt = fieldStampOf(
      context.event(event.id) as Stored,
      'settled',
    );
    return !(write.isResent && write.stamp <= settledAt);
  });

export const costs: Policy<'costs'> = {
  complete: cost =>
    'payerId' in cost ? cost : { ...cost, payerId: cost.ownerId },
  isShared: (cost, context) => {
    const event = linkedEvent(cost, context);
    return event !== null && isShared(event);
  },
  refuse: (write, context) => {
    if (isLocked(write, context)) {
      return 'settled';
    }
    return !write.isResent && namesStranger(write, context)
      ? 'notPartner'
      : null;
  },
  follow: (cost, context) => {
    const locked = linkedEvent(cost, context)?.settled ?? false;
    return locked === cost.locked ? cost : { ...cost, locked };
  },
  remains: ({ payerId, splits }) => ({
    payerId,
    splits: splits.map(({ userId }) => ({ userId }) as Split),
  }),
};
