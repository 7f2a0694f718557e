import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Screen, Stack, Text } from '@components';
import { useImports } from '@hooks/useImports';

import { RangeRateOffer } from '../rates/RateOffer';
import { CostsPreview } from './CostsPreview';
import { FlowFooter } from './FlowFooter';
import { addedText, History } from './History';
import { useImportFlow } from './useImportFlow';

export const ImportScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flow = useImportFlow();
  const { history } = useImports();
  const stored = history.find(({ id }) => id === flow.stored?.id);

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
              <Text variant="figure">{addedText(stored)}</Text>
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
