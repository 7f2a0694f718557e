import { randomUUID } from 'node:crypto';

import { SYNC_LINES } from '@domain/sync/wire';

import { changeOf, deletionOf, startServer } from '../testing';

const YEAR = 365 * 86_400_000;
const T = Date.now() - 3_600_000;

let server;
let phone;
let tablet;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await server.register();
  tablet = await server.device(phone);
  await phone.sync();
});

const statusesOf = answer =>
  answer.results.map(({ status, reason }) => reason ?? status);
const send = async (device, ...changes) =>
  statusesOf(await device.sync(changes));

it('keeps the latest edit, in whatever order they come, and answers a stale one with the stored copy', async () => {
  const cost = phone.make('costs');
  const late = changeOf('costs', { ...cost, amount: 2 }, T + 2);
  await phone.sync([late]);
  await tablet.sync();
  const answer = await tablet.sync([changeOf('costs', cost, T + 1), late]);
  expect(statusesOf(answer)).toEqual(['superseded', 'superseded']);
  expect(answer.changes).toEqual([late]);
});

it('compares stamps as instants, whatever their offset', async () => {
  const cost = phone.make('costs');
  const at = updatedAt => ({ ...changeOf('costs', cost, T), updatedAt });
  expect(
    await send(
      phone,
      at('2020-01-01T09:00:00+09:00'),
      at('2020-01-01T01:00:00Z'),
      at('2020-01-01T09:30:00+09:00'),
    ),
  ).toEqual(['applied', 'applied', 'superseded']);
});

it('echoes an edit only when it was not stored as sent', async () => {
  const plain = changeOf('costs', phone.make('costs'), T);
  const forged = changeOf('costs', phone.make('costs', { locked: true }), T);
  const { changes } = await phone.sync([forged, plain]);
  expect(changes).toMatchObject([{ id: forged.id, record: { locked: false } }]);
  await tablet.sync();
  expect(tablet.held).toEqual(phone.held);
});

it('takes a deleted cost off a phone that was away, and Undo brings it back', async () => {
  const cost = phone.make('costs');
  const saved = changeOf('costs', cost, T);
  await phone.sync([saved]);
  await tablet.sync();
  await phone.sync([deletionOf('costs', cost, T + 1)]);
  expect(await send(tablet, saved)).toEqual(['superseded']);
  expect(tablet.held.size).toBe(0);
  await phone.sync([changeOf('costs', cost, T + 2)]);
  await tablet.sync();
  expect([...tablet.held.keys()]).toEqual([cost.id]);
});

it('remembers a deletion that comes before its record', async () => {
  const cost = phone.make('costs');
  expect(
    await send(
      phone,
      deletionOf('costs', cost, T + 1),
      changeOf('costs', cost, T),
    ),
  ).toEqual(['applied', 'superseded']);
});

it('never lets an untouched successor overwrite a finished one', async () => {
  const next = phone.make('tasks');
  const doneAt = '2027-03-09T08:00:00+09:00';
  await phone.sync([
    changeOf('tasks', next, 1),
    changeOf('tasks', { ...next, doneAt }, T),
  ]);
  expect(await send(tablet, changeOf('tasks', next, 2))).toEqual([
    'superseded',
  ]);
  expect(tablet.held.get(next.id).doneAt).toBe(doneAt);
});

it('takes an event, its cost and its settling in order, and a repeat after a lost answer changes nothing', async () => {
  const event = phone.make('events');
  const cost = phone.make('costs', { eventId: event.id });
  const queue = [
    changeOf('events', event, T),
    changeOf('costs', cost, T + 1),
    changeOf('events', { ...event, settled: true }, T + 2, {
      fields: ['settled'],
    }),
  ];
  server.faults.dropAnswer({ times: 1 });
  await expect(phone.sync(queue)).rejects.toThrow();
  expect(await send(phone, ...queue)).toEqual(Array(3).fill('superseded'));
  expect(phone.held.get(event.id).settled).toBe(true);
  expect(phone.held.get(cost.id)).toMatchObject({
    locked: true,
    updatedAt: queue[1].updatedAt,
  });
});

