import type { ComponentProps, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components';
import { useIsDownloaded } from '@hooks/useSyncState';

/** Says that the user has logged nothing here, but only once this device has all their records. */
export const NothingYet = (
  props: ComponentProps<typeof EmptyState>,
): ReactNode => {
  const { t } = useTranslation();
  return useIsDownloaded() ? (
    <EmptyState {...props} />
  ) : (
    <EmptyState
      {...props}
      icon="cloud-download-outline"
      title={t('log.coming')}
      hint={t('log.comingHint')}
    />
  );
};
