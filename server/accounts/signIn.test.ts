import { PASSWORD, startServer } from '../testing';
import { callerOf } from '../testing/client';

const MINUTE = 60_000;
const DAY = 86_400_000;

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.close());

const login = (email, password = PASSWORD) =>
  server.call('POST', '/auth/login', { email, password });
const refresh = refreshToken =>
  server.call('POST', '/auth/refresh', { refreshToken });
const account = token => callerOf(server.url, token)('GET', '/account');

describe('registering', () => {
  const ana = { email: 'ana@example.com', password: PASSWORD };

  it('signs in, and stores neither the password nor the token', async () => {
    const { body } = await server.call('POST', '/auth/register', {
      ...ana,
      subscriptionActive: true,
    });
    expect((await account(body.accessToken)).body).toEqual({
      ...body.user,
      email: ana.email,
      displayName: 'ana',
      partnerId: null,
      subscriptionActive: false,
    });
    const { db } = server.context;
    const stored = JSON.stringify([
      await db.selectFrom('users').selectAll().execute(),
      await db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(body.refreshToken);
    expect((await login(ana.email)).status).toBe(200);
  });

  it.each([
    [{ email: ' ANA@example.com' }, 409, /already has an account/],
    [{ email: 'ana' }, 400, /^email: Enter an e-mail/],
    [{ email: 'a\u0000@example.com' }, 400, /^email/],
    [{ password: 'short' }, 400, /^password: Use at least 8/],
    [{ displayName: 'a\u0000b' }, 400, /^displayName/],
  ])('refuses %j', async (fields, status, message) => {
    await server.register(ana);
    const answer = await server.call('POST', '/auth/register', {
      ...ana,
      ...fields,
    });
    expect(answer.status).toBe(status);
    expect(answer.body.message).toMatch(message);
  });

  it('can be closed, and the options say whom to ask', async () => {
    const closed = await startServer({
      env: { REGISTRATION_OPEN: 'false', OPERATOR_CONTACT: 'op@example.com' },
    });
    const answer = await closed.call('POST', '/auth/register', ana);
    const options = await closed.call('GET', '/auth/options');
    await closed.close();
    expect(answer.body.error).toBe('registrationClosed');
    expect(options.body).toEqual({
      registrationOpen: false,
      contact: 'op@example.com',
      platforms: [],
    });
  });
});

describe('signing in', () => {
  it.each([' Ana@Example.com ', 'ａｎａ＠example.com'])(
    'finds %j',
    async typed => {
      const ana = await server.register({ email: 'ana@example.com' });
      expect((await login(typed)).body.user.id).toBe(ana.id);
    },
  );

  it('answers a wrong password and an unknown e-mail alike', async () => {
    const { email } = await server.register();
    const wrong = await login(email, 'wrong');
    expect(wrong.status).toBe(401);
    expect((await login('nobody@example.com')).body).toEqual(wrong.body);
  });

  it('allows ten failures in 15 minutes, also in parallel, and any number of successes', async () => {
    const { email } = await server.register();
    const other = await server.register();
    for (let count = 0; count < 12; count += 1) {
      expect((await login(email)).status).toBe(200);
    }
    const guesses = await Promise.all(
      Array.from({ length: 15 }, () => login(email, 'wrong')),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const refused = await login(email);
    expect(refused.body.error).toBe('tooManyAttempts');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await login(other.email)).status).toBe(200);
    server.skip(15 * MINUTE);
    expect((await login(email)).status).toBe(200);
  });
});

describe('tokens', () => {
  it('renews an expired access token after 90 days away', async () => {
    const user = await server.register();
    expect((await account(user.accessToken)).status).toBe(200);
    server.skip(90 * DAY);
    expect((await account(user.accessToken)).status).toBe(401);
    const { body } = await refresh(user.refreshToken);
    expect((await account(body.accessToken)).status).toBe(200);
    server.skip(366 * DAY);
    expect((await refresh(body.refreshToken)).status).toBe(401);
  });

  it('repeats a refresh whose answer was lost, until the new token is used', async () => {
    const { refreshToken } = await server.register();
    server.faults.dropAnswer({ times: 1 });
    await expect(refresh(refreshToken)).rejects.toThrow();
    const [first, second] = await Promise.all([
      refresh(refreshToken),
      refresh(refreshToken),
    ]);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
    expect((await refresh(first.body.refreshToken)).status).toBe(200);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('signs out one device at once', async () => {
    const user = await server.register();
    const tablet = await server.device(user);
    const { refreshToken } = user;
    await server.call('POST', '/auth/logout', { refreshToken });
    expect((await account(user.accessToken)).status).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await account(tablet.accessToken)).status).toBe(200);
  });

  it('refuses a missing, altered or unsigned access token', async () => {
    const { accessToken, refreshToken } = await server.register();
    const [head, claims] = accessToken.split('.');
    const none = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [
      '',
      refreshToken,
      `${head}.${claims}.AAAA`,
      `${none}.${claims}.`,
    ]) {
      expect((await account(token)).body.error).toBe('unauthorized');
    }
  });
});

it('changes the password only with the current one, and signs out other devices', async () => {
  const user = await server.register();
  const tablet = await server.device(user);
  const newPassword = 'another good password';
  const change = currentPassword =>
    user.call('POST', '/account/password', { currentPassword, newPassword });
  expect((await change('wrong')).status).toBe(403);
  expect((await change(undefined)).status).toBe(403);
  expect((await change(PASSWORD)).status).toBe(204);
  expect((await login(user.email)).status).toBe(401);
  expect((await login(user.email, newPassword)).status).toBe(200);
  expect((await account(user.accessToken)).status).toBe(200);
  expect((await account(tablet.accessToken)).status).toBe(401);
});
