import { TaskEditor } from '@screens/tasks/TaskEditor/TaskEditor';
import { TasksScreen } from '@screens/tasks/TasksScreen/TasksScreen';

import type { Screens } from '../types';

export const tasksScreens: Partial<Screens> = {
  Tasks: TasksScreen,
  TaskEditor,
};
