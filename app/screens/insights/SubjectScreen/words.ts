import { t } from 'i18next';

import {
  countedName,
  countText,
  joined,
  rangeName,
} from '@components/reportWords';
import { format } from '@config/format';
import type { Day } from '@domain/dates/days';
import type { Gaps } from '@domain/reports/recency';
import type { Span } from '@domain/subjects/span';
import type { Monthly } from '@domain/subjects/trend';

import type { Fact } from './Facts';
import type { SubjectView } from './view';

export const spanName = (span: Span, today: Day): string => {
  if (span.unit === 'days') {
    return rangeName(span.range);
  }
  return span.unit === 'pastYear'
    ? t('subject.pastYear')
    : countedName(span, today);
};

export const sinceText = ({ daysSince }: Gaps): string =>
  daysSince < 2
    ? t(daysSince === 0 ? 'common.today' : 'common.yesterday')
    : t('subject.ago', { days: countText('days', daysSince) });

export const gapText = ({ daysSince, usualGap }: Gaps): string =>
  usualGap === null
    ? t('subject.gap.none')
    : t(daysSince > usualGap ? 'subject.gap.overdue' : 'subject.gap.usual', {
        days: countText('days', usualGap),
      });

/** From an average month: `About 2.5 a month`, `About 9 a year`. */
export const oftenText = (aMonth: number): string =>
  aMonth >= 1
    ? t('subject.often.month', { number: format.number(aMonth, 1) })
    : t('subject.often.year', {
        number: format.number(aMonth * 12, aMonth * 12 < 2 ? 1 : 0),
      });

/** When last, and the usual gap. */
export const rhythmFacts = (rhythm: Gaps | null): Fact[] => [
  { label: t('subject.facts.last'), value: rhythm && sinceText(rhythm) },
  {
    label: t('subject.facts.gap'),
    value: rhythm?.usualGap ? countText('days', rhythm.usualGap) : null,
  },
];

/** `¥4,200 a month in the last 6 full months, ¥3,100 in the first 6` */
export const halvesText = (
  { trend }: Monthly,
  textOf: (average: number) => string,
): string | null =>
  trend &&
  t('subject.halves', {
    number: format.number(trend.count),
    later: textOf(trend.later),
    earlier: textOf(trend.earlier),
  });

/** The title of a part's page names the whole too, unless that is all costs or all events. */
export const partTitle = (
  { title, subject }: SubjectView,
  name: string,
): string =>
  Object.keys(subject).some(key => key !== 'of') && name !== title
    ? joined(title, name)
    : name;
