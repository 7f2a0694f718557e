import { t } from 'i18next';

import {
  amountText,
  changeSentence,
  doubtText,
  rangeName,
} from '@components/reportWords';
import { format } from '@config/format';
import type { Baseline, Comparison } from '@domain/reports/comparison';
import { isUsual, type Pace } from '@domain/reports/pace';
import { type Period, rangeOf } from '@domain/reports/period';

/** The answer: how a period compares, or why it is not compared. */
export const comparisonSentence = (
  period: Period,
  baseline: Baseline,
  { range, spent, earlier, doubt, total }: Comparison,
): string => {
  const unit = period.unit === 'year' ? 'year' : 'month';
  if (!total) {
    return doubt && (earlier.length > 0 || doubt.reason !== 'notLogged')
      ? doubtText(doubt)
      : t(`insights.compare.noUsual.${unit}`);
  }
  const against = (other: string): string =>
    changeSentence(total, { ...spent, ...total }, other);
  if (baseline !== 'usual') {
    return against(rangeName(earlier[0].range));
  }
  const when = range.to < rangeOf(period).to ? 'running' : 'ended';
  if (isUsual(total)) {
    return unit === 'year'
      ? t(`insights.compare.usualYear.${when}`)
      : t(`insights.pace.usual.${when}`);
  }
  return against(
    unit === 'year' && when === 'ended'
      ? t('insights.compare.usualYear.against')
      : t(`insights.pace.against.${when}`),
  );
};

/** Where a month is heading, and what a usual one costs. */
export const paceSentence = (
  { standing, usual, projection, approximate }: Pace,
  currency: string,
): string =>
  standing
    ? t(`insights.pace.${projection === null ? 'usually' : 'heading'}`, {
        usual: amountText(usual[usual.length - 1], { currency, approximate }),
        projection: format.money(projection ?? 0, currency),
      })
    : '';
