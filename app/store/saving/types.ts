import type { Draft, Entity, RecordOf } from '@domain/entities';
import type { Problem } from '@domain/entities/problems';
import type { Balance, RejectionReason } from '@domain/sync/wire';

export type SaveOptions = {
  /** The balances that were on screen when an event was settled. */
  balances?: Balance[];
  /** Made by the app, not the user: its stamp counts up from 1970, so real work beats it. */
  derived?: boolean;
  /** The record as a form opened it. Only what differs from it is saved, over what sync brought since. */
  base?: object;
};

export type Saving = {
  [E in Entity]: { entity: E; draft: Draft<E>; options?: SaveOptions };
}[Entity];

export type SaveFailure = 'storage' | RejectionReason;

export type Unsaved = {
  ok: false;
  /** Empty when there is a `failure`. */
  problems: Problem[];
  failure?: SaveFailure;
};

export type SaveResult<T> = { ok: true; record: T } | Unsaved;

export type SaveAllResult = { ok: true; records: RecordOf<Entity>[] } | Unsaved;

export type RecordWriter = {
  /** Fields that the draft leaves out keep their values. Resolves once stored on the device. */
  save<E extends Entity>(
    entity: E,
    draft: Draft<E>,
    options?: SaveOptions,
  ): Promise<SaveResult<RecordOf<E>>>;
  /** Saves all or nothing. */
  saveAll(savings: Saving[]): Promise<SaveAllResult>;
  /** Gives back the record, which `save` takes to undo this. */
  remove<E extends Entity>(
    entity: E,
    record: RecordOf<E>,
  ): Promise<SaveResult<RecordOf<E>>>;
  /** Deletes all or nothing. Gives back those that were there, which `saveAll` takes to undo this. */
  removeAll<E extends Entity>(
    entity: E,
    records: readonly RecordOf<E>[],
  ): Promise<SaveAllResult>;
  /** The time that the device shows. */
  now(): number;
};
