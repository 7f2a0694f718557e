import { remember } from '../remember';
import {
  addDays,
  type DateTime,
  type Day,
  dayOf,
  type DayRange,
  earlierOf,
  isWithin,
  laterOf,
} from '../dates/days';
import { isOuting, type LifeEvent } from '../entities/event';
import { allRecords, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';

export const daysOfEvent = (event: LifeEvent): DayRange => {
  const from = dayOf(event.startAt);
  const to = dayOf(event.endAt);
  // Across the date line an event can end on an earlier day than it began.
  return { from, to: laterOf(from, to) };
};

export const latestEvents = remember(
  (events: Ledger['events']): readonly LifeEvent[] =>
    allRecords(events)
      .filter(isOuting)
      .sort((a, b) => (a.startAt < b.startAt ? 1 : -1)),
);

type Clock = Pick<Viewer, 'today' | 'now'>;

/** A rating tells that today's event has taken place, whatever its times say. */
const hasPassed = (
  event: LifeEvent,
  day: Day,
  moment: DateTime,
  { today, now = Infinity }: Clock,
): boolean =>
  day === today
    ? event.rating !== null || Date.parse(moment) <= now
    : day < today;

export const hasBegun = (event: LifeEvent, clock: Clock): boolean =>
  hasPassed(event, dayOf(event.startAt), event.startAt, clock);

export const hasEnded = (event: LifeEvent, clock: Clock): boolean =>
  hasPassed(event, daysOfEvent(event).to, event.endAt, clock);

/** What is under way or ahead, soonest first; then what is over, latest first. */
export const splitEvents = (
  events: Ledger['events'],
  clock: Clock,
): { upcoming: LifeEvent[]; past: LifeEvent[] } => {
  const isOver = (event: LifeEvent): boolean => hasEnded(event, clock);
  return {
    upcoming: latestEvents(events)
      .filter(event => !isOver(event))
      .reverse(),
    past: latestEvents(events).filter(isOver),
  };
};

/** The day on which a cost added to an event was likeliest paid: today, or its last day once it is over. */
export const closestDayOf = (event: LifeEvent, today: Day): Day =>
  earlierOf(daysOfEvent(event).to, today);

export const eventsOn = (events: Ledger['events'], day: Day): LifeEvent[] =>
  allRecords(events).filter(
    event =>
      event.endAt >= day &&
      isOuting(event) &&
      isWithin(day, daysOfEvent(event)),
  );

/** An instant, rounded down to the last start or end of one of the day's events, or else to 0. */
export const lastEventMoment = (
  events: Ledger['events'],
  today: Day,
  instant: number,
): number =>
  eventsOn(events, today)
    .flatMap(({ startAt, endAt }) => [Date.parse(startAt), Date.parse(endAt)])
    .reduce((last, each) => (each <= instant ? Math.max(last, each) : last), 0);

/** The events on a day that still take costs. */
export const eventsUnderWay = (
  events: Ledger['events'],
  day: Day,
): LifeEvent[] => eventsOn(events, day).filter(event => !event.settled);

/** The trip that a day's new costs are part of: of two, the one that began last. */
export const tripOn = (
  events: Ledger['events'],
  day: Day,
): LifeEvent | undefined =>
  eventsUnderWay(events, day)
    .filter(event => event.kind === 'trip')
    .sort((a, b) => (a.startAt < b.startAt ? 1 : -1))[0];

/** After this many days the question is dropped. */
const DAYS_TO_ASK = 7;

/** The user's own events that have just ended and have no rating, latest first. */
export const eventsToRate = (
  { events }: Ledger,
  viewer: Viewer,
): LifeEvent[] => {
  const since = addDays(viewer.today, -DAYS_TO_ASK);
  return latestEvents(events).filter(
    event =>
      event.rating === null &&
      event.ownerId === viewer.userId &&
      daysOfEvent(event).to >= since &&
      hasEnded(event, viewer),
  );
};
