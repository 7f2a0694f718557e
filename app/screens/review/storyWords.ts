import { t } from 'i18next';

import { periodName } from '@components/charts';
import { amountText, changeSize, doubtText } from '@components/reportWords';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import { inPaidCurrency, type Total } from '@domain/money/total';
import { shiftPeriod } from '@domain/reports/period';
import type { Best } from '@domain/review/bests';
import type { EventStory } from '@domain/review/events';
import type { GoalTally } from '@domain/review/goals';
import type { Review } from '@domain/review/review';
import type { SpendingStory } from '@domain/review/spending';
import type { Categories } from '@hooks/useCategories';

import { goalAmount, spanText } from '../goals/words';

type Highlight = {
  why: 'only' | 'both' | 'bestRated' | 'costliest';
  event: LifeEvent;
  cost?: Total;
};

/** Without what it leaves out, which is said apart. */
export const countedTotalText = (total: Total): string =>
  format.total({ ...inPaidCurrency(total), leftOut: [] });

/** `November`, `2025`, or `the same days of November`. */
export const earlierName = ({ period, isUnfinished }: Review): string => {
  const before = shiftPeriod(period, -1);
  const name =
    period.unit === 'month'
      ? format.monthName(before.anchor)
      : periodName(before);
  return isUnfinished ? t('review.spending.sameDays', { period: name }) : name;
};

export const comparisonText = (
  review: Review,
  { spent, previous, doubt }: SpendingStory,
): string => {
  if (!previous) {
    return doubt ? doubtText(doubt) : '';
  }
  const { difference } = previous.change;
  const period = earlierName(review);
  if (difference === 0) {
    return t('review.spending.same', { period });
  }
  return t(`review.spending.${difference > 0 ? 'more' : 'less'}`, {
    period,
    amount: changeSize(previous.change, { ...spent, ...previous }),
  });
};

/** What moved the spending most, or failing that what took most of it, where that is certain. */
export const causeText = (
  { movers: [mover], largest, top }: SpendingStory,
  { label }: Categories,
): string | undefined => {
  if (mover) {
    return t(
      `review.spending.${mover.change.difference > 0 ? 'rose' : 'fell'}`,
      {
        category: label(mover.category),
        amount: amountText(Math.abs(mover.change.difference), {
          ...mover,
          ...mover.change,
        }),
      },
    );
  }
  if (largest.length === 1) {
    return t('review.spending.all', { category: label(largest[0].category) });
  }
  return top && top.share !== null
    ? t('review.spending.largest', {
        category: label(top.category),
        percent: format.percent(top.share),
      })
    : undefined;
};

export const ratingText = (rating: number): string => format.number(rating, 1);

/** The events worth naming, each once. The only event is the best and costliest of nothing. */
export const highlightsOf = ({
  count,
  bestRated,
  costliest,
}: EventStory): Highlight[] => {
  const isOne = count === 1 || bestRated?.id === costliest?.event.id;
  const event = bestRated ?? costliest?.event;
  if (isOne) {
    const why = count === 1 ? 'only' : 'both';
    return event ? [{ why, event, cost: costliest?.cost }] : [];
  }
  return [
    ...(bestRated ? [{ why: 'bestRated', event: bestRated } as const] : []),
    ...(costliest ? [{ why: 'costliest', ...costliest } as const] : []),
  ];
};

export const targetCounts = (
  goals: readonly GoalTally[],
): { met: number; total: number } => ({
  met: goals.reduce((sum, { met }) => sum + met, 0),
  total: goals.reduce((sum, { met, missed }) => sum + met + missed, 0),
});

export const goalsText = (goals: readonly GoalTally[]): string => {
  const counts = targetCounts(goals);
  return counts.met === counts.total
    ? t('review.goals.allMet')
    : t('review.goals.met', counts);
};

export const bestText = (best: Best, { period: { unit } }: Review): string => {
  switch (best.kind) {
    case 'leastSpent':
      return t(`review.bests.leastSpent.${unit}`);
    case 'mostEvents':
      return t(`review.bests.mostEvents.${unit}`, { value: best.count });
    case 'streak':
      return t('review.bests.streak', {
        title: best.goal.title,
        span: spanText(best.goal, best.count),
      });
    case 'total':
      return t('review.bests.total', {
        title: best.goal.title,
        period: t(`review.bests.periods.${best.goal.period}`),
        amount: goalAmount(best.goal, best.value),
      });
  }
};
