import { copyIdOf, DELETED_PARTNER } from '@domain/sharing/unlinking';

import { changeOf, deletionOf, startServer } from '../testing';
import { maySeeImage } from './images';

let server;
let a;
let b;
let event;
let clock;

const tick = () => (clock += 1);
const save = (entity, record, extras) =>
  changeOf(entity, record, tick(), extras);
const edit = (entity, record, patch, extras) =>
  save(
    entity,
    { ...record, ...patch },
    { fields: Object.keys(patch), ...extras },
  );
const remove = (entity, record) => deletionOf(entity, record, tick());
const send = async (device, ...changes) =>
  (await device.sync(changes)).results
    .map(({ status, reason }) => reason ?? status)
    .join(' ');
const addCost = async (user, fields) => {
  const cost = user.make('costs', {
    eventId: event.id,
    amount: 2000,
    ...fields,
  });
  expect(await send(user, save('costs', cost))).toBe('applied');
  return cost;
};
const syncBoth = () => Promise.all([a.sync(), b.sync()]);
const idsOf = records => [...records].map(({ id }) => id).sort();
const expectHeld = async (device, ...records) => {
  const newPhone = await server.device(device);
  await Promise.all([device.sync(), newPhone.sync()]);
  expect(idsOf(device.held.values())).toEqual(idsOf(records));
  expect(newPhone.held).toEqual(device.held);
};

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  clock = Date.now() - 60_000;
  [a, b] = await server.partners();
  event = a.make('events', { sharedWith: [b.id] });
  await a.sync([save('events', event)]);
});

describe('a shared event', () => {
  it.each([
    [
      'unsharing',
      () => edit('events', event, { sharedWith: [] }),
      () => [event],
    ],
    ['deleting', () => remove('events', event), () => []],
  ])(
    '%s takes its costs away, and undoing that delivers them again',
    async (_, change, left) => {
      const [mine, theirs] = [await addCost(a), await addCost(b)];
      await expectHeld(b, event, mine, theirs);
      await a.sync([change()]);
      await expectHeld(a, ...left(), mine);
      await expectHeld(b, theirs);
      await a.sync([save('events', event)]);
      await expectHeld(a, event, mine, theirs);
      await expectHeld(b, event, mine, theirs);
    },
  );

  it('loses a cost that is moved or deleted', async () => {
    const [moved, deleted] = [await addCost(a), await addCost(a)];
    await b.sync();
    await a.sync([
      save('costs', { ...moved, eventId: null }),
      remove('costs', deleted),
    ]);
    await expectHeld(b, event);
  });

  it('is not reshared by a stale rename', async () => {
    await a.sync([edit('events', event, { sharedWith: [] })]);
    expect(await send(a, edit('events', event, { title: 'Renamed' }))).toBe(
      'applied',
    );
    expect(a.held.get(event.id)).toMatchObject({
      title: 'Renamed',
      sharedWith: [],
    });
    await expectHeld(b);
  });

  it('shows an image only through a cost of its uploader', async () => {
    const image = { path: 'receipt.jpg', owner_id: a.id };
    const seen = () => maySeeImage(server.context.db, b.id, image);
    await addCost(b, { imagePath: image.path });
    expect(await seen()).toBe(false);
    await addCost(a, { imagePath: image.path });
    expect(await seen()).toBe(true);
    await a.call('DELETE', '/partner');
    expect(await seen()).toBe(false);
  });
});

