import { startServer } from '../../../server/testing';
import { DAY_MS, onServer, phoneOf, syncAll } from '../testing';

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.close());

const twoPhones = async () => {
  const user = await server.register();
  return [await phoneOf(server, user), await phoneOf(server, user), user];
};

const partners = async () => {
  const [owner, partner] = await server.partners();
  const a = await phoneOf(server, owner);
  const b = await phoneOf(server, partner);
  const event = await a.add('events', { sharedWith: [partner.id] });
  const cost = await a.add('costs', { amount: 2000, eventId: event.id });
  await syncAll(a, b);
  return { a, b, owner, partner, event, cost };
};

const reasonsOf = phone => phone.state().records.rejected.map(r => r.reason);

it('keeps a deletion from a phone 90 days offline, and undoes it on both', async () => {
  const [a, b] = await twoPhones();
  const cost = await a.add('costs');
  await syncAll(a, b);

  const { record } = await a.remove('costs', cost);
  await a.sync();
  server.skip(90 * DAY_MS);
  await syncAll(b, a);
  expect([a.rows('costs'), b.rows('costs')]).toEqual([[], []]);

  await a.save('costs', record);
  await syncAll(a, b);
  expect(b.rows('costs')).toMatchObject([{ id: cost.id, amount: cost.amount }]);
  expect(a.rows('costs')).toEqual(b.rows('costs'));
});

it('undoes a deletion although the clock has gone back since', async () => {
  const [a, b] = await twoPhones();
  const cost = await a.add('costs');
  await a.remove('costs', cost);
  a.line.skewMs = -DAY_MS;
  await a.save('costs', cost);
  await syncAll(a, b);
  expect(b.rows('costs')).toHaveLength(1);
});

it('delivers an event, its cost and its settling, all made offline', async () => {
  const [a, b] = await twoPhones();
  const event = await a.add('events');
  await a.add('costs', { eventId: event.id });
  await a.edit('events', event, { settled: true });
  await syncAll(a, b);

  expect(reasonsOf(a)).toEqual([]);
  expect(b.rows('events')).toMatchObject([{ settled: true }]);
  expect(b.rows('costs')).toMatchObject([{ eventId: event.id, locked: true }]);
  expect(a.everything()).toEqual(b.everything());
});

it('tells B that its edit met a settled event, and lets later edits through', async () => {
  const { a, b, event } = await partners();
  const cost = await b.add('costs', { amount: 500, eventId: event.id });
  await syncAll(b, a);

  await b.edit('costs', cost, { amount: 900 });
  const later = await b.add('costs', { note: 'later' });
  await a.edit('events', event, { settled: true });
  await syncAll(a, b);

  const restarted = await b.restart();
  expect(restarted.state().records).toMatchObject({
    queue: [],
    rejected: [{ reason: 'settled', change: { record: { amount: 900 } } }],
  });
  expect(restarted.find('costs', cost.id).amount).toBe(500);
  expect(
    await onServer(server, b.state().account.user, 'costs'),
  ).toContainEqual(later);

  await restarted.discardRejection(restarted.state().records.rejected[0].key);
  expect(reasonsOf(await restarted.restart())).toEqual([]);
});

it('leaves an event open when the balances that A saw no longer hold', async () => {
  const { a, b, owner, partner, event } = await partners();
  const balances = [
    { currency: 'JPY', userId: owner.id, net: 1000 },
    { currency: 'JPY', userId: partner.id, net: -1000 },
  ];
  await a.edit('events', event, { settled: true }, { balances });
  await b.add('costs', { amount: 600, eventId: event.id });
  await syncAll(b, a);

  expect(reasonsOf(a)).toEqual(['balancesChanged']);
  expect(a.find('events', event.id).settled).toBe(false);
  expect(b.find('events', event.id).settled).toBe(false);
});

it('ends renamed and settled when B settles and A, not yet synced, renames', async () => {
  const { a, b, event } = await partners();
  await b.edit('events', event, { settled: true });
  await b.sync();
  server.skip(1_000);
  await a.save('events', { ...event, title: 'Kyoto' });
  await syncAll(a, b);

  for (const phone of [a, b]) {
    expect(phone.rows('events')).toMatchObject([
      { title: 'Kyoto', settled: true },
    ]);
  }
});

it('keeps a settling that arrived while a form was open', async () => {
  const { a, b, event } = await partners();
  await b.edit('events', event, { settled: true });
  await syncAll(b, a);
  await a.save('events', { ...event, title: 'Kyoto' }, { base: event });
  expect(a.rows('events')).toMatchObject([{ title: 'Kyoto', settled: true }]);
});

it('lets B win after a rename by a clock two years fast, and A still save', async () => {
  const [a, b] = await twoPhones();
  const event = await a.add('events');
  await syncAll(a, b);

  a.line.skewMs = 730 * DAY_MS;
  await a.edit('events', event, { title: 'From the future' });
  await a.sync();
  server.skip(2_000);
  await b.edit('events', event, { title: 'From B' });
  await syncAll(b, a);
  expect([a, b].map(phone => phone.rows('events')[0].title)).toEqual([
    'From B',
    'From B',
  ]);

  await a.edit('events', event, { title: 'A again' });
  await syncAll(a, b);
  expect(b.rows('events')[0].title).toBe('A again');
});

it('stamps by the server’s time once it has heard it', async () => {
  const [a] = await twoPhones();
  a.line.skewMs = -30 * DAY_MS;
  await a.sync();
  const restarted = await a.restart();
  const { updatedAt } = await restarted.add('costs');
  expect(Math.abs(Date.parse(updatedAt) - server.now())).toBeLessThan(DAY_MS);
});

it('repeats a refresh whose answer was lost, and delivers three costs once', async () => {
  const [a, , user] = await twoPhones();
  server.skip(DAY_MS);
  for (const amount of [1, 2, 3]) {
    await a.add('costs', { amount });
  }
  server.faults.dropAnswer({ path: '/auth/refresh', times: 1 });
  await expect(a.sync()).rejects.toMatchObject({ kind: 'offline' });
  await a.sync();

  const costs = await onServer(server, user, 'costs');
  expect(costs.map(cost => cost.amount)).toEqual([1, 2, 3]);
});

it('opens offline with an expired token, and allows entry', async () => {
  const [a, , user] = await twoPhones();
  await a.add('costs', { amount: 1 });
  await a.sync();
  server.skip(30 * DAY_MS);
  a.line.state = 'down';

  const restarted = await a.restart();
  await expect(restarted.sync()).rejects.toMatchObject({ kind: 'offline' });
  await restarted.add('costs', { amount: 2 });

  expect(restarted.state().session.userId).toBe(user.id);
  expect(restarted.rows('costs').map(cost => cost.amount)).toEqual([1, 2]);
});

it('has the cost, and syncs it, when killed right after Save', async () => {
  const [a, b] = await twoPhones();
  const cost = await a.add('costs');
  const restarted = await a.restart();
  expect(restarted.rows('costs')).toEqual([cost]);
  await syncAll(restarted, b);
  expect(b.rows('costs')).toEqual([cost]);
});
