import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen, Segmented, Stack } from '@components';
import { activeItems, finishedItems } from '@domain/pantry/expiry';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../NothingYet';
import { ExpiryRow } from './ExpiryRow';
import { ScanButton } from './ScanButton';

const PARTS = ['active', 'finished'] as const;

export const ExpiryScreen = ({
  navigation,
}: ScreenProps<'Expiry'>): ReactNode => {
  const { t } = useTranslation();
  const table = useLedger()['expiry-items'];
  const [part, setPart] = useState<(typeof PARTS)[number]>('active');

  const handleAdd = (): void => {
    setPart('active');
    navigation.navigate('ExpiryEditor');
  };

  return (
    <ListScreen
      title={t('pantry.expiry.title')}
      add={{ label: t('pantry.addItem'), onPress: handleAdd }}
      header={
        <Stack gap={12}>
          <ScanButton target="expiry-items" />
          <Segmented
            label={t('pantry.expiry.status')}
            options={PARTS.map(value => ({
              value,
              label: t(`pantry.expiry.${value}.label`),
            }))}
            value={part}
            onChange={setPart}
          />
        </Stack>
      }
      items={part === 'active' ? activeItems(table) : finishedItems(table)}
      keyOf={item => item.id}
      renderItem={item => <ExpiryRow item={item} />}
      empty={
        <NothingYet
          icon="nutrition-outline"
          title={t(`pantry.expiry.${part}.empty`)}
          hint={t(`pantry.expiry.${part}.emptyHint`)}
        />
      }
    />
  );
};
