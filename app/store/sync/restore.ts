import { type AnyRecord, type Entity, ENTITY_PATHS } from '@domain/entities';
import { allRecords, type Ledger, type Table } from '@domain/ledger/table';

import type { Edit } from '../slices/records';

/** Events go first, since who sees a cost follows from its event. */
const IN_ORDER: Entity[] = [...new Set(['events' as const, ...ENTITY_PATHS])];

/** The user's own records under their own stamps, for a server restored from a backup. */
export const editsToResend = (
  ledger: Ledger,
  userId: string,
  except: ReadonlySet<string>,
): Omit<Edit, 'key'>[] =>
  IN_ORDER.flatMap(entity =>
    allRecords(ledger[entity] as Table<AnyRecord>)
      .filter(({ id, ownerId }) => ownerId === userId && !except.has(id))
      .map(record => {
        const { id, updatedAt } = record;
        return { change: { entity, id, updatedAt, record, resent: true } };
      }),
  );
