import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { BarChart } from '@components/charts';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { useViewer } from '@hooks/useViewer';

import { axisOf, LOOKS, periodMark, ticksOf } from './marks';

type PeriodBarsProps = {
  goal: Goal;
  periods: readonly GoalPeriod[];
  height?: number;
};

/** A bar for each period, under the line of the target that it had. */
export const PeriodBars = ({
  goal,
  periods,
  height,
}: PeriodBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const viewer = useViewer();
  const bars = periods.map(period => ({
    ...periodMark(goal, viewer, period),
    ...ticksOf(goal.period, period.range.from),
    parts: [
      {
        value: period.value,
        color: colors[LOOKS[period.outcome].tone],
        isFaded: period.outcome === 'missed',
      },
    ],
    target: period.target,
  }));
  const legend = (['met', 'missed', 'open'] as const)
    .filter(outcome => periods.some(period => period.outcome === outcome))
    .map(outcome => ({
      label: t(`goals.outcomes.${outcome}`),
      color: colors[LOOKS[outcome].tone],
      look: outcome === 'missed' ? ('faded' as const) : undefined,
    }));

  return (
    <BarChart
      bars={bars}
      height={height}
      initialKey={bars[bars.length - 1]?.key}
      axis={axisOf(goal)}
      legend={legend}
      targetLabel={t(goal.kind === 'spend' ? 'goals.limit' : 'goals.target')}
    />
  );
};
