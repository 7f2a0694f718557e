import { Hint } from '../../Text/Hint';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { widthOfLabels } from '../AxisLabel/AxisLabel';
import { labelOf, type Mark } from '../mark';
import { Readout } from '../Readout/Readout';
import { styles } from './styles';

/** `value` is the difference between its two `sides`, which carry the queries. */
export type DivergingBar = Omit<Mark, 'query'> & {
  value: number;
  sides: readonly Mark[];
};

type DivergingBarsProps = {
  bars: readonly DivergingBar[];
  /** What the two directions mean. */
  ends: { below: string; above: string };
};

/** The part of the width that is left for names where every bar goes the same way. */
const NAMES_ONLY = 0.38;

/** Bars to either side of zero, each named across the line. A tap opens the two figures behind one. */
export const DivergingBars = ({
  bars,
  ends,
}: DivergingBarsProps): ReactNode => {
  const [openKey, setOpenKey] = useState<string>();
  const most = Math.max(1, ...bars.map(bar => Math.abs(bar.value)));
  const [hasBelow, hasAbove] = [-1, 1].map(sign =>
    bars.some(({ value }) => value * sign > 0),
  );
  const oneWay = hasBelow ? 1 - NAMES_ONLY : NAMES_ONLY;
  const below = hasBelow === hasAbove ? 0.5 : oneWay;
  const room = widthOfLabels(bars.map(bar => bar.text)) + 8;

  return (
    <Stack gap={0}>
      <View aria-hidden style={styles.ends}>
        <Hint align="right" style={styles.end(below)}>
          ← {ends.below}
        </Hint>
        <Hint style={styles.end(1 - below)}>{ends.above} →</Hint>
      </View>
      {bars.map(bar => {
        const { key, title, text, value, sides } = bar;
        const isBelow = value < 0;
        const side = isBelow ? below : 1 - below;
        const isOpen = key === openKey;
        return (
          <Fragment key={key}>
            <Touch
              aria-label={labelOf(bar)}
              aria-expanded={isOpen}
              onPress={() => setOpenKey(isOpen ? undefined : key)}
              style={styles.row(isBelow)}>
              <View style={styles.side(1 - side)}>
                <Text
                  variant={isOpen ? 'strong' : 'body'}
                  numberOfLines={2}
                  align={isBelow ? 'left' : 'right'}
                  style={styles.name}>
                  {title}
                </Text>
              </View>
              <View style={styles.zero} />
              <View style={styles.side(side)}>
                <View style={styles.reach(isBelow, room)}>
                  {value !== 0 && (
                    <View style={styles.bar(Math.abs(value) / most, isBelow)} />
                  )}
                  <Text
                    variant="label"
                    allowFontScaling={false}
                    align={isBelow ? 'right' : 'left'}
                    style={styles.figure(room)}>
                    {text}
                  </Text>
                </View>
              </View>
            </Touch>
            {isOpen && (
              <Stack gap={4} style={styles.sides}>
                {sides.map(mark => (
                  <Readout key={mark.key} mark={mark} />
                ))}
              </Stack>
            )}
          </Fragment>
        );
      })}
    </Stack>
  );
};
