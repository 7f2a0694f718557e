import { categoryKey } from '../costs/categories';
import type { AnyRecord, Entity, RecordOf } from '../entities';
import type { LifeEvent } from '../entities/event';
import { isLocked } from '../ledger/links';
import {
  allRecords,
  type Ledger,
  recordsById,
  type Table,
} from '../ledger/table';
import { idsIn, type ImportEntry } from './history';

type Undoing = {
  /** Its own settled events, which have to be reopened first. */
  unsettled: LifeEvent[];
  /** The last added comes first. */
  deleted: { entity: Entity; record: AnyRecord }[];
  /** How many of its costs stay, since they were put on another event that is now settled. */
  locked: number;
};

/** What undoing an import takes. A category of its making stays if other costs have it, or it was renamed. */
export const undoingOf = (ledger: Ledger, entry: ImportEntry): Undoing => {
  const added = <E extends Entity>(entity: E): RecordOf<E>[] => {
    const stored = recordsById(ledger[entity] as Table<AnyRecord>);
    return idsIn(entry, entity).flatMap(
      id => stored.get(id) ?? [],
    ) as RecordOf<E>[];
  };
  const eventIds = new Set<string | null>(idsIn(entry, 'events'));
  const allCosts = added('costs');
  const costs = new Set(
    allCosts.filter(
      cost => eventIds.has(cost.eventId) || !isLocked(ledger, cost),
    ),
  );
  const used = new Set(
    allRecords(ledger.costs)
      .filter(cost => !costs.has(cost))
      .map(cost => categoryKey(cost.category)),
  );
  const leaving: Partial<Record<Entity, AnyRecord[]>> = {
    costs: [...costs],
    categories: added('categories').filter(
      ({ name, aliasOf }) => !aliasOf && !used.has(categoryKey(name)),
    ),
  };
  return {
    unsettled: added('events').filter(event => event.settled),
    deleted: (Object.keys(entry.ids) as Entity[])
      .reverse()
      .flatMap(entity =>
        (leaving[entity] ?? added(entity)).map(record => ({ entity, record })),
      ),
    locked: allCosts.length - costs.size,
  };
};
