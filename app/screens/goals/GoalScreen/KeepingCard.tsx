import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { ChartCard, LineChart } from '@components/charts';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import {
  LEAST_RESULTS,
  type ResultRun,
  successRateOf,
} from '@domain/goals/successRate';

import { ticksOf } from '../marks';
import { spanText } from '../words';
import type { HistoryProps } from './history';

const MOST_DATED_DAYS = 270;

const shareOf = ({ met, of }: ResultRun): number => met / of;

/** How well a goal is being kept, smoothed so that one bad week does not hide the drift. */
export const KeepingCard = memo(
  ({ report: { goal, periods }, queryWithin }: HistoryProps): ReactNode => {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const { line, before } = successRateOf(goal, periods);
    const now = line[line.length - 1];
    const title = t('goals.keeping.title');
    if (!now) {
      const span = spanText(goal, LEAST_RESULTS);
      return (
        <ChartCard title={title} hint={t('goals.keeping.soon', { span })} />
      );
    }
    const drawn = lengthOf({ from: line[0].days.to, to: now.days.to });
    const isDated = goal.period !== 'month' && drawn <= MOST_DATED_DAYS;
    const step = goal.period === 'year' ? 'year' : isDated ? 'day' : 'month';
    const trendOf = ({ met }: ResultRun) => {
      if (met === now.met) {
        return 'level';
      }
      return met < now.met ? 'up' : 'down';
    };

    return (
      <ChartCard
        title={title}
        hint={t(`goals.keeping.${before ? trendOf(before) : 'lately'}`, {
          span: spanText(goal, now.of),
          share: format.percent(shareOf(now)),
          before: before && format.percent(shareOf(before)),
        })}>
        <LineChart
          height={160}
          initialKey={now.days.to}
          axis={{ format: format.percent, leastStep: 0.5, reach: 1 }}
          marks={line.map(({ days, met, of }) => ({
            key: days.to,
            title: format.range(days),
            text: t('goals.shareMet', { met, total: of }),
            query: queryWithin(days),
            ...ticksOf(step, days.to, line.length),
          }))}
          lines={[
            {
              label: title,
              color: colors.goodFill,
              look: 'line',
              isSmooth: true,
              values: line.map(shareOf),
            },
          ]}
        />
      </ChartCard>
    );
  },
);
