import { t } from 'i18next';

import { format } from '@config/format';
import { language } from '@config/locale';
import type { Summary } from '@domain/analysis/summary';
import type { Pattern } from '@domain/patterns/pattern';
import { largestFirst } from '@domain/reports/costs';
import type { Review } from '@domain/review/review';
import type { Categories } from '@hooks/useCategories';

import { patternWords } from './patternWords';
import {
  bestText,
  causeText,
  comparisonText,
  goalsText,
  ratingText,
  totalText,
} from './storyWords';

/** Keeps a summary well within what the server takes. */
const MOST_LINES = 25;
const MOST_PLACES = 8;

type Section = Summary['sections'][number];

const section = (title: string, lines: (string | false | null)[]): Section => ({
  title,
  lines: lines.filter(line => typeof line === 'string').slice(0, MOST_LINES),
});

const spendingSections = (
  review: Review,
  categories: Categories,
): Section[] => {
  const { spending } = review;
  if (!spending) {
    return [];
  }
  const { spent } = spending;
  const figures = (
    title: string,
    rows: [string, number][],
    nameOf: (key: string) => string,
  ): Section => ({
    ...section(
      title,
      rows.length > 1
        ? rows.map(
            ([key, amount]) =>
              `${nameOf(key)}: ${format.money(amount, spent.currency)}`,
          )
        : [],
    ),
    background: true,
  });
  return [
    section(t('review.spending.title'), [
      t('review.spending.spent', { amount: totalText(spent) }),
      comparisonText(review, spending),
      causeText(spending, categories),
      spent.leftOut.length > 0 &&
        t('review.spending.spentAlso', {
          amounts: format.moneys(spent.leftOut),
        }),
    ]),
    figures(
      t('review.spending.byCategory'),
      largestFirst(spent.byCategory),
      categories.label,
    ),
    figures(
      t('review.spending.byMonth'),
      [...spent.byMonth].sort(),
      format.month,
    ),
  ];
};

const eventLines = ({ events }: Review): (string | false | null)[] => {
  if (!events) {
    return [];
  }
  const { count, rating, bestRated, costliest, newPlaces } = events;
  const places = newPlaces
    .slice(0, MOST_PLACES)
    .map(({ place }) => place)
    .join(t('review.list'));
  return [
    t('review.events.summary', { count }),
    rating !== null &&
      t('review.events.rating', { rating: ratingText(rating) }),
    bestRated &&
      t('review.events.wasBest', {
        title: bestRated.title,
        rating: bestRated.rating,
      }),
    costliest &&
      t('review.events.wasCostliest', {
        title: costliest.event.title,
        amount: format.total(costliest.cost),
      }),
    places !== '' && t('review.places.named', { places }),
  ];
};

/** A review and its patterns as the sentences that Analyse sends. */
export const summaryOf = (
  review: Review,
  patterns: readonly Pattern[],
  currency: string,
  categories: Categories,
): Summary => {
  const { range, goals, routines, tasksDone, bests } = review;
  const sections = [
    ...spendingSections(review, categories),
    section(t('review.events.title'), eventLines(review)),
    section(t('review.goals.title'), [
      goals.length > 0 && goalsText(goals),
      ...goals.map(({ goal, met, missed }) =>
        t('review.goals.line', {
          title: goal.title,
          tally: t('review.goals.tally', { met, missed }),
        }),
      ),
    ]),
    section(t('review.routines.tasks'), [
      tasksDone > 0 && t('review.routines.done', { count: tasksDone }),
      ...routines.map(({ title, kept, due, skipped }) =>
        t('review.routines.line', { title, kept, due, skipped }),
      ),
    ]),
    section(
      t('review.bests.title'),
      bests.map(best => bestText(best, review)),
    ),
    section(
      t('review.patterns.title'),
      patterns.map(pattern => {
        const { sentence, evidence } = patternWords(
          pattern,
          currency,
          categories,
        );
        return pattern.kind === 'charge'
          ? sentence
          : `${sentence}${t('review.between')}${evidence}`;
      }),
    ),
  ];
  return {
    language,
    range,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
};
