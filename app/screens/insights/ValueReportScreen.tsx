import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Chip, Row, Screen, Section, Strip } from '@components';
import { ChartCard } from '@components/charts';
import { KIND_ICONS } from '@components/eventKinds';
import { joined, starsText } from '@components/reportWords';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import { EVENT_KINDS, type EventKind } from '@domain/entities/event';
import { costedEvents } from '@domain/reports/events';
import { rangeOf } from '@domain/reports/period';
import { bestValue, ratedEvents } from '@domain/reports/value';
import type { ScreenProps } from '@routes/types';

import { EventDots } from './EventDots';
import { Headline } from './Headline';
import { Nudge } from './Nudge';
import { ReportHead } from './ReportHead';
import { useOwnRange } from './useOwnRange';

const NAMED = 5;

/** Rating against cost, a dot for each event, with the best value named. */
export const ValueReportScreen = ({
  route,
  navigation,
}: ScreenProps<'ValueReport'>): ReactNode => {
  const { t } = useTranslation();
  const report = useOwnRange(route.params?.period);
  const [eventKind, setEventKind] = useState<EventKind>();
  const { ledger, viewer, period, counting } = report;

  const costed = costedEvents(ledger, viewer, {
    ...counting,
    eventKind,
    range: rangeOf(period),
  });
  const events = ratedEvents(costed);
  const unconverted = costed.filter(
    ({ event, cost }) => event.rating !== null && cost.leftOut.length > 0,
  ).length;
  const ranked = bestValue(costed).slice(0, NAMED);
  const [best] = ranked;
  const openEvent = (id: string): void =>
    navigation.push('EventDetail', { id });

  return (
    <Screen title={t('insights.value.title')}>
      <ReportHead report={report} hasMoney>
        {best && (
          <Headline
            caption={t('insights.value.best')}
            figure={best.event.title}
            lines={[
              t('insights.value.for', {
                rating: starsText(best.rating),
                amount: format.total(best.cost),
              }),
              joined(
                format.date(dayOf(best.event.startAt)),
                best.event.place,
                best.cost.isShared && t(`insights.basis.${counting.basis}`),
              ),
            ]}
          />
        )}
        <Strip>
          {[undefined, ...EVENT_KINDS].map(kind => (
            <Chip
              key={kind ?? 'all'}
              role="radio"
              label={kind ? t(`insights.kinds.${kind}`) : t('common.all')}
              selected={kind === eventKind}
              onPress={() => setEventKind(kind)}
            />
          ))}
        </Strip>
      </ReportHead>
      {events.length > 0 ? (
        <>
          <ChartCard
            title={t('insights.value.chart')}
            hint={t(
              events.length > 1
                ? 'insights.value.hint'
                : 'insights.value.empty',
            )}>
            <EventDots events={events} first={ranked} counting={counting} />
          </ChartCard>
          <Section title={t('insights.value.top')}>
            {ranked.map(({ event, cost, rating }) => (
              <Row
                key={event.id}
                icon={KIND_ICONS[event.kind]}
                title={event.title}
                subtitle={format.date(dayOf(event.startAt))}
                value={format.total(cost)}
                valueNote={starsText(rating)}
                onPress={() => openEvent(event.id)}
              />
            ))}
            <Hint>{t('insights.value.rule')}</Hint>
          </Section>
        </>
      ) : (
        <Nudge
          kind="event"
          title={t('insights.value.nothing')}
          text={t('insights.value.empty')}
        />
      )}
      {unconverted > 0 && (
        <Hint>{t('insights.value.unconverted', { count: unconverted })}</Hint>
      )}
    </Screen>
  );
};
