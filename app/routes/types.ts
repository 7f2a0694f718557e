import type { ComponentType } from 'react';

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParams } from './params/account';
import type { CoreParams } from './params/core';
import type { GoalsParams } from './params/goals';
import type { InsightsParams } from './params/insights';
import type { PantryParams } from './params/pantry';
import type { ReceiptsParams } from './params/receipts';
import type { ReviewParams } from './params/review';
import type { TasksParams } from './params/tasks';

export type StackParams = AccountParams &
  CoreParams &
  GoalsParams &
  InsightsParams &
  PantryParams &
  ReceiptsParams &
  ReviewParams &
  TasksParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type Screens = {
  [Name in keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
