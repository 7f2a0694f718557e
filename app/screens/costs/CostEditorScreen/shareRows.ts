import { amountFrom, amountText, numberFrom, numberText } from '@components';
import type { Person } from '@domain/costs/people';
import {
  NO_SPLIT,
  peopleRows,
  type ShareMode,
  type Split,
} from '@domain/entities/split';
import { shareOut } from '@domain/money/shareOut';

/** `typed` is the row's percentage or amount. */
export type ShareRow = Person & { typed: string };

/** How a cost is shared between people, as the form holds it. A null mode is no split. */
export type TypedSplit = { mode: ShareMode | null; rows: ShareRow[] };

type Paid = { amount: number | undefined; currency: string };

export const typedSplitOf = (
  splits: readonly Split[],
  currency: string,
): TypedSplit => {
  const rows = peopleRows(splits);
  return {
    mode: (rows[0]?.mode as ShareMode | undefined) ?? null,
    rows: rows.map(({ mode, userId = null, name = null, percent, amount }) => ({
      userId,
      name,
      typed:
        mode === 'exact' ? amountText(amount, currency) : numberText(percent),
    })),
  };
};

/** Each person with the same part, to the last unit. */
export const evenSplit = (
  mode: ShareMode | null,
  people: readonly Person[],
  { amount, currency }: Paid,
): TypedSplit => {
  const parts = shareOut(
    mode === 'exact' ? (amount ?? 0) : 10_000,
    people.map(() => 1),
  );
  const textOf = (part: number): string => {
    if (mode === 'exact') {
      return amount ? amountText(part, currency) : '';
    }
    return mode === 'percent' ? numberText(part / 100) : '';
  };
  return {
    mode,
    rows: (mode ? people : []).map(({ userId, name }, at) => ({
      userId,
      name,
      typed: textOf(parts[at]),
    })),
  };
};

/** Unlike a cost, a share may be nothing. */
const shareFrom: typeof amountFrom = (text, currency) =>
  /^[\s0０.,]*$/.test(text) ? { value: 0 } : amountFrom(text, currency);

/** Why a row's amount cannot be read, if one cannot. */
export const unreadShare = (
  { mode, rows }: TypedSplit,
  currency: string,
): string | undefined =>
  mode === 'exact'
    ? rows.map(row => shareFrom(row.typed, currency).error).find(Boolean)
    : undefined;

/** A figure that cannot be read is null, which the schema refuses. */
export const splitsFrom = (
  { mode, rows }: TypedSplit,
  currency: string,
): Split[] =>
  mode
    ? rows.map(({ userId, name, typed }) => ({
        ...NO_SPLIT,
        mode,
        userId,
        name: name?.trim() || null,
        ...(mode === 'percent' && {
          percent: numberFrom(typed, 2).value ?? null,
        }),
        ...(mode === 'exact' && {
          amount: shareFrom(typed, currency).value ?? null,
        }),
      }))
    : [];

/** The same exact shares of another amount, as a partial refund has them. */
export const rescaledSplit = (
  splits: readonly Split[],
  amount: number,
  currency: string,
): TypedSplit => {
  const rows = peopleRows(splits);
  const parts = shareOut(
    amount,
    rows.map(row => row.amount ?? 0),
  );
  return typedSplitOf(
    rows.map((row, at) => ({ ...row, amount: parts[at] })),
    currency,
  );
};
