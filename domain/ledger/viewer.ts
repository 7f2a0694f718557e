import type { Day, Weekday } from '../dates/days';

/** Who is looking at a ledger, and when. Rules take this rather than read a clock. */
export type Viewer = {
  userId: string;
  today: Day;
  /** The instant, for events that start or end today. Without it, all of today has passed. */
  now?: number;
  currency: string;
  weekStart: Weekday;
};
