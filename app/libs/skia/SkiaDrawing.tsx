import { Canvas } from '@shopify/react-native-skia';

import { Shapes } from './Shapes';
import type { DrawingComponent } from './types';

/** In sRGB, so that a mark has the colour of its legend. */
export const SkiaDrawing: DrawingComponent = ({ width, height, shapes }) => (
  <Canvas colorSpace="srgb" style={{ width, height }}>
    <Shapes shapes={shapes} />
  </Canvas>
);
