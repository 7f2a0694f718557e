import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Segmented, Stack } from '@components';
import { ChartCard } from '@components/charts';
import { rangesOf, stepOfBars } from '@domain/goals/steps';

import { PeriodBars } from '../PeriodBars';
import { spanText } from '../words';
import type { HistoryProps } from './history';

type PeriodsCardProps = HistoryProps & {
  /** How many of the latest periods are shown; by default the fewest on offer. */
  range: number | undefined;
  onRange: (range: number) => void;
};

export const PeriodsCard = memo(
  ({
    report: { goal, periods },
    queryWithin,
    range,
    onRange,
  }: PeriodsCardProps): ReactNode => {
    const { t } = useTranslation();
    const ranges = rangesOf(goal, periods.length);
    const shown = ranges.find(each => each === range) ?? ranges[0];
    const latest = periods.slice(-shown);

    return (
      <ChartCard title={t(`goals.byPeriod.${stepOfBars(goal, latest)}`)}>
        {ranges.length > 1 && (
          <Stack row>
            <Segmented
              quiet
              label={t('insights.range.label')}
              value={shown}
              onChange={onRange}
              options={ranges.map(value => ({
                value,
                label:
                  value === Infinity
                    ? t('insights.range.all')
                    : spanText(goal, value),
              }))}
            />
          </Stack>
        )}
        <PeriodBars goal={goal} periods={latest} queryWithin={queryWithin} />
      </ChartCard>
    );
  },
);
