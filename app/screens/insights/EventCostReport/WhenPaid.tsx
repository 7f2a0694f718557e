import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Text } from '@components';
import { ChartCard, SplitBar, type SplitPart } from '@components/charts';
import { amountText } from '@components/reportWords';
import { format } from '@config/format';
import { hasEnded } from '@domain/events/list';
import type { Budget } from '@domain/goals/budget';
import { hasMoney } from '@domain/money/total';
import { PHASES, phasesOf } from '@domain/reports/eventCost';

import { useCategoryNames } from '../useCategoryNames';
import type { EventMoney } from './useEventMoney';

type WhenPaidProps = EventMoney & {
  budget: Budget | null;
  /** False while whole costs are shown, of which the budget counts only a share. */
  drawsBudget: boolean;
};

const verdictOf = ({ left, spent }: Budget, isOver: boolean): string => {
  if (left === null) {
    return t('insights.event.budget.noRate');
  }
  const within = isOver ? 'under' : 'left';
  return left === 0
    ? t('insights.event.budget.exact')
    : t(`insights.event.budget.${left < 0 ? 'over' : within}`, {
        amount: amountText(Math.abs(left), spent),
      });
};

/** An event's whole cost, with what was paid beforehand and afterwards set apart, against its budget. */
export const WhenPaid = ({
  ledger,
  viewer,
  event,
  counting,
  budget,
  drawsBudget,
}: WhenPaidProps): ReactNode => {
  const navigation = useNavigation();
  const { colors } = useUnistyles().theme;
  const namesIn = useCategoryNames();

  const phases = phasesOf(ledger, viewer, event, counting);
  if (!budget && !hasMoney(phases.before) && !hasMoney(phases.after)) {
    return null;
  }
  const tints = {
    before: colors.muted,
    during: colors.accent,
    after: colors.gold,
  };
  const parts = PHASES.filter(phase => hasMoney(phases[phase])).map(
    (phase): SplitPart => {
      const { amount, range } = phases[phase];
      return {
        key: phase,
        title: t(`insights.event.paid.${phase}`),
        text: format.total(phases[phase]),
        detail: namesIn(phases[phase]),
        query: { of: 'costs', ...counting, eventId: event.id, range },
        value: amount,
        color: tints[phase],
      };
    },
  );
  if (!budget) {
    return (
      <ChartCard title={t('insights.event.whenPaid')}>
        <SplitBar parts={parts} />
      </ChartCard>
    );
  }

  const { goal, limit, spent, left } = budget;
  const amount = format.money(limit.amount, limit.currency);
  return (
    <ChartCard
      title={t('insights.event.budget.title')}
      hint={
        spent.isShared
          ? t('insights.event.budget.yourShare', { amount })
          : undefined
      }
      link={{
        label: t('insights.event.budget.open'),
        onPress: () => navigation.navigate('Goal', { id: goal.id }),
      }}>
      <Text variant="strong" tone={(left ?? 0) < 0 ? 'danger' : 'text'}>
        {verdictOf(budget, hasEnded(event, viewer))}
      </Text>
      <SplitBar
        parts={parts}
        limit={
          drawsBudget
            ? {
                value: limit.amount,
                text: t('insights.event.budget.limit', { amount }),
              }
            : undefined
        }
      />
    </ChartCard>
  );
};
