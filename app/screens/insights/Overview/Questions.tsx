import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Stack, Text, Touch } from '@components';
import { monthOf } from '@domain/dates/days';
import type { Report } from '@hooks/useReport';

import { styles } from './styles';

type QuestionsProps = { report: Report };

const QUESTIONS = [
  { name: 'month', icon: 'pulse-outline' },
  { name: 'trips', icon: 'airplane-outline' },
  { name: 'value', icon: 'star-outline' },
  { name: 'last', icon: 'hourglass-outline' },
] as const;

/** Short cuts to the answers that people come for. */
export const Questions = ({
  report: { viewer, choose },
}: QuestionsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const open = {
    month: (): void => {
      choose({ period: { unit: 'month', anchor: monthOf(viewer.today) } });
      navigation.navigate('CostReport');
    },
    trips: (): void =>
      navigation.navigate('Subject', {
        title: t('insights.kinds.trip'),
        subject: { eventKind: 'trip' },
      }),
    value: (): void => navigation.navigate('ValueReport'),
    last: (): void =>
      navigation.navigate('Subject', {
        title: t('common.tabs.Events'),
        subject: { of: 'events' },
        eventsBy: { facet: { by: 'kind' }, order: 'since' },
      }),
  };

  return (
    <Stack row align="stretch">
      {QUESTIONS.map(({ name, icon }) => (
        <Touch key={name} onPress={open[name]} style={styles.question}>
          <Icon name={icon} tone="accentText" />
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {t(`insights.questions.${name}`)}
          </Text>
        </Touch>
      ))}
    </Stack>
  );
};
