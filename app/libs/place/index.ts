import type { InitialState } from '@react-navigation/native';

import type { Place } from './types';

const kept = new Map<string, InitialState | undefined>();

/** A phone has no reload, shortcuts or browser tabs, and its navigators handle Back themselves. */
export const place: Place = {
  take: userId => {
    const state = kept.get(userId);
    kept.delete(userId);
    return { state };
  },
  keep: (userId, navigation) => {
    const store = (): unknown => kept.set(userId, navigation.getRootState());
    store();
    return navigation.addListener('state', store);
  },
  forget: userId => kept.delete(userId),
  hold: () => () => {},
  held: async () => [],
};
