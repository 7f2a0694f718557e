import { parse, v5 as uuidFrom } from 'uuid';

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

const NAMESPACE = parse('2c1f6f5e-8a3b-4d7c-9e41-5b0d7a9c3e62');

/** UUIDs keep version 8 for an app's own use. Here it tells an imported cost from one logged by hand. */
const VERSION_AT = 14;
const IMPORTED = '8';

/** How many days before a row its twin may be dated, nearest first. Banks book a purchase late. */
const TWIN_GAPS = [0, 1, -1, 2, 3];

export const canBeCost = ({ day, amount }: Entry): boolean =>
  day !== null && amount !== 0;

/**
 * Makes what derives the ids of one file's rows. A row has the same in every file that holds it,
 * and equal rows are told apart by their count.
 */
const identifier = (userId: string): ((entry: Entry) => string) => {
  const counts = new Map<string, number>();
  return ({ reference, day, payee, memo, amount, currency, reason }) => {
    const row = `${reference || `${day} ${payee || memo}`} ${amount} ${currency} ${reason === 'pending'}`;
    const count = reference ? 0 : (counts.get(row) ?? 0);
    counts.set(row, count + 1);
    const id = uuidFrom(
      `${userId} ${row.replace(/[\ud800-\udfff]/g, '')} ${count}`,
      NAMESPACE,
    );
    return id.slice(0, VERSION_AT) + IMPORTED + id.slice(VERSION_AT + 1);
  };
};

/** Pairs each cost logged by hand with at most one row of its amount, the nearest in time. */
function* markTwins(
  candidates: readonly Candidate[],
  costs: readonly Cost[],
): Work<void> {
  const typed = groupBy(costs, cost =>
    cost.id[VERSION_AT] === IMPORTED
      ? null
      : `${countedAmount(cost)} ${cost.currency}`,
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
