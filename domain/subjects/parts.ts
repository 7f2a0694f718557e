import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { compare } from '../lists';
import { hasMoney, type Total } from '../money/total';
import { byAmount, totalsByEvent, totalsByProject } from '../reports/costs';
import { isWhole } from '../reports/grounds';
import { roundedShares } from '../reports/percents';
import type { Conditions } from '../reports/query';
import { spendingOf, totalsBy, totalsByNote } from '../reports/spending';

export const COST_FACETS = [
  'shop',
  'category',
  'event',
  'project',
  'cost',
] as const;

export type CostFacet = (typeof COST_FACETS)[number];

/** A part of some spending, and what selects it within the whole. */
export type SpendingPart = {
  key: string;
  /** Blank for the costs with no note. A category's is its key. */
  label: string;
  total: Total;
  conditions: Conditions;
  /** Of the whole, in whole percents. Null if money is left out, or a part is below zero. */
  share: number | null;
  event?: LifeEvent;
  cost?: Cost;
  color?: string;
};

const partsBy = (
  ledger: Ledger,
  viewer: Viewer,
  facet: CostFacet,
  query: Conditions,
): Omit<SpendingPart, 'share'>[] => {
  switch (facet) {
    case 'shop': {
      const { totals, spellings } = totalsByNote(ledger, viewer, query);
      return byAmount(totals).map(([note, total]) => ({
        key: note,
        label: (spellings.get(note) as string).trim(),
        total,
        conditions: { note },
      }));
    }
    case 'category':
      return byAmount(spendingOf(ledger, viewer, query).totalByCategory).map(
        ([category, total]) => ({
          key: category,
          label: category,
          total,
          conditions: { category },
        }),
      );
    case 'event':
      return totalsByEvent(ledger, viewer, query).map(([event, total]) => ({
        key: event.id,
        label: event.title,
        total,
        conditions: { eventId: event.id },
        event,
      }));
    case 'project':
      return totalsByProject(ledger, viewer, query).map(
        ([{ id, name, color }, total]) => ({
          key: id,
          label: name,
          total,
          conditions: { projectId: id },
          color,
        }),
      );
    case 'cost':
      return [...totalsBy(ledger, viewer, query, line => line.cost)]
        .sort(
          ([a, x], [b, y]) => y.amount - x.amount || compare(b.date, a.date),
        )
        .map(([cost, total]) => ({
          key: cost.id,
          label: cost.note.trim(),
          total,
          conditions: { ids: [cost.id] },
          cost,
        }));
  }
};

/** Where a query's money went, largest part first. */
export const spendingParts = (
  ledger: Ledger,
  viewer: Viewer,
  facet: CostFacet,
  query: Conditions,
): SpendingPart[] => {
  const whole = spendingOf(ledger, viewer, query);
  const parts = partsBy(ledger, viewer, facet, query).filter(({ total }) =>
    hasMoney(total),
  );
  const amounts = parts.map(({ total }) => total.amount);
  // What belongs to no event or project takes its share too.
  amounts.push(amounts.reduce((rest, each) => rest - each, whole.amount));
  const shares =
    whole.amount > 0 &&
    isWhole(whole) &&
    amounts.every(amount => amount >= 0) &&
    roundedShares(amounts);
  return parts.map((part, index) => ({
    ...part,
    share: shares ? shares[index] : null,
  }));
};

/** The first way that divides a query's money into unequal parts. */
export const firstFacetOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): CostFacet =>
  (['shop', 'category', 'cost'] as const).find(facet => {
    const parts = partsBy(ledger, viewer, facet, query);
    return facet === 'cost'
      ? parts.some(({ total }) => total.amount !== parts[0].total.amount)
      : parts.length > 1;
  }) ?? 'shop';
