import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Stack, Text } from '@components';
import { RankedRow } from '@components/charts';
import { COUNTED_OUTCOMES } from '@domain/reports/tasks';
import type { Review } from '@domain/review/review';

import { StoryCard } from './StoryCard';
import { bestText, goalsText } from './storyWords';

type AchievementCardsProps = { review: Review };

/** Goals, routines and personal bests. */
export const AchievementCards = ({
  review,
}: AchievementCardsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { range, goals, routines, tasksDone, bests } = review;

  return (
    <>
      {goals.length > 0 && (
        <StoryCard
          icon="flag-outline"
          title={t('review.goals.title')}
          sentence={goalsText(goals)}>
          <Stack gap={0}>
            {goals.map(({ goal, met, missed }) => (
              <RankedRow
                key={goal.id}
                title={goal.title}
                text={t('review.goals.tally', { met, missed })}
                share={met / (met + missed)}
                onPress={() => navigation.navigate('Goal', { id: goal.id })}
              />
            ))}
          </Stack>
        </StoryCard>
      )}
      {tasksDone + routines.length > 0 && (
        <StoryCard
          icon="repeat-outline"
          title={t(
            routines.length > 0 ? 'review.routines.title' : 'tasks.title',
          )}
          sentence={
            tasksDone > 0 ? t('review.routines.done', { count: tasksDone }) : ''
          }>
          {routines.length > 0 && (
            <Text tone="muted">{t('review.routines.onTime')}</Text>
          )}
          <Stack gap={0}>
            {routines.map(({ seriesId, title, kept, due, skipped }) => (
              <RankedRow
                key={seriesId}
                title={title}
                text={
                  due > 0
                    ? t('review.routines.tally', { kept, due })
                    : t('review.routines.skipped', { skipped })
                }
                note={
                  skipped > 0 && due > 0
                    ? t('review.routines.skipped', { skipped })
                    : undefined
                }
                share={kept / (due || 1)}
                onPress={() =>
                  navigation.navigate('Records', {
                    title,
                    query: {
                      of: 'tasks',
                      seriesId,
                      range,
                      outcomes: [...COUNTED_OUTCOMES, 'skipped'],
                    },
                  })
                }
              />
            ))}
          </Stack>
        </StoryCard>
      )}
      {bests.length > 0 && (
        <StoryCard
          tone="feature"
          icon="trophy-outline"
          title={t('review.bests.title')}>
          {bests.map((best, index) => (
            <Stack key={index} row gap={10} align="flex-start">
              <Icon name="ribbon-outline" />
              <Text variant="strong">{bestText(best, review)}</Text>
            </Stack>
          ))}
        </StoryCard>
      )}
    </>
  );
};
