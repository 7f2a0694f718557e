import { everythingFile } from '@domain/export/everything';
import { restoreOf } from '@domain/restore/restore';
import { finish } from '@domain/work';

import { PASSWORD, startServer } from '../../server/testing';
import { EARLIER_COPY } from './leftCopies';
import { itemsOf } from './saving/imports';
import { onServer, phoneOf, syncAll } from './testing';

const NEW_PASSWORD = 'another long password';

let server, user, phone;
beforeEach(async () => {
  server = await startServer({ onDisk: true });
  user = await server.register({ email: 'you@example.com' });
  phone = await phoneOf(server, user);
  await phone.add('costs', { note: 'Ferry' });
  await phone.sync();
});
afterEach(() => server.close());

const holdsLog = () => JSON.stringify([...phone.keys.map]).includes('Ferry');
const endSession = () =>
  expect(phone.sync()).rejects.toMatchObject({ status: 401 });
const changePassword = () =>
  user.call('POST', '/account/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

it('clears a device that was away while the password changed and the account was deleted', async () => {
  await changePassword();
  await user.call('DELETE', '/account');
  await endSession();
  expect(holdsLog()).toBe(false);
});

it('locks a copy after a change of password, and clears it once the account is deleted', async () => {
  await changePassword();
  await endSession();
  const [copy] = await phone.leftCopies();
  expect(copy).toMatchObject({ email: user.email, isLocked: true });
  await phone.checkCopy(copy);
  expect(holdsLog()).toBe(true);

  await user.call('DELETE', '/account');
  await phone.checkCopy(copy);
  expect(holdsLog()).toBe(false);
  expect(phone.state().session).toMatchObject({ email: '', hasExpired: false });
});

it('takes a change of password that is sent again as done', async () => {
  await changePassword();
  expect((await changePassword()).status).toBeLessThan(300);
  await endSession();
  await phone.signInAs(user, NEW_PASSWORD);
  expect(phone.rows('costs')).toHaveLength(1);
});

it('deletes an account only with its password', async () => {
  await expect(phone.deleteAccount('wrong password')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  expect(await onServer(server, user, 'costs')).toHaveLength(1);
  await phone.deleteAccount(PASSWORD);
  expect((await user.call('GET', '/account')).status).toBe(401);
});

it('keeps what was deleted after a backup deleted, unless that was undone', async () => {
  const other = await phoneOf(server, user);
  const undone = await phone.add('costs', { note: 'Undone' });
  await phone.sync();
  const backup = await server.backup();
  for (const cost of phone.rows('costs')) {
    await phone.remove('costs', cost);
  }
  await phone.sync();
  await phone.save('costs', undone);
  await syncAll(phone, other);

  await server.restore(backup);
  phone = await phone.restart();
  await syncAll(other, phone);
  for (const costs of [
    phone.rows('costs'),
    other.rows('costs'),
    await onServer(server, user, 'costs'),
  ]) {
    expect(costs).toMatchObject([{ note: 'Undone' }]);
  }
});

describe('an account that a restore has lost', () => {
  const email = 'late@example.com';
  beforeEach(async () => {
    const backup = await server.backup();
    phone = await phoneOf(server, await server.register({ email }));
    await phone.add('costs', { note: 'Ferry' });
    await phone.sync();
    await server.restore(backup);
    await phone.add('tasks', { title: 'Unsent' });
    await endSession();
  });

  it('comes into the account that is made again', async () => {
    const again = await server.register({ email });
    await phone.signInAs(again);
    await phone.sync();
    const copy = phone.device.get(EARLIER_COPY);
    const file = everythingFile(await phone.readCopy(copy), copy.userId);
    const { records, account } = phone.state();
    const restore = finish(restoreOf([file], records.ledger, account.user));
    await phone.importAll(file.name, itemsOf(restore));
    await phone.sync();
    expect(await onServer(server, again, 'costs')).toMatchObject([
      { note: 'Ferry' },
    ]);
    expect(await onServer(server, again, 'tasks')).toHaveLength(1);
  });

  it('is offered to nobody else, and can be removed', async () => {
    await phone.signInAs(user);
    expect(phone.device.get(EARLIER_COPY)).toBeUndefined();
    await phone.signOut();
    const [copy] = await phone.leftCopies();
    await phone.removeCopy(copy);
    expect(holdsLog()).toBe(false);
  });
});
