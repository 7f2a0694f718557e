import type { InitialState } from '@react-navigation/native';

import { logError } from '../log';
import type { Navigation, Place } from './types';

const keyOf = (userId: string): string => `place/${userId}`;

/** How often Back can be pressed: once for each screen over the tabs, and once more to Log. */
const depthOf = (state: InitialState | undefined): number =>
  state
    ? (state.history ?? state.routes).length -
      1 +
      depthOf(state.routes[0].state)
    : 0;

const entryDepth = (): number => history.state?.depth ?? 0;

/** A sheet or a question closes on Escape. */
const closeOverlay = (): boolean =>
  document.querySelector('[aria-modal]') !== null &&
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));

/**
 * Gives the browser one history entry for each step back. React Navigation's own linking
 * forgets its entries at a reload, and would put parameters, which hold users' text, in the address.
 */
const followWithHistory = (navigation: Navigation): (() => void) => {
  const depth = (): number => depthOf(navigation.getRootState());
  let isMoving = false;

  const align = (): void => {
    if (isMoving) {
      return;
    }
    while (entryDepth() < depth()) {
      history.pushState({ depth: entryDepth() + 1 }, '');
    }
    if (entryDepth() > depth()) {
      isMoving = true;
      history.go(depth() - entryDepth());
    }
  };

  /** Stops at a form that asks first. */
  const goBack = (): void => {
    const before = depth();
    if (before > entryDepth()) {
      navigation.goBack();
      if (depth() < before) {
        goBack();
      }
    }
  };

  const handleMove = (): void => {
    if (!isMoving && !closeOverlay()) {
      goBack();
    }
    isMoving = false;
    align();
  };

  history.replaceState({ depth: entryDepth() }, '');
  align();
  addEventListener('popstate', handleMove);
  const stop = navigation.addListener('state', align);
  return () => {
    removeEventListener('popstate', handleMove);
    stop();
  };
};

export const place: Place = {
  take: userId => {
    const shortcut = new URLSearchParams(location.search).get('new');
    const text = history.state && sessionStorage.getItem(keyOf(userId));
    sessionStorage.removeItem(keyOf(userId));
    history.replaceState(history.state, '', location.pathname);
    return shortcut ? { shortcut } : { state: JSON.parse(text) ?? undefined };
  },

  keep: (userId, navigation) => {
    const key = keyOf(userId);
    const store = (): void => {
      try {
        sessionStorage.setItem(key, JSON.stringify(navigation.getRootState()));
      } catch (error) {
        logError('The open screens could not be noted', error);
        sessionStorage.removeItem(key);
      }
    };
    store();
    const stops = [
      navigation.addListener('state', store),
      followWithHistory(navigation),
    ];
    return () => stops.forEach(stop => stop());
  },

  forget: userId => sessionStorage.removeItem(keyOf(userId)),

  // Plain HTTP has no locks.
  hold: key => {
    let release = (): void => {};
    const released = new Promise<void>(resolve => (release = resolve));
    navigator.locks?.request(key, { mode: 'shared' }, () => released);
    return release;
  },

  held: async () =>
    (await navigator.locks?.query())?.held?.map(({ name }) => name) ?? [],
};
