import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListHeading } from '@components';
import { format } from '@config/format';
import type { EventItem } from '@domain/events/sections';
import { hasMoney, sumTotals } from '@domain/money/total';
import { eventTotal } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

type HeadingProps = { item: Exclude<EventItem, { type: 'event' }> };

/** A year or month, with what the rows under it add up to. */
export const Heading = ({ item }: HeadingProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  if (item.type === 'ahead') {
    return <ListHeading isMajor title={t(`events.${item.key}`)} />;
  }
  const { type, key, events } = item;
  const total = sumTotals(
    events.map(event => eventTotal(ledger, viewer, event)),
    viewer.currency,
  );
  const isYear = type === 'year';
  return (
    <ListHeading
      isMajor={isYear}
      title={isYear ? key : format.monthName(key)}
      value={[
        isYear && t('timeline.events', { count: events.length }),
        hasMoney(total) && format.total(total),
      ]
        .filter(Boolean)
        .join(' · ')}
    />
  );
};
