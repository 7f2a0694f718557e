import {
  apart,
  daysOf,
  each,
  inside,
  middle,
  soFar,
  sum,
  weekday,
} from './days';
import { ifSure, isWhole } from './money';

const spanOf = ({ startAt, endAt }) => ({
  from: startAt.slice(0, 10),
  to: endAt.slice(0, 10),
});
const nameOf = event => (event ? `${event.title} ${spanOf(event).from}` : null);

export const begun = ({ life, now }) =>
  life.events.filter(event => Date.parse(event.startAt) <= now);
const over = ({ life, now }) =>
  life.events.filter(event => Date.parse(event.endAt) <= now);
const during = (events, period) =>
  events.filter(event => inside(event.startAt, daysOf(period)));

const sharesIn = ({ shares }, event) =>
  shares.filter(share => share.event === event);
const costOf = (world, event) => world.total(sharesIn(world, event));
const withCosts = (world, events) =>
  events.filter(event => sharesIn(world, event).length > 0);
const sure = (world, events, claim) =>
  ifSure(
    events.map(event => costOf(world, event)),
    claim,
  );
const typical = amounts =>
  amounts.length > 0 ? Math.round(middle(amounts)) : null;

export const events = {
  events: (world, period) => {
    const found = during(begun(world), period);
    const ratings = found.flatMap(event => event.rating ?? []);
    return {
      count: found.length,
      days: each(soFar(daysOf(period), world.today)).filter(day =>
        found.some(event => inside(day, spanOf(event))),
      ).length,
      rating:
        ratings.length > 0 ? (sum(ratings) / ratings.length).toFixed(6) : null,
      total: world.total(found.flatMap(event => sharesIn(world, event))),
      typical: sure(
        world,
        withCosts(world, during(over(world), period)),
        typical,
      ),
    };
  },

  picture: (world, period) => {
    const days = each(soFar(daysOf(period), world.today));
    const held = begun(world)
      .map(event => [event, days.filter(day => inside(day, spanOf(event)))])
      .filter(([, own]) => own.length > 0);
    const on = day =>
      held.filter(([, own]) => own.includes(day)).map(([event]) => event);
    const starts = days.filter(
      (day, index) =>
        period.unit === 'month' ||
        index === 0 ||
        weekday(day) === world.weekStart,
    );
    return {
      days: Object.fromEntries(
        held
          .flatMap(([, own]) => own)
          .map(day => [
            day,
            [
              on(day).length,
              Math.max(...on(day).map(event => event.rating)) || null,
            ],
          ]),
      ),
      trips: Object.fromEntries(
        held
          .filter(([event]) => event.kind === 'trip')
          .map(([event, own]) => [event.id, { from: own[0], to: own.at(-1) }]),
      ),
      band: starts.map((from, index) =>
        world.spent({
          from,
          to: days.findLast(day => day < (starts[index + 1] ?? '9')),
        }),
      ),
    };
  },

  bestRating: (world, period) =>
    Math.max(0, ...during(begun(world), period).map(event => event.rating)),

  costliest: (world, period) => {
    const found = withCosts(world, during(begun(world), period));
    return sure(world, found, amounts =>
      nameOf(found[amounts.indexOf(Math.max(...amounts))]),
    );
  },

  newPlaces: (world, period) => {
    const places = list => list.map(event => event.place.trim().toLowerCase());
    const known = places(
      world.life.events.filter(event => event.startAt < daysOf(period).from),
    );
    return [...new Set(places(during(begun(world), period)))]
      .filter(place => place && !known.includes(place))
      .sort();
  },

  bestCostPerStar: (world, period) => {
    const liked = during(over(world), period).filter(
      event => event.rating >= 4,
    );
    return sure(world, liked, amounts =>
      liked.length > 0
        ? Math.min(
            ...amounts.map((amount, index) => amount / liked[index].rating),
          )
        : null,
    );
  },

  /** Where each of the period's events stands among its kind. */
  standings: (world, period) =>
    Object.fromEntries(
      during(world.life.events, period).map(event => {
        const ranked = withCosts(world, over(world)).filter(
          ({ kind }) => kind === event.kind,
        );
        const others = ranked.filter(other => other !== event);
        const own = costOf(world, event);
        return [
          event.id,
          ranked.includes(event) && isWhole(own) && others.length > 0
            ? sure(world, others, amounts => ({
                rank: amounts.filter(amount => amount > own.amount).length + 1,
                count: ranked.length,
                typical: typical(amounts),
              }))
            : null,
        ];
      }),
    ),

  daysSince: world =>
    Object.fromEntries(
      begun(world).map(({ kind }) => [
        kind,
        Math.min(
          ...begun(world)
            .filter(event => event.kind === kind)
            .map(event => Math.max(0, apart(spanOf(event).to, world.today))),
        ),
      ]),
    ),
};
