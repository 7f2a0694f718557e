import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint } from '@components';
import { ChartCard, LineChart, TimeDots } from '@components/charts';
import {
  countText,
  figureTexts,
  joined,
  rangeName,
  starsText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import {
  drawnDays,
  type EventHistory,
  ratingsOverTime,
} from '@domain/subjects/events';

import type { SubjectView } from './view';

type EventChartProps = { view: SubjectView; history: EventHistory };

const MOST_POINTS = 13;
const STARS_AXIS = {
  format: (stars: number): string => (stars > 0 ? starsText(stars) : ''),
  reach: 5,
};

/** A dot for each event, sized by its cost and coloured by its rating. */
export const EachTime = ({ view, history }: EventChartProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { events, recency, total } = history;
  const { typical } = figureTexts(history);
  const dots = useMemo(
    () =>
      events
        .map(({ event: { id, title, startAt, rating, place }, cost }) => ({
          key: id,
          title,
          day: dayOf(startAt),
          size: cost.amount,
          rating,
          query: { of: 'events' as const, ids: [id] },
          // Worded only when read, as a long record has thousands of dots.
          get text() {
            return joined(
              rating !== null && starsText(rating),
              totalText(cost) || t('insights.group.noCosts'),
            );
          },
          get detail() {
            return joined(format.fullDate(dayOf(startAt)), place);
          },
        }))
        .reverse(),
    [events, t],
  );

  return (
    <ChartCard
      title={t('subject.dots.title')}
      hint={
        events.length === 1
          ? t('insights.sparse.events')
          : joined(
              total.amount > 0 && t('subject.dots.size'),
              (recency?.longestGap ?? 0) > 1 &&
                t('subject.gap.longest', {
                  days: countText('days', recency?.longestGap ?? 0),
                }),
            )
      }>
      <TimeDots
        range={drawnDays(history)}
        dots={dots}
        open={{
          label: t('insights.open'),
          onPress: ({ key }) => navigation.navigate('EventDetail', { id: key }),
        }}
      />
      {events.length > 1 && hasMoney(total) && (
        <Hint>
          {joined(
            total.isShared && t(`insights.basis.${view.report.counting.basis}`),
            t('insights.events.inAll', { amount: totalText(total) }),
            typical,
          )}
        </Hint>
      )}
    </ChartCard>
  );
};

/** The average rating over time, once there is more than one point. */
export const RatingLine = ({ history }: EventChartProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const { months, columns } = ratingsOverTime(history, MOST_POINTS);
  const { liking } = history;
  if (columns.length < 2) {
    return null;
  }

  const marks = columns.map(({ key, range, ids, rating }) => ({
    key,
    title: rangeName(range),
    text:
      rating === null
        ? t('subject.unrated')
        : joined(starsText(rating), countText('events', ids.length)),
    query: ids.length > 0 ? { of: 'events' as const, ids, range } : undefined,
    ...(months === 12
      ? { tick: key.slice(0, 4) }
      : { tick: format.monthShort(key), era: key.slice(0, 4) }),
  }));
  return (
    <ChartCard
      title={t('subject.liking.title')}
      hint={
        liking
          ? t('subject.liking.halves', {
              number: format.number(liking.count),
              later: starsText(liking.later),
              earlier: starsText(liking.earlier),
            })
          : undefined
      }>
      <LineChart
        marks={marks}
        axis={STARS_AXIS}
        height={156}
        pins={columns.flatMap(({ rating }, index) =>
          rating === null ? [] : { index, text: '' },
        )}
        initialKey={marks[marks.length - 1].key}
        lines={[
          {
            label: t('subject.facts.rating'),
            color: colors.accent,
            look: 'line',
            isSmooth: true,
            values: columns.map(({ rating }) => rating),
          },
        ]}
      />
    </ChartCard>
  );
};
