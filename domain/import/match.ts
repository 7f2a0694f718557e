import { allRecords, type Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { between, forEachOf, type Work } from '../work';
import { categorizer, NOTE_JOINT } from './categories';
import { type Purchase, type Source, duplicatesOf } from './duplicates';
import type { Entry, Reason } from './entries';
import { idsIn, type ImportEntry } from './history';
import { identifier } from './ids';

type LeftOut = Reason | 'imported' | 'duplicate';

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
  /** The cost that it seems to be, logged by hand or from another source. */
  duplicate?: Purchase;
};

export const canBeCost = ({ day, amount }: Entry): boolean =>
  day !== null && amount !== 0;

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
  const sources = files.map((): Source => ({ held: new Map(), fresh: [] }));
  const rows = files.flatMap((entries, file) =>
    entries.map(entry => ({ entry, file })),
  );
  yield* forEachOf(rows, ({ entry, file }) => {
    const { payee, memo, category, reason, line } = entry;
    const place = `${file}:${line}`;
    const id = canBeCost(entry) ? idsOf[file](entry) : place;
    const isRepeat = candidates.has(id);
    const candidate: Candidate = {
      id: isRepeat ? place : id,
      file,
      entry,
      note: [payee, memo]
        .filter(Boolean)
        .join(NOTE_JOINT)
        .slice(0, LIMITS.note),
      category: categoryOf(category, payee || memo),
      leftOut: isRepeat || imported.has(id) ? 'imported' : reason,
    };
    candidates.set(candidate.id, candidate);
    const { day: date, amount, currency } = entry;
    const { note, leftOut } = candidate;
    if (date) {
      sources[file].held.set(id, date);
    }
    if (date && (leftOut === null || leftOut === 'moneyIn')) {
      const purchase = { id, date, amount, currency, note };
      sources[file].fresh.push({ ...purchase, category: candidate.category });
    }
  });
  const duplicates = yield* between(1, 1, duplicatesOf(sources, costs));
  return [...candidates.values()].map(candidate => {
    const duplicate = duplicates.get(candidate.id);
    return duplicate
      ? { ...candidate, duplicate, leftOut: 'duplicate' }
      : candidate;
  });
}
