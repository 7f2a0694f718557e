import { searchableNotes } from '../costs/notes';
import { monthRange } from '../dates/days';
import { chargesWithin } from '../patterns/charges';
import { fixedSplitOf } from '../reports/fixed';
import { linesByMonth } from '../reports/lines';
import { wasLogged } from '../reports/logging';
import { labelsOf } from '../reports/match';
import { spendingByDay, spendingOf, totalsByNote } from '../reports/spending';
import {
  type Ledger,
  monthsWithRecords,
  recordsIn,
  shelvesOf,
  type Table,
} from './table';
import type { Viewer } from './viewer';

/**
 * Small steps that between them read every shelf, and work out what all-time views and searches
 * remember of each. A step that was taken before costs little.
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
    ...monthsWithRecords(ledger.events).map(
      month => () => recordsIn(ledger.events, { month }).map(labelsOf),
    ),
    ...monthsWithRecords(ledger.costs).flatMap(month => {
      const range = monthRange(month);
      return [
        () => spendingOf(ledger, viewer, { range }),
        () => spendingByDay(ledger, viewer, { range }),
        () => totalsByNote(ledger, viewer, { range }),
        () => fixedSplitOf(ledger, viewer, { range }),
        () => chargesWithin(ledger, viewer, range),
        () => wasLogged(ledger, viewer.today, range),
        () =>
          linesByMonth(ledger, { ...viewer, onDate: true }, { month }).map(
            ({ costs }) => searchableNotes(costs),
          ),
      ];
    }),
  ];
};
