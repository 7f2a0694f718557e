import type { Ledger } from '@domain/ledger/table';
import { photoPathOf } from '@domain/photos';
import type { Grant } from '@domain/sync/wire';
import type { Storage } from '@libs/storage/types';
import { type Client, createClient } from '@services/api/client';
import { ApiError, logUnlessOffline, signedOut } from '@services/api/errors';
import type { Api, Call } from '@services/api/transport';
import type { Files } from '@libs/files/types';
import { logError } from '@libs/log';

import type { Core } from './core';
import { KEYS, prefixOf, readAccount, shownLedger } from './disk/format';
import { createKeyring, type StoredKeyring } from './disk/keyring';
import { EARLIER_COPY, type LeftCopy, leftCopiesIn } from './leftCopies';
import { photoCopiesOf, PHOTO_COPIES } from './photos/copies';
import { opened } from './slices/opened';
import type { SessionState } from './slices/session';

export type Sessions = {
  /** Calls the server as the signed-in account. */
  call: Client;
  /** Posts to a path that answers with a `Grant`, and opens that account. */
  signIn(server: string, path: string, body: object): Promise<void>;
  /** Removes the account's records from the device. Unsent edits wait for its next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then all of it on the device. A password that is given must be right. */
  deleteAccount(password?: string): Promise<void>;
  /** What ended sessions have left on this device. */
  leftCopies(): Promise<LeftCopy[]>;
  /** Asks a copy's server, and removes the copy if its account was deleted. */
  checkCopy(copy: LeftCopy): Promise<void>;
  readCopy(copy: LeftCopy): Promise<Ledger>;
  removeCopy(copy: LeftCopy): Promise<void>;
  /** Tries again after a failed load. */
  reload(): Promise<void>;
};

type SessionOptions = {
  api: Api;
  storage: Storage;
  files: Files;
  clock: () => number;
};

type Connection = {
  session: SessionState;
  keyring: StoredKeyring;
  client: Client;
};

/** What signing out removes. All of it comes back from the server. */
const DOWNLOADED = [
  KEYS.tokens,
  KEYS.account,
  KEYS.checkpoint,
  KEYS.shelves,
  KEYS.device + PHOTO_COPIES,
];

type Whose = Pick<SessionState, 'server' | 'userId' | 'email'>;

