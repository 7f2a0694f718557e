import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Stack } from '@components';
import { ChartCard } from '@components/charts';
import type { LifeEvent } from '@domain/entities/event';
import { byAmount } from '@domain/reports/costs';
import { spendingOf } from '@domain/reports/spending';

import { EventRates } from '../../rates/EventRates';
import { CategoryRows } from '../CategoryRows';
import { useEventMoney } from './useEventMoney';

type EventCostReportProps = { event: LifeEvent };

/** What follows an event's costs: their sums by category, and its rates. */
export const EventCostReport = ({ event }: EventCostReportProps): ReactNode => {
  const { t } = useTranslation();
  const { ledger, viewer, counting } = useEventMoney(event);
  const query = { of: 'costs', ...counting, eventId: event.id } as const;
  const rows = byAmount(spendingOf(ledger, viewer, query).totalByCategory).map(
    ([category, total]) => ({ ...total, category }),
  );

  return (
    <Stack gap={12}>
      {rows.length > 0 && (
        <ChartCard title={t('insights.costs.byCategory')}>
          <CategoryRows rows={rows} query={query} />
        </ChartCard>
      )}
      <EventRates event={event} />
    </Stack>
  );
};
