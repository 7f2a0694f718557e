import { t } from 'i18next';

import type { Mark, Point } from '@components/charts';
import {
  countText,
  joined,
  starsText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import type { ReviewPicture } from '@domain/review/picture';

import { countedText, spanText } from '../../goals/words';
import { type Dial, pointsAlong } from './dial';
import { ribbonTurn } from './shapes';

const MOST_TITLES = 2;

/** A tap picks the mark with the nearest of its `points`. The first is where it is ringed. */
export type SunMark = Mark & { from: string; points: (dial: Dial) => Point[] };

/** In the order of their first days. */
export const marksOf = (picture: ReviewPicture): SunMark[] => {
  const { slots, eventDays, trips, streaks, stretches } = picture;
  return [
    ...trips.map((trip): SunMark => ({
      key: `trip ${trip.event.id}`,
      from: trip.days.from,
      title: format.range(trip.days),
      text: joined(trip.event.title, countText('days', lengthOf(trip.days))),
      query: trip.query,
      points: dial => [
        dial.at(dial.radius * 0.94, ribbonTurn(dial, trip, slots.length)),
      ],
    })),
    ...eventDays.map(({ day, events, rating, query }): SunMark => ({
      key: `day ${day}`,
      from: day,
      title: format.fullDate(day),
      text: joined(
        events.length > MOST_TITLES
          ? countText('events', events.length)
          : events.map(({ title }) => title).join(t('common.list')),
        rating !== null &&
          (events.length > 1
            ? t('review.picture.best', { stars: starsText(rating) })
            : starsText(rating)),
      ),
      query,
      points: dial => [dial.pointOf(day)],
    })),
    ...streaks.map(
      ({ goal, count, days, added, shown, query }, rank): SunMark => ({
        key: `streak ${goal.id}`,
        from: shown.from,
        title: joined(goal.title, format.range(days)),
        text: joined(
          t('review.picture.inARow', { span: spanText(goal, count) }),
          countedText(goal, added),
        ),
        query,
        points: dial =>
          pointsAlong(
            dial.turnsOf(shown),
            turn => dial.at(dial.streakRadius(rank), turn),
            40,
          ),
      }),
    ),
    ...stretches.flatMap(({ range, spent, doubt, query }, slot): SunMark[] =>
      hasMoney(spent)
        ? [
            {
              key: `spent ${range.from}`,
              from: range.from,
              title: format.range(range),
              text: t('review.picture.spent', { amount: totalText(spent) }),
              detail:
                doubt?.reason === 'notLogged'
                  ? t('review.picture.notLogged')
                  : undefined,
              query,
              points: ({ at, rim, turnOf, bandAt }) => [
                at(rim + Math.max(6, bandAt(turnOf(slot)) / 2), turnOf(slot)),
              ],
            },
          ]
        : [],
    ),
  ].sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from));
};

export const nearestTo = (
  { x, y }: Point,
  marks: readonly SunMark[],
  dial: Dial,
): SunMark => {
  const distances = marks.map(({ points }) =>
    Math.min(...points(dial).map(each => Math.hypot(each.x - x, each.y - y))),
  );
  return marks[distances.indexOf(Math.min(...distances))];
};
