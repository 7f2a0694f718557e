import { splitEvents } from '@domain/events/list';
import { reportOf } from '@domain/goals/overview';
import { chargesWithin, repeatingFromCharge } from '@domain/patterns/charges';
import { recordsOf } from '@domain/reports/records';
import { spendingOf } from '@domain/reports/spending';
import { householdOn, householdsOf } from '@domain/sharing/household';
import { debtsOf } from '@domain/sharing/settlement';
import { aViewer } from '@domain/testing';

import { startServer } from '../../../server/testing';
import { phoneOf, syncAll } from '../testing';

let server;
/** The Household's owner first. */
let users;
let phones;

const ledgerOn = phone => phone.state().records.ledger;
const userOf = phone => phone.state().account.user;
const viewerOn = (phone, fields = {}) =>
  aViewer({ userId: userOf(phone).id, ...fields });
const reasonsOf = phone => phone.state().records.rejected.map(r => r.reason);
const spentOn = (phone, query = {}) =>
  spendingOf(ledgerOn(phone), viewerOn(phone), query).amount;
const share = (phone, amount, date = '2027-03-05', fields = {}) =>
  phone.add('costs', {
    amount,
    date,
    eventId: householdOn(ledgerOn(phone), userOf(phone), date).id,
    ...fields,
  });

beforeEach(async () => {
  server = await startServer();
  users = (await server.partners()).sort((x, y) => (x.id < y.id ? -1 : 1));
  phones = [await phoneOf(server, users[0]), await phoneOf(server, users[1])];
});
afterEach(() => server.close());

it.each([0, 1])(
  'is one event a month, when both start it offline and phone %i syncs first',
  async first => {
    const [a, b] = phones;
    await share(a, 3001);
    await share(b, 1000);
    await share(b, 500, '2027-04-01');
    await syncAll(phones[first], phones[1 - first]);

    expect(phones.flatMap(reasonsOf)).toEqual([]);
    expect(a.rows('events')).toEqual(b.rows('events'));
    expect(a.rows('events').map(event => event.ownerId)).toEqual([
      users[0].id,
      users[0].id,
    ]);
    expect(phones.map(phone => spentOn(phone))).toEqual([2251, 2250]);
    const [april, march] = householdsOf(ledgerOn(b));
    expect(debtsOf(ledgerOn(b), march)).toMatchObject([
      { from: { userId: users[1].id }, amount: 1000 },
    ]);

    await b.edit('events', march, { settled: true });
    await syncAll(b, a);
    await expect(share(a, 1)).rejects.toThrow('settled');
    expect(await share(a, 1, '2027-04-02')).toMatchObject({
      eventId: april.id,
    });
  },
);

it('is no outing, though its costs count', async () => {
  const [a] = phones;
  await share(a, 3000);
  const goal = await a.add('goals', { period: 'month' });
  const [ledger, viewer] = [ledgerOn(a), viewerOn(a)];

  expect(spentOn(a)).toBe(1500);
  expect(spentOn(a, { anyEvent: true })).toBe(0);
  expect(spentOn(a, { eventKind: 'other' })).toBe(0);
  expect(recordsOf(ledger, viewer, { of: 'events' }).records).toEqual([]);
  expect(splitEvents(ledger.events, viewer)).toEqual({
    upcoming: [],
    past: [],
  });
  expect(reportOf(ledger, goal, viewer).latest.value).toBe(0);
});

it('keeps a charge in the Household when it is made to repeat', async () => {
  const [, b] = phones;
  for (const month of ['01', '02', '03']) {
    await share(b, 90_000, `2027-${month}-01`, { note: 'Rent' });
  }
  const [ledger, viewer] = [ledgerOn(b), viewerOn(b)];
  const [charge] = chargesWithin(ledger, viewer, {
    from: '2027-01-01',
    to: viewer.today,
  });
  expect(repeatingFromCharge(ledger, viewer, userOf(b), charge)).toMatchObject({
    household: true,
    startsOn: '2027-04-01',
  });
});

