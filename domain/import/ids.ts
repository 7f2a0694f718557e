import murmur from 'imurmurhash';

import type { Entry } from './entries';

/** UUIDs keep version 8 for an app's own use. Here it tells an imported cost from one logged by hand. */
export const isImportedId = (id: string): boolean => id[14] === '8';

const hexOf = (text: string, seed: number): string =>
  murmur(text, seed).result().toString(16).padStart(8, '0');

/**
 * Makes what derives the ids of one file's rows. A row has the same in every file that holds it,
 * and equal rows are told apart by their count. Stored costs rely on this never changing.
 * SHA-1, as in other derived ids, would double the time to a preview.
 */
export const identifier = (userId: string): ((entry: Entry) => string) => {
  const seeds = [1, 2, 3, 4].map(part => murmur(userId, part).result());
  const counts = new Map<string, number>();
  return ({ reference, day, payee, memo, amount, currency, reason }) => {
    const row = [
      reference || `${day} ${payee || memo}`,
      amount,
      currency,
      reason === 'pending',
    ].join(' ');
    const count = reference ? 0 : (counts.get(row) ?? 0);
    counts.set(row, count + 1);
    const text = `${row} ${count}`;
    const [a, b, c, d] = seeds.map(seed => hexOf(text, seed));
    return [
      a,
      b.slice(0, 4),
      `8${b.slice(5)}`,
      `a${c.slice(1, 4)}`,
      c.slice(4) + d,
    ].join('-');
  };
};
