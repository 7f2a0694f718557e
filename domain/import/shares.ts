import { distinctLabels } from '../fold';
import { LIMITS } from '../limits';
import { sumBy } from '../lists';

/** Who paid a group's cost and who bears it. A null name is the user. */
export type Sharing = {
  payer: string | null;
  shares: { name: string | null; amount: number }[];
};

/** Names that differ only in spelling, or past the longest name, get a number. */
export const peopleNamed = (names: readonly string[]): string[] =>
  names
    .map(name => name.slice(0, LIMITS.name - 4))
    .map((name, index, all) =>
      distinctLabels([...all.slice(0, index), name]).length >
      distinctLabels(all.slice(0, index)).length
        ? name
        : `${name} ${index + 1}`,
    );

/** Each balance may have been rounded. */
export const addsUpToNothing = (balances: readonly number[]): boolean =>
  Math.abs(sumBy(balances, balance => balance)) <= balances.length;

/**
 * The shares of a cost from each person's balance, which is what they paid less their share.
 * Balances do not tell how several payers shared the rest, so they share it equally.
 */
export const sharingOf = (
  amount: number,
  balances: readonly { name: string | null; amount: number }[],
): Sharing | null => {
  const payers = balances
    .filter(person => person.amount > 0)
    .sort((a, b) => b.amount - a.amount);
  const owing = balances
    .filter(person => person.amount < 0)
    .map(person => ({ ...person, amount: -person.amount }));
  const rest = amount - sumBy(owing, person => person.amount);
  if (payers.length === 0 || rest < 0) {
    return null;
  }
  const each = Math.floor(rest / payers.length);
  const shares = [
    ...payers.map(({ name }, index) => ({
      name,
      amount: index === 0 ? rest - each * (payers.length - 1) : each,
    })),
    ...owing,
  ]
    .filter(share => share.amount > 0)
    .sort((a, b) => Number(b.name === null) - Number(a.name === null));
  // Past the most rows that a split takes, the others are one guest with no name.
  const others = shares.splice(LIMITS.splitRows - 1);
  if (others.length > 0) {
    shares.push({ name: '', amount: sumBy(others, share => share.amount) });
  }
  return { payer: payers[0].name, shares };
};