describe('edits by field', () => {
  const edit = (event, patch, at) =>
    changeOf('events', { ...event, ...patch }, at, {
      fields: Object.keys(patch),
    });

  it('judges each field by its own stamp', async () => {
    const event = phone.make('events');
    await phone.sync([
      changeOf('events', event, T),
      edit(event, { title: 'Late' }, T + 5),
    ]);
    const stale = edit(event, { title: 'Early', place: 'Nara' }, T + 3);
    expect(await send(tablet, stale, stale)).toEqual(['applied', 'superseded']);
    await phone.sync();
    expect(phone.held.get(event.id)).toMatchObject({
      title: 'Late',
      place: 'Nara',
      updatedAt: new Date(T + 5).toISOString(),
    });
  });

  it('keeps a field that a change leaves out, resets it on null, and replaces it on PUT', async () => {
    const cost = await phone.put('costs', { note: 'Tea', category: 'Food' });
    const later = Date.parse(cost.updatedAt) + 1;
    await phone.sync([
      changeOf('costs', { id: cost.id, amount: 5, note: null }, later),
    ]);
    expect(phone.held.get(cost.id)).toMatchObject({
      amount: 5,
      note: '',
      category: 'Food',
    });
    const { body } = await phone.call('PUT', `/costs/${cost.id}`, {
      amount: 1,
      currency: 'JPY',
      date: cost.date,
    });
    expect(body.category).toBe('');
  });

  it('supersedes a derived change whole, after a real edit of one field or a deletion', async () => {
    const [edited, deleted] = [phone.make('events'), phone.make('events')];
    await phone.sync([
      changeOf('events', edited, 1),
      edit(edited, { place: 'Nara' }, T),
      deletionOf('events', deleted, T),
    ]);
    const derived = [edited, deleted].map(event =>
      changeOf('events', { ...event, title: 'Derived' }, 2),
    );
    expect(await send(tablet, ...derived)).toEqual([
      'superseded',
      'superseded',
    ]);
  });

  it('brings a deleted record back whole, as the later edit has it', async () => {
    const event = phone.make('events');
    await phone.sync([
      changeOf('events', { ...event, place: 'Nara' }, T),
      deletionOf('events', event, T + 1),
    ]);
    const rename = edit({ ...event, rating: 4 }, { title: 'Back' }, T + 2);
    await tablet.sync([rename]);
    await phone.sync();
    expect(phone.held.get(event.id)).toEqual(rename.record);
  });

  it('creates whole a record that the server lacks', async () => {
    const event = phone.make('events', { place: 'Nara' });
    await phone.sync([edit(event, { title: 'New' }, T)]);
    await tablet.sync();
    expect(tablet.held.get(event.id)).toMatchObject({
      title: 'New',
      place: 'Nara',
    });
  });

  it('merges the first preferences of two phones', async () => {
    const preferences = phone.make('preferences', { id: phone.id });
    const set = (patch, at) =>
      changeOf('preferences', { ...preferences, ...patch }, at, {
        fields: Object.keys(patch),
      });
    await phone.sync([set({ currency: 'EUR' }, T + 1)]);
    await tablet.sync([set({ weekStart: 1 }, T)]);
    expect(tablet.held.get(phone.id)).toMatchObject({
      currency: 'EUR',
      weekStart: 1,
    });
  });

  it('rejects a merge that would end before it starts', async () => {
    const event = phone.make('events', { endAt: '2027-03-09T10:00:00+09:00' });
    expect(
      await send(
        phone,
        changeOf('events', event, T),
        edit(event, { startAt: '2027-03-08T10:00:00+09:00' }, T + 1),
        edit(event, { endAt: '2027-03-02T10:00:00+09:00' }, T + 2),
      ),
    ).toEqual(['applied', 'applied', 'invalid']);
  });

  it('replaces stamps two years ahead, knows their repeat, and lets later edits win', async () => {
    const event = phone.make('events');
    const fast = [
      changeOf('events', event, T + 2 * YEAR),
      edit(event, { title: 'Fast' }, T + 2 * YEAR + 1),
    ];
    expect(await send(phone, ...fast)).toEqual(['applied', 'applied']);
    const stored = Date.parse(phone.held.get(event.id).updatedAt);
    expect(stored).toBeLessThan(T + YEAR);

    await tablet.sync([edit(event, { title: 'Right' }, stored + 1)]);
    expect(await send(phone, ...fast)).toEqual(['superseded', 'superseded']);
    expect(phone.held.get(event.id).title).toBe('Right');
    expect(
      await send(phone, edit(event, { place: 'Nara' }, stored + 2)),
    ).toEqual(['applied']);
  });
});

