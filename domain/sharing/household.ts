import { v5 as uuidFrom } from 'uuid';

import {
  addMonths,
  type Day,
  type Month,
  monthOf,
  monthRange,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import { eventSchema, type LifeEvent } from '../entities/event';
import { costsByEvent, eventOf } from '../ledger/links';
import { allRecords, type Ledger, recordsIn } from '../ledger/table';
import type { User } from '../sync/wire';
import { isShared } from './events';

/** A user and their link, if they have one. */
export type Couple = Pick<User, 'id' | 'partnerId' | 'linkedAt'>;

const NAMESPACE = '0b7d6a52-8e14-4f3b-a6c9-52d1e0f4c837';

/**
 * A month's Household as either partner's device makes it. Its id differs from link to link, since
 * those of an earlier link are kept apart.
 */
export const newHousehold = (
  { id, partnerId, linkedAt }: Couple,
  month: Month,
): LifeEvent | undefined => {
  if (!partnerId) {
    return undefined;
  }
  const [ownerId, other] = [id, partnerId].sort();
  const { from, to } = monthRange(month);
  return eventSchema.safeParse({
    id: uuidFrom([ownerId, other, linkedAt, month].join('/'), NAMESPACE),
    ownerId,
    updatedAt: new Date(0).toISOString(),
    sharedWith: [other],
    title: `Household ${month}`,
    startAt: `${from}T00:00:00Z`,
    endAt: `${to}T23:59:59Z`,
    household: true,
  }).data;
};

const isSharedHousehold = (event: LifeEvent | undefined): boolean =>
  Boolean(event?.household && isShared(event));

/** The Household for a day's costs. One that is not stored yet is made when a cost is saved to it. */
export const householdOn = (
  { events }: Pick<Ledger, 'events'>,
  couple: Couple,
  day: Day,
): LifeEvent | undefined =>
  recordsIn(events, { month: monthOf(day) }).find(isSharedHousehold) ??
  newHousehold(couple, monthOf(day));

/** Whether the couple has a Household in a day's month or the one before. */
export const usesHousehold = (
  { events }: Pick<Ledger, 'events'>,
  day: Day,
): boolean =>
  [monthOf(day), addMonths(monthOf(day), -1)].some(month =>
    recordsIn(events, { month }).some(isSharedHousehold),
  );

/** The Household that a cost links to and that has yet to be stored, if any. */
export const missingHousehold = (
  ledger: Pick<Ledger, 'events'>,
  couple: Couple,
  cost: Pick<Cost, 'eventId' | 'date'>,
): LifeEvent | undefined => {
  const household =
    cost.eventId && !eventOf(ledger, cost)
      ? newHousehold(couple, monthOf(cost.date))
      : undefined;
  return household?.id === cost.eventId ? household : undefined;
};

/** Where a Household's cost belongs when it is repeated on another day. Null for any other cost. */
export const householdIdFor = (
  ledger: Pick<Ledger, 'events'>,
  couple: Couple,
  cost: Pick<Cost, 'eventId'>,
  day: Day,
): string | null =>
  isSharedHousehold(eventOf(ledger, cost))
    ? (householdOn(ledger, couple, day)?.id ?? null)
    : null;

/** The Households that have costs or are settled, latest first. */
export const householdsOf = (
  ledger: Pick<Ledger, 'events' | 'costs'>,
): LifeEvent[] =>
  allRecords(ledger.events)
    .filter(
      event =>
        event.household &&
        (event.settled || costsByEvent(ledger.costs).has(event.id)),
    )
    .sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? 1 : -1));
