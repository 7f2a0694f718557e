import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { ChartCard, SpanChart } from '@components/charts';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import { bestStreaks } from '@domain/goals/streaks';
import { daysCounted, sumOf } from '@domain/goals/sum';

import { countedText, spanText } from '../words';
import type { HistoryProps } from './history';

const ROWS = 5;

export const StreaksCard = memo(
  ({ report, queryWithin }: HistoryProps): ReactNode => {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const { goal, periods, state } = report;
    const spans = bestStreaks(periods, ROWS).map(streak => {
      const days = daysCounted(streak.periods);
      const span = spanText(goal, streak.periods.length);
      const isRunning = streak.isCurrent && state === 'active';
      const label = isRunning ? t('goals.streaks.running', { span }) : span;
      const within = periods.filter(
        ({ counted }) => counted.from >= days.from && counted.to <= days.to,
      );
      return {
        key: days.from,
        days,
        label,
        title: format.range(days),
        text: joined(label, countedText(goal, sumOf(within))),
        query: queryWithin(days),
        color: isRunning ? colors.accent : colors.gold,
      };
    });
    const [from] = spans.map(({ days }) => days.from).sort();

    return (
      <ChartCard
        title={t('goals.streaks.title')}
        hint={spans.length > 0 ? undefined : t('goals.streaks.soon')}>
        {spans.length > 0 && (
          <SpanChart
            range={{ from, to: daysCounted(periods).to }}
            spans={spans}
          />
        )}
      </ChartCard>
    );
  },
);
