import { type ReactNode, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { usePhotos } from '@hooks/usePhotos';
import { logUnlessOffline } from '@services/api/errors';

import { styles } from './styles';

type ThumbnailProps = { path: string };

/** Fills its parent once the photo is there, so that whatever lies beneath shows until then. */
export const Thumbnail = ({ path }: ThumbnailProps): ReactNode => {
  const photos = usePhotos();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    photos.load(path).then(setUri, logUnlessOffline);
  }, [photos, path]);

  return (
    !!uri && (
      <Image
        aria-hidden
        testID="thumbnail"
        source={{ uri }}
        resizeMethod="resize"
        style={styles.image}
      />
    )
  );
};
