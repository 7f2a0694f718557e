import { onPress, reportPress } from './presses';
import type { Notice, Notifications, Permission } from './types';

/** A longer timer overflows and fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

let timers: number[] = [];

// Sent by web/public/presses.js.
navigator.serviceWorker?.addEventListener('message', ({ data }) =>
  reportPress(data.pressed),
);

/** Safari on an iPhone has no notifications in a tab. */
const permission = async (): Promise<Permission> => {
  const state = window.Notification?.permission ?? 'denied';
  return state === 'default' ? 'unasked' : state;
};

const show = async ({ id, title, body, data }: Notice): Promise<void> => {
  if ((await permission()) !== 'granted') {
    return;
  }
  // A phone's browser shows only a service worker's notifications.
  if (navigator.serviceWorker?.controller) {
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, tag: id, data });
  } else {
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => {
      window.focus();
      shown.close();
      reportPress(data);
    };
  }
};

/** A browser reminds only while the page is open. */
const setReminders: Notifications['setReminders'] = async reminders => {
  const now = Date.now();
  timers.forEach(timer => window.clearTimeout(timer));
  timers = reminders
    .filter(({ at }) => at > now && at - now <= LONGEST_WAIT_MS)
    .map(reminder =>
      window.setTimeout(() => show(reminder), reminder.at - now),
    );
};

export const notifications: Notifications = {
  permission,
  request: async () => {
    await window.Notification?.requestPermission();
    return permission();
  },
  openSettings: null,
  isPunctual: async () => true,
  openAlarmSettings: async () => {},
  show,
  reminderLimit: 64,
  setReminders,
  clear: () => setReminders([]),
  onPress,
};
