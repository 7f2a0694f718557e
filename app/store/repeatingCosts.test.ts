import { changedOn } from '@domain/costs/repeating';
import { addDays, localDay } from '@domain/dates/days';
import { percentRow } from '@domain/testing';

import { startServer } from '../../server/testing';
import { DAY_MS, onServer, phoneOf, syncAll } from './testing';

let server, user, a, b, start, id;

const today = () => localDay(server.now());
const pass = days => server.skip(days * DAY_MS);
/** Each cost as its days from the start, and its amount. */
const paid = costs =>
  costs
    .map(({ date, amount }) => [
      (Date.parse(date) - Date.parse(start)) / DAY_MS,
      amount,
    ])
    .sort(([x], [y]) => x - y);
const change = (phone, fields) =>
  phone.edit(
    'repeating-costs',
    { id },
    changedOn(today(), phone.find('repeating-costs', id), fields),
  );
const expectEverywhere = async expected => {
  for (let round = 0; round < 2; round += 1) {
    await syncAll(a, b);
    await Promise.all([a.writePayments(), b.writePayments()]);
  }
  await syncAll(a, b);
  expect(paid(await onServer(server, user, 'costs'))).toEqual(expected);
  for (const phone of [a, b]) {
    expect(paid(phone.rows('costs'))).toEqual(expected);
    expect(phone.state().records.rejected).toEqual([]);
  }
};

beforeEach(async () => {
  server = await startServer();
  user = await server.register();
  [a, b] = [await phoneOf(server, user), await phoneOf(server, user)];
  start = today();
  ({ id } = await a.add('repeating-costs', {
    recurrence: { type: 'everyNDays', interval: 7 },
    startsOn: addDays(start, 7),
  }));
  await syncAll(a, b);
});
afterEach(() => server.close());

it('makes one cost of what two offline phones write', async () => {
  pass(15);
  await Promise.all([a.writePayments(), b.writePayments()]);
  expect(b.rows('costs')).toHaveLength(2);
  await expectEverywhere([
    [7, 1000],
    [14, 1000],
  ]);
});

it('leaves a deleted payment deleted and a corrected one corrected', async () => {
  pass(15);
  await a.writePayments();
  const [first, second] = a
    .rows('costs')
    .sort((x, y) => (x.date < y.date ? -1 : 1));
  await a.remove('costs', first);
  await a.edit('costs', second, { amount: 900 });
  await change(a, { note: 'Milk' });
  a = await a.restart();
  await a.writePayments();
  expect(paid(a.rows('costs'))).toEqual([[14, 900]]);

  await a.sync();
  await b.writePayments();
  await expectEverywhere([[14, 900]]);
});

it.each([
  ['ended', () => change(a, { endsOn: today() })],
  ['paused', () => change(a, { paused: true })],
  ['deleted', () => a.remove('repeating-costs', a.find('repeating-costs', id))],
])('drops what a stale phone writes once it is %s', async (_, stop) => {
  await stop();
  await a.sync();
  pass(8);
  await b.writePayments();
  expect(b.rows('costs')).toHaveLength(1);
  await expectEverywhere([]);
});

it.each(['changed', 'stale'])(
  'ends on the new amount when the %s phone syncs first',
  async first => {
    await change(a, { amount: 1200 });
    pass(8);
    await Promise.all([a.writePayments(), b.writePayments()]);
    await (first === 'stale' ? b : a).sync();
    await expectEverywhere([[7, 1200]]);
  },
);

it('keeps both of two changes, and dates one made through REST', async () => {
  pass(9);
  await change(a, { amount: 1200 });
  server.skip(1_000);
  await change(b, { note: 'Milk' });
  await syncAll(a, b);
  pass(8);
  const stored = a.find('repeating-costs', id);
  expect(stored).toMatchObject({ amount: 1200, note: 'Milk' });
  const program = await server.device(user);
  await program.call('PUT', `/repeating-costs/${id}`, {
    ...stored,
    updatedAt: undefined,
    pastTerms: undefined,
    amount: 1500,
  });
  pass(5);
  await expectEverywhere([
    [7, 1000],
    [14, 1200],
    [21, 1500],
  ]);
});

it('refuses a share for someone who is not the partner', async () => {
  const other = await server.register();
  await change(a, { splits: [percentRow(100, other.id)] });
  await a.sync();
  expect(a.state().records.rejected).toMatchObject([{ reason: 'notPartner' }]);
});

it('puts each payment in its month’s Household, where the partner sees it', async () => {
  const partner = await server.register();
  await server.link(user, partner);
  await change(a, { household: true });
  await syncAll(a, b);
  pass(8);
  await Promise.all([a.writePayments(), b.writePayments()]);
  await expectEverywhere([[7, 1000]]);
  expect(paid(await onServer(server, partner, 'costs'))).toEqual([[7, 1000]]);
});
