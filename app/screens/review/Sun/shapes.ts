import {
  circlePath,
  linePath,
  type Point,
  ratingColor,
} from '@components/charts';
import type { Theme } from '@config/theme';
import { daysOf } from '@domain/reports/period';
import type { ReviewPicture, Trip } from '@domain/review/picture';
import type { Shape } from '@libs/drawing';

import { type Dial, pointsAlong } from './dial';

/** A dot's size tells its rating without its colour. */
const DOT_SIZES = [0.5, 0.56, 0.66, 0.82, 1];

export const dotRadius = (dot: number, rating: number | null): number =>
  dot * (rating === null ? 0.62 : DOT_SIZES[rating - 1]);

const band = (dial: Dial, { sun }: Theme, slots: number): Shape[] =>
  sun.band.map((color, layer) => {
    const share = 1 - layer / sun.band.length;
    const edge = pointsAlong(
      [0, 1],
      turn => dial.at(dial.rim + share * dial.bandAt(turn), turn),
      slots * 8,
    );
    return { path: `${linePath(...edge)}Z`, color };
  });

/** What the band cannot show: a dotted ray for money with no rate, a dash where refunds outweigh costs. */
const exceptions = (
  { stretches }: ReviewPicture,
  { at, rim, radius, turnOf, bandAt }: Dial,
  { colors }: Theme,
): Shape[] =>
  stretches.flatMap(({ spent }, slot): Shape[] => {
    const turn = turnOf(slot);
    const ink = { color: colors.accentText, stroke: 2 };
    if (spent.leftOut.length > 0) {
      const from = Math.min(rim + bandAt(turn) + 3, radius - 12);
      const path = linePath(at(from, turn), at(radius - 2, turn));
      return [{ ...ink, path, dash: [0.1, 4.5] }];
    }
    const ends = [-0.004, 0.004].map(side => at(rim + 7, turn + side));
    return spent.amount < 0 ? [{ ...ink, path: linePath(...ends) }] : [];
  });

/** Where a trip's ribbon leaves the disc: at its middle day's slot. */
export const ribbonTurn = (
  dial: Dial,
  { days }: Trip,
  slots: number,
): number => {
  const [from, to] = dial.turnsOf(days);
  return dial.turnOf(Math.floor(((from + to) / 2) * slots));
};

/** A swallow-tailed ribbon that flutters out from the rim. */
const ribbon = ({ at, rim, radius }: Dial, turn: number): string => {
  const pointAt = (along: number, side: number): Point => {
    const distance = rim - 2 + along * (radius - rim);
    const across =
      radius * (side * 0.028 + along * 0.018 * Math.sin(along * 6.5));
    return at(distance, turn + across / (2 * Math.PI * distance));
  };
  const edge = (side: number): Point[] =>
    pointsAlong([0, 1], along => pointAt(along, side), 12);
  return `${linePath(...edge(-1), pointAt(0.84, 0), ...edge(1).reverse())}Z`;
};

/** Joins a trip's days. In a year it breaks where a week does. */
const thread = ({ pointOf, dot }: Dial, { days }: Trip): string =>
  daysOf(days)
    .map(pointOf)
    .map((point, index, all) => {
      const last = all[index - 1] ?? point;
      const isNext = Math.hypot(point.x - last.x, point.y - last.y) < dot * 4;
      return linePath(isNext ? last : point, { ...point, x: point.x + 0.05 });
    })
    .join('');

const days = (picture: ReviewPicture, dial: Dial, theme: Theme): Shape[] => {
  const { slots, stretches, eventDays } = picture;
  const lastDay = stretches[stretches.length - 1]?.range.to ?? '';
  const taken = new Set(eventDays.map(({ day }) => day));
  const plain = daysOf({
    from: slots[0].from,
    to: slots[slots.length - 1].to,
  }).filter(day => !taken.has(day));
  const dots = (some: readonly string[], radius: number): string =>
    some.map(day => circlePath(dial.pointOf(day), radius)).join('');
  const rated = (rating: number | null): string =>
    dots(
      eventDays.flatMap(each => (each.rating === rating ? each.day : [])),
      dotRadius(dial.dot, rating),
    );
  const small = dial.isYear ? dial.dot * 0.36 : dial.dot * 0.3;
  return [
    {
      path: dots(
        plain.filter(day => day <= lastDay),
        small,
      ),
      color: theme.sun.day,
    },
    {
      path: dots(
        plain.filter(day => day > lastDay),
        small * 0.7,
      ),
      color: theme.sun.day,
      opacity: 0.5,
    },
    { path: rated(null), color: theme.colors.muted, stroke: dial.dot * 0.3 },
    ...[1, 2, 3, 4, 5].map(rating => ({
      path: rated(rating),
      color: ratingColor(theme, rating),
    })),
  ];
};

const streaks = (
  { streaks: all }: ReviewPicture,
  dial: Dial,
  theme: Theme,
): Shape[] =>
  all.flatMap(({ shown }, rank) => {
    const radius = dial.streakRadius(rank);
    const stroke = dial.radius * 0.021;
    const [from, to] = dial.turnsOf(shown);
    // Its round ends stay within its days.
    const cap = Math.min(stroke / (2 * Math.PI * radius), (to - from) / 3);
    const arc = pointsAlong([from + cap, to - cap], turn =>
      dial.at(radius, turn),
    );
    return [
      {
        path: circlePath(dial.at(0, 0), radius),
        color: theme.colors.well,
        stroke,
      },
      { path: linePath(...arc), color: theme.colors.goodFill, stroke },
    ];
  });

export const shapesOf = (
  picture: ReviewPicture,
  dial: Dial,
  theme: Theme,
): Shape[] => {
  const { slots, trips } = picture;
  const disc = circlePath(dial.at(0, 0), dial.rim);
  const ribbons = trips
    .map(trip => ribbon(dial, ribbonTurn(dial, trip, slots.length)))
    .join('');
  return [
    {
      path: circlePath(dial.at(0, 0), dial.radius - 1),
      color: theme.sun.band[0],
      opacity: 0.22,
    },
    ...band(dial, theme, slots.length),
    ...exceptions(picture, dial, theme),
    { path: ribbons, color: theme.colors.page, stroke: 2 },
    { path: ribbons, color: theme.sun.trip },
    { path: disc, color: theme.colors.surface },
    { path: disc, color: theme.colors.accent, stroke: 1.5 },
    ...streaks(picture, dial, theme),
    {
      path: trips.map(trip => thread(dial, trip)).join(''),
      color: theme.sun.tripDays,
      stroke: dial.dot * 2 + 4,
    },
    ...days(picture, dial, theme),
  ];
};
