import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Stack } from '@components';
import { BarChart, RankedRow } from '@components/charts';
import { countText, starsText } from '@components/reportWords';
import type { Pattern } from '@domain/patterns/pattern';
import { useViewer } from '@hooks/useViewer';

import { patternBars } from './patternBars';

type PatternChartProps = {
  pattern: Exclude<Pattern, { kind: 'charge' }>;
  name: string;
};

/** What a pattern speaks of in full colour, beside what it is compared with, faded. */
export const PatternChart = ({
  pattern,
  name,
}: PatternChartProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { colors } = useUnistyles().theme;

  if (pattern.kind !== 'rating') {
    return <BarChart height={140} {...patternBars(pattern, viewer)} />;
  }
  const sides = [
    { ...pattern, title: name, color: colors.accent },
    {
      title: t('review.patterns.otherEvents'),
      average: pattern.others,
      count: pattern.otherCount,
      query: pattern.otherQuery,
      color: colors.line,
    },
  ];
  return (
    <Stack gap={0}>
      {sides.map(({ title, average, count, query, color }) => (
        <RankedRow
          key={color}
          title={title}
          text={starsText(average)}
          note={countText('events', count)}
          share={average / 5}
          color={color}
          onPress={() => navigation.navigate('Records', { title, query })}
        />
      ))}
    </Stack>
  );
};
