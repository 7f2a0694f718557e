import { useEffect, useEffectEvent } from 'react';

import { usePhone } from './usePhone';

/** Calls the listener after each successful sync. */
export const useSynced = (listener: () => void): void => {
  const { onSynced } = usePhone();
  const hear = useEffectEvent(listener);

  useEffect(() => onSynced(() => hear()), [onSynced]);
};
