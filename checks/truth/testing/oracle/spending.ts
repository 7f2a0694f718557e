import { daysOf, each, middle, monthAt, plus, soFar } from './days';
import { ifSure, isWhole, sharesOf, within } from './money';

const categoriesIn = ({ parts, total }, range) => {
  const found = within(parts, range);
  return Object.fromEntries(
    found.map(({ category }) => [
      category,
      total(found.filter(part => part.category === category)),
    ]),
  );
};

/** An earlier period: whole, or by the same days while this one runs. */
const daysBefore = ({ today }, period, back = 1) => {
  const before = daysOf(period, -back);
  if (daysOf(period).to < today) {
    return before;
  }
  const tail = period.unit === 'year' ? 4 : 7;
  return {
    ...before,
    to: each(before)
      .filter(day => day.slice(tail) <= today.slice(tail))
      .pop(),
  };
};

const isSound = (world, range) =>
  world.isLogged(range) && isWhole(world.spent(range));

/** The viewer's share of this month's payments after today. The lives' repeating costs are monthly, and running. */
const stillToCome = ({ life, today, userId, currency, total }) => {
  const costs = life['repeating-costs']
    .filter(({ recurrence }) => recurrence.monthDay > Number(today.slice(8)))
    .map(record => ({ ...record, date: today }));
  return total(sharesOf({ ...life, costs }, { userId, currency })).amount;
};

export const spending = {
  spent: (world, period) => world.spent(soFar(daysOf(period), world.today)),

  ahead: (world, period) =>
    world.spent({ from: plus(world.today, 1), to: daysOf(period).to }),

  categories: (world, period) =>
    categoriesIn(world, soFar(daysOf(period), world.today)),

  topCategory: (world, period) => {
    const totals = spending.categories(world, period);
    const names = Object.keys(totals).sort();
    return ifSure(
      names.map(name => totals[name]),
      amounts => names[amounts.indexOf(Math.max(...amounts))] ?? null,
    );
  },

  change: (world, period) => {
    const ranges = [
      soFar(daysOf(period), world.today),
      daysBefore(world, period),
    ];
    const [now, before] = ranges.map(range => world.spent(range).amount);
    return ranges.every(range => isSound(world, range))
      ? {
          difference: now - before,
          ratio: before > 0 && now >= 0 ? (now - before) / before : null,
        }
      : null;
  },

  againstLastYear: (world, period) => {
    const ranges = [
      soFar(daysOf(period), world.today),
      daysBefore(world, period, period.unit === 'year' ? 1 : 12),
    ];
    if (!ranges.every(world.isLogged)) {
      return { difference: null, categories: {} };
    }
    const [now, before] = ranges.map(range => categoriesIn(world, range));
    const nothing = { amount: 0, leftOut: {} };
    const sides = Object.keys({ ...now, ...before })
      .map(name => [name, now[name] ?? nothing, before[name] ?? nothing])
      .filter(([, a, b]) => isWhole(a) && isWhole(b) && a.amount !== b.amount);
    const [a, b] = ranges.map(world.spent);
    return {
      difference: isWhole(a) && isWhole(b) ? a.amount - b.amount : null,
      categories: Object.fromEntries(
        sides.map(([name, x, y]) => [name, x.amount - y.amount]),
      ),
    };
  },

  largestMove: (world, period) => {
    if (
      !spending.change(world, period) ||
      spending.spent(world, period).amount === 0
    ) {
      return null;
    }
    const [now, before] = [
      spending.categories(world, period),
      categoriesIn(world, daysBefore(world, period)),
    ];
    return Math.max(
      ...Object.keys({ ...now, ...before }).map(name =>
        Math.abs((now[name]?.amount ?? 0) - (before[name]?.amount ?? 0)),
      ),
    );
  },

  pace: (world, { anchor }) => {
    const month = monthAt(anchor);
    const passed = soFar(month, world.today);
    const logged = Array.from({ length: 24 }, (_, back) =>
      monthAt(anchor, -1 - back),
    )
      .filter(world.isLogged)
      .slice(0, 6);
    if (logged.length === 0 || !logged.every(range => isSound(world, range))) {
      return { usual: null, difference: null, projection: null };
    }
    const usually = amountOf => Math.round(middle(logged.map(amountOf)));
    const whole = range => world.spent(range).amount;
    const byThisDay = range =>
      passed.to === month.to
        ? whole(range)
        : whole(soFar(range, range.from.slice(0, 8) + passed.to.slice(8)));
    const unlogged = logged.filter(
      range =>
        passed.to < month.to &&
        !world.isLogged(
          soFar(range, range.from.slice(0, 8) + passed.to.slice(8)),
        ),
    );
    const hasGrounds =
      isSound(world, passed) && unlogged.length < logged.length / 2;
    const restOf = range =>
      world.total(
        within(world.parts, range).filter(
          ({ day, cost }) =>
            !cost.repeatingId && day.slice(8) > passed.to.slice(8),
        ),
      ).amount;
    return {
      usual: usually(whole),
      difference: hasGrounds ? whole(passed) - usually(byThisDay) : null,
      projection:
        hasGrounds &&
        passed.to < month.to &&
        logged.length >= 3 &&
        isWhole(world.spent(month))
          ? whole(month) +
            stillToCome(world) +
            Math.max(0, usually(restOf) - restOf(month))
          : null,
    };
  },

  isCheapest: (world, period) => {
    const range = daysOf(period);
    const earlier = Array.from(
      { length: period.unit === 'year' ? 2 : 24 },
      (_, back) => daysOf(period, -1 - back),
    ).filter(world.isLogged);
    return (
      range.to < world.today &&
      isSound(world, range) &&
      earlier.length >= (period.unit === 'year' ? 1 : 3) &&
      earlier.every(
        other => world.spent(other).amount > world.spent(range).amount,
      )
    );
  },
};
