import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Group, Icon, Screen, Stack, Text } from '@components';
import { allRecords } from '@domain/ledger/table';
import { awaitsDecisionBy } from '@domain/sharing/wishes';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';

import { PageRow } from '../../PageRow';
import { styles } from './styles';

const MAIN_LISTS = [
  { route: 'Costs', icon: 'wallet-outline' },
  { route: 'Tasks', icon: 'checkmark-circle-outline' },
] as const;

const OTHER_LISTS = [
  [
    { route: 'RepeatingCosts', icon: 'repeat-outline' },
    { route: 'Household', icon: 'home-outline' },
    { route: 'Projects', icon: 'folder-outline' },
    { route: 'Wishes', icon: 'star-outline' },
  ],
  [
    { route: 'Shopping', icon: 'cart-outline' },
    { route: 'Expiry', icon: 'hourglass-outline' },
    { route: 'Products', icon: 'barcode-outline' },
  ],
] as const;

export const ListsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: me, partnerId } = useAccount();
  const { events, wishes } = useLedger();
  const toDecide = allRecords(wishes).filter(wish =>
    awaitsDecisionBy(me, wish),
  ).length;
  const hasHousehold =
    partnerId !== null || allRecords(events).some(event => event.household);

  return (
    <Screen title={t('common.tabs.Lists')}>
      <Stack row gap={12} align="stretch">
        {MAIN_LISTS.map(({ route, icon }) => (
          <Card
            key={route}
            tone="feature"
            style={styles.tile}
            onPress={() => navigation.navigate(route)}>
            <Icon name={icon} size={36} />
            <Text variant="heading">{t(`log.lists.${route}`)}</Text>
          </Card>
        ))}
      </Stack>
      {OTHER_LISTS.map(lists => (
        <Group key={lists[0].route}>
          {lists.map(
            ({ route, icon }) =>
              (route !== 'Household' || hasHousehold) && (
                <PageRow
                  key={route}
                  to={route}
                  icon={icon}
                  title={t(`log.lists.${route}`)}
                  value={
                    route === 'Wishes' && toDecide > 0
                      ? t('wishes.toDecide', { count: toDecide })
                      : undefined
                  }
                />
              ),
          )}
        </Group>
      ))}
    </Screen>
  );
};
