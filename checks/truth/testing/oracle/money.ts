import { each, inside, sum } from './days';

const MINOR_UNITS = { USD: 100, EUR: 100, CZK: 100, JPY: 1 };

/** Whole-number division, with a half rounded away from zero. */
const divide = (top, bottom) =>
  top < 0
    ? 0 - divide(-top, bottom)
    : Math.floor((2 * top + bottom) / (2 * bottom));

const split = (amount, weights) => {
  if (amount < 0) {
    return split(-amount, weights).map(part => 0 - part);
  }
  const parts = [];
  for (const weight of weights.slice(0, -1)) {
    parts.push(
      Math.min(amount - sum(parts), divide(amount * weight, sum(weights))),
    );
  }
  return [...parts, amount - sum(parts)];
};

/** Who bears a cost, and in what proportion. */
const bearersOf = (cost, event) => {
  const rows = cost.splits.filter(row => row.mode !== 'period');
  if (rows.length > 0) {
    return rows.map(({ mode, userId, name, percent, amount }) => [
      userId ?? name?.toLowerCase() ?? '',
      { equal: 1, percent: Math.round(percent * 100), exact: amount }[mode],
    ]);
  }
  const people = event?.sharedWith.length
    ? [event.ownerId, ...event.sharedWith]
    : [cost.ownerId];
  return people.map(id => [id, 1]);
};

const rateOf = (life, { userId, currency }, cost, event) => {
  const fits = rate =>
    [rate?.from, rate?.to].sort().join() ===
    [cost.currency, currency].sort().join();
  const dated = life.rates
    .filter(fits)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  return [
    cost.rate,
    ...(event?.ownerId === userId ? event.rates : []),
    ...dated.filter(rate => rate.date <= cost.date).reverse(),
    ...dated,
  ].find(fits);
};

const convert = (amount, currency, { from, to, rate }) => {
  const [bought, sold] = [
    Math.round(rate * 10_000) * MINOR_UNITS[to],
    10_000 * MINOR_UNITS[from],
  ];
  return currency === from
    ? divide(amount * bought, sold)
    : divide(amount * sold, bought);
};

/** The viewer's share of each cost, whole and on its date. */
export const sharesOf = (life, viewer) =>
  life.costs.map(cost => {
    const event = life.events.find(({ id }) => id === cost.eventId);
    const bearers = bearersOf(cost, event);
    const mine = sum(
      split(
        cost.refund ? -cost.amount : cost.amount,
        bearers.map(([, weight]) => weight),
      ).filter((_, index) => bearers[index][0] === viewer.userId),
    );
    const rate = rateOf(life, viewer, cost, event);
    return {
      cost,
      event,
      day: cost.date,
      category: cost.category.normalize('NFKC').trim().toLowerCase() || 'other',
      amount: rate ? convert(mine, cost.currency, rate) : mine,
      currency: rate ? viewer.currency : cost.currency,
      approximate: Boolean(rate),
      spread: cost.splits.find(row => row.mode === 'period'),
    };
  });

/** What each person is owed for an event, by currency and their id or name. Those who are even are left out. */
export const netsOf = (life, event) => {
  const nets = {};
  for (const cost of life.costs.filter(({ eventId }) => eventId === event.id)) {
    const add = (person, amount) => {
      const key = `${cost.currency} ${person}`;
      nets[key] = (nets[key] ?? 0) + (cost.refund ? -amount : amount);
    };
    const bearers = bearersOf(cost, event);
    add(cost.payerId ?? cost.payerName.toLowerCase(), cost.amount);
    split(
      cost.amount,
      bearers.map(([, weight]) => weight),
    ).forEach((part, index) => add(bearers[index][0], -part));
  }
  return Object.fromEntries(Object.entries(nets).filter(([, net]) => net));
};

/** A share as what it puts on each day. */
export const byDay = share => {
  if (!share.spread) {
    return [share];
  }
  const days = each({
    from: share.spread.periodStart,
    to: share.spread.periodEnd,
  });
  const months = [...new Set(days.map(day => day.slice(0, 7)))].map(month =>
    days.filter(day => day.startsWith(month)),
  );
  const amounts = split(
    share.amount,
    months.map(month => month.length),
  );
  return months.flatMap((month, index) => {
    const after = count => divide(amounts[index] * count, month.length);
    return month.map((day, passed) => ({
      ...share,
      day,
      amount: after(passed + 1) - after(passed),
    }));
  });
};

export const within = (parts, range) =>
  parts.filter(({ day, amount }) => amount !== 0 && inside(day, range));

export const totalOf = (parts, currency) => {
  const leftOut = {};
  for (const part of parts.filter(other => other.currency !== currency)) {
    leftOut[part.currency] = (leftOut[part.currency] ?? 0) + part.amount;
  }
  const counted = parts.filter(part => part.currency === currency);
  return {
    amount: sum(counted.map(part => part.amount)),
    approximate: counted.some(part => part.approximate),
    leftOut,
  };
};

export const isWhole = total => Object.keys(total.leftOut).length === 0;

/**
 * What a claim about some totals says, if it says the same whichever of them hold a fortune in
 * their money with no rate, and whichever hold nothing. Otherwise null.
 */
export const ifSure = (totals, claim) => {
  const answers = totals
    .filter(total => !isWhole(total))
    .reduce(
      (cases, total) => cases.flatMap(rich => [rich, [...rich, total]]),
      [[]],
    )
    .map(rich =>
      claim(
        totals.map(total => total.amount + (rich.includes(total) ? 1e12 : 0)),
      ),
    );
  return new Set(answers.map(answer => JSON.stringify(answer))).size === 1
    ? answers[0]
    : null;
};
