import type { ReactNode } from 'react';

import type { DrawingProps } from './types';

export type { Shape } from './types';

/** A browser draws paths itself. Skia's build for it is 8 MB, and several times slower. */
export const Drawing = ({ width, height, shapes }: DrawingProps): ReactNode => (
  <svg
    aria-hidden
    width={width}
    height={height}
    strokeLinecap="round"
    strokeLinejoin="round">
    {shapes.map(({ path, color, opacity, stroke, dash }, index) =>
      stroke ? (
        <path
          key={index}
          d={path}
          fill="none"
          stroke={color}
          strokeOpacity={opacity}
          strokeWidth={stroke}
          strokeDasharray={dash?.join()}
        />
      ) : (
        <path key={index} d={path} fill={color} fillOpacity={opacity} />
      ),
    )}
  </svg>
);
