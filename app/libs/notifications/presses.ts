import type { Notifications } from './types';

const listeners = new Map<string, (value: string) => void>();
const unheard = new Map<string, string>();

/** A press that comes before its screen is ready waits for it. */
export const reportPress = (data: Record<string, unknown> = {}): void => {
  for (const [key, value] of Object.entries(data)) {
    const listener = listeners.get(key);
    if (listener) {
      listener(String(value));
    } else {
      unheard.set(key, String(value));
    }
  }
};

export const onPress: Notifications['onPress'] = (key, listener) => {
  const waiting = unheard.get(key);
  unheard.delete(key);
  listeners.set(key, listener);
  if (waiting) {
    listener(waiting);
  }
  return () => {
    listeners.delete(key);
  };
};
