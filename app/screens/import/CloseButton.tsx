import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { IconButton } from '@components';

import type { ImportFlow } from './useImportFlow';

/** Leaves a preview and drops its files. It is away while an import is under way. */
export const CloseButton = ({ flow }: { flow: ImportFlow }): ReactNode => {
  const { t } = useTranslation();
  return (
    !flow.busy && (
      <IconButton
        icon="close-outline"
        label={t('dataImport.close')}
        onPress={flow.close}
      />
    )
  );
};
