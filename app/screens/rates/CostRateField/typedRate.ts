import type { Exchange } from '@domain/entities/rate';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { isBetween } from '@domain/money/rates';
import {
  type EditedCost,
  type ShownRate,
  shownRateOf,
} from '@domain/rates/changes';

import { rateFrom, rateText } from '../words';

/** It names its currencies, so that it lapses when the cost's currency changes. */
export type TypedRate = Pick<Exchange, 'from' | 'to'> & { text: string };

export type CostRate = TypedRate & {
  /** What would convert the cost if it were saved now. */
  exchange: Exchange | null;
  /** Null once something is typed. */
  shown: ShownRate | null;
  error?: string;
};

/** The state of a cost's rate field. An emptied field takes back the cost's own rate, and declines a proposed one. */
export const costRateOf = (
  ledger: Ledger,
  viewer: Viewer,
  cost: EditedCost,
  typed: TypedRate | null,
): CostRate => {
  if (!typed || !isBetween(typed, cost.currency, viewer.currency)) {
    const shown = shownRateOf(ledger, viewer, cost);
    const { from = cost.currency, to = viewer.currency } = shown ?? {};
    const exchange = shown && { from, to, rate: shown.rate };
    return { from, to, text: rateText(shown?.rate), exchange, shown };
  }
  if (!typed.text.trim()) {
    const usual = costRateOf(ledger, viewer, { ...cost, rate: null }, null);
    return usual.shown?.source === 'reference'
      ? { ...typed, exchange: null, shown: null }
      : { ...usual, text: typed.text };
  }
  const { value: rate, error } = rateFrom(typed.text);
  const exchange = rate ? { from: typed.from, to: typed.to, rate } : null;
  return { ...typed, exchange, shown: null, error };
};
