import {
  type Day,
  dayOf,
  type DayRange,
  overlap,
  yearRange,
} from '../dates/days';
import { daysOfEvent, hasBegun } from '../events/list';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { addLines } from '../reports/lines';
import { ALL_TIME, daysOf, upTo } from '../reports/period';
import { emptyTotal, type Total } from '../money/total';
import { addTo } from '../reports/spending';
import type { TimelineFilter } from './filter';
import { scanTimeline } from './matches';

export const SHADES = ['spending', 'events', 'activity'] as const;

export type Shade = (typeof SHADES)[number];

type YearCalendar = {
  /** The viewer's share of the day's costs, its events, or all its items in the timeline. */
  values: Map<Day, number>;
  spent: Total;
  spentByDay: Map<Day, Total>;
  /** Each once, however many days it marks. */
  events: number;
};

const TYPE_OF = { spending: 'costs', events: 'events' } as const;

/** The shades that have something to show under a filter. */
export const shadesFor = ({ types = [] }: TimelineFilter): Shade[] =>
  SHADES.filter(
    shade =>
      shade === 'activity' ||
      types.length === 0 ||
      types.includes(TYPE_OF[shade]),
  );

/** A year of a filter's matches, day by day, so far. An event marks each of its days that has come. */
export const calendarOf = (
  ledger: Ledger,
  viewer: Viewer,
  filter: TimelineFilter,
  year: number,
  shade: Shade,
): YearCalendar => {
  const types = shade === 'activity' ? filter.types : [TYPE_OF[shade]];
  const range = overlap(
    upTo(yearRange(year), viewer.today),
    filter.range ?? ALL_TIME,
  );
  const values = new Map<Day, number>();
  const calendar = {
    values,
    spent: emptyTotal(viewer.currency),
    spentByDay: new Map<Day, Total>(),
    events: 0,
  };
  const count = (moment: string): void => addTo(values, dayOf(moment), 1);

  if (!range || !shadesFor(filter).includes(shade)) {
    return calendar;
  }

  scanTimeline(ledger, viewer, { ...filter, types, range }, matches => {
    addLines(calendar.spent, matches.costs);
    groupBy(matches.costs, ({ cost }) => cost.date).forEach((lines, day) => {
      const spent = addLines(emptyTotal(viewer.currency), lines);
      calendar.spentByDay.set(day, spent);
      const value = shade === 'activity' ? lines.length : spent.amount;
      if (value !== 0) {
        addTo(values, day, value);
      }
    });
    for (const event of matches.events.filter(each => hasBegun(each, viewer))) {
      const days = daysOfEvent(event);
      daysOf(overlap(days, range) as DayRange).forEach(count);
      calendar.events += days.from >= range.from ? 1 : 0;
    }
    matches.tasks.forEach(task => count(task.doneAt as string));
    matches.checkIns.forEach(entry => count(entry.date));
    matches.reached.forEach(({ day }) => count(day));
    return true;
  });
  return calendar;
};
