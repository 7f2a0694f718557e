import { t } from 'i18next';

import { format } from '@config/format';
import type { SpendingNow, UsualMonth } from '@domain/log/spending';

import { standingText } from '../../goals/words';

const amountOf = (
  amount: number,
  currency: string | null,
  approximate: boolean,
): string =>
  format.total({
    amount: Math.abs(amount),
    currency: currency as string,
    approximate,
    leftOut: [],
  });

/** The figure that leads the card: today's costs, or on a trip what its budget leaves for today. */
export const leadOf = ({
  today,
  limit,
  trip,
}: SpendingNow): { label: string; figure: string } => {
  const left = trip?.leftToday ?? null;
  return limit && left !== null
    ? {
        label: t(
          left < 0 ? 'log.spending.overToday' : 'log.spending.leftToday',
        ),
        figure: amountOf(left, limit.goal.currency, limit.period.approximate),
      }
    : { label: t('common.today'), figure: format.total(today) };
};

/** Under the gauge: how it stands, and what it is held against. `usual` is undefined until it is worked out. */
export const notesOf = (
  { whole, limit, trip }: SpendingNow,
  usual: UsualMonth | null | undefined,
): { standing?: string; against?: string } => {
  const day =
    trip && t('log.spending.tripDay', { day: trip.day, days: trip.days });
  if (limit) {
    const { goal, period } = limit;
    return {
      standing: [day, standingText(goal, period)].filter(Boolean).join(' · '),
      against: t(trip ? 'insights.event.budget.limit' : 'log.spending.limit', {
        amount: amountOf(period.target, goal.currency, false),
      }),
    };
  }
  if (day) {
    return { standing: day };
  }
  if (usual) {
    const text = (amount: number): string =>
      amountOf(amount, whole.currency, usual.approximate);
    const { verdict, difference } = usual.standing;
    return {
      standing: t(`log.spending.${verdict}`, { amount: text(difference) }),
      against: t('log.spending.usualMonth', { amount: text(usual.whole) }),
    };
  }
  const reason = whole.leftOut.length > 0 ? 'noRate' : 'noUsual';
  return usual === null ? { standing: t(`log.spending.${reason}`) } : {};
};
