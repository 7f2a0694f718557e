import isEqual from 'fast-deep-equal';
import { v5 as uuidFrom } from 'uuid';

import {
  addDays,
  type Day,
  earlierOf,
  laterOf,
  monthOf,
  startOfWeek,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import {
  repeatedFields,
  type RepeatingCost,
  type Terms,
  termsSchema,
} from '../entities/repeatingCost';
import type { Recurrence } from '../entities/task';
import { ALL_TIME } from '../reports/period';
import {
  daysThrough,
  firstDay,
  MONDAY,
  nextDay,
  nextDays,
} from '../tasks/recurrence';

const NAMESPACE = 'b7c1e0a4-52d9-4f6b-8e37-0a9d4c6f21e5';

export type Repeated = Pick<Cost, keyof typeof repeatedFields>;

/** One cost of a repeating cost, as a device writes it. */
export type Payment = Repeated &
  Pick<Cost, 'id' | 'date'> & { repeatingId: string; household: boolean };

/** A period holds one payment, wherever in it the day is moved. */
type Turn = { period: string; date: Day; terms: Terms };

const pick = <T>(source: T, fields: object): T =>
  Object.fromEntries(
    Object.keys(fields).map(name => [name, source[name as keyof T]]),
  ) as T;

export const repeatedOf = (cost: Repeated): Repeated =>
  pick(cost, repeatedFields);

const termsOf = (terms: Terms): Terms => pick(terms, termsSchema.shape);

const weekOf = (day: Day): string => `week ${startOfWeek(day, MONDAY)}`;

const periodOf = (day: Day, { type, weekdays }: Recurrence): string => {
  if (type === 'monthly') {
    return monthOf(day);
  }
  return type === 'weekly' && weekdays.length === 1 ? weekOf(day) : day;
};

const daysOf = (terms: Terms, through: Day): Day[] => {
  const first = firstDay(terms.startsOn, terms.recurrence);
  const last = earlierOf(through, terms.endsOn ?? through);
  return terms.paused || first > last
    ? []
    : [first, ...daysThrough(first, terms.recurrence, last)];
};

const turnsOf = (record: RepeatingCost, through: Day): Turn[] => {
  const turns = new Map<string, Turn>();
  const end = earlierOf(through, record.endsOn ?? through);
  let changedOn = '';
  // A day that is moved back past the day of the change still has that period's payment.
  let owed = new Map<string, Day>();
  for (const terms of [
    ...record.pastTerms,
    { ...record, until: ALL_TIME.to },
  ]) {
    const later = new Map<string, Day>();
    for (const day of daysOf(terms, end)) {
      const period = periodOf(day, terms.recurrence);
      const date = day > changedOn ? day : owed.get(period);
      if (date && date > terms.until) {
        later.set(period, date);
      } else if (date && !turns.has(period)) {
        turns.set(period, { period, date, terms });
      }
    }
    changedOn = terms.until;
    owed = later;
  }
  return [...turns.values()];
};

const paymentId = (repeatingId: string, period: string): string =>
  uuidFrom(`${repeatingId}/${period}`, NAMESPACE);

/** How far from its own day a payment is still recognised, once the user has redated it. */
const REDATED_DAYS = 366;

/** The id that a payment has as one of another repeating cost. Null for a cost whose id derives from none. */
export const paymentIdUnder = (
  otherId: string,
  { id, date, repeatingId }: Pick<Cost, 'id' | 'date' | 'repeatingId'>,
): string | null => {
  const tried = new Set<string>();
  const isDerived = repeatingId && id[14] === '5';
  for (let step = 0; isDerived && step <= 2 * REDATED_DAYS; step += 1) {
    const day = addDays(date, step % 2 ? -(step + 1) / 2 : step / 2);
    const period = [monthOf(day), weekOf(day), day].find(
      each =>
        !tried.has(each) &&
        tried.add(each) &&
        paymentId(repeatingId, each) === id,
    );
    if (period) {
      return paymentId(otherId, period);
    }
  }
  return null;
};

const paymentOf = (
  repeatingId: string,
  { period, date, terms }: Turn,
): Payment => ({
  ...repeatedOf(terms),
  id: paymentId(repeatingId, period),
  date,
  repeatingId,
  household: terms.household,
  splits: terms.splits.map(row =>
    row.mode === 'period'
      ? {
          ...row,
          periodStart: date,
          periodEnd: addDays(nextDay(date, terms.recurrence), -1),
        }
      : row,
  ),
});

/** What a repeating cost yields after one day and through another, oldest first. */
export const paymentsOf = (
  record: RepeatingCost,
  through: Day,
  after: Day = '',
): Payment[] =>
  turnsOf(record, through)
    .filter(({ date }) => date > after)
    .map(turn => paymentOf(record.id, turn));

/** Null while it is paused, and once it has ended. */
export const nextPaymentDay = (
  record: RepeatingCost,
  today: Day,
): Day | null => {
  const { recurrence, startsOn } = record;
  // The nearest day may lie in a period that was paid before its day was moved.
  const [, latest] = nextDays(laterOf(startsOn, today), recurrence, 2);
  return turnsOf(record, latest).find(({ date }) => date > today)?.date ?? null;
};

export const yields = (record: RepeatingCost, cost: Cost): boolean =>
  paymentsOf(record, cost.date, addDays(cost.date, -1)).some(
    payment =>
      payment.id === cost.id && isEqual(repeatedOf(payment), repeatedOf(cost)),
  );

/** A record after a change made on `day`, which reaches only later days. */
export const changedOn = (
  day: Day,
  before: RepeatingCost,
  change: Partial<RepeatingCost>,
): RepeatingCost => {
  const after = { ...before, ...change, pastTerms: before.pastTerms };
  const isRecorded = before.pastTerms.some(({ until }) => until >= day);
  return isRecorded || isEqual(termsOf(before), termsOf(after))
    ? after
    : {
        ...after,
        pastTerms: [...before.pastTerms, { ...termsOf(before), until: day }],
      };
};

/** How far a device has written a repeating cost, and the record that it went by. */
export type PaymentsWritten = { record: RepeatingCost; through: Day };

/** The payments that have come, less those that the device wrote before: it may have seen them deleted since. */
export const paymentsToWrite = (
  record: RepeatingCost,
  today: Day,
  written: PaymentsWritten | undefined,
): Payment[] => {
  if (!written || isEqual(written.record, record)) {
    return paymentsOf(record, today, written?.through);
  }
  const known = new Map(
    paymentsOf(written.record, written.through).map(old => [old.id, old]),
  );
  return paymentsOf(record, today).filter(
    payment => !isEqual(payment, known.get(payment.id)),
  );
};
