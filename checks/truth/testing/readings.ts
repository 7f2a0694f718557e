import { hasMoney } from '@domain/money/total';
import { changesOf, comparisonOf } from '@domain/reports/comparison';
import { costSummary } from '@domain/reports/costs';
import { costRankOf } from '@domain/reports/eventCost';
import { costedEvents, figuresOf } from '@domain/reports/events';
import { paceOf } from '@domain/reports/pace';
import { rangeOf } from '@domain/reports/period';
import { eventsOf } from '@domain/reports/records';
import { ratesOf, sumTallies, talliesByMonth } from '@domain/reports/tasks';
import { bestValue } from '@domain/reports/value';
import { pictureOf } from '@domain/review/picture';
import { reviewOf } from '@domain/review/review';
import { costHistoryOf } from '@domain/subjects/costs';
import { eventHistoryOf, groupsOf } from '@domain/subjects/events';

const plain = ({ amount, approximate, leftOut }) => ({
  amount,
  approximate,
  leftOut: Object.fromEntries(
    leftOut.map(money => [money.currency, money.amount]),
  ),
});

const keyed = (rows, entryOf) => Object.fromEntries(rows.map(entryOf));

/** What the screens of a period are made from. */
export const screensOf = (ledger, viewer, period) => {
  const range = rangeOf(period);
  const review = reviewOf(ledger, viewer, period);
  return {
    ledger,
    viewer,
    period,
    range,
    summary: costSummary(ledger, viewer, period, {}),
    review,
    costed: costedEvents(ledger, viewer, { range }),
  };
};

/** The figures and claims that rest on a period and those before it, so they stay put once it has closed. */
export const OF_THE_PERIOD = {
  spent: ({ summary }) => plain(summary.spent),
  ahead: ({ summary }) => plain(summary.ahead),
  categories: ({ summary }) =>
    keyed(summary.categories.filter(hasMoney), row => [
      row.category,
      plain(row),
    ]),
  topCategory: ({ summary }) => summary.top?.category ?? null,
  change: ({ summary }) => summary.previous?.change ?? null,
  againstLastYear: ({ ledger, viewer, period }) => {
    const comparison = comparisonOf(ledger, viewer, period, {}, 'lastYear');
    return {
      difference: comparison.total?.difference ?? null,
      categories: keyed(
        changesOf(comparison, Infinity).named.filter(row => row.difference),
        row => [row.category, row.difference],
      ),
    };
  },
  largestMove: ({ review: { spending } }) =>
    spending?.previous
      ? Math.abs(spending.movers[0]?.change.difference ?? 0)
      : null,
  pace: ({ ledger, viewer, period }) => {
    const { usual, standing, projection } = paceOf(
      ledger,
      viewer,
      period.anchor,
      {},
    );
    return {
      usual: usual[usual.length - 1] ?? null,
      difference: standing?.difference ?? null,
      projection,
    };
  },
  isCheapest: ({ review }) =>
    review.bests.some(({ kind }) => kind === 'leastSpent'),

  events: ({ costed, viewer, range }) => {
    const { rating, total, ...figures } = figuresOf(costed, viewer, range);
    return {
      ...figures,
      rating: rating?.toFixed(6) ?? null,
      total: plain(total),
    };
  },
  bestRating: ({ review }) => review.events?.bestRated?.rating ?? 0,
  costliest: ({ review }) => {
    const event = review.events?.costliest?.event;
    return event ? `${event.title} ${event.startAt.slice(0, 10)}` : null;
  },
  newPlaces: ({ review }) =>
    (review.events?.newPlaces ?? [])
      .map(({ place }) => place.toLowerCase())
      .sort(),
  bestCostPerStar: ({ costed }) => {
    const [best] = bestValue(costed);
    return best ? best.cost.amount / best.rating : null;
  },

  tasksDone: ({ review }) => review.tasksDone,
  completion: ({ ledger, viewer, range }) => {
    const { done, counted } = ratesOf(
      sumTallies(talliesByMonth(ledger, viewer, range).values()),
    );
    return { done, counted };
  },
  routines: ({ review }) =>
    keyed(review.routines, ({ title, kept, due, skipped }) => [
      title,
      { kept, due, skipped },
    ]),
  goals: ({ review }) =>
    keyed(review.goals, ({ goal, met, missed }) => [
      goal.title,
      { met, missed },
    ]),
};

/** Every figure, by the name that the oracle has for it. A new chart adds a line here and one there. */
export const READINGS = {
  ...OF_THE_PERIOD,
  picture: ({ ledger, viewer, review }) => {
    const { eventDays, trips, stretches } = pictureOf(ledger, viewer, review);
    return {
      days: keyed(eventDays, ({ day, events, rating }) => [
        day,
        [events.length, rating],
      ]),
      trips: keyed(trips, ({ event, days }) => [event.id, days]),
      band: stretches.map(({ spent }) => plain(spent)),
    };
  },
  standings: ({ ledger, viewer, range }) =>
    keyed(eventsOf(ledger, { range }), event => [
      event.id,
      costRankOf(ledger, viewer, event, {}),
    ]),
  daysSince: ({ ledger, viewer }) =>
    keyed(
      groupsOf(eventHistoryOf(ledger, viewer, {}, { unit: 'all' }), viewer, {
        by: 'kind',
      }),
      row => [row.key, row.recency.daysSince],
    ),
  subjectCosts: ({ ledger, viewer, period }) => {
    const year = { ...period, unit: 'year' };
    const { spent, monthly, columns } = costHistoryOf(
      ledger,
      viewer,
      { category: 'home' },
      year,
    );
    return {
      spent: plain(spent),
      average: monthly && Math.round(monthly.average),
      halves: monthly?.trend
        ? [monthly.trend.earlier, monthly.trend.later].map(Math.round)
        : null,
      lastYear: columns.map(({ lastYear }) => lastYear?.amount ?? null),
    };
  },
  subjectEvents: ({ ledger, viewer, period }) => {
    const year = { ...period, unit: 'year' };
    const { monthly, liking } = eventHistoryOf(ledger, viewer, {}, year);
    return {
      aMonth: monthly?.average.toFixed(6) ?? null,
      ratings:
        liking && [liking.earlier, liking.later].map(each => each.toFixed(6)),
    };
  },
};
