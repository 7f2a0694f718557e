import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint, Stack } from '@components';
import { ratingColor } from '@components/charts';
import type { ReviewPicture } from '@domain/review/picture';

import { dotRadius } from './shapes';
import { styles } from './styles';

type SunKeyProps = { picture: ReviewPicture };

const DOT = 6;

/** Names what the sun holds, and nothing that it does not. */
export const SunKey = ({ picture }: SunKeyProps): ReactNode => {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const { eventDays, trips, streaks, stretches } = picture;
  const ink = theme.colors.accentText;
  const swatches = (...all: [number, number, string][]): ReactNode =>
    all.map((swatch, index) => (
      <View key={index} style={styles.swatch(...swatch)} />
    ));
  const dot = (rating: number): [number, number, string] => {
    const size = 2 * dotRadius(DOT, rating);
    return [size, size, ratingColor(theme, rating)];
  };
  const [outer, middle, inner] = theme.sun.band;
  const entries = {
    rated:
      eventDays.some(({ rating }) => rating !== null) &&
      swatches(...[2, 3, 4, 5].map(dot)),
    unrated: eventDays.some(({ rating }) => rating === null) && (
      <View style={styles.unrated} />
    ),
    trips: trips.length > 0 && <View style={styles.ribbon} />,
    spending:
      stretches.some(({ spent }) => spent.amount > 0) &&
      swatches([4, 7, inner], [4, 11, middle], [4, 15, outer]),
    streaks: streaks.length > 0 && swatches([16, 4, theme.colors.goodFill]),
    noRate:
      stretches.some(({ spent }) => spent.leftOut.length > 0) &&
      swatches([2, 2, ink], [2, 2, ink], [2, 2, ink]),
    refunded:
      stretches.some(({ spent }) => spent.amount < 0) && swatches([8, 2, ink]),
  };

  return (
    <View style={styles.key}>
      {(Object.keys(entries) as (keyof typeof entries)[])
        .filter(name => entries[name])
        .map(name => (
          <Stack key={name} row gap={5}>
            <Stack row gap={2}>
              {entries[name]}
            </Stack>
            <Hint>{t(`review.picture.key.${name}`)}</Hint>
          </Stack>
        ))}
    </View>
  );
};
