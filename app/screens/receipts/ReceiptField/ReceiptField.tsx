import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, Row, Sheet, Stack } from '@components';
import { useBilling } from '@hooks/useBilling';
import { imagePicker } from '@libs/imagePicker';
import type { PhotoSource } from '@libs/imagePicker/types';

import { ReceiptPhoto } from '../ReceiptPhoto/ReceiptPhoto';
import { type OnRead, type Status, useReceipt } from './useReceipt';

const ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;
const READINGS: Status[] = ['read', 'noAmount', 'noDate', 'nothing'];
const WORTH_RETRYING: Status[] = ['offline', 'timeout', 'failed'];

type ReceiptFieldProps = {
  imagePath: string | null;
  currency: string;
  onRead: OnRead;
};

export const ReceiptField = ({
  imagePath,
  currency,
  onRead,
}: ReceiptFieldProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBilling();
  const { status, attach, read, remove } = useReceipt(currency, onRead);
  const [isChoosing, setIsChoosing] = useState(false);
  const isReading = status === 'reading';

  const handleSource = async (source: PhotoSource): Promise<void> => {
    // The sheet closes after the picker: iOS presents nothing over one that is closing.
    const picked = await imagePicker.pick(source);
    setIsChoosing(false);
    if (picked) {
      await attach(picked);
    }
  };

  const handlePress = (): void => {
    if (!billing.isActive()) {
      navigation.navigate('Paywall');
    } else if (imagePicker.sources.length > 1) {
      setIsChoosing(true);
    } else {
      handleSource(imagePicker.sources[0]);
    }
  };

  const actionFor = (
    shown: Status,
  ): { label: string; onPress: () => void } | undefined => {
    if (shown === 'cameraDenied') {
      return {
        label: t('receipts.openSettings'),
        onPress: () => Linking.openSettings(),
      };
    }
    return imagePath && WORTH_RETRYING.includes(shown)
      ? { label: t('receipts.tryAgain'), onPress: () => read(imagePath) }
      : undefined;
  };

  return (
    <Stack>
      <Stack row gap={4}>
        <Stack grow>
          <Button
            icon="camera-outline"
            label={t(isReading ? 'receipts.reading' : 'receipts.fromPhoto')}
            busy={isReading}
            onPress={handlePress}
          />
        </Stack>
        {!!imagePath && (
          <IconButton
            icon="close-circle-outline"
            label={t('receipts.photo.remove')}
            onPress={remove}
          />
        )}
      </Stack>
      {status && !isReading && (
        <Banner
          isError={!READINGS.includes(status)}
          text={t(`receipts.status.${status}`)}
          action={actionFor(status)}
        />
      )}
      {!!imagePath && <ReceiptPhoto imagePath={imagePath} />}
      <Sheet
        title={t('receipts.fromPhoto')}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        {imagePicker.sources.map(source => (
          <Row
            flat
            key={source}
            icon={ICONS[source]}
            title={t(`receipts.sources.${source}`)}
            onPress={() => handleSource(source)}
          />
        ))}
      </Sheet>
    </Stack>
  );
};
