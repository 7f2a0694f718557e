import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint, Text } from '@components';
import { AxisLabel, type Drawing, Surface } from '@components/charts';
import { format } from '@config/format';
import { monthRange, monthsOf } from '@domain/dates/days';
import { rangeOf } from '@domain/reports/period';
import type { ReviewPicture } from '@domain/review/picture';
import type { Review } from '@domain/review/review';

import { type Dial, dialOf } from './dial';
import { shapesOf } from './shapes';
import { styles } from './styles';

type SunProps = {
  review: Review;
  picture: ReviewPicture;
  /** Targets that lie over the drawing. */
  overlay?: (dial: Dial) => ReactNode;
};

const USUAL_SIZE = 350;

/** `J`, or `1` in a language that numbers its months. */
const initialOf = (month: string): string => {
  const name = format.monthShort(month);
  return name.match(/\d+/)?.[0] ?? name[0];
};

const labelsOf = (
  { period }: Review,
  { slots }: ReviewPicture,
  dial: Dial,
): ReactNode =>
  (dial.isYear ? monthsOf(rangeOf(period)).map(monthRange) : slots).map(
    days => {
      const [from, to] = dial.turnsOf(days);
      const { x, y } = dial.at(dial.labels, (from + to) / 2);
      return (
        <AxisLabel
          key={days.from}
          isBold={dial.isYear}
          text={
            dial.isYear
              ? initialOf(days.from)
              : String(Number(days.from.slice(8)))
          }
          box={{ left: x - 12, top: y - 7, width: 24 }}
        />
      );
    },
  );

/** A month or year as a sun: its days on the disc, streaks at the heart, spending and trips around the rim. */
export const Sun = ({ review, picture, overlay }: SunProps): ReactNode => {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const { unit, anchor } = review.period;
  const year = anchor.slice(0, 4);
  const note = review.isUnfinished
    ? t('review.picture.soFar')
    : unit === 'month' && year;

  // Picking a mark draws nothing anew.
  const drawingAt = useMemo(() => {
    let last: (Drawing & { dial: Dial }) | undefined;
    return (size: number) => {
      if (last?.height !== size) {
        const dial = dialOf(picture, size);
        last = {
          dial,
          height: size,
          shapes: shapesOf(picture, dial, theme),
          overlay: labelsOf(review, picture, dial),
        };
      }
      return last;
    };
  }, [review, picture, theme]);

  const drawAt = (size: number): Drawing => {
    const drawing = drawingAt(size);
    return {
      ...drawing,
      overlay: (
        <>
          {drawing.overlay}
          <View style={styles.heart}>
            <Text
              allowFontScaling={false}
              style={styles.name(size * (unit === 'year' ? 0.072 : 0.056))}>
              {unit === 'year' ? year : format.monthName(anchor)}
            </Text>
            <Hint allowFontScaling={false}>{note}</Hint>
          </View>
          {overlay?.(drawing.dial)}
        </>
      ),
    };
  };

  return (
    <View testID="sun" style={styles.frame}>
      <Surface height={USUAL_SIZE} drawAt={drawAt} />
    </View>
  );
};
