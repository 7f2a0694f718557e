import { useEffect, useState } from 'react';

import {
  type InitialState,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { usePhone } from '@hooks/usePhone';
import { place } from '@libs/place';
import { MAIN_TYPES } from '@screens/log/TypeChooser/TypeChooser';

const firstStateOf = (userId: string): InitialState | undefined => {
  const { shortcut, state } = place.take(userId);
  const editor = MAIN_TYPES.find(({ name }) => name === shortcut)?.route;
  return editor ? { routes: [{ name: 'Home' }, { name: editor }] } : state;
};

/** The props that open the navigation container where the user was, or where a shortcut leads. */
export const usePlace = (
  userId: string,
): {
  ref: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
  initialState: InitialState | undefined;
} => {
  const ref = useNavigationContainerRef();
  const [initialState] = useState(() => firstStateOf(userId));
  const { store } = usePhone();
  useEffect(() => {
    const stop = place.keep(userId, ref);
    return () => {
      stop();
      // After a session that the server ended, signing in leads back to the same screens.
      if (!store.getState().session.hasExpired) {
        place.forget(userId);
      }
    };
  }, [userId, ref, store]);
  return { ref, initialState };
};
