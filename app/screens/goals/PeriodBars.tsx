import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { type Bar, BarChart, type Mark } from '@components/charts';
import { rangeName } from '@components/reportWords';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { groupPeriods } from '@domain/goals/steps';
import { trackRecordOf } from '@domain/goals/streaks';
import { daysCounted, type QueryWithin, sumOf } from '@domain/goals/sum';
import { groupBy } from '@domain/group';
import { useViewer } from '@hooks/useViewer';

import { axisOf, LOOKS, periodMark, ticksOf } from './marks';
import { countedText, metInText } from './words';

type PeriodBarsProps = {
  goal: Goal;
  periods: readonly GoalPeriod[];
  queryWithin: QueryWithin;
  height?: number;
};

const MOST_BARS = 80;
const EXPLAINED = ['met', 'missed', 'open'] as const;
const LAYERS = ['good', 'danger', 'accent', 'placeholder'] as const;

/** A bar for each period under the line of the target that it had, or of many a bar for each few. */
export const PeriodBars = ({
  goal,
  periods,
  queryWithin,
  height,
}: PeriodBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const viewer = useViewer();
  const { step, groups } = groupPeriods(
    goal,
    periods,
    MOST_BARS,
    viewer.weekStart,
  );

  const groupMark = (group: GoalPeriod[]): Mark => {
    const days = daysCounted(group);
    const { met, missed } = trackRecordOf(group);
    return {
      key: days.from,
      title: rangeName(days),
      text: countedText(goal, sumOf(group)),
      detail: metInText(goal, met, met + missed),
      query: queryWithin(days),
    };
  };
  const bars = groups.map((group): Bar => {
    const layers = groupBy(group, ({ outcome }) => LOOKS[outcome].tone);
    return {
      ...(step === goal.period
        ? periodMark(goal, viewer, group[0])
        : groupMark(group)),
      ...ticksOf(step, group[0].range.from, groups.length),
      parts: LAYERS.map(tone => ({
        value: sumOf(layers.get(tone) ?? []).value,
        color: colors[tone],
        isFaded: tone === LOOKS.missed.tone,
      })),
      target: group.reduce((sum, { target }) => sum + target, 0),
    };
  });
  const legend = EXPLAINED.filter(outcome =>
    periods.some(period => period.outcome === outcome),
  ).map(outcome => ({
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
