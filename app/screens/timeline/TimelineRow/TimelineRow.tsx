import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { ListHeading, Row } from '@components';
import { inPaidCurrency } from '@domain/money/total';
import { useFormat } from '@hooks/useFormat';

import { CostRow } from '../../costs/CostRow';
import { EventRow } from '../../events/EventRow';
import { CheckInRow } from '../../goals/CheckInRow';
import { progressText } from '../../goals/words';
import type { ListRow } from './rows';

type TimelineRowProps = { row: ListRow };

export const TimelineRow = ({ row }: TimelineRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { colors } = useUnistyles().theme;

  switch (row.type) {
    case 'day': {
      const spent = inPaidCurrency(row.spent);
      return (
        <ListHeading
          title={format.day(row.day)}
          value={spent.amount !== 0 ? format.total(spent) : undefined}
        />
      );
    }
    case 'event':
      return <EventRow event={row.event} isUnderDay />;
    case 'cost': {
      const { cost, mine: amount, currency, approximate } = row.line;
      return <CostRow cost={cost} part={{ amount, currency, approximate }} />;
    }
    case 'checkIn':
      return <CheckInRow entry={row.entry} />;
    case 'task':
      return (
        <Row
          icon="checkmark-outline"
          iconColor={colors.good}
          title={row.task.title}
          accessibilityLabel={`${row.task.title}, ${t('timeline.done')}`}
          onPress={() => navigation.navigate('TaskEditor', { id: row.task.id })}
        />
      );
    case 'reached': {
      const { goal, period } = row.reached;
      const news = goal.kind === 'spend' ? 'kept' : 'reached';
      return (
        <Row
          icon="trophy-outline"
          iconColor={colors.gold}
          title={goal.title}
          subtitle={`${t(`timeline.${news}`)} · ${progressText(goal, period)}`}
          onPress={() => navigation.navigate('Goal', { id: goal.id })}
        />
      );
    }
  }
};
