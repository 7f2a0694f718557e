import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Banner, Sheet, Touch } from '@components';
import { usePhotos } from '@hooks/usePhotos';
import { needsConnection } from '@services/api/errors';

import { styles } from './styles';

type ReceiptPhotoProps = { imagePath: string };

type Loaded =
  { uri: string; shape: number } | { problem: 'offline' | 'missing' };

/** A cost's photo, from the device or the server. A tap shows it at full width. */
export const ReceiptPhoto = ({ imagePath }: ReceiptPhotoProps): ReactNode => {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const photos = usePhotos();
  const [loaded, setLoaded] = useState<Loaded | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    const show = (result: Loaded): unknown => isCurrent && setLoaded(result);
    setLoaded(null);
    photos.load(imagePath).then(
      uri =>
        Image.getSize(
          uri,
          (width, height) => show({ uri, shape: width / height }),
          () => show({ problem: 'missing' }),
        ),
      error =>
        show({ problem: needsConnection(error) ? 'offline' : 'missing' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [photos, imagePath, attempt]);

  if (!loaded) {
    return (
      <View style={styles.frame}>
        <ActivityIndicator
          aria-label={t('receipts.photo.loading')}
          color={theme.colors.accentText}
        />
      </View>
    );
  }
  if ('problem' in loaded) {
    return (
      <Banner
        icon="image-outline"
        text={t(`receipts.photo.${loaded.problem}`)}
        action={{
          label: t('receipts.tryAgain'),
          onPress: () => setAttempt(attempt + 1),
        }}
      />
    );
  }
  const image = {
    source: { uri: loaded.uri },
    resizeMode: 'contain',
    accessibilityLabel: t('receipts.photo.name'),
  } as const;
  return (
    <>
      <Touch
        aria-label={t('receipts.photo.open')}
        onPress={() => setIsOpen(true)}
        style={styles.frame}>
        <Image {...image} style={styles.image} />
      </Touch>
      <Sheet
        title={t('receipts.photo.name')}
        visible={isOpen}
        onClose={() => setIsOpen(false)}>
        <View style={styles.large(loaded.shape)}>
          <Image {...image} style={styles.image} />
        </View>
      </Sheet>
    </>
  );
};
