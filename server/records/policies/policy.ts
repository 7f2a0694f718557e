import type { Entity, RecordOf } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { Couple } from '@domain/sharing/household';
import type { Balance, RejectionReason } from '@domain/sync/wire';

import type { Stored } from '../stored';

/** What a policy may know, with the earlier changes of the same request applied. */
export type PolicyContext = {
  userId: string;
  partnerId: string | null;
  couple: Couple;
  event: (id: string | null) => Stored<'events'> | undefined;
  repeatingCost: (id: string) => RecordOf<'repeating-costs'> | null;
  /** The pair's costs that name an event. */
  costsOn: (eventId: string) => Cost[];
  /** Whether an id that is being written is an account's. */
  isAccount: (id: string) => boolean;
};

export type Write<E extends Entity> = {
  id: string;
  before: RecordOf<E> | null;
  /** Null for a deletion. */
  after: RecordOf<E> | null;
  /** The record as its writer saw it, with the fields that the edit does not write. */
  sent: Record<string, unknown> | null;
  /** The record as it is, or what its tombstone kept. */
  past: Partial<RecordOf<E>>;
  stamp: number;
  /** The fields that the caller says it changed. */
  listed?: readonly string[];
  balances?: Balance[];
  /** Its writer says that the server had accepted it before a restore, which nothing can confirm. */
  isResent: boolean;
};

/** Who may see and write an entity. With no rules, a record is its owner's alone. */
export type Policy<E extends Entity> = {
  /** Fills in what a caller may leave out. */
  complete?: (values: Record<string, unknown>) => Record<string, unknown>;
  /** Who owns a new record, if not its writer. */
  ownerOf?: (
    values: Record<string, unknown>,
    context: PolicyContext,
  ) => string | undefined;
  /** Whether the owner's partner sees the record. */
  isShared?: (record: RecordOf<E>, context: PolicyContext) => boolean;
  /** What a partner who sees the record may change. */
  partnerFields?: readonly (keyof RecordOf<E> & string)[];
  /** Whether what a device derived no longer follows from the stored records. */
  isOutdated?: (write: Write<E>, context: PolicyContext) => boolean;
  refuse?: (write: Write<E>, context: PolicyContext) => RejectionReason | null;
  /** Sets the fields that the server decides on a write. */
  adjust?: (
    record: RecordOf<E>,
    write: Write<E>,
    context: PolicyContext,
  ) => RecordOf<E>;
  /** Sets the fields that follow from other records. */
  follow?: (record: RecordOf<E>, context: PolicyContext) => RecordOf<E>;
  /** What a tombstone keeps, to judge the record's return. Never a user's text or figures. */
  remains?: (record: RecordOf<E>) => Partial<RecordOf<E>>;
};
