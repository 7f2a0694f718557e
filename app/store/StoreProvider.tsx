import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { Provider } from 'react-redux';

import { localDay } from '@domain/dates/days';
import { lastEventMoment } from '@domain/events/list';
import { deviceRegion } from '@libs/device';
import { storage } from '@libs/storage';
import { createApi } from '@services/api/transport';
import { files } from '@libs/files';

import { NowContext, PhoneContext, TodayContext } from './context';
import { createPhone, type Phone } from './phone';
import { keepSynced } from './sync/keepSynced';

type StoreProviderProps = {
  /** Stands in for this device's own store. */
  phone?: Phone;
  children: ReactNode;
};

const MINUTE_MS = 60_000;

let thisPhone: Phone | undefined;

/** One store serves the whole run, also across the error screen's Restart. */
const openThisPhone = (): Phone =>
  (thisPhone ??= createPhone({
    api: createApi((input, init) => fetch(input, init)),
    storage,
    files,
    clock: () => Date.now(),
    region: deviceRegion(),
  }));

/** Calls as each minute starts and on returning, since timers sleep with the app. */
const onNewMinute = (listener: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        listener();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const appState = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
};

export const StoreProvider = ({
  phone = openThisPhone(),
  children,
}: StoreProviderProps): ReactElement => {
  const [instant, setInstant] = useState(() => phone.now());
  const today = localDay(instant);
  const events = useSyncExternalStore(
    phone.store.subscribe,
    () => phone.store.getState().records.ledger.events,
  );
  const now = useMemo(
    () => lastEventMoment(events, today, Math.max(instant, phone.now())),
    [events, today, instant, phone],
  );
  const session = useSyncExternalStore(
    phone.store.subscribe,
    () => phone.store.getState().session,
  );

  useEffect(() => onNewMinute(() => setInstant(phone.now())), [phone]);
  useEffect(
    () => (session.userId ? keepSynced(phone) : undefined),
    [phone, session],
  );

  return (
    <Provider store={phone.store}>
      <PhoneContext value={phone}>
        <TodayContext value={today}>
          <NowContext value={now}>{children}</NowContext>
        </TodayContext>
      </PhoneContext>
    </Provider>
  );
};