it('rejects each bad change by itself, and applies the rest', async () => {
  const good = () => changeOf('costs', phone.make('costs'), T);
  const zero = good();
  zero.record.amount = 0;
  const answer = await phone.sync([
    { ...good(), entity: 'users' },
    { ...good(), id: 'nope' },
    { ...good(), updatedAt: 'soon' },
    { ...good(), record: undefined },
    { ...good(), record: [] },
    zero,
    good(),
  ]);
  expect(statusesOf(answer)).toEqual([...Array(6).fill('invalid'), 'applied']);
  expect(answer.results[5].problem).toEqual({
    field: 'amount',
    code: 'amountNotPositive',
  });
  expect(answer.changes.map(({ record }) => record)).toEqual(
    Array(4).fill(null),
  );
});

it('returns any text as it came', async () => {
  const note = 'tea, "large"\n晚餐 🍜 \u0000 \ud800 \\ ","record":null}';
  const cost = await phone.put('costs', { note, imagePath: note });
  await tablet.sync();
  expect(tablet.held.get(cost.id)).toMatchObject({ note, imagePath: note });
});

it('pages by count and by size, through sync and REST, missing nothing', async () => {
  for (let round = 0; round < 9; round += 1) {
    const note = round < 3 ? 'あ'.repeat(1000) : '';
    await phone.sync(
      Array.from({ length: 500 }, () =>
        changeOf('costs', phone.make('costs', { note }), T),
      ),
    );
  }
  const first = await tablet.sync();
  expect(first.more).toBe(true);
  expect(Buffer.byteLength(JSON.stringify(first))).toBeLessThan(2.5 * 2 ** 20);
  expect(tablet.held.size).toBe(4500);
  const pageAt = cursor => tablet.call('POST', '/sync', { cursor });
  expect((await pageAt(null)).headers.get('next-cursor')).toBe(first.cursor);
  expect((await pageAt(tablet.cursor)).headers.has('next-cursor')).toBe(false);

  const listed = [];
  for (let next = ''; next !== null;) {
    const { body } = await phone.call('GET', `/costs?after=${next}`);
    listed.push(...body.records.map(({ id }) => id));
    next = body.next;
  }
  expect(listed.sort()).toEqual([...tablet.held.keys()].sort());
});

it('pages a few large records', async () => {
  const text = 'あ'.repeat(20_000);
  await phone.sync(
    Array.from({ length: 30 }, () =>
      changeOf('insights', phone.make('insights', { text }), T),
    ),
  );
  expect((await tablet.sync()).more).toBe(true);
  expect(tablet.held.size).toBe(30);
});

it('answers in lines only to a request that accepts nothing else', async () => {
  const gone = await phone.put('tasks');
  await phone.call('DELETE', `/tasks/${gone.id}`);
  const cost = await phone.put('costs', { note: 'a\tb\n晩' });
  const ask = async accept =>
    (await tablet.call('POST', '/sync', {}, { accept })).body;

  const { changes, cursor } = await ask('application/json, text/plain, */*');
  expect(changes.map(({ record }) => record)).toEqual([null, cost]);
  const lines = (await ask(SYNC_LINES)).toString().split('\n');
  expect(JSON.parse(lines.pop())).toMatchObject({ cursor, changes: [] });
  expect(lines.map(line => line.split('\t'))).toEqual([
    ['tasks', gone.id, '', ''],
    ['costs', cost.id, '2027-03', JSON.stringify(cost)],
  ]);
});

describe('REST', () => {
  const fields = { amount: 500, currency: 'jpy', date: '2027-03-01' };

  it('fills in the id, owner, payer, stamp and defaults, and reaches other devices', async () => {
    const id = randomUUID();
    const path = `/costs/${id.toUpperCase()}`;
    const { body } = await phone.call('PUT', path, {
      ...fields,
      ownerId: randomUUID(),
    });
    expect(body).toMatchObject({
      id,
      ownerId: phone.id,
      payerId: phone.id,
      currency: 'JPY',
      splits: [],
    });
    await tablet.sync();
    expect(tablet.held.get(id)).toEqual(body);
    expect((await phone.call('DELETE', path, '')).status).toBe(204);
    expect((await phone.call('GET', path)).status).toBe(404);
    await tablet.sync();
    expect(tablet.held.size).toBe(0);
  });

  it.each([
    [{}, 200, undefined],
    [{ amount: 1 }, 409, 'superseded'],
    [{ id: randomUUID() }, 400, 'invalid'],
  ])(
    'answers a second PUT with the same stamp and %j',
    async (patch, status, error) => {
      const path = `/costs/${randomUUID()}`;
      const body = { ...fields, updatedAt: new Date(T).toISOString() };
      await phone.call('PUT', path, body);
      const answer = await phone.call('PUT', path, { ...body, ...patch });
      expect([answer.status, answer.body.error]).toEqual([status, error]);
    },
  );
});
