import { addMonths } from '@domain/dates/days';

import { startServer } from '../../../server/testing';
import { memoryKeys, onServer, openPhone, phoneOf, syncAll } from '../testing';
import { FORMAT_VERSION } from './format';

let server;
let user;
let phone;
beforeEach(async () => {
  server = await startServer();
  user = await server.register();
  phone = await phoneOf(server, user);
});
afterEach(() => server.close());

const notesOf = each =>
  each
    .rows('costs')
    .map(cost => cost.note)
    .sort();

/** Twenty costs in each of 24 months, synced and read again from storage. */
const fillTwoYears = async () => {
  await phone.saveAll(
    Array.from({ length: 480 }, (_, index) => ({
      entity: 'costs',
      draft: phone.draftOf('costs', {
        date: `${addMonths('2025-01', index % 24)}-15`,
      }),
    })),
  );
  await phone.sync();
  const [cost] = phone.rows('costs');
  phone = await phone.restart();
  return cost;
};

const parsedMonths = () =>
  Object.entries(phone.state().records.ledger.costs)
    .filter(([, shelf]) => typeof shelf.content !== 'string')
    .map(([month]) => month)
    .sort();

describe('what is written and read', () => {
  it('writes one queue entry for a save, and one shelf’s patch for its answer', async () => {
    await fillTwoYears();
    await phone.add('costs', { date: '2026-03-02' });
    expect(phone.keys.writes).toEqual([
      [expect.stringContaining('/queue/'), expect.any(String)],
    ]);
    expect(phone.keys.writes[0][1].length).toBeLessThan(1_000);

    await phone.sync();
    const shelves = phone.keys.writes.flatMap(
      ([key]) => key.match(/shelves\/.*/) ?? [],
    );
    expect(new Set(shelves)).toEqual(new Set(['shelves/costs/2026-03/patch']));
  });

  it('reads back patches, and writes a shelf whole once its patch has grown', async () => {
    await fillTwoYears();
    const month = () =>
      phone.rows('costs').filter(cost => cost.date.startsWith('2026-03'));
    const isPatched = () =>
      phone.keys.getAllKeys().some(key => key.endsWith('2026-03/patch'));
    const patched = [];
    for (const [turn, cost] of month().entries()) {
      await [
        () => phone.edit('costs', cost, { note: 'edited' }),
        () => phone.remove('costs', cost),
        () => phone.edit('costs', cost, { date: '2025-01-02' }),
      ][turn % 3]();
      await phone.sync();
      patched.push(isPatched());
      const reopened = await phone.restart();
      expect(reopened.rows('costs')).toEqual(phone.rows('costs'));
      phone = turn % 2 === 0 ? reopened : phone;
    }
    expect(patched.slice(0, 7)).toEqual([
      true,
      true,
      true,
      true,
      true,
      false,
      true,
    ]);
    expect(phone.rows('costs')).toEqual(await onServer(server, user, 'costs'));
  });

  it('removes a patch with its shelf', async () => {
    const cost = await fillTwoYears();
    await phone.edit('costs', cost, { note: 'edited' });
    await phone.sync();
    for (const each of phone
      .rows('costs')
      .filter(row => row.date === cost.date)) {
      await phone.remove('costs', each);
    }
    await phone.sync();
    expect(
      phone.keys.getAllKeys().filter(key => key.includes('costs/2025-01')),
    ).toEqual([]);
  });

  it('parses only the shelves that a change touches', async () => {
    const cost = await fillTwoYears();
    expect(parsedMonths()).toEqual([]);

    await phone.edit('costs', cost, { date: '2026-06-01' });
    await user.put('costs', { date: '2026-09-09' });
    phone = await phone.restart();
    await phone.sync();
    expect(parsedMonths()).toEqual(['2025-01', '2026-06', '2026-09']);
    expect(phone.rows('costs')).toHaveLength(481);
  });
});

it('loses and doubles nothing, whichever write it crashes at', async () => {
  const other = await phoneOf(server, user);
  const first = await other.add('costs', { date: '2027-01-01', note: 'first' });
  const second = await other.add('costs', {
    date: '2027-02-01',
    note: 'second',
  });
  const third = await other.add('costs', { date: '2027-03-01', note: 'third' });
  await syncAll(other, phone);
  await other.edit('costs', first, { date: '2027-02-02' });
  await other.edit('costs', second, { date: '2027-01-02' });
  await other.sync();

  let steps = 0;
  for (let hasCrashed = true; hasCrashed; steps += 1) {
    server.skip(2_000);
    const doomed = await phone.restart();
    const tasks = ['one', 'two'].map(title => ({
      entity: 'tasks',
      draft: doomed.draftOf('tasks', { title: `${steps} ${title}` }),
    }));
    doomed.keys.crashAfter(steps);
    const moved = await doomed.save('costs', { ...third, date: '2027-04-01' });
    const added = await doomed.saveAll(tasks);
    await doomed.sync();
    hasCrashed = doomed.keys.hasCrashed;

    const reopened = await doomed.restart();
    expect(notesOf(reopened)).toEqual(['first', 'second', 'third']);
    expect(reopened.find('costs', third.id).date).toBe(
      moved.ok ? '2027-04-01' : '2027-03-01',
    );
    expect(
      reopened
        .rows('tasks')
        .filter(({ title }) => title.startsWith(`${steps} `)),
    ).toHaveLength(added.ok ? 2 : 0);

    await reopened.sync();
    expect(reopened.rows('costs')).toEqual(
      await onServer(server, user, 'costs'),
    );
    expect(reopened.rows('tasks')).toEqual(
      await onServer(server, user, 'tasks'),
    );
  }
  expect(steps).toBeGreaterThan(20);
});