describe('settling', () => {
  const settle = (settled, extras) =>
    edit('events', event, { settled }, extras);

  it('locks the costs and the event for both, until it is unsettled', async () => {
    const [mine, theirs] = [await addCost(a), await addCost(b)];
    const loose = await addCost(a, { eventId: null });
    expect(await send(b, settle(true))).toBe('applied');
    const attempts = () => [
      save('costs', a.make('costs', { eventId: event.id })),
      save('costs', { ...loose, eventId: event.id }),
      save('costs', { ...mine, amount: 1 }),
      save('costs', { ...mine, eventId: null }),
      remove('costs', mine),
      edit('events', event, { sharedWith: [] }),
      remove('events', event),
    ];
    expect(await send(a, ...attempts())).toBe(
      Array(7).fill('settled').join(' '),
    );
    expect((await b.call('DELETE', `/costs/${theirs.id}`)).status).toBe(409);
    const locks = () =>
      [mine, theirs, loose].map(({ id }) => a.held.get(id).locked);
    expect(locks()).toEqual([true, true, false]);

    await a.sync([settle(false)]);
    expect(locks()).toEqual([false, false, false]);
    expect(await send(a, ...attempts())).toBe(
      Array(7).fill('applied').join(' '),
    );
  });

  it('tells a partner who edited offline, gives them the stored copy, and lets later edits through', async () => {
    const cost = await addCost(b);
    const offline = [
      save('costs', { ...cost, amount: 1 }),
      save('costs', b.make('costs')),
    ];
    await a.sync([settle(true)]);
    expect(await send(b, ...offline)).toBe('settled applied');
    expect(b.held.get(cost.id)).toMatchObject({ amount: 2000, locked: true });
  });

  it('is rejected when a cost arrived after the balances were shown', async () => {
    const shown = net => ({
      balances: [
        { currency: 'JPY', userId: a.id, net },
        { currency: 'JPY', userId: b.id, net: -net },
      ],
    });
    await addCost(a);
    const offline = settle(true, shown(1000));
    await addCost(b, { amount: 600 });
    expect(await send(a, offline)).toBe('balancesChanged');
    expect(a.held.get(event.id).settled).toBe(false);
    const more = save(
      'costs',
      a.make('costs', { eventId: event.id, amount: 200 }),
    );
    expect(await send(a, more, settle(true, shown(800)))).toBe(
      'applied applied',
    );
  });

  it.each([
    ['after', 1, ['settled']],
    ['before', -1, ['settled']],
    ['before a whole copy of', -1, undefined],
  ])('survives a rename stamped %s it', async (_, offset, fields) => {
    clock += 10;
    await b.sync([settle(true, { fields })]);
    clock += offset - 1;
    await a.sync([edit('events', event, { title: 'Renamed' })]);
    await b.sync();
    for (const device of [a, b]) {
      expect(device.held.get(event.id)).toMatchObject({
        title: 'Renamed',
        settled: true,
      });
    }
  });

  it('is superseded when a partner’s whole copy comes twice', async () => {
    const rename = edit('events', event, { title: 'Renamed' });
    const whole = settle(true, { fields: undefined });
    await b.sync([whole]);
    await a.sync([rename]);
    expect(await send(b, whole)).toBe('superseded');
  });

  it('is all that a partner may change', async () => {
    expect(
      await send(b, edit('events', event, { settled: true, title: 'Mine' })),
    ).toBe('forbidden');
    expect((await b.put('events', { ...event, settled: true })).ownerId).toBe(
      a.id,
    );
  });
});

describe('wishes', () => {
  it.each([
    ['a:proposed b:approved a:planned a:done', 'applied', 'done', true],
    ['a:proposed b:idea', 'applied', 'idea', false],
    ['a:proposed b:approved a:idea', 'applied', 'idea', false],
    ['a:proposed a:approved', 'partnerApproves', 'proposed', false],
    ['a:proposed a:planned', 'partnerApproves', 'proposed', false],
    ['a:proposed b:done', 'partnerApproves', 'proposed', false],
    ['b:approved', 'partnerApproves', 'idea', false],
  ])('%s', async (moves, last, phase, isApproved) => {
    const wish = a.make('wishes', { approvedBy: b.id });
    let status = await send(a, save('wishes', wish));
    for (const [who, to] of moves.split(' ').map(move => move.split(':'))) {
      status = await send({ a, b }[who], edit('wishes', wish, { phase: to }));
    }
    await syncBoth();
    expect(status).toBe(last);
    expect(a.held.get(wish.id)).toMatchObject({
      phase,
      approvedBy: isApproved ? b.id : null,
    });
    expect(b.held.get(wish.id)).toEqual(a.held.get(wish.id));
  });

  it.each([
    [{ estCost: 800_000 }, 'proposed'],
    [{ estCost: 800_000, phase: 'planned' }, 'proposed'],
    [{ estCost: null }, 'proposed'],
    [{ currency: 'KWD' }, 'proposed'],
    [{ estCost: 7000, note: 'On sale' }, 'approved'],
  ])('after approval, %j leaves it %s', async (patch, phase) => {
    const asked = { phase: 'proposed', estCost: 8000, currency: 'USD' };
    const wish = a.make('wishes', asked);
    await a.sync([save('wishes', wish)]);
    // Made offline, before the approval.
    const change = edit('wishes', wish, patch);
    await b.sync([edit('wishes', wish, { phase: 'approved' })]);
    await a.sync([change]);
    expect(a.held.get(wish.id)).toMatchObject({
      ...patch,
      phase,
      approvedBy: phase === 'approved' ? b.id : null,
    });
  });

  it('refuses an approval of a lower estimate than it has by now', async () => {
    const asked = { phase: 'proposed', estCost: 5000, currency: 'USD' };
    const wish = a.make('wishes', asked);
    await a.sync([save('wishes', wish)]);
    const approval = edit('wishes', wish, { phase: 'approved' });
    await a.sync([edit('wishes', wish, { estCost: 500_000 })]);
    expect(await send(b, approval)).toBe('estimateChanged');
    const seen = b.held.get(wish.id);
    expect(seen).toMatchObject({ phase: 'proposed', estCost: 500_000 });
    expect(await send(b, edit('wishes', seen, { phase: 'approved' }))).toBe(
      'applied',
    );
  });

  it('is marked rejected from the partner’s rejection to its next move', async () => {
    const wish = a.make('wishes', { phase: 'proposed' });
    await a.sync([save('wishes', wish)]);
    for (const [who, patch, rejected] of [
      [b, { phase: 'idea' }, true],
      [a, { note: 'Next year' }, true],
      [a, { phase: 'proposed' }, false],
      [a, { phase: 'idea' }, false],
    ]) {
      await who.sync([edit('wishes', wish, patch)]);
      expect(who.held.get(wish.id).rejected).toBe(rejected);
    }
  });

  it('cannot start approved, but comes back approved by Undo', async () => {
    const wish = a.make('wishes', { phase: 'approved', approvedBy: b.id });
    expect(await send(a, save('wishes', wish))).toBe('partnerApproves');
    await a.sync([save('wishes', { ...wish, phase: 'proposed' })]);
    await b.sync([edit('wishes', wish, { phase: 'approved' })]);
    expect(await send(a, remove('wishes', wish), save('wishes', wish))).toBe(
      'applied applied',
    );
    expect(a.held.get(wish.id).approvedBy).toBe(b.id);
  });

  it.each(['approved', 'planned'])(
    'cannot be imported as done and then moved to %s',
    async phase => {
      const imported = { phase: 'done', approvedBy: DELETED_PARTNER };
      const wish = a.make('wishes', imported);
      expect(
        await send(a, save('wishes', wish), edit('wishes', wish, { phase })),
      ).toBe('applied partnerApproves');
    },
  );

  it.each([
    ['done approved', 'approved', true],
    ['done approved+', 'proposed', false],
    ['done done+ approved', 'done', false],
    ['done done+ planned', 'done', false],
    ['deleted approved+', 'proposed', false],
  ])(
    'approved, then %s (+ raises the estimate), is %s',
    async (moves, phase, isApproved) => {
      const asked = { phase: 'proposed', estCost: 8000, currency: 'USD' };
      let wish = a.make('wishes', asked);
      await a.sync([save('wishes', wish)]);
      await b.sync([edit('wishes', wish, { phase: 'approved' })]);
      for (const move of moves.split(' ')) {
        const estCost = move.endsWith('+') ? 800_000 : wish.estCost;
        wish = { ...wish, estCost, phase: move.replace('+', '') };
        await a.sync([(move === 'deleted' ? remove : save)('wishes', wish)]);
      }
      await b.sync();
      expect(b.held.get(wish.id)).toMatchObject({
        phase,
        approvedBy: isApproved ? b.id : null,
      });
    },
  );

  it('goes straight to Planned without a partner, and reaches a later one', async () => {
    const [alone, later] = [await server.register(), await server.register()];
    const wish = await alone.put('wishes', { phase: 'planned' });
    await later.sync();
    await server.link(alone, later);
    await expectHeld(later, wish);
    expect((await alone.put('wishes', { ...wish, phase: 'done' })).phase).toBe(
      'done',
    );
  });
});

