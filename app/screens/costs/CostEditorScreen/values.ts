import { amountFrom, amountText, numberFrom, numberText } from '@components';
import { periodOf } from '@domain/costs/prorate';
import { lastCurrencyOf } from '@domain/costs/suggest';
import {
  addDays,
  type Day,
  type DayRange,
  daysInMonth,
} from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import { type Cost, NO_SPLIT, type Split } from '@domain/entities/cost';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import type { EditorValues } from '@hooks/useEditor';

import type { Link } from '../../links/links';
import {
  type CostRate,
  costRateOf,
  type TypedRate,
} from '../../rates/CostRateField/typedRate';

export type PercentRow = { userId: string | null; percent: string };

type OwnValues = Pick<Cost, 'currency' | 'date' | 'category' | 'payerId'> & {
  amount: string;
  link: Link;
  percents: PercentRow[];
  period: DayRange | null;
  typedRate: TypedRate | null;
};

export type CostValues = EditorValues<'costs', OwnValues>;

export const valuesOf = (
  ledger: Ledger,
  viewer: Viewer,
  cost: Partial<Draft<'costs'>>,
  likeliestCategory: string,
): OwnValues => {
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
    payerId: cost.payerId ?? viewer.userId,
    link: { eventId: cost.eventId ?? null, projectId: cost.projectId ?? null },
    percents: splits
      .filter(row => row.mode === 'percent')
      .map(row => ({
        userId: row.userId ?? null,
        percent: numberText(row.percent),
      })),
    period: periodOf({ splits }),
    typedRate: null,
  };
};

/** The period that is offered for a cost of this day. */
export const monthFrom = (date: Day): DayRange => ({
  from: date,
  to: addDays(date, daysInMonth(date) - 1),
});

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

/** Null for a cost in the viewer's own currency. */
export const rateOf = (
  ledger: Ledger,
  viewer: Viewer,
  values: CostValues,
): CostRate | null =>
  values.currency === viewer.currency
    ? null
    : costRateOf(
        ledger,
        viewer,
        { ...values, ...values.link },
        values.typedRate,
      );

export const draftOf = (
  { amount: typed, link, percents, period, note, currency }: CostValues,
  rate: CostRate | null,
):
  | Partial<Draft<'costs'>>
  | { errors: { amount?: string; typedRate?: string } } => {
  const amount = amountFrom(typed, currency);
  return amount.error === undefined && !rate?.error
    ? {
        ...link,
        amount: amount.value,
        note: note.trim(),
        splits: splitsOf({ percents, period }),
        rate: rate?.exchange ?? null,
      }
    : { errors: { amount: amount.error, typedRate: rate?.error } };
};
