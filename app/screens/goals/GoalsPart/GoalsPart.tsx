import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Screen,
  Section,
  Stack,
  Text,
} from '@components';
import { SignLegend } from '@components/charts';
import {
  type GoalReport,
  goalsOf,
  onTrackOf,
  reportOf,
} from '@domain/goals/overview';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { LOOKS } from '../marks';
import { Starters } from '../Starters';
import { streakText } from '../words';
import { GoalCard } from './GoalCard';

type GoalsPartProps = { header: ReactElement };

const EXPLAINED = ['met', 'missed', 'open'] as const;

const cardsOf = (reports: GoalReport[]): ReactNode =>
  reports.map(report => <GoalCard key={report.goal.id} report={report} />);

export const GoalsPart = ({ header }: GoalsPartProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const [showsArchived, setShowsArchived] = useState(false);
  const reports = useMemo(
    () => goalsOf(ledger.goals).map(goal => reportOf(ledger, goal, viewer)),
    [ledger, viewer],
  );
  const [active, upcoming, ended, archived] = (
    ['active', 'upcoming', 'ended', 'archived'] as const
  ).map(state => reports.filter(report => report.state === state));
  const onTrack = onTrackOf(active);
  const repeating = active.filter(({ goal }) => goal.period !== 'once');
  const [leader] = [...repeating].sort(
    (a, b) => b.record.current - a.record.current,
  );

  return (
    <Screen
      add={{
        label: t('goals.add'),
        onPress: () => navigation.navigate('GoalEditor'),
      }}>
      {header}
      {onTrack.total > 0 && (
        <Card tone="feature">
          <Text variant="title">{t('goals.onTrack', onTrack)}</Text>
          {leader && (
            <Text>
              {leader.record.current > 1
                ? t('goals.longestStreak', {
                    title: leader.goal.title,
                    span: streakText(leader, leader.record.current),
                  })
                : t('goals.noStreak')}
            </Text>
          )}
        </Card>
      )}
      {active.length + upcoming.length > 0 ? (
        <Stack gap={10}>{cardsOf([...active, ...upcoming])}</Stack>
      ) : (
        <EmptyState
          icon="flag-outline"
          title={t(
            reports.length > 0 ? 'goals.noneActive' : 'goals.emptyTitle',
          )}
          hint={t('goals.emptyHint')}>
          <Starters
            onPick={draft => navigation.navigate('GoalEditor', { draft })}
          />
        </EmptyState>
      )}
      {repeating.length > 0 && (
        <SignLegend
          items={[
            ...EXPLAINED.map(outcome => ({
              sign: LOOKS[outcome].sign,
              label: t(`goals.outcomes.${outcome}`),
            })),
            { sign: LOOKS.noData.sign, label: t('goals.notCounted') },
          ]}
        />
      )}
      {ended.length > 0 && (
        <Section title={t('goals.states.ended')}>{cardsOf(ended)}</Section>
      )}
      {archived.length > 0 &&
        (showsArchived ? (
          <Section title={t('goals.states.archived')}>
            {cardsOf(archived)}
          </Section>
        ) : (
          <Button
            icon="archive-outline"
            label={t('goals.showArchived', { count: archived.length })}
            onPress={() => setShowsArchived(true)}
          />
        ))}
    </Screen>
  );
};
