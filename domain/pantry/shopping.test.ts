import { aRecord, ledgerOf } from '../testing';
import { archiveBought, shoppingList, toggleBought } from './shopping';

const NOW = '2027-03-15T10:00:00+09:00';
const eggs = aRecord('shopping-items', { name: 'Eggs' });
const milk = aRecord('shopping-items', { name: 'Milk' });

const listOf = items =>
  shoppingList(ledgerOf({ 'shopping-items': items })['shopping-items']);

it('a tap buys, and a second undoes it', () => {
  const bought = toggleBought(eggs, NOW);
  expect(bought).toMatchObject({ status: 'bought', boughtAt: NOW });
  expect(toggleBought(bought, NOW)).toEqual(eggs);
});

it('a bought item keeps its place until it is cleared', () => {
  const list = listOf([milk, toggleBought(eggs, NOW)]);
  expect(list.map(item => item.name)).toEqual(['Eggs', 'Milk']);
  const archived = archiveBought(list);
  expect(archived).toEqual([{ ...eggs, status: 'archived', boughtAt: NOW }]);
  expect(listOf([milk, ...archived])).toEqual([milk]);
});
