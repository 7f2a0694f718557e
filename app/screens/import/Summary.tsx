import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Figure, Stack, Text } from '@components';
import { type Bar, BarChart, ChartCard } from '@components/charts';
import { format } from '@config/format';
import { type DayRange, monthsOf } from '@domain/dates/days';
import { groupBy } from '@domain/group';
import type { Preview } from '@domain/import/preview';
import { sumBy } from '@domain/lists';

import { counted } from './words';

/** Past this many months, a bar is a year. */
const MOST_MONTHS = 48;

const barsOf = ({ byMonth, total }: Preview, range: DayRange): Bar[] => {
  const all = monthsOf(range);
  const isByYear = all.length > MOST_MONTHS;
  const periods = groupBy(all, month => (isByYear ? month.slice(0, 4) : month));
  return [...periods].map(([key, months]) => {
    const value = sumBy(months, month => byMonth.get(month) ?? 0);
    return {
      key,
      text: format.money(value, total.currency),
      parts: [{ value }],
      ...(isByYear
        ? { title: key, tick: key }
        : {
            title: format.month(key),
            tick: format.monthShort(key),
            era: key.slice(0, 4),
          }),
    };
  });
};

/** The count, total and dates of what would be imported. */
export const Summary = ({
  preview: { taken, total, range },
}: {
  preview: Preview;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <Card tone="feature">
      <Stack gap={4} role="status">
        <Figure>{t('dataImport.costs', counted(taken.length))}</Figure>
        {range ? (
          <>
            <Text variant="heading">{format.total(total)}</Text>
            <Text>{format.range(range)}</Text>
          </>
        ) : (
          <Text>{t('dataImport.nothing')}</Text>
        )}
      </Stack>
    </Card>
  );
};

export const MonthsChart = memo(({ preview }: { preview: Preview }) => {
  const { t } = useTranslation();
  const { total, range } = preview;
  const bars = range ? barsOf(preview, range) : [];
  return (
    bars.length > 1 && (
      <ChartCard
        title={t(bars[0].era ? 'dataImport.byMonth' : 'dataImport.byYear')}
        hint={
          total.leftOut.length > 0
            ? t('dataImport.onlyIn', { currency: total.currency })
            : undefined
        }>
        <BarChart
          bars={bars}
          height={110}
          axis={{ format: value => format.compactMoney(value, total.currency) }}
        />
      </ChartCard>
    )
  );
});
