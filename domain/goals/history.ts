import { type Day, type DayRange, overlap } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { ALL_TIME } from '../reports/period';
import type { Query } from '../reports/query';
import { archivedOn, type Pause, pausesOf } from './archive';
import { amountsByDay, daysWithCosts, queryOf, tidy } from './counting';
import { type Outcome, outcomeOfLimit, outcomeOfMinimum } from './outcome';
import { lifeOf, NO_END, spansOver } from './periods';
import { targetFor } from './targets';

export type GoalPeriod = {
  /** The days of the period that the goal covers. */
  range: DayRange;
  /** Those of them that have come: what `value` sums. */
  counted: DayRange;
  target: number;
  value: number;
  outcome: Outcome;
  /** For a met period: the day that it reached its target, or for a limit its last day. */
  reachedOn: Day | null;
};

/** The days that a goal has been counted on so far, if it has begun. */
const daysSoFar = (goal: Goal, today: Day): DayRange | null => {
  const archived = archivedOn(goal) ?? today;
  return overlap(lifeOf(goal), {
    from: goal.startsOn,
    to: archived < today ? archived : today,
  });
};

/** The day of archiving and the day of restoring both count as active. */
const swallows = ({ from, to }: Pause, days: DayRange): boolean =>
  from < days.from && days.to < (to ?? NO_END);

const touches = ({ from, to }: Pause, days: DayRange): boolean =>
  from <= days.to && days.from < (to ?? NO_END);

/**
 * A goal's periods that touch a range, oldest first, each judged whole. It reads the
 * records of those periods only.
 */
export const periodsWithin = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  within: DayRange = ALL_TIME,
): GoalPeriod[] => {
  const soFar = daysSoFar(goal, viewer.today);
  const asked = soFar && overlap(soFar, within);
  if (!soFar || !asked) {
    return [];
  }
  const spans = spansOver(goal, asked, viewer.weekStart);
  const whole = { from: spans[0].from, to: spans[spans.length - 1].to };
  const read = overlap(whole, soFar) as DayRange;
  const isLimit = goal.kind === 'spend';
  const amounts = amountsByDay(ledger, goal, viewer, read);
  const days = [...amounts.keys()].sort();
  const costDays = isLimit ? daysWithCosts(ledger, read) : [];
  const life = lifeOf(goal);
  const pauses = pausesOf(goal);
  const archived = archivedOn(goal);
  let next = 0;
  let nextCost = 0;

  return spans.map(span => {
    const isWhole = span.from >= life.from && span.to <= life.to;
    const range = isWhole ? span : (overlap(span, life) as DayRange);
    const counted =
      range.to > soFar.to ? { from: range.from, to: soFar.to } : range;
    const target = targetFor(goal.targets, span);
    const paused =
      pauses.length > 0
        ? pauses.filter(pause => touches(pause, range))
        : pauses;

    let value = 0;
    let whilePaused = 0;
    let crossedOn: Day | null = null;
    for (; next < days.length && days[next] <= counted.to; next += 1) {
      const day = days[next];
      const amount = amounts.get(day) as number;
      value = tidy(value + amount);
      crossedOn = value >= target ? (crossedOn ?? day) : null;
      for (const pause of paused) {
        whilePaused += swallows(pause, { from: day, to: day }) ? amount : 0;
      }
    }
    while (costDays[nextCost] < counted.from) {
      nextCost += 1;
    }

    const outcome = paused.some(pause => swallows(pause, range))
      ? 'paused'
      : (isLimit ? outcomeOfLimit : outcomeOfMinimum)({
          target,
          value,
          whilePaused,
          hasEnded: range.to < viewer.today,
          hasCosts: costDays[nextCost] <= counted.to,
          startedLate: range.from > span.from,
          interrupted: range.to < span.to || paused.length > 0,
          abandoned: archived !== null && archived <= range.to,
        });
    const day = isLimit ? range.to : crossedOn;
    const reachedOn = outcome === 'met' ? day : null;
    return { range, counted, target, value, outcome, reachedOn };
  });
};

/** The period that holds a day, if the goal was counted on that day. */
export const periodOn = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  day: Day,
): GoalPeriod | null =>
  periodsWithin(ledger, goal, viewer, { from: day, to: day })[0] ?? null;

/** Today's period, unless the goal is archived, over, or yet to start. */
export const currentPeriod = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): GoalPeriod | null =>
  goal.archived ? null : periodOn(ledger, goal, viewer, viewer.today);

/** Names the records behind a period's value. */
export const periodQuery = (
  goal: Goal,
  viewer: Viewer,
  period: GoalPeriod,
): Query => queryOf(goal, viewer, period.counted);
