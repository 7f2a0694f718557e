import type { Box, Point } from './paths';

export type Disc = Point & { radius: number };

const LINE = 14;
const GAP = 3;

/** Heights as near as can be to the wanted ones, a line apart and between `top` and `foot`. */
export const spreadApart = (
  wanted: readonly number[],
  top: number,
  foot: number,
): number[] => {
  const heights = [...wanted];
  const order = wanted.map((_, index) => index);
  order.sort((a, b) => wanted[a] - wanted[b]);
  order.forEach((index, at) => {
    const above = at > 0 ? heights[order[at - 1]] + LINE : top;
    const lowest = foot - (order.length - 1 - at) * LINE;
    heights[index] = Math.min(lowest, Math.max(above, wanted[index]));
  });
  return heights;
};

const meet = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

export const boxAround = ({ x, y, radius }: Disc): Box => ({
  left: x - radius,
  top: y - radius,
  width: radius * 2,
  height: radius * 2,
});

/** Where there is no room for a whole name at either side, it is cut short on the roomier one. */
const placesBeside = (
  { x, y, radius }: Disc,
  width: number,
  bounds: Box,
): Box[] => {
  const rooms = [
    bounds.left + bounds.width - (x + radius + GAP),
    x - radius - GAP - bounds.left,
  ];
  const beside = Math.min(width, Math.floor(Math.max(...rooms)));
  const centred = Math.max(
    bounds.left,
    Math.min(x - width / 2, bounds.left + bounds.width - width),
  );
  return [
    { left: x + radius + GAP, top: y - LINE / 2, width: beside },
    { left: x - radius - GAP - beside, top: y - LINE / 2, width: beside },
    { left: centred, top: y - radius - 1 - LINE, width },
    { left: centred, top: y + radius + 1, width },
  ]
    .map(place => ({ ...place, height: LINE }))
    .filter(
      box =>
        box.left >= bounds.left &&
        box.left + box.width <= bounds.left + bounds.width &&
        box.top >= bounds.top &&
        box.top + LINE <= bounds.top + bounds.height,
    );
};

/**
 * A box for each name beside its dot, or null where there is no room. The names are those of
 * the first dots, in order of importance. A name covers no other name nor any named dot, and only
 * the first few may cover the rest.
 */
export const placeNames = (
  dots: readonly Disc[],
  widths: readonly number[],
  bounds: Box,
  insisting: number,
): (Box | null)[] => {
  const boxes = dots.map(boxAround);
  const taken = boxes.slice(0, insisting);
  return widths.map((width, index) => {
    const [best] = placesBeside(dots[index], width, bounds)
      .filter(box => !taken.some(other => meet(box, other)))
      .map(box => ({ box, hidden: boxes.filter(dot => meet(box, dot)).length }))
      .sort((a, b) => a.hidden - b.hidden);
    if (!best || (best.hidden > 0 && index >= insisting)) {
      return null;
    }
    taken.push(best.box);
    return best.box;
  });
};

/** About the width of a name in a chart. A full-width character counts nearly double. */
export const widthOfName = (name: string, isBold: boolean): number =>
  [...name].reduce(
    (sum, letter) =>
      sum + (letter >= '\u2e80' ? 11.5 : 6.1 + Number(isBold) / 2),
    6,
  );

/** A name hugs its dot. */
export const alignOf = (
  { left, width }: Box,
  { x }: Point,
): 'left' | 'center' | 'right' => {
  if (left > x) {
    return 'left';
  }
  return left + width < x ? 'right' : 'center';
};
