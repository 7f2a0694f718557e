import { startServer } from '../../../server/testing';
import { onServer, openPhone, phoneOf, syncAll } from '../testing';

let server;
let user;
let phone;
beforeEach(async () => {
  server = await startServer();
  user = await server.register();
  phone = await phoneOf(server, user);
});
afterEach(() => server.close());

describe('a server that does not answer well', () => {
  it.each([
    ['fails', faults => faults.fail(), 'refused', 'server'],
    ['is too slow', faults => faults.delay(30_000), 'timeout', 'offline'],
    ['drops the request', faults => faults.dropRequest(), 'offline', 'offline'],
    ['drops the answer', faults => faults.dropAnswer(), 'offline', 'offline'],
  ])('%s: the queue stays, and arrives once', async (_, set, kind, trouble) => {
    const cost = await phone.add('costs');
    const hasty = await openPhone(server, {
      keys: phone.keys,
      timeoutMs: kind === 'timeout' ? 50 : undefined,
    });
    set(server.faults);
    await expect(hasty.sync()).rejects.toMatchObject({ kind });
    expect(hasty.state()).toMatchObject({
      session: { userId: user.id },
      activity: { trouble },
      records: { queue: [{ change: { id: cost.id } }] },
    });

    server.faults.clear();
    const again = await hasty
      .restart()
      .then(({ keys }) => openPhone(server, { keys }));
    await again.sync();
    expect(again.state().records).toMatchObject({ queue: [], rejected: [] });
    expect(await onServer(server, user, 'costs')).toEqual([cost]);
  });

  it('waits longer after each timeout, so a slow line gets through', async () => {
    const cost = await phone.add('costs');
    const hasty = await openPhone(server, { keys: phone.keys, timeoutMs: 300 });
    server.faults.delay(1_300);
    for (let tries = 0; tries < 3; tries += 1) {
      await expect(hasty.sync()).rejects.toMatchObject({ kind: 'timeout' });
    }
    await hasty.sync();
    await expect(hasty.sync()).rejects.toMatchObject({ kind: 'timeout' });

    server.faults.clear();
    expect(await onServer(server, user, 'costs')).toEqual([cost]);
  }, 30_000);
});

it('changes no identity, and writes nothing, when there is no news', async () => {
  await phone.add('costs');
  await syncAll(phone);
  const before = phone.state();
  phone.keys.writes.length = 0;
  await phone.sync();

  expect(phone.state().records).toBe(before.records);
  expect(phone.state().account.user).toBe(before.account.user);
  expect(
    phone.keys.writes.filter(([key]) => !key.endsWith('/account')),
  ).toEqual([]);
});

it('keeps the ledger’s identity when its own edit is accepted', async () => {
  await phone.add('costs');
  const { ledger } = phone.state().records;
  await phone.sync();
  expect(phone.state().records.ledger).toBe(ledger);
});

it('keeps an edit made while an answer is on its way', async () => {
  const other = await phoneOf(server, user);
  const cost = await other.add('costs', { note: 'first' });
  await syncAll(other, phone);
  await other.edit('costs', cost, { note: 'other' });
  await other.sync();

  phone.line.beforeAnswer = async () => {
    phone.line.beforeAnswer = undefined;
    server.skip(2_000);
    await phone.edit('costs', cost, { note: 'mine' });
  };
  await syncAll(phone, other);
  expect(phone.rows('costs')).toMatchObject([{ note: 'mine' }]);
  expect(other.rows('costs')).toEqual(phone.rows('costs'));
});

it('tells of others’ changes once, and not in a first download', async () => {
  const cost = await phone.add('costs', { amount: 1 });
  await phone.sync();
  const other = await openPhone(server);
  const heard = [];
  other.onPulled(({ before, after }) =>
    heard.push([before?.amount, after?.amount]),
  );
  await other.signInAs(user);
  await other.add('tasks');
  await other.sync();
  expect(heard).toEqual([]);

  await phone.edit('costs', cost, { amount: 2, date: '2026-01-01' });
  await syncAll(phone, other);
  await phone.remove('costs', cost);
  await syncAll(phone, other);
  expect(heard).toEqual([
    [1, 2],
    [2, undefined],
  ]);
});

describe('preferences', () => {
  const BERLIN = { region: { currency: 'EUR', weekStart: 1 } };

  it('come from the first device, and reach the next', async () => {
    const next = await phoneOf(server, user, BERLIN);
    expect(next.rows('preferences')).toMatchObject([
      { id: user.id, currency: 'JPY', weekStart: 0 },
    ]);
  });

  it('stay deleted once they are deleted through the API', async () => {
    await user.call('DELETE', `/preferences/${user.id}`);
    await phone.sync();
    const next = await phoneOf(server, user);
    expect([phone, next].map(each => each.rows('preferences'))).toEqual([
      [],
      [],
    ]);
  });

  it('chosen before a first download unset nothing else', async () => {
    await phone.updatePreferences({ categories: ['Cats'], weekStart: 6 });
    await phone.sync();
    server.skip(2_000);
    const next = await openPhone(server, BERLIN);
    await next.signInAs(user);
    await next.updatePreferences({ currency: 'GBP' });
    await syncAll(next, phone);

    for (const each of [next, phone]) {
      expect(each.rows('preferences')).toMatchObject([
        { currency: 'GBP', weekStart: 6, categories: ['Cats'] },
      ]);
    }
  });

  it('are not set back by the defaults of a device that found none', async () => {
    const fresh = await server.register();
    const [slow, quick] = [
      await openPhone(server, BERLIN),
      await openPhone(server),
    ];
    await slow.signInAs(fresh);
    await quick.signInAs(fresh);
    slow.line.beforeAnswer = async () => {
      slow.line.beforeAnswer = undefined;
      await quick.updatePreferences({ currency: 'GBP' });
      await quick.sync();
    };
    await syncAll(slow, quick);
    expect(slow.rows('preferences')).toMatchObject([{ currency: 'GBP' }]);
    expect(quick.rows('preferences')).toEqual(slow.rows('preferences'));
  });
});
