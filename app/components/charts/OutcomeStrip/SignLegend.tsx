import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { Stack } from '../../Stack/Stack';
import { Surface } from '../Surface/Surface';
import { type Sign, SIGN_RADIUS, signShapes } from './signs';

type SignLegendProps = { items: readonly { sign: Sign; label: string }[] };

const HEIGHT = SIGN_RADIUS * 2 + 2;

/** Says what the signs of an OutcomeStrip mean. */
export const SignLegend = ({ items }: SignLegendProps): ReactNode => {
  const { theme } = useUnistyles();
  return (
    <Stack gap={2}>
      <Surface
        height={HEIGHT}
        drawAt={width => ({
          height: HEIGHT,
          shapes: items.flatMap(({ sign }, index) =>
            signShapes(
              sign,
              { x: ((index + 0.5) * width) / items.length, y: HEIGHT / 2 },
              theme,
            ),
          ),
        })}
      />
      <Stack row gap={0} align="flex-start">
        {items.map(({ sign, label }) => (
          <Stack key={sign} grow>
            <Hint align="center">{label}</Hint>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
};
