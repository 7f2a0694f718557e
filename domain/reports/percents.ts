/**
 * Each amount's share of their sum, from 0 to 1, in whole percents that add up to 100. Those
 * nearest to their next percent are rounded up, and of equals the first.
 */
export const roundedShares = (amounts: readonly number[]): number[] => {
  const sum = amounts.reduce((total, amount) => total + amount, 0) || 1;
  const percents = amounts.map(amount => Math.floor((amount * 100) / sum));
  const missing = percents.reduce((left, percent) => left - percent, 100);
  amounts
    .map((amount, index) => ({ index, rest: (amount * 100) % sum }))
    .filter(({ rest }) => rest > 0)
    .sort((a, b) => b.rest - a.rest)
    .slice(0, missing)
    .forEach(({ index }) => (percents[index] += 1));
  return percents.map(percent => percent / 100);
};
