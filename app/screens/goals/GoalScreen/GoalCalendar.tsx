import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Card } from '@components';
import { DayCalendar, type DayValue, RangeControl } from '@components/charts';
import { type Day, isWithin, monthOf } from '@domain/dates/days';
import type { Goal } from '@domain/entities/goal';
import { type GoalPeriod, periodQuery } from '@domain/goals/history';
import { type Period, rangeOf } from '@domain/reports/period';
import { useViewer } from '@hooks/useViewer';

import { LOOKS } from '../marks';
import { resultText } from '../words';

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
  const last = periods[periods.length - 1].range.from;
  const [shown, setShown] = useState<Period>({
    unit: 'month',
    anchor: monthOf(last),
  });
  const range = rangeOf(shown);
  const byDay = useMemo(
    () => new Map(periods.map(period => [period.range.from, period])),
    [periods],
  );

  const valueOf = (day: Day): DayValue => {
    const period = byDay.get(day);
    if (!period) {
      return { value: 0, text: t('goals.notCounted') };
    }
    const text = resultText(goal, period);
    const query = periodQuery(goal, viewer, period);
    const { sign, tone } = LOOKS[period.outcome];
    const level = { good: 4, open: 2, bad: 1, late: 0, none: 0 }[sign];
    return { text, query, value: period.value, level, color: colors[tone] };
  };

  return (
    <Card>
      <RangeControl
        units={UNITS}
        period={shown}
        today={viewer.today}
        onChange={setShown}
      />
      <DayCalendar
        range={range}
        weekStart={viewer.weekStart}
        valueOf={valueOf}
        initialKey={isWithin(last, range) ? last : range.to}
      />
    </Card>
  );
};
