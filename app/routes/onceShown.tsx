import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useNavigation } from '@react-navigation/native';

type LayoutProps = { children: ReactNode };

/**
 * After a shortcut or a reload, only the top screen is drawn, and the others as Back reaches
 * them. A phone draws them all, since a swipe shows the screen underneath.
 */
const OnceShown = ({ children }: LayoutProps): ReactNode => {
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

/** A navigator's `screenLayout`. The tabs' own navigator always mounts, since it holds their state. */
export const onceShown = ({
  route,
  children,
}: LayoutProps & { route: { name: string } }): ReactElement =>
  route.name === 'Home' ? <>{children}</> : <OnceShown>{children}</OnceShown>;
