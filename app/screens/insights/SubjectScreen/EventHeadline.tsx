import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import {
  countText,
  joined,
  measureText,
  starsText,
} from '@components/reportWords';
import { type MeasureSum, sumWithin } from '@domain/reports/dimensions';
import { type EventHistory, favouritesOf } from '@domain/subjects/events';

import { Headline } from '../Headline';
import { Facts } from './Facts';
import type { SubjectView } from './view';
import { oftenText, rhythmFacts, spanName } from './words';

type EventHeadlineProps = {
  view: SubjectView;
  history: EventHistory;
  sums: MeasureSum[];
};

/** How many, how often, how well liked and when last. A numeric detail leads with its sum. */
export const EventHeadline = ({
  view: { span, subject, report },
  history,
  sums,
}: EventHeadlineProps): ReactNode => {
  const { t } = useTranslation();
  const { count, days, rating, monthly, liking } = history;
  const events = countText(subject.eventKind ?? 'events', count);
  const [first, ...others] = sums.map(sum => sumWithin(sum, history.range));
  const favourites = useMemo(
    () =>
      subject.tag || subject.text ? favouritesOf(history, report.viewer) : [],
    [subject, history, report.viewer],
  );
  const direction = monthly?.trend?.direction;
  const often = monthly && count > 2 && oftenText(monthly.average);
  const change =
    (direction === 'rising' || direction === 'falling') &&
    t(`subject.often.${direction}`);

  return (
    <Headline
      caption={spanName(span, report.viewer.today)}
      figure={first ? measureText(first) : events}
      aside={
        first
          ? others
              .map(other => t('insights.and', { amount: measureText(other) }))
              .join(' ')
          : days > count
            ? t('subject.overDays', { days: countText('days', days) })
            : undefined
      }
      lines={[
        first
          ? t('subject.measure.each', {
              events: countText('events', first.ids.length),
              average: measureText({
                ...first,
                value: first.value / first.ids.length,
              }),
            })
          : joined(often, change),
        !first && liking && t(`subject.liking.${liking.direction}`),
        favourites.length > 0 &&
          t('subject.favourites', {
            places: favourites.join(t('common.list')),
          }),
      ]}>
      <Facts
        facts={[
          ...rhythmFacts(history.recency),
          {
            label: t('subject.facts.rating'),
            value: rating !== null && starsText(rating),
          },
        ]}
      />
    </Headline>
  );
};
