import isEqual from 'fast-deep-equal';

import type { Entity } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import type { Couple } from '@domain/sharing/household';

import { toDateTime } from '../accounts/users';
import { prepared } from '../database/prepared';
import type { Edit } from './edit';
import type { Pair } from './pair';
import { policyOf } from './policies';
import type { PolicyContext } from './policies/policy';
import { type TakeRoom, sizeOf } from './quota';
import { type Delivery, saveRows } from './saveRows';
import {
  fromRow,
  READ_COLUMNS,
  type ReadRow,
  type Stored,
  toRow,
} from './stored';

/** One record during the transaction. */
type Entry = {
  /** Undefined for a new record. */
  row: ReadRow | undefined;
  stored: Stored;
  /** The JSON of `stored.record`. */
  body: string | null;
  /** How much more of its owner's quota it takes than `row`. */
  growth: number;
  /** The record as the user's device last sent it. */
  sent: object | null | undefined;
};

const selectBy = (column: 'id' | 'event_id') =>
  prepared((db, ids: string[]) =>
    db.selectFrom('records').select(READ_COLUMNS).where(column, 'in', ids),
  );

const SELECT_BY = { id: selectBy('id'), event_id: selectBy('event_id') };

/** The records that one transaction works on: read together, changed in memory, and written together. */
export class PendingWrites implements PolicyContext {
  readonly userId: string;
  readonly partnerId: string | null;
  readonly couple: Couple;
  readonly accountIds = new Set<string>();

  private readonly entries: { [E in Entity]?: Map<string, Entry> } = {};
  private readonly touched = new Set<Entry>();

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
  add(rows: ReadRow[]): Stored[] {
    const added: Stored[] = [];
    for (const row of rows) {
      if (!this.entryOf(row.entity, row.id)) {
        added.push(this.enter(fromRow(row), row).stored);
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
    return this.entryOf(entity, id)?.stored as Stored<E> | undefined;
  }

  /** False, and nothing is changed, when there is no room for the record. */
  put(stored: Stored, takeRoom?: TakeRoom): boolean {
    const known = this.entryOf(stored.entity, stored.id);
    const body = stored.record && JSON.stringify(stored.record);
    const growth = sizeOf(body) - (known ? sizeOf(known.body) : 0);
    if (takeRoom && !takeRoom(growth)) {
      return false;
    }
    const entry = known ?? this.enter(stored);
    entry.stored = stored;
    entry.body = body;
    entry.growth += growth;
    this.touched.add(entry);
    return true;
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
   * The user's device already has the records of `sent`.
   */
  save(sent: readonly Edit[] = []): Promise<number> {
    for (const { entity, id, record } of sent) {
      const entry = this.entryOf(entity, id);
      if (entry) {
        entry.sent = record;
      }
    }
    for (const cost of this.costs()) {
      const event = this.entryOf('events', cost.record?.eventId ?? '');
      if (event && this.touched.has(event)) {
        this.put(cost);
      }
    }
    const deliveries: Delivery[] = [];
    for (const entry of this.touched) {
      this.follow(entry.stored);
      const { row: before, stored, body, growth } = entry;
      const row = toRow(stored, body);
      if (
        row.updated_at !== before?.updated_at ||
        row.body !== before.body ||
        row.guest_id !== before.guest_id ||
        row.history !== before.history
      ) {
        deliveries.push({
          row,
          formerGuestId: before?.guest_id ?? null,
          isKnown: isEqual(stored.record, entry.sent),
          growth,
        });
      }
    }
    return saveRows(this.pair, deliveries);
  }

  private entryOf(entity: Entity, id: string): Entry | undefined {
    return this.entries[entity]?.get(id);
  }

  private enter(stored: Stored, row?: ReadRow): Entry {
    const body = row?.body ?? null;
    const entry: Entry = { row, stored, body, growth: 0, sent: undefined };
    (this.entries[stored.entity] ??= new Map()).set(stored.id, entry);
    return entry;
  }

  private costs(): Stored<'costs'>[] {
    return Array.from(
      this.entries.costs?.values() ?? [],
      ({ stored }) => stored as Stored<'costs'>,
    ).filter(
      ({ ownerId }) =>
        ownerId === this.userId || ownerId === this.pair.partner?.id,
    );
  }

  private follow(stored: Stored): void {
    const { isShared, follow } = policyOf(stored.entity);
    const { record, ownerId } = stored;
    const other = ownerId === this.userId ? this.partnerId : this.userId;
    const followed = record && (follow?.(record, this) ?? record);
    const guestId =
      this.partnerId && record && isShared?.(record, this) ? other : null;
    if (followed !== record || guestId !== stored.guestId) {
      this.put({ ...stored, record: followed, guestId });
    }
  }
}
