import type { Grant } from '@domain/sync/wire';

import { type ApiError, isUnauthorized, signedOut } from './errors';
import type { Api, Call } from './transport';

export type Tokens = Pick<Grant, 'accessToken' | 'refreshToken'>;

/** Where one account's tokens are kept. */
export type Keyring = {
  read(): Promise<Tokens | null>;
  keep(tokens: Tokens): Promise<void>;
};

export type Client = <T>(call: Call) => Promise<T>;

type ClientOptions = {
  api: Api;
  server: string;
  keyring: Keyring;
  /** The server has refused the refresh token, with this code, or the token is gone. */
  onEnded: (code?: string | null) => Promise<void>;
  /** The server has said that the account no longer exists. */
  onDeleted: () => Promise<void>;
};

/** Calls with the bearer token. One refresh serves every call that got a 401. */
export const createClient = ({
  api,
  server,
  keyring,
  onEnded,
  onDeleted,
}: ClientOptions): Client => {
  let renewal: Promise<Tokens> | null = null;

  const current = async (): Promise<Tokens> => {
    const tokens = await keyring.read();
    if (!tokens) {
      await onEnded();
      throw signedOut();
    }
    return tokens;
  };

  const renew = async (refused: Tokens): Promise<Tokens> => {
    const tokens = await current();
    if (tokens.refreshToken !== refused.refreshToken) {
      return tokens;
    }
    try {
      const { accessToken, refreshToken } = await api<Grant>(server, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: tokens.refreshToken, explain: true },
      });
      await keyring.keep({ accessToken, refreshToken });
      return { accessToken, refreshToken };
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      if ((error as ApiError).code === 'accountDeleted') {
        await onDeleted();
        throw error;
      }
      // Another browser tab may have spent the token meanwhile.
      const latest = await current();
      if (latest.refreshToken !== tokens.refreshToken) {
        return latest;
      }
      await onEnded((error as ApiError).code);
      throw error;
    }
  };

  return async <T>(call: Call): Promise<T> => {
    const tokens = await current();
    try {
      return await api<T>(server, call, tokens.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      renewal ??= renew(tokens).finally(() => {
        renewal = null;
      });
      return api<T>(server, call, (await renewal).accessToken);
    }
  };
};
