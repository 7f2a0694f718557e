import { addDays, type Day, type DayRange } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { RepeatingCost } from '../entities/repeatingCost';
import { NO_SPLIT, type Split } from '../entities/split';
import { ledgerOf } from '../ledger/build';
import { allRecords, type Ledger, recordsIn } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { addToTotal, emptyTotal, type Total } from '../money/total';
import { rememberEach } from '../remember';
import { lineOf } from '../reports/lines';
import { isShared } from '../sharing/events';
import {
  nextPaymentDay,
  type Payment,
  paymentsOf,
  repeatedOf,
} from './repeating';
import { timesAYear } from './rhythms';

/** A payment as it will count. In a Household that is yet to be made, one with no split is halved. */
const plannedCost = (
  ledger: Pick<Ledger, 'events'>,
  { ownerId, updatedAt }: RepeatingCost,
  { household, ...payment }: Payment,
): Cost => {
  const isHalved =
    household &&
    payment.splits.every(row => row.mode === 'period') &&
    allRecords(ledger.events).some(event => event.household && isShared(event));
  const halves = (isHalved ? [ownerId, null] : []).map((userId): Split => ({
    ...NO_SPLIT,
    mode: 'equal',
    userId,
  }));
  return {
    ...payment,
    ownerId,
    updatedAt,
    splits: [...halves, ...payment.splits],
    eventId: null,
    source: 'manual',
    imagePath: null,
    locked: false,
    rate: null,
  };
};

/** Remembered, since they are counted up from the first, and Log asks after every save. */
const paymentsWithin = rememberEach(
  (record: RepeatingCost, from: Day, to: Day): Payment[] =>
    paymentsOf(record, to, addDays(from, -1)),
);

/** The ledger with no costs but those that repeating costs will add on a range's days, which are all still to come. */
export const plannedLedger = (ledger: Ledger, range: DayRange): Ledger => {
  const logged = new Set(
    recordsIn(ledger.costs, { range }).map(({ id }) => id),
  );
  const costs = allRecords(ledger['repeating-costs']).flatMap(record =>
    paymentsWithin(record, range.from, range.to)
      .filter(({ id }) => !logged.has(id))
      .map(payment => plannedCost(ledger, record, payment)),
  );
  return { ...ledger, costs: ledgerOf({ costs }).costs };
};

type Running = { record: RepeatingCost; nextOn: Day };

export type RepeatingOverview = {
  /** The viewer's share of those that are running, at today's prices and rates. */
  aMonth: Total;
  aYear: Total;
  /** Soonest first. */
  running: Running[];
  paused: RepeatingCost[];
  ended: RepeatingCost[];
};

/** The next payment that it would have without its pause. Null once it has ended. */
export const unpausedPaymentDay = (
  record: RepeatingCost,
  today: Day,
): Day | null => nextPaymentDay({ ...record, paused: false }, today);

export const repeatingOverview = (
  ledger: Ledger,
  viewer: Viewer,
): RepeatingOverview => {
  const overview: RepeatingOverview = {
    aMonth: emptyTotal(viewer.currency),
    aYear: emptyTotal(viewer.currency),
    running: [],
    paused: [],
    ended: [],
  };
  for (const record of allRecords(ledger['repeating-costs'])) {
    const nextOn = unpausedPaymentDay(record, viewer.today);
    if (!nextOn || record.paused) {
      overview[nextOn ? 'paused' : 'ended'].push(record);
      continue;
    }
    const { id, household, recurrence } = record;
    const cost = plannedCost(ledger, record, {
      ...repeatedOf(record),
      id,
      repeatingId: id,
      household,
      date: viewer.today,
    });
    const line = lineOf(ledger, cost, undefined, viewer);
    for (const [total, times] of [
      [overview.aYear, timesAYear(recurrence)],
      [overview.aMonth, timesAYear(recurrence) / 12],
    ] as const) {
      total.isShared ||= line.mine !== line.total;
      addToTotal(total, Math.round(line.mine * times), line);
    }
    overview.running.push({ record, nextOn });
  }
  overview.running.sort((a, b) =>
    a.nextOn + a.record.id < b.nextOn + b.record.id ? -1 : 1,
  );
  return overview;
};
