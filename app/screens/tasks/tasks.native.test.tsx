import { Linking } from 'react-native';

import { AuthorizationStatus, device, EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';

import { addDays, dayOf, localDay, localInstant } from '@domain/dates/days';
import { allRecords } from '@domain/ledger/table';
import { openTasks } from '@domain/tasks/lists';
import { dueAtOn } from '@domain/tasks/recurrence';

import { open, renderApp, shownRoute, signedInPhone } from '../../testing/app';

const today = localDay(Date.now());
const tomorrow = addDays(today, 1);

let phone;

const tasks = () => phone.store.getState().records.ledger.tasks;
const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const add = async (title, day, fields = {}, on = phone) =>
  (await on.save('tasks', { title, dueAt: dueAtOn(day, '09:00'), ...fields }))
    .record;

const reminders = () =>
  [...device.pending.values()].map(({ title, trigger: { timestamp } }) => [
    title,
    timestamp,
  ]);
const at = (day, time) => localInstant(day, time).getTime();
const expectReminders = expected =>
  waitFor(() => expect(reminders()).toEqual(expected));

beforeEach(async () => {
  device.status = AuthorizationStatus.AUTHORIZED;
  phone = await signedInPhone();
});

it('checks a routine on Log, and takes it back', async () => {
  await add('Stretch', today, { recurrence: { type: 'daily' } });
  await renderApp(phone);
  await press('checkbox', 'Stretch');
  expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
  expect(screen.getByText('Done. Next: Tomorrow')).toBeOnTheScreen();
  expect(trigger).toHaveBeenCalled();

  await press('button', 'Undo');
  expect(openTasks(tasks(), today).map(task => dayOf(task.dueAt))).toEqual([
    today,
  ]);
});

it('deletes a routine that was never started, with the days that it missed', async () => {
  await add('Stretch', addDays(today, -30), { recurrence: { type: 'daily' } });
  await renderApp(phone);
  await open('TaskEditor', { id: openTasks(tasks(), today)[0].id });
  await press('button', 'Delete');
  expect(allRecords(tasks())).toEqual([]);
});

describe('reminders', () => {
  it('follow an edit, completion and deletion', async () => {
    const task = await add('Call', tomorrow, { reminderTime: '08:00' });
    await renderApp(phone);
    await expectReminders([['Call', at(tomorrow, '08:00')]]);

    await open('TaskEditor', { id: task.id });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Call back');
    await press('button', 'Save');
    await expectReminders([['Call back', at(tomorrow, '08:00')]]);

    await open('Tasks');
    await press('checkbox', 'Call back');
    await expectReminders([]);
    await press('button', 'Undo');
    await expectReminders([['Call back', at(tomorrow, '08:00')]]);

    await open('TaskEditor', { id: task.id });
    await press('button', 'Delete');
    await expectReminders([]);
  });

  it('follow sync, outlive the screen, and end with signing out', async () => {
    const other = await signedInPhone(phone);
    await renderApp(phone);
    await add('Call', tomorrow, { reminderTime: '18:30' }, other);
    await other.sync();
    await act(() => phone.sync());
    await expectReminders([['Call', at(tomorrow, '18:30')]]);

    screen.unmount();
    await renderApp(phone);
    expect(reminders()).toHaveLength(1);
    await act(() => phone.signOut());
    await expectReminders([]);
  });

  it('are the soonest 64 on iOS', async () => {
    const days = Array.from({ length: 70 }, (_, index) =>
      addDays(tomorrow, index),
    );
    await Promise.all(
      days.map(day => add(day, day, { reminderTime: '08:00' })),
    );
    await renderApp(phone);
    await expectReminders(
      days.slice(0, 64).map(day => [day, at(day, '08:00')]),
    );
  });

  it('open their task, also when pressed before the app was up', async () => {
    const { id } = await add('Call', today);
    const event = {
      type: EventType.PRESS,
      detail: { notification: { data: { taskId: id } } },
    };
    await device.listeners[0](event);
    await renderApp(phone);
    await waitFor(() =>
      expect(shownRoute()).toMatchObject({
        name: 'TaskEditor',
        params: { id },
      }),
    );
  });

  it('give way to a banner when denied', async () => {
    device.status = AuthorizationStatus.DENIED;
    await add('Call', today, { reminderTime: '08:00' });
    await renderApp(phone);
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    await press('button', 'Turn on');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('checkbox', { name: 'Call' })).toBeOnTheScreen();
  });
});
