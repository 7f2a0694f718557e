import { aRecord, ledgerOf } from '../testing';
import { findProduct, rivalOf } from './products';

const gum = aRecord('products', { code: '04252614', codeType: 'upc' });
const tea = aRecord('products', { updatedAt: '2027-01-02T00:00:00Z' });
const twin = aRecord('products', { updatedAt: '2027-01-01T00:00:00Z' });
const { products } = ledgerOf({ products: [gum, tea, twin] });

it('the later edit answers for a code that two phones added', () => {
  expect(findProduct(products, tea.code)).toBe(tea);
});

it.each([
  [
    'a new product with the long form of a code',
    '042100005264',
    undefined,
    gum,
  ],
  ["an edit to another product's code", tea.code, gum, tea],
  ['an edit to another form of its own code', '042100005264', gum, undefined],
  ['an edit that keeps a shared code', twin.code, twin, undefined],
  ['a free code', '49012347', undefined, undefined],
])('finds the rival, if any, of %s', (_, code, edited, rival) => {
  expect(rivalOf(products, code, edited)).toBe(rival);
});
