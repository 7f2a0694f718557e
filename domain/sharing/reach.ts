import type { AnyRecord, Entity } from '../entities';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { peopleRows } from '../entities/split';
import type { Wish } from '../entities/wish';
import { eventOf } from '../ledger/links';
import { findRecord, type Ledger } from '../ledger/table';
import type { Couple } from './household';
import { ownerPhases } from './wishes';

export type People = { me: string; partnerId: string | null };

/** A refused record, less what has left the user's reach: a former partner, their event, their approval. */
export const withinReach = (
  ledger: Ledger,
  { me, partnerId }: People,
  entity: Entity,
  record: AnyRecord,
): AnyRecord => {
  if (entity === 'wishes') {
    const wish = record as Wish;
    const stored = findRecord(ledger.wishes, wish.id) ?? null;
    return ownerPhases(stored, partnerId !== null).includes(wish.phase)
      ? wish
      : {
          ...wish,
          phase: stored?.phase ?? 'idea',
          approvedBy: stored?.approvedBy ?? null,
        };
  }
  if (entity === 'events') {
    const isUnlinked = findRecord(ledger.events, record.id)?.formerPartnerId;
    return isUnlinked ? { ...(record as LifeEvent), sharedWith: [] } : record;
  }
  if (entity !== 'costs') {
    return record;
  }
  const cost = record as Cost;
  const stored = findRecord(ledger.costs, cost.id);
  // A stored cost may go on naming a former partner.
  const known = [null, me, partnerId, stored?.payerId].concat(
    stored?.splits.map(row => row.userId),
  );
  return {
    ...cost,
    eventId: eventOf(ledger, cost)?.id ?? null,
    payerId: known.includes(cost.payerId) ? cost.payerId : me,
    splits: cost.splits.map(row =>
      known.includes(row.userId) ? row : { ...row, userId: null },
    ),
  };
};

/**
 * The payer and shares of a cost that is logged again. The user pays in place of anyone else's
 * payer or a former partner, and shares nothing with a former partner by way of their old event.
 */
export const peopleAgain = (
  ledger: Pick<Ledger, 'events'>,
  { id: me, partnerId }: Couple,
  cost: Cost,
): Pick<Cost, 'payerId' | 'payerName' | 'splits'> => {
  const isKnown = (userId: string | null): boolean =>
    [null, me, partnerId].includes(userId);
  const keepsPayer = cost.ownerId === me && isKnown(cost.payerId);
  const rows = eventOf(ledger, cost)?.formerPartnerId
    ? []
    : peopleRows(cost.splits);
  return {
    payerId: keepsPayer ? cost.payerId : me,
    payerName: keepsPayer ? cost.payerName : null,
    splits: rows.map(row =>
      isKnown(row.userId) ? row : { ...row, userId: null },
    ),
  };
};
