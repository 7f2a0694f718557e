import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Icon, IconButton, Sheet, Strip, Touch } from '@components';

import { Photo } from '../Photo/Photo';
import { Thumbnail } from '../Thumbnail/Thumbnail';
import { styles } from './styles';

type AlbumProps = {
  paths: readonly string[];
  /** What the photos are of. */
  name: string;
  onRemove?: (path: string) => void;
};

/** A record's photos side by side. A tap shows one at full width. */
export const Album = ({ paths, name, onRemove }: AlbumProps): ReactNode => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<string | null>(null);

  return (
    paths.length > 0 && (
      <>
        <Strip>
          {paths.map((path, index) => {
            const label = t('photos.numbered', { number: index + 1 });
            return (
              <View key={path}>
                <Touch
                  aria-label={label}
                  onPress={() => setOpened(path)}
                  style={styles.tile}>
                  <Icon name="image-outline" size={28} tone="muted" />
                  <Thumbnail path={path} />
                </Touch>
                {onRemove && (
                  <View style={styles.remove}>
                    <IconButton
                      icon="close"
                      fill="surface"
                      label={t('common.removeNamed', { name: label })}
                      onPress={() => onRemove(path)}
                    />
                  </View>
                )}
              </View>
            );
          })}
        </Strip>
        {opened && (
          <Sheet visible title={name} onClose={() => setOpened(null)}>
            <Photo isLarge path={opened} name={name} />
          </Sheet>
        )}
      </>
    )
  );
};
