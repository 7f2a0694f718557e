import { countedAmount } from '../costs/shares';
import { addDays } from '../dates/days';
import type { Cost } from '../entities/cost';
import { groupBy } from '../group';
import { allRecords, type Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { between, forEachOf, type Work } from '../work';
import { categorizer, NOTE_JOINT } from './categories';
import type { Entry, Reason } from './entries';
import { idsIn, type ImportEntry } from './history';
import { identifier, isImportedId } from './ids';

type LeftOut = Reason | 'imported' | 'twin';

/** A row as it would be stored, set beside what the user already has. */
export type Candidate = {
  /** The id of its cost. A row that cannot become one has its place here. */
  id: string;
  /** Which of the files it is from. */
  file: number;
  entry: Entry;
  note: string;
  category: string;
  leftOut: LeftOut | null;
  /** The cost logged by hand that it seems to be. */
  twin?: Cost;
};

/** How many days before a row its twin may be dated, nearest first. Banks book a purchase late. */
const TWIN_GAPS = [0, 1, -1, 2, 3];

export const canBeCost = ({ day, amount }: Entry): boolean =>
  day !== null && amount !== 0;

/** Pairs each cost logged by hand with at most one row of its amount, the nearest in time. */
function* markTwins(
  candidates: readonly Candidate[],
  costs: readonly Cost[],
): Work<void> {
  const typed = groupBy(costs, cost =>
    isImportedId(cost.id) ? null : `${countedAmount(cost)} ${cost.currency}`,
  );
  const byDay = new Map(
    [...typed].map(([key, same]) => [key, groupBy(same, cost => cost.date)]),
  );
  const open = candidates.filter(
    ({ leftOut, entry }) =>
      (leftOut === null || leftOut === 'moneyIn') &&
      typed.has(`${entry.amount} ${entry.currency}`),
  );
  for (const gap of TWIN_GAPS) {
    yield* between(
      1,
      1,
      forEachOf(open, candidate => {
        const { amount, currency, day } = candidate.entry;
        candidate.twin ??= byDay
          .get(`${amount} ${currency}`)
          ?.get(addDays(day as string, -gap))
          ?.pop();
        if (candidate.twin) {
          candidate.leftOut = 'twin';
        }
      }),
    );
  }
}

/** The rows of some files, less a row that two of them hold. A cost that was imported and then deleted stays deleted. */
export function* candidatesOf(
  files: readonly (readonly Entry[])[],
  ledger: Ledger,
  userId: string,
  history: readonly ImportEntry[],
): Work<Candidate[]> {
  const costs = allRecords(ledger.costs);
  const imported = new Set([
    ...costs.map(cost => cost.id),
    ...history.flatMap(entry => idsIn(entry, 'costs')),
  ]);
  const categoryOf = categorizer(ledger);
  const idsOf = files.map(() => identifier(userId));
  const candidates = new Map<string, Candidate>();
  const rows = files.flatMap((entries, file) =>
    entries.map(entry => ({ entry, file })),
  );
  yield* forEachOf(rows, ({ entry, file }) => {
    const { payee, memo, category, reason, line } = entry;
    const place = `${file}:${line}`;
    const id = canBeCost(entry) ? idsOf[file](entry) : place;
    const isRepeat = candidates.has(id);
    candidates.set(isRepeat ? place : id, {
      id: isRepeat ? place : id,
      file,
      entry,
      note: [payee, memo]
        .filter(Boolean)
        .join(NOTE_JOINT)
        .slice(0, LIMITS.note),
      category: categoryOf(category, payee || memo),
      leftOut: isRepeat || imported.has(id) ? 'imported' : reason,
    });
  });
  const all = [...candidates.values()];
  yield* markTwins(all, costs);
  return all;
}
