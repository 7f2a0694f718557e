import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack } from '@components';
import { joined, starsText } from '@components/reportWords';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import type { EventStory } from '@domain/review/events';

import { StoryCard } from './StoryCard';
import { highlightsOf, ratingText } from './storyWords';

const MOST_PLACES = 8;

const ICONS = {
  only: 'calendar-outline',
  both: 'star-outline',
  bestRated: 'star-outline',
  costliest: 'diamond-outline',
} as const;

type EventCardsProps = { events: EventStory; range: DayRange };

export const EventCards = ({ events, range }: EventCardsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, days, rating, newPlaces } = events;
  const unnamed = newPlaces.slice(MOST_PLACES);
  const sentences = [
    days > 1 && t('review.events.days', { count: days }),
    count > 1 &&
      rating !== null &&
      t('review.events.rating', { rating: ratingText(rating) }),
  ].filter(Boolean);

  const handleOpen = (title: string, ids: string[]): void =>
    ids.length === 1
      ? navigation.navigate('EventDetail', { id: ids[0] })
      : navigation.navigate('Records', {
          title,
          query: { of: 'events', range, ids },
        });

  return (
    <>
      <StoryCard
        tone="group"
        icon="calendar-outline"
        title={t('common.tabs.Events')}
        figure={t('review.events.count', { count })}
        sentence={sentences.join(t('review.between')) || undefined}>
        {highlightsOf(events).map(({ why, event, cost }) => (
          <Row
            key={event.id}
            icon={ICONS[why]}
            title={event.title}
            subtitle={joined(
              why !== 'only' && t(`review.events.${why}`),
              why !== 'costliest' &&
                event.rating !== null &&
                starsText(event.rating),
              cost && format.total(cost),
            )}
            chevron
            onPress={() => handleOpen(event.title, [event.id])}
          />
        ))}
      </StoryCard>
      {newPlaces.length > 0 && (
        <StoryCard
          icon="location-outline"
          title={t('review.places.title')}
          sentence={t('review.places.count', { count: newPlaces.length })}>
          <Stack row wrap>
            {newPlaces.slice(0, MOST_PLACES).map(({ place, ids }) => (
              <Chip
                key={place}
                label={place}
                onPress={() => handleOpen(place, ids)}
              />
            ))}
            {unnamed.length > 0 && (
              <Chip
                label={t('review.places.more', { count: unnamed.length })}
                onPress={() =>
                  handleOpen(
                    t('review.places.title'),
                    unnamed.flatMap(({ ids }) => ids),
                  )
                }
              />
            )}
          </Stack>
        </StoryCard>
      )}
    </>
  );
};
