import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  optionsOf,
  Banner,
  Button,
  EmptyState,
  Gone,
  IconButton,
  ListHeading,
  ListScreen,
  Segmented,
  Text,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import type { Goal, GoalEntry } from '@domain/entities/goal';
import { archiveGoal, restoreGoal } from '@domain/goals/archive';
import { type GoalPeriod, periodQuery } from '@domain/goals/history';
import { reportOf } from '@domain/goals/overview';
import { queriesOver } from '@domain/goals/sum';
import { targetNow } from '@domain/goals/terms';
import { findRecord } from '@domain/ledger/table';
import { entriesOf } from '@domain/reports/records';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { CheckInRow } from '../CheckInRow';
import { useRuleText } from '../useRuleText';
import { GoalNotices } from './GoalNotices';
import { KeepingCard } from './KeepingCard';
import { PeriodRow } from './PeriodRow';
import { PeriodsCard } from './PeriodsCard';
import { ProgressCard } from './ProgressCard';
import { StreakFigures } from './StreakFigures';
import { StreaksCard } from './StreaksCard';
import { TotalCard } from './TotalCard';
import { YearCard } from './YearCard';

type Item = { key: string } & (
  | { type: (typeof DRAWINGS)[number] }
  | { type: 'heading'; title: string }
  | { type: 'entry'; entry: GoalEntry }
  | { type: 'period'; period: GoalPeriod }
);

type GoalPageProps = { stored: Goal };

const DRAWINGS = ['total', 'periods', 'keeping', 'streaks', 'year'] as const;
const PARTS = ['charts', 'history'] as const;
const ONE_OFF_DRAWINGS = ['total', 'year'] as const;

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

  const isBlank = periods.length <= 1 && !periods[0]?.added.length;
  const [chosen, setChosen] = useState<(typeof PARTS)[number]>('charts');
  const hasList =
    !isBlank && (goal.kind === 'checkIn' || (!isOnce && periods.length > 1));
  const part = hasList ? chosen : 'charts';
  // Kept here, since the list recycles the drawings that scroll out of sight.
  const [range, setRange] = useState<number>();
  const [yearsBack, setYearsBack] = useState(0);
  const history = useMemo(
    () => ({
      report,
      queryWithin: queriesOver(ledger, report.goal, viewer, report.periods),
    }),
    [ledger, report, viewer],
  );

  const items = useMemo((): Item[] => {
    if (part === 'charts') {
      const drawings = isOnce ? ONE_OFF_DRAWINGS : DRAWINGS;
      return isBlank ? [] : drawings.map(type => ({ type, key: type }));
    }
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
        t('goals.results'),
        past
          .reverse()
          .map(period => ({ type: 'period', key: period.range.from, period })),
      ),
    ];
  }, [t, ledger, viewer, goal, periods, latest, pace, isOnce, isBlank, part]);

  const handleRestore = (): Promise<boolean> =>
    save('goals', restoreGoal(stored, viewer.today));

  const handleArchive = async (): Promise<void> => {
    if (await save('goals', archiveGoal(stored, viewer.today))) {
      notify(t('goals.archived'));
    }
  };

  const renderItem = (item: Item): ReactElement => {
    switch (item.type) {
      case 'total':
        return <TotalCard {...history} />;
      case 'periods':
        return <PeriodsCard {...history} range={range} onRange={setRange} />;
      case 'keeping':
        return <KeepingCard {...history} />;
      case 'streaks':
        return <StreaksCard {...history} />;
      case 'year':
        return (
          <YearCard
            {...history}
            yearsBack={yearsBack}
            onYearsBack={setYearsBack}
          />
        );
      case 'heading':
        return <ListHeading title={item.title} />;
      case 'entry':
        return <CheckInRow entry={item.entry} showDate />;
      case 'period':
        return <PeriodRow goal={goal} period={item.period} />;
    }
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
          {latest && !isOnce && <StreakFigures report={report} />}
          {hasList && (
            <Segmented
              label={goal.title}
              value={part}
              onChange={setChosen}
              options={optionsOf(PARTS, 'goals')}
            />
          )}
          {latest && isBlank && (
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
