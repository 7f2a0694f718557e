import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, Row, Sheet, Stack } from '@components';
import { usePhotos } from '@hooks/usePhotos';
import { imagePicker } from '@libs/imagePicker';
import type { PhotoSource, PickProblem } from '@libs/imagePicker/types';

import { Photo } from './Photo/Photo';

const ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;

type PhotoFieldProps = {
  /** The value of the record's `photoField`. */
  path: string | null;
  onChange: (path: string | null) => void;
  /** The button's text. */
  label: string;
  /** What the photo is called. */
  name: string;
  busy?: boolean;
  /** Asked at each press, before the picker opens. */
  canPick?: () => boolean;
  /** Shown between the button and the photo. */
  notice?: ReactNode;
  /** A paperclip beside the button, for a photo that is only kept. It skips `canPick`. */
  attach?: { label: string; onChange: (path: string) => void };
};

/** Any record's photo in its form. One that leaves the field unsaved is removed for good. */
export const PhotoField = ({
  path,
  onChange,
  label,
  name,
  busy,
  canPick = () => true,
  notice,
  attach,
}: PhotoFieldProps): ReactNode => {
  const { t } = useTranslation();
  const photos = usePhotos();
  const [isChoosing, setIsChoosing] = useState(false);
  const [problem, setProblem] = useState<PickProblem | 'notStored'>();
  /** Null once the form has closed. */
  const latest = useRef<((kept: string) => void) | null>(null);
  const isAttaching = useRef(false);

  useEffect(() => {
    latest.current = kept =>
      (isAttaching.current && attach ? attach.onChange : onChange)(kept);
    return () => {
      latest.current = null;
    };
  });
  useEffect(
    () => () => {
      if (path) {
        photos.discard(path);
      }
    },
    [photos, path],
  );

  const handleSource = async (source: PhotoSource): Promise<void> => {
    // The sheet closes after the picker: iOS presents nothing over one that is closing.
    const picked = await imagePicker.pick(source);
    setIsChoosing(false);
    if (picked && 'problem' in picked) {
      setProblem(picked.problem);
    } else if (picked) {
      const kept = await photos.keep(picked.photo);
      setProblem(kept ? undefined : 'notStored');
      if (kept) {
        (latest.current ?? photos.discard)(kept);
      }
    }
  };

  const pick = (attaches: boolean): void => {
    isAttaching.current = attaches;
    if (imagePicker.sources.length > 1) {
      setIsChoosing(true);
    } else {
      handleSource(imagePicker.sources[0]);
    }
  };

  const handleRemove = (): void => {
    setProblem(undefined);
    onChange(null);
  };

  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <Stack>
      <Stack row gap={4}>
        <Stack grow>
          <Button
            icon="camera-outline"
            label={label}
            busy={busy}
            onPress={() => canPick() && pick(false)}
          />
        </Stack>
        {attach && !path && (
          <IconButton
            icon="attach-outline"
            label={attach.label}
            onPress={() => pick(true)}
          />
        )}
        {!!path && (
          <IconButton
            icon="close-circle-outline"
            label={t('photos.remove')}
            onPress={handleRemove}
          />
        )}
      </Stack>
      {problem ? (
        <Banner
          isError
          text={t(`photos.${problem}`)}
          action={problem === 'cameraDenied' ? openSettings : undefined}
        />
      ) : (
        notice
      )}
      {!!path && <Photo path={path} name={name} />}
      <Sheet
        title={label}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        {imagePicker.sources.map(source => (
          <Row
            flat
            key={source}
            icon={ICONS[source]}
            title={t(`photos.sources.${source}`)}
            onPress={() => handleSource(source)}
          />
        ))}
      </Sheet>
    </Stack>
  );
};
