import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { type Bar, BarChart, type Mark } from '@components/charts';
import { rangeName } from '@components/reportWords';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { groupPeriods, stepOfBars } from '@domain/goals/steps';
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

/** From the axis outward, each with its name in the legend. */
const LAYERS = [
  { tone: LOOKS.met.tone, name: 'goals.outcomes.met' },
  { tone: LOOKS.missed.tone, name: 'goals.outcomes.missed', isFaded: true },
  { tone: LOOKS.open.tone, name: 'goals.outcomes.open' },
  { tone: LOOKS.partial.tone, name: 'goals.undecided' },
] as const;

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
  const step = stepOfBars(goal, periods);
  const groups = groupPeriods(periods, step, viewer.weekStart);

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
      parts: LAYERS.map(layer => ({
        ...layer,
        value: sumOf(layers.get(layer.tone) ?? []).value,
        color: colors[layer.tone],
      })),
      target: group.reduce((sum, { target }) => sum + target, 0),
    };
  });
  const legend = LAYERS.filter((_, index) =>
    bars.some(({ parts }) => parts[index].value !== 0),
  ).map(layer => ({
    label: t(layer.name),
    color: colors[layer.tone],
    look: 'isFaded' in layer ? ('faded' as const) : undefined,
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
