import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Group, Row, Screen } from '@components';
import { type Bar, BarChart, ChartCard } from '@components/charts';
import { countedName, countText, measureText } from '@components/reportWords';
import { format } from '@config/format';
import { columnsOf, reachOf } from '@domain/reports/columns';
import {
  type MeasureSum,
  measureSums,
  sumWithin,
} from '@domain/reports/dimensions';
import { pastEvents } from '@domain/reports/records';
import { rangeOf } from '@domain/reports/period';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { focusOf, namesOf } from './columnMarks';
import { Headline } from './Headline';
import { Nudge } from './Nudge';
import { ReportHead } from './ReportHead';

const MEASURE_AXIS = { format: format.compact, leastStep: 0.1 };

/** A numeric dimension, summed and drawn over time: a chart for each unit. */
export const MeasureReportScreen = ({
  route,
  navigation,
}: ScreenProps<'MeasureReport'>): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer, period } = report;

  const { title, dimension: key } = route.params;
  const sums = measureSums(
    pastEvents(ledger, viewer, { range: reachOf(period) }),
    key,
  );
  const [first, ...others] = sums
    .map(sum => sumWithin(sum, rangeOf(period)))
    .sort((a, b) => b.ids.length - a.ids.length);

  const chartOf = (sum: MeasureSum): ReactNode => {
    const columns = columnsOf(period, viewer.today, sum.months);
    const bars = columns.map((column): Bar => {
      const { ids, ...measure } = sumWithin(sum, column.range);
      return {
        ...namesOf(column),
        text: measureText(measure),
        query:
          ids.length > 0
            ? { of: 'events', range: column.range, dimension: { key }, ids }
            : undefined,
        parts: [{ value: measure.value }],
      };
    });
    return (
      <ChartCard
        key={sum.unit}
        title={t('insights.measure.overTime')}
        hint={sum.unit && t('insights.measure.unit', { unit: sum.unit })}>
        <BarChart
          bars={bars}
          axis={MEASURE_AXIS}
          initialKey={focusOf(columns, report)}
        />
      </ChartCard>
    );
  };

  return (
    <Screen title={title}>
      <ReportHead report={report}>
        {first && (
          <Headline
            caption={countedName(period, viewer.today)}
            figure={measureText(first)}
            aside={others
              .filter(({ ids }) => ids.length > 0)
              .map(other => t('insights.and', { amount: measureText(other) }))
              .join(' ')}
            lines={[
              first.ids.length > 0 &&
                t('insights.measure.each', {
                  events: countText('events', first.ids.length),
                  average: measureText({
                    ...first,
                    value: first.value / first.ids.length,
                  }),
                }),
            ]}
          />
        )}
      </ReportHead>
      {sums.map(chartOf)}
      {first ? (
        <Group>
          <Row
            flat
            chevron
            icon="options-outline"
            title={t('insights.measure.byValue')}
            onPress={() =>
              navigation.push('Breakdown', {
                title,
                facet: { by: 'dimension', key },
              })
            }
          />
        </Group>
      ) : (
        <Nudge
          kind="event"
          title={t('insights.empty.range')}
          text={t('insights.breakdown.empty.dimension')}
        />
      )}
    </Screen>
  );
};
