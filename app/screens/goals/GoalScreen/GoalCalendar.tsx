import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Card, Segmented } from '@components';
import { DayCalendar, type DayValue, usePeriodName } from '@components/charts';
import { Stepper } from '@components/Stepper/Stepper';
import { type Day, monthOf } from '@domain/dates/days';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { rangeOf, shiftPeriod } from '@domain/reports/period';
import { useViewer } from '@hooks/useViewer';

import { LOOKS, periodMark } from '../marks';

type GoalCalendarProps = { goal: Goal; periods: readonly GoalPeriod[] };

const UNITS = ['month', 'year'] as const;

/** A daily goal's days: a met one is a full square, and a missed one a small one. */
export const GoalCalendar = ({
  goal,
  periods,
}: GoalCalendarProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const viewer = useViewer();
  const nameOf = usePeriodName();
  const first = periods[0].range.from;
  const last = periods[periods.length - 1].range.from;
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('month');
  const [anchor, setAnchor] = useState(monthOf(last));
  const range = rangeOf({ unit, anchor });
  const byDay = useMemo(
    () => new Map(periods.map(period => [period.range.from, period])),
    [periods],
  );

  const valueOf = (day: Day): DayValue => {
    const period = byDay.get(day);
    if (!period) {
      return { value: 0, text: t('goals.notCounted') };
    }
    const { text, query } = periodMark(goal, viewer, period);
    const { sign, tone } = LOOKS[period.outcome];
    const level = { good: 4, open: 2, bad: 1, late: 0, none: 0 }[sign];
    return { text, query, value: period.value, level, color: colors[tone] };
  };

  return (
    <Card>
      <Segmented
        label={t('goals.calendar')}
        options={UNITS.map(value => ({
          value,
          label: t(`insights.range.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
      />
      <Stepper
        title={nameOf({ unit, anchor })}
        back={{
          label: t(`insights.range.back.${unit}`),
          disabled: range.from <= first,
        }}
        forward={{
          label: t(`insights.range.forward.${unit}`),
          disabled: range.to >= last,
        }}
        onStep={step => setAnchor(shiftPeriod({ unit, anchor }, step).anchor)}
      />
      <DayCalendar
        range={range}
        weekStart={viewer.weekStart}
        valueOf={valueOf}
        initialKey={last < range.to ? last : range.to}
      />
    </Card>
  );
};