describe('a full disk', () => {
  it('never shows, reports or sends a save that it refused', async () => {
    const cost = await phone.add('costs', { note: 'kept' });
    const { ledger } = phone.state().records;
    const shown = new Set();
    phone.store.subscribe(() => shown.add(phone.state().records.ledger));
    phone.keys.isFull = true;

    const refused = { ok: false, problems: [], failure: 'storage' };
    expect(await phone.save('costs', phone.draftOf('costs'))).toEqual(refused);
    expect(await phone.remove('costs', cost)).toEqual(refused);
    expect([...shown]).toEqual([ledger]);
    expect(phone.state().activity.cannotStore).toBe(true);

    phone.keys.isFull = false;
    await phone.add('costs', { note: 'later' });
    await phone.sync();
    expect(phone.state().activity.cannotStore).toBe(false);
    expect(notesOf(await phone.restart())).toEqual(['kept', 'later']);
    expect(await onServer(server, user, 'costs')).toHaveLength(2);
  });

  it('stores a pull that it refused once there is room', async () => {
    await user.put('costs', { note: 'pulled' });
    phone.keys.isFull = true;
    await syncAll(phone);
    expect(phone.state().activity.cannotStore).toBe(true);
    expect(notesOf(await phone.restart())).toEqual([]);

    phone.keys.isFull = false;
    await phone.sync();
    expect(phone.state().activity.cannotStore).toBe(false);
    expect(notesOf(await phone.restart())).toEqual(['pulled']);
  });
});

it('writes nothing after a failed load, and can load again', async () => {
  await phone.add('costs', { note: 'kept' });
  const keys = memoryKeys(phone.keys.map);
  keys.isUnreadable = true;
  const broken = await openPhone(server, { keys });
  keys.isUnreadable = false;

  expect(broken.state().activity.load).toBe('failed');
  expect(await broken.save('projects', { name: 'New' })).toMatchObject({
    failure: 'storage',
  });
  expect(await broken.device.set('key', 1)).toBe(false);
  await expect(broken.signInAs(user)).rejects.toThrow('not loaded');
  expect(keys.writes).toEqual([]);

  await broken.reload();
  await broken.add('costs', { note: 'new' });
  expect(notesOf(await broken.restart())).toEqual(['kept', 'new']);
});

it('refuses data stored by a newer app', async () => {
  const key = phone.keys.getAllKeys().find(each => each.endsWith('checkpoint'));
  phone.keys.map.set(key, JSON.stringify({ version: FORMAT_VERSION + 1 }));
  expect((await phone.restart()).state().activity.load).toBe('failed');
});

describe('two browser tabs', () => {
  it('keep both of their offline edits', async () => {
    const tab = await phone.openTab();
    await phone.add('costs', { note: 'left' });
    await tab.add('costs', { note: 'right' });
    expect(notesOf(await phone.restart())).toEqual(['left', 'right']);

    await tab.adoptEdits();
    await tab.sync();
    expect(await onServer(server, user, 'costs')).toHaveLength(2);
  });

  it('never store one’s shelves under the other’s cursor', async () => {
    const cost = await phone.add('costs', { note: 'first' });
    await phone.sync();
    const tab = await phone.openTab();

    // The left tab stores a move while the right one holds an older answer.
    await tab.add('costs', { note: 'right', date: cost.date });
    tab.line.beforeAnswer = async () => {
      tab.line.beforeAnswer = undefined;
      await phone.edit('costs', cost, { date: '2026-06-06' });
      await phone.sync();
    };
    await tab.sync();

    const reopened = await phone.restart();
    expect(notesOf(reopened)).toEqual(['first', 'right']);
    await reopened.sync();
    expect(reopened.rows('costs')).toEqual(
      await onServer(server, user, 'costs'),
    );
  });

  it('never store one’s patch over the other’s shelf', async () => {
    const cost = await fillTwoYears();
    const tab = await phone.openTab();
    const month = phone.rows('costs').filter(row => row.date === cost.date);
    for (const each of month.slice(0, 10)) {
      await phone.remove('costs', each);
    }
    await tab.edit('costs', month[15], { note: 'right' });
    tab.line.beforeAnswer = async () => {
      tab.line.beforeAnswer = undefined;
      await phone.sync();
    };
    await tab.sync();

    const reopened = await phone.restart();
    await reopened.sync();
    expect(reopened.rows('costs')).toEqual(
      await onServer(server, user, 'costs'),
    );
  });

  it('share one session, and its end', async () => {
    const tab = await phone.openTab();
    for (const each of [phone, phone, phone, tab]) {
      server.skip(2 * 3_600_000);
      await each.sync();
    }
    await phone.signOut();
    await expect(tab.sync()).rejects.toMatchObject({ status: 401 });
    expect(tab.state().session.userId).toBeNull();
  });
});