it('can be neither unshared nor deleted, and nothing else is made in the partner’s name', async () => {
  const [owner, partner] = users;
  const made = householdOn(
    ledgerOn(phones[1]),
    userOf(phones[1]),
    '2027-03-05',
  );
  const path = `/events/${made.id}`;
  const sent = { ...made, updatedAt: undefined };
  const answer = await partner.call('PUT', path, { ...sent, place: 'Forged' });
  expect(answer.body).toMatchObject({ ownerId: owner.id, place: '' });

  const unshared = await owner.call('PUT', path, { ...sent, sharedWith: [] });
  expect(unshared.body.error).toBe('household');
  expect((await owner.call('DELETE', path)).body.error).toBe('household');
  const other = await partner.put('events', {
    ownerId: owner.id,
    household: true,
    sharedWith: [owner.id],
  });
  expect(other.ownerId).toBe(partner.id);
});

it.each([
  ['that the server had', true],
  ['that each had only just made', false],
])(
  'leaves each their share of one %s when they unlink, and starts anew on relinking',
  async (_, isSynced) => {
    const [a, b] = phones;
    if (isSynced) {
      await share(a, 100);
      await a.sync();
    }
    await share(a, 3001);
    await share(b, 1001);
    await users[0].call('DELETE', '/partner');
    await syncAll(a, b);
    const kept = isSynced ? [1551, 550] : [1501, 500];
    expect(phones.flatMap(reasonsOf)).toEqual([]);
    expect(phones.map(phone => spentOn(phone))).toEqual(kept);
    expect(phones.map(phone => phone.rows('events'))).toMatchObject(
      users.map(({ id }) => [{ ownerId: id, household: true, sharedWith: [] }]),
    );

    server.skip(1000);
    await server.link(...users);
    await syncAll(a, b);
    await share(b, 200);
    await syncAll(b, a);
    expect(phones.map(phone => spentOn(phone))).toEqual(
      kept.map(sum => sum + 100),
    );
  },
);

it('takes a guest as payer through REST, and settles on the guests’ balances', async () => {
  const [user] = users;
  const trip = await user.put('events');
  const { body } = await user.call('PUT', `/costs/${crypto.randomUUID()}`, {
    amount: 900,
    currency: 'JPY',
    date: '2027-03-01',
    eventId: trip.id,
    payerName: 'Ken',
    splits: [
      { mode: 'equal', userId: user.id },
      { mode: 'equal', name: 'Mia' },
    ],
  });
  expect(body).toMatchObject({ payerId: null, payerName: 'Ken' });

  const settle = async (debtor, creditor) =>
    (
      await user.call('PUT', `/events/${trip.id}`, {
        ...trip,
        updatedAt: undefined,
        settled: true,
        balances: [
          { currency: 'JPY', userId: user.id, net: -450 },
          { currency: 'JPY', userId: null, name: debtor, net: -450 },
          { currency: 'JPY', userId: null, name: creditor, net: 900 },
        ],
      })
    ).status;
  expect([await settle('Ken', 'Mia'), await settle('Mia', 'Ken')]).toEqual([
    409, 200,
  ]);
});

it.each([
  ['a Household', 'events', { household: true }],
  ['a guest who paid', 'costs', { payerId: null, payerName: 'Ken' }],
  ['an equal row', 'costs', { splits: [{ mode: 'equal' }] }],
  [
    'a named row',
    'costs',
    { splits: [{ mode: 'percent', percent: 100, name: 'Ken' }] },
  ],
])(
  'tells an older app to update when it comes to %s',
  async (_, entity, fields) => {
    const sync = () =>
      users[0].call('POST', '/sync', { cursor: null, changes: [], knows: [] });
    expect((await sync()).status).toBe(200);
    await users[0].put(entity, fields);
    expect((await sync()).body.error).toBe('appTooOld');
  },
);
