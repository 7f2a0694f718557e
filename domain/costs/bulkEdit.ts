import type { Cost } from '../entities/cost';
import { lockOf } from '../ledger/links';
import type { Ledger } from '../ledger/table';

/** What can be set on several costs at once. */
export type BulkChange = Partial<
  Pick<Cost, 'category' | 'eventId' | 'projectId'>
>;

type ByLock = { free: Cost[]; settled: number; partners: number };

/** The costs that the user may change, and how many of the others are locked or a partner's. */
export const splitByLock = (
  ledger: Pick<Ledger, 'events'>,
  userId: string,
  costs: readonly Cost[],
): ByLock => {
  const locks = costs.map(cost => lockOf(ledger, userId, cost));
  return {
    free: costs.filter((_, index) => locks[index] === null),
    settled: locks.filter(lock => lock === 'settled').length,
    partners: locks.filter(lock => lock === 'forbidden').length,
  };
};

/** A project leaves a cost on its event, where it may be shared, and an event leaves it its project. No link clears both. */
export const linkChange = ({
  eventId,
  projectId,
}: Pick<Cost, 'eventId' | 'projectId'>): BulkChange => {
  if (eventId) {
    return { eventId };
  }
  return projectId ? { projectId } : { eventId, projectId };
};
