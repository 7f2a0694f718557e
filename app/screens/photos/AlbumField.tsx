import { type ReactNode, useEffect, useRef } from 'react';

import { useTranslation } from 'react-i18next';

import { type ControlProps, Field } from '@components';
import { LIMITS } from '@domain/limits';
import { usePhotos } from '@hooks/usePhotos';

import { Album } from './Album/Album';
import { PhotoField } from './PhotoField';

/** A record's several photos in its form. Those that were never saved are removed when it closes. */
export const AlbumField = ({
  label,
  error,
  value: paths,
  onChange,
}: ControlProps<string[]>): ReactNode => {
  const { t } = useTranslation();
  const photos = usePhotos();
  const seen = useRef(new Set<string>());
  const isFull = paths.length >= LIMITS.photos;

  useEffect(() => paths.forEach(path => seen.current.add(path)), [paths]);
  useEffect(() => {
    const all = seen.current;
    return () => all.forEach(path => photos.discard(path));
  }, [photos]);

  return (
    <Field
      label={label}
      error={error}
      hint={isFull ? t('photos.most', { limit: LIMITS.photos }) : undefined}>
      <Album
        paths={paths}
        name={label}
        onRemove={path => onChange(paths.filter(other => other !== path))}
      />
      {!isFull && (
        <PhotoField
          path={null}
          label={t('photos.add')}
          name={label}
          onChange={path => path && onChange([...paths, path])}
        />
      )}
    </Field>
  );
};
