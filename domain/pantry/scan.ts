import type { ExpiryItem, Product } from '../entities/pantry';
import { findRecord, type Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { cleanCode, isMistyped } from './barcode';
import { findProduct } from './products';

const ITEM_PREFIX = 'item:';

export type Scan = { source: 'qr' | 'barcode' | 'typed'; text: string };

export type ScanRefusal =
  'empty' | 'unrecognised' | 'unknownItem' | 'badCheckDigit';

type ScanMeaning =
  | { kind: 'item'; item: ExpiryItem }
  | { kind: 'product'; product: Product }
  | { kind: 'lookup'; code: string }
  | { kind: 'refused'; reason: ScanRefusal };

/** The text that another tool prints as an item's QR code. */
export const payloadOf = (itemId: string): string => `${ITEM_PREFIX}${itemId}`;

/** Case is ignored: label printers turn to capitals, which make a smaller code. */
const itemIdIn = (text: string): string | undefined => {
  const plain = text.normalize('NFKC').trim().toLowerCase();
  const id = plain.startsWith(ITEM_PREFIX)
    ? plain.slice(ITEM_PREFIX.length).trim()
    : '';
  return /^[\w-]+$/.test(id) ? id : undefined;
};

const refused = (reason: ScanRefusal): ScanMeaning => ({
  kind: 'refused',
  reason,
});

/** What the device can tell of a code by itself; `lookup` is left to the catalogue. */
export const meaningOf = (
  { source, text }: Scan,
  ledger: Pick<Ledger, 'products' | 'expiry-items'>,
): ScanMeaning => {
  const itemId = itemIdIn(text);
  if (itemId) {
    const item = findRecord(ledger['expiry-items'], itemId);
    return item ? { kind: 'item', item } : refused('unknownItem');
  }
  const code = cleanCode(text);
  if (source === 'qr' || code.length > LIMITS.title) {
    return refused('unrecognised');
  }
  if (!code) {
    return refused('empty');
  }
  const product = findProduct(ledger.products, code);
  if (product) {
    return { kind: 'product', product };
  }
  return source === 'typed' && isMistyped(code)
    ? refused('badCheckDigit')
    : { kind: 'lookup', code };
};
