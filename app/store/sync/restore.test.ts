import { startServer } from '../../../server/testing';
import { phoneOf, syncAll } from '../testing';

let server;
beforeEach(async () => {
  server = await startServer({ onDisk: true });
});
afterEach(() => server.close());

it('refills a server restored from a backup, and erases nothing', async () => {
  const [owner, partner] = await server.partners();
  const a = await phoneOf(server, owner);
  const b = await phoneOf(server, partner);
  const old = await a.add('costs', { note: 'before the backup' });
  await a.sync();
  const backup = await server.backup();

  await a.edit('costs', old, { note: 'after the backup' });
  const event = await a.add('events', { sharedWith: [partner.id] });
  await a.add('costs', { eventId: event.id });
  const wish = await a.add('wishes', { phase: 'proposed' });
  await syncAll(a, b);
  await b.add('costs', { eventId: event.id });
  await b.edit('wishes', wish, { phase: 'approved', approvedBy: partner.id });
  await b.edit('events', event, { settled: true });
  await syncAll(b, a);
  await a.add('tasks', { title: 'Unsent at the restore' });
  const held = [a.everything(), b.everything()];

  server.skip(60_000);
  await server.restore(backup);
  await syncAll(b, a);

  expect([a.everything(), b.everything()]).toEqual(held);
  expect([a, b].flatMap(phone => phone.state().records.rejected)).toEqual([]);
  expect((await phoneOf(server, owner)).everything()).toEqual(held[0]);
  expect((await phoneOf(server, partner)).everything()).toEqual(held[1]);
});
