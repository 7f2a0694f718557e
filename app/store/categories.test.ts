import { categoriesOf, categoryDraft } from '@domain/costs/categories';

import { startServer } from '../../server/testing';
import { phoneOf, syncAll } from './testing';

let server;
let user;
beforeEach(async () => {
  server = await startServer();
  user = await server.register();
});
afterEach(() => server.close());

const ownOf = phone =>
  categoriesOf(phone.state().records.ledger)
    .slice(11)
    .map(({ name, color }) => [name, color]);

const add = (phone, name, patch) =>
  phone.save(
    'categories',
    categoryDraft(phone.state().records.ledger, user.id, name, patch),
  );

it('keeps what two offline devices add, and a name that both add once', async () => {
  const phones = [await phoneOf(server, user), await phoneOf(server, user)];
  await add(phones[0], 'Pets', { color: 11 });
  await add(phones[1], 'Books', { color: 12 });
  await add(phones[0], 'Tea', { color: 13 });
  await add(phones[1], 'Tea', { color: 13 });
  await syncAll(...phones);

  for (const phone of phones) {
    expect(phone.rows('categories')).toHaveLength(3);
    expect(ownOf(phone)).toEqual([
      ['Books', 12],
      ['Pets', 11],
      ['Tea', 13],
    ]);
  }
});

it('makes records of the list that a 1.1 device keeps, and leaves it that list', async () => {
  const list = categories =>
    user.put('preferences', { id: user.id, categories });
  await list(['Pets']);
  const phone = await phoneOf(server, user);
  expect(ownOf(phone)).toEqual([['Pets', 11]]);
  await add(phone, 'Pets', { color: 3 });

  server.skip(2_000);
  await list(['Pets', 'Books']);
  await syncAll(phone, await phoneOf(server, user));

  expect(ownOf(phone)).toEqual([
    ['Books', 12],
    ['Pets', 3],
  ]);
  expect((await user.call('GET', '/categories')).body.records).toHaveLength(2);
  expect(phone.rows('preferences')).toMatchObject([
    { categories: ['Pets', 'Books'] },
  ]);
});
