import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Stack, Text } from '@components';
import { joined, placeBeside } from '@components/reportWords';
import { format } from '@config/format';
import { leadingMemory } from '@domain/timeline/onThisDay';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

export const OnThisDay = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const memory = useMemo(() => leadingMemory(ledger, viewer), [ledger, viewer]);
  if (!memory) {
    return null;
  }

  const headline = (): string => {
    if (memory.event) {
      return joined(memory.event.title, placeBeside(memory.event));
    }
    return memory.spent.amount !== 0
      ? t('timeline.youSpent', { amount: format.total(memory.spent) })
      : t('timeline.seeWhatYouDid');
  };

  return (
    <Card tone="group" onPress={() => navigation.navigate('Memories')}>
      <Stack row gap={12}>
        <Icon name="time-outline" size={26} />
        <Stack grow gap={0}>
          <Text variant="caption">
            {t('timeline.onThisDay')} ·{' '}
            {t('timeline.yearsAgo', { count: memory.yearsAgo })}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {headline()}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Stack>
    </Card>
  );
};
