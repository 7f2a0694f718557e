import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Section } from '@components';
import { expiringSoon } from '@domain/pantry/expiry';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { ExpiryRow } from './ExpiryRow';

/** Log is not virtualised, so a neglected list is cut short there. */
const MOST_ROWS = 12;

export const ExpiringSoon = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const table = useLedger()['expiry-items'];
  const { today } = useViewer();
  const items = useMemo(() => expiringSoon(table, today), [table, today]);

  const handleAll = (): void => navigation.navigate('Expiry');

  if (items.length === 0) {
    return null;
  }
  // The oldest give way: what is about to expire can still be saved.
  const shown = items.slice(-MOST_ROWS);

  return (
    <Section
      title={t('pantry.expiry.soon')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('pantry.expiry.seeAll'),
        onPress: handleAll,
      }}>
      {shown.map(item => (
        <ExpiryRow key={item.id} item={item} />
      ))}
      {items.length > shown.length && (
        <Button
          kind="plain"
          label={t('pantry.expiry.more', {
            count: items.length - shown.length,
          })}
          onPress={handleAll}
        />
      )}
    </Section>
  );
};
