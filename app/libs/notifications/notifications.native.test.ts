import { Platform } from 'react-native';

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  device,
  EventType,
} from '@notifee/react-native';

import '@config/i18n';

import { listenForPresses, notifications } from '.';

const SOON = Date.now() + 3_600_000;

const reminder = (id, fields = {}) => ({
  id,
  at: SOON,
  title: id,
  body: '',
  data: { taskId: id },
  ...fields,
});
const pending = () => [...device.pending.values()];

beforeEach(async () => {
  Platform.OS = 'android';
  device.status = AuthorizationStatus.AUTHORIZED;
  device.alarm = AndroidNotificationSetting.ENABLED;
  await notifications.clear();
  jest.clearAllMocks();
});

it('sets only what changed, and cancels what is gone', async () => {
  await notifications.setReminders(['a', 'b', 'c'].map(id => reminder(id)));
  await notifications.setReminders([
    reminder('a'),
    reminder('b', { title: 'renamed' }),
  ]);
  expect(pending().map(({ title }) => title)).toEqual(['a', 'renamed']);
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(4);
});

it('cancels a reminder that was moved into the past', async () => {
  await notifications.setReminders([reminder('a')]);
  await notifications.setReminders([reminder('a', { at: 1 })]);
  expect(pending()).toEqual([]);
});

it('lets no plan under way outlive a clearing', async () => {
  await Promise.all([
    notifications.setReminders([reminder('a')]),
    notifications.clear(),
  ]);
  expect(pending()).toEqual([]);
});

it('takes a raised reminder away with its task, and leaves other notices', async () => {
  await notifications.setReminders([reminder('a')]);
  [device.shown, device.pending] = [device.pending, device.shown];
  await notifications.show(reminder('wish'));
  await notifications.setReminders([]);
  expect([...device.shown.keys()]).toEqual(['wish']);
});

it('uses exact alarms only while Android allows them', async () => {
  device.alarm = AndroidNotificationSetting.DISABLED;
  await notifications.setReminders([reminder('a')]);
  expect(pending()[0].trigger.alarmManager.type).toBe(
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
  device.alarm = AndroidNotificationSetting.ENABLED;
  await notifications.setReminders([reminder('a')]);
  expect(pending()[0].trigger.alarmManager.type).toBe(
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  );
});

it.each([
  ['android', 'Fix &lt;b> &amp; co'],
  ['ios', 'Fix <b> & co'],
])('keeps a title as text on %s', async (platform, title) => {
  Platform.OS = platform;
  await notifications.show(reminder('a', { title: 'Fix <b> & co' }));
  expect(device.shown.get('a').title).toBe(title);
});

it('shows nothing without permission', async () => {
  device.status = AuthorizationStatus.DENIED;
  await notifications.show(reminder('a'));
  expect(device.shown.size).toBe(0);
});

it('holds early presses, the launching one included, until someone listens', async () => {
  const [onTask, onWish] = [jest.fn(), jest.fn()];
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { wishId: 'w' } },
  });
  listenForPresses();
  await device.listeners[0]({
    type: EventType.PRESS,
    detail: { notification: reminder('a') },
  });
  await notifications.onPress('taskId', onTask);
  notifications.onPress('wishId', onWish);
  expect([onTask.mock.calls, onWish.mock.calls]).toEqual([[['a']], [['w']]]);
});
