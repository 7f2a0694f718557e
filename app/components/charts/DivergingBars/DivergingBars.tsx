import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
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

/** The part of its half that the longest bar takes. Its figure has the rest. */
const LONGEST = 0.5;

/** Bars to either side of zero, each named across the line. A tap opens the two figures behind one. */
export const DivergingBars = ({
  bars,
  ends,
}: DivergingBarsProps): ReactNode => {
  const [openKey, setOpenKey] = useState<string>();
  const most = Math.max(1, ...bars.map(bar => Math.abs(bar.value)));

  return (
    <Stack gap={0}>
      <View aria-hidden style={styles.ends}>
        <Text variant="caption" tone="muted" align="right" style={styles.end}>
          ← {ends.below}
        </Text>
        <Text variant="caption" tone="muted" style={styles.end}>
          {ends.above} →
        </Text>
      </View>
      {bars.map(bar => {
        const { key, title, text, value, sides } = bar;
        const isBelow = value < 0;
        const isOpen = key === openKey;
        return (
          <Fragment key={key}>
            <Touch
              aria-label={labelOf(bar)}
              aria-expanded={isOpen}
              onPress={() => setOpenKey(isOpen ? undefined : key)}
              style={styles.row(isBelow)}>
              <View style={styles.half}>
                <Text
                  variant={isOpen ? 'strong' : 'body'}
                  numberOfLines={2}
                  align={isBelow ? 'left' : 'right'}
                  style={styles.name}>
                  {title}
                </Text>
              </View>
              <View style={styles.zero} />
              <View style={[styles.half, styles.reach(isBelow)]}>
                {value !== 0 && (
                  <View
                    style={styles.bar(
                      (LONGEST * Math.abs(value)) / most,
                      isBelow,
                    )}
                  />
                )}
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.2}
                  style={styles.figure}>
                  {text}
                </Text>
              </View>
            </Touch>
            {isOpen && (
              <Stack gap={4} style={styles.sides}>
                {sides.map(side => (
                  <Readout key={side.key} mark={side} />
                ))}
              </Stack>
            )}
          </Fragment>
        );
      })}
    </Stack>
  );
};
