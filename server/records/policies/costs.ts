import type { Cost, Split } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isShared, seesEvent } from '@domain/sharing/events';
import { DELETED_PARTNER, withHalves } from '@domain/sharing/kept';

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

/** The former partner whom a cost may name, by way of its event or because it did before. */
const formerPartnerOf = (
  { after, past }: Write<'costs'>,
  context: PolicyContext,
): string | null =>
  linkedEvent(after, context)?.formerPartnerId ??
  (peopleOf(past).includes(DELETED_PARTNER) ? DELETED_PARTNER : null);

/** A cost may go on naming whom it named before. */
const isStranger = (
  person: string | null | undefined,
  { past, isResent }: Write<'costs'>,
  { userId, partnerId }: PolicyContext,
): boolean =>
  Boolean(person) &&
  !isResent &&
  ![userId, partnerId, DELETED_PARTNER, ...peopleOf(past)].includes(person);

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
    const former = formerPartnerOf(write, context);
    const strangers = peopleOf(write.after).filter(
      person => person !== former && isStranger(person, write, context),
    );
    // A late change still has the id of a partner who has since deleted their account.
    return new Set(strangers).size > (former === DELETED_PARTNER ? 1 : 0)
      ? 'notPartner'
      : null;
  },
  adjust: (cost, write, context) => {
    const former = formerPartnerOf(write, context);
    if (!former) {
      return cost;
    }
    const known = <Id extends string | null>(person: Id): Id | string =>
      isStranger(person, write, context) ? former : person;
    const event = linkedEvent(cost, context);
    const named = {
      ...cost,
      payerId: known(cost.payerId),
      splits: cost.splits.map(row => ({ ...row, userId: known(row.userId) })),
    };
    return event ? withHalves(named, event) : named;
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
