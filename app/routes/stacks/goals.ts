import { CheckInScreen } from '@screens/goals/CheckInScreen/CheckInScreen';
import { GoalEditor } from '@screens/goals/GoalEditor/GoalEditor';
import { GoalScreen } from '@screens/goals/GoalScreen/GoalScreen';
import { MemoriesScreen } from '@screens/timeline/MemoriesScreen/MemoriesScreen';

import type { Screens } from '../types';

export const goalsScreens = {
  Goal: GoalScreen,
  GoalEditor,
  CheckIn: CheckInScreen,
  Memories: MemoriesScreen,
} satisfies Partial<Screens>;
