import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Text } from '@components';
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
import { useCategories } from '@hooks/useCategories';
import type { Report } from '@hooks/useReport';

import { focusOf, moneyAxis, namesOf } from './columnMarks';
import { Nudge } from './Nudge';
import { useLayers } from './useLayers';

type SpendingBarsProps = {
  report: Report;
  isStacked?: boolean;
  /** Only this category, with its usual month as a line. */
  category?: string;
  usual?: number | null;
};

/** Spending month by month. What is dated or spread after today is drawn pale. */
export const SpendingBars = ({
  report,
  isStacked = false,
  category,
  usual,
}: SpendingBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const categories = useCategories();
  const layersOf = useLayers();
  const { ledger, viewer, period, counting } = report;

  const subject = { ...counting, category };
  const reached = spendingOf(ledger, viewer, {
    ...subject,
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
    spendingOf(ledger, viewer, { ...subject, range: shown }),
  );
  const color = category ? categories.color(category) : colors.accent;
  const partsOf = ({ range }: Column, whole: Spending): BarPart[] => {
    const past =
      range.to > viewer.today
        ? spendingOf(ledger, viewer, {
            ...subject,
            range: upTo(range, viewer.today),
          })
        : whole;
    if (!isStacked) {
      return [
        { value: past.amount, color },
        { value: whole.amount - past.amount, color, isFaded: true },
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
  const hasUsual = Boolean(usual) && columns[0].months.length === 1;
  const bars = columns.map((column): Bar => {
    const query = { of: 'costs', ...subject, range: column.range } as const;
    const whole = spendingOf(ledger, viewer, query);
    return {
      ...namesOf(column),
      text: format.total(whole),
      detail: isStacked ? layers.detailOf(whole) : undefined,
      query: hasMoney(whole) ? query : undefined,
      parts: partsOf(column, whole),
      target: hasUsual ? usual : null,
    };
  });
  const legend: LegendItem[] = isStacked ? [...layers.legend] : [];
  if (
    bars.some(bar => bar.parts.some(part => part.isFaded && part.value > 0))
  ) {
    legend.push({
      label: t('insights.costs.stillAhead'),
      color: isStacked ? colors.muted : color,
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
        targetLabel={hasUsual ? t('insights.costs.usualMonth') : undefined}
        initialKey={focusOf(columns, report)}
      />
      {byMonth.size === 1 && isWhole(reached) && (
        <Text variant="caption" tone="muted">
          {t('insights.sparse.costs')}
        </Text>
      )}
    </>
  );
};
