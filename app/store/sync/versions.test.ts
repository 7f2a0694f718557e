import { readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { EVENT_KINDS } from '@domain/entities/event';
import { SYNC_LINES } from '@domain/sync/wire';

import { changeOf, startServer } from '../../../server/testing';
import { createStorage } from '../../../server/testing/storage';
import { memoryKeys, onServer, openPhone, syncAll } from '../testing';
import { selectSyncSummary } from './summary';

const ADDRESS = 'http://server.test';

const OLD = { openPhone, startServer };

/** This source, loaded again with a made-up field, a nested one, a kind of event and an entity. */
const NEW = {};
jest.isolateModules(() => {
  const { z } = require('zod');
  const { ENTITIES, ENTITY_PATHS } = require('@domain/entities');
  const { recordFields } = require('@domain/entities/fields');
  const { events } = ENTITIES;
  const dimension = events.schema.shape.dimensions.unwrap().element;
  events.schema = events.schema.safeExtend({
    weather: z.string().default(''),
    kind: z.enum([...EVENT_KINDS, 'concert']).default('other'),
    dimensions: z
      .array(dimension.extend({ unit: z.string().default('') }))
      .default([]),
  });
  events.requires = {
    ...events.requires,
    concerts: event => event.kind === 'concert',
  };
  ENTITIES.pets = {
    schema: z.object({ ...recordFields, name: z.string() }),
    dateField: null,
  };
  ENTITY_PATHS.push('pets');
  NEW.openPhone = require('../testing').openPhone;
  NEW.startServer = require('../../../server/testing').startServer;
});

let storage;
let server;

/** Starts a release on the same data, behind the same address. */
const serve = async (release, env = {}) => {
  await server?.close();
  server = await release.startServer({ storage, env });
};
const atAddress = { url: ADDRESS, now: () => server.now() };

beforeEach(async () => {
  storage = await createStorage();
  const send = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      send(url.replace(ADDRESS, server.url), init),
    );
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
  server = null;
  await storage.remove();
});

const install = async (release, user) => {
  const phone = await release.openPhone(atAddress);
  await phone.signInAs(user);
  await phone.sync();
  return phone;
};
const update = phone =>
  NEW.openPhone(atAddress, { keys: memoryKeys(phone.keys.map) });
const summaryOf = phone => selectSyncSummary(phone.state());
const addPet = async phone =>
  (await phone.save('pets', { name: 'Mochi' })).record;

const HIKE = {
  weather: 'Rain',
  dimensions: [{ key: 'Walked', value: '12', unit: 'km' }],
};

describe('an app older than its server', () => {
  let owner, partner, current, old, event;
  beforeEach(async () => {
    await serve(NEW);
    [owner, partner] = await server.partners();
    current = await install(NEW, owner);
    old = await install(OLD, owner);
    event = await current.add('events', { ...HIKE, sharedWith: [partner.id] });
    await syncAll(current, old);
  });

  it('keeps what it does not know through an edit, a deletion and Undo', async () => {
    const dimensions = [{ key: 'Mood', value: 'Good' }, ...event.dimensions];
    await old.edit('events', event, { title: 'Hike', dimensions });
    await old.sync();
    await old.save('events', (await old.remove('events', event)).record);
    await syncAll(old, current);
    expect(current.rows('events')).toMatchObject([
      {
        title: 'Hike',
        weather: 'Rain',
        dimensions: [{ unit: '' }, { unit: 'km' }],
      },
    ]);
  });

  it('loses nothing by sending a whole record stripped, as 1.0 and 1.1 do', async () => {
    const { weather, ...known } = event;
    const stripped = {
      ...known,
      title: 'Hike',
      dimensions: [{ key: 'Walked', value: '12' }],
    };
    await owner.sync([
      changeOf('events', stripped, Date.parse(event.updatedAt) + 1),
    ]);
    expect(owner.held.get(event.id)).toMatchObject({
      ...HIKE,
      weather,
      title: 'Hike',
    });
  });

  it('lets a partner settle', async () => {
    const theirs = await install(OLD, partner);
    await theirs.edit('events', event, { settled: true });
    await syncAll(theirs, current);
    expect(current.rows('events')).toMatchObject([{ ...HIKE, settled: true }]);
  });

  it('has what it passed over once it is updated, and fetches that once', async () => {
    const pet = await addPet(current);
    await syncAll(current, old);
    await old.edit('events', event, { place: 'Nara' });

    const updated = await update(old);
    await syncAll(updated, current);
    expect(updated.rows('pets')).toEqual([pet]);
    expect(updated.rows('events')).toMatchObject([{ ...HIKE, place: 'Nara' }]);
    expect(updated.everything()).toEqual(current.everything());

    const restarted = await updated.restart();
    restarted.line.calls.length = 0;
    await restarted.sync();
    expect(restarted.line.calls).toHaveLength(1);
  });

  it('still notices a restore that came with its update', async () => {
    const backup = await server.backup();
    const cost = await old.add('costs');
    await old.sync();
    await server.restore(backup);
    const updated = await update(old);
    await updated.signInAs(owner);
    await updated.sync();
    expect(await onServer(server, owner, 'costs')).toEqual([cost]);
  });

  it('is told to update before a record that it would get wrong, also a partner’s', async () => {
    const theirs = await install(OLD, partner);
    await current.edit('events', event, { kind: 'concert' });
    await current.sync();
    const cost = await theirs.add('costs');

    await expect(theirs.sync()).rejects.toMatchObject({ code: 'appTooOld' });
    expect(summaryOf(theirs).status).toBe('oldApp');
    expect(theirs.find('events', event.id).kind).toBe('other');

    const asking = accept => partner.call('POST', '/sync', {}, { accept });
    expect((await asking(SYNC_LINES)).status).toBe(426);
    expect((await asking('application/json')).status).toBe(200);

    const updated = await update(theirs);
    await updated.sync();
    expect(updated.find('events', event.id).kind).toBe('concert');
    expect(updated.rows('costs')).toEqual([cost]);
    expect(summaryOf(updated)).toMatchObject({
      status: 'upToDate',
      rejected: 0,
    });
  });
});

