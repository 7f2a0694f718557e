import { createHash } from 'node:crypto';

import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

import { PASSWORD, startServer } from '../testing';
import { clientOf } from '../testing/client';

const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'accounts.google.com',
};
const CLIENTS = { APPLE_CLIENT_IDS: 'app', GOOGLE_CLIENT_IDS: 'other, app' };

let keys;
let platformKeys;
let server;
beforeAll(async () => {
  keys = await generateKeyPair('RS256');
  const published = createLocalJWKSet({
    keys: [await exportJWK(keys.publicKey)],
  });
  platformKeys = { apple: published, google: published };
});
beforeEach(async () => {
  server = await startServer({ env: CLIENTS, platformKeys });
});
afterEach(() => server.close());

const signIn = async (
  platform,
  claims = {},
  { key = keys.privateKey, to = server, nonce } = {},
) => {
  const idToken = await new SignJWT({
    iss: ISSUERS[platform],
    aud: 'app',
    sub: '1',
    exp: Date.now() / 1000 + 600,
    email: 'You@example.com',
    email_verified: platform === 'apple' ? 'true' : true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
  return (await to.call('POST', '/auth/platform', { platform, idToken, nonce }))
    .body;
};

it.each(['apple', 'google'])(
  'makes an account by %s, and finds it again by its subject',
  async platform => {
    const { user } = await signIn(platform, { name: 'You' });
    expect(user).toMatchObject({
      email: 'you@example.com',
      displayName: 'You',
      hasPassword: false,
    });
    expect((await signIn(platform, { email: undefined })).user).toEqual(user);
  },
);

it.each([
  { aud: 'another app' },
  { iss: ISSUERS.apple },
  { exp: 1 },
  { exp: undefined },
  { sub: undefined },
  { email_verified: false },
  { email_verified: 'false' },
])('refuses a token with %p', async claims => {
  expect((await signIn('google', claims)).error).toBe('badIdToken');
});

it('takes Apple’s token only with the nonce that it was made for', async () => {
  const claims = { nonce: createHash('sha256').update('once').digest('hex') };
  for (const nonce of [undefined, '', 'twice', claims.nonce]) {
    expect((await signIn('apple', claims, { nonce })).error).toBe('badIdToken');
  }
  expect((await signIn('apple', {}, { nonce: 'once' })).error).toBe(
    'badIdToken',
  );
  expect((await signIn('apple', claims, { nonce: 'once' })).user).toBeDefined();
});

it('takes Google’s token with a nonce that the app never saw', async () => {
  expect((await signIn('google', { nonce: 'its own' })).user).toBeDefined();
});

it('refuses a token signed by another key', async () => {
  const { privateKey: key } = await generateKeyPair('RS256');
  expect((await signIn('google', {}, { key })).error).toBe('badIdToken');
});

it('never takes over an account by its e-mail', async () => {
  await server.register({ email: 'you@example.com' });
  expect((await signIn('google')).error).toBe('emailTaken');
  expect((await signIn('google')).error).toBe('emailTaken');
});

it('has no password until one is set', async () => {
  const user = clientOf(server.url, await signIn('apple'));
  const login = () =>
    server.call('POST', '/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
  expect((await login()).status).toBe(401);
  await user.call('POST', '/account/password', { newPassword: PASSWORD });
  expect((await login()).body.user.hasPassword).toBe(true);
});

it.each([
  ['platformOff', () => ({ platformKeys })],
  [
    'registrationClosed',
    () => ({ platformKeys, env: { ...CLIENTS, REGISTRATION_OPEN: '0' } }),
  ],
  ['platformUnreachable', () => ({ env: CLIENTS })],
])('answers %s', async (error, options) => {
  const to = await startServer(options());
  const answer = await signIn('apple', {}, { to });
  await to.close();
  expect(answer.error).toBe(error);
});
