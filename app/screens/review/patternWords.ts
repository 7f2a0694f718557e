import { t } from 'i18next';

import type { IconName } from '@components';
import { amountText } from '@components/reportWords';
import { format } from '@config/format';
import { owedBy } from '@domain/costs/shares';
import type { Viewer } from '@domain/ledger/viewer';
import type { Charge, Label, Pattern } from '@domain/patterns/pattern';
import type { Categories } from '@hooks/useCategories';

import { costName } from '../costs/words';
import { ratingText } from './storyWords';

export type PatternWords = {
  icon: IconName;
  /** A short name, for the list of its records. */
  name: string;
  sentence: string;
  evidence: string;
};

export const chargeAmount = (
  { latest, varies }: Charge,
  amount: number,
): string => {
  const text = format.money(amount, latest.currency);
  return varies ? t('review.patterns.about', { amount: text }) : text;
};

const labelText = ({ tag, place, dimension }: Label): string => {
  if (dimension) {
    return t('review.patterns.dimension', {
      key: dimension.key,
      value: dimension.value,
    });
  }
  return tag
    ? t('review.patterns.tag', { tag })
    : t('review.patterns.place', { place });
};

export const patternWords = (
  pattern: Pattern,
  { currency, userId }: Viewer,
  categories: Categories,
): PatternWords => {
  const money = (amount: number): string =>
    amountText(amount, { currency, approximate: Boolean(pattern.approximate) });
  switch (pattern.kind) {
    case 'weekday': {
      const { average, others, weeks } = pattern;
      const weekday = format.weekday(pattern.weekday);
      return {
        icon: 'calendar-outline',
        name: weekday,
        sentence: t('review.patterns.weekday', { weekday }),
        evidence: t('review.patterns.weekdayEvidence', {
          average: money(average),
          others: money(others),
          weeks,
        }),
      };
    }
    case 'shift': {
      const { now, before, since, weeks } = pattern;
      const category = categories.label(pattern.category);
      const way = now > before ? 'up' : 'down';
      return {
        icon: `trending-${way}-outline`,
        name: category,
        sentence: t(`review.patterns.${way}`, { category }),
        evidence: t('review.patterns.shiftEvidence', {
          now: money(now),
          before: money(before),
          weeks,
          date: format.date(since),
        }),
      };
    }
    case 'outlier': {
      const { amount, usual, among, date } = pattern;
      const name = costName(pattern, categories);
      return {
        icon: 'flash-outline',
        name,
        sentence: t('review.patterns.outlier', {
          category: categories.label(pattern.category),
        }),
        evidence: t('review.patterns.outlierEvidence', {
          name,
          among,
          date: format.date(date),
          amount: money(amount),
          usual: money(usual),
        }),
      };
    }
    case 'rating': {
      const { label, average, others, count, otherCount } = pattern;
      return {
        icon: average > others ? 'star-outline' : 'star-half-outline',
        name: label.tag ?? label.place ?? label.dimension?.value ?? '',
        sentence: t(
          `review.patterns.${average > others ? 'higher' : 'lower'}`,
          { label: labelText(label) },
        ),
        evidence: t('review.patterns.ratingEvidence', {
          average: ratingText(average),
          others: ratingText(others),
          events: count,
          otherCount,
        }),
      };
    }
    case 'routine': {
      const { title, kept, due, keptBefore, dueBefore } = pattern;
      return {
        icon: 'repeat-outline',
        name: title,
        sentence: t('review.patterns.routine', { title }),
        evidence: t('review.patterns.routineEvidence', {
          kept,
          due,
          keptBefore,
          dueBefore,
        }),
      };
    }
    case 'price': {
      const { charge, was, since } = pattern;
      const name = costName(charge.latest, categories);
      return {
        icon: 'pricetag-outline',
        name,
        sentence: t(
          `review.patterns.${charge.amount > was ? 'priceUp' : 'priceDown'}`,
          { name },
        ),
        evidence: t('review.patterns.priceEvidence', {
          was: chargeAmount(charge, was),
          amount: chargeAmount(charge, charge.amount),
          yearly: chargeAmount(charge, charge.yearly),
          date: format.date(since),
        }),
      };
    }
    case 'charge': {
      const { charge } = pattern;
      const name = costName(charge.latest, categories);
      const mine = owedBy(
        userId,
        { ...charge.latest, amount: charge.yearly },
        undefined,
      );
      const wording = mine === charge.yearly ? 'charge' : 'splitCharge';
      const share = chargeAmount(charge, mine);
      return {
        icon: categories.icon(charge.latest.category),
        name,
        sentence: t(`review.patterns.${wording}`, {
          name,
          share,
          yearly: chargeAmount(charge, charge.yearly),
        }),
        evidence: t(`review.patterns.${wording}Evidence`, {
          share,
          rate: t(`review.patterns.per.${charge.cadence}`, {
            amount: chargeAmount(charge, charge.amount),
          }),
          times: charge.costs.length,
        }),
      };
    }
  }
};