describe('an app newer than its server', () => {
  let owner, partner, phone;
  beforeEach(async () => {
    await serve(OLD);
    [owner, partner] = await server.partners();
    phone = await install(NEW, owner);
  });

  it('syncs as usual while it uses nothing new', async () => {
    const { id } = await owner.put('events', {
      dimensions: [{ key: 'Mood', value: '' }],
    });
    await phone.sync();
    await phone.edit('events', { id }, { title: 'Hike' });
    await phone.sync();
    expect(summaryOf(phone).status).toBe('upToDate');
    expect((await phone.restart()).rows('events')).toMatchObject([
      { title: 'Hike', weather: '', dimensions: [{ unit: '' }] },
    ]);
  });

  it.each([
    ['a field', { weather: 'Rain' }],
    ['a nested field', { dimensions: HIKE.dimensions }],
    ['a value', { kind: 'concert' }],
  ])(
    'keeps %s and an entity, says so, and sends them after the update',
    async (_, news) => {
      const event = await phone.add('events', { sharedWith: [partner.id] });
      await phone.edit('events', event, news);
      const pet = await addPet(phone);
      const cost = await phone.add('costs');
      await phone.sync();
      server.skip(1_000);
      const theirs = await install(OLD, partner);
      await theirs.edit('events', event, { settled: true });
      await syncAll(theirs, phone);

      phone = await phone.restart();
      await phone.sync();
      expect(summaryOf(phone)).toMatchObject({
        status: 'oldServer',
        waiting: 2,
        rejected: 0,
      });
      expect(phone.rows('events')).toMatchObject([news]);
      expect(await onServer(server, owner, 'costs')).toEqual([cost]);

      await serve(NEW);
      await phone.sync();
      expect(summaryOf(phone)).toMatchObject({
        status: 'upToDate',
        rejected: 0,
      });
      const tablet = await install(NEW, owner);
      expect(tablet.rows('pets')).toEqual([pet]);
      expect(tablet.rows('events')).toMatchObject([{ ...news, settled: true }]);
      expect(phone.everything()).toEqual(tablet.everything());
    },
  );

  it('keeps a waiting field under a later edit that the old server stored whole', async () => {
    const event = await owner.put('events');
    await phone.sync();
    await phone.edit('events', event, { weather: 'Rain' });
    server.skip(1_000);
    await owner.put('events', { ...event, title: 'Hike' });
    await serve(NEW);
    await phone.sync();
    expect(phone.rows('events')).toMatchObject([
      { title: 'Hike', weather: 'Rain' },
    ]);
  });
});

it('lets a partner settle, by PUT, an event stored before its new field', async () => {
  await serve(OLD);
  const [owner, partner] = await server.partners();
  const { id } = await owner.put('events', { sharedWith: [partner.id] });
  await serve(NEW);
  const theirs = await server.device(partner);
  const { body: event } = await theirs.call('GET', `/events/${id}`);
  expect(event.weather).toBe('');
  const settling = { ...event, settled: true, updatedAt: undefined };
  expect((await theirs.call('PUT', `/events/${id}`, settling)).status).toBe(
    200,
  );
});

/** The fixtures are what those releases stored. If this fails, convert the data on load; never edit them. */
it.each(['1.0.0', '1.1.0'])(
  'opens a phone and a server of %s whole, and sends the unsent edits',
  async release => {
    const dump = path.join(
      __dirname,
      `../../../server/database/fixtures/${release}.sql`,
    );
    new Sqlite(path.join(storage.env.DATA_DIR, 'life-organizer.sqlite'))
      .exec(readFileSync(dump, 'utf8'))
      .close();
    await serve(NEW, { DATABASE_URL: '' });
    const stored = require(`../testing/storedPhone.${release}.json`);
    const phone = await NEW.openPhone(atAddress, {
      keys: memoryKeys(Object.entries(stored)),
    });
    const { user } = phone.state().account;
    const offline = phone.everything();
    expect(summaryOf(phone).waiting).toBe(4);
    expect(offline.projects).toEqual([]);
    expect(offline.costs.map(cost => cost.note)).toEqual(
      expect.arrayContaining(['Added offline', 'Edited offline']),
    );
    expect(offline.events).toContainEqual(
      expect.objectContaining({ title: 'Renamed offline', weather: '' }),
    );

    // The edits are stamped with the day on which the fixture was made.
    server.skip(Math.max(0, Date.UTC(2027, 0, 7) - server.now()));
    await phone.signInAs(user);
    await phone.sync();
    // The categories in the preferences have become records meanwhile.
    await phone.sync();
    expect(summaryOf(phone)).toMatchObject({ waiting: 0, rejected: 0 });
    expect(phone.everything()).toMatchObject({
      ...offline,
      categories: offline.preferences[0].categories.map(name => ({ name })),
    });
    expect((await install(NEW, user)).everything()).toEqual(phone.everything());
  },
);
