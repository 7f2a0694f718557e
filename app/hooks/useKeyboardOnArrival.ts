import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/**
 * Android shows no keyboard for a field that took focus while a sheet's window was still
 * closing, so that field is focused again once its screen has arrived.
 */
export const useKeyboardOnArrival = (): void => {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    return navigation.addListener('transitionEnd', ({ data }) => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && !data.closing && !Keyboard.isVisible()) {
        input.blur();
        input.focus();
      }
    });
  }, [navigation]);
};
