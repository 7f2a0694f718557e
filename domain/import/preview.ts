import { categoriesOf, categoryDraft, categoryKey } from '../costs/categories';
import { type Day, type DayRange, type Month, monthOf } from '../dates/days';
import type { Draft } from '../entities';
import { NO_SPLIT } from '../entities/split';
import { distinctLabels } from '../fold';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { addToTotal, emptyTotal, type Total } from '../money/total';
import { type Candidate, canBeCost } from './match';

export type Choices = {
  /** Money coming in is taken as refunds. */
  takesRefunds: boolean;
  /** The rows that the user took in or left out, by id. */
  picked: ReadonlyMap<string, boolean>;
};

/** The costs, and each reason for leaving a row out. */
export const GROUPS = [
  'cost',
  'duplicate',
  'imported',
  'moneyIn',
  'transfer',
  'pending',
  'excluded',
  'notACost',
  'unreadable',
] as const;

export type GroupName = (typeof GROUPS)[number];

export type Preview = {
  taken: Candidate[];
  /** Every row, under why it is left out unless the user picks it. */
  groups: Map<GroupName, Candidate[]>;
  /** In the currency of most rows, with the others beside it. */
  total: Total;
  byMonth: Map<Month, number>;
  range: DayRange | null;
};

export const canBeTaken = ({ entry, leftOut }: Candidate): boolean =>
  canBeCost(entry) && leftOut !== 'imported';

export const isTaken = (
  { id, leftOut }: Candidate,
  { takesRefunds, picked }: Choices,
): boolean =>
  picked.get(id) ??
  (leftOut === null || (takesRefunds && leftOut === 'moneyIn'));

export const previewOf = (
  candidates: readonly Candidate[],
  choices: Choices,
  homeCurrency: string,
): Preview => {
  const taken = candidates.filter(row => isTaken(row, choices));
  const [commonest] = [...groupBy(taken, ({ entry }) => entry.currency)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  const total = emptyTotal(commonest?.[0] ?? homeCurrency);
  const byMonth = new Map<Month, number>();
  let range: DayRange | null = null;
  for (const { entry } of taken) {
    const { amount, currency } = entry;
    const day = entry.day as Day;
    addToTotal(total, amount, { currency, approximate: false });
    if (currency === total.currency) {
      byMonth.set(monthOf(day), (byMonth.get(monthOf(day)) ?? 0) + amount);
    }
    range ??= { from: day, to: day };
    range.from = day < range.from ? day : range.from;
    range.to = day > range.to ? day : range.to;
  }
  const groups = groupBy(candidates, ({ leftOut }) => leftOut ?? 'cost');
  return { taken, groups, total, byMonth, range };
};

const costOf = (
  { id, entry, note, category }: Candidate,
  userId: string,
): Draft<'costs'> => {
  const { amount, currency, day, sharing } = entry;
  return {
    id,
    amount: Math.abs(amount),
    refund: amount < 0,
    currency,
    date: day as Day,
    category,
    note,
    payerId: sharing?.payer ? null : userId,
    payerName: sharing?.payer ?? null,
    splits: sharing?.shares.map(share => ({
      ...NO_SPLIT,
      mode: 'exact',
      userId: share.name === null ? userId : null,
      name: share.name || null,
      amount: share.amount,
    })),
  };
};

type ImportDraft =
  | { entity: 'costs'; draft: Draft<'costs'> }
  | { entity: 'categories'; draft: Draft<'categories'> };

/** What an import stores: the categories that are new, then the costs. */
export const draftsOf = (
  taken: readonly Candidate[],
  ledger: Ledger,
  userId: string,
): ImportDraft[] => {
  const known = new Set(categoriesOf(ledger).map(({ key }) => key));
  const created = distinctLabels(new Set(taken.map(row => row.category)))
    .filter(name => !known.has(categoryKey(name)))
    .slice(0, LIMITS.categories);
  return [
    ...created.map(name => ({
      entity: 'categories' as const,
      draft: categoryDraft(ledger, userId, name),
    })),
    ...taken.map(row => ({
      entity: 'costs' as const,
      draft: costOf(row, userId),
    })),
  ];
};
