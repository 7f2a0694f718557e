import type { Person } from '../costs/people';

export type Transfer = { from: Person; to: Person; amount: number };

type Open = { person: Person; net: number };

/** Every subset of this many people is tried. Beyond it, all pay as one group. */
const MOST_SEARCHED = 13;

/** Parts people into as many groups as can be that are even among themselves. */
const evenGroups = (open: Open[]): Open[][] => {
  // A subset is a number whose bits say who is in it.
  /* eslint-disable no-bitwise */
  const subsets = 1 << open.length;
  const sums = new Float64Array(subsets);
  const groupCounts = new Int8Array(subsets);
  const lastAdded = new Int8Array(subsets);
  for (let subset = 1; subset < subsets; subset += 1) {
    let best = -1;
    for (let at = 0; at < open.length; at += 1) {
      const rest = subset & ~(1 << at);
      if (rest !== subset && groupCounts[rest] >= best) {
        best = groupCounts[rest];
        lastAdded[subset] = at;
        sums[subset] = sums[rest] + open[at].net;
      }
    }
    groupCounts[subset] = best + Number(sums[subset] === 0);
  }
  const groups: Open[][] = [];
  for (let left = subsets - 1; left > 0; left &= ~(1 << lastAdded[left])) {
    if (sums[left] === 0) {
      groups.unshift([]);
    }
    groups[0].unshift(open[lastAdded[left]]);
  }
  /* eslint-enable no-bitwise */
  return groups;
};

/** Evens out a group in fewer payments than it has people. */
const transfersWithin = (group: Open[]): Transfer[] => {
  const transfers: Transfer[] = [];
  for (const debtor of group) {
    for (const creditor of group) {
      const amount = Math.min(-debtor.net, creditor.net);
      if (amount > 0) {
        debtor.net += amount;
        creditor.net -= amount;
        transfers.push({ from: debtor.person, to: creditor.person, amount });
      }
    }
  }
  return transfers;
};

/** The fewest payments that even out balances which add up to nothing. */
export const fewestTransfers = (
  balances: readonly (Person & { net: number })[],
): Transfer[] => {
  const open = balances
    .filter(({ net }) => net !== 0)
    .map(({ userId, name, net }) => ({ person: { userId, name }, net }));
  const groups = open.length > MOST_SEARCHED ? [open] : evenGroups(open);
  return groups.flatMap(transfersWithin);
};
