import { LIMITS } from '@domain/limits';

import { startServer } from '../../../server/testing';
import { onServer, openPhone, phoneOf } from '../testing';

let server;
let user;
let phone;
beforeEach(async () => {
  server = await startServer();
  user = await server.register();
  phone = await phoneOf(server, user);
});
afterEach(() => server.close());

const addCosts = (count, fields = {}) =>
  phone.saveAll(
    Array.from({ length: count }, () => ({
      entity: 'costs',
      draft: phone.draftOf('costs', fields),
    })),
  );

/** Enough for several pages. */
const addLongCosts = async () => {
  const { records } = await addCosts(1_200, { note: 'x'.repeat(LIMITS.note) });
  await phone.sync();
  return records;
};

const newPhone = async () => {
  const other = await openPhone(server);
  await other.signInAs(user);
  return other;
};

const shelvesOf = device => Object.keys(device.state().records.ledger.costs);

it.each([
  ['many', 1_100, ''],
  ['large', 400, '晩'.repeat(LIMITS.note)],
])('sends %s edits in batches within the limits', async (_, count, note) => {
  await addCosts(count, { note });
  phone.line.calls.length = 0;
  await phone.sync();

  expect(phone.line.calls.length).toBeGreaterThan(1);
  for (const { body } of phone.line.calls) {
    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(LIMITS.syncBytes);
    expect(JSON.parse(body).changes.length).toBeLessThanOrEqual(500);
  }
  expect((await phoneOf(server, user)).rows('costs')).toHaveLength(count);
});

it('keeps what is left of the queue when a later batch fails', async () => {
  await addCosts(1_100);
  phone.line.beforeAnswer = () => (phone.line.state = 'losesAnswers');
  await expect(phone.sync()).rejects.toMatchObject({ kind: 'offline' });

  Object.assign(phone.line, { state: 'up', beforeAnswer: undefined });
  const reopened = await phone.restart();
  expect(reopened.state().records.queue).toHaveLength(600);
  await reopened.sync();
  expect(reopened.state().records).toMatchObject({ queue: [], rejected: [] });
  expect(await onServer(server, user, 'costs')).toEqual(reopened.rows('costs'));
  expect(reopened.rows('costs')).toHaveLength(1_100);
});

it('resumes a download that broke off between pages', async () => {
  await addLongCosts();
  const other = await newPhone();
  other.line.beforeAnswer = () => (other.line.state = 'down');
  await expect(other.sync()).rejects.toMatchObject({ kind: 'offline' });

  Object.assign(other.line, { state: 'up', beforeAnswer: undefined });
  const reopened = await other.restart();
  expect(reopened.state().records.checkpoint.isDownloaded).toBe(false);
  expect(reopened.rows('costs').length).toBeGreaterThan(0);
  await reopened.sync();
  expect(reopened.everything()).toEqual(phone.everything());
});

it('stores a slow download as it comes, and asks for no page twice', async () => {
  await addLongCosts();
  const other = await newPhone();
  const counts = new Set();
  other.store.subscribe(() => counts.add(other.rows('costs').length));
  other.line.beforeAnswer = () => server.skip(11_000);
  other.line.calls.length = 0;
  await other.sync();

  expect([...counts].some(count => count > 0 && count < 1_200)).toBe(true);
  expect(other.everything()).toEqual(phone.everything());
  const bodies = other.line.calls.map(({ body }) => body);
  expect(new Set(bodies).size).toBe(bodies.length);
});

it('holds a record once when it moves or goes during a download', async () => {
  const [moved, removed] = await addLongCosts();
  const other = await newPhone();
  other.line.beforeAnswer = async () => {
    other.line.beforeAnswer = undefined;
    await phone.edit('costs', moved, { date: '2026-01-01' });
    await phone.remove('costs', removed);
    await phone.sync();
  };
  await other.sync();
  expect(other.rows('costs')).toHaveLength(1_199);
  expect((await other.restart()).everything()).toEqual(phone.everything());
});

it.each([
  ['knows', () => undefined],
  [
    'does not know',
    () =>
      server.context.db.updateTable('records').set({ shelf: null }).execute(),
  ],
])('files a download whose shelves the server %s', async (_, prepare) => {
  const event = await phone.add('events');
  await phone.add('costs', { note: 'tab\t line\n 晩 "]' });
  await phone.add('costs', { date: '2026-12-31', eventId: event.id });
  await phone.sync();
  await prepare();

  const other = await (await phoneOf(server, user)).restart();
  expect(shelvesOf(other).sort()).toEqual(['2026-12:event', '2027-03']);
  expect(other.everything()).toEqual(phone.everything());
});
