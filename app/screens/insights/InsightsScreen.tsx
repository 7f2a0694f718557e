import { type ReactNode, useState } from 'react';

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { optionsOf, Segmented, Stack, Text } from '@components';
import type { InsightsPart, TabParams } from '@routes/types';

import { GoalsPart } from '../goals/GoalsPart/GoalsPart';
import { ReviewPart } from '../review/ReviewPart';
import type { Search } from '../timeline/TimelinePart/search';
import { TimelinePart } from '../timeline/TimelinePart/TimelinePart';
import { Overview } from './Overview/Overview';

const PARTS = {
  overview: Overview,
  timeline: TimelinePart,
  goals: GoalsPart,
  review: ReviewPart,
};

export const InsightsScreen = ({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Insights'>): ReactNode => {
  const { t } = useTranslation();
  const name = route.params?.part ?? 'overview';
  const Part = PARTS[name];
  const [search, setSearch] = useState<Search>({});

  return (
    <Part
      search={search}
      onSearch={setSearch}
      header={
        <Stack gap={12}>
          <Text variant="title" role="heading">
            {t('common.tabs.Insights')}
          </Text>
          <Segmented
            label={t('common.tabs.Insights')}
            options={optionsOf(
              Object.keys(PARTS) as InsightsPart[],
              'insights.parts',
            )}
            value={name}
            onChange={part => navigation.setParams({ part })}
          />
        </Stack>
      }
    />
  );
};
