import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Fade, IconButton, Stack, Text } from '@components';
import { eventsToRate } from '@domain/events/list';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { Stars } from '../events/Stars/Stars';
import { useDismissed } from '../review/LogOffers/useDismissed';

/** Asks how an event was, once: an answer or a dismissal ends the question. */
export const RatingQuestion = (): ReactNode => {
  const { t } = useTranslation();
  const { save, offerUndo } = useRecordActions();
  const [dismissed, dismiss] = useDismissed();
  const event = eventsToRate(useLedger(), useViewer()).find(
    ({ id }) => !dismissed.includes(id),
  );
  if (!event) {
    return null;
  }
  const { title } = event;

  const handleRating = async (rating: number | null): Promise<void> => {
    if (await save('events', { ...event, rating })) {
      tap();
      dismiss(event.id);
      offerUndo(t('log.rating.saved', { title, count: rating ?? 0 }), () =>
        save('events', event),
      );
    }
  };

  return (
    <Fade key={event.id}>
      <Card tone="group">
        <Stack row align="flex-start">
          <Stack grow gap={0}>
            <Text variant="strong" numberOfLines={2}>
              {t('log.rating.question', { title })}
            </Text>
            <Stars value={null} onChange={handleRating} />
          </Stack>
          <IconButton
            icon="close"
            label={t('log.rating.dismiss', { title })}
            onPress={() => dismiss(event.id)}
          />
        </Stack>
      </Card>
    </Fade>
  );
};
