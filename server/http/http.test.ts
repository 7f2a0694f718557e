import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { sql } from 'kysely';

import { ENTITY_PATHS } from '@domain/entities';

import { changeOf, PASSWORD, startServer } from '../testing';

let server;
let user;
let webRoot;
beforeAll(async () => {
  webRoot = mkdtempSync(path.join(tmpdir(), 'life-organizer-web-'));
  writeFileSync(path.join(webRoot, 'index.html'), '<title>App</title>');
  server = await startServer({ webRoot, env: { LOG_LEVEL: 'info' } });
  user = await server.register();
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const COST = `/costs/${randomUUID()}`;
const nested = depth => '['.repeat(depth) + ']'.repeat(depth);
const batchOf = changes => ({ cursor: null, changes });
const operations = async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([url, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      url: url.replace(/{.*}/, randomUUID()),
    })),
  );
};

it.each(
  [
    ['broken JSON', 'POST', '/sync', '{"cursor":', 400, /not valid JSON/],
    ['a list for a body', 'PUT', COST, [], 400, /not allowed/],
    ['no body', 'PUT', COST, undefined, 400, /amount/],
    [
      'deep nesting',
      'POST',
      '/sync',
      `{"changes":${nested(500_000)}}`,
      400,
      /16 levels/,
    ],
    [
      '501 changes',
      'POST',
      '/sync',
      batchOf(Array(501).fill({ entity: 'costs', id: '' })),
      413,
      /500 changes/,
    ],
    ['over 2 MB', 'POST', '/sync', `"${'x'.repeat(2 ** 21)}"`, 413, /2 MB/],
    [
      'a huge list',
      'POST',
      '/sync',
      batchOf(Array(500_000).fill(0)),
      413,
      /in one list/,
    ],
    [
      'a change that is no object',
      'POST',
      '/sync',
      batchOf([null]),
      400,
      /changes\.0/,
    ],
    ['a made-up cursor', 'POST', '/sync', { cursor: 'x' }, 400, /cursor/],
    [
      'a long note',
      'PUT',
      COST,
      {
        amount: 1,
        currency: 'JPY',
        date: '2027-01-01',
        note: 'x'.repeat(2001),
      },
      400,
      /note: Use 2000/,
    ],
    [
      'a date out of range',
      'PUT',
      COST,
      { amount: 1, currency: 'JPY', date: '2201-01-01' },
      400,
      /1900 to 2200/,
    ],
    ['an id that is no UUID', 'GET', '/costs/%00', undefined, 400, /UUID/],
    ['a broken address', 'GET', '/costs/%zz', undefined, 400, /url/],
    ['a made-up page', 'GET', '/costs?after=1e99', undefined, 400, /after/],
    ['an unknown call', 'GET', '/users', undefined, 404, /nothing/],
    ['a missing file', 'GET', '/app/missing.js', undefined, 404, /nothing/],
  ].map(([name, ...rest]) => [name, rest]),
)('refuses %s', async (_, [method, url, body, status, message]) => {
  const answer = await user.call(method, url, body);
  expect(answer.status).toBe(status);
  expect(answer.body).toEqual({
    error: expect.any(String),
    message: expect.stringMatching(message),
  });
});

it('never fails on a record with any value in any field', async () => {
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
    fc.constantFrom(
      '\u0000',
      '\ud800',
      1e308,
      [{}],
      [null],
      { toString: 1 },
      JSON.parse('{"__proto__":{"a":1}}'),
    ),
  );
  const samples = fc.sample(values, { seed: 7, numRuns: 40 });
  for (const entity of ENTITY_PATHS) {
    const record = user.make(entity);
    const changes = samples.flatMap(value => {
      const changeWith = patch =>
        changeOf(entity, { ...record, ...patch, id: randomUUID() }, 1);
      return [
        ...Object.keys(record).map(field => changeWith({ [field]: value })),
        ...['updatedAt', 'record', 'fields', 'balances', 'resent'].map(
          part => ({ ...changeWith({}), [part]: value }),
        ),
      ];
    });
    while (changes.length > 0) {
      const { results } = await user.sync(changes.splice(0, 500));
      expect(results.map(({ status }) => status)).toContain('rejected');
    }
  }
});

it('describes every call, and wants a token for all but signing in', async () => {
  const calls = await operations();
  const open = [];
  for (const { method, url, security } of calls) {
    const { status } = await server.call(method, url);
    expect([url, status === 401]).toEqual([url, security.length > 0]);
    if (status !== 401) {
      open.push(url.replace(/^\/auth\/.*/, '/auth'));
    }
  }
  expect([...new Set(open)].sort()).toEqual([
    '/auth',
    '/health',
    '/openapi.json',
  ]);
  const put = calls.find(
    ({ method, url }) => method === 'PUT' && url.startsWith('/costs'),
  );
  const { schema } = put.requestBody.content['application/json'];
  expect(schema.required).toEqual(['amount', 'currency', 'date']);
  expect(schema.properties.note.maxLength).toBe(2000);
});

it('never fails on an odd body, whatever the call', async () => {
  const visitor = await server.register();
  const text = '\u0000\ud800';
  const fields = [
    'email',
    'password',
    'refreshToken',
    'code',
    'path',
    'idToken',
    'cursor',
  ];
  const bodies = [
    'null',
    '1',
    '""',
    '[]',
    '{}',
    ...[text, {}].map(value =>
      Object.fromEntries(fields.map(field => [field, value])),
    ),
  ];
  for (const { method, url } of await operations()) {
    for (const body of ['POST', 'PUT'].includes(method) ? bodies : []) {
      for (const type of [
        'application/json',
        'multipart/form-data',
        'text/xml',
      ]) {
        const { status } = await visitor.call(method, url, body, {
          'content-type': type,
        });
        expect([url, body, type, status < 500]).toEqual([
          url,
          body,
          type,
          true,
        ]);
      }
    }
  }
});

it('serves the app under a policy that names no other host', async () => {
  expect((await server.call('GET', '/')).headers.get('location')).toBe('/app/');
  const { body, headers } = await server.call('GET', '/app/');
  expect(body.toString()).toBe('<title>App</title>');
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self'/);
  expect(headers.get('content-security-policy')).not.toMatch(/http|\*/);
  expect((await server.call('GET', '/app/%00')).status).toBeLessThan(500);
});

it('logs no password, token, address or text, also when it fails', async () => {
  const secret = 'private-words';
  await server.call('POST', '/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  await user.call('GET', `/${secret}?q=${secret}`);
  await user.call('GET', `/app/${secret}`);
  await user.call('GET', `/costs/%zz${secret}`);
  await user.call('GET', `/costs?q=${secret}`);
  await user.call('POST', '/sync', `{"${secret}`);
  await sql`alter table records rename to elsewhere`.execute(server.context.db);
  await expect(user.put('costs', { note: secret })).rejects.toThrow(
    /^500 .*internal/,
  );

  const log = server.logs.join('');
  expect(log).toContain('request failed');
  expect(log).toContain('/costs/:id');
  for (const text of [secret, PASSWORD, user.email, user.accessToken]) {
    expect(log.includes(text)).toBe(false);
  }
});
