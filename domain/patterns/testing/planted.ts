import type { Pattern } from '../pattern';
import { DAYS, type Factor, type Plant } from './simulate';

export type Case = {
  name: string;
  plant: Plant;
  is: (found: Pattern) => boolean;
};

const onSaturday =
  (times: number): Factor =>
  ({ weekday }) =>
    weekday === 6 ? times : 1;
const lately =
  (times: number): Factor =>
  ({ category, age }) =>
    category === 'eating out' && age < 91 ? times : 1;

const weekday = (name: string, plant: Plant): Case => ({
  name,
  plant,
  is: found => found.kind === 'weekday' && found.weekday === 6,
});
const shift = (name: string, plant: Plant, rises = true): Case => ({
  name,
  plant,
  is: found =>
    found.kind === 'shift' &&
    found.category === 'eating out' &&
    found.now > found.before === rises,
});
const outlier = (times: number, days: number): Case => ({
  name: `One grocery cost ${times} times the median, in the last ${days} days`,
  plant: {
    costs: chance => [
      {
        date: DAYS[chance.between(0, days - 2)],
        category: 'groceries',
        note: 'planted',
        amount: 2200 * times,
      },
    ],
  },
  is: found => found.kind === 'outlier' && found.note === 'planted',
});
const rating = (stars: number): Case => ({
  name: `A tag on 16 of 80 events rates ${Math.abs(stars)} ${stars > 0 ? 'higher' : 'lower'}`,
  plant: { stars },
  is: found =>
    found.kind === 'rating' &&
    found.label.tag === 'marked' &&
    found.average > found.others === stars > 0,
});
const routine = (name: string, every: number, to: number): Case => ({
  name: `${name} routine falls from 90% to ${to * 100}% on time`,
  plant: { slip: { every, to } },
  is: found => found.kind === 'routine' && found.title === `every ${every}`,
});
/** Logged up to two days late, with one month in twelve forgotten. */
const subscription = (rise: number): Plant => ({
  costs: chance => {
    const [offset, forgotten] = [chance.between(2, 25), chance.between(1, 11)];
    return Array.from({ length: 12 }, (_, month) => ({
      date: DAYS[offset + Math.round(month * 30.4) - chance.between(0, 2)],
      category: 'fun',
      note: 'Streaming',
      amount: month < 4 ? 1000 + rise : 1000,
    })).filter((_, month) => month !== forgotten);
  },
});

/** Sizes that are found at least nine times in ten. */
export const PLANTED: Case[] = [
  weekday('Saturday’s costs are twice as dear', { price: onSaturday(2) }),
  weekday('Saturday has twice as many costs', { rate: onSaturday(2) }),
  shift('Eating out is 2.25 times as dear for 13 weeks', {
    price: lately(2.25),
  }),
  shift(
    'Eating out is 0.4 times as dear for 13 weeks',
    { price: lately(0.4) },
    false,
  ),
  shift('Eating out is 2.5 times as frequent for 13 weeks', {
    rate: lately(2.5),
  }),
  outlier(15, 30),
  outlier(20, 365),
  {
    name: 'A monthly charge',
    plant: subscription(0),
    is: found => found.kind === 'charge' && found.charge.yearly === 12_000,
  },
  {
    name: 'Its price rises 10%',
    plant: subscription(100),
    is: found => found.kind === 'price' && found.was === 1000,
  },
  rating(1.5),
  rating(-1.5),
  routine('An every-other-day', 2, 0.5),
  routine('A weekly', 7, 0.2),
];

/** Smaller sizes, which show where finding becomes unreliable. */
export const FAINT: Case[] = [
  weekday('Saturday’s costs are 1.5 times as dear', { price: onSaturday(1.5) }),
  shift('Eating out is twice as dear for 13 weeks', { price: lately(2) }),
  shift(
    'Eating out is half as dear for 13 weeks',
    { price: lately(0.5) },
    false,
  ),
  shift('Eating out is 1.5 times as dear for 13 weeks', { price: lately(1.5) }),
  shift('Eating out is twice as frequent for 13 weeks', { rate: lately(2) }),
  outlier(10, 30),
  rating(1),
  routine('A weekly', 7, 0.5),
];
