import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@components';
import { findRecord } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { InsightCard } from './InsightCard';

export const InsightScreen = ({
  route,
  navigation,
}: ScreenProps<'Insight'>): ReactNode => {
  const { t } = useTranslation();
  const insight = findRecord(useLedger().insights, route.params.id);
  return (
    <Screen title={t('review.analyse.savedTitle')}>
      {insight ? (
        <InsightCard insight={insight} onDeleted={navigation.goBack} />
      ) : (
        <EmptyState icon="sparkles-outline" title={t('common.gone')} />
      )}
    </Screen>
  );
};
