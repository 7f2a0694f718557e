import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState, ListScreen, Row } from '@components';
import { measureText } from '@components/reportWords';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import { measureSums, sumWithin } from '@domain/reports/dimensions';
import { ALL_TIME } from '@domain/reports/period';
import { recordsOf } from '@domain/reports/records';
import { spendingOf } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { CostRow } from '../../costs/CostRow';
import { EventRow } from '../../events/EventRow';
import { CheckInRow } from '../../goals/CheckInRow';
import { RateOffer } from '../../rates/RateOffer';
import { TaskRow } from '../../tasks/TaskRow/TaskRow';
import { RecordsHeadline, summedKey } from './RecordsHeadline';

const idOf = ({ id }: { id: string }): string => id;

/** The records behind any mark, under their total. */
export const RecordsScreen = ({
  route,
  navigation,
}: ScreenProps<'Records'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const { title, query } = route.params;
  const found = useMemo(
    () => recordsOf(ledger, viewer, query),
    [ledger, viewer, query],
  );

  const leftOut =
    query.of === 'costs' ? spendingOf(ledger, viewer, query).leftOut : [];
  const page = {
    title,
    header: (
      <>
        <RecordsHeadline title={title} query={query} found={found} />
        <RateOffer
          total={{ currency: query.currency ?? viewer.currency, leftOut }}
        />
        {leftOut.map(({ amount, currency }) => (
          <Row
            key={currency}
            chevron
            icon="swap-horizontal-outline"
            title={t('insights.records.inCurrency', { currency })}
            subtitle={t('insights.records.leftOut', {
              amount: format.money(amount, currency),
            })}
            onPress={() =>
              navigation.setParams({ query: { ...query, currency } })
            }
          />
        ))}
      </>
    ),
    empty: leftOut.length === 0 && (
      <EmptyState
        icon="file-tray-outline"
        title={t('insights.records.empty')}
        hint={t('insights.records.emptyHint')}
      />
    ),
  };
  const eventRow = (event: LifeEvent): ReactElement => {
    const [sum] = measureSums([event], summedKey(query) ?? '');
    return (
      <EventRow
        event={event}
        value={sum && measureText(sumWithin(sum, ALL_TIME))}
      />
    );
  };

  switch (found.of) {
    case 'costs':
      return (
        <ListScreen
          {...page}
          items={found.records}
          keyOf={part => part.cost.id}
          renderItem={part => <CostRow cost={part.cost} part={part} showDate />}
        />
      );
    case 'events':
      return (
        <ListScreen
          {...page}
          items={found.records}
          keyOf={idOf}
          renderItem={eventRow}
        />
      );
    case 'tasks':
      return (
        <ListScreen
          {...page}
          items={found.records}
          keyOf={idOf}
          renderItem={task => <TaskRow task={task} />}
        />
      );
    case 'goal-entries':
      return (
        <ListScreen
          {...page}
          items={found.records}
          keyOf={idOf}
          renderItem={entry => <CheckInRow entry={entry} showDate />}
        />
      );
  }
};
