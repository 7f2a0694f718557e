import { reportOf } from '@domain/goals/overview';
import { costsByEvent } from '@domain/ledger/links';
import { eventTotal, spendingOf } from '@domain/reports/spending';
import { balancesOf, settlementsOf } from '@domain/sharing/settlement';
import { DELETED_PARTNER } from '@domain/sharing/unlinking';
import { aViewer, percentRow, periodRow } from '@domain/testing';

import { startServer } from '../../../server/testing';
import { onServer, phoneOf, syncAll } from '../testing';

const SECRET = 'only mine to read';

let server;
let ana;
let ben;
let a;
let b;
let trip;
let dinner;

const ledgerOn = phone => phone.state().records.ledger;
const idOf = phone => phone.state().session.userId;
const reasonsOf = phone => phone.state().records.rejected.map(r => r.reason);
const titled = (phone, title) =>
  phone.rows('events').find(event => event.title === title);
const settlementsOn = (phone, event) =>
  settlementsOf(event, costsByEvent(ledgerOn(phone).costs).get(event.id) ?? []);

/** What a person reads of their past. */
const figuresOn = phone => {
  const ledger = ledgerOn(phone);
  const viewer = aViewer({ userId: idOf(phone), today: '2027-06-15' });
  return {
    spending: ['mine', 'total'].map(basis =>
      spendingOf(ledger, viewer, { basis }),
    ),
    goals: phone
      .rows('goals')
      .map(goal =>
        reportOf(ledger, goal, viewer).periods.map(({ value, outcome }) => [
          value,
          outcome,
        ]),
      ),
    events: phone
      .rows('events')
      .sort((x, y) => x.title.localeCompare(y.title))
      .map(event => [
        event.title,
        event.settled,
        eventTotal(ledger, viewer, event),
        settlementsOn(phone, event).map(({ people }) =>
          people.find(({ userId }) => userId === viewer.userId),
        ),
      ]),
  };
};

beforeEach(async () => {
  server = await startServer();
  [ana, ben] = await server.partners();
  a = await phoneOf(server, ana);
  b = await phoneOf(server, ben);
  const project = await a.add('projects');
  trip = await a.add('events', {
    title: 'Trip',
    tags: ['away'],
    sharedWith: [ben.id],
    projectId: project.id,
    rates: [{ from: 'EUR', to: 'JPY', rate: 170 }],
  });
  dinner = await b.add('events', { title: 'Dinner', sharedWith: [ana.id] });
  await syncAll(a, b);
  for (const phone of [a, b]) {
    const on = (event, fields) =>
      phone.add('costs', {
        eventId: event.id,
        note: `${SECRET} ${idOf(phone)}`,
        ...fields,
      });
    await phone.add('rates');
    await on(trip, { amount: phone === a ? 3001 : 999, category: 'food' });
    await on(trip, { amount: 12_501, currency: 'EUR', payerId: ben.id });
    await on(trip, { splits: [periodRow('2027-03-20', '2027-04-09')] });
    await on(dinner, { amount: 20_001, payerId: ana.id });
    await on(dinner, {
      splits: [percentRow(50, ana.id), percentRow(30, ben.id), percentRow(20)],
    });
    await phone.add('tasks', { eventId: trip.id });
    for (const [kind, filter] of [
      ['spend', {}],
      ['spend', { eventId: trip.id }],
      ['spend', { projectId: project.id }],
      ['events', { tag: 'away' }],
      ['events', { eventKind: 'other' }],
    ]) {
      await phone.add('goals', { kind, filter, period: 'month' });
    }
  }
  await syncAll(a, b);
  await a.edit('events', dinner, { settled: true });
  await syncAll(a, b);
});
afterEach(() => server.close());

it('leaves both the same totals, goals and balances, also after linking again', async () => {
  const before = [a, b].map(figuresOn);
  await ben.call('DELETE', '/partner');
  await syncAll(a, b);
  expect([a, b].map(figuresOn)).toEqual(before);

  await server.link(ana, ben);
  await syncAll(a, b);
  const newPhones = [await phoneOf(server, ana), await phoneOf(server, ben)];
  expect([a, b].map(figuresOn)).toEqual(before);
  expect(newPhones.map(figuresOn)).toEqual(before);
  expect(b.rows('tasks')[0].eventId).toBe(titled(b, 'Trip').id);
});

