import { changeOf, startServer } from '../testing';

let server, me;

beforeAll(async () => {
  server = await startServer();
  me = await server.register();
});

afterAll(() => server.close());

it.each([
  ['costs', { note: null, splits: null, payerId: null }, { note: '' }],
  ['events', { place: null, tags: null, settled: null }, { tags: [] }],
  ['products', { brand: null, category: null }, { brand: '' }],
  ['goals', { filter: null }, { filter: {} }],
  [
    'tasks',
    { recurrence: { type: 'daily', interval: null, weekdays: null } },
    { recurrence: { interval: 1, weekdays: [] } },
  ],
])('reads null in %s as left out', async (entity, nulls, stored) => {
  const [put, synced] = [0, 1].map(() => ({ ...me.make(entity), ...nulls }));
  for (const record of [put, put]) {
    expect(
      await me.call('PUT', `/${entity}/${record.id}`, record),
    ).toMatchObject({ status: 200, body: stored });
  }
  await me.sync([changeOf(entity, synced, Date.now())]);
  expect(me.held.get(synced.id)).toMatchObject(stored);
});

it('still names a needed field that is null', async () => {
  const cost = { ...me.make('costs'), note: null, amount: null };
  expect(await me.call('PUT', `/costs/${cost.id}`, cost)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^amount:/) },
  });
});
