import fc from 'fast-check';

import { startServer } from '../../../server/testing';
import { DAY_MS, onServer, phoneOf, syncAll } from '../testing';

const SEED = Number(process.env.SEED ?? 2027);
const RUNS = Number(process.env.RUNS ?? 25);

/** The server's clock moves only by `skip`, so that a seed always plays out the same. */
const START = Date.UTC(2027, 2, 1);
const STEP_MS = 2_000;

let server;
beforeAll(async () => {
  server = await startServer({ now: () => START });
});
afterAll(() => server.close());

const pick = (rows, index) => rows[index % rows.length];
const dayFor = index => `2027-0${1 + (index % 3)}-10`;

const trySync = (phone, state) => {
  phone.line.state = state;
  return phone
    .sync()
    .catch(error => expect(error.kind).toBe('offline'))
    .finally(() => (phone.line.state = 'up'));
};

/** What can happen to any phone. A step that returns a phone replaces it. */
const MISHAPS = {
  sync: phone => trySync(phone, 'up'),
  syncAgain: phone => trySync(phone, 'up'),
  loseRequest: phone => trySync(phone, 'down'),
  loseAnswer: phone => trySync(phone, 'losesAnswers'),
  restart: phone => phone.restart(),
};

const stepsOf = (actions, phones) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(actions)),
      phone: fc.nat(phones - 1),
      index: fc.nat(11),
    }),
    { minLength: 30, maxLength: 70 },
  );

const play = async (phones, actions, steps) => {
  for (const [number, { action, phone, index }] of steps.entries()) {
    server.skip(STEP_MS);
    const result = await actions[action](
      phones[phone],
      index,
      `step ${number}`,
    );
    phones[phone] = result?.restart ? result : phones[phone];
  }
  await syncAll(...phones);
};

const expectLikeServer = async (phone, entities) => {
  const reopened = await phone.restart();
  expect(reopened.state().records.queue).toEqual([]);
  expect(reopened.everything()).toEqual(phone.everything());
  for (const entity of entities) {
    const stored = await onServer(server, phone.state().account.user, entity);
    expect(phone.rows(entity)).toEqual(stored);
  }
};

const SKEW = fc.constantFrom(0, 90_000, -90_000, -400 * DAY_MS, 730 * DAY_MS);

const skewed = (user, skewMs) =>
  phoneOf(server, user, { line: { state: 'up', skewMs, calls: [] } });

/** Three phones of one account. `latest` ends with each value's last saved edit. */
const playAlone = async (skews, steps, extraActions = {}) => {
  const user = await server.register();
  const phones = await Promise.all(skews.map(skew => skewed(user, skew)));
  const latest = { costs: new Map(), events: new Map() };
  const noteEvent = ({ id }, fields) =>
    latest.events.set(id, { ...latest.events.get(id), id, ...fields });
  const editEvent = field => async (phone, index, text) => {
    const event = pick(phone.rows('events'), index);
    if (event) {
      await phone.edit('events', event, { [field]: text });
      noteEvent(event, { [field]: text });
    }
  };
  const actions = {
    ...MISHAPS,
    ...extraActions,
    addCost: async (phone, index, note) => {
      const cost = await phone.add('costs', { note, date: dayFor(index) });
      latest.costs.set(cost.id, cost);
    },
    moveCost: async (phone, index, note) => {
      const cost = pick(phone.rows('costs'), index);
      if (cost) {
        const fields = { note, date: dayFor(Math.floor(index / 2)) };
        latest.costs.set(cost.id, await phone.edit('costs', cost, fields));
      }
    },
    deleteCost: async (phone, index) => {
      const cost = pick(phone.rows('costs'), index);
      if (cost) {
        await phone.remove('costs', cost);
        latest.costs.delete(cost.id);
      }
    },
    addEvent: async (phone, _, title) =>
      noteEvent(await phone.add('events', { title }), { title, place: '' }),
    rename: editEvent('title'),
    relocate: editEvent('place'),
  };
  await play(phones, actions, steps);
  for (const phone of phones) {
    await expectLikeServer(phone, ['costs', 'events', 'preferences']);
    expect(phone.state().records.rejected).toEqual([]);
  }
  return { phone: phones[0], latest };
};

const ALONE = {
  ...MISHAPS,
  addCost: true,
  moveCost: true,
  deleteCost: true,
  addEvent: true,
  rename: true,
  relocate: true,
};

