import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint } from '@components';
import {
  type Bar,
  BarChart,
  type BarPart,
  type LegendItem,
} from '@components/charts';
import { format } from '@config/format';
import { hasMoney } from '@domain/money/total';
import { type Column, columnsOf, reachOf } from '@domain/reports/columns';
import { isWhole } from '@domain/reports/grounds';
import { upTo } from '@domain/reports/period';
import { type Spending, spendingOf } from '@domain/reports/spending';
import type { Report } from '@hooks/useReport';

import { focusOf, moneyAxis, namesOf } from './columnMarks';
import { Nudge } from './Nudge';
import { useLayers } from './useLayers';

type SpendingBarsProps = {
  report: Report;
  isStacked?: boolean;
};

/** Spending month by month. What is dated or spread after today is drawn pale. */
export const SpendingBars = ({
  report,
  isStacked = false,
}: SpendingBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const layersOf = useLayers();
  const { ledger, viewer, period, counting } = report;

  const reached = spendingOf(ledger, viewer, {
    ...counting,
    range: reachOf(period),
  });
  const { byMonth } = reached;
  if (byMonth.size === 0 && !hasMoney(reached)) {
    return <Nudge kind="cost" text={t('insights.empty.costs')} />;
  }

  const columns = columnsOf(period, viewer.today, byMonth.keys());
  const shown = {
    from: columns[0].range.from,
    to: columns[columns.length - 1].range.to,
  };
  const layers = layersOf(
    spendingOf(ledger, viewer, { ...counting, range: shown }),
  );
  const partsOf = ({ range }: Column, whole: Spending): BarPart[] => {
    const past =
      range.to > viewer.today
        ? spendingOf(ledger, viewer, {
            ...counting,
            range: upTo(range, viewer.today),
          })
        : whole;
    if (!isStacked) {
      return [
        { value: past.amount },
        { value: whole.amount - past.amount, isFaded: true },
      ];
    }
    const [soFar, inAll] = [past, whole].map(layers.partsOf);
    return [
      ...soFar,
      ...inAll.map((part, index) => ({
        ...part,
        value: part.value - soFar[index].value,
        isFaded: true,
      })),
    ];
  };
  const bars = columns.map((column): Bar => {
    const query = { of: 'costs', ...counting, range: column.range } as const;
    const whole = spendingOf(ledger, viewer, query);
    return {
      ...namesOf(column),
      text: format.total(whole),
      detail: isStacked ? layers.detailOf(whole) : undefined,
      query: hasMoney(whole) ? query : undefined,
      parts: partsOf(column, whole),
    };
  });
  const legend: LegendItem[] = isStacked ? [...layers.legend] : [];
  if (
    bars.some(bar => bar.parts.some(part => part.isFaded && part.value > 0))
  ) {
    legend.push({
      label: t('insights.costs.stillAhead'),
      color: isStacked ? colors.muted : colors.accent,
      look: 'faded',
    });
  }

  return (
    <>
      <BarChart
        bars={bars}
        axis={moneyAxis(counting.currency)}
        height={isStacked ? 220 : 156}
        legend={legend}
        initialKey={focusOf(columns, report)}
      />
      {byMonth.size === 1 && isWhole(reached) && (
        <Hint>{t('insights.sparse.costs')}</Hint>
      )}
    </>
  );
};
