import { periodOf } from '../costs/prorate';
import type { Day, DayRange } from '../dates/days';
import type { Goal } from '../entities/goal';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumBy } from '../lists';
import type { Query } from '../reports/query';
import { recordsOf } from '../reports/records';
import { partsWithin } from './archive';
import { tidy } from './counting';
import { type GoalPeriod, periodQuery } from './history';

export type GoalSum = Pick<GoalPeriod, 'value' | 'approximate' | 'leftOut'>;

/** All that some periods counted. */
export const sumOf = (periods: readonly GoalSum[]): GoalSum => ({
  value: tidy(sumBy(periods, ({ value }) => value)),
  approximate: periods.some(({ approximate }) => approximate),
  leftOut: Array.from(
    groupBy(
      periods.flatMap(({ leftOut }) => leftOut),
      ({ currency }) => currency,
    ),
    ([currency, parts]) => ({
      currency,
      amount: sumBy(parts, ({ amount }) => amount),
    }),
  ),
});

/** The days that consecutive periods counted. */
export const daysCounted = (periods: readonly GoalPeriod[]): DayRange => ({
  from: periods[0].counted.from,
  to: periods[periods.length - 1].counted.to,
});

/** Names the records that a goal's periods counted in a range of days. */
export type QueryWithin = (range: DayRange) => Query;

/** No one filter holds across a change of filter, so there the records are named one by one. */
export const queriesOver = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  periods: readonly GoalPeriod[],
): QueryWithin => {
  const allPaused = periods.flatMap(({ paused }) => paused);
  const queryIn = (filter: GoalPeriod['filter'], counted: DayRange): Query =>
    periodQuery(goal, viewer, {
      filter,
      counted,
      paused: partsWithin(allPaused, counted),
    });
  const eras = Array.from(
    groupBy(periods, ({ filter }) => filter),
    ([filter, some]) => ({ filter, days: daysCounted(some) }),
  );
  const taken = (eras.length < 2 ? [] : eras).map(({ filter, days }) => ({
    days,
    records: new Set(
      recordsOf(ledger, viewer, queryIn(filter, days)).records.map(found =>
        'cost' in found ? found.cost : found,
      ),
    ),
  }));
  const all = [...new Set(taken.flatMap(({ records }) => [...records]))];
  const named = {
    ids: all.map(({ id }) => id),
    // A spread cost reaches into the days of a filter that does not take it.
    exceptDaysOf: Object.fromEntries(
      all
        .filter(record => 'splits' in record && periodOf(record))
        .map(cost => [
          cost.id,
          taken
            .filter(({ records }) => !records.has(cost))
            .map(({ days }) => days),
        ]),
    ),
  };
  return range => {
    const era = eras.find(
      ({ days }) => days.from <= range.from && range.to <= days.to,
    );
    return era
      ? queryIn(era.filter, range)
      : { ...queryIn({}, range), ...named };
  };
};

/** How far a limit's finished periods stayed under it together; negative for over. Null without grounds. */
export const marginOf = (
  goal: Goal,
  periods: readonly GoalPeriod[],
  today: Day,
): (GoalSum & { count: number }) | null => {
  const finished = periods.filter(
    ({ range, outcome }) =>
      range.to < today &&
      (outcome === 'met' || outcome === 'missed' || outcome === 'noRate'),
  );
  const spent = sumOf(finished);
  const allowed = sumBy(finished, ({ target }) => target);
  return goal.kind === 'spend' &&
    finished.length > 1 &&
    spent.leftOut.length === 0
    ? { ...spent, value: allowed - spent.value, count: finished.length }
    : null;
};
