import type { AnyRecord, Entity } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import type { Couple } from '@domain/sharing/household';

import { toDateTime } from '../accounts/users';
import { prepared } from '../database/prepared';
import type { RecordRow } from '../database/tables';
import type { Pair } from './pair';
import { policyOf } from './policies';
import type { PolicyContext } from './policies/policy';
import { sizeOf } from './quota';
import { type Delivery, saveRows } from './saveRows';
import { bodyOf, fromRow, type Stored, toRow } from './stored';

export const keyOf = (entity: Entity, id: string): string => `${entity}/${id}`;

const selectBy = (column: 'id' | 'event_id') =>
  prepared((db, ids: string[]) =>
    db.selectFrom('records').selectAll().where(column, 'in', ids),
  );

const SELECT_BY = { id: selectBy('id'), event_id: selectBy('event_id') };

/** The records that one transaction works on: read together, changed in memory, and written together. */
export class PendingWrites implements PolicyContext {
  readonly userId: string;
  readonly partnerId: string | null;
  readonly couple: Couple;
  readonly accountIds = new Set<string>();

  private readonly rows = new Map<string, RecordRow>();
  private readonly current = new Map<string, Stored>();
  private readonly touched = new Map<string, Stored>();

  constructor(
    private readonly pair: Pair,
    { isUnlinking } = { isUnlinking: false },
  ) {
    this.userId = pair.user.id;
    this.partnerId = isUnlinking ? null : (pair.partner?.id ?? null);
    this.couple = {
      id: this.userId,
      partnerId: this.partnerId,
      linkedAt: toDateTime(pair.user.linked_at),
    };
  }

  /** Takes in rows that were read, and returns those that it did not hold yet. */
  add(rows: RecordRow[]): Stored[] {
    const added: Stored[] = [];
    for (const row of rows) {
      const key = keyOf(row.entity, row.id);
      if (!this.rows.has(key)) {
        const stored = fromRow(row);
        this.rows.set(key, row);
        this.current.set(key, stored);
        added.push(stored);
      }
    }
    return added;
  }

  /** Reads and takes in the records with these ids, or the costs on these events. */
  async load(column: keyof typeof SELECT_BY, ids: string[]): Promise<Stored[]> {
    return ids.length === 0
      ? []
      : this.add((await SELECT_BY[column](this.pair.db, ids)).rows);
  }

  find<E extends Entity>(entity: E, id: string): Stored<E> | undefined {
    return this.current.get(keyOf(entity, id)) as Stored<E> | undefined;
  }

  put(stored: Stored): void {
    this.current.set(keyOf(stored.entity, stored.id), stored);
    this.touched.set(keyOf(stored.entity, stored.id), stored);
  }

  /** How much more of the quota a record would take than it does now. */
  growthOf(entity: Entity, id: string, record: AnyRecord | null): number {
    const key = keyOf(entity, id);
    const touched = this.touched.get(key);
    const before = touched
      ? touched.record && bodyOf(touched.record)
      : this.rows.get(key)?.body;
    return (
      sizeOf(record && bodyOf(record)) -
      (before === undefined ? 0 : sizeOf(before))
    );
  }

  event = (id: string | null): Stored<'events'> | undefined =>
    id ? this.find('events', id) : undefined;

  repeatingCost = (id: string): RepeatingCost | null => {
    const stored = this.find('repeating-costs', id);
    return stored?.ownerId === this.userId ? stored.record : null;
  };

  costsOn = (eventId: string): Cost[] =>
    this.costs().flatMap(({ record }) =>
      record?.eventId === eventId ? [record] : [],
    );

  isAccount = (id: string): boolean => this.accountIds.has(id);

  /**
   * Writes what changed, with what follows from it: who sees each record, and each cost's lock.
   * `sent` holds, by key, the JSON that the user's device already has.
   */
  save(sent: ReadonlyMap<string, string> = new Map()): Promise<number> {
    for (const cost of this.costs()) {
      const eventId = cost.record?.eventId;
      if (eventId && this.touched.has(keyOf('events', eventId))) {
        this.put(cost);
      }
    }
    const deliveries: Delivery[] = [];
    for (const [key, stored] of this.touched) {
      const followed = this.followed(stored);
      this.current.set(key, followed);
      const row = toRow(followed);
      const before = this.rows.get(key);
      if (
        row.body !== before?.body ||
        row.guest_id !== before.guest_id ||
        row.history !== before.history ||
        row.updated_at !== before.updated_at
      ) {
        const isKnown = sent.get(key) === row.body;
        deliveries.push({
          row,
          formerGuestId: before?.guest_id ?? null,
          isKnown,
          growth: sizeOf(row.body) - (before ? sizeOf(before.body) : 0),
        });
      }
    }
    return saveRows(this.pair, deliveries);
  }

  private costs(): Stored<'costs'>[] {
    return [...this.current.values()].filter(
      ({ entity, ownerId }) =>
        entity === 'costs' &&
        (ownerId === this.userId || ownerId === this.pair.partner?.id),
    ) as Stored<'costs'>[];
  }

  private followed(stored: Stored): Stored {
    const { isShared, follow } = policyOf(stored.entity);
    const { record, ownerId } = stored;
    const other = ownerId === this.userId ? this.partnerId : this.userId;
    return {
      ...stored,
      record: record && (follow?.(record, this) ?? record),
      guestId:
        this.partnerId && record && isShared?.(record, this) ? other : null,
    };
  }
}
