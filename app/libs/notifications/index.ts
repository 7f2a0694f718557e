import { Linking, Platform } from 'react-native';

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { t } from 'i18next';

import { onPress, reportPress } from './presses';
import type { Notice, Notifications, Permission, Reminder } from './types';

type Channel = 'reminders' | 'partner';

/** What this run has scheduled. It starts empty, because a force stop drops Android's alarms. */
const scheduled = new Map<string, string>();
let lastChange: Promise<void> = Promise.resolve();
let hasReadLaunch = false;

/** Runs changes one at a time, so that a slow one cannot undo the next. */
const inTurn = (change: () => Promise<void>): Promise<void> =>
  (lastChange = lastChange.then(change, change));

const permissionOf = (settings: NotificationSettings): Permission => {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return settings.authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
};

const isPunctual = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !==
  AndroidNotificationSetting.DISABLED;

const createChannel = (id: Channel): Promise<string> =>
  notifee.createChannel({
    id,
    name: t(`tasks.channels.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

const notificationOf = (
  { id, title, body, data }: Notice,
  channelId: Channel,
): Notification => {
  // Android reads these as HTML.
  const asText = (text: string): string =>
    Platform.OS === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
};

const REMINDER = 'reminder:';

const dropOtherReminders = async (kept: Set<string>): Promise<void> => {
  const pending = await notifee.getTriggerNotificationIds();
  const shown = await notifee.getDisplayedNotifications();
  const stale = [...pending, ...shown.map(({ id = '' }) => id)].filter(
    id => id.startsWith(REMINDER) && !kept.has(id),
  );
  for (const id of stale) {
    scheduled.delete(id);
    await notifee.cancelNotification(id);
  }
};

const setReminders = async (wanted: readonly Reminder[]): Promise<void> => {
  // The time is part of the id, so moving a reminder into the past cancels it.
  const reminders = wanted.map(reminder => ({
    ...reminder,
    id: `${REMINDER}${reminder.id}:${reminder.at}`,
  }));
  await dropOtherReminders(new Set(reminders.map(({ id }) => id)));
  await createChannel('reminders');
  // Without the permission, an exact alarm is never set at all.
  const type = (await isPunctual())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of reminders) {
    const content = JSON.stringify([reminder, type]);
    if (reminder.at > Date.now() && scheduled.get(reminder.id) !== content) {
      await notifee.createTriggerNotification(
        notificationOf(reminder, 'reminders'),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.at,
          alarmManager: { type },
        },
      );
      scheduled.set(reminder.id, content);
    }
  }
};

const handleEvent = async ({ type, detail }: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    reportPress(detail.notification?.data);
  }
};

/** Notifee wants its handlers set before the app is registered. */
export const listenForPresses = (): void => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

export const notifications: Notifications = {
  permission: async () => permissionOf(await notifee.getNotificationSettings()),
  request: async () => permissionOf(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  isPunctual,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  show: async notice => {
    if ((await notifications.permission()) === 'granted') {
      await createChannel('partner');
      await notifee.displayNotification(notificationOf(notice, 'partner'));
    }
  },
  reminderLimit: Platform.OS === 'ios' ? 64 : 50,
  setReminders: reminders => inTurn(() => setReminders(reminders)),
  clear: () =>
    inTurn(() => {
      scheduled.clear();
      return notifee.cancelAllNotifications();
    }),
  onPress: (key, listener) => {
    // iOS sends the press that launched the app as an ordinary event.
    if (Platform.OS === 'android' && !hasReadLaunch) {
      hasReadLaunch = true;
      notifee
        .getInitialNotification()
        .then(launch => reportPress(launch?.notification.data));
    }
    return onPress(key, listener);
  },
};
