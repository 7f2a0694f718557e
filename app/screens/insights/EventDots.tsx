import { usePush } from '@hooks/usePush';
import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { DotChart, ratingColor } from '@components/charts';
import { countText, joined, starsText } from '@components/reportWords';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import { totalPerDay } from '@domain/reports/eventCost';
import { type CostedEvent, lengthOfEvent } from '@domain/reports/events';
import type { Counting } from '@domain/reports/query';

type EventDotsProps = {
  events: readonly CostedEvent[];
  /** Those of them that are named before any other. The first is picked. */
  first: readonly CostedEvent[];
  counting: Required<Counting>;
  /** Goes by the cost a day, not the whole cost. */
  perDay?: boolean;
};

const RATINGS = [5, 4, 3, 2, 1];

/** Events by rating and cost, each dot as large as its event was long. */
export const EventDots = ({
  events,
  first,
  counting,
  perDay = false,
}: EventDotsProps): ReactNode => {
  const { t } = useTranslation();
  const push = usePush();
  const { theme } = useUnistyles();

  const given = new Set(events.map(({ event }) => event.rating));
  const used = RATINGS.filter(rating => given.has(rating));
  const rows: (number | null)[] = RATINGS.filter(
    rating => rating <= used[0] && rating >= used[used.length - 1],
  );
  if (given.has(null)) {
    rows.push(null);
  }
  const leading = new Set(first.map(({ event }) => event));
  const dots = [
    ...first,
    ...events
      .filter(({ event }) => !leading.has(event))
      .sort((a, b) => lengthOfEvent(b.event) - lengthOfEvent(a.event)),
  ].map(({ event, cost }) => {
    const days = lengthOfEvent(event);
    const value = perDay ? totalPerDay(event, cost) : cost;
    return {
      key: event.id,
      title: event.title,
      // Worded when read, since most of a crowd never are.
      get text() {
        return joined(
          event.rating !== null && starsText(event.rating),
          perDay
            ? t('insights.event.aDay', { amount: format.total(value) })
            : format.total(cost),
        );
      },
      get detail() {
        return joined(
          format.date(dayOf(event.startAt)),
          days > 1 && countText('days', days),
          perDay && t('insights.events.inAll', { amount: format.total(cost) }),
        );
      },
      query: { of: 'costs' as const, ...counting, eventId: event.id },
      value: value.amount,
      row: rows.indexOf(event.rating),
      size: days,
    };
  });

  return (
    <DotChart
      dots={dots}
      rows={rows.map(rating =>
        rating === null ? t('insights.event.place.unrated') : starsText(rating),
      )}
      colorOf={row =>
        rows[row] === null ? theme.colors.muted : ratingColor(theme, rows[row])
      }
      formatValue={amount => format.compactMoney(amount, counting.currency)}
      initialKey={dots[0].key}
      open={{
        label: t('insights.open'),
        onPress: ({ key }) => push('EventDetail', { id: key }),
      }}
    />
  );
};
