import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Card } from '@components';
import { LineChart } from '@components/charts';
import { format } from '@config/format';
import type { Goal } from '@domain/entities/goal';
import { climbOf } from '@domain/goals/climb';
import { type GoalPeriod, periodQuery } from '@domain/goals/history';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { axisOf, ticksOf } from '../marks';
import { progressText } from '../words';

type ClimbChartProps = { goal: Goal; period: GoalPeriod };

/** A one-off goal's running total, against an even pace to its deadline. */
export const ClimbChart = ({ goal, period }: ClimbChartProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const ledger = useLedger();
  const viewer = useViewer();
  const { unit, steps } = climbOf(ledger, goal, viewer, period);
  const reached = steps.filter(({ total }) => total !== null);
  if (reached.length < 2) {
    return null;
  }

  return (
    <Card>
      <LineChart
        initialKey={reached[reached.length - 1].day}
        axis={axisOf(goal)}
        marks={steps.map(({ day, total }) => ({
          key: day,
          title: format.date(day),
          ...ticksOf(unit, day),
          ...(total === null
            ? { text: t('goals.ahead') }
            : {
                text: progressText(goal, { ...period, value: total }),
                query: periodQuery(goal, viewer, {
                  ...period,
                  counted: { from: period.range.from, to: day },
                }),
              }),
        }))}
        lines={[
          {
            label: t('goals.current.once'),
            color: colors.accent,
            look: 'line',
            values: steps.map(({ total }) => total),
          },
          {
            label: t(goal.endsOn ? 'goals.pace.even' : 'goals.target'),
            color: colors.text,
            look: 'dashed',
            values: steps.map(({ even }) => even),
          },
        ]}
      />
    </Card>
  );
};
