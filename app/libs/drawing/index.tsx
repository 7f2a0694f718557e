import type { ReactNode } from 'react';

import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';

import type { DrawingProps } from './types';

export type { Shape } from './types';

/** Skia reads a long number many times slower, and a hundredth of a point does not show. */
const EXCESS_DIGITS = /(\.\d\d)\d+/g;

/** In sRGB, so that a mark has the colour of its legend. */
export const Drawing = ({ width, height, shapes }: DrawingProps): ReactNode => (
  <Canvas colorSpace="srgb" style={{ width, height }}>
    {shapes
      .filter(shape => shape.path)
      .map(({ path, color, opacity = 1, stroke, dash }, index) => (
        <Path
          key={index}
          path={path.replace(EXCESS_DIGITS, '$1')}
          color={color}
          opacity={opacity}
          style={stroke ? 'stroke' : 'fill'}
          strokeWidth={stroke ?? 0}
          strokeCap="round"
          strokeJoin="round">
          {dash && <DashPathEffect intervals={dash} />}
        </Path>
      ))}
  </Canvas>
);
