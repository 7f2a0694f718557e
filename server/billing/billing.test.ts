import { Command } from 'commander';

import { startServer } from '../testing';
import { billingCommands } from './commands';

const DAY_MS = 86_400_000;
const WITH_MODEL = { AI_BASE_URL: 'http://model.invalid/v1', AI_MODEL: 'any' };

let server, me;

const start = async options => {
  server = await startServer(options);
  me = await server.register();
};

const account = async () =>
  (await (await server.device(me)).call('GET', '/account')).body;

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

it('subscribes for 30 days however often it is asked, then expires and touches no cost', async () => {
  await start({ now: () => Date.parse('2027-03-01T00:00:00Z') });
  const cost = await me.put('costs', { source: 'photo', imagePath: 'a' });
  await me.call('POST', '/subscription');
  expect((await me.call('POST', '/subscription')).body).toMatchObject({
    subscriptionActive: true,
    subscriptionExpiresAt: '2027-03-31T00:00:00.000Z',
  });

  server.skip(30 * DAY_MS);
  const later = await server.device(me);
  expect((await account()).subscriptionActive).toBe(false);
  expect((await later.call('POST', '/ai/receipt', { path: 'a' })).status).toBe(
    403,
  );
  expect((await later.call('GET', `/costs/${cost.id}`)).body).toEqual(cost);
});

it.each([
  [WITH_MODEL, 403],
  [{ ...WITH_MODEL, ALLOW_LOCAL_PURCHASE: 'true' }, 200],
])('with %j answers the purchase with %i', async (env, status) => {
  await start({ env });
  expect((await me.call('POST', '/subscription')).status).toBe(status);
  expect((await account()).subscriptionActive).toBe(status === 200);
});

it('lets no account write its own subscription', async () => {
  await start({ env: WITH_MODEL });
  const claim = {
    subscriptionActive: true,
    subscriptionExpiresAt: '2099-01-01T00:00:00Z',
  };
  await me.call('PUT', '/account', claim);
  await me.call('POST', '/subscription', claim);
  await me.call('POST', '/sync', { cursor: null, changes: [], user: claim });
  expect((await account()).subscriptionActive).toBe(false);

  const { body } = await server.call('POST', '/auth/register', {
    email: 'demo@example.com',
    password: 'a long enough password',
    ...claim,
  });
  expect(body.user.subscriptionActive).toBe(false);
});

it('lets the operator grant and end a subscription', async () => {
  await start({ onDisk: true });
  jest.replaceProperty(process, 'env', server.storage.env);
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const run = (...words) => {
    const program = new Command();
    billingCommands(program);
    return program.parseAsync(words, { from: 'user' });
  };

  await run('grant-subscription', me.email.toUpperCase(), '--days', '365');
  await me.call('POST', '/subscription');
  server.skip(40 * DAY_MS);
  expect((await account()).subscriptionActive).toBe(true);

  await run('end-subscription', me.email);
  expect((await account()).subscriptionActive).toBe(false);
  await expect(run('grant-subscription', 'nobody@example.com')).rejects.toThrow(
    'No account has the e-mail nobody@example.com',
  );
});
