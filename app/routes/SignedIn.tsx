import { type ComponentType, type ReactNode, useMemo } from 'react';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useUnistyles } from 'react-native-unistyles';

import { WeekStartContext } from '@components';
import { usePayments } from '@hooks/usePayments';
import { usePreferences } from '@hooks/usePreferences';
import { ScopeProvider } from '@hooks/useReport';
import { useWarmUp } from '@hooks/useWarmUp';
import { RefusalSnackbar } from '@screens/account/RefusalNotices';
import { PartnerNews } from '@screens/partner/PartnerNotices';
import { ReminderKeeper } from '@screens/tasks/ReminderKeeper';

import { onceShown } from './onceShown';
import { SCREENS } from './screens';
import type { StackParams } from './types';
import { usePlace } from './usePlace';

const Stack = createNativeStackNavigator<StackParams>();

const screens = (Object.keys(SCREENS) as (keyof StackParams)[]).map(name => (
  <Stack.Screen
    key={name}
    name={name}
    component={SCREENS[name] as ComponentType}
  />
));

const KEEP_TITLE = { enabled: false };

/** Every screen of an account, and what works in the background for it. */
export const SignedIn = ({ userId }: { userId: string }): ReactNode => {
  const { weekStart } = usePreferences();
  const { theme } = useUnistyles();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.colors.page },
    }),
    [theme],
  );
  const place = usePlace(userId);
  useWarmUp();
  usePayments();

  return (
    <GestureHandlerRootView>
      <NavigationContainer
        {...place}
        theme={navigationTheme}
        documentTitle={KEEP_TITLE}>
        <WeekStartContext value={weekStart}>
          <ScopeProvider>
            <Stack.Navigator
              initialRouteName="Home"
              screenLayout={onceShown}
              screenOptions={{ headerShown: false }}>
              {screens}
            </Stack.Navigator>
          </ScopeProvider>
          <PartnerNews />
          <RefusalSnackbar />
          <ReminderKeeper />
        </WeekStartContext>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
};
