import { remember } from '@domain/remember';
import type { Entity } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';
import { type Shelf } from '@domain/ledger/table';

export type Identified = { id: string };

const ID_PREFIX = '"id":"';
const ID_LENGTH = 36;

/** How a shelf differs from an earlier one: the places of the rows that left, and the rows that follow. */
type Patch = { gone: number[]; added: readonly Identified[] };

/** It is small because an edit keeps the other rows, and their order. */
export const patchBetween = (
  base: readonly Identified[],
  rows: readonly Identified[],
): Patch => {
  const gone: number[] = [];
  let kept = 0;
  for (let place = 0; place < base.length; place += 1) {
    if (base[place] === rows[kept]) {
      kept += 1;
    } else {
      gone.push(place);
    }
  }
  return { gone, added: rows.slice(kept) };
};

const patched = (
  base: readonly Identified[],
  { gone, added }: Patch,
): Identified[] => {
  const places = new Set(gone);
  return base.filter((_, place) => !places.has(place)).concat(added);
};

/** A shelf as it was stored: its rows' text, or that of a patch to `base`. It is parsed when first read. */
export class StoredShelf implements Shelf<Identified> {
  readonly entity: Entity;
  content: string | readonly Identified[];
  readonly base: StoredShelf | undefined;

  constructor(entity: Entity, text: string, base?: StoredShelf) {
    this.entity = entity;
    this.content = text;
    this.base = base;
  }

  get rows(): readonly Identified[] {
    if (typeof this.content === 'string') {
      const parsed = JSON.parse(this.content);
      const rows = (this.base ? parsed.added : parsed).map((row: unknown) =>
        currentRecord(this.entity, row),
      );
      this.content = this.base
        ? patched(this.base.rows, { gone: parsed.gone, added: rows })
        : (rows as Identified[]);
    }
    return this.content;
  }
}

const contentOf = (shelf: Shelf<Identified>): string | readonly Identified[] =>
  shelf instanceof StoredShelf ? shelf.content : shelf.rows;

const baseOf = (shelf: Shelf<Identified>): StoredShelf | undefined =>
  shelf instanceof StoredShelf ? shelf.base : undefined;

export const textOf = (shelf: Shelf<Identified>): string => {
  const content = baseOf(shelf) ? shelf.rows : contentOf(shelf);
  return typeof content === 'string' ? content : JSON.stringify(content);
};

/** Read from the text where possible. That also finds nested and removed ids, which does no harm. */
const idsOf: (shelf: Shelf<Identified>) => ReadonlySet<string> = remember(
  shelf => {
    const content = contentOf(shelf);
    if (typeof content !== 'string') {
      return new Set(content.map(row => row.id));
    }
    const base = baseOf(shelf);
    const ids = new Set(base && idsOf(base));
    let at = content.indexOf(ID_PREFIX);
    while (at >= 0) {
      at += ID_PREFIX.length;
      ids.add(content.slice(at, at + ID_LENGTH));
      at = content.indexOf(ID_PREFIX, at);
    }
    return ids;
  },
);

/** False when a shelf holds none of the ids. It parses nothing. */
export const mayHold = (
  shelf: Shelf<Identified>,
  wanted: ReadonlySet<string>,
): boolean => {
  const held = idsOf(shelf);
  const [few, many] = held.size < wanted.size ? [held, wanted] : [wanted, held];
  for (const id of few) {
    if (many.has(id)) {
      return true;
    }
  }
  return false;
};
