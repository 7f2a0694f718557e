import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import { notifications } from '@libs/notifications';

import { usePermission } from './usePermission';

/** Flat rows for a group in Settings. */
export const NotificationSetting = (): ReactNode => {
  const { t } = useTranslation();
  const { permission, isPunctual, turnOn } = usePermission();
  const isOn = permission === 'granted';
  const onPress = (isOn ? notifications.openSettings : turnOn) ?? undefined;

  return (
    <>
      <Row
        flat
        icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
        title={t('tasks.notifications.title')}
        subtitle={
          permission ? t(`tasks.notifications.${permission}`) : undefined
        }
        chevron={Boolean(onPress)}
        onPress={onPress}
      />
      {isOn && !isPunctual && (
        <Row
          flat
          chevron
          icon="alarm-outline"
          title={t('tasks.notifications.exact')}
          subtitle={t('tasks.notifications.exactHint')}
          onPress={notifications.openAlarmSettings}
        />
      )}
    </>
  );
};
