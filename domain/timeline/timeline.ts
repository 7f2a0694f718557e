import { type Day, dayOf } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import type { Reached } from '../goals/history';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { compare, sumBy } from '../lists';
import { emptyTotal, type Total } from '../money/total';
import { addLines, type Line } from '../reports/lines';
import { isNarrowed, type TimelineFilter } from './filter';
import { daysCovered, type Matches, scanTimeline } from './matches';

export type TimelineItem = { key: string; day: Day } & (
  | { type: 'event'; event: LifeEvent }
  | { type: 'reached'; reached: Reached }
  | { type: 'cost'; line: Line }
  | { type: 'checkIn'; entry: GoalEntry }
  | { type: 'task'; task: Task }
);

export type TimelineDay = { day: Day; items: TimelineItem[]; spent: Total };

export type Timeline = {
  /** Newest first. */
  days: TimelineDay[];
  hasMore: boolean;
  /** Every match, listed or not. Null when nothing narrows the timeline. */
  summary: {
    count: number;
    spent: Total;
    events: number;
    /** The matches that are neither events nor costs of those events. */
    others: number;
  } | null;
};

const countOf = (matches: Matches): number =>
  sumBy(Object.values<unknown[]>(matches), found => found.length);

const latestFirst = <T>(items: T[], momentOf: (item: T) => string): T[] =>
  [...items].sort((a, b) => compare(momentOf(b), momentOf(a)));

/** Within a day: events, goals reached, costs, check-ins, tasks. */
const itemsOf = (matches: Matches, firstDay: Day): TimelineItem[] => [
  ...latestFirst(matches.events, event => event.startAt).map(event => ({
    type: 'event' as const,
    key: event.id,
    day: event.startAt < firstDay ? firstDay : dayOf(event.startAt),
    event,
  })),
  ...matches.reached.map(reached => ({
    type: 'reached' as const,
    key: `${reached.goal.id} ${reached.day}`,
    day: reached.day,
    reached,
  })),
  ...latestFirst(matches.costs, line => line.cost.updatedAt).map(line => ({
    type: 'cost' as const,
    key: line.cost.id,
    day: line.cost.date,
    line,
  })),
  ...latestFirst(matches.checkIns, entry => entry.updatedAt).map(entry => ({
    type: 'checkIn' as const,
    key: entry.id,
    day: entry.date,
    entry,
  })),
  ...latestFirst(matches.tasks, task => task.doneAt as string).map(task => ({
    type: 'task' as const,
    key: task.id,
    day: dayOf(task.doneAt as string),
    task,
  })),
];

const daysOf = (items: TimelineItem[], viewer: Viewer): TimelineDay[] =>
  Array.from(
    groupBy(items, item => item.day),
    ([day, ofDay]) => ({
      day,
      items: ofDay,
      spent: addLines(
        emptyTotal(viewer.currency),
        ofDay.flatMap(item => (item.type === 'cost' ? [item.line] : [])),
      ),
    }),
  ).sort((a, b) => (a.day < b.day ? 1 : -1));

/** Everything done that a filter finds, by day: whole months, until `wanted` items are listed. */
export const timelineOf = (
  ledger: Ledger,
  viewer: Viewer,
  filter: TimelineFilter,
  wanted: number = Infinity,
): Timeline => {
  const { from } = daysCovered(filter, viewer);
  const summary = isNarrowed(filter)
    ? { count: 0, spent: emptyTotal(viewer.currency), events: 0, others: 0 }
    : null;
  const months: TimelineDay[][] = [];
  const events = new Set<LifeEvent>();
  const paidFor: LifeEvent[] = [];
  let listed = 0;
  let hasMore = false;
  scanTimeline(ledger, viewer, filter, matches => {
    const count = countOf(matches);
    if (summary) {
      summary.count += count;
      addLines(summary.spent, matches.costs);
      matches.events.forEach(event => events.add(event));
      matches.costs.forEach(({ event }) => event && paidFor.push(event));
    }
    if (count > 0 && listed < wanted) {
      months.push(daysOf(itemsOf(matches, from), viewer));
      listed += count;
    } else {
      hasMore ||= count > 0;
    }
    return summary !== null || !hasMore;
  });
  if (summary) {
    summary.events = events.size;
    summary.others =
      summary.count -
      events.size -
      paidFor.filter(event => events.has(event)).length;
  }
  return { days: months.flat(), hasMore, summary };
};
