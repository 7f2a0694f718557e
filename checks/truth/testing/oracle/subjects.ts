import { daysOf, inside, monthAt, soFar, sum } from './days';
import { isWhole, within } from './money';

const average = values => sum(values) / values.length;
const halves = values => {
  const half = Math.floor(values.length / 2);
  return [values.slice(0, half), values.slice(-half)].map(average);
};

const yearOf = period => daysOf({ ...period, unit: 'year' });
const monthsIn = period =>
  Array.from({ length: 12 }, (_, step) => monthAt(yearOf(period).from, step));
const isOver = (world, month) =>
  month.to <= world.today && world.isLogged(month);

/** Each of the year that holds the period. */
export const subjects = {
  subjectCosts: (world, period) => {
    const spent = range =>
      world.total(
        within(world.parts, range).filter(
          ({ category }) => category === 'home',
        ),
      );
    const totals = monthsIn(period)
      .filter(month => isOver(world, month))
      .map(spent);
    const amounts = totals.map(({ amount }) => amount);
    const filled = totals.every(isWhole) ? amounts.filter(Boolean).length : 0;
    return {
      spent: spent(soFar(yearOf(period), world.today)),
      average:
        totals.length >= 2 && filled > 0 ? Math.round(average(amounts)) : null,
      halves:
        totals.length >= 6 && filled >= 3
          ? halves(amounts).map(Math.round)
          : null,
      lastYear: monthsIn(period).map(({ from }) => {
        const month = monthAt(from, -12);
        return from <= world.today &&
          isOver(world, month) &&
          isWhole(spent(month))
          ? spent(month).amount
          : null;
      }),
    };
  },

  subjectEvents: (world, period) => {
    const during = range =>
      world.life.events.filter(
        ({ startAt }) =>
          Date.parse(startAt) <= world.now && inside(startAt, range),
      );
    const counts = monthsIn(period)
      .filter(month => isOver(world, month))
      .map(month => during(month).length);
    const ratings = during(yearOf(period))
      .sort((a, b) => a.startAt.localeCompare(b.startAt) || a.rating - b.rating)
      .flatMap(event => event.rating ?? []);
    return {
      aMonth:
        counts.length >= 2 && sum(counts) > 0
          ? average(counts).toFixed(6)
          : null,
      ratings:
        ratings.length >= 6
          ? halves(ratings).map(each => each.toFixed(6))
          : null,
    };
  },
};
