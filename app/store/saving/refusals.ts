import type { AnyRecord, Entity } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isLocked } from '@domain/ledger/links';
import type { Ledger } from '@domain/ledger/table';
import { PARTNER_EVENT_FIELDS, sharingLockOf } from '@domain/sharing/events';
import { PARTNER_WISH_FIELDS } from '@domain/sharing/wishes';
import type { Change, RejectionReason } from '@domain/sync/wire';

const PARTNER_FIELDS: Partial<Record<Entity, readonly string[]>> = {
  events: PARTNER_EVENT_FIELDS,
  wishes: PARTNER_WISH_FIELDS,
};

const lockMet = (
  ledger: Ledger,
  before: AnyRecord | undefined,
  { entity, record }: Change,
): RejectionReason | null => {
  if (entity === 'events' && before) {
    return sharingLockOf(before as LifeEvent, record as LifeEvent | null);
  }
  return entity === 'costs' &&
    [before, record].some(cost => cost && isLocked(ledger, cost as Cost))
    ? 'settled'
    : null;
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
  return lockMet(ledger, before, change);
};
