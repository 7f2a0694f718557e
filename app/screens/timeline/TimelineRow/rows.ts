import type { TimelineDay, TimelineItem } from '@domain/timeline/timeline';

export type ListRow =
  TimelineItem | ({ type: 'day'; key: string } & TimelineDay);

/** Each day's heading, then its items. */
export const rowsOf = (days: readonly TimelineDay[]): ListRow[] =>
  days.flatMap(day => [{ type: 'day', key: day.day, ...day }, ...day.items]);
