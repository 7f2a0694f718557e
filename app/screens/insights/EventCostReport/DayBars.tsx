import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { type Bar, BarChart } from '@components/charts';
import { rangeName } from '@components/reportWords';
import { format } from '@config/format';
import { hasMoney } from '@domain/money/total';
import type { EventSlice } from '@domain/reports/eventCost';
import type { Query } from '@domain/reports/query';

import { moneyAxis } from '../columnMarks';

type DayBarsProps = {
  slices: readonly EventSlice[];

  query: Query;
};

/** An event's cost day by day, with what was paid before and after it. */
export const DayBars = ({ slices, query }: DayBarsProps): ReactNode => {
  const { t } = useTranslation();

  const namesOf = ({
    when,
    range,
  }: EventSlice): Pick<Bar, 'title' | 'tick'> => {
    switch (when) {
      case 'day':
        return {
          title: format.fullDate(range.from),
          tick: format.monthDay(range.from),
        };
      case 'month':
        return { title: rangeName(range), tick: format.monthShort(range.from) };
      case 'years':
        return { title: rangeName(range), tick: range.from.slice(0, 4) };
      default:
        return {
          title: t(`insights.event.paid.${when}`),
          tick: t(`insights.event.${when}`),
        };
    }
  };
  const bars = slices.map((slice): Bar => ({
    ...namesOf(slice),
    key: slice.range.from,
    text: format.total(slice),
    query: hasMoney(slice) ? { ...query, range: slice.range } : undefined,
    parts: [{ value: slice.amount }],
  }));
  const dearest = slices.reduce((most, slice) =>
    slice.amount > most.amount ? slice : most,
  );

  return (
    <BarChart
      bars={bars}
      axis={moneyAxis(dearest.currency)}
      height={140}
      initialKey={dearest.range.from}
    />
  );
};
