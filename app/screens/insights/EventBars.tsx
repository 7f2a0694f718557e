import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint } from '@components';
import { type Bar, BarChart } from '@components/charts';
import { countText, layersText } from '@components/reportWords';
import { EVENT_KINDS } from '@domain/entities/event';
import { columnsOf, reachOf } from '@domain/reports/columns';
import { eventsByMonth } from '@domain/reports/events';
import { upTo } from '@domain/reports/period';
import { pastEvents } from '@domain/reports/records';
import type { Report } from '@hooks/useReport';

import { focusOf, namesOf, NUMBER_AXIS } from './columnMarks';
import { Nudge } from './Nudge';
import { useKindColors } from './useKindColors';

type EventBarsProps = { report: Report };

/** Events per month, stacked by kind. */
export const EventBars = ({ report }: EventBarsProps): ReactNode => {
  const { t } = useTranslation();
  const colors = useKindColors();
  const { ledger, viewer, period } = report;

  const events = pastEvents(ledger, viewer, { range: reachOf(period) });
  if (events.length === 0) {
    return <Nudge kind="event" text={t('insights.empty.events')} />;
  }

  const byMonth = eventsByMonth(events);
  const columns = columnsOf(period, viewer.today, byMonth.keys());
  const kinds = EVENT_KINDS.filter(kind =>
    events.some(event => event.kind === kind),
  );
  const bars = columns.map((column): Bar => {
    const within = column.months.flatMap(month => byMonth.get(month) ?? []);
    const layers = kinds
      .map(kind => ({
        kind,
        value: within.filter(event => event.kind === kind).length,
        color: colors[kind],
      }))
      .filter(({ value }) => value > 0);
    return {
      ...namesOf(column),
      text: countText('events', within.length),
      query:
        within.length > 0
          ? {
              of: 'events',
              done: true,
              range: upTo(column.range, viewer.today),
            }
          : undefined,
      detail: layersText(
        layers.map(({ kind, value }) => [countText(kind, value)]),
      ),
      parts: layers,
    };
  });

  return (
    <>
      <BarChart
        bars={bars}
        axis={NUMBER_AXIS}
        height={160}
        legend={kinds.map(kind => ({
          label: t(`insights.kinds.${kind}`),
          color: colors[kind],
        }))}
        initialKey={focusOf(columns, report)}
      />
      {events.length === 1 && <Hint>{t('insights.sparse.events')}</Hint>}
    </>
  );
};
