import type { LifeEvent } from '../entities/event';
import { costsByEvent } from '../ledger/links';
import { allRecords, type Ledger } from '../ledger/table';
import { isShared } from './events';

/** How many of the other person's records one stops seeing. */
export type Loss = { events: number; costs: number; wishes: number };

type UnlinkEffect = {
  mine: Loss;
  theirs: Loss;
  /** Shared events that have costs and are not settled. */
  unsettled: LifeEvent[];
};

export const unlinkEffect = (
  ledger: Pick<Ledger, 'events' | 'costs' | 'wishes'>,
  userId: string,
): UnlinkEffect => {
  const events = allRecords(ledger.events).filter(isShared);
  const costsOf = (event: LifeEvent) =>
    costsByEvent(ledger.costs).get(event.id) ?? [];
  const lossOf = (isLost: (record: { ownerId: string }) => boolean): Loss => ({
    events: events.filter(isLost).length,
    costs: events.flatMap(costsOf).filter(isLost).length,
    wishes: allRecords(ledger.wishes).filter(isLost).length,
  });
  return {
    mine: lossOf(record => record.ownerId !== userId),
    theirs: lossOf(record => record.ownerId === userId),
    unsettled: events.filter(
      event => !event.settled && costsOf(event).length > 0,
    ),
  };
};
