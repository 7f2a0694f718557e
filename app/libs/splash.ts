import { useEffect } from 'react';

import BootSplash from 'react-native-bootsplash';

export const hideSplash = (): void => {
  BootSplash.hide({ fade: true });
};

/** Keeps the splash up until there is something to show. */
export const useHiddenSplash = (isReady: boolean): void =>
  useEffect(() => {
    if (isReady) {
      hideSplash();
    }
  }, [isReady]);
