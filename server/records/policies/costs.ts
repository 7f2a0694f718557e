import { yields } from '@domain/costs/repeating';
import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isShared, seesEvent } from '@domain/sharing/events';
import { DELETED_PARTNER, withHalves } from '@domain/sharing/unlinking';
import { isDerivedStamp } from '@domain/sync/stamps';

import { fieldStampOf } from '../stamps';
import type { Stored } from '../stored';
import {
  isStranger,
  onlyPeople,
  peopleOf,
  type Person,
  withPayer,
} from './people';
import type { Policy, PolicyContext, Write } from './policy';

/** A link to an event that is deleted, or that the cost's owner cannot see, is no link. */
const linkedEvent = (
  cost: Cost | null,
  context: PolicyContext,
): LifeEvent | null => {
  const event = cost && context.event(cost.eventId)?.record;
  return event && seesEvent(cost.ownerId, event) ? event : null;
};

/** The former partner whom a cost may name, by way of its event or because it did before. */
const formerPartnerOf = (
  { after, past }: Write<'costs'>,
  context: PolicyContext,
): string | null =>
  linkedEvent(after, context)?.formerPartnerId ??
  (peopleOf(past).includes(DELETED_PARTNER) ? DELETED_PARTNER : null);

const isPayment = ({ after, stamp }: Write<'costs'>): boolean =>
  Boolean(after?.repeatingId) && isDerivedStamp(stamp);

/** A payment names the people of its repeating cost, who were checked when that was saved. */
const isUnknown = (
  person: Person,
  write: Write<'costs'>,
  context: PolicyContext,
): boolean =>
  !write.isResent &&
  !isPayment(write) &&
  isStranger(person, peopleOf(write.past), context);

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
  complete: withPayer,
  isOutdated: (write, context) => {
    const { after } = write;
    if (!after || !isPayment(write) || write.isResent) {
      return false;
    }
    const repeating = context.repeatingCost(after.repeatingId ?? '');
    return !(repeating && yields(repeating, after));
  },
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
      person => person !== former && isUnknown(person, write, context),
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
    const known = (person: string | null): string | null =>
      isUnknown(person, write, context) ? former : person;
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
  remains: onlyPeople,
};
