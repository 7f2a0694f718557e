const INTERVALS = 5;

/** Round, evenly spaced values from zero or below that take in all of `values`. */
export const linearTicks = (
  values: readonly number[],
  leastStep: number,
): number[] => {
  const low = values.reduce((a, b) => Math.min(a, b), 0);
  const high = values.reduce((a, b) => Math.max(a, b), 0);
  const rough = Math.max((high - low) / INTERVALS, leastStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10]
    .map(factor => factor * power)
    .find(size => size >= rough) as number;
  const first = Math.floor(low / step);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * step,
  );
};

/** The round values between two above zero, evenly spaced on a scale of powers of ten: 1, 3, 10, 30. */
export const logTicks = (low: number, high: number): number[] => {
  const ticks: number[] = [];
  for (let power = 1; power <= high; power *= 10) {
    ticks.push(power, power * 3);
  }
  return ticks.filter(tick => tick >= low && tick <= high);
};

/** A scale runs this many times past its values, so that it always holds a round one. */
const LOG_MARGIN = 1.9;
const ZERO_ROOM = 28;

/** Places values by their powers of ten. Those of zero or less stand apart at the start. */
export const logScale = (
  values: readonly number[],
  start: number,
  end: number,
): { x: (value: number) => number; ticks: number[] } => {
  const above = values.filter(value => value > 0);
  const zero = above.length < values.length ? [0] : [];
  const from = start + zero.length * ZERO_ROOM;
  const low = above.reduce((a, b) => Math.min(a, b), Infinity) / LOG_MARGIN;
  const high = above.reduce((a, b) => Math.max(a, b), 0) * LOG_MARGIN;
  return {
    x: value =>
      value > 0
        ? from + ((end - from) * Math.log(value / low)) / Math.log(high / low)
        : start + ZERO_ROOM / 2,
    ticks: [...zero, ...logTicks(low, high)],
  };
};

/** Sorts values into levels 1 to 4 by quartile, so that one outlier does not pale the rest. Zero is 0. */
export const levelScale = (
  values: readonly number[],
): ((value: number) => number) => {
  const sorted = values.filter(value => value > 0).sort((a, b) => a - b);
  const bounds = [0.25, 0.5, 0.75].map(
    share => sorted[Math.floor(share * sorted.length)],
  );
  const isSpread = sorted[0] < sorted[sorted.length - 1];
  return value => {
    if (value <= 0) {
      return 0;
    }
    return isSpread && value === sorted[0]
      ? 1
      : 1 + bounds.filter(bound => value >= bound).length;
  };
};
