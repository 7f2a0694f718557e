import { ENTITY_PATHS } from '@domain/entities';

import { changeOf, deletionOf, startServer } from '../testing';

let server;
const people = {};
const before = {};

/** A change that is valid for each entity, and is neither settling nor approving. */
const PATCHES = {
  projects: { name: 'Changed' },
  events: { title: 'Changed' },
  costs: { note: 'Changed' },
  tasks: { title: 'Changed' },
  goals: { title: 'Changed' },
  'goal-entries': { note: 'Changed' },
  wishes: { title: 'Changed' },
  products: { name: 'Changed' },
  'expiry-items': { name: 'Changed' },
  'shopping-items': { name: 'Changed' },
  insights: { text: 'Changed' },
  rates: { rate: 170 },
  categories: { hidden: true },
  preferences: { weekStart: 3 },
};

/** [name, entity, whether the partner sees it]. "Shared" records are, or are on, a shared event. */
const KINDS = [
  ...ENTITY_PATHS.map(entity => [entity, entity, entity === 'wishes']),
  ['shared event', 'events', true],
  ['cost on a shared event', 'costs', true],
  ['task on a shared event', 'tasks', false],
  ['expiry item on a shared event', 'expiry-items', false],
];

const create = async (kind, entity, partner) => {
  const { owner } = people;
  if (!kind.includes('shared')) {
    return owner.put(entity);
  }
  const event = await owner.put('events', { sharedWith: [partner.id] });
  return entity === 'events' ? event : owner.put(entity, { eventId: event.id });
};

beforeAll(async () => {
  server = await startServer();
  [people.owner, people['former partner']] = await server.partners();
  for (const [kind, entity] of KINDS) {
    before[kind] = await create(kind, entity, people['former partner']);
  }
  await people['former partner'].sync();
  await people.owner.call('DELETE', '/partner');
  people.partner = await server.register();
  people.stranger = await server.register();
  await server.link(people.owner, people.partner);
});
afterAll(() => server.close());

const bySync = async (user, change) =>
  (await user.sync([change])).results[0].status === 'applied';
const later = () => server.now() + 60_000;

const WAYS = {
  REST: {
    sees: async (user, entity, { id }) => {
      const one = await user.call('GET', `/${entity}/${id}`);
      const { records } = (await user.call('GET', `/${entity}`)).body;
      expect(one.status).toBe(
        records.some(record => record.id === id) ? 200 : 404,
      );
      return one.status === 200;
    },
    writes: async (user, entity, record) =>
      (
        await user.call('PUT', `/${entity}/${record.id}`, {
          ...record,
          updatedAt: undefined,
        })
      ).status === 200,
    deletes: async (user, entity, { id }) =>
      (await user.call('DELETE', `/${entity}/${id}`)).status === 204,
  },
  sync: {
    sees: async (user, _entity, { id }) => {
      await user.sync();
      return user.held.has(id);
    },
    writes: (user, entity, record) =>
      bySync(user, changeOf(entity, record, later())),
    deletes: (user, entity, record) =>
      bySync(user, deletionOf(entity, record, later() + 1)),
  },
};

describe.each(Object.keys(WAYS))('through %s', way => {
  const { sees, writes, deletes } = WAYS[way];

  describe.each(['owner', 'partner', 'former partner', 'stranger'])(
    'the %s',
    role => {
      it.each(KINDS)('%s', async (kind, entity, isShared) => {
        const user = people[role];
        const { id } =
          role === 'former partner'
            ? before[kind]
            : await create(kind, entity, people.partner);
        const stored = async () =>
          (await people.owner.call('GET', `/${entity}/${id}`)).body;
        const record = await stored();
        const isOwner = role === 'owner';
        const maySee = isOwner || (role === 'partner' && isShared);

        expect(await sees(user, entity, record)).toBe(maySee);
        const changed = { ...record, ...PATCHES[entity] };
        expect(await writes(user, entity, changed)).toBe(isOwner);
        if (!isOwner) {
          const claimed = user.make(entity, { ...PATCHES[entity], id });
          expect(await writes(user, entity, claimed)).toBe(false);
        }
        expect(await sees(user, entity, record)).toBe(maySee);
        expect(await deletes(user, entity, record)).toBe(isOwner);
        expect(await stored()).toEqual(
          isOwner ? expect.objectContaining({ error: 'notFound' }) : record,
        );
      });
    },
  );

  describe.each(['former partner', 'stranger'])('with a %s', role => {
    it('an event cannot be shared, nor a cost name them', async () => {
      const { owner, [role]: other } = people;
      const splits = [{ mode: 'percent', userId: other.id, percent: 100 }];
      for (const [entity, fields] of [
        ['events', { sharedWith: [other.id] }],
        ['costs', { payerId: other.id }],
        ['costs', { splits }],
      ]) {
        expect(await writes(owner, entity, owner.make(entity, fields))).toBe(
          false,
        );
      }
    });

    it('their cost on the owner’s event is theirs alone, unlocked and uncounted', async () => {
      const { owner, partner, [role]: other } = people;
      const event = await owner.put('events', { sharedWith: [partner.id] });
      const cost = other.make('costs', { eventId: event.id });
      expect(await writes(other, 'costs', cost)).toBe(true);
      const settle = {
        ...event,
        settled: true,
        updatedAt: undefined,
        balances: [],
      };
      expect(
        (await owner.call('PUT', `/events/${event.id}`, settle)).status,
      ).toBe(200);
      expect(await sees(owner, 'costs', cost)).toBe(false);
      expect(await sees(partner, 'costs', cost)).toBe(false);
      expect(await sees(other, 'events', event)).toBe(false);
      expect(await deletes(other, 'costs', cost)).toBe(true);
    });
  });

  it('a partner’s cost on an unshared event stays theirs', async () => {
    const { owner, partner } = people;
    const event = await owner.put('events', { settled: true });
    const cost = partner.make('costs', { eventId: event.id });
    expect(await writes(partner, 'costs', cost)).toBe(true);
    expect(await sees(owner, 'costs', cost)).toBe(false);
  });

  it('a deleted record’s id stays its owner’s', async () => {
    const { owner, stranger } = people;
    const cost = await owner.put('costs');
    await owner.call('DELETE', `/costs/${cost.id}`);
    expect(
      await writes(stranger, 'costs', stranger.make('costs', { id: cost.id })),
    ).toBe(false);
  });

  it('nobody takes the id of another’s preferences before they are saved', async () => {
    const { partner } = people;
    const user = await server.register();
    const preferences = user.make('preferences', { id: user.id });
    expect(
      await writes(partner, 'preferences', {
        ...preferences,
        ownerId: partner.id,
      }),
    ).toBe(false);
    expect(await deletes(partner, 'preferences', preferences)).toBe(false);
    expect(await writes(user, 'preferences', preferences)).toBe(true);
  });
});

it('answers a stale change to a hidden record with no copy and no stamp of it', async () => {
  const cost = await people.owner.put('costs');
  const stranger = await server.register();
  const change = changeOf('costs', cost, 1);
  expect((await stranger.sync([change])).changes).toEqual([
    { ...change, record: null },
  ]);
});
