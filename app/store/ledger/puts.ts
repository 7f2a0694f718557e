import type { AnyRecord, Entity } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';
import { type Shelf, shelfKeyOf } from '@domain/ledger/table';
import type { Change } from '@domain/sync/wire';

import { type Identified, StoredShelf } from './shelves';

/** Puts a record in the ledger, or with null removes it. */
export type Put = Pick<Change, 'entity' | 'id' | 'record'>;

/** A record that came as JSON, with its shelf's key. A download stores it without parsing it. */
export class TextPut implements Put {
  readonly entity: Entity;
  readonly id: string;
  /** Empty when the server does not know it. */
  readonly shelfKey: string;
  readonly text: string;
  private parsed: AnyRecord | undefined;

  constructor(entity: Entity, id: string, shelfKey: string, text: string) {
    this.entity = entity;
    this.id = id;
    this.shelfKey = shelfKey;
    this.text = text;
  }

  get record(): AnyRecord {
    return (this.parsed ??= currentRecord(this.entity, JSON.parse(this.text)));
  }
}

const isText = (put: Put): put is TextPut => put instanceof TextPut;

/** The key of the shelf where a put leaves its record. Null for a removal. */
export const destinationOf = (put: Put): string | null =>
  (isText(put) && put.shelfKey) ||
  (put.record && shelfKeyOf(put.entity, put.record));

/** Brackets go on the first and last text, since adding them to the whole would copy it again. */
const listOf = (texts: string[]): string => {
  texts[0] = `[${texts[0]}`;
  texts[texts.length - 1] += ']';
  return texts.join(',');
};

/** A shelf of these rows, then the records of these puts. One of texts alone stays unparsed. */
export const shelfOf = (
  rows: readonly AnyRecord[],
  puts: readonly Put[],
): Shelf<Identified> =>
  rows.length === 0 && puts.every(isText)
    ? new StoredShelf(puts[0].entity, listOf(puts.map(put => put.text)))
    : { rows: rows.concat(puts.map(put => put.record as AnyRecord)) };
