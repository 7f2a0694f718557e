import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@components';
import { daysBetween } from '@domain/dates/days';
import type { ExpiryItem } from '@domain/entities/pantry';
import { urgencyOf } from '@domain/pantry/expiry';
import { itemLabel } from '@domain/pantry/shopping';
import { useFormat } from '@hooks/useFormat';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

const TONES = { past: 'danger', soon: 'accentText', later: 'muted' } as const;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

type ExpiryRowProps = { item: ExpiryItem };

export const ExpiryRow = ({ item }: ExpiryRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { today } = useViewer();
  const { save, offerUndo } = useRecordActions();
  const { id, name, expiresOn, status } = item;

  const handleOpen = (): void => navigation.navigate('ExpiryEditor', { id });

  const finish = async (as: 'used' | 'discarded'): Promise<void> => {
    if (await save('expiry-items', { ...item, status: as })) {
      tap();
      offerUndo(t(`pantry.expiry.marked.${as}`, { name }), () =>
        save('expiry-items', item),
      );
    }
  };

  if (status !== 'active') {
    return (
      <Row
        title={itemLabel(item)}
        subtitle={`${t(`pantry.expiry.statuses.${status}`)} · ${format.date(expiresOn)}`}
        onPress={handleOpen}
      />
    );
  }

  const urgency = urgencyOf(expiresOn, today);
  const days = daysBetween(today, expiresOn);
  const near = NEAR_DAYS[days + 1];
  const left = t(days < 0 ? 'pantry.expiry.expired' : 'pantry.expiry.left', {
    count: Math.abs(days),
  });

  return (
    <Row
      title={itemLabel(item)}
      subtitle={
        near
          ? t(`pantry.expiry.near.${near}`)
          : `${left} · ${format.day(expiresOn)}`
      }
      subtitleTone={TONES[urgency]}
      onPress={handleOpen}
      trailing={
        <>
          <IconButton
            icon="checkmark-circle-outline"
            label={t('pantry.expiry.markUsed', { name })}
            onPress={() => finish('used')}
          />
          <IconButton
            icon="trash-bin-outline"
            tone="muted"
            label={t('pantry.expiry.markDiscarded', { name })}
            onPress={() => finish('discarded')}
          />
        </>
      }
    />
  );
};
