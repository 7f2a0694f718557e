import type { ComponentType, ReactNode } from 'react';

/** An SVG path, filled unless it has a `stroke` width. */
export type Shape = {
  path: string;
  color: string;
  opacity?: number;
  stroke?: number;
  dash?: [number, number];
};

export type DrawingProps = {
  width: number;
  height: number;
  shapes: readonly Shape[];
  /** Shown in a browser that could not load Skia. */
  fallback?: ReactNode;
};

export type DrawingComponent = ComponentType<DrawingProps>;

/** Gets Skia ready in the background, so that charts draw offline. Returns how to stop. */
export type PrepareDrawing = () => () => void;
