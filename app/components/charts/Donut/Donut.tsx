import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { format } from '@config/format';

import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { labelOf, type Mark, type Picking, usePicked } from '../mark';
import { NearestTarget } from '../MarkTarget/NearestTarget';
import { type Point, slicePath } from '../paths';
import { Readout } from '../Readout/Readout';
import { type Drawing, Surface } from '../Surface/Surface';
import { styles } from './styles';

/** `share` is from 0 to 1, as the report states it. Null where it states none. */
export type Slice = Mark & {
  value: number;
  share: number | null;
  color: string;
};

type DonutProps = Picking<Slice> & { slices: readonly Slice[] };

const SIZE = 176;
const OUTER = 82;
const INNER = 54;
const LIFT = 6;
const GAP = 0.003;

const shareText = ({ share }: Slice): string =>
  share === null ? '' : format.percent(share);

/** Shares of a whole. Each slice is also a labelled key under the ring. */
export const Donut = ({
  slices,
  initialKey = slices[0]?.key,
  open,
}: DonutProps): ReactNode => {
  const [picked, pick] = usePicked(slices, initialKey);
  const total = slices.reduce((sum, { value }) => sum + value, 0);
  let reached = 0;
  const ends = slices.map(({ value }) => (reached += value) / total);

  const drawAt = (width: number): Drawing => {
    const centre = { x: width / 2, y: SIZE / 2 };
    const pickAt = ({ x, y }: Point): void => {
      const turn =
        (Math.atan2(x - centre.x, centre.y - y) / (2 * Math.PI) + 1) % 1;
      pick(slices[ends.findIndex(end => turn <= end)]);
    };
    return {
      height: SIZE,
      shapes: slices.map((slice, index) => {
        const from = ends[index - 1] ?? 0;
        const gap =
          slices.length > 1 ? Math.min(GAP, (ends[index] - from) / 4) : 0;
        const outer = slice === picked ? OUTER + LIFT : OUTER;
        return {
          path: slicePath(centre, INNER, outer, from + gap, ends[index] - gap),
          color: slice.color,
        };
      }),
      overlay: picked && (
        <>
          <View aria-hidden style={styles.centre}>
            <Text variant="heading" allowFontScaling={false}>
              {shareText(picked)}
            </Text>
            <Hint
              align="center"
              numberOfLines={2}
              allowFontScaling={false}
              style={styles.name}>
              {picked.title}
            </Hint>
          </View>
          <NearestTarget onPress={pickAt} />
        </>
      ),
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={SIZE} drawAt={drawAt} />
      <View style={styles.keys}>
        {slices.map(slice => (
          <Touch
            key={slice.key}
            aria-label={labelOf(slice)}
            onPress={() => pick(slice)}
            style={styles.key}>
            <View style={styles.swatch(slice.color)} />
            <Text
              variant={slice === picked ? 'label' : 'caption'}
              numberOfLines={2}
              style={styles.keyName}>
              {slice.title}
            </Text>
            <Hint style={styles.share}>{shareText(slice)}</Hint>
          </Touch>
        ))}
      </View>
      <Readout mark={picked} open={open} />
    </Stack>
  );
};
