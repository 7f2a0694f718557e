import { t } from 'i18next';

import type { IconName } from '@components';
import { format } from '@config/format';
import { type DayRange, monthOf, monthRange } from '@domain/dates/days';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { NO_END } from '@domain/goals/periods';
import type { StreakLength } from '@domain/goals/streaks';
import type { GoalSum } from '@domain/goals/sum';

export const KIND_ICONS: Record<Goal['kind'], IconName> = {
  spend: 'wallet-outline',
  events: 'calendar-outline',
  tasks: 'repeat-outline',
  checkIn: 'trending-up-outline',
};

const nounOf = ({ kind, filter }: Goal) => {
  if (kind === 'events') {
    const { eventKind } = filter;
    return eventKind === 'date' || eventKind === 'trip' ? eventKind : 'event';
  }
  return kind === 'tasks' && !filter.seriesId ? 'task' : 'time';
};

/** A figure without its unit, for beside one that has it. */
const bareAmount = (goal: Goal, value: number): string =>
  goal.currency
    ? format.money(Math.round(value), goal.currency)
    : format.number(value);

/** `¥4,200`, `5 km` or `2 dates`. */
export const goalAmount = (goal: Goal, count: number): string => {
  const value = bareAmount(goal, count);
  if (goal.currency) {
    return value;
  }
  return goal.unit
    ? t('goals.withUnit', { value, unit: goal.unit })
    : t(`goals.counts.${nounOf(goal)}`, { value, count });
};

const marked = (
  text: string,
  { approximate }: Pick<GoalSum, 'approximate'>,
): string => (approximate ? `≈\u00a0${text}` : text);

/** `12 km` or `≈ ¥4,200 and $20.00`: all that was counted, and what has no rate. */
export const countedText = (goal: Goal, counted: GoalSum): string =>
  goal.kind === 'spend' && goal.currency
    ? format.total({
        ...counted,
        amount: Math.round(counted.value),
        currency: goal.currency,
      })
    : goalAmount(goal, counted.value);

/** `12 of 20 km`. It marks a rate, and names money that has none. */
export const progressText = (goal: Goal, period: GoalPeriod): string =>
  t(period.leftOut.length > 0 ? 'goals.progressWithout' : 'goals.progress', {
    leftOut: format.moneys(period.leftOut),
    value: marked(bareAmount(goal, period.value), period),
    target: goal.unit
      ? goalAmount(goal, period.target)
      : bareAmount(goal, period.target),
  });

const gapOf = (goal: Goal, period: GoalPeriod): string => {
  const gap = Math.abs(period.target - period.value);
  return goal.currency || goal.unit || nounOf(goal) !== 'time'
    ? marked(goalAmount(goal, gap), period)
    : t('goals.timesLeft', { value: format.number(gap) });
};

/** `¥4,200 left`, `8 km to go` or `Reached`. */
export const standingText = (goal: Goal, period: GoalPeriod): string => {
  const amount = gapOf(goal, period);
  if (period.outcome === 'skipped') {
    return t('goals.outcomes.skipped');
  }
  if (period.leftOut.length > 0) {
    return t('goals.standing.spent', { amount: countedText(goal, period) });
  }
  if (goal.kind === 'spend') {
    const isOver = period.value > period.target;
    return t(`goals.standing.${isOver ? 'over' : 'left'}`, { amount });
  }
  return period.value >= period.target
    ? t('goals.standing.reached')
    : t('goals.standing.toGo', { amount });
};

/** `¥4,200 left this month` */
export const standingNowText = (goal: Goal, period: GoalPeriod): string => {
  const standing = standingText(goal, period);
  return goal.period === 'once'
    ? standing
    : t('goals.standingWhen', {
        standing,
        when: t(`goals.now.${goal.period}`),
      });
};

export const outcomeText = (goal: Goal, period: GoalPeriod): string =>
  period.outcome === 'missed' && period.leftOut.length === 0
    ? t(goal.kind === 'spend' ? 'goals.overBy' : 'goals.shortBy', {
        amount: gapOf(goal, period),
      })
    : t(`goals.outcomes.${period.outcome}`);

/** `12 of 20 km · Missed by 8 km` */
export const resultText = (goal: Goal, period: GoalPeriod): string =>
  `${progressText(goal, period)} · ${outcomeText(goal, period)}`;

const rangeName = ({ period }: Goal, range: DayRange): string => {
  const month = monthRange(monthOf(range.from));
  if (period === 'day') {
    return format.fullDate(range.from);
  }
  if (range.from === month.from && range.to === month.to) {
    return format.month(range.from);
  }
  const isYear = range.from.endsWith('-01-01') && range.to.endsWith('-12-31');
  return isYear && period === 'year'
    ? range.from.slice(0, 4)
    : format.range(range);
};

/** `January 2027`, or the days that the goal covers of it. */
export const periodName = (
  goal: Goal,
  { range, counted }: GoalPeriod,
): string => rangeName(goal, range.to === NO_END ? counted : range);

/** `3 weeks` */
export const spanText = ({ period }: Goal, count: number): string =>
  period === 'once' ? String(count) : t(`goals.spans.${period}`, { count });

/** `Met in 9 of 12 weeks` */
export const metInText = (goal: Goal, met: number, of: number): string =>
  of === 0
    ? t('goals.noResult')
    : t('goals.metIn', { met, span: spanText(goal, of) });

/** `3 weeks`, or `3 weeks or more` while money with no rate could lengthen it. */
export const streakText = (
  goal: Goal,
  { count, isLeast }: StreakLength,
): string =>
  isLeast
    ? t('goals.orMore', { span: spanText(goal, count) })
    : spanText(goal, count);

/** `a month`, or `by Jun 30, 2027`. */
export const perText = ({ period, endsOn }: Goal): string =>
  period === 'once' && endsOn
    ? t('goals.per.by', { date: format.date(endsOn) })
    : t(`goals.per.${period}`);
