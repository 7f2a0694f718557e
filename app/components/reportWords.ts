import { t } from 'i18next';

import { format } from '@config/format';
import { type Day, type DayRange, monthOf } from '@domain/dates/days';
import type { EventKind, LifeEvent } from '@domain/entities/event';
import type { Measure } from '@domain/reports/dimensions';
import type { EventFigures, Facet, FacetValue } from '@domain/reports/events';
import type { Doubt } from '@domain/reports/grounds';
import {
  ALL_TIME,
  type Change,
  countedRange,
  type Period,
  rangeOf,
} from '@domain/reports/period';
import { hasMoney, type Total } from '@domain/money/total';
import type { TaskRates } from '@domain/reports/tasks';

import { periodName } from './charts';

type Part = string | false | null | undefined;

export const joined = (...parts: Part[]): string =>
  parts.filter(Boolean).join(' · ');

/** `Home ¥81,000 · Fun ¥3,150`, never broken within a pair. */
export const layersText = (layers: readonly (readonly string[])[]): string =>
  joined(...layers.map(layer => layer.join(' ').replace(/ /g, '\u00a0')));

/** `January 2027 so far`, while it runs. */
export const countedName = (period: Period, today: Day): string =>
  period.unit !== 'all' && countedRange(period, today).to < rangeOf(period).to
    ? t('insights.soFar', { period: periodName(period) })
    : periodName(period);

/** A whole month or year by its name, and anything else by its days. */
export const rangeName = (range: DayRange): string => {
  if (range.from === ALL_TIME.from) {
    return t('subject.until', { day: format.date(range.to) });
  }
  const whole = (['month', 'year'] as const)
    .map(unit => ({ unit, anchor: monthOf(range.from) }))
    .find(
      period =>
        rangeOf(period).from === range.from && rangeOf(period).to === range.to,
    );
  return whole ? periodName(whole) : format.range(range);
};

/** Why a comparison is not made. */
export const doubtText = ({ reason, range }: Doubt): string =>
  t(`insights.doubt.${reason}`, { period: rangeName(range) });

/** `¥62,400`, marked ≈ where a rate went into it. */
export const amountText = (
  amount: number,
  { currency, approximate }: Pick<Total, 'currency' | 'approximate'>,
): string =>
  `${approximate && amount !== 0 ? '≈\u00a0' : ''}${format.money(amount, currency)}`;

/** `and €340`, or nothing. */
export const leftOutText = ({ leftOut }: Total): string =>
  leftOut.length > 0
    ? t('insights.and', { amount: format.moneys(leftOut) })
    : '';

/** `¥8,000 and €340`, or nothing where nothing was paid. */
export const totalText = (total: Total): string =>
  hasMoney(total) ? format.total(total) : '';

/** Not a rise from zero, nor a change that would read 0%. */
export const isPercent = (ratio: number | null): ratio is number =>
  ratio !== null && Math.abs(ratio) >= 0.005;

/** `¥1,200 (12%)`, either way. */
export const changeSize = (
  { difference, ratio }: Change,
  total: Pick<Total, 'currency' | 'approximate'>,
): string => {
  const amount = amountText(Math.abs(difference), total);
  return isPercent(ratio)
    ? t('insights.change.by', {
        amount,
        percent: format.percent(Math.abs(ratio)),
      })
    : amount;
};

/** `¥1,200 (12%) more than Dec 1 – 6` */
export const changeSentence = (
  change: Change,
  total: Pick<Total, 'currency' | 'approximate'>,
  other: string,
): string =>
  change.difference === 0
    ? t('insights.change.same', { other })
    : t(`insights.change.${change.difference > 0 ? 'more' : 'less'}`, {
        by: changeSize(change, total),
        other,
      });

export const countText = (
  noun: 'costs' | 'events' | 'tasks' | 'goal-entries' | 'days' | EventKind,
  count: number,
): string =>
  t(`insights.count.${noun}`, { count, number: format.number(count) });

export const starsText = (rating: number): string =>
  `★\u00a0${format.number(rating, 1)}`;

/** An event's place, unless its title names it already. */
export const placeBeside = ({ title, place }: LifeEvent): string =>
  title.includes(place.trim()) ? '' : place;

export const measureText = ({ value, unit }: Measure): string =>
  `${format.number(value)} ${unit}`.trim();

export const valueName = (facet: Facet, { key, label }: FacetValue): string =>
  facet.by === 'kind' ? t(`insights.kinds.${key as EventKind}`) : label;

export const doneText = ({ done, counted }: TaskRates): string =>
  t('insights.tasks.doneOf', {
    done: format.number(done),
    counted: format.number(counted),
  });

type EventMeasure = 'count' | 'days' | 'rating' | 'total' | 'typical';

/** Each figure of a group of events with its unit, or '' where it has none. */
export const figureTexts = ({
  count,
  days,
  rating,
  total,
  typical,
}: EventFigures): Record<EventMeasure, string> => ({
  count: countText('events', count),
  days: countText('days', days),
  rating: rating === null ? '' : starsText(rating),
  total: totalText(total),
  typical:
    typical === null
      ? ''
      : t('insights.events.typically', { amount: amountText(typical, total) }),
});
