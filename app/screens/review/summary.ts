import { t } from 'i18next';

import { format } from '@config/format';
import { language } from '@config/i18n';
import type { AnalysisSummary } from '@domain/analysis';
import type { Viewer } from '@domain/ledger/viewer';
import { hasMoney, inPaidCurrency } from '@domain/money/total';
import type { Pattern } from '@domain/patterns/pattern';
import type { Review } from '@domain/review/review';
import type { Categories } from '@hooks/useCategories';

import { patternWords } from './patternWords';
import {
  bestText,
  causeText,
  comparisonText,
  countedTotalText,
  goalsText,
  highlightsOf,
  ratingText,
} from './storyWords';

/** Keeps a summary well within what the server takes. */
const MOST_LINES = 25;
const MOST_PLACES = 8;

type Section = AnalysisSummary['sections'][number];

const section = (
  title: string,
  lines: (string | false | null | undefined)[],
): Section => ({
  title,
  lines: lines.flatMap(line => line || []).slice(0, MOST_LINES),
});

const spendingSections = (
  review: Review,
  categories: Categories,
): Section[] => {
  const { spending } = review;
  if (!spending) {
    return [];
  }
  const { spent, categories: ranked } = spending;
  const { leftOut } = inPaidCurrency(spent);
  const figures = (title: string, rows: string[]): Section => ({
    ...section(title, rows.length > 1 ? rows : []),
    background: true,
  });
  return [
    section(t('review.spending.title'), [
      t('review.spending.spent', { amount: countedTotalText(spent) }),
      comparisonText(review, spending),
      causeText(spending, categories),
      spent.isShared && t('review.spending.myShare'),
      leftOut.length > 0 &&
        t('review.spending.spentAlso', {
          amounts: format.moneys(leftOut),
        }),
    ]),
    figures(
      t('insights.costs.byCategory'),
      ranked
        .filter(hasMoney)
        .map(row => `${categories.label(row.category)}: ${format.total(row)}`),
    ),
    figures(
      t('review.spending.byMonth'),
      spending.months.map(
        ({ month, ...total }) =>
          `${format.month(month)}: ${format.total(total)}`,
      ),
    ),
  ];
};

const eventLines = ({ events }: Review): (string | false | null)[] => {
  if (!events) {
    return [];
  }
  const { count, rating, newPlaces } = events;
  const places = newPlaces
    .slice(0, MOST_PLACES)
    .map(({ place }) => place)
    .join(t('common.list'));
  return [
    t('review.events.summary', { count }),
    count > 1 &&
      rating !== null &&
      t('review.events.rating', { rating: ratingText(rating) }),
    ...highlightsOf(events).map(({ why, event, cost }) =>
      t(`review.events.named.${why}`, {
        title: event.title,
        figures: [
          event.rating !== null &&
            t('review.events.stars', { rating: event.rating }),
          cost && format.total(cost),
        ]
          .filter(Boolean)
          .join(t('common.list')),
      }),
    ),
    places !== '' && t('review.places.named', { places }),
  ];
};

const routineLine = (
  due: number,
  skipped: number,
): 'line' | 'lineSkipped' | 'onlySkipped' => {
  if (skipped === 0) {
    return 'line';
  }
  return due > 0 ? 'lineSkipped' : 'onlySkipped';
};

/** A review and its patterns as the sentences that Analyse sends. */
export const summaryOf = (
  review: Review,
  patterns: readonly Pattern[],
  viewer: Viewer,
  categories: Categories,
): AnalysisSummary => {
  const { range, goals, routines, tasksDone, bests } = review;
  const sections = [
    ...spendingSections(review, categories),
    section(t('common.tabs.Events'), eventLines(review)),
    section(t('review.goals.title'), [
      goals.length > 0 && goalsText(goals),
      ...goals.map(({ goal, met, missed }) =>
        t('review.goals.line', {
          title: goal.title,
          tally: t('review.goals.tally', { met, missed }),
        }),
      ),
    ]),
    section(t('tasks.title'), [
      tasksDone > 0 && t('review.routines.done', { count: tasksDone }),
      ...routines.map(({ title, kept, due, skipped }) =>
        t(`review.routines.${routineLine(due, skipped)}`, {
          title,
          kept,
          due,
          skipped,
        }),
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
          viewer,
          categories,
        );
        return pattern.kind === 'charge'
          ? sentence
          : `${sentence}${t('review.between')}${evidence}`;
      }),
    ),
  ];
  return {
    language: language(),
    range,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
};
