import type { ReactNode } from 'react';

import { DashPathEffect, Path } from '@shopify/react-native-skia';

import type { DrawingProps } from './types';

type ShapesProps = Pick<DrawingProps, 'shapes'>;

/** Skia reads a long number many times slower, and a hundredth of a point does not show. */
const EXCESS_DIGITS = /(\.\d\d)\d+/g;

export const Shapes = ({ shapes }: ShapesProps): ReactNode =>
  shapes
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
    ));
