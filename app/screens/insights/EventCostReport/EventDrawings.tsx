import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import type { LifeEvent } from '@domain/entities/event';
import { budgetOf } from '@domain/goals/budget';
import { budgetFor } from '@domain/goals/dates';

import { BasisSwitch } from '../CountingSwitch/CountingSwitch';
import { AmongItsKind } from './AmongItsKind';
import { DayBars } from './DayBars';
import { useEventMoney } from './useEventMoney';
import { WhenPaid } from './WhenPaid';

type EventDrawingsProps = { event: LifeEvent };

/** Was it worth it? Its cost against the budget, its days, and its place among its kind. */
export const EventDrawings = ({ event }: EventDrawingsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useEventMoney(event);
  const budget = budgetOf(money.ledger, money.viewer, event);
  // A budget is the viewer's own, so the drawings are in its currency.
  const planned = budget
    ? {
        ...money,
        counting: { ...money.counting, currency: budget.limit.currency },
      }
    : money;
  const isDrawn = money.counting.basis === 'mine' || !money.total.isShared;

  return (
    <>
      {money.total.isShared && <BasisSwitch />}
      <WhenPaid {...planned} budget={budget} drawsBudget={isDrawn} />
      <DayBars {...planned} limit={isDrawn ? budget?.aDay : null} />
      <AmongItsKind {...money} />
      {!budget && event.kind === 'trip' && (
        <Row
          chevron
          icon="flag-outline"
          title={t('insights.event.budget.set')}
          onPress={() =>
            navigation.navigate('GoalEditor', {
              draft: { ...budgetFor(event), title: event.title },
            })
          }
        />
      )}
    </>
  );
};
