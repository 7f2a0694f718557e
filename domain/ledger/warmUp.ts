import { linesByMonth } from '../reports/lines';
import { notesOf } from '../timeline/filter';
import { type Ledger, monthsWithRecords, shelvesOf, type Table } from './table';
import type { Viewer } from './viewer';

/**
 * Small steps that between them read every shelf, and work out what all-time views and searches
 * remember of each. A step that was taken before costs nothing.
 */
export const warmUpSteps = (
  ledger: Ledger,
  viewer: Viewer,
): (() => unknown)[] => {
  const tables: Table<unknown>[] = Object.values(ledger);
  return [
    ...tables.flatMap(shelvesOf).map(
      ({ shelf }) =>
        () =>
          shelf.rows,
    ),
    ...monthsWithRecords(ledger.costs).flatMap(month => [
      () => linesByMonth(ledger, viewer, { month }),
      () =>
        linesByMonth(ledger, { ...viewer, onDate: true }, { month }).map(
          ({ costs }) => notesOf(costs),
        ),
    ]),
  ];
};
