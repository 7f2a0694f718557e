import { addDays } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { daysOfEvent, hasEnded, latestEvents } from '../events/list';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';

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
