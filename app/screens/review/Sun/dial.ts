import type { Point } from '@components/charts';
import {
  type Day,
  dayNumber,
  type DayRange,
  lengthOf,
} from '@domain/dates/days';
import { typicalOf } from '@domain/reports/grounds';
import type { ReviewPicture } from '@domain/review/picture';

/** Where things lie on the sun. Radii are in points, and a turn runs clockwise from the top, 0 to 1. */
export type Dial = {
  isYear: boolean;
  radius: number;
  /** The disc's edge, from which the spending rises. */
  rim: number;
  /** The ring of months or dates. */
  labels: number;
  /** The radius of a day rated 5. */
  dot: number;
  at: (radius: number, turn: number) => Point;
  /** The middle of the slot with this index. */
  turnOf: (slot: number) => number;
  pointOf: (day: Day) => Point;
  /** From the start of a range's first day to the end of its last. */
  turnsOf: (range: DayRange) => [number, number];
  streakRadius: (rank: number) => number;
  /** How far the band rises at a turn. */
  bandAt: (turn: number) => number;
};

/** In parts of the radius. A year's days lie on seven rings, a month's on one. */
const YEAR = { days: 0.385, pitch: 0.0445, dot: 0.0245, streaks: 0.32 };
const MONTH = { days: 0.555, pitch: 0, dot: 0.047, streaks: 0.445 };
const RIM = 0.775;
const BAND = 0.2;
const LABELS = 0.722;
const STREAK_PITCH = 0.034;

/** The typical slot reaches about half way, so that one large payment does not flatten the rest. */
const heightsOf = ({ slots, stretches }: ReviewPicture): number[] => {
  const amounts = slots.map((_, index) =>
    Math.max(0, stretches[index]?.spent.amount ?? 0),
  );
  const typical = typicalOf(amounts.filter(Boolean)) ?? 1;
  const eased = (amount: number): number => amount / (amount + typical);
  const most = eased(Math.max(1, ...amounts));
  return amounts.map(amount => eased(amount) / most);
};

export const dialOf = (picture: ReviewPicture, size: number): Dial => {
  const { slots } = picture;
  const count = slots.length;
  const perSlot = lengthOf(slots[1]);
  const isYear = perSlot > 1;
  const rings = isYear ? YEAR : MONTH;
  const radius = size / 2;
  const origin = dayNumber(slots[1].from) - perSlot;
  const heights = heightsOf(picture);
  const at: Dial['at'] = (distance, turn) => ({
    x: Math.round((radius + distance * Math.sin(turn * 2 * Math.PI)) * 20) / 20,
    y: Math.round((radius - distance * Math.cos(turn * 2 * Math.PI)) * 20) / 20,
  });
  const turnOf: Dial['turnOf'] = slot => (slot + 0.5) / count;

  return {
    isYear,
    radius,
    rim: RIM * radius,
    labels: (isYear ? LABELS : LABELS - 0.025) * radius,
    dot: rings.dot * radius,
    at,
    turnOf,
    pointOf: day => {
      const index = dayNumber(day) - origin;
      return at(
        (rings.days + rings.pitch * (index % perSlot)) * radius,
        turnOf(Math.floor(index / perSlot)),
      );
    },
    turnsOf: ({ from, to }) => [
      (dayNumber(from) - origin) / perSlot / count,
      (dayNumber(to) + 1 - origin) / perSlot / count,
    ],
    streakRadius: rank => (rings.streaks - rank * STREAK_PITCH) * radius,
    bandAt: turn => {
      const place = turn * count - 0.5 + count;
      const slot = Math.floor(place);
      const eased = (1 - Math.cos((place - slot) * Math.PI)) / 2;
      const height =
        heights[slot % count] * (1 - eased) +
        heights[(slot + 1) % count] * eased;
      return height * BAND * radius;
    },
  };
};

/** Points along an arc, close enough to read as a curve. */
export const pointsAlong = (
  [from, to]: [number, number],
  pointAt: (turn: number) => Point,
  perTurn: number = 120,
): Point[] => {
  const steps = Math.max(1, Math.ceil((to - from) * perTurn));
  return Array.from({ length: steps + 1 }, (_, step) =>
    pointAt(from + ((to - from) * step) / steps),
  );
};
