import { ENTITY_PATHS } from '@domain/entities';
import { allRecords, findRecord } from '@domain/ledger/table';
import { aRecord } from '@domain/testing';
import { withJournal } from '@libs/storage/journal';
import { createApi } from '@services/api/transport';

import { PASSWORD } from '../../../server/testing';
import { createPhone } from '../phone';
import { memoryFiles } from './files';
import { memoryKeys } from './keys';

export { memoryKeys };

// These tests fail disks and lines on purpose.
jest.mock('@libs/log');

export const DAY_MS = 86_400_000;

const byId = rows => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

/**
 * The app's real store on a stand-in for MMKV. `line.state` is `up`, `down`, or
 * `losesAnswers`; `line.skewMs` sets its clock off the server's; `line.calls` lists its calls.
 */
export const openPhone = async (server, options = {}) => {
  const {
    keys = memoryKeys(),
    files = memoryFiles(),
    line = { state: 'up', skewMs: 0, calls: [] },
    region = { currency: 'JPY', weekStart: 0 },
    timeoutMs,
  } = options;

  const send = async (url, init) => {
    const { state } = line;
    if (state === 'down') {
      throw new TypeError('Network request failed');
    }
    line.calls.push({ path: new URL(url).pathname, body: init.body });
    const response = await fetch(url, init);
    await line.beforeAnswer?.();
    if (state === 'losesAnswers') {
      await response.arrayBuffer();
      throw new TypeError('Network request failed');
    }
    return response;
  };
  const phone = createPhone({
    api: createApi(send, timeoutMs),
    storage: withJournal(keys),
    files,
    clock: () => server.now() + line.skewMs,
    region,
  });
  await phone.ready;

  const state = () => phone.store.getState();
  const table = entity => state().records.ledger[entity];
  const saved = async (entity, draft, saveOptions) => {
    const result = await phone.save(entity, draft, saveOptions);
    if (!result.ok) {
      throw new Error(`Not saved: ${JSON.stringify(result)}`);
    }
    return result.record;
  };
  const draftOf = (entity, fields) => ({
    ...aRecord(entity, { ownerId: state().session.userId, ...fields }),
    id: undefined,
  });

  return {
    ...phone,
    keys,
    files,
    line,
    state,
    draftOf,
    rows: entity => byId(allRecords(table(entity))),
    find: (entity, id) => findRecord(table(entity), id),
    everything: () =>
      Object.fromEntries(
        ENTITY_PATHS.map(entity => [entity, byId(allRecords(table(entity)))]),
      ),
    add: (entity, fields = {}) => saved(entity, draftOf(entity, fields)),
    edit: (entity, { id }, fields, saveOptions?) =>
      saved(entity, { id, ...fields }, saveOptions),
    signInAs: ({ email }, password = PASSWORD) =>
      phone.signIn(server.url, '/auth/login', { email, password }),
    /** Kills the app and opens it again, on what was stored at this moment. */
    restart: () =>
      openPhone(server, {
        ...options,
        line,
        files,
        keys: memoryKeys(keys.map),
      }),
    /** A second browser tab on the same storage. */
    openTab: () => openPhone(server, { keys, files }),
  };
};

/** A phone that is signed in and synced. */
export const phoneOf = async (server, user, options?) => {
  const phone = await openPhone(server, options);
  await phone.signInAs(user);
  await phone.sync();
  return phone;
};

/** Syncs each phone in turn, until all have heard from all. */
export const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
};

/** What the server holds for a user, as a new device would get it. */
export const onServer = async (server, user, entity) => {
  const device = await server.device(user);
  const rows = [];
  let after = '';
  do {
    const { body } = await device.call('GET', `/${entity}${after}`);
    rows.push(...body.records);
    after = body.next ? `?after=${encodeURIComponent(body.next)}` : '';
  } while (after);
  return byId(rows);
};
