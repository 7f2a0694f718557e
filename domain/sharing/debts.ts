import type { LifeEvent } from '../entities/event';
import { costsByEvent } from '../ledger/links';
import { allRecords, type Ledger } from '../ledger/table';
import { isShared } from './events';
import type { Transfer } from './payments';
import { settlementsOf } from './settlement';

type Debt = Transfer & { currency: string };

/** Who still has to pay whom for an event. */
export const debtsOf = (
  { costs }: Pick<Ledger, 'costs'>,
  event: LifeEvent,
): Debt[] =>
  event.settled
    ? []
    : settlementsOf(event, costsByEvent(costs).get(event.id) ?? []).flatMap(
        ({ currency, transfers }) =>
          transfers.map(transfer => ({ ...transfer, currency })),
      );

/** The shared events that have costs and are not settled. */
export const unsettledEvents = (
  ledger: Pick<Ledger, 'events' | 'costs'>,
): LifeEvent[] =>
  allRecords(ledger.events).filter(
    event =>
      isShared(event) &&
      !event.settled &&
      costsByEvent(ledger.costs).has(event.id),
  );
