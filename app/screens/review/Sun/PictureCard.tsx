import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Hint, Button, Stack } from '@components';
import {
  markTargets,
  NearestTarget,
  Readout,
  usePicked,
} from '@components/charts';
import type { ReviewPicture } from '@domain/review/picture';
import type { Review } from '@domain/review/review';

import { usePicture } from '../useReview';
import type { Dial } from './dial';
import { marksOf, nearestTo, type SunMark } from './marks';
import { styles } from './styles';
import { Sun } from './Sun';
import { SunKey } from './SunKey';

type PictureCardProps = { review: Review };

const boxOf = (mark: SunMark, dial: Dial, reach: number) => {
  const [{ x, y }] = mark.points(dial);
  return {
    left: x - reach,
    top: y - reach,
    width: 2 * reach,
    height: 2 * reach,
  };
};

/** Heads a review: the sun, whose every mark can be picked, and the way to share it. */
export const PictureCard = ({ review }: PictureCardProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picture = usePicture(review);
  // Hundreds of labelled targets follow the drawing.
  const drawn = useDeferredValue<ReviewPicture | null>(picture, null);
  const marks = useMemo(() => (drawn ? marksOf(drawn) : []), [drawn]);
  const [picked, pick] = usePicked(marks, undefined);

  const overlay = (dial: Dial): ReactNode =>
    marks.length > 0 && (
      <>
        {picked && (
          <View style={[styles.picked, boxOf(picked, dial, dial.dot + 4)]} />
        )}
        <NearestTarget onPress={point => pick(nearestTo(point, marks, dial))} />
        {markTargets(
          marks.map(mark => ({ mark, box: boxOf(mark, dial, dial.dot) })),
          picked,
          pick,
        )}
      </>
    );

  return (
    <Stack gap={12}>
      <Sun review={review} picture={picture} overlay={overlay} />
      <SunKey picture={picture} />
      {picked ? (
        <View style={styles.readout}>
          <Readout mark={picked} steps={{ marks, pick }} />
        </View>
      ) : (
        (!drawn || marks.length > 0) && (
          <Hint align="center">{t('review.picture.hint')}</Hint>
        )
      )}
      <Button
        kind="accent"
        icon="share-outline"
        label={t('review.share.open')}
        onPress={() =>
          navigation.navigate('ShareReview', { period: review.period })
        }
      />
    </Stack>
  );
};