it('three phones with skewed clocks end alike, and lose an edit only to a later one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(SKEW, SKEW, SKEW),
      stepsOf(ALONE, 3),
      async (skews, steps) => {
        const { phone, latest } = await playAlone(skews, steps);
        expect(phone.rows('costs')).toEqual(
          [...latest.costs.values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
        );
        expect(phone.rows('events')).toMatchObject([...latest.events.values()]);
      },
    ),
    { seed: SEED, numRuns: RUNS, endOnFailure: true },
  ));

it('three phones whose clocks jump still end alike, with every event', () => {
  const jump = {
    jumpClock: (phone, index) => {
      phone.line.skewMs = (index - 6) * 100 * DAY_MS;
    },
  };
  return fc.assert(
    fc.asyncProperty(stepsOf({ ...ALONE, ...jump }, 3), async steps => {
      const { phone, latest } = await playAlone([0, 0, 0], steps, jump);
      expect(phone.rows('events').map(event => event.id)).toEqual([
        ...latest.events.keys(),
      ]);
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true },
  );
});

describe('two partners with two phones each', () => {
  const userOf = phone => phone.state().account.user;
  const own = (phone, entity) =>
    phone.rows(entity).filter(row => row.ownerId === userOf(phone).id);
  const sharing = phone => [userOf(phone).partnerId].filter(Boolean);

  /** Edits one of some rows. The phone itself may refuse. */
  const editing = (entity, rowsOf, fieldsOf) => async (phone, index, text) => {
    const row = pick(rowsOf(phone), index);
    if (row) {
      await phone.save(entity, { id: row.id, ...fieldsOf(phone, index, text) });
    }
  };
  const ownEvents = phone => own(phone, 'events');
  const anyEvents = phone => phone.rows('events');

  const actionsFor = (pair, added) => ({
    ...MISHAPS,
    syncOnceMore: MISHAPS.sync,
    addEvent: async (phone, _, title) => {
      await phone.add('events', { title, sharedWith: sharing(phone) });
    },
    addCost: async (phone, index, note) => {
      const eventId = pick(anyEvents(phone), index)?.id;
      const draft = phone.draftOf('costs', {
        note,
        eventId,
        date: dayFor(index),
      });
      const { record } = await phone.save('costs', draft);
      record && added.push(record);
    },
    moveCost: editing(
      'costs',
      phone => own(phone, 'costs'),
      (phone, index, note) => ({
        note,
        eventId: pick(anyEvents(phone), Math.floor(index / 2))?.id ?? null,
      }),
    ),
    rename: editing('events', ownEvents, (_, __, title) => ({ title })),
    share: editing('events', ownEvents, phone => ({
      sharedWith: sharing(phone),
    })),
    unshare: editing('events', ownEvents, () => ({ sharedWith: [] })),
    settle: editing('events', anyEvents, () => ({ settled: true })),
    unsettle: editing('events', anyEvents, () => ({ settled: false })),
    deleteEvent: async (phone, index) => {
      const event = pick(ownEvents(phone), index);
      if (event && index < 4) {
        await phone.remove('events', event);
      }
    },
    unlinkOrRelink: async (phone, index) => {
      const { partnerId } = await phone.call({
        method: 'GET',
        path: '/account',
      });
      if (!partnerId) {
        await server.link(...(await Promise.all(pair.map(server.device))));
      } else if (index < 6) {
        await phone.call({ method: 'DELETE', path: '/partner' });
      }
    },
  });

  it('end with what the server shows each, and are told of every cost that it refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(SKEW, SKEW, SKEW, SKEW),
        stepsOf(actionsFor([], []), 4),
        async (skews, steps) => {
          const pair = await server.partners();
          const phones = await Promise.all(
            skews.map((skew, index) => skewed(pair[index % 2], skew)),
          );
          const added = [];
          await play(phones, actionsFor(pair, added), steps);

          const told = phones.flatMap(phone =>
            phone.state().records.rejected.map(({ change }) => change.id),
          );
          for (const phone of phones) {
            await expectLikeServer(phone, ['costs', 'events']);
            const { id: userId, partnerId } = userOf(phone);
            const lost = added.filter(
              ({ id, ownerId }) =>
                ownerId === userId &&
                !phone.find('costs', id) &&
                !told.includes(id),
            );
            expect(lost).toEqual([]);

            const isShared = event =>
              event?.sharedWith.includes(
                event.ownerId === userId ? partnerId : userId,
              );
            const leaked = [
              ...phone.rows('events').filter(event => !isShared(event)),
              ...phone
                .rows('costs')
                .filter(cost => !isShared(phone.find('events', cost.eventId))),
            ].filter(row => row.ownerId !== userId);
            expect(leaked).toEqual([]);
          }
        },
      ),
      { seed: SEED, numRuns: RUNS, endOnFailure: true },
    ));
});
