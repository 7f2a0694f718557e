import { percentRow } from '@domain/testing';

import { startServer } from '../../../server/testing';
import { DAY_MS, phoneOf } from '../testing';

let server;
let phone;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  phone = await phoneOf(server, await server.register());
  phone.line.state = 'down';
});
afterAll(() => server.close());

const queued = () => phone.state().records.queue.map(edit => edit.change);

it('names what is wrong, and saves none of a group that has a fault', async () => {
  const good = phone.draftOf('costs');
  const bad = { ...good, splits: [percentRow(60), percentRow(30)] };
  const result = await phone.saveAll(
    [good, bad].map(draft => ({ entity: 'costs', draft })),
  );
  expect(result).toEqual({
    ok: false,
    problems: [{ field: 'splits', code: 'splitsNot100' }],
  });
  expect([phone.rows('costs'), queued()]).toEqual([[], []]);
});

it('queues every edit in order, unmerged, whatever the clock does', async () => {
  const event = await phone.add('events');
  for (const title of ['Second', 'Third']) {
    phone.line.skewMs -= DAY_MS;
    phone = await phone.restart();
    await phone.edit('events', event, { title });
  }
  phone = await phone.restart();

  expect(queued().map(({ record, fields }) => [record.title, fields])).toEqual([
    ['Event', undefined],
    ['Second', ['title']],
    ['Third', ['title']],
  ]);
  const first = Date.parse(event.updatedAt);
  expect(queued().map(change => Date.parse(change.updatedAt) - first)).toEqual([
    0, 1, 2,
  ]);
});

it('queues nothing for a save that changes nothing', async () => {
  const cost = await phone.add('costs');
  expect(await phone.save('costs', cost)).toEqual({ ok: true, record: cost });
  expect(queued()).toHaveLength(1);
});

it('stamps derived records from 1970, and never over real work', async () => {
  const derived = { derived: true };
  const { record } = await phone.save('tasks', phone.draftOf('tasks'), derived);
  const again = await phone.edit('tasks', record, { title: 'Again' }, derived);
  expect([record.updatedAt, again.updatedAt]).toEqual([
    '1970-01-01T00:00:00.001Z',
    '1970-01-01T00:00:00.002Z',
  ]);

  await phone.edit('tasks', record, { title: 'Mine' });
  await phone.edit('tasks', record, { title: 'Derived' }, derived);
  expect(phone.rows('tasks')).toMatchObject([{ title: 'Mine' }]);
});

it('keeps saves that overlap apart', async () => {
  const amounts = [1, 2, 3, 4, 5];
  await Promise.all(amounts.map(amount => phone.add('costs', { amount })));
  const reopened = await phone.restart();
  expect(reopened.rows('costs').map(cost => cost.amount)).toEqual(amounts);
});

it('refuses at once what a settled event locks, until it is unsettled', async () => {
  const event = await phone.add('events');
  const cost = await phone.add('costs', { eventId: event.id });
  const outside = await phone.add('costs');
  await phone.edit('events', event, { settled: true });

  const results = [
    await phone.save('costs', phone.draftOf('costs', { eventId: event.id })),
    await phone.save('costs', { ...cost, amount: 1 }),
    await phone.save('costs', { ...cost, eventId: null }),
    await phone.save('costs', { ...outside, eventId: event.id }),
    await phone.remove('costs', cost),
    await phone.remove('events', event),
  ];
  expect(results.map(result => result.failure)).toEqual(
    Array(6).fill('settled'),
  );

  await phone.edit('events', event, { settled: false });
  expect(await phone.remove('costs', cost)).toMatchObject({ ok: true });
});

it('lets a partner settle an event, and change nothing else of it', async () => {
  const [owner, partner] = await server.partners();
  const event = await owner.put('events', { sharedWith: [partner.id] });
  phone = await phoneOf(server, partner);

  const results = [
    await phone.save('events', { ...event, title: 'Mine now' }),
    await phone.remove('events', event),
    await phone.save('events', { ...event, settled: true }),
  ];
  expect(results.map(result => result.failure)).toEqual([
    'forbidden',
    'forbidden',
    undefined,
  ]);
});
