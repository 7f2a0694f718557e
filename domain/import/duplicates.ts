import { countedAmount } from '../costs/shares';
import { type Day, dayNumber } from '../dates/days';
import type { Cost } from '../entities/cost';
import { groupBy } from '../group';
import { forEachOf, type Work } from '../work';
import { isImportedId } from './ids';

/** A cost or a row, as far as two are compared. Money coming in is negative. */
export type Purchase = Pick<
  Cost,
  'id' | 'date' | 'amount' | 'currency' | 'note' | 'category'
>;

/** One file. */
export type Source = {
  /** The day of each of its rows, by id. */
  held: Map<string, Day>;
  /** The rows that are not in the account yet. */
  fresh: Purchase[];
};

/** By a row's id, the purchase that it seems to be. */
type Duplicates = Map<string, Purchase>;

/** How many days before a row its duplicate may be dated, nearest first. Banks book a purchase late. */
const TYPED_GAPS = [0, 1, -1, 2, 3];

/** Of two files, either may be the bank's. */
const IMPORTED_GAPS = [0, 1, -1, 2, -2, 3, -3];

/** Two accounts have some equal amounts by chance. Two records of one account have at least this share. */
const LEAST_ALIKE = 1 / 3;

const priceOf = ({ amount, currency }: Purchase): string =>
  `${amount} ${currency}`;

/** Pairs each known purchase with at most one row of its amount, the nearest in time. */
function* paired(
  rows: readonly Purchase[],
  known: readonly Purchase[],
  gaps: readonly number[],
): Work<Duplicates> {
  const duplicates: Duplicates = new Map();
  const byPrice = new Map(
    [...groupBy(known, priceOf)].map(([price, same]) => [
      price,
      groupBy(same, ({ date }) => dayNumber(date)),
    ]),
  );
  const open = rows.filter(row => byPrice.has(priceOf(row)));
  for (const gap of gaps) {
    yield* forEachOf(open, row => {
      const duplicate =
        duplicates.get(row.id) ??
        byPrice
          .get(priceOf(row))
          ?.get(dayNumber(row.date) - gap)
          ?.pop();
      if (duplicate) {
        duplicates.set(row.id, duplicate);
      }
    });
  }
  return duplicates;
}

/** Imported costs that fall in a file's days and are not in it came from another source. */
const fromElsewhere = (
  { held }: Source,
  imported: readonly Purchase[],
): Purchase[] => {
  const days = [...new Set(held.values())].sort();
  const [first, last] = [days[0], days[days.length - 1]];
  return imported.filter(
    ({ id, date }) => date >= first && date <= last && !held.has(id),
  );
};

/** The rows that seem to be a cost logged by hand, or one that another bank's or app's file has. */
export function* duplicatesOf(
  sources: readonly Source[],
  costs: readonly Cost[],
): Work<Duplicates> {
  const known = costs.map(cost => ({ ...cost, amount: countedAmount(cost) }));
  const duplicates = yield* paired(
    sources.flatMap(({ fresh }) => fresh),
    known.filter(({ id }) => !isImportedId(id)),
    TYPED_GAPS,
  );
  let imported: Purchase[] = known.filter(({ id }) => isImportedId(id));
  for (const source of sources) {
    const rows = source.fresh.filter(({ id }) => !duplicates.has(id));
    const others = fromElsewhere(source, imported);
    const found = yield* paired(rows, others, IMPORTED_GAPS);
    if (found.size >= LEAST_ALIKE * Math.min(source.held.size, others.length)) {
      found.forEach((duplicate, id) => duplicates.set(id, duplicate));
    }
    imported = imported.concat(
      rows.filter(({ id, amount }) => amount > 0 && !duplicates.has(id)),
    );
  }
  return duplicates;
}
