import type { ComponentType, ReactNode } from 'react';

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { WeekStartContext } from '@components';
import { ScopeProvider } from '@hooks/ScopeProvider';
import { usePreferences } from '@hooks/usePreferences';
import { useWarmUp } from '@hooks/useWarmUp';
import { PhotoUploader } from '@screens/receipts/PhotoUploader';
import { WishNotices } from '@screens/wishes/WishNotices';

import { SCREENS } from './screens';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const screens = (Object.keys(SCREENS) as (keyof StackParams)[]).map(name => (
  <Stack.Screen
    key={name}
    name={name}
    component={SCREENS[name] as ComponentType}
  />
));

/** Every screen of an account, and what works in the background for it. */
export const SignedIn = (): ReactNode => {
  const { weekStart } = usePreferences();
  useWarmUp();

  return (
    <WeekStartContext value={weekStart}>
      <ScopeProvider>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={{ headerShown: false }}>
          {screens}
        </Stack.Navigator>
      </ScopeProvider>
      <PhotoUploader />
      <WishNotices />
    </WeekStartContext>
  );
};
