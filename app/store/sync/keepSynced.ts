import { AppState } from 'react-native';

import { onReconnect } from '@libs/network';
import { logUnlessOffline } from '@services/api/errors';

import type { Phone } from '../phone';

const TICK_MS = 5_000;
/** With nothing waiting, only every third tick asks for news. */
const IDLE_TICKS = 3;

/** Syncs now, after a save, on returning, on reconnecting, and now and then, until stopped. */
export const keepSynced = (phone: Phone): (() => void) => {
  // A failure is in the store's `trouble`, and the queue waits for the next try.
  const sync = (): Promise<void> => phone.sync().catch(logUnlessOffline);
  const wake = (): Promise<void> =>
    phone.adoptEdits().catch(logUnlessOffline).then(sync);

  let ticks = 0;
  const timer = setInterval(() => {
    ticks += 1;
    const isWaiting = phone.store.getState().records.queue.length > 0;
    const isDue = isWaiting || ticks % IDLE_TICKS === 0;
    if (isDue && AppState.currentState !== 'background') {
      wake();
    }
  }, TICK_MS);
  const appState = AppState.addEventListener(
    'change',
    state => state === 'active' && wake(),
  );
  const stops = [phone.onSaved(sync), onReconnect(wake)];
  sync();

  return () => {
    clearInterval(timer);
    appState.remove();
    stops.forEach(stop => stop());
  };
};
