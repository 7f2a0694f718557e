import { periodsWithin } from '@domain/goals/history';
import { aViewer, ledgerOf } from '@domain/testing';

import { changeOf, startServer } from '../testing';

let server, user, goal;
beforeEach(async () => {
  server = await startServer();
  [user] = await server.partners();
  goal = user.make('goals', {
    kind: 'spend',
    period: 'month',
    startsOn: '2020-01-01',
    filter: { category: 'Books' },
  });
  await put('2020-01-01T09:00:00Z', {});
});
afterEach(() => server.close());

const put = (updatedAt, fields) =>
  user.call('PUT', `/goals/${goal.id}`, { ...goal, ...fields, updatedAt });

/** The category that each of January to March counted. */
const counted = async () =>
  periodsWithin(
    ledgerOf({}),
    (await user.call('GET', `/goals/${goal.id}`)).body,
    aViewer({ today: '2020-03-20' }),
  ).map(({ filter }) => filter.category);

it('keeps what closed periods counted when a program replaces the filter', async () => {
  await put('2020-02-03T09:00:00Z', { filter: { category: 'Typo' } });
  await put('2020-02-04T09:00:00Z', { filter: { category: 'Games' } });
  await put('2020-03-01T00:30:00+09:00', { filter: { category: 'Films' } });
  await put('2020-03-02T09:00:00Z', { filter: { category: 'Films' } });
  expect(await counted()).toEqual(['Books', 'Games', 'Films']);
});

it('does the same for an app that knows no past filters', async () => {
  const record = { ...goal, filter: { category: 'Games' } };
  delete record.pastFilters;
  await user.sync([changeOf('goals', record, Date.parse('2020-03-05'))]);
  expect(await counted()).toEqual(['Books', 'Books', 'Games']);
});

it('takes the past filters that a caller gives', async () => {
  await put('2020-03-05T09:00:00Z', {
    filter: { category: 'Games' },
    pastFilters: [{ category: 'Books', replacedOn: '2020-02-10' }],
  });
  expect(await counted()).toEqual(['Books', 'Games', 'Games']);
});
