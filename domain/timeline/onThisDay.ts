import { type Day, daysInMonth, monthOf, oneDay } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { eventsOn } from '../events/list';
import {
  findRecord,
  type Ledger,
  monthsWithRecords,
  type Table,
} from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { inPaidCurrency, type Total } from '../money/total';
import { rememberEach } from '../remember';
import { entriesOf, tasksOf } from '../reports/records';
import { spendingOf } from '../reports/spending';
import { type TimelineDay, timelineOf } from './timeline';

type Memory = { day: Day; yearsAgo: number } & (
  { event: LifeEvent } | { event: null; spent: Total }
);

/** Today's date in each earlier year of the log, newest first. 28 February brings the 29th along. */
const anniversaries = (ledger: Ledger, today: Day): Day[] => {
  const [first = today] = [
    ledger.costs,
    ledger.events,
    ledger.tasks,
    ledger['goal-entries'],
  ]
    .flatMap((table: Table<unknown>) => monthsWithRecords(table)[0] ?? [])
    .sort();
  const isLastOfShortFebruary =
    today.endsWith('-02-28') && daysInMonth(today.slice(0, 7)) === 28;
  const dates = isLastOfShortFebruary ? ['02-29', '02-28'] : [today.slice(5)];
  const days: Day[] = [];
  const firstYear = Number(first.slice(0, 4));
  for (let year = Number(today.slice(0, 4)) - 1; year >= firstYear; year -= 1) {
    days.push(...dates.map(date => `${year}-${date}`));
  }
  return days.filter(day => Number(day.slice(8)) <= daysInMonth(monthOf(day)));
};

/** Remembered, since Log asks again after every save. */
const rememberedEventsOn = rememberEach(eventsOn);

/** Everything done on today's date in earlier years. */
export const onThisDay = (ledger: Ledger, viewer: Viewer): TimelineDay[] =>
  anniversaries(ledger, viewer.today).flatMap(
    day => timelineOf(ledger, viewer, { range: oneDay(day) }).days,
  );

/**
 * The one thing from this date to lead with: the best-rated event of any earlier year, or
 * else the latest year with any record. It stops there, so Log reads few old months.
 */
export const leadingMemory = (
  ledger: Ledger,
  viewer: Viewer,
): Memory | null => {
  const days = anniversaries(ledger, viewer.today).map(day => ({
    day,
    yearsAgo: Number(viewer.today.slice(0, 4)) - Number(day.slice(0, 4)),
  }));
  const [best] = days
    .flatMap(when =>
      rememberedEventsOn(ledger.events, when.day).map(event => ({
        ...when,
        event,
      })),
    )
    .sort((a, b) => (b.event.rating ?? 3) - (a.event.rating ?? 3));
  if (best) {
    return best;
  }
  for (const when of days) {
    const range = oneDay(when.day);
    const spent = inPaidCurrency(
      spendingOf(ledger, viewer, { range, onDate: true }),
    );
    if (
      spent.amount !== 0 ||
      entriesOf(ledger, { range }).some(record =>
        findRecord(ledger.goals, record.goalId),
      ) ||
      tasksOf(ledger, viewer, { range, done: true }).length > 0
    ) {
      return { ...when, event: null, spent };
    }
  }
  return null;
};
