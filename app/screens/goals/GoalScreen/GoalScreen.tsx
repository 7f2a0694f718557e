import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  Gone,
  IconButton,
  ListHeading,
  ListScreen,
  Text,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import type { Goal, GoalEntry } from '@domain/entities/goal';
import { archiveGoal, restoreGoal } from '@domain/goals/archive';
import { type GoalPeriod, periodQuery } from '@domain/goals/history';
import { reportOf } from '@domain/goals/overview';
import { targetNow } from '@domain/goals/targets';
import { findRecord } from '@domain/ledger/table';
import { entriesOf } from '@domain/reports/records';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { CheckInRow } from '../CheckInRow';
import { PeriodBars } from '../PeriodBars';
import { useRuleText } from '../useRuleText';
import { ClimbChart } from './ClimbChart';
import { GoalCalendar } from './GoalCalendar';
import { GoalNotices } from './GoalNotices';
import { PeriodRow } from './PeriodRow';
import { ProgressCard } from './ProgressCard';
import { StreakFigures } from './StreakFigures';

type Item = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'entry'; entry: GoalEntry }
  | { type: 'period'; period: GoalPeriod }
);

type GoalPageProps = { stored: Goal };

const BARS = 12;

const under = (title: string, items: Item[]): Item[] =>
  items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];

const GoalDetails = ({ stored }: GoalPageProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const { save } = useRecordActions();
  const ledger = useLedger();
  const viewer = useViewer();
  const report = useMemo(
    () => reportOf(ledger, stored, viewer),
    [ledger, stored, viewer],
  );
  const { goal, state, periods, latest, pace } = report;
  const rule = useRuleText(goal);
  const isOnce = goal.period === 'once';

  const items = useMemo(() => {
    const entries =
      latest && goal.kind === 'checkIn'
        ? entriesOf(ledger, periodQuery(goal, viewer, latest))
        : [];
    const past = isOnce ? [] : periods.slice(0, pace ? -1 : undefined);
    return [
      ...under(
        t('goals.checkIn.list'),
        entries.map(entry => ({ type: 'entry', key: entry.id, entry })),
      ),
      ...under(
        t('goals.history'),
        past
          .reverse()
          .map(period => ({ type: 'period', key: period.range.from, period })),
      ),
    ];
  }, [t, ledger, viewer, goal, periods, latest, pace, isOnce]);

  const handleRestore = (): Promise<boolean> =>
    save('goals', restoreGoal(stored, viewer.today));

  const handleArchive = async (): Promise<void> => {
    if (await save('goals', archiveGoal(stored, viewer.today))) {
      notify(t('goals.archived'));
    }
  };

  const renderItem = (item: Item): ReactElement => {
    if (item.type === 'heading') {
      return <ListHeading title={item.title} />;
    }
    if (item.type === 'entry') {
      return <CheckInRow entry={item.entry} showDate />;
    }
    return <PeriodRow goal={goal} period={item.period} />;
  };

  return (
    <ListScreen
      title={goal.title}
      actions={
        <>
          {!goal.archived && (
            <IconButton
              icon="archive-outline"
              label={t('goals.archive')}
              onPress={handleArchive}
            />
          )}
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('GoalEditor', { id: goal.id })}
          />
        </>
      }
      footer={
        goal.kind === 'checkIn' && !goal.archived ? (
          <Button
            kind="main"
            label={t('goals.checkIn.title')}
            onPress={() =>
              navigation.navigate('CheckIn', { draft: { goalId: goal.id } })
            }
          />
        ) : null
      }
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
      header={
        <>
          <Text tone="muted">{rule.sentence(targetNow(goal, viewer))}</Text>
          {state === 'archived' && (
            <Banner
              icon="archive-outline"
              text={t('goals.archivedHint')}
              action={{ label: t('goals.restore'), onPress: handleRestore }}
            />
          )}
          <GoalNotices report={report} />
          {state === 'upcoming' && (
            <EmptyState
              icon="flag-outline"
              title={t('goals.startsOn', { date: format.date(goal.startsOn) })}
              hint={t(`goals.kindHints.${goal.kind}`)}
            />
          )}
          {latest && (pace || isOnce) && (
            <ProgressCard goal={goal} period={latest} pace={pace} />
          )}
          {latest && isOnce && <ClimbChart goal={goal} period={latest} />}
          {latest && !isOnce && <StreakFigures report={report} />}
          {latest && goal.period === 'day' && (
            <GoalCalendar goal={goal} periods={periods} />
          )}
          {goal.period !== 'day' && periods.length > 1 && (
            <Card>
              <PeriodBars goal={goal} periods={periods.slice(-BARS)} />
            </Card>
          )}
          {periods.length === 1 && latest?.value === 0 && (
            <Text tone="muted" align="center">
              {t(`goals.kindHints.${goal.kind}`)}
            </Text>
          )}
        </>
      }
    />
  );
};

export const GoalScreen = ({ route }: ScreenProps<'Goal'>): ReactNode => {
  const goal = findRecord(useLedger().goals, route.params.id);

  return goal ? <GoalDetails stored={goal} /> : <Gone />;
};
