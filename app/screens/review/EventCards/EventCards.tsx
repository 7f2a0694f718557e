import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack } from '@components';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import type { EventStory } from '@domain/review/events';

import { StoryCard } from '../StoryCard/StoryCard';
import { ratingText } from '../storyWords';

const MOST_PLACES = 8;

type EventCardsProps = { events: EventStory; range: DayRange };

export const EventCards = ({ events, range }: EventCardsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, days, rating, bestRated, costliest, newPlaces } = events;
  const unnamed = newPlaces.slice(MOST_PLACES);
  const sentences = [
    t('review.events.days', { count: days }),
    ...(rating === null
      ? []
      : [t('review.events.rating', { rating: ratingText(rating) })]),
  ];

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
        title={t('review.events.title')}
        figure={t('review.events.count', { count })}
        sentence={sentences.join(t('review.between'))}>
        {bestRated && (
          <Row
            icon="star-outline"
            title={bestRated.title}
            subtitle={`${t('review.events.bestRated')} · ★ ${bestRated.rating}`}
            chevron
            onPress={() => handleOpen(bestRated.title, [bestRated.id])}
          />
        )}
        {costliest && (
          <Row
            icon="diamond-outline"
            title={costliest.event.title}
            subtitle={`${t('review.events.costliest')} · ${format.total(costliest.cost)}`}
            chevron
            onPress={() =>
              handleOpen(costliest.event.title, [costliest.event.id])
            }
          />
        )}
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