it('keeps none of the other’s notes or photos, and all of one’s own', async () => {
  await a.add('costs', { eventId: trip.id, imagePath: 'receipt.jpg' });
  await syncAll(a, b);
  await ana.call('DELETE', '/partner');
  await syncAll(a, b);

  const held = JSON.stringify(b.everything());
  expect(held).not.toContain(`${SECRET} ${ana.id}`);
  expect(held).not.toContain('receipt.jpg');
  expect(b.rows('costs').filter(cost => cost.note)).toHaveLength(5);
  expect(b.rows('costs').map(cost => cost.ownerId)).toEqual(
    Array(11).fill(ben.id),
  );
});

it.each([
  ['while linked', false],
  ['after unlinking', true],
])(
  'keeps the past of a partner who deletes their account %s',
  async (_, unlinks) => {
    const before = figuresOn(b);
    if (unlinks) {
      await ana.call('DELETE', '/partner');
    }
    await ana.call('DELETE', '/account');
    await b.sync();

    expect(figuresOn(b)).toEqual(before);
    expect(JSON.stringify(b.everything())).not.toContain(ana.id);
    expect(titled(b, 'Trip').formerPartnerId).toBe(DELETED_PARTNER);
  },
);

describe.each([
  ['the other’s event, after unlinking', () => [b, ana, '/partner']],
  ['the other’s event, after a deletion', () => [b, ana, '/account']],
  ['one’s own event, after unlinking', () => [a, ben, '/partner']],
  ['one’s own event, after a deletion', () => [a, ben, '/account']],
])('late changes to %s', (_, partsOf) => {
  it('count as the offline phone showed them', async () => {
    const [phone, other, path] = partsOf();
    await other.call('DELETE', path);
    const own = phone
      .rows('costs')
      .find(cost => cost.ownerId === idOf(phone) && cost.category === 'food');
    await phone.edit('costs', own, { amount: 4001 });
    await phone.add('costs', {
      eventId: trip.id,
      amount: 701,
      payerId: other.id,
    });
    const task = await phone.add('tasks', { eventId: trip.id });
    const balances = balancesOf(settlementsOn(phone, trip));
    await phone.edit('events', trip, { settled: true }, { balances });
    const shown = figuresOn(phone);

    await phone.sync();
    expect(reasonsOf(phone)).toEqual([]);
    expect(figuresOn(phone)).toEqual(shown);
    expect(phone.find('tasks', task.id).eventId).toBe(titled(phone, 'Trip').id);
    expect(phone.rows('costs')).toEqual(
      await onServer(server, other === ana ? ben : ana, 'costs'),
    );
  });
});

it('counts a cost added knowingly after unlinking as all one’s own', async () => {
  await ana.call('DELETE', '/partner');
  await a.sync();
  const viewer = aViewer({ userId: ana.id });
  const total = () => eventTotal(ledgerOn(a), viewer, titled(a, 'Trip')).amount;
  const before = total();
  await a.add('costs', { eventId: trip.id, amount: 500 });
  await a.sync();
  expect(total()).toBe(before + 500);
});

it('keeps a settled cost locked for both, and shares neither side’s record again', async () => {
  await ana.call('DELETE', '/partner');
  await server.link(ana, ben);
  await syncAll(a, b);
  for (const [phone, user, other] of [
    [a, ana, ben],
    [b, ben, ana],
  ]) {
    const [cost] = costsByEvent(ledgerOn(phone).costs).get(
      titled(phone, 'Dinner').id,
    );
    const put = async (entity, record, fields) =>
      (
        await user.call('PUT', `/${entity}/${record.id}`, {
          ...record,
          updatedAt: undefined,
          ...fields,
        })
      ).body.error;
    expect(await put('costs', cost, { amount: 900 })).toBe('settled');

    const kept = titled(phone, 'Trip');
    const shared = { sharedWith: [other.id], formerPartnerId: null };
    expect(await put('events', kept, shared)).toBe('unlinked');
    await user.call('DELETE', `/events/${kept.id}`);
    expect(await put('events', kept, shared)).toBe('unlinked');
  }
});

it('refuses to share a settled event, on the phone and on the server', async () => {
  const solo = await a.add('events', { settled: true });
  await a.sync();
  const shared = { ...solo, sharedWith: [ben.id] };
  expect(await a.save('events', shared)).toMatchObject({ failure: 'settled' });
  const answer = await ana.call('PUT', `/events/${solo.id}`, {
    ...shared,
    updatedAt: undefined,
  });
  expect(answer.body.error).toBe('settled');
});
