import { useTranslation } from 'react-i18next';

import { optionsOf, oneOf, type ToggleGroup } from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { EVENT_KINDS } from '@domain/entities/event';
import { type EventFilter, GOOD_RATING } from '@domain/events/sections';
import { vocabularyOf } from '@domain/events/suggest';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

/** Every filter there is to choose, by group. */
export const useToggles = (filter: EventFilter): ToggleGroup<EventFilter>[] => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const { partnerId } = usePeople();
  const kinds = optionsOf(EVENT_KINDS, 'common.eventKinds');
  const ratings = (['best', 'unrated'] as const).map(value => ({
    value,
    label: t(`events.filters.${value}`, { rating: GOOD_RATING }),
  }));
  const sharings = [
    { value: 'shared', label: t('events.shared') },
    { value: 'unsettled', label: t('events.filters.unsettled') },
  ];
  const { tags } = vocabularyOf(events);

  return [
    { title: t('events.kind'), toggles: oneOf(filter, 'kind', kinds) },
    { title: t('events.rating'), toggles: oneOf(filter, 'rating', ratings) },
    {
      title: t('common.partner'),
      toggles: oneOf(
        filter,
        'sharing',
        partnerId || filter.sharing ? sharings : [],
      ),
    },
    {
      title: t('common.project'),
      toggles: oneOf(filter, 'projectId', projectChoices(projects)),
    },
    {
      title: t('insights.facets.tag'),
      toggles: oneOf(
        filter,
        'tag',
        labelChoices(tags, filter.tag, tag => `#${tag}`),
      ),
    },
  ].filter(({ toggles }) => toggles.length > 0);
};
