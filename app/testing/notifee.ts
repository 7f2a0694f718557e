import stock, {
  AuthorizationStatus,
  testNotificationSettings,
} from '@notifee/react-native/jest-mock';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

export * from '@notifee/react-native/jest-mock';

/**
 * What the phone holds: its answer to the permission question, and notifications by id.
 * @public Tests import it from the mocked package.
 */
export const device = {
  status: AuthorizationStatus.AUTHORIZED,
  alarm: testNotificationSettings.android.alarm,
  pending: new Map(),
  shown: new Map(),
  listeners: [],
};

const settings = async () => ({
  authorizationStatus: device.status,
  android: { alarm: device.alarm },
});

/** Notifee's own mock, given a memory, and with Notifee's own checks of each argument. */
export default {
  ...stock,
  getNotificationSettings: settings,
  requestPermission: jest.fn(settings),
  getInitialNotification: jest.fn(async () => null),
  onForegroundEvent: listener => device.listeners.push(listener),
  getTriggerNotificationIds: async () => [...device.pending.keys()],
  getDisplayedNotifications: async () => [...device.shown.values()],
  displayNotification: jest.fn(async notification => {
    device.shown.set(notification.id, validateNotification(notification));
  }),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    device.pending.set(notification.id, {
      ...validateNotification(notification),
      trigger: validateTrigger(trigger),
    });
  }),
  cancelNotification: async id => {
    device.pending.delete(id);
    device.shown.delete(id);
  },
  cancelAllNotifications: async () => {
    device.pending.clear();
    device.shown.clear();
  },
};
