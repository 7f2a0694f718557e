import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@domain/ledger/table';
import { planReminders } from '@domain/tasks/reminders';
import { useLedger } from '@hooks/useLedger';
import { useOpenOnPress } from '@hooks/useOpenOnPress';
import { useViewer } from '@hooks/useViewer';
import { notifications } from '@libs/notifications';
import { logError } from '@libs/log';

import { usePermission } from './usePermission';

/** Long enough for a save to be drawn first, and for a run of edits to be planned once. */
const QUIET_MS = 400;

const schedule = (tasks: Ledger['tasks']): Promise<void> =>
  notifications
    .setReminders(
      planReminders(tasks, Date.now(), notifications.reminderLimit).map(
        ({ task, at }) => ({
          id: task.id,
          at,
          title: task.title,
          body: t('tasks.notifications.body'),
          data: { taskId: task.id },
        }),
      ),
    )
    // The next edit, or the next return to the app, tries again.
    .catch(error => logError('Reminders could not be set', error));

/** Keeps the device's reminders in step with the account's tasks. */
export const ReminderKeeper = (): ReactNode => {
  const { tasks } = useLedger();
  const { today } = useViewer();
  const { permission, isPunctual } = usePermission();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    const timer = setTimeout(() => schedule(tasks), QUIET_MS);
    // Timers stop when the app is left, and the time zone may differ on return.
    const change = AppState.addEventListener('change', () => schedule(tasks));
    return () => {
      clearTimeout(timer);
      change.remove();
    };
  }, [tasks, today, permission, isPunctual, language]);

  useOpenOnPress('taskId');

  return null;
};
