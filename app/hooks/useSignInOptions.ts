import { useEffect, useState } from 'react';

import type { SignInOptions } from '@domain/sync/wire';

import { usePhone } from './usePhone';

/** How a server lets people in. Null until it has answered; signing in reports any failure. */
export const useSignInOptions = (
  server: string | null,
): SignInOptions | null => {
  const { api } = usePhone();
  const [known, setKnown] = useState<Record<string, SignInOptions>>({});

  useEffect(() => {
    if (server) {
      api<SignInOptions>(server, { method: 'GET', path: '/auth/options' }).then(
        options => setKnown(others => ({ ...others, [server]: options })),
        () => undefined,
      );
    }
  }, [api, server]);

  return (server && known[server]) || null;
};
