import { SkiaDrawing } from './SkiaDrawing';
import type { DrawingComponent, PrepareDrawing } from './types';

export type { Shape } from './types';

export const Drawing: DrawingComponent = SkiaDrawing;

/** Skia is part of the phone's app. */
export const prepareDrawing: PrepareDrawing = () => () => {};
