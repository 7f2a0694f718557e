import { memo, type ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Stepper } from '@components';
import {
  ChartCard,
  type LegendItem,
  type YearCell,
  YearGrid,
} from '@components/charts';
import { format } from '@config/format';
import {
  addMonths,
  isWithin,
  monthOf,
  monthRange,
  overlap,
} from '@domain/dates/days';
import type { GoalOutcome } from '@domain/goals/outcome';
import { daysCounted } from '@domain/goals/sum';
import { useViewer } from '@hooks/useViewer';

import { periodMark } from '../marks';
import { countedText } from '../words';
import type { HistoryProps } from './history';

type YearCardProps = HistoryProps & {
  yearsBack: number;
  onYearsBack: (years: number) => void;
};

const CELL_LOOKS: Partial<Record<GoalOutcome, YearCell['look']>> = {
  met: 'filled',
  missed: 'outlined',
};

/** Twelve months of a goal, date by date. A period longer than a row is shown by its days. */
export const YearCard = memo(
  ({
    report: { goal, periods },
    queryWithin,
    yearsBack,
    onYearsBack,
  }: YearCardProps): ReactNode => {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const viewer = useViewer();
    const life = daysCounted(periods);
    const began = monthOf(life.from);
    const last = addMonths(life.to, -12 * yearsBack);
    const earliest = addMonths(last, -11);
    const first = earliest > began ? earliest : began;
    const range = {
      from: `${first < last ? first : last}-01`,
      to: monthRange(last).to,
    };
    const shown = periods.filter(period => overlap(period.range, range));
    const added = shown.flatMap(period =>
      period.added.flatMap(each =>
        isWithin(each.day, range) ? { ...each, period } : [],
      ),
    );
    const isByDay = goal.period === 'year' || goal.period === 'once';
    const cells: YearCell[] = isByDay
      ? added.map(({ day, amount, period }) => ({
          key: day,
          days: { from: day, to: day },
          look: 'filled',
          title: format.fullDate(day),
          text: countedText(goal, { ...period, value: amount, leftOut: [] }),
          query: queryWithin({ from: day, to: day }),
        }))
      : shown.map(period => ({
          ...periodMark(goal, viewer, period),
          days: period.range,
          look: CELL_LOOKS[period.outcome] ?? 'plain',
        }));
    const monthText = (day: string): string =>
      t('insights.range.shown.month', {
        year: day.slice(0, 4),
        month: format.monthShort(day),
      });
    const legend: LegendItem[] = [
      { label: t('goals.outcomes.met'), color: colors.goodFill },
      { label: t('goals.outcomes.missed'), color: colors.danger, look: 'ring' },
      { label: t('goals.logged'), color: colors.muted, look: 'dot' },
    ];

    return (
      <ChartCard title={t('goals.calendar')}>
        {(yearsBack > 0 || first > began) && (
          <Stepper
            title={`${monthText(range.from)} – ${monthText(last)}`}
            back={{
              label: t('insights.range.back.year'),
              disabled: first <= began,
            }}
            forward={{
              label: t('insights.range.forward.year'),
              disabled: yearsBack === 0,
            }}
            onStep={step => onYearsBack(yearsBack - step)}
          />
        )}
        <YearGrid
          range={range}
          cells={cells}
          color={isByDay ? colors.accent : colors.goodFill}
          dots={added.filter(
            ({ period }) => goal.period !== 'day' || period.outcome !== 'met',
          )}
          legend={isByDay ? [] : legend}
        />
      </ChartCard>
    );
  },
);
