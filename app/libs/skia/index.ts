import { SkiaDrawing } from './SkiaDrawing';
import type { DrawingComponent } from './types';

export type { Shape } from './types';

export const Drawing: DrawingComponent = SkiaDrawing;
