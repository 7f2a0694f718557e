import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { type Bar, BarChart, ChartCard } from '@components/charts';
import { rangeName } from '@components/reportWords';
import { format } from '@config/format';
import { isWithin, weekdayOf } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import { phasesOf, slicesOf } from '@domain/reports/eventCost';

import { moneyAxis } from '../columnMarks';
import { useLayers } from '../useLayers';
import type { EventMoney } from './useEventMoney';

type DayBarsProps = EventMoney & {
  /** What the budget leaves for a day. */
  limit: number | null | undefined;
};

const MOST_WEEKDAYS = 7;

/** An event's own days, stacked by category. A flight paid beforehand is not among them to flatten the rest. */
export const DayBars = ({
  ledger,
  viewer,
  event,
  counting,
  limit,
}: DayBarsProps): ReactNode => {
  const { t } = useTranslation();
  const layersOf = useLayers();

  const slices = slicesOf(ledger, viewer, event, counting);
  const { before, during, after } = phasesOf(ledger, viewer, event, counting);
  if (slices.length < 2 || during.byCategory.size === 0) {
    return null;
  }
  const layers = layersOf(during);
  const target = slices[0].when === 'day' ? limit : null;
  const bars = slices.map((slice): Bar => {
    const { when, range } = slice;
    const ticks = {
      day: format.monthDay(range.from),
      month: format.monthShort(range.from),
      years: range.from.slice(0, 4),
    };
    return {
      key: range.from,
      title: when === 'day' ? format.fullDate(range.from) : rangeName(range),
      tick:
        when === 'day' && slices.length <= MOST_WEEKDAYS
          ? format.weekday(weekdayOf(range.from), 'short')
          : ticks[when],
      text: format.total(slice),
      detail: layers.detailOf(slice),
      query: slice.totalByCategory.size
        ? { of: 'costs', ...counting, eventId: event.id, range }
        : undefined,
      parts: layers.partsOf(slice),
      target,
    };
  });
  const focus =
    slices.find(({ range }) => isWithin(viewer.today, range)) ??
    slices.reduce((most, slice) => (slice.amount > most.amount ? slice : most));

  return (
    <ChartCard
      title={t('insights.event.perDay')}
      hint={
        hasMoney(before) || hasMoney(after)
          ? t('insights.event.duringOnly')
          : undefined
      }>
      <BarChart
        bars={bars}
        axis={moneyAxis(counting.currency)}
        legend={layers.legend}
        targetLabel={
          target
            ? t('insights.event.budget.aDay', {
                amount: format.money(target, counting.currency),
              })
            : undefined
        }
        initialKey={focus.range.from}
      />
    </ChartCard>
  );
};
