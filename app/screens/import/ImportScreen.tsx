import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipsField,
  EmptyState,
  Figure,
  Screen,
  Stack,
  Text,
} from '@components';
import { isOwnExport } from '@domain/restore/read';
import { useImports } from '@hooks/useImports';
import { useIsDownloaded } from '@hooks/useSyncState';
import type { ScreenProps } from '@routes/types';

import { RangeRateOffer } from '../rates/RateOffer';
import { CostsPreview } from './CostsPreview';
import { FlowFooter } from './FlowFooter';
import { addedText, History } from './History/History';
import { RestorePreview } from './RestorePreview';
import { useImportFlow } from './useImportFlow';

export const ImportScreen = ({ route }: ScreenProps<'Import'>): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flow = useImportFlow(Boolean(route.params?.earlierCopy));
  const isDownloaded = useIsDownloaded();
  const { history } = useImports();
  const stored = history.find(({ id }) => id === flow.stored?.id);

  // Until all of the account is here, there is no telling what it already has.
  if (!isDownloaded) {
    return (
      <Screen title={t('dataImport.title')}>
        <EmptyState
          icon="cloud-download-outline"
          title={t('log.coming')}
          hint={t('dataExport.restore.waits')}
        />
      </Screen>
    );
  }
  const unsure = flow.files.find(file => file.spellings);
  if (unsure?.spellings) {
    const { name, spellings } = unsure;
    return (
      <Screen title={t('dataImport.title')}>
        <ChipsField<number | undefined>
          label={t('dataImport.questions.spelling', { name })}
          options={spellings.map(({ example }, value) => ({
            value,
            label: example,
          }))}
          value={undefined}
          onChange={(chosen = 0) => flow.spell(unsure, spellings[chosen])}
        />
        <Text tone="muted">{t('dataImport.questions.neither')}</Text>
      </Screen>
    );
  }
  if (flow.files.some(({ text }) => isOwnExport(text))) {
    return <RestorePreview key={flow.round} flow={flow} />;
  }
  if (flow.files.length > 0) {
    return <CostsPreview key={flow.round} flow={flow} />;
  }

  return (
    <Screen
      title={t('dataImport.title')}
      footer={
        <FlowFooter flow={flow}>
          <Button
            kind="main"
            label={t('dataImport.choose')}
            onPress={flow.choose}
          />
        </FlowFooter>
      }>
      {stored ? (
        <>
          <Card tone="feature">
            <Stack gap={4} role="status">
              <Figure>{addedText(stored)}</Figure>
              <Text>{t('dataImport.stored')}</Text>
            </Stack>
            <Stack row>
              <Button
                label={t('dataImport.seeInsights')}
                onPress={() =>
                  navigation.navigate(
                    'Home',
                    { screen: 'Insights' },
                    { pop: true },
                  )
                }
              />
            </Stack>
          </Card>
          <RangeRateOffer />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={t('dataImport.intro')}
          hint={t('dataImport.introHint')}
        />
      )}
      <History />
    </Screen>
  );
};
