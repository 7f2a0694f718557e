import { t } from 'i18next';

import { amountFrom, amountText } from '@components';
import { type Person, userWith } from '@domain/costs/people';
import { periodOf, periodRow } from '@domain/costs/prorate';
import type { Repeated } from '@domain/costs/repeating';
import type { Rhythm } from '@domain/costs/rhythms';
import { lastCurrencyOf } from '@domain/costs/suggest';
import {
  addDays,
  type Day,
  type DayRange,
  daysInMonth,
} from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import type { Split } from '@domain/entities/split';
import { eventOf } from '@domain/ledger/links';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { type Couple, missingHousehold } from '@domain/sharing/household';
import type { EditorValues } from '@hooks/useEditor';

import { type Link, linkOf } from '../../links/links';
import {
  type CostRate,
  costRateOf,
  type TypedRate,
} from '../../rates/CostRateField/typedRate';
import {
  splitsFrom,
  type TypedSplit,
  typedSplitOf,
  unreadShare,
} from './shareRows';

type OwnValues = Pick<Cost, 'currency' | 'date' | 'category'> & {
  amount: string;
  link: Link;
  payer: Person;
  split: TypedSplit;
  period: DayRange | null;
  typedRate: TypedRate | null;
  rhythm: Rhythm | null;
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
    payer: cost.payerName
      ? { userId: null, name: cost.payerName }
      : userWith(cost.payerId ?? viewer.userId),
    link: linkOf(cost),
    split: typedSplitOf(splits, currency),
    period: periodOf({ splits }),
    typedRate: null,
    rhythm: null,
  };
};

/** The period that is offered for a cost of this day. */
export const monthFrom = (date: Day): DayRange => ({
  from: date,
  to: addDays(date, daysInMonth(date) - 1),
});

/** The event that a form links to, which may be a Household that is not stored yet. */
export const linkedEventOf = (
  ledger: Ledger,
  couple: Couple,
  { link, date }: Pick<CostValues, 'link' | 'date'>,
): LifeEvent | undefined =>
  eventOf(ledger, link) ?? missingHousehold(ledger, couple, { ...link, date });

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

type Refused = { errors: Partial<Record<keyof OwnValues, string>> };

type TypedPayment = Pick<
  CostValues,
  'amount' | 'currency' | 'note' | 'payer' | 'split' | 'period'
>;

/** The typed fields that a cost and a repeating cost have in common. */
export const paidFrom = ({
  amount: typed,
  currency,
  note,
  payer,
  split,
  period,
}: TypedPayment): Partial<Repeated> | Refused => {
  const amount = amountFrom(typed, currency);
  const errors = {
    amount: amount.error,
    payer:
      payer.userId || payer.name?.trim()
        ? undefined
        : t('costs.payerNameNeeded'),
    split: unreadShare(split, currency),
  };
  return Object.values(errors).some(Boolean)
    ? { errors }
    : {
        amount: amount.value,
        note: note.trim(),
        payerId: payer.userId,
        payerName: payer.name,
        splits: [
          ...splitsFrom(split, currency),
          ...(period ? [periodRow(period.from, period.to)] : []),
        ],
      };
};

export const draftOf = (
  values: CostValues,
  rate: CostRate | null,
): Partial<Draft<'costs'>> | Refused => {
  const paid = paidFrom(values);
  if ('errors' in paid || rate?.error) {
    const errors = 'errors' in paid ? paid.errors : {};
    return { errors: { ...errors, typedRate: rate?.error } };
  }
  return { ...paid, ...values.link, rate: rate?.exchange ?? null };
};
