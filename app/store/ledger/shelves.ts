import { remember, type Shelf } from '@domain/ledger/table';

export type Row = { id: string };

const ID_MARK = '"id":"';
const ID_LENGTH = 36;

/** A shelf as it was stored. Its text is parsed when its rows are first read. */
export class StoredShelf<T> implements Shelf<T> {
  content: string | readonly T[];

  constructor(text: string) {
    this.content = text;
  }

  get rows(): readonly T[] {
    if (typeof this.content === 'string') {
      this.content = JSON.parse(this.content) as T[];
    }
    return this.content;
  }
}

const contentOf = (shelf: Shelf<Row>): string | readonly Row[] =>
  shelf instanceof StoredShelf ? shelf.content : shelf.rows;

export const textOf = (shelf: Shelf<Row>): string => {
  const content = contentOf(shelf);
  return typeof content === 'string' ? content : JSON.stringify(content);
};

/** Read from the text where possible. That also finds nested ids, which does no harm. */
const idsOf = remember((shelf: Shelf<Row>): ReadonlySet<string> => {
  const content = contentOf(shelf);
  if (typeof content !== 'string') {
    return new Set(content.map(row => row.id));
  }
  const ids = new Set<string>();
  let at = content.indexOf(ID_MARK);
  while (at >= 0) {
    at += ID_MARK.length;
    ids.add(content.slice(at, at + ID_LENGTH));
    at = content.indexOf(ID_MARK, at);
  }
  return ids;
});

/** False when a shelf holds none of the ids. It parses nothing. */
export const mayHold = (
  shelf: Shelf<Row>,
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
