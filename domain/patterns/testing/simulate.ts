import { addDays, weekdayOf } from '../../dates/days';
import { type Chance, chanceOf } from '../../demo/chance';
import { costSchema } from '../../entities/cost';
import { eventSchema } from '../../entities/event';
import { taskSchema } from '../../entities/task';
import { ledgerOf } from '../../ledger/build';
import { findPatterns } from '../find';
import type { Pattern } from '../pattern';

/** Multiplies how often, or how dear, a category's costs are on a day. */
export type Factor = (at: {
  category: string;
  age: number;
  weekday: number;
}) => number;

export type Plant = {
  rate?: Factor;
  price?: Factor;
  costs?: (chance: Chance) => object[];
  stars?: number;
  slip?: { every: number; to: number };
};

const ID = '00000000-0000-4000-8000-000000000001';
const NOON = '2027-03-15T12:00:00+09:00';
const viewer = {
  userId: ID,
  today: '2027-03-15',
  currency: 'JPY',
  weekStart: 1,
};
export const DAYS = Array.from({ length: 365 }, (_, age) =>
  addDays(viewer.today, -age),
);
const BASE = { id: ID, ownerId: ID, updatedAt: NOON, title: 'Title' };
const COST = costSchema.parse({
  ...BASE,
  payerId: ID,
  amount: 1,
  currency: 'JPY',
  date: viewer.today,
});
const EVENT = eventSchema.parse({ ...BASE, startAt: NOON, endAt: NOON });
const TASK = taskSchema.parse({ ...BASE, dueAt: NOON });

/** Category, costs a day, median, and the spread of the logarithm. */
const CATEGORIES: [string, number, number, number][] = [
  ['groceries', 0.6, 2200, 0.6],
  ['eating out', 0.6, 1100, 0.7],
  ['transport', 0.45, 500, 0.6],
  ['shopping', 0.15, 3500, 1.1],
  ['fun', 0.15, 2000, 0.9],
  ['health', 0.06, 1800, 0.9],
  ['home', 0.08, 1500, 1.2],
  ['gifts', 0.04, 3000, 0.7],
];
const NOTES = ['', '', '', 'a', 'b', 'c', 'd'];

/** Keenness drifts by the month, one week in twelve is not logged, and days come in bursts. */
const costsOf = (
  chance: Chance,
  { rate = () => 1, price = () => 1 }: Plant,
): object[] => {
  const keenness = Array.from({ length: 13 }, () => chance.skewed(1, 0.35));
  const offset = chance.between(0, 6);
  const gaps = Array.from({ length: 54 }, () => chance.happens(1 / 12));
  return DAYS.flatMap((date, age) => {
    if (gaps[Math.floor((age + offset) / 7)] || chance.happens(0.1)) {
      return [];
    }
    const pace = chance.skewed(keenness[Math.floor(age / 30)], 0.3);
    return CATEGORIES.flatMap(([category, perDay, median, spread]) => {
      const place = { category, age, weekday: weekdayOf(date) };
      return Array.from(
        { length: chance.count(perDay * pace * rate(place)) },
        () => ({
          date,
          category,
          note: chance.pick(NOTES),
          amount:
            10 * Math.ceil(chance.skewed(median * price(place), spread) / 10),
        }),
      );
    });
  });
};

const eventsOf = (chance: Chance, { stars = 0 }: Plant): object[] => {
  // Unless a difference is planted, some people give nearly everything five stars.
  const usual = stars ? 3.6 - stars / 3 : chance.pick([3.2, 3.7, 4.2, 4.8]);
  return Array.from({ length: 80 }, (_, index) => {
    const isMarked = index % 5 === 0;
    const liking = usual + (isMarked ? stars : 0) + 0.8 * chance.normal();
    const startAt = `${chance.pick(DAYS)}T12:00:00+09:00`;
    return {
      startAt,
      endAt: startAt,
      rating: chance.happens(0.1)
        ? null
        : Math.max(1, Math.min(5, Math.round(liking))),
      tags: [isMarked ? 'marked' : `tag ${chance.between(1, 5)}`],
      place: `place ${chance.between(1, 12)}`,
      dimensions: [
        { key: 'weather', value: chance.pick(['sun', 'cloud', 'rain']) },
        { key: 'with', value: chance.pick(['partner', 'friends']) },
      ],
    };
  });
};

const tasksOf = (chance: Chance, { slip }: Plant): object[] =>
  [1, 2, 7].flatMap(every => {
    const slips = slip?.every === every;
    const usual = slips ? 0.9 : chance.between(60, 95) / 100;
    return DAYS.flatMap((day, age) => {
      const isOnTime = chance.happens(slips && age <= 91 ? slip.to : usual);
      const missed = age > 0 && !isOnTime && chance.happens(0.5);
      const doneAt =
        age > 0 && !missed
          ? `${DAYS[age - Number(!isOnTime)]}T20:00:00+09:00`
          : null;
      const series = `every ${every}`;
      return age % every
        ? []
        : {
            title: series,
            seriesId: series,
            dueAt: `${day}T09:00:00+09:00`,
            missed,
            doneAt,
          };
    });
  });

/** The patterns found in a simulated year. With nothing planted, there are none to find. */
export const patternsOf = (seed: number, plant: Plant = {}): Pattern[] => {
  const chance = chanceOf(seed);
  const whole = <T>(base: T, rows: object[]): T[] =>
    rows.map((row, index) => ({ ...base, ...row, id: String(index) }));
  const ledger = ledgerOf({
    costs: whole(COST, [
      ...costsOf(chance, plant),
      ...(plant.costs?.(chance) ?? []),
    ]),
    events: whole(EVENT, eventsOf(chance, plant)),
    tasks: whole(TASK, tasksOf(chance, plant)),
  });
  return findPatterns(ledger, viewer).patterns;
};

/** The share of `count` seeds, from `first` on, for which `holds` is true. */
export const shareOf = (
  first: number,
  count: number,
  holds: (seed: number) => boolean,
): number =>
  Array.from({ length: count }, (_, index) => first + index).filter(holds)
    .length / count;
