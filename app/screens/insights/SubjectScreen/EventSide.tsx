import { usePush } from '@hooks/usePush';
import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Below, Group, Row } from '@components';
import { hasMoney } from '@domain/money/total';
import { measureSums } from '@domain/reports/dimensions';
import { eventHistoryOf } from '@domain/subjects/events';

import { RateOffer } from '../../rates/RateOffer';
import { CountingSwitch } from '../CountingSwitch/CountingSwitch';
import { Nudge } from '../Nudge';
import { EachTime, RatingLine } from './EventCharts';
import { EventHeadline } from './EventHeadline';
import { EventRanking } from './EventRanking';
import { GroupRanking } from './GroupRanking';
import { MeasureBars, MeasureRows } from './Measures';
import type { SubjectView } from './view';

/** A subject told by its events. The ranking comes first where the user asked for one. */
export const EventSide = ({ view }: { view: SubjectView }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const push = usePush();
  const { report, conditions, span, title, subject, eventsBy } = view;
  const { ledger, viewer } = report;
  const history = useMemo(
    () => eventHistoryOf(ledger, viewer, conditions, span),
    [ledger, viewer, conditions, span],
  );
  const { count, range, total, recency } = history;
  if (!recency) {
    return (
      <Nudge
        kind="event"
        title={t('subject.empty.title')}
        text={t('subject.empty.events')}
      />
    );
  }

  const events = history.events.map(({ event }) => event);
  const { key = '', value } = subject.dimension ?? {};
  const sums = key && !value ? measureSums(events, key) : [];
  const parts = { view, history };
  const ranking = <GroupRanking {...parts} />;
  const charts = (
    <>
      {sums.map(sum => (
        <MeasureBars key={sum.unit} view={view} sum={sum} />
      ))}
      <EachTime {...parts} />
    </>
  );
  return (
    <>
      <EventHeadline {...parts} sums={sums} />
      <RateOffer total={total} />
      {count > 0 && (
        <>
          {eventsBy ? ranking : charts}
          <Below>
            {eventsBy && charts}
            <RatingLine {...parts} />
            <MeasureRows view={view} events={events} />
            {!eventsBy && count > 1 && ranking}
            {hasMoney(total) && <CountingSwitch report={report} />}
            {count > 1 && hasMoney(total) && <EventRanking {...parts} />}
            <Group>
              {hasMoney(total) && (
                <Row
                  flat
                  chevron
                  icon="wallet-outline"
                  title={t('subject.theirCosts')}
                  onPress={() =>
                    push('Subject', {
                      title,
                      subject: { ...subject, of: 'costs', anyEvent: true },
                      span,
                    })
                  }
                />
              )}
              <Row
                flat
                chevron
                icon="list-outline"
                title={t('subject.allEvents')}
                onPress={() =>
                  navigation.navigate('Records', {
                    title,
                    query: { of: 'events', ...conditions, range, done: true },
                  })
                }
              />
            </Group>
          </Below>
        </>
      )}
    </>
  );
};
