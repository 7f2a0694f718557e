import { usePush } from '@hooks/usePush';
import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Group, Row } from '@components';
import { type Bar, BarChart, ChartCard } from '@components/charts';
import { joined, measureText } from '@components/reportWords';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import {
  dimensionsOf,
  type MeasureSum,
  measureSums,
  sumWithin,
} from '@domain/reports/dimensions';
import { ALL_TIME } from '@domain/reports/period';
import { pastEvents } from '@domain/reports/records';
import { columnsOfSpan } from '@domain/subjects/span';
import { narrowed } from '@domain/subjects/subject';

import { namesOf } from '../columnMarks';
import { Ranking } from '../Ranking';
import type { SubjectView } from './view';
import { partTitle } from './words';

type MeasureBarsProps = { view: SubjectView; sum: MeasureSum };
type MeasureRowsProps = { view: SubjectView; events: LifeEvent[] };

const MEASURE_AXIS = { format: format.compact, leastStep: 0.1 };

/** A numeric detail over time, in one unit. Its bars may reach beyond the range. */
export const MeasureBars = ({
  view: { report, conditions, span },
  sum: inRange,
}: MeasureBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { ledger, viewer } = report;
  const { key = '' } = conditions.dimension ?? {};
  const sum =
    measureSums(pastEvents(ledger, viewer, conditions), key).find(
      ({ unit }) => unit === inRange.unit,
    ) ?? inRange;
  const bars = columnsOfSpan(span, viewer.today, [...sum.months]).map(
    (column): Bar => {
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
    },
  );
  return (
    <ChartCard
      title={t('subject.overTime')}
      hint={sum.unit && t('subject.measure.unit', { unit: sum.unit })}>
      <BarChart
        bars={bars}
        axis={MEASURE_AXIS}
        initialKey={span.unit === 'month' ? span.anchor : undefined}
      />
    </ChartCard>
  );
};

/** The sums of the events' numeric details, such as the distance of all hikes. */
export const MeasureRows = ({ view, events }: MeasureRowsProps): ReactNode => {
  const push = usePush();
  const { subject, span } = view;
  const measures = dimensionsOf(events).filter(
    ({ key, isNumeric }) => isNumeric && key !== subject.dimension?.key,
  );
  const open = (key: string, label: string): void =>
    push('Subject', {
      title: partTitle(view, label),
      subject: narrowed(subject, { dimension: { key } }, events),
      span,
    });

  return (
    measures.length > 0 && (
      <Group>
        <Ranking
          items={measures}
          sumOf={() => ''}
          renderItem={({ key, label }) => (
            <Row
              key={key}
              flat
              chevron
              icon="speedometer-outline"
              title={label}
              value={joined(
                ...measureSums(events, key).map(sum =>
                  measureText(sumWithin(sum, ALL_TIME)),
                ),
              )}
              onPress={() => open(key, label)}
            />
          )}
        />
      </Group>
    )
  );
};
