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
};
