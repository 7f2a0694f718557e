import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { openTasks } from '@domain/tasks/lists';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { usePermission } from './usePermission';

/** Shown only to someone who has something to miss: a task, or a partner's wishes. */
export const NotificationBanner = (): ReactNode => {
  const { t } = useTranslation();
  const { permission, turnOn } = usePermission();
  const { partnerId } = useAccount();
  const { today } = useViewer();
  const open = openTasks(useLedger().tasks, today);

  const isDenied =
    permission === 'denied' && (open.length > 0 || partnerId !== null);
  const isNeeded =
    permission === 'unasked' && open.some(task => task.reminderTime);

  return (
    (isDenied || isNeeded) && (
      <Banner
        icon="notifications-off-outline"
        text={t(
          isDenied ? 'tasks.notifications.banner' : 'tasks.notifications.ask',
        )}
        action={{ label: t('tasks.notifications.turnOn'), onPress: turnOn }}
      />
    )
  );
};
