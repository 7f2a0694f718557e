import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState/EmptyState';
import { Screen } from './Screen/Screen';

/** The screen of a record that was deleted or unshared. */
export const Gone = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound')}>
      <EmptyState
        icon="help-outline"
        title={t('common.gone')}
        hint={t('common.goneHint')}
      />
    </Screen>
  );
};
