import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Card, Figure, Screen, Stack, Text } from '@components';
import { format } from '@config/format';
import { ENTITY_PATHS } from '@domain/entities';
import {
  everythingFile,
  everythingFileName,
  everythingOf,
} from '@domain/export/everything';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { ExportButton } from './ExportButton';

export const ExportEverythingScreen = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { userId, today } = useViewer();
  const { partnerId } = useAccount();
  const count = useMemo(
    () =>
      ENTITY_PATHS.filter(entity => entity !== 'preferences').reduce(
        (sum, entity) => sum + everythingOf(ledger, entity).length,
        0,
      ),
    [ledger],
  );

  return (
    <Screen
      title={t('dataExport.everything.title')}
      footer={
        <ExportButton
          label={t('dataExport.export')}
          fileOf={() => everythingFile(ledger, userId, today)}
        />
      }>
      <Card tone="feature">
        <Stack gap={4} role="status">
          <Figure>
            {t('dataExport.everything.records', {
              count,
              number: format.number(count),
            })}
          </Figure>
          <Text>{everythingFileName(today)}</Text>
        </Stack>
      </Card>
      <Card>
        <Text>{t('dataExport.everything.what')}</Text>
        {!!partnerId && <Text>{t('dataExport.everything.shared')}</Text>}
      </Card>
      <Banner icon="image-outline" text={t('dataExport.everything.photos')} />
    </Screen>
  );
};
