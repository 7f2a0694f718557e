import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '@components';

import { styles } from './styles';

type ProgressProps = {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel: () => void;
};

export const Progress = ({
  label,
  share,
  onCancel,
}: ProgressProps): ReactNode => {
  const { t } = useTranslation();
  const percent = Math.round(share * 100);
  return (
    <Stack gap={10}>
      <Stack row justify="space-between">
        <Text variant="strong">{label}</Text>
        <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
      </Stack>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
};
