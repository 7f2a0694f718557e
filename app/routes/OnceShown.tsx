import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useNavigation } from '@react-navigation/native';

/**
 * After a shortcut or a reload, only the top screen is drawn, and the others as Back reaches
 * them. A phone draws them all, since a swipe shows the screen underneath.
 */
export const OnceShown = ({ children }: { children: ReactNode }): ReactNode => {
  const navigation = useNavigation();
  const [wasShown, setWasShown] = useState(
    () => Platform.OS !== 'web' || navigation.isFocused(),
  );
  useEffect(
    () => navigation.addListener('focus', () => setWasShown(true)),
    [navigation],
  );
  return wasShown && children;
};
