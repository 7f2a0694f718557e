import { type Day, type DayRange, lengthOf, overlap } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import { daysOfEvent, hasBegun, latestEvents } from '../events/list';
import { partsWithin } from '../goals/archive';
import { spansOver } from '../goals/periods';
import { bestStreaks } from '../goals/streaks';
import { daysCounted, queriesOver, sumOf } from '../goals/sum';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import { type Doubt, doubtAbout } from '../reports/grounds';
import { daysOf, rangeOf } from '../reports/period';
import type { Query } from '../reports/query';
import { spendingOf } from '../reports/spending';
import type { Review } from './review';

const MOST_STREAKS = 3;
const LEAST_STREAK = 2;

/** A day on which events took place, with the best of their ratings. */
type EventDay = {
  day: Day;
  events: LifeEvent[];
  rating: number | null;
  query: Query;
};

/** A week of a year, or a day of a month. `range` holds those of its days that have come. */
type Stretch = {
  range: DayRange;
  spent: Total;
  doubt: Doubt | null;
  query: Query;
};

export type Trip = { event: LifeEvent; days: DayRange; query: Query };

/** A goal's longest run of met periods within the review. */
type Streak = {
  goal: Goal;
  count: number;
  days: DayRange;
  /** Also in its periods that counted neither way. */
  added: ReturnType<typeof sumOf>;
  /** Those of its days that lie in the review. */
  shown: DayRange;
  query: Query;
};

/** What the picture of a month or a year shows. */
export type ReviewPicture = {
  /** Every week or day of the period, also those to come. */
  slots: DayRange[];
  /** One for each slot that has begun. They add up to the review's spending. */
  stretches: Stretch[];
  eventDays: EventDay[];
  trips: Trip[];
  streaks: Streak[];
};

const slotsOf = ({ period }: Review, { weekStart }: Viewer): DayRange[] => {
  const whole = rangeOf(period);
  const schedule = {
    period: period.unit === 'month' ? 'day' : 'week',
    startsOn: whole.from,
    endsOn: whole.to,
  } as const;
  return partsWithin(spansOver(schedule, whole, weekStart), whole);
};

const naming = (events: readonly LifeEvent[]): Query => ({
  of: 'events',
  ids: events.map(({ id }) => id),
});

type Held = { event: LifeEvent; days: DayRange };

const eventDaysOf = (held: readonly Held[]): EventDay[] => {
  const byDay = new Map<Day, LifeEvent[]>();
  for (const { event, days } of held) {
    for (const day of days.from === days.to ? [days.from] : daysOf(days)) {
      byDay.set(day, [...(byDay.get(day) ?? []), event]);
    }
  }
  return [...byDay.keys()].sort().map(day => {
    const events = byDay.get(day) as LifeEvent[];
    const best = Math.max(...events.map(({ rating }) => rating ?? 0));
    return { day, events, rating: best || null, query: naming(events) };
  });
};

const streaksOf = (
  ledger: Ledger,
  viewer: Viewer,
  { goals, range }: Review,
): Streak[] =>
  goals
    .flatMap(({ goal, periods: all }) => {
      const periods = bestStreaks(all, 1)[0]?.periods ?? [];
      const shown =
        periods.length >= LEAST_STREAK && overlap(range, daysCounted(periods));
      return shown ? { goal, all, periods, shown } : [];
    })
    .sort((a, b) => lengthOf(b.shown) - lengthOf(a.shown))
    .slice(0, MOST_STREAKS)
    .map(({ goal, all, periods, shown }) => {
      const days = daysCounted(periods);
      return {
        goal,
        count: periods.length,
        days,
        shown,
        added: sumOf(all.filter(({ counted }) => overlap(counted, days))),
        query: queriesOver(ledger, goal, viewer, all)(days),
      };
    });

export const pictureOf = (
  ledger: Ledger,
  viewer: Viewer,
  review: Review,
): ReviewPicture => {
  const slots = slotsOf(review, viewer);
  const currency = review.spending?.spent.currency ?? viewer.currency;
  const held = latestEvents(ledger.events)
    .flatMap(event => {
      const days = overlap(daysOfEvent(event), review.range);
      return days && hasBegun(event, viewer) ? { event, days } : [];
    })
    .reverse();
  return {
    slots,
    stretches: slots.flatMap(slot => {
      const range = overlap(slot, review.range);
      if (!range) {
        return [];
      }
      const query: Query = { of: 'costs', range, currency };
      const spent = spendingOf(ledger, viewer, query);
      const doubt = doubtAbout(ledger, viewer, range, spent);
      return { range, spent, doubt, query };
    }),
    eventDays: eventDaysOf(held),
    trips: held
      .filter(({ event }) => event.kind === 'trip')
      .map(trip => ({ ...trip, query: naming([trip.event]) })),
    streaks: streaksOf(ledger, viewer, review),
  };
};
