import { plannedLedger } from '../costs/planned';
import {
  addDays,
  type Day,
  type DayRange,
  earlierOf,
  isWithin,
  oneDay,
  overlap,
} from '../dates/days';
import type { Goal } from '../entities/goal';
import { groupBy } from '../group';
import { allRecords, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumTotals, type Total } from '../money/total';
import { ALL_TIME } from '../reports/period';
import type { Query } from '../reports/query';
import { spendingOf } from '../reports/spending';
import { archivedOn, partsWithin, pausedDays, pausesOf } from './archive';
import {
  amountsByDay,
  costFinder,
  foreignFinder,
  inCurrency,
  queryOf,
  tidy,
  undoneDays,
} from './counting';
import { withDatesOfRecords } from './dates';
import { type GoalOutcome, outcomeOfLimit, outcomeOfMinimum } from './outcome';
import { lifeOf, NO_END, spanAt, spansOver } from './periods';
import { type Filter, filterFor, targetFor } from './terms';

type Conversion = Pick<Total, 'approximate' | 'leftOut'>;

export type GoalPeriod = Conversion & {
  /** The days of the period that the goal covers. */
  range: DayRange;
  /** Those of them that have come. `value` sums them, but for the `paused` ones. */
  counted: DayRange;
  paused: DayRange[];
  filter: Filter;
  target: number;
  value: number;
  /** What each day added to `value`, oldest first. */
  added: { day: Day; amount: number }[];
  /** For today's period of a limit: what is already logged for its later days, and what repeating costs will add on them. */
  ahead: Total | null;
  outcome: GoalOutcome;
  /** For a met period: the day that it reached its target, or for a limit its last day. */
  reachedOn: Day | null;
};

/** A whole period, and what the goal covers of it. */
type Frame = Pick<GoalPeriod, 'range' | 'counted'> & { span: DayRange };

type Counted = Pick<GoalPeriod, 'filter' | 'counted' | 'paused'>;

const EXACT: Conversion = { approximate: false, leftOut: [] };

/** Names the records behind a period's value. */
export const periodQuery = (
  goal: Goal,
  viewer: Viewer,
  { filter, counted, paused }: Counted,
): Query => ({
  ...queryOf({ ...goal, filter }, viewer, counted),
  ...(paused.length > 0 && { exceptDays: paused }),
});

const framesOf = (goal: Goal, viewer: Viewer, within: DayRange): Frame[] => {
  const life = lifeOf(goal);
  const last = earlierOf(archivedOn(goal) ?? viewer.today, viewer.today);
  const soFar = overlap(life, { from: life.from, to: last });
  const asked = soFar && overlap(soFar, within);
  return (asked ? spansOver(goal, asked, viewer.weekStart) : []).map(span => {
    const isWhole = span.from >= life.from && span.to <= life.to;
    const range = isWhole ? span : (overlap(span, life) as DayRange);
    const counted = range.to > last ? { from: range.from, to: last } : range;
    return { span, range, counted };
  });
};

