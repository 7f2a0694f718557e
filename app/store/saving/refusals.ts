import type { AnyRecord, Entity } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isLocked } from '@domain/ledger/links';
import type { Ledger } from '@domain/ledger/table';
import { breaksSettlement, PARTNER_EVENT_FIELDS } from '@domain/sharing/events';
import { PARTNER_WISH_FIELDS } from '@domain/sharing/wishes';
import type { Change, RejectionReason } from '@domain/sync/wire';

const PARTNER_FIELDS: Partial<Record<Entity, readonly string[]>> = {
  events: PARTNER_EVENT_FIELDS,
  wishes: PARTNER_WISH_FIELDS,
};

const meetsLock = (
  ledger: Ledger,
  before: AnyRecord | undefined,
  { entity, record }: Change,
): boolean => {
  if (entity === 'costs') {
    return [before, record].some(
      cost => cost && isLocked(ledger, cost as Cost),
    );
  }
  return (
    entity === 'events' &&
    before !== undefined &&
    breaksSettlement(before as LifeEvent, record as LifeEvent | null)
  );
};

/** Why the server would refuse a change, where the ledger already shows it. */
export const foreseenRefusal = (
  ledger: Ledger,
  userId: string,
  before: AnyRecord | undefined,
  change: Change,
): RejectionReason | null => {
  const isPartnersToChange = change.fields?.every(field =>
    PARTNER_FIELDS[change.entity]?.includes(field),
  );
  if (before && before.ownerId !== userId && !isPartnersToChange) {
    return 'forbidden';
  }
  return meetsLock(ledger, before, change) ? 'settled' : null;
};