export const createSessions = (
  { store, disk, ready, inTurn, flush }: Core,
  { api, storage, files, clock }: SessionOptions,
): Sessions => {
  let connection: Connection | null = null;

  const close = (
    session: SessionState,
    keys: string[],
    hasExpired = false,
  ): Promise<void> =>
    inTurn(async () => {
      if (store.getState().session !== session) {
        return;
      }
      const clear = keys.map(key => prefixOf(session) + key);
      await storage.write({ entries: new Map(), clear });
      const closed = { ...session, userId: null, hasExpired };
      store.dispatch(opened(await disk.open(closed)));
      await flush();
    });

  const removeFiles = (prefix: string): Promise<void> =>
    files
      .remove(prefix)
      .catch(error => logError('Photos could not be removed', error));

  /** Removes all of an account from the device, unsent edits included. */
  const forget = (whose: Whose): Promise<void> =>
    inTurn(async () => {
      const clear = [prefixOf(whose) as string];
      await storage.write({ entries: new Map(), clear });
      const { session } = store.getState();
      if (session.userId ? session === whose : session.email === whose.email) {
        const closed = {
          ...session,
          email: '',
          userId: null,
          hasExpired: false,
        };
        store.dispatch(opened(await disk.open(closed)));
        await flush();
      }
      await removeFiles(photoPathOf(whose.userId as string, ''));
    });

  /** Changing the password is how a user shuts out a lost device. */
  const lockIfRevoked = async (
    whose: Whose,
    code?: string | null,
  ): Promise<void> => {
    if (code === 'passwordChanged') {
      await storage.write({
        entries: new Map([[prefixOf(whose) + KEYS.locked, 'true']]),
      });
    }
  };

  const connect = (): Connection => {
    const { session } = store.getState();
    const prefix = prefixOf(session);
    if (!prefix || !session.server) {
      throw signedOut();
    }
    if (connection?.session !== session) {
      const keyring = createKeyring(storage, prefix);
      const onEnded = async (code?: string | null): Promise<void> => {
        await lockIfRevoked(session, code);
        await close(session, [], true);
      };
      const onDeleted = (): Promise<void> => forget(session);
      const { server } = session;
      const client = createClient({ api, server, keyring, onEnded, onDeleted });
      connection = { session, keyring, client };
    }
    return connection;
  };

  storage.onCleared?.(() => {
    if (connection?.session === store.getState().session) {
      connection.keyring
        .writeBack()
        .catch(error => logError('The tokens could not be stored', error));
    }
  });

  const call = async <T>(request: Call): Promise<T> =>
    connect().client<T>(request);

  const enter = async (server: string, grant: Grant): Promise<void> => {
    const { user, accessToken, refreshToken, serverTime } = grant;
    const clockOffset = Date.parse(serverTime) - clock();
    const { id: userId, email } = user;
    const session = { server, email, userId, hasExpired: false };
    const prefix = prefixOf(session);
    const earlier = (await leftCopiesIn(storage)).find(
      copy => copy.email === email && copy.userId !== userId && !copy.isLocked,
    );
    const offer = prefix + KEYS.device + EARLIER_COPY;
    // False, once the user has answered the offer.
    const isAnswered = (await storage.get(offer)) === 'false';
    await storage.write({
      entries: new Map([
        [prefix + KEYS.locked, null],
        [offer, earlier ? JSON.stringify(!isAnswered && earlier) : null],
        [prefix + KEYS.tokens, JSON.stringify({ accessToken, refreshToken })],
        [prefix + KEYS.account, JSON.stringify({ user, clockOffset })],
      ]),
    });
    store.dispatch(opened(await disk.open(session)));
    await flush();
  };

  return {
    call,

    signIn: async (server, path, body) => {
      await ready;
      if (store.getState().activity.load !== 'ready') {
        throw new Error('The stored data has not loaded');
      }
      const grant = await api<Grant>(server, { method: 'POST', path, body });
      if (!grant?.accessToken) {
        throw new ApiError('refused', 404);
      }
      await inTurn(() => enter(server, grant));
    },

    signOut: async () => {
      const { session, keyring } = connect();
      const body = { refreshToken: (await keyring.read())?.refreshToken };
      await close(session, DOWNLOADED);
      await removeFiles(photoCopiesOf(session.userId as string));
      // Offline, the token is gone from here and left to expire on the server.
      api(session.server as string, {
        method: 'POST',
        path: '/auth/logout',
        body,
      }).catch(logUnlessOffline);
    },

    deleteAccount: async password => {
      const { session, client } = connect();
      if (password !== undefined) {
        // The session that this starts goes with the account.
        await api(session.server as string, {
          method: 'POST',
          path: '/auth/login',
          body: { email: session.email, password },
        });
      }
      await client({ method: 'DELETE', path: '/account' });
      await forget(session);
    },

    leftCopies: () => leftCopiesIn(storage),
    readCopy: copy =>
      readAccount(storage, prefixOf(copy) as string).then(shownLedger),
    removeCopy: forget,

    checkCopy: async copy => {
      const tokens = await createKeyring(
        storage,
        prefixOf(copy) as string,
      ).read();
      const body = { refreshToken: tokens?.refreshToken, explain: true };
      await api(copy.server, {
        method: 'POST',
        path: '/auth/refresh',
        body,
      }).catch(({ code }: ApiError) =>
        code === 'accountDeleted' ? forget(copy) : lockIfRevoked(copy, code),
      );
    },

    reload: () =>
      inTurn(async () => {
        store.dispatch(opened(await disk.load()));
      }),
  };
};
