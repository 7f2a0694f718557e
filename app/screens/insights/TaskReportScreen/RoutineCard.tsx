import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChartCard, OutcomeStrip, type Sign } from '@components/charts';
import { doneText, joined } from '@components/reportWords';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import { COUNTED_OUTCOMES, type RoutineHistory } from '@domain/reports/tasks';
import type { TaskOutcome } from '@domain/tasks/outcome';

type RoutineCardProps = {
  routine: RoutineHistory;
  range: DayRange;
};

export const SIGNS: Record<TaskOutcome, Sign> = {
  onTime: 'good',
  late: 'late',
  skipped: 'none',
  overdue: 'bad',
  missed: 'bad',
  open: 'open',
  undated: 'open',
};

/** A month of a daily routine shows whole. A longer history shows its end. */
const WHOLE = 31;
const LATEST = 30;

export const RoutineCard = ({
  routine: { seriesId, latest, days, rates, ended },
  range,
}: RoutineCardProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = latest;
  const shown = days.length > WHOLE ? days.slice(-LATEST) : days;

  const openAll = (): void =>
    navigation.navigate('Records', {
      title,
      query: {
        of: 'tasks',
        seriesId,
        range,
        outcomes: [...COUNTED_OUTCOMES, 'skipped'],
      },
    });

  return (
    <ChartCard
      title={title}
      hint={joined(
        rates.counted > 0 && doneText(rates),
        rates.onTime !== null &&
          t('insights.tasks.onTime', { percent: format.percent(rates.onTime) }),
        ended && t('insights.tasks.ended'),
        shown !== days && t('insights.tasks.lastShown', { number: LATEST }),
      )}
      link={{ label: t('insights.chart.records'), onPress: openAll }}>
      <OutcomeStrip
        marks={shown.map(({ day, outcome, task }) => ({
          key: task().id,
          title: format.fullDate(day),
          text: t(`insights.outcomes.${outcome}`),
          sign: SIGNS[outcome],
        }))}
        open={{
          label: t('insights.open'),
          onPress: ({ key }) => navigation.navigate('TaskEditor', { id: key }),
        }}
      />
    </ChartCard>
  );
};
