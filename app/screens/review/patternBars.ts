import { t } from 'i18next';

import type { Axis, Bar } from '@components/charts';
import { amountText } from '@components/reportWords';
import { format } from '@config/format';
import { weekdayOf } from '@domain/dates/days';
import type { Viewer } from '@domain/ledger/viewer';
import type { Pattern, Sample } from '@domain/patterns/pattern';

type Drawn = Exclude<Pattern, { kind: 'charge' | 'rating' }>;

type Chart = {
  bars: Bar[];
  axis: Axis;
  initialKey?: string;
  targetLabel?: string;
};

const axisIn = (currency: string): Axis => ({
  format: amount => format.compactMoney(amount, currency),
  leastStep: 10,
});

/** Opens on the last of the bars that the pattern speaks of. */
const chartOf = <S extends Sample>(
  samples: readonly S[],
  axis: Axis,
  targetLabel: string | undefined,
  describe: (sample: S) => Pick<Bar, 'text'> & Partial<Bar>,
): Chart => {
  const last = samples.map(({ isClaimed }) => isClaimed).lastIndexOf(true);
  return {
    axis,
    targetLabel,
    initialKey: String(last),
    bars: samples.map((sample, index) => ({
      key: String(index),
      title: format.range(sample.days),
      tick: format.monthDay(sample.days.from),
      query: sample.query,
      parts: [{ value: sample.value, isFaded: !sample.isClaimed }],
      ...describe(sample),
    })),
  };
};

/** The dashed line is at the figures that the pattern's sentence gives. */
export const patternBars = (
  pattern: Drawn,
  { currency, weekStart }: Viewer,
): Chart => {
  const axis = axisIn(currency);
  const money = ({ value, approximate = false }: Sample): string =>
    amountText(value, { currency, approximate });
  switch (pattern.kind) {
    case 'weekday': {
      const place = ({ days }: Sample): number =>
        (weekdayOf(days.from) - weekStart + 7) % 7;
      return chartOf(
        [...pattern.samples].sort((a, b) => place(a) - place(b)),
        axis,
        t('review.patterns.lines.weekday'),
        sample => ({
          title: format.weekday(weekdayOf(sample.days.from)),
          tick: format.weekday(weekdayOf(sample.days.from), 'short'),
          text: t('review.patterns.onAverage', { amount: money(sample) }),
          target: pattern.others,
        }),
      );
    }
    case 'shift':
      return chartOf(
        pattern.samples,
        axis,
        t('review.patterns.lines.shift'),
        sample => ({
          text: money(sample),
          target: sample.isClaimed ? pattern.now : pattern.before,
        }),
      );
    case 'outlier':
      return chartOf(
        pattern.samples,
        axis,
        t('review.patterns.lines.outlier'),
        sample => ({ text: money(sample), target: pattern.usual }),
      );
    case 'routine':
      return chartOf(
        pattern.samples,
        { format: format.percent, leastStep: 0.5, reach: 1 },
        t('review.patterns.lines.routine'),
        ({ kept, due, isClaimed }) => ({
          text: t('review.patterns.kept', { kept, due }),
          target: isClaimed
            ? pattern.kept / pattern.due
            : pattern.keptBefore / pattern.dueBefore,
        }),
      );
    case 'price': {
      const { charge, was, since, query } = pattern;
      const paidIn = charge.latest.currency;
      return chartOf(
        charge.costs.map(({ id, date, amount }) => ({
          days: { from: date, to: date },
          value: amount,
          isClaimed: date >= since,
          query: { ...query, ids: [id] },
        })),
        axisIn(paidIn),
        t('review.patterns.lines.price'),
        ({ value }) => ({ text: format.money(value, paidIn), target: was }),
      );
    }
  }
};
