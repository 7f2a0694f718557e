import { apart, inside, middle, plus, sum, weekday } from './days';

const amounts = shares => shares.map(share => share.amount);
const average = values => sum(values) / values.length;

/** The everyday costs of the last 52 weeks that were logged, with their week. Bills are what was `found` to repeat. */
const everydayOf = ({ shares, today, isLogged }, found) => {
  const bills = found
    .flatMap(pattern => pattern.charge?.costs ?? [])
    .map(cost => cost.id);
  return shares
    .map(share => ({ ...share, week: Math.floor(apart(share.day, today) / 7) }))
    .filter(
      ({ week, cost, event, spread }) =>
        week >= 0 &&
        week < 52 &&
        !spread &&
        !cost.refund &&
        !cost.repeatingId &&
        event?.kind !== 'trip' &&
        !bills.includes(cost.id) &&
        isLogged({
          from: plus(today, -7 * week - 6),
          to: plus(today, -7 * week),
        }),
    );
};

/** Works out again the figures that a finding gives, and the money that it would have to leave out. */
export const evidenceFor = (world, pattern, found) => {
  const { today, life } = world;
  const everyday = everydayOf(world, found);
  const outliers = found
    .filter(({ kind }) => kind === 'outlier')
    .map(({ query }) => query.ids[0]);
  const unrated = everyday
    .filter(share => share.currency !== world.currency)
    .map(share => share.category);
  const usual = everyday.filter(
    ({ cost, category }) =>
      !outliers.includes(cost.id) && !unrated.includes(category),
  );
  const weeksOf = shares => new Set(shares.map(share => share.week)).size;
  const own = shares =>
    shares.filter(share => share.category === pattern.category);

  switch (pattern.kind) {
    case 'weekday': {
      const on = sum(
        amounts(usual.filter(share => weekday(share.day) === pattern.weekday)),
      );
      const weeks = weeksOf(usual);
      return {
        weeks,
        average: Math.round(on / weeks),
        others: Math.round((sum(amounts(usual)) - on) / 6 / weeks),
        unrated: unrated.length,
      };
    }
    case 'shift': {
      const [since, before] = [true, false].map(side =>
        usual.filter(share => share.day >= pattern.since === side),
      );
      const weekly = shares =>
        Math.round(sum(amounts(own(shares))) / weeksOf(shares));
      return {
        weeks: weeksOf(since),
        now: weekly(since),
        before: weekly(before),
      };
    }
    case 'outlier':
      return {
        amount: everyday.find(({ cost }) => cost.id === pattern.query.ids[0])
          .amount,
        usual: Math.round(middle(amounts(own(everyday)))),
        among: own(everyday).length - 1,
        unrated: own(unrated.map(category => ({ category }))).length,
      };
    case 'rating': {
      const rated = life.events.filter(
        event => event.rating && event.startAt.slice(0, 10) <= today,
      );
      const [these, others] = [true, false].map(side =>
        rated
          .filter(({ id }) => pattern.query.ids.includes(id) === side)
          .map(event => event.rating),
      );
      return {
        count: these.length,
        otherCount: others.length,
        average: average(these),
        others: average(others),
      };
    }
    case 'routine': {
      const year = { from: plus(today, -364), to: plus(today, -1) };
      const [recent, before] = [true, false].map(side =>
        world.tasks.filter(
          ({ title, counts, day }) =>
            title === pattern.title &&
            counts &&
            inside(day, year) &&
            day >= pattern.query.range.from === side,
        ),
      );
      const kept = tasks => tasks.filter(task => task.isOnTime).length;
      return {
        kept: kept(recent),
        due: recent.length,
        keptBefore: kept(before),
        dueBefore: before.length,
      };
    }
    default: {
      const paid = life.costs.filter(
        ({ note, date }) =>
          note === pattern.charge.latest.note &&
          inside(date, { from: plus(today, -363), to: today }),
      );
      const { amount } = paid[paid.length - 1];
      return {
        payments: paid.length,
        charge: { amount, yearly: amount * 12 },
        ...(pattern.kind === 'price' && {
          was: paid.filter(cost => cost.amount !== amount).pop().amount,
          since: paid.find(cost => cost.amount === amount).date,
        }),
      };
    }
  }
};
