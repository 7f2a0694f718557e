import { PASSWORD, startServer } from '../../server/testing';
import { DAY_MS, onServer, openPhone, phoneOf } from './testing';

let server;
let user;
let phone;
beforeEach(async () => {
  server = await startServer();
  user = await server.register({ email: 'you@example.com' });
  phone = await phoneOf(server, user);
});
afterEach(() => server.close());

const getAccount = () => phone.call({ method: 'GET', path: '/account' });
const refreshes = () =>
  phone.line.calls.filter(({ path }) => path === '/auth/refresh');
const storedText = () => JSON.stringify([...phone.keys.map]);

it('signs in whatever the case and spaces of the e-mail', async () => {
  const other = await openPhone(server);
  await other.signInAs({ email: ' You@Example.com ' });
  expect(other.state().account.user.id).toBe(user.id);
});

it('stays signed out after a wrong password', async () => {
  const other = await openPhone(server);
  await expect(other.signInAs(user, 'wrong')).rejects.toMatchObject({
    status: 401,
    code: 'wrongPassword',
  });
  expect(other.state().session.userId).toBeNull();
});

it('refreshes once for all the calls that got a 401', async () => {
  server.skip(DAY_MS);
  const answers = await Promise.all([getAccount(), getAccount(), getAccount()]);
  expect(answers.map(({ id }) => id)).toEqual([user.id, user.id, user.id]);
  expect(refreshes()).toHaveLength(1);
});

it('does not loop when a call is refused again after a refresh', async () => {
  server.faults.unauthorized({ path: '/account' });
  await expect(getAccount()).rejects.toMatchObject({ status: 401 });
  expect(refreshes()).toHaveLength(1);
});

it.each(['fail', 'dropRequest'])(
  'stays signed in when the refresh meets %s',
  async fault => {
    server.skip(DAY_MS);
    server.faults[fault]({ path: '/auth/refresh', times: 1 });
    await expect(getAccount()).rejects.toThrow();
    expect((await getAccount()).id).toBe(user.id);
  },
);

it('keeps working when a full disk refuses the new tokens', async () => {
  phone.keys.isFull = true;
  for (let round = 0; round < 3; round += 1) {
    server.skip(DAY_MS);
    expect((await getAccount()).id).toBe(user.id);
  }
});

it('keeps the queue through a forced sign-in, for that account alone', async () => {
  const cost = await phone.add('costs');
  server.faults.unauthorized();
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  server.faults.clear();
  phone = await phone.restart();
  expect(phone.state().session).toMatchObject({
    userId: null,
    hasExpired: true,
  });
  expect(phone.rows('costs')).toEqual([]);

  const stranger = await server.register();
  await phone.signInAs(stranger);
  await phone.sync();
  expect(phone.rows('costs')).toEqual([]);
  expect(await onServer(server, stranger, 'costs')).toEqual([]);

  await phone.signOut();
  await phone.signInAs(user);
  await phone.sync();
  expect(await onServer(server, user, 'costs')).toEqual([cost]);
});

it('keeps two servers’ data apart', async () => {
  await phone.add('costs');
  await phone.signOut();
  const second = await startServer();
  const { email } = await second.register({ email: user.email });
  await phone.signIn(second.url, '/auth/login', { email, password: PASSWORD });
  await phone.sync().finally(second.close);
  expect(phone.rows('costs')).toEqual([]);
});

it('removes records and tokens on signing out, and keeps unsent edits', async () => {
  await phone.add('costs', { note: 'synced' });
  await phone.sync();
  await phone.add('costs', { note: 'unsent' });
  phone.line.state = 'down';
  await phone.signOut();
  expect(storedText()).not.toMatch(/synced|Token/);

  phone.line.state = 'up';
  await phone.signInAs(user);
  await phone.sync();
  expect(phone.rows('costs').map(cost => cost.note)).toEqual([
    'synced',
    'unsent',
  ]);
});

it('stores nothing of an answer that arrives after signing out', async () => {
  await user.put('costs', { note: 'late' });
  phone.line.beforeAnswer = async () => {
    phone.line.beforeAnswer = undefined;
    await phone.signOut();
  };
  await phone.sync();
  expect(phone.rows('costs')).toEqual([]);
  expect(storedText()).not.toContain('late');
});

it('clears the device when the account is deleted, and not before', async () => {
  await phone.add('costs');
  await phone.device.set('seen', [1]);
  phone.line.state = 'down';
  await expect(phone.deleteAccount()).rejects.toMatchObject({
    kind: 'offline',
  });
  expect((await phone.restart()).device.get('seen')).toEqual([1]);

  phone.line.state = 'up';
  await phone.deleteAccount();
  expect([...phone.keys.map.keys()]).toEqual(['session']);
  expect(storedText()).not.toContain(user.email);
  expect(phone.state().session.userId).toBeNull();
});

it('clears the device when the account was deleted on another', async () => {
  await phone.add('costs');
  await phone.sync();
  await phone.add('costs');
  await user.call('DELETE', '/account');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'accountDeleted' });
  expect([...phone.keys.map.keys()]).toEqual(['session']);
  expect(storedText()).not.toContain(user.email);
});

it('erases nothing when a restore has taken the account away', async () => {
  const backup = await server.backup();
  const late = await phoneOf(server, await server.register());
  await late.add('costs', { note: 'kept' });
  await late.sync();
  await server.restore(backup);
  await expect(late.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(JSON.stringify([...late.keys.map])).toContain('kept');
});
