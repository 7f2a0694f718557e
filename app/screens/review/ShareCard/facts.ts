import { t } from 'i18next';

import { isPercent } from '@components/reportWords';
import { format } from '@config/format';
import type { ReviewPicture } from '@domain/review/picture';
import type { Review } from '@domain/review/review';
import type { Categories } from '@hooks/useCategories';

import { bestText, earlierName, ratingText, targetCounts } from '../storyWords';

export type Fact = { label: string; value: string };

const MOST_FIGURES = 3;
const MOST_TRIPS = 3;

const given = (facts: (Fact | false | null | undefined)[]): Fact[] =>
  facts.filter((fact): fact is Fact => Boolean(fact));

/** What the shared image says. Without `withAmounts` it holds no money, nor a goal's name. */
export const factsOf = (
  review: Review,
  { trips }: ReviewPicture,
  withAmounts: boolean,
  categories: Categories,
): { figures: Fact[]; lines: Fact[] } => {
  const { spending, events, goals, tasksDone } = review;
  const { met, total } = targetCounts(goals);
  const ratio = spending?.previous?.change.ratio ?? null;
  const best = review.bests.find(each => withAmounts || !('goal' in each));
  const counted = (
    name: 'events' | 'places' | 'tasks',
    count: number = 0,
  ): Fact | false =>
    count > 0 && {
      label: t(`review.share.${name}`, { count }),
      value: format.number(count),
    };

  return {
    figures: given([
      counted('events', events?.count),
      counted('places', events?.newPlaces.length),
      total > 0 && {
        label: t('review.share.targets'),
        value: format.percent(met / total),
      },
      counted('tasks', tasksDone),
      events &&
        events.rating !== null && {
          label: t(
            events.count > 1
              ? 'review.share.rating'
              : 'insights.measures.rating',
          ),
          value: `★ ${ratingText(events.rating)}`,
        },
    ]).slice(0, MOST_FIGURES),
    lines: given([
      events?.bestRated && {
        label: t(
          events.count > 1 ? 'review.events.bestRated' : 'review.share.event',
        ),
        value: events.bestRated.title,
      },
      trips.length > 0 && {
        label: t('review.picture.key.trips'),
        value:
          trips.length > MOST_TRIPS
            ? format.number(trips.length)
            : trips.map(({ event }) => event.title).join(t('common.list')),
      },
      withAmounts &&
        spending && {
          label: t('review.share.spent'),
          value: format.total(spending.spent),
        },
      withAmounts &&
        isPercent(ratio) && {
          label: t('review.share.against', { period: earlierName(review) }),
          value: `${ratio < 0 ? '−' : '+'}${format.percent(Math.abs(ratio))}`,
        },
      withAmounts &&
        spending?.top && {
          label: t('review.share.largest'),
          value: categories.label(spending.top.category),
        },
      best && { label: t('review.bests.title'), value: bestText(best, review) },
    ]),
  };
};
