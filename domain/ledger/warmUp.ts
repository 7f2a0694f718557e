import { pagesOf } from '../reports/lines';
import { notesOn } from '../timeline/filter';
import { type Ledger, shelvesOf, type Table } from './table';
import type { Viewer } from './viewer';

/**
 * Small steps that between them read every shelf, and work out what all-time views and searches
 * remember of each. A step that was taken before costs nothing.
 */
export const warmUpSteps = (
  ledger: Ledger,
  viewer: Viewer,
): (() => unknown)[] => {
  const lens = { ...viewer, onDate: false };
  const tables: Table<unknown>[] = Object.values(ledger);
  return [
    ...tables.flatMap(shelvesOf).map(
      ({ shelf }) =>
        () =>
          shelf.rows,
    ),
    ...shelvesOf(ledger.costs).flatMap(entry => [
      () => pagesOf(ledger, entry, lens),
      () => notesOn(entry.shelf),
    ]),
  ];
};