describe('unlinking', () => {
  const copyOf = (user, { id }) => ({ id: copyIdOf(user.id, id) });

  it('leaves each their own records and copies of the other’s, editable once unsettled', async () => {
    const splits = [{ mode: 'percent', userId: a.id, percent: 100 }];
    const [mine, theirs] = [
      await addCost(a),
      await addCost(b, { payerId: a.id, splits }),
    ];
    const wish = await b.put('wishes');
    await a.sync([edit('events', event, { settled: true })]);
    await syncBoth();
    const { updatedAt } = a.held.get(event.id);

    await b.call('DELETE', '/partner');
    const heldByA = [event, mine, copyOf(a, theirs)];
    const heldByB = [copyOf(b, event), copyOf(b, mine), theirs, wish];
    await expectHeld(a, ...heldByA);
    await expectHeld(b, ...heldByB);
    expect(a.held.get(event.id)).toMatchObject({ sharedWith: [], updatedAt });
    expect(
      await send(
        b,
        save('costs', { ...theirs, amount: 1 }),
        edit('events', event, { title: 'Renamed' }),
        edit('events', event, { settled: false }),
        remove('costs', theirs),
        save('costs', theirs),
      ),
    ).toBe('settled forbidden applied applied applied');
    await a.sync();
    expect(a.held.get(event.id).settled).toBe(true);

    await server.link(a, b);
    await expectHeld(a, ...heldByA, wish);
    await expectHeld(b, ...heldByB);
  });

  it('goes through though the id of a copy is taken', async () => {
    await a.put('events', copyOf(b, event));
    expect((await b.call('DELETE', '/partner')).status).toBe(204);
    await b.sync();
    expect([...b.held.values()]).toMatchObject([{ copyOf: event.id }]);
  });

  it('by deleting the account turns no queued edit into a record of the partner’s', async () => {
    const wish = await a.put('wishes', { phase: 'proposed' });
    const theirs = await addCost(b);
    await a.call('DELETE', '/account');
    expect(
      await send(
        b,
        edit('events', event, { title: 'Renamed' }),
        edit('wishes', wish, { phase: 'idea' }),
      ),
    ).toBe('forbidden forbidden');
    await expectHeld(b, copyOf(b, event), theirs);
  });
});
