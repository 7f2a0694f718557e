import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  channels: { reminders: 'タスクのリマインダー', partner: 'パートナーから' },
};
