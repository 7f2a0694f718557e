import type { ReactNode } from 'react';

import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';

import type { DrawingProps } from './types';

/** A browser allows only 16 live WebGL contexts, so each canvas gives its own back. */
export const SkiaDrawing = ({
  width,
  height,
  shapes,
}: DrawingProps): ReactNode => (
  <Canvas __destroyWebGLContextAfterRender style={{ width, height }}>
    {shapes
      .filter(shape => shape.path)
      .map(({ path, color, opacity = 1, stroke, dash }, index) => (
        <Path
          key={index}
          path={path}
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
