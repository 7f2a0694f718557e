import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Banner, Sheet, Touch } from '@components';
import { usePhotos } from '@hooks/usePhotos';
import { needsConnection } from '@services/api/errors';

import { styles } from './styles';

type PhotoProps = {
  path: string;
  name: string;
  /** At full width at once. */
  isLarge?: boolean;
};

type Loaded =
  { uri: string; shape: number } | { problem: 'offline' | 'missing' };

/** A record's photo, from the device or the server. A tap shows it at full width. */
export const Photo = ({ path, name, isLarge }: PhotoProps): ReactNode => {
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
    photos.load(path).then(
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
  }, [photos, path, attempt]);

  if (!loaded) {
    return (
      <View style={styles.frame}>
        <ActivityIndicator
          aria-label={t('photos.loading')}
          color={theme.colors.accentText}
        />
      </View>
    );
  }
  if ('problem' in loaded) {
    return (
      <Banner
        icon="image-outline"
        text={t(`photos.${loaded.problem}`)}
        action={{
          label: t('common.tryAgain'),
          onPress: () => setAttempt(attempt + 1),
        }}
      />
    );
  }
  const image = {
    source: { uri: loaded.uri },
    resizeMode: 'contain',
    accessibilityLabel: name,
  } as const;
  const large = (
    <View style={styles.large(loaded.shape)}>
      <Image {...image} style={styles.image} />
    </View>
  );
  return isLarge ? (
    large
  ) : (
    <>
      <Touch
        aria-label={t('photos.open')}
        onPress={() => setIsOpen(true)}
        style={styles.frame}>
        <Image {...image} style={styles.image} />
      </Touch>
      <Sheet title={name} visible={isOpen} onClose={() => setIsOpen(false)}>
        {large}
      </Sheet>
    </>
  );
};
