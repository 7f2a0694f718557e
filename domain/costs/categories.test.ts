import { aGoal, history } from '../goals/testing';
import { chargesWithin } from '../patterns/charges';
import { spendingOf } from '../reports/spending';
import { aRecord, aViewer, ledgerOf, PARTNER } from '../testing';
import { categoriesOf, categoryNamed, resolveCategory } from './categories';
import { editCategory, renameCategory } from './categoryChanges';
import { rankCategories } from './suggest';

const viewer = aViewer();
const at = day => `2027-03-${day}T12:00:00Z`;
const alias = (name, aliasOf, day) =>
  aRecord('categories', { name, aliasOf, aliasedAt: at(day) });

const renamed = (records, from, to, day = 15) =>
  renameCategory(ledgerOf(records), viewer, { from, to }, at(day)).reduce(
    (all, { entity, draft }) => ({
      ...all,
      [entity]: [
        ...(all[entity] ?? []).filter(({ id }) => id !== draft.id),
        aRecord(entity, draft),
      ],
    }),
    records,
  );

const byCategory = (ledger, query = {}) =>
  Object.fromEntries(
    spendingOf(ledger, viewer, { basis: 'total', ...query }).byCategory,
  );

const costs = [
  { category: 'Fun ', amount: 100, date: '2027-02-05' },
  { category: 'fun', amount: 20, date: '2027-03-05', ownerId: PARTNER },
  { category: 'gifts', amount: 900, date: '2027-02-06' },
  { category: 'gifts', amount: 3, date: '2027-03-06' },
].map(fields => aRecord('costs', fields));

it('counts every cost under a new name, which keeps the icon and colour', () => {
  const before = ledgerOf({ costs });
  expect(byCategory(before)).toEqual({ fun: 120, gifts: 903 });
  const { categories } = ledgerOf(renamed({ costs }, 'fun', 'Outings'));
  const after = { ...before, categories };

  expect(byCategory(after)).toEqual({ outings: 120, gifts: 903 });
  expect(byCategory(after, { category: 'FUN' })).toEqual({ outings: 120 });
  expect(categoryNamed(after, 'fun')).toEqual({
    ...categoryNamed(before, 'fun'),
    key: 'outings',
    name: 'Outings',
  });
  expect(rankCategories(after)).toContain('Outings');
  expect(rankCategories(after)).not.toContain('fun');
});

it('can be renamed again, back, and in its spelling alone', () => {
  const twice = renamed(renamed({ costs }, 'fun', 'Outings'), 'fun', 'play');
  expect(byCategory(ledgerOf(twice))).toEqual({ play: 120, gifts: 903 });
  expect(
    categoryNamed(ledgerOf(renamed(twice, 'play', 'PLAY')), 'outings').name,
  ).toBe('PLAY');
  expect(categoriesOf(ledgerOf(renamed(twice, 'play', 'fun', 16)))).toEqual(
    categoriesOf(ledgerOf({})),
  );
});

it('merges from the current period on, for a goal', () => {
  const goal = aGoal('spend', 'month', '2027-02-01', 500, {
    filter: { category: 'fun' },
  });
  const own = costs.filter(cost => cost.ownerId !== PARTNER);
  const merged = renamed({ costs: own, goals: [goal] }, 'gifts', 'Fun');

  expect(byCategory(ledgerOf(merged))).toEqual({ fun: 1003 });
  expect(history(merged.goals[0], merged).map(row => row.value)).toEqual([
    100, 3,
  ]);
});

it('lets the latest alias break a loop, in any order of arrival', () => {
  const loop = [alias('a', 'b', 11), alias('b', 'c', 10), alias('c', 'a', 12)];
  for (const categories of [loop, [...loop].reverse()]) {
    const ledger = ledgerOf({
      categories: [...categories, alias('d', 'D', 13)],
    });
    expect([...'abcd'].map(name => resolveCategory(ledger, name))).toEqual([
      ...'bbbd',
    ]);
  }
});

it('finds one charge across a renamed category', () => {
  const rents = [
    ['2026-12', 'home'],
    ['2027-01', 'home'],
    ['2027-02', 'Flat'],
  ].map(([month, category]) =>
    aRecord('costs', { date: `${month}-14`, category, note: 'Rent' }),
  );
  const ledger = ledgerOf(renamed({ costs: rents }, 'home', 'Flat'));
  const range = { from: '2026-12-01', to: viewer.today };
  expect(chargesWithin(ledger, viewer, range)).toHaveLength(1);
});

it('gives a new look to the new name, and none to a category that is merged into', () => {
  const look = { icon: 'music', color: 3, hidden: true };
  const lookAfter = to => {
    const categories = editCategory(
      ledgerOf({}),
      viewer,
      { from: 'fun', to, look },
      at(15),
    ).map(({ draft }) => aRecord('categories', draft));
    return categoryNamed(ledgerOf({ categories }), 'fun');
  };
  expect(lookAfter('fun')).toMatchObject({ key: 'fun', ...look });
  expect(lookAfter('Gigs')).toMatchObject({ name: 'Gigs', ...look });
  expect(lookAfter('gifts')).toMatchObject({ icon: 'gifts', hidden: false });
});
