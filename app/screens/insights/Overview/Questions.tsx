import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@components';
import { monthOf } from '@domain/dates/days';

import type { Report } from '../useReport';

type QuestionsProps = { report: Report };

/** Short cuts to the answers that people come for. */
export const Questions = ({
  report: { viewer, choose },
}: QuestionsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openThisMonth = (): void => {
    choose({ period: { unit: 'month', anchor: monthOf(viewer.today) } });
    navigation.navigate('CostReport');
  };
  const openTrips = (): void =>
    navigation.navigate('EventGroup', {
      title: t('insights.kinds.trip'),
      conditions: { eventKind: 'trip' },
    });

  return (
    <Strip>
      <Chip
        icon="pulse-outline"
        label={t('insights.questions.usual')}
        onPress={openThisMonth}
      />
      <Chip
        icon="airplane-outline"
        label={t('insights.questions.trips')}
        onPress={openTrips}
      />
      <Chip
        icon="star-outline"
        label={t('insights.value.title')}
        onPress={() => navigation.navigate('ValueReport')}
      />
      <Chip
        icon="hourglass-outline"
        label={t('insights.recency.title')}
        onPress={() => navigation.navigate('RecencyReport')}
      />
    </Strip>
  );
};
