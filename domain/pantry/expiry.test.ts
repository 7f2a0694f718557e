import { aRecord, ledgerOf } from '../testing';
import { activeItems, expiringSoon, expiryFrom, finishedItems } from './expiry';

const items = ledgerOf({
  'expiry-items': [
    ['fourth day', '2027-04-03'],
    ['third day', '2027-04-02'],
    ['today', '2027-03-30'],
    ['long past', '2026-11-01'],
    ['eaten', '2027-03-30', 'used'],
    ['binned', '2027-03-31', 'discarded'],
  ].map(([name, expiresOn, status]) =>
    aRecord('expiry-items', { name, expiresOn, status }),
  ),
})['expiry-items'];

const names = list => list.map(item => item.name).join(', ');

it('lists active items by date, and finished ones apart', () => {
  expect(names(activeItems(items))).toBe(
    'long past, today, third day, fourth day',
  );
  expect(names(finishedItems(items))).toBe('binned, eaten');
});

it('warns of active items within three days, or past', () => {
  expect(names(expiringSoon(items, '2027-03-30'))).toBe(
    'long past, today, third day',
  );
});

it.each([
  [7, '2028-03-03'],
  [0, '2028-02-25'],
  [null, undefined],
])('a shelf life of %s from 25 February 2028 ends on %s', (days, day) => {
  expect(expiryFrom(days, '2028-02-25')).toBe(day);
});
