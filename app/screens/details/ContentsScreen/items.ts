import { isOpen } from '@domain/entities/task';
import type { Contents } from '@domain/ledger/contents';

type Kind = keyof Contents;

export type Item =
  | { type: 'heading'; id: Kind }
  | { type: 'more'; id: string; kind: Kind; count: number }
  | {
      [Type in Kind]: {
        type: Type;
        id: string;
        record: Contents[Type][number];
      };
    }[Kind];

const ORDER = ['events', 'costs', 'tasks', 'wishes', 'expiryItems'] as const;

const FOLDED = 6;

/** Each kind under its heading. A long one shows its first few, and every open task, until unfolded. */
export const itemsOf = (
  contents: Contents,
  unfolded: readonly Kind[],
): Item[] =>
  ORDER.filter(kind => contents[kind].length > 0).flatMap((kind): Item[] => {
    const all = contents[kind].map(
      record => ({ type: kind, id: record.id, record }) as Item,
    );
    const few = all.filter(
      (item, index) =>
        index < FOLDED || (item.type === 'tasks' && isOpen(item.record)),
    );
    const isWhole = unfolded.includes(kind) || few.length >= all.length - 1;
    const more: Item = {
      type: 'more',
      id: `more-${kind}`,
      kind,
      count: all.length,
    };
    return [{ type: 'heading', id: kind }, ...(isWhole ? all : [...few, more])];
  });
