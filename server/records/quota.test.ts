import { changeOf, deletionOf, startServer } from '../testing';
import { sizeOf } from './quota';

const LONG = { text: 'あ'.repeat(20_000) };

let server, user, partner;
beforeEach(async () => {
  server = await startServer({ env: { RECORD_QUOTA_MB: '1' } });
  [user, partner] = await server.partners();
});
afterEach(() => server.close());

/** Seventeen fit. */
const fill = async () => {
  const insights = Array.from({ length: 20 }, () =>
    user.make('insights', LONG),
  );
  const { results } = await user.sync(
    insights.map(insight => changeOf('insights', insight, server.now())),
  );
  return { insights, results };
};

const put = insight => user.call('PUT', `/insights/${insight.id}`, insight);

it('refuses what passes the quota, and names it', async () => {
  const { results } = await fill();
  expect(results.map(({ status, reason }) => reason ?? status)).toEqual([
    ...Array(17).fill('applied'),
    ...Array(3).fill('recordsFull'),
  ]);
  expect(await put(user.make('insights', LONG))).toMatchObject({
    status: 413,
    body: { error: 'recordsFull', message: expect.stringContaining('1 MB') },
  });
  await partner.put('insights', LONG);
});

it('lets an account that is over its quota delete and shorten, and so make room', async () => {
  const { insights } = await fill();
  server.context.config.RECORD_QUOTA_MB = 0;
  const later = server.now() + 1;
  const { results } = await user.sync([
    deletionOf('insights', insights[0], later),
    deletionOf('insights', insights[19], later),
    changeOf('insights', { ...insights[1], text: 'Short' }, later),
  ]);
  expect(results.map(({ status }) => status)).toEqual(Array(3).fill('applied'));

  server.context.config.RECORD_QUOTA_MB = 1;
  expect((await put(user.make('insights', LONG))).status).toBe(200);
});

it('keeps each account’s count equal to its rows, through sharing and unlinking', async () => {
  const event = await user.put('events', { sharedWith: [partner.id] });
  await partner.put('costs', { eventId: event.id });
  await partner.put('events', { ...event, settled: true });
  await user.call('DELETE', `/tasks/${(await user.put('tasks')).id}`);
  await user.call('DELETE', '/partner');

  const { db } = server.context;
  const rows = await db.selectFrom('records').selectAll().execute();
  for (const { id, record_bytes: counted } of await db
    .selectFrom('users')
    .selectAll()
    .execute()) {
    expect(counted).toBe(
      rows
        .filter(row => row.owner_id === id)
        .reduce((sum, { body }) => sum + sizeOf(body), 0),
    );
  }
});