/** Judges consecutive periods that share a filter, in one pass over their records. */
const judge = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  filter: Filter,
  frames: Frame[],
): GoalPeriod[] => {
  const { today } = viewer;
  const read = {
    from: frames[0].counted.from,
    to: frames[frames.length - 1].counted.to,
  };
  const filtered = { ...goal, filter };
  const amounts = amountsByDay(ledger, filtered, viewer, read);
  const days = [...amounts.keys()].sort();
  const undone = undoneDays(ledger, filtered, viewer, read);
  const limit = goal.kind === 'spend' && {
    hasCosts: costFinder(ledger, read),
    hasForeign: foreignFinder(ledger, viewer, queryOf(filtered, viewer, read)),
  };
  const pauses = pausesOf(goal);
  const uncounted = pausedDays(goal);
  const archived = archivedOn(goal);
  let next = 0;
  let nextUndone = 0;

  return frames.map(({ span, range, counted }) => {
    const target = targetFor(goal.targets, range);
    const paused = partsWithin(uncounted, counted);
    const added: GoalPeriod['added'] = [];
    let value = 0;
    let crossedOn: Day | null = null;
    for (; next < days.length && days[next] <= counted.to; next += 1) {
      const day = days[next];
      if (!paused.some(pause => isWithin(day, pause))) {
        const amount = amounts.get(day) as number;
        added.push({ day, amount });
        value = tidy(value + amount);
        crossedOn = value >= target ? (crossedOn ?? day) : null;
      }
    }
    let skipped = 0;
    let isOnlySkipped = true;
    for (; undone[nextUndone]?.day <= counted.to; nextUndone += 1) {
      isOnlySkipped &&= undone[nextUndone].state === 'skipped';
      skipped += 1;
    }

    const spentOn = (some: DayRange, from = ledger): Total =>
      spendingOf(
        from,
        viewer,
        periodQuery(goal, viewer, { filter, counted: some, paused }),
      );
    const aheadOf = (rest: DayRange): Total => {
      const logged = spentOn(rest);
      return rest.to === NO_END
        ? logged
        : sumTotals(
            [logged, spentOn(rest, plannedLedger(ledger, rest))],
            logged.currency,
          );
    };
    const { approximate, leftOut } =
      limit && limit.hasForeign(counted) ? spentOn(counted) : EXACT;
    const abandoned = archived !== null && archived <= range.to;
    const facts = {
      target,
      value,
      hasEnded: range.to < today,
      startedLate: range.from > span.from,
      endedEarly: range.to < span.to,
      interrupted:
        paused.length > 0 ||
        pauses.some(
          ({ from, to }) => from <= range.to && range.to < (to ?? NO_END),
        ) ||
        abandoned,
      abandoned,
    };
    const isPaused = paused.some(
      ({ from, to }) => from === counted.from && to === counted.to,
    );
    const judged = limit
      ? outcomeOfLimit(facts, limit.hasCosts(counted), leftOut)
      : outcomeOfMinimum(
          facts,
          isOnlySkipped && range.to <= today ? skipped : 0,
        );
    const outcome = isPaused ? 'paused' : judged;
    const day = limit ? range.to : crossedOn;
    return {
      range,
      counted,
      paused,
      filter,
      target,
      value,
      added,
      approximate,
      leftOut,
      ahead:
        limit && !facts.abandoned && range.to > today
          ? aheadOf({ from: addDays(today, 1), to: range.to })
          : null,
      outcome,
      reachedOn: outcome === 'met' ? day : null,
    };
  });
};

/**
 * A goal's periods that touch a range, oldest first, each judged whole. It reads the
 * records of those periods only, and for the goal's first any check-ins before it.
 */
export const periodsWithin = (
  ledger: Ledger,
  stored: Goal,
  viewer: Viewer,
  within: DayRange = ALL_TIME,
): GoalPeriod[] => {
  const reachesStart =
    within.from <= stored.startsOn ||
    spanAt(stored, within.from, viewer.weekStart).from <= stored.startsOn;
  const goal = reachesStart ? withDatesOfRecords(ledger, stored) : stored;
  const groups = groupBy(framesOf(goal, viewer, within), ({ range }) =>
    filterFor(goal, range),
  );
  return [...groups].flatMap(([filter, frames]) =>
    judge(ledger, goal, viewer, filter, frames),
  );
};

/** The period that holds a day, if the goal was counted on that day. */
export const periodOn = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  day: Day,
): GoalPeriod | null =>
  periodsWithin(ledger, goal, viewer, oneDay(day))[0] ?? null;

/** Today's period, unless the goal is archived, over, or yet to start. */
export const currentPeriod = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): GoalPeriod | null =>
  goal.archived ? null : periodOn(ledger, goal, viewer, viewer.today);

export type Reached = { goal: Goal; period: GoalPeriod; day: Day };

/** Each time in a range that a goal was reached, archived goals included. */
export const reachedWithin = (
  ledger: Ledger,
  viewer: Viewer,
  range: DayRange,
  goals: readonly Goal[] = allRecords(ledger.goals),
): Reached[] =>
  goals.flatMap(goal =>
    periodsWithin(ledger, goal, viewer, range).flatMap(period =>
      period.reachedOn && isWithin(period.reachedOn, range)
        ? [{ goal: inCurrency(goal, viewer), period, day: period.reachedOn }]
        : [],
    ),
  );
