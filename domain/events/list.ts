import { type Day, dayOf, type DayRange, isWithin } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { allRecords, type Ledger, remember } from '../ledger/table';

export const daysOfEvent = (event: LifeEvent): DayRange => {
  const from = dayOf(event.startAt);
  const to = dayOf(event.endAt);
  // Across the date line an event can end on an earlier day than it began.
  return { from, to: to < from ? from : to };
};

export const latestEvents = remember(
  (events: Ledger['events']): readonly LifeEvent[] =>
    [...allRecords(events)].sort((a, b) => (a.startAt < b.startAt ? 1 : -1)),
);

/** What is under way or ahead, soonest first; then what is over, latest first. */
export const splitEvents = (
  events: Ledger['events'],
  today: Day,
): { upcoming: LifeEvent[]; past: LifeEvent[] } => {
  const isOver = (event: LifeEvent): boolean => daysOfEvent(event).to < today;
  return {
    upcoming: latestEvents(events)
      .filter(event => !isOver(event))
      .reverse(),
    past: latestEvents(events).filter(isOver),
  };
};

/** The day on which a cost added to an event was likeliest paid: today, or its last day once it is over. */
export const closestDayOf = (event: LifeEvent, today: Day): Day => {
  const { to } = daysOfEvent(event);
  return to < today ? to : today;
};

export const eventsOn = (events: Ledger['events'], day: Day): LifeEvent[] =>
  allRecords(events).filter(
    event => event.endAt >= day && isWithin(day, daysOfEvent(event)),
  );

/** The events on a day that still take costs. */
export const eventsUnderWay = (
  events: Ledger['events'],
  day: Day,
): LifeEvent[] => eventsOn(events, day).filter(event => !event.settled);
