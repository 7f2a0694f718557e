import type { Day } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Exchange, Rate } from '../entities/rate';
import { groupBy } from '../group';
import { eventOf } from '../ledger/links';
import { type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { isBetween } from '../money/rates';
import {
  type Convertible,
  eventRatesFor,
  inDateOrder,
  ownRates,
  rateFor,
} from './conversion';
import { proposedRate, REFERENCE_DATE } from './reference';

/** A rate as it is about to be saved. With an `id` it replaces a stored one. */
export type DatedRate = Exchange & { date: Day; id?: string };

/** A cost as its editor holds it. */
export type EditedCost = Convertible & Pick<Cost, 'eventId'> & { id?: string };

/** A rate that the editor shows, and where it is from. */
export type ShownRate = Exchange &
  ({ source: 'cost' | 'event' } | { source: 'own' | 'reference'; date: Day });

const byCurrency = summarize((costs: readonly Cost[]) =>
  groupBy(costs, cost => cost.currency),
);

/** The costs in a rate's currencies that need converting. */
const costsUnder = (
  ledger: Ledger,
  viewer: Viewer,
  { from, to }: Exchange,
): Cost[] =>
  [from, to].includes(viewer.currency)
    ? byCurrency(ledger.costs).flatMap(
        groups => groups.get(from === viewer.currency ? to : from) ?? [],
      )
    : [];

const rateAmong = (
  ledger: Ledger,
  viewer: Viewer,
  cost: EditedCost,
  own: readonly Rate[],
): Exchange | Rate | undefined =>
  rateFor(
    cost,
    viewer.currency,
    eventRatesFor(viewer.userId, eventOf(ledger, cost)),
    own,
  );

const isSame = (a: Exchange | undefined, b: Exchange | undefined): boolean =>
  a?.from === b?.from && a?.rate === b?.rate;

/** The costs that a stored rate converts. */
export const costsConvertedBy = (
  ledger: Ledger,
  viewer: Viewer,
  rate: Rate,
): Cost[] =>
  costsUnder(ledger, viewer, rate).filter(
    cost => rateAmong(ledger, viewer, cost, ownRates(ledger.rates)) === rate,
  );

/** The costs that would convert differently, or for the first time, if a rate were saved. */
export const costsChangedBy = (
  ledger: Ledger,
  viewer: Viewer,
  rate: DatedRate,
): Cost[] => {
  const before = ownRates(ledger.rates);
  const after = inDateOrder([
    ...before.filter(({ id }) => id !== rate.id),
    { id: '', ownerId: viewer.userId, ...rate, updatedAt: '9999' },
  ]);
  return costsUnder(ledger, viewer, rate).filter(
    cost =>
      !isSame(
        rateAmong(ledger, viewer, cost, before),
        rateAmong(ledger, viewer, cost, after),
      ),
  );
};

/** What converts a cost into the viewer's currency, or else the reference rate. */
export const shownRateOf = (
  ledger: Ledger,
  viewer: Viewer,
  cost: EditedCost,
): ShownRate | null => {
  const found = rateAmong(ledger, viewer, cost, ownRates(ledger.rates));
  if (!found) {
    return proposedRate(cost.currency, viewer.currency);
  }
  const { from, to, rate } = found;
  return 'date' in found
    ? { from, to, rate, source: 'own', date: found.date }
    : { from, to, rate, source: found === cost.rate ? 'cost' : 'event' };
};

/**
 * Where the rate that the editor shows is kept: nowhere if the cost has it anyway, as a dated
 * rate if that changes no other cost, and otherwise on the cost alone.
 */
export const placeRate = (
  ledger: Ledger,
  viewer: Viewer,
  cost: EditedCost,
  wanted: Exchange,
): { onCost: Exchange | null; dated?: DatedRate } => {
  const usual = shownRateOf(ledger, viewer, { ...cost, rate: null });
  const isUsual = isSame(usual ?? undefined, wanted);
  if (isUsual && usual?.source !== 'reference') {
    return { onCost: null };
  }
  if (usual?.source === 'event' || isSame(cost.rate ?? undefined, wanted)) {
    return { onCost: wanted };
  }
  const date = isUsual ? REFERENCE_DATE : cost.date;
  const id = ownRates(ledger.rates)
    .filter(
      rate => rate.date === date && isBetween(rate, wanted.from, wanted.to),
    )
    .pop()?.id;
  const dated = { ...wanted, date, ...(id && { id }) };
  return costsChangedBy(ledger, viewer, dated).every(
    other => other.id === cost.id,
  )
    ? { onCost: null, dated }
    : { onCost: wanted };
};
