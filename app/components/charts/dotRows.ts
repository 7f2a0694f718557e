/** Up to this many dots have a line each, so that every one has room for its name. */
const MOST_LINES = 16;
const LINE = 30;
const PADDING = 6;
const CROWDED_HEIGHT = 264;
const [LEAST_ROW, MOST_ROW] = [52, 132];
const EMPTY_ROW = 28;
const GOLDEN_RATIO = 0.618034;

type DotRows = {
  /** Where each row begins, and last where they end. */
  edges: number[];
  /** The height of each dot. */
  heights: number[];
  isCrowd: boolean;
};

/** Lays out dots, given the row of each from the top down. A crowd fans out within its row. */
export const dotRows = (rowOfDot: readonly number[], rows: number): DotRows => {
  const isCrowd = rowOfDot.length > MOST_LINES;
  const counts = Array.from({ length: rows }, () => 0);
  const places = rowOfDot.map(row => (counts[row] += 1) - 1);
  const crowded = Math.max(
    LEAST_ROW,
    Math.min(MOST_ROW, CROWDED_HEIGHT / rows),
  );
  const edges = [0];
  counts.forEach((count, row) => {
    const height = isCrowd ? crowded : count * LINE + 2 * PADDING;
    edges.push(edges[row] + (count > 0 ? height : EMPTY_ROW));
  });
  return {
    edges,
    isCrowd,
    heights: rowOfDot.map(
      (row, index) =>
        edges[row] +
        (isCrowd
          ? (0.18 + ((0.5 + places[index] * GOLDEN_RATIO) % 1) * 0.64) * crowded
          : PADDING + (places[index] + 0.5) * LINE),
    ),
  };
};
