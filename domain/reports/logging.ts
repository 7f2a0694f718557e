import { median } from 'simple-statistics';

import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  lengthOf,
  type Month,
  monthRange,
  monthsOf,
  overlap,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import { type Ledger, summarize } from '../ledger/table';
import { rememberBySources, rememberEach } from '../remember';
import { upTo } from './period';

const FEW_DAYS = 7;
/** A silence is a break in logging once it is this many of the user's usual gaps. */
const USUAL_GAPS = 4;

/** A repeating cost is written whether or not the user is logging. */
const datesOf = summarize((costs: readonly Cost[]) => [
  ...new Set(costs.filter(cost => !cost.repeatingId).map(cost => cost.date)),
]);

/** A spread cost is no sign of logging: it is often entered long after its date. */
const daysWithCosts = (
  costs: Ledger['costs'],
  month: Month,
  today: Day,
): Day[] =>
  [...new Set(datesOf(costs, { month, kinds: ['', 'event'] }).flat())]
    .filter(day => day <= today)
    .sort();

const findBreaks = (
  costs: Ledger['costs'],
  month: Month,
  today: Day,
): DayRange[] => {
  const range = upTo(monthRange(month), today);
  const daysOf = (step: number): Day[] =>
    daysWithCosts(costs, addMonths(month, step), today);
  const [before, own] = [daysOf(-1), daysOf(0)];
  const days = [...before, ...own];
  const isEmpty = own.length === 0 && range.to < today;
  const isStray =
    days.length === 1 && own.length === 1 && range.to < today && !daysOf(1)[0];
  if (days.length === 0 || isEmpty || isStray) {
    return [range];
  }

  const gaps = days.slice(1).map((day, index) => daysBetween(days[index], day));
  const longest =
    gaps.length > 1 ? Math.max(FEW_DAYS, USUAL_GAPS * median(gaps)) : Infinity;
  const trailing = daysBetween(days[days.length - 1], range.to) + 1;
  const silences = [...gaps, trailing].flatMap((gap, index) =>
    gap - 1 > longest
      ? { from: addDays(days[index], 1), to: addDays(days[index], gap - 1) }
      : [],
  );
  return [{ from: range.from, to: addDays(days[0], -1) }, ...silences].flatMap(
    silence => overlap(silence, range) ?? [],
  );
};

/** A month's breaks are found again only once it or a month beside it has changed. */
const lastFound = rememberBySources<DayRange[]>();

/**
 * The days of a month on which the user was not logging: all of an empty month or of one with a
 * stray cost, those before logging began or resumed, and any silence that is long for this user.
 */
const breaksIn = rememberEach(
  (costs: Ledger['costs'], month: Month, today: Day) => {
    const [own, before, after] = [0, -1, 1].map(step =>
      datesOf(costs, { month: addMonths(month, step) }),
    );
    return lastFound(own[0] ?? own, [today, ...own, ...before, ...after], () =>
      findBreaks(costs, month, today),
    );
  },
);

/** Costs were being logged on all but a few days of a range: a week of a month, 18 days of a year. */
export const wasLogged = (
  { costs }: Pick<Ledger, 'costs'>,
  today: Day,
  range: DayRange,
): boolean => {
  const length = lengthOf(range);
  let spare = Math.min(length / 4, Math.max(FEW_DAYS, length / 20));
  return monthsOf(range).every(month => {
    for (const days of breaksIn(costs, month, today)) {
      const within = overlap(days, range);
      spare -= within ? lengthOf(within) : 0;
    }
    return spare >= 0;
  });
};
