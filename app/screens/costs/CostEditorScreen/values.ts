import { amountFrom, amountText, numberFrom, numberText } from '@components';
import { periodOf } from '@domain/costs/prorate';
import { lastCurrencyOf } from '@domain/costs/suggest';
import type { Day, DayRange } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { Cost, Split } from '@domain/entities/cost';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';

import type { Link } from '../../links/links';

export type PercentRow = { userId: string | null; percent: string };

export type CostValues = {
  amount: string;
  currency: string;
  date: Day;
  category: string;
  note: string;
  payerId: string;
  link: Link;
  percents: PercentRow[];
  period: DayRange | null;
  imagePath: string | null;
  source: Cost['source'];
};

export const valuesOf = (
  ledger: Ledger,
  viewer: Viewer,
  cost: Partial<Draft<'costs'>>,
  likeliestCategory: string,
): CostValues => {
  const currency =
    cost.currency ??
    lastCurrencyOf(ledger.costs, cost.eventId) ??
    viewer.currency;
  const splits = (cost.splits ?? []) as Split[];
  return {
    amount: amountText(cost.amount, currency),
    currency,
    date: cost.date ?? viewer.today,
    category: cost.category ?? likeliestCategory,
    note: cost.note ?? '',
    payerId: cost.payerId ?? viewer.userId,
    link: { eventId: cost.eventId ?? null, projectId: cost.projectId ?? null },
    percents: splits
      .filter(row => row.mode === 'percent')
      .map(row => ({
        userId: row.userId ?? null,
        percent: numberText(row.percent),
      })),
    period: periodOf({ splits }),
    imagePath: cost.imagePath ?? null,
    source: cost.source ?? 'manual',
  };
};

const NO_SPLIT = {
  userId: null,
  percent: null,
  periodStart: null,
  periodEnd: null,
};

/** A percentage that cannot be read is null, which the schema refuses. */
export const splitsOf = ({
  percents,
  period,
}: Pick<CostValues, 'percents' | 'period'>): Split[] => [
  ...percents.map(({ userId, percent }): Split => ({
    ...NO_SPLIT,
    mode: 'percent',
    userId,
    percent: numberFrom(percent, 2).value ?? null,
  })),
  ...(period
    ? [
        {
          ...NO_SPLIT,
          mode: 'period' as const,
          periodStart: period.from,
          periodEnd: period.to,
        },
      ]
    : []),
];

export const draftOf = ({
  amount: typed,
  link,
  percents,
  period,
  note,
  ...rest
}: CostValues): Partial<Draft<'costs'>> | { errors: { amount: string } } => {
  const amount = amountFrom(typed, rest.currency);
  return amount.error === undefined
    ? {
        ...rest,
        ...link,
        amount: amount.value,
        note: note.trim(),
        splits: splitsOf({ percents, period }),
      }
    : { errors: { amount: amount.error } };
};
