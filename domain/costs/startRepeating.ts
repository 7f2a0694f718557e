import { remember } from '../remember';
import { addDays, type Day } from '../dates/days';
import type { Draft } from '../entities';
import type { Cost } from '../entities/cost';
import type { RepeatingCost } from '../entities/repeatingCost';
import type { Recurrence } from '../entities/task';
import { groupBy } from '../group';
import {
  allRecords,
  findRecord,
  type Ledger,
  recordsIn,
} from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { ALL_TIME } from '../reports/period';
import { nextDay } from '../tasks/recurrence';
import { resolveCategory } from './categories';
import { noteKey } from './notes';
import { unpausedPaymentDay } from './planned';
import { type Repeated, repeatedOf } from './repeating';
import { timesAYear } from './rhythms';

type Likeness = Pick<
  Cost,
  'amount' | 'currency' | 'category' | 'note' | 'refund'
>;

/** Two payments for one thing. With no note, the amount has to tell what was paid for. */
const areAlike = (
  ledger: Pick<Ledger, 'categories'>,
  a: Likeness,
  b: Likeness,
): boolean =>
  a.currency === b.currency &&
  a.refund === b.refund &&
  noteKey(a) === noteKey(b) &&
  (noteKey(a) !== '' || a.amount === b.amount) &&
  resolveCategory(ledger, a.category) === resolveCategory(ledger, b.category);

const byNote = remember((table: Ledger['repeating-costs']) =>
  groupBy(allRecords(table), noteKey),
);

/** A payment of a repeating cost, or one like it that was logged by hand. */
export const isRepeating = (ledger: Ledger, cost: Cost): boolean =>
  cost.repeatingId !== null ||
  (byNote(ledger['repeating-costs'])
    .get(noteKey(cost))
    ?.some(record => areAlike(ledger, record, cost)) ??
    false);

/** The repeating cost that wrote a cost, or else one like it that has not ended. */
export const repeatingCostOf = (
  ledger: Ledger,
  today: Day,
  cost: Likeness & Pick<Cost, 'repeatingId'>,
): RepeatingCost | undefined =>
  findRecord(ledger['repeating-costs'], cost.repeatingId) ??
  allRecords(ledger['repeating-costs']).find(
    record =>
      areAlike(ledger, record, cost) && unpausedPaymentDay(record, today),
  );

/** The first day after a cost's that no cost logged by hand has paid for, though it was paid early. */
export const firstRepeatDay = (
  ledger: Ledger,
  { userId }: Viewer,
  cost: Likeness & Pick<Cost, 'date'>,
  rule: Recurrence,
): Day => {
  const last = recordsIn(ledger.costs, {
    range: { ...ALL_TIME, from: cost.date },
  }).reduce(
    (latest, other) =>
      other.date > latest &&
      other.ownerId === userId &&
      areAlike(ledger, other, cost)
        ? other.date
        : latest,
    cost.date,
  );
  const halfPeriod = Math.floor(365 / timesAYear(rule) / 2);
  let day = nextDay(cost.date, rule);
  while (day <= addDays(last, halfPeriod)) {
    day = nextDay(day, rule);
  }
  return day;
};

/** A repeating cost that goes on from a cost logged by hand. */
export const repeatingFrom = (
  ledger: Ledger,
  viewer: Viewer,
  cost: Repeated & Pick<Cost, 'date'>,
  recurrence: Recurrence,
): Draft<'repeating-costs'> => ({
  ...repeatedOf(cost),
  recurrence,
  startsOn: firstRepeatDay(ledger, viewer, cost, recurrence),
});
