import {
  addMonths,
  type Day,
  type DayRange,
  lengthOf,
  monthNumber,
  type Weekday,
} from '../dates/days';
import type { Goal } from '../entities/goal';
import { groupBy } from '../group';
import type { GoalPeriod } from './history';
import { spanAt } from './periods';
import { daysCounted } from './sum';

const DAYS_IN = { day: 1, week: 7, month: 30.5, quarter: 91.5, year: 366 };

/** What one bar or point of a chart stands for. */
export type Step = keyof typeof DAYS_IN;

const STEPS = Object.keys(DAYS_IN) as Step[];

/** The finest step, from `finest` up, that cuts a range into about `most` pieces or fewer. */
export const stepFor = (
  range: DayRange,
  most: number,
  finest: Step = 'day',
): Step =>
  STEPS.slice(STEPS.indexOf(finest)).find(
    step => lengthOf(range) / DAYS_IN[step] <= most,
  ) ?? 'year';

export const startOfStep = (step: Step, day: Day, weekStart: Weekday): Day =>
  step === 'quarter'
    ? `${addMonths(day, -(monthNumber(day) % 3))}-01`
    : spanAt({ period: step, startsOn: day, endsOn: day }, day, weekStart).from;

const MOST_BARS = 80;

/** What one bar of a chart of some periods stands for. */
export const stepOfBars = (
  { period }: Goal,
  periods: readonly GoalPeriod[],
): Step => {
  const own = period === 'once' ? 'year' : period;
  return periods.length <= MOST_BARS
    ? own
    : stepFor(daysCounted(periods), MOST_BARS, own);
};

/** Each period joins the step in which it begins. */
export const groupPeriods = (
  periods: readonly GoalPeriod[],
  step: Step,
  weekStart: Weekday,
): GoalPeriod[][] => [
  ...groupBy(periods, ({ range }) =>
    startOfStep(step, range.from, weekStart),
  ).values(),
];

/** How many of its latest periods a goal's chart can be narrowed to. */
const RANGES = {
  day: [30, 365],
  week: [12, 52],
  month: [12, 36],
  year: [10],
  once: [],
};

/** The ranges on offer, in periods and shortest first. `Infinity` is the goal's whole life. */
export const rangesOf = ({ period }: Goal, count: number): number[] => [
  ...RANGES[period].filter(length => length < count),
  Infinity,
];
