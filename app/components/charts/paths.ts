export type Point = { x: number; y: number };
export type Box = { left: number; top: number; width: number; height: number };

/** A point to a hundredth. A path of full-length numbers is three times as long to write and read. */
const xy = (x: number, y: number): string =>
  `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** A box with rounded corners: `upper` is the radius at the top, `lower` at the foot. */
export const boxPath = (
  { left, top, width, height }: Box,
  upper: number = 0,
  lower: number = upper,
): string => {
  const [a, b] = [upper, lower].map(radius =>
    Math.min(radius, width / 2, height / 2),
  );
  const right = left + width;
  const foot = top + height;
  return (
    `M${left} ${top + a}q0 ${-a} ${a} ${-a}H${right - a}q${a} 0 ${a} ${a}` +
    `V${foot - b}q0 ${b} ${-b} ${b}H${left + b}q${-b} 0 ${-b} ${-b}Z`
  );
};

export const circlePath = ({ x, y }: Point, radius: number): string => {
  const r = Math.round(radius * 100) / 100;
  return `M${xy(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
};

export const linePath = (...points: Point[]): string =>
  points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${xy(x, y)}`).join('');

/** A slice of a ring. Each edge is two arcs, as one cannot close a whole circle. */
export const slicePath = (
  centre: Point,
  inner: number,
  outer: number,
  from: number,
  to: number,
): string => {
  // `turn` of the way clockwise from the top.
  const at = (radius: number, turn: number): string =>
    xy(
      centre.x + radius * Math.sin(turn * 2 * Math.PI),
      centre.y - radius * Math.cos(turn * 2 * Math.PI),
    );
  const edge = (radius: number, end: number, sweep: number): string =>
    [(from + to) / 2, end]
      .map(turn => `A${radius} ${radius} 0 0 ${sweep} ${at(radius, turn)}`)
      .join('');
  return `M${at(outer, from)}${edge(outer, to, 1)}L${at(inner, to)}${edge(inner, from, 0)}Z`;
};

/** A smooth line through points from left to right. It overshoots none of them. */
export const curvePath = (...points: Point[]): string => {
  const slopeAfter = (index: number): number | undefined => {
    const [from, to] = [points[index], points[index + 1]];
    return from && to ? (to.y - from.y) / (to.x - from.x) : undefined;
  };
  const slopes = points.map((_, index) => {
    const after = slopeAfter(index) ?? slopeAfter(index - 1) ?? 0;
    const before = slopeAfter(index - 1) ?? after;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return points
    .map(({ x, y }, index) => {
      const last = points[index - 1];
      if (!last) {
        return `M${x} ${y}`;
      }
      const third = (x - last.x) / 3;
      return (
        `C${last.x + third} ${last.y + third * slopes[index - 1]} ` +
        `${x - third} ${y - third * slopes[index]} ${x} ${y}`
      );
    })
    .join('');
};
