import type { Day, Weekday } from '../dates/days';

/** Who is looking at a ledger, and when. Rules take this rather than read a clock. */
export type Viewer = {
  userId: string;
  today: Day;
  currency: string;
  weekStart: Weekday;
};
