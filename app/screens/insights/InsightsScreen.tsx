import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Segmented, Stack, Text } from '@components';

import { GoalsPart } from '../goals/GoalsPart/GoalsPart';
import { ReviewPart } from '../review/ReviewPart';
import { TimelinePart } from '../timeline/TimelinePart/TimelinePart';
import { Overview } from './Overview/Overview';

const PARTS = {
  overview: Overview,
  timeline: TimelinePart,
  goals: GoalsPart,
  review: ReviewPart,
};

type PartName = keyof typeof PARTS;

export const InsightsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const [name, setName] = useState<PartName>('overview');
  const Part = PARTS[name];

  return (
    <Part
      header={
        <Stack gap={12}>
          <Text variant="title" role="heading">
            {t('common.tabs.Insights')}
          </Text>
          <Segmented
            label={t('common.tabs.Insights')}
            options={(Object.keys(PARTS) as PartName[]).map(value => ({
              value,
              label: t(`insights.parts.${value}`),
            }))}
            value={name}
            onChange={setName}
          />
        </Stack>
      }
    />
  );
};
