import { anId, aRecord, ledgerOf } from '../testing';
import { meaningOf, payloadOf } from './scan';

const item = aRecord('expiry-items', {
  id: 'abcdef00-0000-4000-8000-000000000001',
});
const tea = aRecord('products', { code: '012345000676', codeType: 'upc' });
const gum = aRecord('products', { code: '04252614', codeType: 'upc' });
const jam = aRecord('products', { code: '20270106', codeType: 'other' });
const ledger = ledgerOf({ 'expiry-items': [item], products: [tea, gum, jam] });

const refused = reason => ({ kind: 'refused', reason });

it.each([
  ['qr', payloadOf(item.id), { kind: 'item', item }],
  ['qr', `${payloadOf(item.id).toUpperCase()}\r\n`, { kind: 'item', item }],
  ['typed', `ｉｔｅｍ： ${item.id}`, { kind: 'item', item }],
  ['qr', payloadOf(anId()), refused('unknownItem')],
  ['qr', 'item:', refused('unrecognised')],
  ['qr', `https://example.com/${payloadOf(item.id)}`, refused('unrecognised')],
  ['qr', tea.code, refused('unrecognised')],
  ['barcode', '0012345000676', { kind: 'product', product: tea }],
  ['barcode', '0042100005264', { kind: 'product', product: gum }],
  ['typed', '2027 0106', { kind: 'product', product: jam }],
  ['typed', '4 901234 567894', { kind: 'lookup', code: '4901234567894' }],
  ['typed', '012345000677', refused('badCheckDigit')],
  ['barcode', '012345000677', { kind: 'lookup', code: '012345000677' }],
  ['typed', '  ', refused('empty')],
  ['typed', '1'.repeat(101), refused('unrecognised')],
])('%s %j', (source, text, meaning) => {
  expect(meaningOf({ source, text }, ledger)).toEqual(meaning);
});
