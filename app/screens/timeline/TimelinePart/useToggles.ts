import { useTranslation } from 'react-i18next';

import { oneOf, type ToggleGroup } from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { vocabularyOf } from '@domain/events/suggest';
import { TIMELINE_TYPES } from '@domain/timeline/filter';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

import type { Search } from './search';

/** Every filter there is to choose, by group. */
export const useToggles = (search: Search): ToggleGroup<Search>[] => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const categories = useCategories();
  const tags = vocabularyOf(events).tags;
  const { types = [] } = search;

  return [
    {
      title: t('timeline.type'),
      toggles: TIMELINE_TYPES.map(type => {
        const isOn = types.includes(type);
        const next = isOn ? types.filter(on => on !== type) : [...types, type];
        const toggled = { ...search, types: next };
        return { label: t(`timeline.types.${type}`), isOn, toggled };
      }),
    },
    {
      title: t('common.project'),
      toggles: oneOf(search, 'projectId', projectChoices(projects)),
    },
    {
      title: t('costs.category'),
      toggles: oneOf(
        search,
        'category',
        labelChoices(categories.all, search.category, categories.label),
      ),
    },
    {
      title: t('insights.facets.tag'),
      toggles: oneOf(
        search,
        'tag',
        labelChoices(tags, search.tag, tag => `#${tag}`),
      ),
    },
  ].filter(({ toggles }) => toggles.length > 0);
};
