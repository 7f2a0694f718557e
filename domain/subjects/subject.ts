import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { hasBegun } from '../events/list';
import { type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { chargesWithin } from '../patterns/charges';
import { eventTest } from '../reports/match';
import { ALL_TIME, upTo } from '../reports/period';
import type { Conditions } from '../reports/query';
import { eventsOf } from '../reports/records';
import { scanCosts } from '../reports/scan';

/** A subject is told by its costs or by its events, never by both added up. */
export type Side = 'costs' | 'events';

/** What a page is about, whatever the range and however money is counted. */
export type Subject = Pick<
  Conditions,
  | 'text'
  | 'shownAs'
  | 'category'
  | 'exceptCategories'
  | 'note'
  | 'projectId'
  | 'eventKind'
  | 'tag'
  | 'place'
  | 'dimension'
  | 'eventIds'
  | 'anyEvent'
> & {
  /** Only this side. */
  of?: Side;
  /** Subscriptions and bills, whether they repeat by themselves or are logged by hand. */
  regular?: true;
};

/** What repeats, without the rent and the other bills of a home. */
export const SUBSCRIPTIONS: Subject = {
  regular: true,
  exceptCategories: ['home', 'utilities'],
};

const repeatedIds = summarize((costs: readonly Cost[]) =>
  costs.filter(cost => cost.repeatingId).map(cost => cost.id),
);

/** A weekly sum that varies is a habit, such as the weekly shop, and no bill. */
const regularIds = (ledger: Ledger, viewer: Viewer): string[] => [
  ...new Set([
    ...repeatedIds(ledger.costs, {}).flat(),
    ...chargesWithin(ledger, viewer, upTo(ALL_TIME, viewer.today))
      .filter(({ cadence, varies }) => cadence === 'month' || !varies)
      .flatMap(({ costs }) => costs.map(cost => cost.id)),
  ]),
];

/** What selects a subject's records. */
export const conditionsOf = (
  ledger: Ledger,
  viewer: Viewer,
  { of: _, regular, ...conditions }: Subject,
): Conditions =>
  regular ? { ...conditions, ids: regularIds(ledger, viewer) } : conditions;

/** The sides that have records of their own, the larger first. An event's costs are told with the event. */
export const sidesOf = (
  ledger: Ledger,
  viewer: Viewer,
  subject: Subject,
): Side[] => {
  const { of, regular, category, note } = subject;
  if (of || regular || category || note !== undefined) {
    return [of ?? 'costs'];
  }
  const events = new Set(eventsOf(ledger, subject));
  let apart = 0;
  scanCosts(ledger, viewer, { ...subject, onDate: true }, ({ event }) => {
    apart += event && events.has(event) ? 0 : 1;
  });
  if (![...events].some(event => hasBegun(event, viewer))) {
    return [
      apart === 0 && (events.size > 0 || eventTest(subject))
        ? 'events'
        : 'costs',
    ];
  }
  if (apart === 0) {
    return ['events'];
  }
  return apart > events.size ? ['costs', 'events'] : ['events', 'costs'];
};

/** A part of a subject. A tag within a tag, or a detail within a detail, names its events. */
export const narrowed = (
  subject: Subject,
  part: Subject,
  events: readonly LifeEvent[],
): Subject => ({
  ...subject,
  ...part,
  ...(((part.tag && subject.tag) || (part.dimension && subject.dimension)) && {
    eventIds: events.map(({ id }) => id),
  }),
});
