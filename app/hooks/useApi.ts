import { useMemo } from 'react';

import type { Method } from '@services/api/transport';

import { usePhone } from './usePhone';

export type AccountApi = {
  call<T>(method: Method, path: string, body?: unknown): Promise<T>;
  /** Sends the queue, pulls the news and refreshes the account. */
  syncNow(): Promise<void>;
};

/** Calls the server as the signed-in account. Each call may throw an `ApiError`. */
export const useApi = (): AccountApi => {
  const phone = usePhone();

  return useMemo(
    () => ({
      call: (method, path, body) => phone.call({ method, path, body }),
      syncNow: phone.sync,
    }),
    [phone],
  );
};
