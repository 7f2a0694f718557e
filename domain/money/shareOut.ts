/** Rounds a half away from zero, so that an amount and its opposite cancel out. */
export const roundHalfUp = (value: number): number =>
  value < 0 ? 0 - Math.round(-value) : Math.round(value);

/**
 * Shares out an amount by whole-number weights: each part is rounded half up and
 * never more than what is left, and the last part takes the rest. A negative amount has
 * the parts of its opposite, negated.
 */
export const shareOut = (
  amount: number,
  weights: readonly number[],
): number[] => {
  if (amount < 0) {
    return shareOut(-amount, weights).map(part => 0 - part);
  }
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  let left = amount;
  return weights.map((weight, index) => {
    const part =
      index === weights.length - 1
        ? left
        : Math.min(left, Math.round((amount * weight) / total));
    left -= part;
    return part;
  });
};

/** A percentage with two decimals as a whole number, so that sums are exact. */
export const basisPoints = (percent: number): number =>
  Math.round(percent * 100);
