import { useContext, useEffect, useEffectEvent } from 'react';

import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';

import { notifications } from '@libs/notifications';

const EDITORS = { taskId: 'TaskEditor', wishId: 'WishEditor' } as const;

/** Opens the record of a pressed notification. */
export const useOpenOnPress = (key: keyof typeof EDITORS): void => {
  const navigation = useContext(NavigationContainerRefContext);
  const open = useEffectEvent((id: string): void => {
    const shown = navigation?.getCurrentRoute()?.params as
      { id?: string } | undefined;
    // Pushed, so that a form which is open keeps what was typed.
    if (shown?.id !== id) {
      navigation?.dispatch(StackActions.push(EDITORS[key], { id }));
    }
  });

  useEffect(() => notifications.onPress(key, id => open(id)), [key]);
};
