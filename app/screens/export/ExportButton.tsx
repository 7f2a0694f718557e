import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@components';
import { useForm } from '@hooks/useForm';
import { useSyncSummary } from '@hooks/useSyncState';
import { logError } from '@libs/log';
import { shareFile } from '@libs/shareFile';
import type { TextFile } from '@libs/shareFile/types';

type ExportButtonProps = {
  label: string;
  disabled?: boolean;
  fileOf: () => TextFile;
};

/** Hands over a file. It waits for a first download, and says so if that cannot go on. */
export const ExportButton = ({
  label,
  disabled = false,
  fileOf,
}: ExportButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { status, isDownloaded } = useSyncSummary();
  const { attempt, isBusy, error } = useForm({});
  const isFetching = status === 'downloading';

  const handleExport = (): Promise<void> =>
    attempt(async () => {
      try {
        await shareFile(fileOf());
      } catch (failure) {
        logError('The export failed', failure);
        return { root: t('dataExport.failed') };
      }
    });

  return (
    <>
      {!isDownloaded && (
        <Banner
          isError={!isFetching}
          text={t(`dataExport.${isFetching ? 'fetching' : 'incomplete'}`)}
        />
      )}
      {!!error && <Banner isError text={error} />}
      <Button
        kind="main"
        label={label}
        busy={isBusy}
        disabled={disabled || isFetching}
        onPress={handleExport}
      />
    </>
  );
};
