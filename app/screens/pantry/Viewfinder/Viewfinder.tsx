import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Hint, Banner, Button, Card, Stack, Text } from '@components';
import type { Scan } from '@domain/pantry/scan';
import { CameraView, openCameraSettings } from '@libs/scanner';
import type { CameraFailure } from '@libs/scanner/types';

import { styles } from './styles';

type ViewfinderProps = { onScan: (scan: Scan) => void };

/** The camera while its screen is in front, or why there is none. */
export const Viewfinder = ({ onScan }: ViewfinderProps): ReactNode => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [needsDirections, setNeedsDirections] = useState(false);

  const handleSettings = async (): Promise<void> =>
    setNeedsDirections(!(await openCameraSettings()));

  if (failure) {
    return (
      <Card>
        <Text variant="heading" role="alert">
          {t(`pantry.scan.${failure}`)}
        </Text>
        <Text tone="muted">{t(`pantry.scan.${failure}Hint`)}</Text>
        <Stack row wrap>
          {failure === 'denied' && (
            <Button
              icon="settings-outline"
              label={t('common.openSettings')}
              onPress={handleSettings}
            />
          )}
          <Button
            kind="plain"
            label={t('common.tryAgain')}
            onPress={() => setFailure(null)}
          />
        </Stack>
        {needsDirections && <Banner text={t('pantry.scan.siteSettings')} />}
      </Card>
    );
  }

  return (
    <Stack>
      <View aria-hidden style={styles.window}>
        {isFocused && <CameraView onScan={onScan} onFailure={setFailure} />}
        <View style={styles.aim} />
      </View>
      <Hint align="center">{t('pantry.scan.aim')}</Hint>
    </Stack>
  );
};
