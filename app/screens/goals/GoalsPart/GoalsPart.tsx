import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Figure,
  ListHeading,
  ListScreen,
  Text,
} from '@components';
import { SignLegend } from '@components/charts';
import {
  type GoalReport,
  goalsOf,
  onTrackOf,
  recentReportOf,
} from '@domain/goals/overview';
import { streakLengths } from '@domain/goals/streaks';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { NothingYet } from '../../NothingYet';
import { LOOKS } from '../marks';
import { Starters } from '../Starters';
import { streakText } from '../words';
import { GoalCard } from './GoalCard';

type GoalsPartProps = { header: ReactElement };

const EXPLAINED = ['met', 'missed', 'open'] as const;

type Item = { key: string } & (
  | { type: 'goal'; report: GoalReport }
  | { type: 'heading'; title: string }
  | { type: 'legend' }
);

const cardsOf = (reports: GoalReport[], title?: string): Item[] => [
  ...(title && reports.length > 0
    ? [{ type: 'heading', key: title, title } as const]
    : []),
  ...reports.map(
    report => ({ type: 'goal', key: report.goal.id, report }) as const,
  ),
];

export const GoalsPart = ({ header }: GoalsPartProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const [showsArchived, setShowsArchived] = useState(false);
  const reports = useMemo(
    () =>
      goalsOf(ledger.goals).map(goal => recentReportOf(ledger, goal, viewer)),
    [ledger, viewer],
  );
  const [active, upcoming, ended, archived] = (
    ['active', 'upcoming', 'ended', 'archived'] as const
  ).map(state => reports.filter(report => report.state === state));
  const onTrack = onTrackOf(active);
  const repeating = active.filter(({ goal }) => goal.period !== 'once');
  const [leader] = repeating
    .map(({ goal, periods }) => ({
      goal,
      streak: streakLengths(periods).current,
    }))
    .sort((a, b) => b.streak.count - a.streak.count);

  const items: Item[] = [
    ...cardsOf([...active, ...upcoming]),
    ...(repeating.length > 0
      ? [{ type: 'legend', key: 'legend' } as const]
      : []),
    ...cardsOf(ended, t('goals.states.ended')),
    ...cardsOf(showsArchived ? archived : [], t('goals.states.archived')),
  ];

  const renderItem = (item: Item): ReactElement => {
    switch (item.type) {
      case 'goal':
        // Keyed, so that a recycled card does not keep another goal's picked period.
        return <GoalCard key={item.key} report={item.report} />;
      case 'heading':
        return <ListHeading title={item.title} />;
      case 'legend':
        return (
          <SignLegend
            items={[
              ...EXPLAINED.map(outcome => ({
                sign: LOOKS[outcome].sign,
                label: t(`goals.outcomes.${outcome}`),
              })),
              { sign: LOOKS.noData.sign, label: t('goals.notCounted') },
            ]}
          />
        );
    }
  };

  return (
    <ListScreen
      add={{
        label: t('goals.add'),
        onPress: () => navigation.navigate('GoalEditor'),
      }}
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
      header={
        <>
          {header}
          {onTrack.total > 0 && (
            <Card tone="feature">
              <Figure>{t('goals.onTrack', onTrack)}</Figure>
              {leader && (
                <Text>
                  {leader.streak.count > 1
                    ? t('goals.longestStreak', {
                        title: leader.goal.title,
                        span: streakText(leader.goal, leader.streak),
                      })
                    : t('goals.noStreak')}
                </Text>
              )}
            </Card>
          )}
          {active.length + upcoming.length === 0 && (
            <NothingYet
              icon="flag-outline"
              title={t(
                reports.length > 0 ? 'goals.noneActive' : 'goals.emptyTitle',
              )}
              hint={t('goals.emptyHint')}>
              <Starters
                onPick={draft => navigation.navigate('GoalEditor', { draft })}
              />
            </NothingYet>
          )}
        </>
      }
      after={
        archived.length > 0 &&
        !showsArchived && (
          <Button
            icon="archive-outline"
            label={t('goals.showArchived', { count: archived.length })}
            onPress={() => setShowsArchived(true)}
          />
        )
      }
    />
  );
};
