import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Group, Row, Screen, Section, Text } from '@components';
import { ChartCard } from '@components/charts';
import { type Dimension, dimensionsOf } from '@domain/reports/dimensions';
import { costedEvents, figuresOf } from '@domain/reports/events';
import { rangeOf } from '@domain/reports/period';
import { pastEvents } from '@domain/reports/records';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { EventBars } from './EventBars';
import { EventsHeadline } from './EventsHeadline';
import { ReportHead } from './ReportHead';

const FACETS = [
  { by: 'kind', icon: 'shapes-outline' },
  { by: 'tag', icon: 'pricetag-outline' },
  { by: 'place', icon: 'location-outline' },
] as const;

export const EventReportScreen = ({
  navigation,
}: ScreenProps<'EventReport'>): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;

  const events = costedEvents(ledger, viewer, {
    ...counting,
    range: rangeOf(period),
  });
  const dimensions = dimensionsOf(pastEvents(ledger, viewer, {}));
  const openDimension = ({ key, label: title, isNumeric }: Dimension): void =>
    isNumeric
      ? navigation.push('MeasureReport', { title, dimension: key })
      : navigation.push('Breakdown', {
          title,
          facet: { by: 'dimension', key },
        });

  return (
    <Screen title={t('insights.events.title')}>
      <ReportHead report={report}>
        <EventsHeadline
          report={report}
          figures={figuresOf(
            events,
            { ...viewer, ...counting },
            rangeOf(period),
          )}
        />
      </ReportHead>
      <ChartCard title={t('insights.events.monthly')}>
        <EventBars report={report} />
      </ChartCard>
      <Group>
        <Row
          flat
          chevron
          icon="star-outline"
          title={t('insights.value.title')}
          onPress={() => navigation.push('ValueReport', { period })}
        />
        <Row
          flat
          chevron
          icon="hourglass-outline"
          title={t('insights.recency.title')}
          onPress={() => navigation.push('RecencyReport')}
        />
      </Group>
      <Section title={t('insights.events.breakDown')}>
        <Group>
          {FACETS.map(({ by, icon }) => {
            const title = t(`insights.facets.${by}`);
            return (
              <Row
                key={by}
                flat
                chevron
                icon={icon}
                title={title}
                onPress={() =>
                  navigation.push('Breakdown', { title, facet: { by } })
                }
              />
            );
          })}
          {dimensions.map(dimension => (
            <Row
              key={`dimension ${dimension.key}`}
              flat
              chevron
              icon={
                dimension.isNumeric ? 'speedometer-outline' : 'options-outline'
              }
              title={dimension.label}
              onPress={() => openDimension(dimension)}
            />
          ))}
        </Group>
        {dimensions.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('insights.breakdown.empty.dimension')}
          </Text>
        )}
      </Section>
    </Screen>
  );
};
