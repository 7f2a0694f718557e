import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { useReopenedForms } from '@hooks/useOpenForms';
import { SettingsScreen } from '@screens/account/SettingsScreen';
import { EventsScreen } from '@screens/events/EventsScreen/EventsScreen';
import { InsightsScreen } from '@screens/insights/InsightsScreen';
import { ListsScreen } from '@screens/lists/ListsScreen/ListsScreen';
import { LogScreen } from '@screens/log/LogScreen/LogScreen';

import { onceShown } from './onceShown';
import { TabBar } from './TabBar/TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

/** In a browser the bar comes first for Tab, ahead of lists without end. Its style keeps it at the foot. */
const tabBarPosition = Platform.OS === 'web' ? 'top' : 'bottom';

export const Tabs = (): ReactNode => {
  useReopenedForms();

  return (
    <Tab.Navigator
      detachInactiveScreens
      screenLayout={onceShown}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};
