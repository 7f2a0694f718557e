import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Draft } from '@domain/entities';

export type TabParams = {
  Log: undefined;
  Events: undefined;
  Lists: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type CoreParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  Costs: undefined;
  CostEditor: { id?: string; draft?: Partial<Draft<'costs'>> } | undefined;
  EventDetail: { id: string };
  EventEditor: { id?: string; draft?: Partial<Draft<'events'>> } | undefined;
  Projects: undefined;
  ProjectDetail: { id: string };
  ProjectEditor:
    { id?: string; draft?: Partial<Draft<'projects'>> } | undefined;
  Partner: undefined;
  Wishes: undefined;
  WishEditor: { id?: string; draft?: Partial<Draft<'wishes'>> } | undefined;
};
