import { randomUUID } from 'node:crypto';

import { aRecord } from '@domain/testing';

/** Calls a server over HTTP. `body` is JSON, a FormData, or a string sent as it is. */
export const callerOf =
  (url, token?) =>
  async (method, path, body?, headers = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes.toString()) : bytes,
    };
  };

const bodyOf = ({ status, body }) => {
  if (status >= 300) {
    throw new Error(`${status} ${JSON.stringify(body)}`);
  }
  return body;
};

/** One signed-in device: it keeps a cursor and, in `held`, the records that sync gave it. */
export const clientOf = (url, grant) => {
  const call = callerOf(url, grant.accessToken);
  const client = {
    ...grant,
    id: grant.user.id,
    email: grant.user.email,
    cursor: null,
    held: new Map(),
    call,
    /** A whole, valid record of this user's, not yet saved. */
    make: (entity, fields = {}) =>
      aRecord(entity, { id: randomUUID(), ownerId: client.id, ...fields }),
    /** Saves through REST, stamped by the server, and returns the stored record. */
    put: async (entity, fields = {}) => {
      const record = { ...client.make(entity, fields), updatedAt: undefined };
      return bodyOf(await call('PUT', `/${entity}/${record.id}`, record));
    },
    /** Sends changes, reads every page, and returns the first answer. */
    sync: async (changes = []) => {
      const answer = bodyOf(
        await call('POST', '/sync', { cursor: client.cursor, changes }),
      );
      const applied = changes.filter(
        (_, index) => answer.results[index].status === 'applied',
      );
      for (const { id, record } of [...applied, ...answer.changes]) {
        if (record) {
          client.held.set(id, record);
        } else {
          client.held.delete(id);
        }
      }
      client.cursor = answer.cursor;
      if (answer.more) {
        await client.sync();
      }
      return answer;
    },
  };
  return client;
};

export const link = async (inviter, invited) => {
  const { code } = bodyOf(await inviter.call('POST', '/partner/invites'));
  bodyOf(await invited.call('POST', '/partner', { code }));
};

/** A change that saves a record at a time, given in milliseconds. */
export const changeOf = (entity, record, at, extras = {}) => {
  const updatedAt = new Date(at).toISOString();
  const { id } = record;
  return { entity, id, updatedAt, record: { ...record, updatedAt }, ...extras };
};

export const deletionOf = (entity, record, at) => ({
  ...changeOf(entity, record, at),
  record: null,
});
