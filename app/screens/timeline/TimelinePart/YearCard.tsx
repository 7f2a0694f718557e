import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { optionsOf, Card, Segmented, Stepper } from '@components';
import { DayCalendar, periodName } from '@components/charts';
import { format } from '@config/format';
import { type Day, yearRange } from '@domain/dates/days';
import { calendarOf, type Shade, shadesFor } from '@domain/timeline/calendar';
import type { TimelineFilter } from '@domain/timeline/filter';
import { firstMonthOf } from '@domain/timeline/matches';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { RateOffer } from '../../rates/RateOffer';

export type YearView = { year: number; shade: Shade };

type YearCardProps = {
  filter: TimelineFilter;
  view: YearView;
  onChange: (view: YearView) => void;
  onOpen: (day: Day) => void;
};

/** A year of whatever the search and filters find. */
export const YearCard = ({
  filter,
  view: { year, shade: chosen },
  onChange,
  onOpen,
}: YearCardProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const shades = shadesFor(filter);
  const shade = shades.includes(chosen) ? chosen : shades[0];
  const { values, spent, spentByDay, events } = useMemo(
    () => calendarOf(ledger, viewer, filter, year, shade),
    [ledger, viewer, filter, year, shade],
  );
  const range = yearRange(year);

  const textOf = (count: number): string =>
    shade === 'spending'
      ? format.money(count, viewer.currency)
      : t(shade === 'events' ? 'timeline.events' : 'timeline.matches', {
          count,
        });
  const summary = {
    spending: format.total(spent),
    events: textOf(events),
    activity: t('timeline.activeDays', { count: values.size }),
  }[shade];

  return (
    <>
      <Card>
        {shades.length > 1 && (
          <Segmented
            label={t('timeline.shade')}
            options={optionsOf(shades, 'timeline.shades')}
            value={shade}
            onChange={next => onChange({ year, shade: next })}
          />
        )}
        <Stepper
          title={periodName({ unit: 'year', anchor: `${year}-01` })}
          note={summary}
          back={{
            label: t('insights.range.back.year'),
            disabled: (firstMonthOf(ledger) ?? viewer.today) >= `${year}-01`,
          }}
          forward={{
            label: t('insights.range.forward.year'),
            disabled: range.to >= viewer.today,
          }}
          onStep={step => onChange({ year: year + step, shade: chosen })}
        />
        <DayCalendar
          range={range}
          weekStart={viewer.weekStart}
          initialKey={[...values.keys(), ...spentByDay.keys()].sort().pop()}
          valueOf={day => {
            if (day > viewer.today) {
              return { value: 0, text: t('insights.costs.stillAhead') };
            }
            const value = values.get(day) ?? 0;
            const paid = shade === 'spending' && spentByDay.get(day);
            return { value, text: paid ? format.total(paid) : textOf(value) };
          }}
          open={{
            label: t('insights.open'),
            onPress: ({ key }) => onOpen(key),
          }}
        />
      </Card>
      <RateOffer total={spent} />
    </>
  );
};
