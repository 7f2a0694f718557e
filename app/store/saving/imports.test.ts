import { newId } from '@domain/ids';

import { startServer } from '../../../server/testing';
import { onServer, phoneOf } from '../testing';
import { importsIn } from './imports';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const setUp = async (count = 1_200) => {
  const user = await server.register();
  const phone = await phoneOf(server, user);
  const draft = phone.draftOf('costs', {});
  const savings = Array.from({ length: count }, (_, index) => ({
    entity: 'costs',
    draft: { ...draft, id: newId(), amount: index + 1 },
  }));
  return { user, phone, savings };
};

const importsOf = phone => importsIn(phone.state().account.device);
const queueKeys = phone =>
  [...phone.keys.map.keys()].filter(key => key.includes('/queue/'));

test('a large import takes few keys, outlives a restart and reaches the server', async () => {
  const { user, phone, savings } = await setUp();
  await phone.add('costs');
  expect(await phone.importAll('a.csv', savings)).toMatchObject({ ok: true });
  expect(queueKeys(phone)).toHaveLength(4);

  const again = await phone.restart();
  expect(again.rows('costs')).toHaveLength(1_201);
  // The line breaks after one request, which ends inside a bundle.
  again.line.beforeAnswer = () => (again.line.state = 'down');
  await expect(again.sync()).rejects.toThrow();
  Object.assign(again.line, { state: 'up', beforeAnswer: undefined });

  const third = await again.restart();
  expect(third.state().records.queue).toHaveLength(701);
  await third.sync();
  expect(await onServer(server, user, 'costs')).toHaveLength(1_201);
  expect(queueKeys(third)).toEqual([]);
});

test('an import is undone after a restart, edited costs too, and can be made again', async () => {
  const { user, phone, savings } = await setUp(600);
  const typed = await phone.add('costs');
  await phone.importAll('a.csv', savings);
  await phone.edit('costs', savings[0].draft, { note: 'Edited' });
  await phone.sync();

  const again = await phone.restart();
  expect(await again.undoImport(importsOf(again)[0].id)).toBe(0);
  await again.sync();
  expect(await onServer(server, user, 'costs')).toEqual([typed]);
  expect(importsOf(await again.restart())).toEqual([]);

  await again.importAll('a.csv', savings);
  await again.importAll('a.csv', savings);
  await again.sync();
  expect(await onServer(server, user, 'costs')).toHaveLength(601);
  expect(importsOf(again)).toHaveLength(1);
});

test('undoing reopens its own settled event, and leaves a cost that another one locks', async () => {
  const { user, phone, savings } = await setUp(2);
  const event = { ...phone.draftOf('events', {}), id: newId() };
  const { entry } = await phone.importAll('a.csv', [
    { entity: 'events', draft: event },
    { entity: 'costs', draft: { ...savings[0].draft, eventId: event.id } },
    savings[1],
    { entity: 'events', draft: { id: event.id, settled: true } },
  ]);
  const other = await phone.add('events');
  await phone.edit('costs', savings[1].draft, { eventId: other.id });
  await phone.edit('events', other, { settled: true });
  await phone.sync();

  expect(await phone.undoImport(entry.id)).toBe(1);
  await phone.sync();
  expect(phone.state().records.rejected).toEqual([]);
  expect(await onServer(server, user, 'events')).toMatchObject([
    { id: other.id },
  ]);
  expect(await onServer(server, user, 'costs')).toHaveLength(1);
});

test('a cancelled, invalid or unstored import leaves nothing', async () => {
  const { phone, savings } = await setUp();
  const signal = { aborted: false };
  const cancelled = phone.importAll('a.csv', savings, { signal });
  signal.aborted = true;
  expect(await cancelled).toEqual({ ok: false, isCancelled: true });

  const invalid = { entity: 'costs', draft: { amount: 0 } };
  expect((await phone.importAll('a.csv', [...savings, invalid])).ok).toBe(
    false,
  );

  const { set } = phone.keys;
  phone.keys.set = (key, value) => {
    if (key.includes('/queue/') && queueKeys(phone).length > 1) {
      throw new Error('The disk is full');
    }
    set(key, value);
  };
  expect(await phone.importAll('a.csv', savings)).toMatchObject({
    failure: 'storage',
  });

  for (const device of [phone, await phone.restart()]) {
    expect(device.rows('costs')).toEqual([]);
    expect(device.state().records.queue).toEqual([]);
    expect(importsOf(device)).toEqual([]);
  }
});

test('another tab takes over the bundles once', async () => {
  const { phone, savings } = await setUp();
  const tab = await phone.openTab();
  await phone.importAll('a.csv', savings);
  await tab.adoptEdits();
  await tab.adoptEdits();
  expect(tab.state().records.queue).toHaveLength(1_200);
});
