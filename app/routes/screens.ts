import { accountScreens } from './stacks/account';
import { coreScreens } from './stacks/core';
import { goalsScreens } from './stacks/goals';
import { insightsScreens } from './stacks/insights';
import { pantryScreens } from './stacks/pantry';
import { receiptsScreens } from './stacks/receipts';
import { reviewScreens } from './stacks/review';
import { tasksScreens } from './stacks/tasks';
import type { Screens } from './types';

export const SCREENS = {
  ...coreScreens,
  ...accountScreens,
  ...goalsScreens,
  ...insightsScreens,
  ...pantryScreens,
  ...receiptsScreens,
  ...reviewScreens,
  ...tasksScreens,
} as Screens;
